import type { ReactElement } from 'react';
import type { SolvedPour } from '@/calculators/concrete/runPour';
import { pourTitle } from '@/calculators/concrete/takeoff';
import { Button } from '@/components/common/Button';
import { toast } from '@/components/common/toast';
import { useExport, type ExportFormat } from '@/hooks/useExport';
import { pourOrderText } from '@/reports/pourOrder';
import { pourSheet } from '@/reports/pourSheet';
import { useSettings } from '@/stores/settings';

/** Two buttons for a row: the pour sheet as a PDF, and the order as text. */
export function SharePour({ pour, title }: { pour: SolvedPour; title?: string }): ReactElement {
  const { busy, share } = useExport({
    report: () => pourSheet(pour, title ?? pourTitle(pour)),
    text: () => pourOrderText(pour, useSettings.getState().settings),
  });

  async function send(format: ExportFormat): Promise<void> {
    const sent = await share(format);
    if (sent && !sent.ok) toast.error(sent.error);
    else if (sent?.value === 'copied') toast.done('Order copied');
  }

  return (
    <>
      <Button grow icon="document-text-outline" label="Pour sheet" busy={busy === 'pdf'} onPress={() => send('pdf')} />
      <Button grow icon="share-outline" label="Share order" busy={busy === 'text'} onPress={() => send('text')} />
    </>
  );
}
