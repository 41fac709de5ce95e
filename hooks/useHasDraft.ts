import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { loadDraft } from '@/stores/drafts';
import { savedDraftId } from '@/types/stored';

/** Whether a saved calculation was left with edits that are not saved. It looks again each time the screen is shown. */
export function useHasDraft(calculationId: string): boolean {
  const [found, setFound] = useState(false);
  useFocusEffect(
    useCallback(
      () => void loadDraft(savedDraftId(calculationId)).then((draft) => setFound(draft !== undefined)),
      [calculationId],
    ),
  );
  return found;
}
