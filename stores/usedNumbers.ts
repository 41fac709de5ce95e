// Marks that were never saved may still have been printed, so a saved job keeps their numbers as used.
import { lastNumber } from '@/calculators/schedule/numbering';
import { defaultsOf, openState } from '@/calculators/work/defaults';
import { hasOnlyUsedNumbers } from '@/calculators/work/usedNumbers';
import type { Calculation, CalculatorState } from '@/types/calculation';
import type { Result } from '@/types/result';
import { dropDraft, findDraft } from './drafts';
import { changeCalculation } from './projects';

/**
 * A job that is back as it was saved has no change to save, so the numbers that it has used go into its record and its
 * draft is dropped. If that write fails, the draft keeps them.
 */
export async function saveUsedNumbers(saved: Calculation, state: CalculatorState): Promise<void> {
  const isBack = (stored: Calculation): boolean => hasOnlyUsedNumbers(state, openState(stored));
  if (!isBack(saved)) return;
  const written = await changeCalculation(saved.projectId, saved.id, (stored) =>
    isBack(stored) ? { ...stored, state, defaults: defaultsOf({ ...stored, state }) } : stored,
  );
  if (written.ok && written.value.state === state && findDraft(saved.id)?.state === state) await dropDraft(saved.id);
}

const withUsed = (stored: Calculation, lastMark: number): Calculation =>
  stored.state.kind === 'job' && lastMark > lastNumber(stored.state)
    ? { ...stored, state: { ...stored.state, lastMark } }
    : stored;

/** Throws away unfinished work, all but the numbers that it has used. */
export async function discardDraft(id: string): Promise<Result<unknown>> {
  const { projectId, state } = findDraft(id) ?? {};
  const [kept, dropped] = await Promise.all([
    projectId && state?.kind === 'job'
      ? changeCalculation(projectId, id, (stored) => withUsed(stored, lastNumber(state)))
      : undefined,
    dropDraft(id),
  ]);
  return kept && !kept.ok ? kept : dropped;
}
