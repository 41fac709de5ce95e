import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { formatDifference } from '@/functions/billing/money';
import type { Change } from '@/functions/quote/changes';
import { useBasis } from '@/hooks/useBasis';
import { SomeRows } from './SomeRows';
import type { BillSheetProps, QuoteSheet } from './types';
import { useDrift } from './useDrift';

const detailOf = ({ place, before, now }: Change): string =>
  [place, before && `Was ${before}`, now ? `${before ? 'Now' : 'Added:'} ${now}` : 'Removed']
    .filter(Boolean)
    .join('\n');

/** What the live bill says that the last revision did not. */
export function ChangesSheet({
  project,
  calculations,
  onOpen,
  onClose,
}: BillSheetProps & { onOpen: (sheet: QuoteSheet) => void }): ReactElement | null {
  const { decimalMark } = useBasis();
  const { last, drift } = useDrift(project, calculations);
  if (!last) return null;
  const { changes = [], reworded = [], summary = 'No changes' } = drift ?? {};
  return (
    <Sheet title={`Since revision ${last.letter}`} subtitle={summary} onClose={onClose}>
      {changes.length > 0 && (
        <SomeRows items={changes}>
          {(change) => (
            <Row
              title={change.label}
              subtitle={detailOf(change)}
              value={formatDifference(change.difference, project.currency, decimalMark)}
            />
          )}
        </SomeRows>
      )}
      {reworded.length > 0 && (
        <Notice tone="info" text={`Changed with no effect on the price: ${reworded.join(', ')}.`} />
      )}
      <Button label={`Open revision ${last.letter}`} onPress={() => onOpen({ revision: last.letter })} />
    </Sheet>
  );
}
