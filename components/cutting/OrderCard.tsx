import type { ReactElement } from 'react';
import { View } from 'react-native';
import { isFewest, offcutText, proofText } from '@/calculators/cutting/describe';
import { showWeight } from '@/calculators/schedule/show';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { StatList, StatStrip } from '@/components/common/StatStrip';
import { Text } from '@/components/common/Text';
import { ShareOrder } from '@/components/export/ShareOrder';
import type { Effort } from '@/functions/cutting/solver';
import { counted, formatNumber } from '@/functions/measure/format';
import type { Planning } from '@/hooks/useCuttingPlan';
import { steelOrderText } from '@/reports/cuttingOrder';
import type { Display } from '@/types/basis';

interface Props {
  planning: Planning;
  display: Display;
  title?: string;
  onEffort: (effort: Effort) => void;
}

function Status({ planning: { order, progress }, display, onEffort }: Props): ReactElement {
  const long = order.stock.effort === 'long';
  if (progress !== undefined) {
    const percent = Math.floor(progress * 100);
    return (
      <Notice tone="info" text={`Looking for a plan with fewer bars… ${percent}%`}>
        <View
          role="progressbar"
          aria-label="Search"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          className="h-1.5 overflow-hidden rounded-full bg-card"
        >
          <View className="h-1.5 bg-brand" style={{ width: `${percent}%` }} />
        </View>
        {long && <Button kind="plain" label="Stop the long search" onPress={() => onEffort('normal')} />}
      </Notice>
    );
  }
  if (isFewest(order)) return <Notice tone="success" text={`${proofText(order, display)} bars`} />;
  return (
    <Notice tone="info" text={`The best plan found. ${proofText(order, display)}.`}>
      {!long && <Button kind="plain" label="Search for some minutes" onPress={() => onEffort('long')} />}
    </Notice>
  );
}

/** What to buy, whether that is proven the least, and the order to send. */
export function OrderCard(props: Props): ReactElement {
  const { planning, display, title } = props;
  const { order, progress } = planning;
  return (
    <Card title="Bars to buy" action={<Text variant="label" color="secondary">{`${order.stock.label} stock`}</Text>}>
      <StatStrip
        stats={[
          { label: 'Stock bars', text: formatNumber(order.bars, display.decimalMark) },
          { label: 'Weight', text: showWeight(order.kg, display) },
          { label: 'Offcut', text: offcutText(order, display) },
        ]}
      />
      <Status {...props} />
      <StatList
        stats={order.sizes.map((one) => ({
          label: one.size.label,
          text: counted(one.bars, 'bar', display.decimalMark),
          note: `${showWeight(one.kg, display)}, ${offcutText(one, display)} offcut`,
        }))}
      />
      <ShareOrder
        text={(settings) => steelOrderText(order, display, settings, title)}
        disabled={progress !== undefined}
      />
    </Card>
  );
}
