import { useMemo, type ReactElement } from 'react';
import { FlatList, useWindowDimensions, View, type ScrollViewProps } from 'react-native';
import { proofText, stockText } from '@/calculators/cutting/describe';
import { marksOverStock, overStockText, type CutMark } from '@/calculators/cutting/lists';
import type { BarPattern, SizeOrder } from '@/calculators/cutting/order';
import { EFFORT, readStock, STOCK_FIELDS } from '@/calculators/cutting/stock';
import { Button } from '@/components/common/Button';
import { Disclosure } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { BODY, ScrollBody } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { FieldList } from '@/components/fields/FieldList';
import { counted } from '@/functions/measure/format';
import { useCuttingPlan } from '@/hooks/useCuttingPlan';
import type { Basis } from '@/types/basis';
import type { Entries, Entry } from '@/types/measure';
import { OrderCard } from './OrderCard';
import { PatternCard } from './PatternCard';

/** The padding of the list and of a card, and the card's border, on both sides. */
const MARGINS = 50;

type Item = { size: SizeOrder; pattern?: BarPattern } | { tooLong: CutMark };

interface Props {
  bars: readonly CutMark[];
  /** The schedule's settings, which hold the stock length and the saw cut. */
  entries: Entries;
  basis: Basis;
  /** Heads the plain-text order. */
  title?: string;
  onEntry: (key: string, entry: Entry) => void;
  onSplit: (markId: string) => void;
}

const scrollBody = (props: ScrollViewProps): ReactElement<ScrollViewProps> => <ScrollBody {...props} />;

export function CuttingView({ bars, entries, basis, title, onEntry, onSplit }: Props): ReactElement {
  const { reading, stock } = useMemo(() => readStock(entries, basis), [entries, basis]);
  const planning = useCuttingPlan(bars, stock, basis);
  const order = planning.ok ? planning.value.order : undefined;
  const width = Math.min(useWindowDimensions().width, Number(BODY.maxWidth)) - MARGINS;
  const items = useMemo((): Item[] => {
    if (order) return order.sizes.flatMap((size) => [{ size }, ...size.patterns.map((pattern) => ({ size, pattern }))]);
    return stock.ok ? marksOverStock(bars, stock.value).map((tooLong) => ({ tooLong })) : [];
  }, [order, stock, bars]);

  // Said above the fields, where it stays in sight while they are typed in.
  const outcome = order
    ? counted(order.bars, 'bar', basis.decimalMark)
    : `${counted(items.length, 'mark', basis.decimalMark)} too long`;

  const renderItem = ({ item }: { item: Item }): ReactElement | null => {
    if (!stock.ok) return null;
    if ('tooLong' in item)
      return (
        <Notice tone="error" text={overStockText(item.tooLong, stock.value, basis)}>
          <Button icon="cut-outline" label="Split with laps" onPress={() => onSplit(item.tooLong.id)} />
        </Notice>
      );
    const { size, pattern } = item;
    if (pattern)
      return (
        <PatternCard pattern={pattern} sizeLabel={size.size.id} stock={stock.value} display={basis} width={width} />
      );
    return (
      <View className="px-1 pt-2">
        <Text role="heading" variant="title">
          {`${size.size.label}: ${counted(size.bars, 'bar', basis.decimalMark)}`}
        </Text>
        <Text variant="caption">{`${counted(size.patterns.length, 'pattern', basis.decimalMark)}. ${proofText(size, basis)}.`}</Text>
      </View>
    );
  };

  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      renderScrollComponent={scrollBody}
      contentContainerStyle={BODY}
      initialNumToRender={5}
      windowSize={7}
      ListHeaderComponent={
        <View className="gap-3">
          <Disclosure
            title="Stock and saw cut"
            summary={stock.ok ? `${stockText(stock.value, basis)}: ${outcome}` : stock.error}
            forceOpen={!stock.ok}
          >
            <FieldList bare fields={STOCK_FIELDS} reading={reading} onChange={onEntry} />
          </Disclosure>
          {planning.ok && (
            <OrderCard
              planning={planning.value}
              display={basis}
              title={title}
              onEffort={(text) => onEntry(EFFORT.key, { text })}
            />
          )}
        </View>
      }
    />
  );
}
