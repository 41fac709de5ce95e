import { lengthBound } from './bounds';
import { cutGreedily } from './greedy';
import type { Meter, Sliced } from './meter';
import { PASSES, type Pass } from './passes';
import { Pricer } from './pricing';
import { barsOf, type Problem, type Run } from './problem';
import { NEARLY, Remainder, type PartPlan } from './remainder';
import { Simplex } from './simplex';

/** The ways to fill each bar that the greedy method tries. */
const TRIES = 300;
/** The LP's inverse takes the square of this in memory. */
const MOST_LP_LENGTHS = 1000;
/** A choice that the bound refutes at once is cheap, so the first few do not count as detours. */
const FREE_REFUTATIONS = 3;

/** Improves a plan and its lower bound, cheapest method first, until they meet or the work is spent. */
export class Search {
  best: Run[] = [];
  bars = Infinity;
  bound: number;
  private readonly pricer: Pricer;
  private readonly whole: PartPlan;

  constructor(
    private readonly problem: Problem,
    private readonly meter: Meter,
  ) {
    this.bound = lengthBound(problem, problem.demand);
    this.pricer = new Pricer(problem, meter);
    this.whole = { runs: [], left: problem.demand };
    // First-fit decreasing, without a pause, so that there is a plan from the start.
    Array.from(this.complete(this.whole, 1));
  }

  get over(): boolean {
    return this.bars <= this.bound || this.meter.spent;
  }

  *improve(): Sliced<void> {
    const { problem, meter } = this;
    yield* this.complete(this.whole, TRIES);
    if (this.over || problem.lengths.length > MOST_LP_LENGTHS) return;

    const root = new Remainder(this.whole, Simplex.start(problem, meter), meter);
    for (const { pattern } of this.best) {
      if (root.lp.saving(pattern) > NEARLY && !meter.spent) root.lp.enter(pattern);
      if (meter.pauseDue()) yield;
    }
    for (const pass of PASSES) {
      yield* this.dive(root, pass, new Set());
      if (this.over) return;
    }
  }

  /** Cuts what is left greedily, and keeps the plan if it has fewer bars, or as many in fewer runs. */
  private *complete({ runs, left }: PartPlan, tries: number): Sliced<void> {
    const plan = runs.concat(yield* cutGreedily(this.problem, left, tries, this.meter));
    const bars = barsOf(plan);
    if (bars < this.bars || (bars === this.bars && plan.length < this.best.length))
      [this.best, this.bars] = [plan, bars];
  }

  /**
   * Column generation. False if the remainder cannot lead to a better plan.
   * In haste it stops as soon as the LP is within the bound, which further work could not raise.
   */
  private *relax(rest: Remainder, { hasty }: Pass): Sliced<boolean> {
    while (!this.over) {
      if (hasty && rest.barsCut + rest.lp.bars <= this.bound + NEARLY) break;
      if (yield* rest.reuse()) continue;
      const { patterns, bound } = yield* this.pricer.price(rest.lp, rest.plan.left);
      if (rest.barsCut === 0) this.bound = Math.max(this.bound, bound);
      if (rest.barsCut + bound >= this.bars) return false;
      if (!(yield* rest.adopt(patterns))) break;
    }
    return true;
  }

  /**
   * Rounds the LP down and completes it; failing that, decides some bars and goes on with the rest. It takes no choice
   * that is `barred`, as one tried before is. False if the bound refuted the remainder.
   */
  private *dive(rest: Remainder, pass: Pass, barred: Set<string>): Sliced<boolean> {
    if (!(yield* this.relax(rest, pass))) return false;
    yield* this.complete(rest.cutting(rest.wholeRepeats()), TRIES);
    if (this.over) return true;

    const { taken } = rest.cutting(rest.wholeRepeats(pass.hasty ? 0 : 1));
    if (taken.some(Boolean)) {
      yield* this.dive(rest.after(taken), pass, barred);
      return true;
    }
    const tried = new Set(barred);
    let spare = pass.detours;
    let refuted = 0;
    for (const { row, key } of this.choices(rest, pass).filter((choice) => !barred.has(choice.key))) {
      const once = taken.map((_, each) => (each === row ? 1 : 0));
      const open = yield* this.dive(rest.after(once), { ...pass, detours: spare }, tried);
      tried.add(key);
      if (open || ++refuted > FREE_REFUTATIONS) spare--;
      if (spare < 0 || this.over) break;
    }
    return true;
  }

  /** The patterns that the LP cuts, first choice first. */
  private choices({ lp }: Remainder, { rank }: Pass): { row: number; key: string }[] {
    const { lengths } = this.problem;
    this.meter.steps += 20 * lengths.length;
    return lp.patterns
      .flatMap((pattern, row) =>
        pattern && lp.repeats[row] > NEARLY
          ? [{ row, key: String(pattern), rank: rank(lengths[pattern[0]], lp.repeats[row]) }]
          : [],
      )
      .sort((a, b) => b.rank - a.rank || a.row - b.row);
  }
}
