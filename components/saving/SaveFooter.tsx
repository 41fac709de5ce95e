import { useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { toast } from '@/components/common/toast';
import { MESSAGES } from '@/constants/messages';
import { useBusy } from '@/hooks/useBusy';
import { snapshotOf, type Snapshot } from '@/hooks/useSaveWork';
import type { Work } from '@/hooks/useWork';
import type { Takeoff } from '@/types/takeoff';
import { SaveSheet, type Intent } from './SaveSheet';

interface Props {
  work: Work;
  /** Left out while the inputs are not valid, which disables both buttons. Unless it `mayBill`, its billings are not used. */
  takeoff?: (mayBill: boolean) => Takeoff | Promise<Takeoff>;
  /** False for a calculator that never yields a material. */
  billable?: boolean;
}

/** Add to BOQ and Save to project, for every calculator. */
export function SaveFooter({ work, takeoff, billable = true }: Props): ReactElement {
  const [busy, run] = useBusy();
  const [intent, setIntent] = useState<Intent>('save');
  const [snapshot, setSnapshot] = useState<Snapshot>();

  const open = (chosen: Intent): void =>
    run(async () => {
      if (!takeoff) return;
      setIntent(chosen);
      try {
        const taken = await takeoff(chosen === 'boq' || work.saved !== undefined);
        if (chosen === 'boq' && !taken.billings.some(({ lines }) => lines.length > 0))
          toast.error('This result has no material to add to a BOQ');
        else setSnapshot(await snapshotOf(work, taken));
      } catch {
        toast.error(MESSAGES.saveFailed);
      }
    });

  const waiting = busy ? intent : undefined;
  return (
    <>
      {billable && (
        <Button grow label="Add to BOQ" disabled={!takeoff} busy={waiting === 'boq'} onPress={() => open('boq')} />
      )}
      <Button
        grow
        kind="brand"
        label="Save to project"
        disabled={!takeoff}
        busy={waiting === 'save'}
        onPress={() => open('save')}
      />
      {snapshot && <SaveSheet intent={intent} snapshot={snapshot} onClose={() => setSnapshot(undefined)} />}
    </>
  );
}
