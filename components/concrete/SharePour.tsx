import type { ReactElement } from 'react';
import type { SolvedPour } from '@/calculators/concrete/runPour';
import { findOrderDoubts } from '@/calculators/concrete/takeoff';
import { Button } from '@/components/common/Button';
import { accepted } from '@/components/common/toast';
import { ShareOrder } from '@/components/export/ShareOrder';
import type { JobProps } from '@/components/job/pages';
import { confirmDoubts } from '@/components/saving/confirmDoubts';
import { useExport } from '@/hooks/useExport';
import { pourOrderText } from '@/reports/pourOrder';
import { pourReport } from '@/reports/pourReport';

/** Two buttons for a row: the pour sheet as a PDF, and the order as text. Both ask about a doubt first. */
export function SharePour({
  pour,
  heading,
  update,
}: Pick<JobProps, 'heading' | 'update'> & { pour: SolvedPour }): ReactElement {
  const before = (): Promise<boolean> => confirmDoubts(pour.total.doubts, update);
  const { busy, share } = useExport({ before, report: () => pourReport(pour, heading.title) });
  const print = (): void => void share('pdf').then((sent) => sent && accepted(sent));
  return (
    <>
      <Button grow icon="document-text-outline" label="Pour sheet" busy={busy !== undefined} onPress={print} />
      <ShareOrder
        grow
        before={() => confirmDoubts(findOrderDoubts(pour), update)}
        text={(settings) => pourOrderText(pour, heading, settings, new Date())}
      />
    </>
  );
}
