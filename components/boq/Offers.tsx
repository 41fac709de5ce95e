import type { ReactElement } from 'react';
import { Row } from '@/components/common/Row';
import { ShortList } from '@/components/common/ShortList';
import { Text } from '@/components/common/Text';
import { isUnpriced, type ItemFigures } from '@/functions/billing/items';
import { formatRate } from '@/functions/billing/money';
import { offersFor } from '@/functions/billing/offers';
import { useBasis } from '@/hooks/useBasis';
import { useMaterials } from '@/stores/materials';
import { amountText, workingText } from './labels';

/** The library's materials that can price a line, each with what the line would come to. */
export function Offers({ line, onChoose }: { line: ItemFigures; onChoose: (item: ItemFigures) => void }): ReactElement {
  const basis = useBasis();
  const offers = offersFor(
    line,
    useMaterials((store) => store.materials),
    basis.unitSystem,
  );
  if (offers.length === 0) {
    return <Text color="secondary">The library has no price in {line.unit}, or in a unit that it converts to.</Text>;
  }
  const price = (item: ItemFigures): string =>
    isUnpriced(item)
      ? 'No price yet'
      : `${formatRate(item, basis.currency, basis.decimalMark)} / ${item.unit || 'each'}`;
  return (
    <ShortList
      items={offers}
      searchLabel="Search materials"
      textOf={({ material }) => `${material.name} ${material.category}`}
    >
      {({ material, item }) => (
        <Row
          title={material.name}
          subtitle={item.quantity ? workingText(item, basis) : price(item)}
          value={item.quantity && item.rate ? amountText(item, basis) : undefined}
          onPress={() => onChoose(item)}
        />
      )}
    </ShortList>
  );
}
