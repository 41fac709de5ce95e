import { useEffect, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { StatList } from '@/components/common/StatStrip';
import { TotalBanner } from '@/components/common/TotalBanner';
import { ExportRows } from '@/components/export/ExportRows';
import { confirmDelete } from '@/components/saving/confirmDelete';
import { formatMoney, type Money } from '@/functions/billing/money';
import { lineText } from '@/functions/quote/changes';
import { sumsUnder } from '@/functions/quote/quote';
import { issuedCopy, withoutRevision } from '@/functions/quote/revisions';
import { changeProject } from '@/stores/projects';
import type { Project } from '@/types/project';
import { copyExports } from './copyExports';
import { copyText, issuedText } from './labels';
import { SomeRows } from './SomeRows';

interface Props {
  project: Project;
  letter: string;
  onClose: () => void;
}

/** An issued quote: to read, and to send again as it was. */
export function RevisionSheet({ project, letter, onClose }: Props): ReactElement | null {
  const { id, revisions = [] } = project;
  const revision = revisions.find((each) => each.letter === letter);
  useEffect(() => {
    if (!revision) onClose();
  }, [revision, onClose]);
  if (!revision) return null;

  const { quote } = revision;
  const money = (amount: Money): string => formatMoney(amount, quote.currency, quote.decimalMark);
  const lines = quote.sections.flatMap(({ name, groups }) =>
    groups.flatMap((group) => group.lines.map((line) => ({ line, place: name ?? group.title }))),
  );
  const remove = (): Promise<void> =>
    confirmDelete(
      `Revision ${letter}`,
      () => changeProject(id, (stored) => withoutRevision(stored, letter)),
      'The BOQ stays as it is, and the next issue takes this letter.',
    );

  return (
    <Sheet title={`Revision ${letter}`} subtitle={copyText(quote)} onClose={onClose}>
      <TotalBanner compact label="Grand total" note={issuedText(revision)} text={money(quote.total)} />
      <ExportRows {...copyExports(() => issuedCopy(revisions, revision))} />
      <SomeRows items={lines}>
        {({ line, place }) => (
          <Row
            title={line.description}
            subtitle={[place, lineText(line, quote)].filter(Boolean).join(' · ')}
            value={line.amount && money(line.amount)}
          />
        )}
      </SomeRows>
      <StatList stats={sumsUnder(quote).map(({ label, amount }) => ({ label, text: money(amount) }))} />
      {revision === revisions.at(-1) && (
        <Button kind="danger" label={`Delete revision ${letter}`} onPress={() => void remove()} />
      )}
    </Sheet>
  );
}
