import type { Meter } from './meter';
import { timesWithin, type Pattern, type Problem } from './problem';

const DUST = 1e-11;
const SMALLEST_PIVOT = 1e-7;

/** Uneven, so that ties in the ratio test are broken and the simplex does not cycle. */
const nudge = (row: number): number => 1e-8 * (1 + ((row * 7919) % 1009) / 1009);

/** A basis of the pattern LP: cut exactly the demand from the fewest bars, where a pattern may be cut in fractions. */
export class Simplex {
  private constructor(
    /** A row has no pattern while it holds a penalised stand-in that the next pivots drive out. */
    readonly patterns: (Pattern | undefined)[],
    readonly repeats: Float64Array,
    /** The share of a bar that one more piece of each length would cost. */
    readonly prices: Float64Array,
    private readonly costs: Float64Array,
    /** By columns. */
    private readonly inverse: Float64Array[],
    private readonly meter: Meter,
  ) {}

  /** Starts with each length cut on its own. */
  static start({ stock, lengths, demand }: Problem, meter: Meter): Simplex {
    const size = lengths.length;
    const copies = lengths.map((length, piece) => Math.min(demand[piece], Math.floor(stock / length)));
    const inverse = copies.map((count, piece) => new Float64Array(size).fill(1 / count, piece, piece + 1));
    return new Simplex(
      copies.map((count, piece) => new Array<number>(count).fill(piece)),
      Float64Array.from(copies, (count, piece) => demand[piece] / count + nudge(piece)),
      Float64Array.from(copies, (count) => 1 / count),
      new Float64Array(size).fill(1),
      inverse,
      meter,
    );
  }

  get bars(): number {
    let bars = 0;
    for (let row = 0; row < this.costs.length; row++) bars += this.costs[row] * this.repeats[row];
    return bars;
  }

  /** The bars saved each time that this pattern is cut. */
  saving(pattern: Pattern): number {
    const { prices } = this;
    let saving = -1;
    for (let at = 0; at < pattern.length; at++) saving += prices[pattern[at]];
    return saving;
  }

  /** The pattern that saves most, if any saves more than `least`. */
  mostSaving(patterns: Pattern[], least: number): Pattern | undefined {
    let chosen: Pattern | undefined;
    let most = least;
    for (let at = 0; at < patterns.length; at++) {
      const saving = this.saving(patterns[at]);
      if (saving <= most) continue;
      most = saving;
      chosen = patterns[at];
    }
    this.meter.steps += 5 * patterns.length;
    return chosen;
  }

  /** Brings the pattern into the basis. False if no pivot is large enough to be safe. */
  enter(pattern: Pattern): boolean {
    const { inverse, repeats, prices } = this;
    const size = repeats.length;
    const direction = this.directionOf(pattern);
    const rows: number[] = [];
    let leaving = -1;
    let step = Infinity;
    for (let row = 0; row < size; row++) {
      const rate = direction[row];
      if (rate < DUST && rate > -DUST) continue;
      rows.push(row);
      if (rate > SMALLEST_PIVOT && repeats[row] < step * rate) {
        step = repeats[row] / rate;
        leaving = row;
      }
    }
    this.meter.steps += size * (pattern.length + 2);
    if (leaving < 0) return false;

    const saving = this.saving(pattern);
    const pivot = direction[leaving];
    const touched = rows.length;
    for (let piece = 0; piece < size; piece++) {
      const column = inverse[piece];
      if (column[leaving] === 0) continue;
      const share = column[leaving] / pivot;
      if (share < DUST && share > -DUST) {
        column[leaving] = 0;
        continue;
      }
      for (let at = 0; at < touched; at++) {
        const row = rows[at];
        column[row] -= share * direction[row];
      }
      column[leaving] = share;
      prices[piece] -= share * saving;
      this.meter.steps += touched;
    }
    for (const row of rows) repeats[row] = Math.max(0, repeats[row] - step * direction[row]);
    repeats[leaving] = step;
    this.patterns[leaving] = pattern;
    this.costs[leaving] = 1;
    return true;
  }

  /** A warm start for what is `left` after cutting each row's pattern `taken[row]` times. */
  after(taken: number[], left: number[]): Simplex {
    const next = new Simplex(
      this.patterns.slice(),
      this.repeats.map((repeat, row) => repeat - taken[row]),
      this.prices.slice(),
      this.costs.slice(),
      this.inverse.map((column) => column.slice()),
      this.meter,
    );
    this.meter.steps += left.length * (20 + (left.length >> 3));
    this.patterns.forEach((pattern, row) => {
      if (next.repeats[row] < 0) next.retire(row, -1);
      else if (pattern && timesWithin(pattern, left) === 0) next.retire(row, 1);
    });
    return next;
  }

  /** Makes a row's column cost more than it can save. One that was cut too often is negated, which keeps the basis feasible. */
  private retire(row: number, sign: 1 | -1): void {
    const cost = sign > 0 ? 3 : 1;
    const change = sign * cost - this.costs[row];
    this.inverse.forEach((column, piece) => {
      this.prices[piece] += change * column[row];
      column[row] *= sign;
    });
    this.repeats[row] *= sign;
    this.costs[row] = cost;
    this.patterns[row] = undefined;
    this.meter.steps += 2 * this.inverse.length;
  }

  private directionOf(pattern: Pattern): Float64Array {
    const direction = this.inverse[pattern[0]].slice();
    const size = direction.length;
    for (let at = 1; at < pattern.length; at++) {
      const column = this.inverse[pattern[at]];
      let copies = 1;
      for (; pattern[at + 1] === pattern[at]; at++) copies++;
      for (let row = 0; row < size; row++) direction[row] += copies * column[row];
    }
    return direction;
  }
}
