import type { Meter } from './meter';
import type { Pattern, Problem } from './problem';

const MOST_STEPS = 200_000;
/** Keeps the recursion within any engine's stack. */
const MOST_PIECES = 300;

/**
 * Branch and bound within the demand: for each longest piece, the best pattern that is worth more than `toBeat`.
 * `bestIn` bounds what a room can hold. `most` is absent if the search was cut short.
 */
export function bestWithinDemand(
  { stock, lengths, longestIn }: Problem,
  { worths, demand, bestIn, toBeat }: { worths: number[]; demand: number[]; bestIn: Int32Array; toBeat: number },
  meter: Meter,
): { patterns: Pattern[]; most?: number } {
  const left = demand.map((count, piece) => (worths[piece] > 0 ? count : 0));
  // The best worth per length from each piece on, rounded up.
  const rateFrom = new Array<number>(lengths.length + 1).fill(0);
  for (let piece = lengths.length - 1; piece >= 0; piece--)
    rateFrom[piece] = Math.max(rateFrom[piece + 1], Math.ceil(worths[piece] / lengths[piece]));

  const bar: number[] = [];
  const bests: Pattern[] = [];
  let record = toBeat;
  let steps = 0;
  let complete = true;
  const add = (piece: number, roomBefore: number, worthBefore: number): void => {
    const room = roomBefore - lengths[piece];
    const worth = worthBefore + worths[piece];
    left[piece]--;
    bar.push(piece);
    steps += 4;
    if (worth > record) {
      record = worth;
      bests[bar[0]] = bar.slice();
    }
    for (let next = Math.max(piece, longestIn[room]); complete && worth + room * rateFrom[next] > record; next++) {
      if (++steps > MOST_STEPS || bar.length > MOST_PIECES) complete = false;
      else if (left[next] > 0 && worth + worths[next] + bestIn[room - lengths[next]] > record) add(next, room, worth);
    }
    bar.pop();
    left[piece]++;
  };

  let most = toBeat;
  for (let first = 0; first < left.length; first++) {
    record = toBeat;
    if (left[first] > 0) add(first, stock, 0);
    most = Math.max(most, record);
  }
  meter.steps += steps;
  return { patterns: bests.filter(Boolean), most: complete ? most : undefined };
}
