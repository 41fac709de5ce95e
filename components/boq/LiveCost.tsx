import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/common/Card';
import { Hairline } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { isUnpriced } from '@/functions/billing/items';
import { formatMoney } from '@/functions/billing/money';
import { useBasis } from '@/hooks/useBasis';
import { useLiveCost } from '@/hooks/useLiveCost';
import type { Calculation } from '@/types/calculation';
import type { MaterialLine } from '@/types/takeoff';
import { amountText, workingText } from './labels';

function CostRow({ label, note, text }: { label: string; note?: string; text: string }): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-3">
      <View className="shrink grow basis-24">
        <Text variant="label">{label}</Text>
        {note !== undefined && <Text variant="caption">{note}</Text>}
      </View>
      <Text variant="figure">{text}</Text>
    </View>
  );
}

interface Props {
  lines: readonly MaterialLine[];
  saved?: Pick<Calculation, 'id' | 'projectId'>;
  /** Adds the cost of one unit of this much work, such as a cubic metre placed. */
  per?: { quantity: number; unit: string };
}

/** A calculator's lines as its bill would hold them. It draws nothing while none of them has a price. */
export function LiveCost({ lines, saved, per }: Props): ReactElement | null {
  const { decimalMark } = useBasis();
  const cost = useLiveCost(lines, saved);
  if (!cost || cost.unpriced === cost.items.length) return null;
  const { items, total, unpriced, currency } = cost;
  const style = { currency, decimalMark };
  return (
    <Card title="Cost" action={<Text variant="caption">{saved ? 'At the project’s rates' : 'At Library prices'}</Text>}>
      {items.map((item) => (
        <CostRow
          key={item.id}
          label={item.description}
          note={isUnpriced(item) ? undefined : workingText(item, style)}
          text={isUnpriced(item) ? 'No price' : amountText(item, style)}
        />
      ))}
      <Hairline />
      <CostRow label={unpriced > 0 ? 'Part cost' : 'Total cost'} text={formatMoney(total, currency, decimalMark)} />
      {per && per.quantity > 0 && unpriced === 0 && (
        <CostRow label={`Per ${per.unit}`} text={formatMoney(Number(total) / per.quantity, currency, decimalMark)} />
      )}
    </Card>
  );
}
