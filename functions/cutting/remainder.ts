import type { Meter, Sliced } from './meter';
import { barsOf, cut, timesWithin, type Pattern, type Run } from './problem';
import type { Simplex } from './simplex';

/** A repeat this near a whole number is that number. */
export const NEARLY = 1e-5;
const LEAST_SAVING = 1e-8;
/** Once the best pattern at hand saves this share of what the first did, looking for new ones pays better. */
const STALE = 0.2;
const POOL_PER_LENGTH = 5;

/** The runs that are decided, and the pieces that they leave. */
export interface PartPlan {
  runs: Run[];
  left: number[];
}

/** A part plan with the LP for what it leaves. */
export class Remainder {
  readonly barsCut: number;

  constructor(
    readonly plan: PartPlan,
    readonly lp: Simplex,
    private readonly meter: Meter,
    /** The patterns found lately, which are cheaper to try again than to find again. */
    private pool: Pattern[] = [],
  ) {
    this.barsCut = barsOf(plan.runs);
  }

  /** How often each of the LP's patterns is cut in whole, less `spare`. */
  wholeRepeats(spare = 0): number[] {
    return Array.from(this.lp.repeats, (repeat) => Math.max(0, Math.floor(repeat + NEARLY) - spare));
  }

  /** Cuts each of the LP's patterns as often as `wanted` says and the demand allows. */
  cutting(wanted: number[]): PartPlan & { taken: number[] } {
    const runs = this.plan.runs.slice();
    const left = this.plan.left.slice();
    const taken = this.lp.patterns.map((pattern, row) => {
      const repeat = pattern && wanted[row] ? Math.min(wanted[row], timesWithin(pattern, left)) : 0;
      if (pattern && repeat) runs.push(cut(left, pattern, repeat));
      return repeat;
    });
    this.meter.steps += 5 * left.length;
    return { runs, left, taken };
  }

  after(wanted: number[]): Remainder {
    const { runs, left, taken } = this.cutting(wanted);
    const pool = this.pool.filter((pattern) => timesWithin(pattern, left) > 0);
    return new Remainder({ runs, left }, this.lp.after(taken, left), this.meter, pool);
  }

  /** Pivots on the patterns found before. False if none helps. */
  reuse(): Sliced<boolean> {
    this.meter.steps += 5 * this.pool.length;
    return this.pivotOn(this.pool.filter((pattern) => this.lp.saving(pattern) > 10 * LEAST_SAVING));
  }

  /** Pivots on new patterns. False if none helps. */
  adopt(patterns: Pattern[]): Sliced<boolean> {
    this.pool = this.pool.concat(patterns).slice(-POOL_PER_LENGTH * this.plan.left.length);
    return this.pivotOn(patterns);
  }

  private *pivotOn(patterns: Pattern[]): Sliced<boolean> {
    let pivoted = false;
    let least = LEAST_SAVING;
    while (!this.meter.spent) {
      if (this.meter.pauseDue()) yield;
      const pattern = this.lp.mostSaving(patterns, least);
      if (!pattern) break;
      if (!pivoted) least = Math.max(least, STALE * this.lp.saving(pattern));
      if (!this.lp.enter(pattern)) break;
      pivoted = true;
    }
    return pivoted;
  }
}
