import { barsOf, readSchedule } from '@/calculators/schedule/readSchedule';
import { Solver } from '@/functions/cutting/solver';
import type { Basis } from '@/types/basis';
import type { JobState } from '@/types/job';
import { fail, ok, type Result } from '@/types/result';
import { cutLists, type CutList } from './lists';
import { steelOrder, type SteelOrder } from './order';
import { readStock } from './stock';

/** The latest solver of each size. An edit plans only its own size again, and the screen and the bill share the work. */
const latest = new Map<string, { list: string; solver: Solver }>();

function solverFor({ size, stock, stockUnits, pieces }: CutList): Solver {
  const list = `${stock.effort} ${stockUnits} ${pieces.map(({ length, count }) => `${length}x${count}`)}`;
  if (latest.get(size.id)?.list !== list)
    latest.set(size.id, { list, solver: new Solver(stockUnits, pieces, stock.effort) });
  return latest.get(size.id)!.solver;
}

export interface Cutting {
  /** One for each size. */
  solvers: Solver[];
  /** The best plan so far. It is the same object until a solver finds a better one. */
  order: () => SteelOrder;
}

/** Starts to plan the cutting of a job's steel, or of some of its members alone. */
export function startCutting(job: JobState, basis: Basis, memberIds?: readonly string[]): Result<Cutting> {
  const { rules, members, problem } = readSchedule(job, basis);
  if (problem) return fail(problem);
  const { stock } = readStock(job.steel, rules.basis);
  if (!stock.ok) return stock;
  const chosen = members.filter(({ id }) => memberIds?.includes(id) ?? true);
  const lists = cutLists(barsOf(chosen), stock.value, rules.basis);
  if (!lists.ok) return lists;

  const solvers = lists.value.map(solverFor);
  let best: { revision: string; order: SteelOrder } | undefined;
  const order = (): SteelOrder => {
    const revision = solvers.map((solver) => solver.revision).join();
    if (best?.revision !== revision) {
      const plans = solvers.map((solver) => solver.plan());
      best = { revision, order: steelOrder(lists.value, plans, stock.value) };
    }
    return best.order;
  };
  return ok({ solvers, order });
}

/** The finished cutting plan, in one go. A screen takes it in turns instead, and ends on the same plan. */
export function planCutting(job: JobState, basis: Basis): Result<SteelOrder> {
  const cutting = startCutting(job, basis);
  if (!cutting.ok) return cutting;
  for (const solver of cutting.value.solvers) solver.finish();
  return ok(cutting.value.order());
}
