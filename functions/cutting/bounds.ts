import type { Problem } from './problem';

/**
 * If no bar can hold pieces worth more than `mostPerBar`, the demand needs its total worth ÷ `mostPerBar` bars.
 * Every bound comes from this, with whole-number worths and exact arithmetic, so rounding can never overstate one.
 */
export function barsNeeded(worths: ArrayLike<number>, demand: number[], mostPerBar: number): number {
  let total = 0;
  for (let piece = 0; piece < demand.length; piece++) total += worths[piece] * demand[piece];
  if (total === 0) return 0;
  if (total <= Number.MAX_SAFE_INTEGER) {
    const over = total % mostPerBar;
    return (total - over) / mostPerBar + (over ? 1 : 0);
  }
  const exact = demand.reduce((sum, count, piece) => sum + BigInt(worths[piece]) * BigInt(count), BigInt(0));
  return Number((exact + BigInt(mostPerBar - 1)) / BigInt(mostPerBar));
}

/**
 * The bound by length, sharpened as by Martello and Toth: for a threshold up to half a bar, shorter pieces count
 * for nothing, and a piece that leaves less than the threshold counts for a whole bar.
 */
export function lengthBound({ stock, lengths }: Problem, demand: number[]): number {
  let threshold = 0;
  let gain = 0;
  let mostGain = 0;
  let long = 0;
  let piece = lengths.length - 1;
  for (; piece >= 0 && 2 * lengths[piece] <= stock; piece--) {
    for (; lengths[long] > stock - lengths[piece]; long++) gain += (stock - lengths[long]) * demand[long];
    if (gain > mostGain) [mostGain, threshold] = [gain, lengths[piece]];
    gain -= lengths[piece] * demand[piece];
  }
  const overHalf = demand.slice(0, piece + 1).reduce((sum, count) => sum + count, 0);
  const worths = lengths.map((length) => (length > stock - threshold ? stock : length < threshold ? 0 : length));
  return Math.max(overHalf, barsNeeded(worths, demand, stock));
}
