import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { ShortList } from '@/components/common/ShortList';
import { MEASURES } from '@/data/goods';
import { untieLine } from '@/functions/billing/follow';
import type { ItemFigures } from '@/functions/billing/items';
import { tieLine, type Tie } from '@/functions/billing/tie';
import { useBasis } from '@/hooks/useBasis';
import { quantityText } from './labels';

interface Props {
  item: ItemFigures;
  ties: readonly Tie[];
  onChoose: (item: ItemFigures) => void;
  onClose: () => void;
}

export const tieText = ({ calculation, measure }: Omit<Tie, 'id'>): string =>
  `${calculation.title}: ${MEASURES[measure].label.toLowerCase()}`;

/** Chooses the quantity that a line follows. */
export function TieSheet({ item, ties, onChoose, onClose }: Props): ReactElement {
  const { unitSystem, decimalMark } = useBasis();
  return (
    <Sheet title="Follow a quantity" subtitle="The line changes when its calculation does" onClose={onClose}>
      <ShortList items={ties} searchLabel="Search quantities" textOf={tieText}>
        {(tie) => (
          <Row
            title={tieText(tie)}
            value={quantityText(tieLine(item, tie, unitSystem), decimalMark)}
            onPress={() => onChoose(tieLine(item, tie, unitSystem))}
          />
        )}
      </ShortList>
      {item.measure && <Button label="Stop following" onPress={() => onChoose(untieLine(item))} />}
    </Sheet>
  );
}
