import { useEffect, useState } from 'react';
import { previewSaving, type Destination, type Saving } from '@/stores/saving';

/** What saving there would do to the project's total, once that project has been read. */
export function useSavePreview(saving: Saving, to: Destination['to'], id = ''): string | undefined {
  const { work, takeoff, intent, billingKey } = saving;
  const [shown, setShown] = useState<{ billingKey?: string; text?: string }>();
  useEffect(() => {
    void previewSaving({ work, takeoff, intent, billingKey }, { to, id, name: '' }).then((text) =>
      setShown({ billingKey, text }),
    );
  }, [work, takeoff, intent, billingKey, to, id]);
  return shown?.billingKey === billingKey ? shown?.text : undefined;
}
