import { Meter, type Sliced } from './meter';
import { toProblem, type Piece, type Problem } from './problem';
import { Search } from './search';

/** The most steps that one list may take. */
export const EFFORTS = { normal: 5e7, long: 3e9 } as const;
export type Effort = keyof typeof EFFORTS;

export interface CutPlan {
  /** Distinct, the most repeated first. Each lists its lengths, longest first. */
  patterns: { repeat: number; lengths: number[] }[];
  bars: number;
  /** No plan has fewer bars than this. */
  bound: number;
}

/**
 * Cuts pieces from the fewest stock bars. Lengths and counts are whole numbers from 1, and no length is over the stock.
 * It has a plan from the start, and how the work is sliced has no effect on the last one.
 */
export class Solver {
  done: boolean;
  private readonly problem: Problem;
  private readonly meter: Meter;
  private readonly search: Search;
  private readonly work: Sliced<void>;

  constructor(stock: number, pieces: Piece[], effort: Effort) {
    this.problem = toProblem(stock, pieces);
    this.meter = new Meter(EFFORTS[effort]);
    this.search = new Search(this.problem, this.meter);
    this.work = this.search.improve();
    this.done = this.search.over;
  }

  /** The share of the allowed work that is behind it. */
  get progress(): number {
    return this.done ? 1 : Math.min(1, this.meter.steps / this.meter.limit);
  }

  /** Changes whenever the plan or its bound does. */
  get revision(): string {
    return `${this.search.bars}/${this.search.best.length}/${this.search.bound}`;
  }

  /** Works for a few milliseconds. */
  advance(): void {
    this.done ||= this.work.next().done === true;
  }

  finish(): CutPlan {
    while (!this.done) this.advance();
    return this.plan();
  }

  /** The best plan so far. */
  plan(): CutPlan {
    const { lengths, unit } = this.problem;
    const { best, bars, bound } = this.search;
    const merged = new Map<string, CutPlan['patterns'][number]>();
    for (const { pattern, repeat } of best) {
      const key = String(pattern);
      const before = merged.get(key)?.repeat ?? 0;
      merged.set(key, { repeat: before + repeat, lengths: pattern.map((piece) => lengths[piece] * unit) });
    }
    const patterns = [...merged.values()].sort((a, b) => b.repeat - a.repeat || b.lengths[0] - a.lengths[0]);
    return { patterns, bars, bound };
  }
}
