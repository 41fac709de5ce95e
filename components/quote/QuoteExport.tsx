import type { ReactElement } from 'react';
import { Prompt } from '@/components/boq/Prompt';
import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { ExportSheet } from '@/components/export/ExportSheet';
import { isOutOfDate } from '@/functions/billing/follow';
import { isUnpriced } from '@/functions/billing/items';
import { formatMoney } from '@/functions/billing/money';
import { counted } from '@/functions/measure/format';
import { PLAIN_COPY, quoteOf } from '@/functions/quote/quote';
import { issuedCopy } from '@/functions/quote/revisions';
import { useBasis } from '@/hooks/useBasis';
import type { Copy } from '@/types/quote';
import { copyExports } from './copyExports';
import { IssueCard } from './IssueCard';
import { copyText, issuedText } from './labels';
import { SomeRows } from './SomeRows';
import type { BillSheetProps, QuoteSheet } from './types';
import { useDrift } from './useDrift';

interface Props extends BillSheetProps {
  /** An error in the tax, the markup or the client's copy. */
  problem?: string;
  onOpen: (sheet: QuoteSheet) => void;
  onPrice: () => void;
}

/** Sends the bill as it stands, issues it, and leads to what was issued before. */
export function QuoteExport({ project, calculations, problem, onOpen, onPrice, onClose }: Props): ReactElement {
  const { items, revisions = [], clientCopy = PLAIN_COPY } = project;
  const { decimalMark } = useBasis();
  const { last, drift } = useDrift(project, calculations);
  const unpriced = items.filter(isUnpriced).length;
  const copy = (): Copy =>
    last && !drift
      ? issuedCopy(revisions, last)
      : { quote: quoteOf(project, calculations, decimalMark), previous: last };
  const state =
    last && (drift ? `A draft: ${drift.summary} since revision ${last.letter}` : `As revision ${last.letter}`);
  const issue = !problem && (!last || drift) && (
    <IssueCard project={project} calculations={calculations} onIssued={(revision) => onOpen({ revision })} />
  );

  return (
    <ExportSheet
      {...copyExports(copy)}
      title="Export the BOQ"
      subtitle={state ?? project.name}
      problem={problem && `${problem}. Correct it to export.`}
      onClose={onClose}
      after={
        <>
          {!last && issue}
          {last && (
            <SomeRows items={[...revisions].reverse()}>
              {(revision) => (
                <Row
                  icon="lock-closed"
                  tone="steel"
                  title={`Revision ${revision.letter}`}
                  subtitle={issuedText(revision)}
                  value={formatMoney(revision.quote.total, revision.quote.currency, decimalMark)}
                  onPress={() => onOpen({ revision: revision.letter })}
                />
              )}
            </SomeRows>
          )}
        </>
      }
    >
      {unpriced > 0 && (
        <Prompt
          text={`The total leaves out ${counted(unpriced, 'unpriced line', decimalMark)}.`}
          action={unpriced === 1 ? 'Price it' : 'Price them'}
          onPress={onPrice}
        />
      )}
      {calculations.some((calculation) => isOutOfDate(project, calculation)) && (
        <Prompt text="Some lines are out of date." action="Show" onPress={onClose} />
      )}
      <Card flush>
        <Row icon="create" title="Client’s copy" subtitle={copyText(clientCopy)} onPress={() => onOpen('copy')} />
      </Card>
      {last && issue}
    </ExportSheet>
  );
}
