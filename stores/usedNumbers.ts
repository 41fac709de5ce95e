import { defaultsOf, openState } from '@/calculators/work/defaults';
import { hasOnlyUsedNumbers } from '@/calculators/work/usedNumbers';
import type { Calculation, CalculatorState } from '@/types/calculation';
import { dropDraft, findDraft } from './drafts';
import { changeCalculation } from './projects';

/**
 * A job that is back as it was saved has no change to save. But the marks that came and went may have been printed,
 * so their numbers go into its record before its draft is dropped. If that write fails, the draft keeps them.
 */
export async function saveUsedNumbers(saved: Calculation, state: CalculatorState): Promise<void> {
  const isBack = (stored: Calculation): boolean => hasOnlyUsedNumbers(state, openState(stored));
  if (!isBack(saved)) return;
  const written = await changeCalculation(saved.projectId, saved.id, (stored) =>
    isBack(stored) ? { ...stored, state, defaults: defaultsOf({ ...stored, state }) } : stored,
  );
  if (written.ok && written.value.state === state && findDraft(saved.id)?.state === state) await dropDraft(saved.id);
}
