import type { Basis } from '@/types/basis';
import type { JobState } from '@/types/job';
import { ok, type Result } from '@/types/result';
import type { SteelOrder } from './order';
import { startCutting, type Cutting } from './plan';

/** The clock decides only when the screen gets its turn, and never what the plan is. */
const TURN_MS = 12;

/** Works for one turn, on the list that has had the least. True once all are done. */
export function takeTurn({ solvers }: Cutting): boolean {
  const until = Date.now() + TURN_MS;
  for (;;) {
    const [next] = solvers.filter(({ done }) => !done).sort((a, b) => a.progress - b.progress);
    if (!next || Date.now() >= until) return !next;
    next.advance();
  }
}

/** The finished plan, to print or to bill, worked out in turns so that the screen stays alive. */
export async function finishCuttingPlan(
  job: JobState,
  basis: Basis,
  memberIds?: readonly string[],
): Promise<Result<SteelOrder>> {
  const cutting = startCutting(job, basis, memberIds);
  if (!cutting.ok) return cutting;
  while (!takeTurn(cutting.value)) await new Promise((resume) => setTimeout(resume));
  return ok(cutting.value.order());
}
