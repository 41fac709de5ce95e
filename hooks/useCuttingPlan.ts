import { useEffect, useMemo, useState } from 'react';
import type { SteelOrder } from '@/calculators/cutting/order';
import { startCutting, type Cutting } from '@/calculators/cutting/plan';
import { takeTurn } from '@/calculators/cutting/turns';
import { sumOf } from '@/functions/measure/arithmetic';
import type { Basis } from '@/types/basis';
import type { JobState } from '@/types/job';
import { ok, type Result } from '@/types/result';

const REPORT_MS = 300;

export interface Planning {
  /** The best so far. */
  order: SteelOrder;
  /** The share of the allowed work that is done; absent once the plan is finished. */
  progress?: number;
}

const planningOf = ({ solvers, order }: Cutting): Planning => ({
  order: order(),
  progress: solvers.every(({ done }) => done) ? undefined : sumOf(solvers, ({ progress }) => progress) / solvers.length,
});

/** A first plan at once, and better ones as they are found. The work stops when the screen goes. */
export function useCuttingPlan(job: JobState, basis: Basis): Result<Planning> {
  const cutting = useMemo(() => startCutting(job, basis), [job, basis]);
  const [later, setLater] = useState<{ of: typeof cutting; planning: Planning }>();

  useEffect(() => {
    if (!cutting.ok) return undefined;
    let reported = Date.now();
    const turn = (): void => {
      const done = takeTurn(cutting.value);
      if (done || Date.now() - reported >= REPORT_MS) {
        reported = Date.now();
        setLater({ of: cutting, planning: planningOf(cutting.value) });
      }
      if (!done) timer = setTimeout(turn);
    };
    let timer = setTimeout(turn);
    return () => clearTimeout(timer);
  }, [cutting]);

  if (!cutting.ok) return cutting;
  return ok(later?.of === cutting ? later.planning : planningOf(cutting.value));
}
