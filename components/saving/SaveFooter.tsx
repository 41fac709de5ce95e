import { useState, type ReactElement } from 'react';
import type { Intent } from '@/calculators/work/intent';
import { takeoffOf } from '@/calculators/work/kinds';
import { Button } from '@/components/common/Button';
import { accepted } from '@/components/common/toast';
import { useBusy } from '@/hooks/useBusy';
import type { WorkHandle } from '@/hooks/useWork';
import { prepareSaving, type Saving } from '@/stores/saving';
import { changeWork, readWork } from '@/stores/work';
import { confirmDoubts } from './confirmDoubts';
import { SaveSheet } from './SaveSheet';

interface Props {
  handle: WorkHandle;
  /** There is a result to save. */
  ready: boolean;
  /** False for a calculator that never yields a material. */
  billable?: boolean;
}

/** Undefined where the user is sent back to the calculator. */
async function prepare(handle: WorkHandle, intent: Intent): Promise<Saving | undefined> {
  const work = readWork(handle);
  const takeoff = accepted(takeoffOf(work));
  if (!takeoff || !(await confirmDoubts(takeoff.doubts, (cure) => changeWork(handle, cure)))) return undefined;
  return accepted(await prepareSaving(work, takeoff, intent));
}

/** Add to BOQ and Save to project, for every calculator. */
export function SaveFooter({ handle, ready, billable = true }: Props): ReactElement {
  const [busy, run] = useBusy();
  const [intent, setIntent] = useState<Intent>('save');
  const [saving, setSaving] = useState<Saving>();

  const open = (chosen: Intent): void =>
    run(async () => {
      setIntent(chosen);
      setSaving(await prepare(handle, chosen));
    });
  const waiting = busy ? intent : undefined;
  return (
    <>
      {billable && (
        <Button grow label="Add to BOQ" disabled={!ready} busy={waiting === 'boq'} onPress={() => open('boq')} />
      )}
      <Button
        grow
        kind="brand"
        label="Save to project"
        disabled={!ready}
        busy={waiting === 'save'}
        onPress={() => open('save')}
      />
      {saving && <SaveSheet asked={saving} handle={handle} onClose={() => setSaving(undefined)} />}
    </>
  );
}
