import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { confirm } from '@/components/common/confirm';
import { goBack } from '@/components/common/StackHeader';
import { toast } from '@/components/common/toast';
import { useBusy } from '@/hooks/useBusy';
import type { Result } from '@/types/result';

interface Editor {
  /** For the StackHeader: asks before edits are thrown away. */
  onBack?: () => void;
  busy: boolean;
  /** Runs a write and then leaves, by going back unless told otherwise. If it fails, the edits stay and a toast says why. */
  commit: (write: () => Promise<Result<unknown>>, leave?: () => void) => void;
}

/** Saving and leaving, for a screen that edits one record. */
export function useEditor(edited: boolean): Editor {
  const [busy, run] = useBusy();
  const [done, setDone] = useState<{ leave: () => void }>();
  // The header's guard has to be gone before the screen can be left.
  useEffect(() => done?.leave(), [done]);

  const ask = async (): Promise<void> => {
    const question = {
      title: 'Discard changes?',
      text: 'What you typed here has not been saved.',
      action: 'Discard',
      cancel: 'Keep editing',
    };
    if (await confirm({ ...question, danger: true })) setDone({ leave: goBack });
  };
  const commit: Editor['commit'] = (write, leave = goBack) =>
    run(async () => {
      if (done) return;
      Keyboard.dismiss();
      const written = await write();
      if (written.ok) setDone({ leave });
      else toast.error(written.error);
    });
  return { onBack: edited && !done ? () => void ask() : undefined, busy, commit };
}
