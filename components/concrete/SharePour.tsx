import type { ReactElement } from 'react';
import { isSolved, runPour, type PourRun, type SolvedPour } from '@/calculators/concrete/runPour';
import { findOrderDoubts } from '@/calculators/concrete/takeoff';
import { Button } from '@/components/common/Button';
import { accepted } from '@/components/common/toast';
import { ShareOrder } from '@/components/export/ShareOrder';
import type { JobProps } from '@/components/job/pages';
import { propsOf, useOpenJob } from '@/components/job/useJob';
import { confirmDoubts } from '@/components/saving/confirmDoubts';
import { useExport } from '@/hooks/useExport';
import { pourOrderText } from '@/reports/pourOrder';
import { pourReport } from '@/reports/pourReport';

/** Two buttons for a row: the pour sheet as a PDF, and the order as text. Both ask about a doubt first. */
export function SharePour(): ReactElement {
  const opened = useOpenJob();
  // The job as it is at the tap, since the results around these buttons may be waiting for a pause in the typing.
  const job = opened.typed.get;
  const heading = (): JobProps['heading'] => propsOf(opened, job()).heading;
  const run = (): PourRun => runPour(job(), opened.basis);
  const solved = (): SolvedPour => run() as SolvedPour;
  const askAbout = (doubtsOf: typeof findOrderDoubts) => async (): Promise<boolean> => {
    const pour = run();
    return isSolved(pour) && confirmDoubts(doubtsOf(pour), opened.update);
  };
  const { busy, share } = useExport({
    before: askAbout(({ total }) => total.doubts),
    report: () => pourReport(solved(), heading().title),
  });
  const print = (): void => void share('pdf').then((sent) => sent && accepted(sent));
  return (
    <>
      <Button grow icon="document-text-outline" label="Pour sheet" busy={busy !== undefined} onPress={print} />
      <ShareOrder
        grow
        before={askAbout(findOrderDoubts)}
        text={(settings) => pourOrderText(solved(), heading(), settings, new Date())}
      />
    </>
  );
}
