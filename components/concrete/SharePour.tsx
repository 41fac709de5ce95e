import type { ReactElement } from 'react';
import type { SolvedPour } from '@/calculators/concrete/runPour';
import { pourTitle } from '@/calculators/concrete/takeoff';
import { Button } from '@/components/common/Button';
import { accepted } from '@/components/common/toast';
import { ShareOrder } from '@/components/export/ShareOrder';
import { useExport } from '@/hooks/useExport';
import { pourOrderText } from '@/reports/pourOrder';
import { pourSheet } from '@/reports/pourSheet';

/** Two buttons for a row: the pour sheet as a PDF, and the order as text. */
export function SharePour({ pour, title }: { pour: SolvedPour; title?: string }): ReactElement {
  const { busy, share } = useExport({ report: () => pourSheet(pour, title ?? pourTitle(pour)) });
  const print = (): void => void share('pdf').then((sent) => sent && accepted(sent));
  return (
    <>
      <Button grow icon="document-text-outline" label="Pour sheet" busy={busy !== undefined} onPress={print} />
      <ShareOrder grow text={(settings) => pourOrderText(pour, settings)} />
    </>
  );
}
