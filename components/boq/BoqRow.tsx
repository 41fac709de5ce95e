import { memo, type ReactElement } from 'react';
import isEqual from 'react-fast-compare';
import { View } from 'react-native';
import { Pressable } from '@/components/common/Pressable';
import { PressCover } from '@/components/common/PressCover';
import { Text } from '@/components/common/Text';
import { isUnpriced } from '@/functions/billing/items';
import { formatMoney, formatRate } from '@/functions/billing/money';
import { movedMaterial } from '@/functions/billing/moves';
import type { LineTotal } from '@/functions/quote/totals';
import { useBasis } from '@/hooks/useBasis';
import { useMaterials } from '@/stores/materials';
import type { BoqItem } from '@/types/project';
import { computedText, followsText, listedText, originText, workingText } from './labels';

interface Props {
  item: BoqItem;
  number: number;
  currency: string;
  /** As the client sees it, so that the rows add up to the subtotal. */
  line: LineTotal;
  /** It no longer says what its calculation does. */
  stale?: boolean;
  onOpen: (id: string) => void;
  onPrice: (id: string) => void;
}

const joined = (facts: (string | false | undefined)[]): string => facts.filter(Boolean).join(' · ');

/** A save reads the whole project anew, so rows are compared by value: saving one line redraws no other. */
export const BoqRow = memo(function BoqRow(props: Props): ReactElement {
  const { item, number, currency, line, stale, onOpen, onPrice } = props;
  const { decimalMark } = useBasis();
  const moved = useMaterials(({ materials }) => movedMaterial(item, materials, currency));
  const style = { currency, decimalMark };
  const amount = isUnpriced(item) ? undefined : formatMoney(line.amount, currency, decimalMark);
  const working = workingText({ ...item, rate: line.rate }, style);
  const computed = computedText(item, decimalMark);
  const facts = joined([
    line.rate !== item.rate && `Cost ${formatRate(item, currency, decimalMark)}`,
    originText(item),
    followsText(item),
    line.exempt && 'Exempt',
  ]);
  const flags = joined([
    stale && 'Out of date',
    computed && `Calculated: ${computed}`,
    moved && `Library now ${listedText(moved, style)}`,
  ]);
  return (
    <View testID="boq-line" className="mb-1.5 flex-row overflow-hidden rounded-md border border-line bg-card">
      <View className="min-h-14 flex-1 flex-row items-center gap-2 px-3 py-1.5">
        <Text variant="caption" className="min-w-4">
          {number}
        </Text>
        <View className="flex-1">
          <View className="flex-row flex-wrap justify-end gap-x-2">
            <Text variant="label" color="heading" numberOfLines={3} className="shrink grow basis-24">
              {item.description}
            </Text>
            {amount !== undefined && <Text variant="figure">{amount}</Text>}
          </View>
          <View className="flex-row flex-wrap justify-between gap-x-2">
            <Text variant="caption" color={amount ? 'body' : 'warning'} className="shrink">
              {working}
            </Text>
            {facts !== '' && (
              <Text variant="caption" className="shrink">
                {facts}
              </Text>
            )}
          </View>
          {flags !== '' && (
            <Text variant="caption" color="warning">
              {flags}
            </Text>
          )}
        </View>
        <PressCover
          label={item.description}
          hint={joined([working, amount, facts, flags])}
          onPress={() => onOpen(item.id)}
        />
      </View>
      {amount === undefined && (
        <Pressable
          role="button"
          aria-label={`Price ${item.description}`}
          onPress={() => onPrice(item.id)}
          className="min-w-16 items-center justify-center bg-warningTint px-4 active:opacity-70"
        >
          <Text variant="label" color="warning">
            Price
          </Text>
        </Pressable>
      )}
    </View>
  );
}, isEqual);
