import { useState, type ReactElement } from 'react';
import { FlatList, useWindowDimensions, View, type ScrollViewProps } from 'react-native';
import { proofText, stockText } from '@/calculators/cutting/describe';
import type { BarPattern, SizeOrder } from '@/calculators/cutting/order';
import { EFFORT, readStock } from '@/calculators/cutting/stock';
import { readSchedule } from '@/calculators/schedule/readSchedule';
import { setSteelEntry } from '@/calculators/schedule/rules';
import { showWeight } from '@/calculators/schedule/show';
import { Disclosure } from '@/components/common/Card';
import { BODY, ScrollBody } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { TotalBanner } from '@/components/common/TotalBanner';
import { FieldList } from '@/components/fields/FieldList';
import type { JobProps } from '@/components/job/pages';
import { BannerRow } from '@/components/schedule/BannerRow';
import { problemPage } from '@/components/schedule/problemPage';
import { SteelExport } from '@/components/schedule/SteelExport';
import { counted } from '@/functions/measure/format';
import { useAfterTyping } from '@/hooks/useAfterTyping';
import { useCuttingPlan } from '@/hooks/useCuttingPlan';
import type { Display } from '@/types/basis';
import { OrderCard } from './OrderCard';
import { PatternCard } from './PatternCard';

/** The padding of the list and of a card, and the card's border, on both sides. */
const MARGINS = 50;

interface Item {
  size: SizeOrder;
  pattern?: BarPattern;
}

const scrollBody = (props: ScrollViewProps): ReactElement<ScrollViewProps> => <ScrollBody {...props} />;

function SizeHeading({ size, display }: { size: SizeOrder; display: Display }): ReactElement {
  const mark = display.decimalMark;
  return (
    <View className="px-1 pt-2">
      <Text role="heading" variant="title">{`${size.size.label}: ${counted(size.bars, 'bar', mark)}`}</Text>
      <Text variant="caption">{`${counted(size.patterns.length, 'pattern', mark)}. ${proofText(size, display)}.`}</Text>
    </View>
  );
}

/** The stock bars to buy, the two ways to order, and how to cut each bar. */
export function CuttingView(props: JobProps): ReactElement {
  const { job, basis, update, open } = props;
  const [ordering, setOrdering] = useState(false);
  const { fields, reading, stock } = readStock(job.steel, basis);
  // The 1 of a typed 12 would lap every bar and plan them all.
  const planned = useAfterTyping(job);
  const planning = useCuttingPlan(planned, basis);
  const schedule = readSchedule(planned, basis);
  const order = planning.ok ? planning.value.order : undefined;
  const width = Math.min(useWindowDimensions().width, Number(BODY.maxWidth)) - MARGINS;
  const items = order?.sizes.flatMap((size): Item[] => [
    { size },
    ...size.patterns.map((pattern) => ({ size, pattern })),
  ]);

  return (
    <View className="flex-1">
      <BannerRow
        banner={
          <TotalBanner
            compact
            label="To buy"
            text={order && counted(order.bars, 'bar', basis.decimalMark)}
            aside={
              order && [
                { label: 'of', text: order.stock.label },
                { label: 'Weight', text: showWeight(order.kg, basis) },
              ]
            }
            problem={planning.ok ? undefined : planning.error}
            isError={schedule.isError || !schedule.problem}
            onProblem={stock.ok ? () => open(problemPage(schedule)) : undefined}
          />
        }
      />
      <FlatList
        data={items}
        renderItem={({ item: { size, pattern } }) =>
          pattern && order ? (
            <PatternCard pattern={pattern} sizeLabel={size.size.id} stock={order.stock} display={basis} width={width} />
          ) : (
            <SizeHeading size={size} display={basis} />
          )
        }
        renderScrollComponent={scrollBody}
        contentContainerStyle={BODY}
        initialNumToRender={5}
        windowSize={7}
        ListHeaderComponent={
          <View className="gap-3">
            <Disclosure
              title="Stock and saw cut"
              summary={stock.ok ? stockText(stock.value, basis) : stock.error}
              forceOpen={!stock.ok}
            >
              <FieldList
                bare
                fields={fields.filter((field) => field !== EFFORT)}
                reading={reading}
                onChange={(key, entry) => update((now) => setSteelEntry(now, key, entry))}
              />
            </Disclosure>
            {planning.ok && <OrderCard {...props} planning={planning.value} onCutAndBent={() => setOrdering(true)} />}
          </View>
        }
      />
      {ordering && <SteelExport {...props} first="order" onClose={() => setOrdering(false)} />}
    </View>
  );
}
