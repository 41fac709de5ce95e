import type { ReactElement } from 'react';
import { isSolved, runPour, type PourRun, type SolvedPour } from '@/calculators/concrete/runPour';
import { findOrderDoubts } from '@/calculators/concrete/takeoff';
import { Button } from '@/components/common/Button';
import { accepted } from '@/components/common/toast';
import { ShareOrder } from '@/components/export/ShareOrder';
import type { JobProps } from '@/components/job/pages';
import { confirmDoubts } from '@/components/saving/confirmDoubts';
import { useExport } from '@/hooks/useExport';
import { pourOrderText } from '@/reports/pourOrder';
import { pourReport } from '@/reports/pourReport';

interface Props {
  /** The job as it is at the tap, since the results around these buttons may be waiting for a pause in the typing. */
  readLatest: () => JobProps;
}

/** Two buttons for a row: the pour sheet as a PDF, and the order as text. Both ask about a doubt first. */
export function SharePour({ readLatest }: Props): ReactElement {
  const run = (): PourRun => runPour(readLatest().job, readLatest().basis);
  const solved = (): SolvedPour => run() as SolvedPour;
  const askAbout = (doubtsOf: typeof findOrderDoubts) => async (): Promise<boolean> => {
    const pour = run();
    return isSolved(pour) && confirmDoubts(doubtsOf(pour), readLatest().update);
  };
  const { busy, share } = useExport({
    before: askAbout(({ total }) => total.doubts),
    report: () => pourReport(solved(), readLatest().heading.title),
  });
  const print = (): void => void share('pdf').then((sent) => sent && accepted(sent));
  return (
    <>
      <Button grow icon="document-text-outline" label="Pour sheet" busy={busy !== undefined} onPress={print} />
      <ShareOrder
        grow
        before={askAbout(findOrderDoubts)}
        text={(settings) => pourOrderText(solved(), readLatest().heading, settings, new Date())}
      />
    </>
  );
}
