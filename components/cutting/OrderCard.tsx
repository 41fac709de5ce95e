import type { ReactElement } from 'react';
import { View } from 'react-native';
import { isFewest, offcutText, proofText } from '@/calculators/cutting/describe';
import { EFFORT } from '@/calculators/cutting/stock';
import { steelPrint } from '@/calculators/schedule/print';
import { setSteelEntry } from '@/calculators/schedule/rules';
import { showWeight } from '@/calculators/schedule/show';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { StatList } from '@/components/common/StatStrip';
import { Text } from '@/components/common/Text';
import { ShareOrder } from '@/components/export/ShareOrder';
import type { JobProps } from '@/components/job/pages';
import { confirmSteel } from '@/components/schedule/confirmSteel';
import { GradePrompt } from '@/components/schedule/GradePrompt';
import { stockOrderMessage } from '@/components/schedule/steelExports';
import type { Effort } from '@/functions/cutting/solver';
import { counted } from '@/functions/measure/format';
import type { Planning } from '@/hooks/useCuttingPlan';

interface Props extends JobProps {
  planning: Planning;
  onCutAndBent: () => void;
}

function Status({ planning: { order, progress }, basis: display, update }: Props): ReactElement {
  const onEffort = (effort: Effort): void => update((now) => setSteelEntry(now, EFFORT.key, { text: effort }));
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

/** What to buy, whether that is proven the least, and the two ways to order it. */
export function OrderCard(props: Props): ReactElement {
  const { planning, job, basis: display, heading, onCutAndBent } = props;
  const { order, progress } = planning;
  return (
    <Card
      title="Bars to buy"
      action={<Text variant="label" color="secondary">{`${offcutText(order, display)} offcut`}</Text>}
    >
      <StatList
        stats={order.sizes.map((one) => ({
          label: one.size.label,
          text: counted(one.bars, 'bar', display.decimalMark),
          note: `${showWeight(one.kg, display)}, ${offcutText(one, display)} offcut`,
        }))}
      />
      <Status {...props} />
      <GradePrompt {...props} />
      <View className="flex-row gap-2">
        <ShareOrder
          grow
          text={() => stockOrderMessage(order, steelPrint(job, display, heading))}
          before={() => confirmSteel(props)}
          disabled={progress !== undefined}
        />
        <Button grow label="Cut and bent" icon="construct-outline" onPress={onCutAndBent} />
      </View>
    </Card>
  );
}
