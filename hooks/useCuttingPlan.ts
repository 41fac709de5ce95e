import { useEffect, useMemo, useState } from 'react';
import { sizeJobs, type CutMark, type SizeJob, type Stock } from '@/calculators/cutting/jobs';
import { steelOrder, type SteelOrder } from '@/calculators/cutting/order';
import { readStock } from '@/calculators/cutting/stock';
import { Solver } from '@/functions/cutting/solver';
import { sum } from '@/functions/measure/arithmetic';
import type { Basis, Display } from '@/types/basis';
import type { Entries } from '@/types/measure';
import { ok, type Result } from '@/types/result';

/** The clock decides only when the screen gets its turn, and never what the plan is. */
const TURN_MS = 12;
const REPORT_MS = 300;

/** The latest solver of each size. An edit plans only its own size again, and the screen and the bill share the work. */
const latest = new Map<string, { list: string; solver: Solver }>();

function solverFor({ size, stock, stockUnits, pieces }: SizeJob): Solver {
  const list = `${stock.effort} ${stockUnits} ${pieces.map(({ length, count }) => `${length}x${count}`)}`;
  if (latest.get(size.id)?.list !== list)
    latest.set(size.id, { list, solver: new Solver(stockUnits, pieces, stock.effort) });
  return latest.get(size.id)!.solver;
}

/** Works for one turn, on the list that has had the least. True once all are done. */
function takeTurn(solvers: Solver[]): boolean {
  const until = Date.now() + TURN_MS;
  for (;;) {
    const [next] = solvers.filter(({ done }) => !done).sort((a, b) => a.progress - b.progress);
    if (!next || Date.now() >= until) return !next;
    next.advance();
  }
}

export interface Planning {
  /** The best so far. */
  order: SteelOrder;
  /** The share of the allowed work that is done; absent once the plan is finished. */
  progress?: number;
}

function start(
  marks: readonly CutMark[],
  stock: Result<Stock>,
  display: Display,
): Result<{ solvers: Solver[]; now: () => Planning }> {
  if (!stock.ok) return stock;
  const jobs = sizeJobs(marks, stock.value, display);
  if (!jobs.ok) return jobs;
  const solvers = jobs.value.map(solverFor);
  let shown: { revision: string; order: SteelOrder } | undefined;
  const now = (): Planning => {
    const revision = solvers.map((solver) => solver.revision).join();
    if (shown?.revision !== revision)
      shown = {
        revision,
        order: steelOrder(
          jobs.value,
          solvers.map((solver) => solver.plan()),
          stock.value,
        ),
      };
    const done = solvers.every((solver) => solver.done);
    return {
      order: shown.order,
      progress: done ? undefined : sum(solvers.map(({ progress }) => progress)) / solvers.length,
    };
  };
  return ok({ solvers, now });
}

/** The finished plan, to print or to bill. It is the one that the screen ends on. */
export async function finishCuttingPlan(
  marks: readonly CutMark[],
  entries: Entries,
  basis: Basis,
): Promise<Result<SteelOrder>> {
  const run = start(marks, readStock(entries, basis).stock, basis);
  if (!run.ok) return run;
  while (!takeTurn(run.value.solvers)) await new Promise((resume) => setTimeout(resume));
  return ok(run.value.now().order);
}

/** A first plan at once, and better ones as they are found. The work stops when the screen goes. */
export function useCuttingPlan(marks: readonly CutMark[], stock: Result<Stock>, display: Display): Result<Planning> {
  const run = useMemo(() => start(marks, stock, display), [marks, stock, display]);
  const first = useMemo(() => (run.ok ? ok(run.value.now()) : run), [run]);
  const [later, setLater] = useState<{ of: typeof run; planning: Planning }>();

  useEffect(() => {
    if (!run.ok) return undefined;
    let reported = Date.now();
    const turn = (): void => {
      const done = takeTurn(run.value.solvers);
      if (done || Date.now() - reported >= REPORT_MS) {
        reported = Date.now();
        setLater({ of: run, planning: run.value.now() });
      }
      if (!done) timer = setTimeout(turn);
    };
    let timer = setTimeout(turn);
    return () => clearTimeout(timer);
  }, [run]);

  return later?.of === run ? ok(later.planning) : first;
}
