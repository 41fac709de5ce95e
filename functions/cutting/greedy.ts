import type { Meter, Sliced } from './meter';
import { cut, timesWithin, type Pattern, type Problem, type Run } from './problem';

/**
 * The fullest bar that holds the piece `first`, among the first `tries` ways to fill it, longest pieces first.
 * The very first way is the bar that first-fit decreasing makes.
 */
function fullestBar(
  problem: Problem,
  left: number[],
  first: number,
  last: number,
  tries: number,
  meter: Meter,
): Pattern {
  const { lengths, longestIn } = problem;
  const shortest = lengths[last];
  const bar = [first];
  let best = bar;
  let leastRoom = Infinity;
  let room = problem.stock - lengths[first];
  let depth = 1;
  let piece = first;
  let steps = 0;
  left[first]--;
  for (;;) {
    if (piece < longestIn[room]) piece = longestIn[room];
    while (piece <= last && left[piece] === 0) {
      piece++;
      steps++;
    }
    steps += 4;
    if (piece <= last) {
      bar[depth++] = piece;
      left[piece]--;
      room -= lengths[piece];
      continue;
    }
    if (room < leastRoom) {
      leastRoom = room;
      best = bar.slice(0, depth);
    }
    if (leastRoom === 0 || depth === 1 || --tries <= 0) break;
    piece = bar[--depth];
    left[piece]++;
    room += lengths[piece];
    // A shorter piece in this place is better only if another can follow it.
    piece = room < 2 * shortest ? last + 1 : Math.max(piece + 1, longestIn[room - shortest]);
  }
  while (depth > 0) left[bar[--depth]]++;
  meter.steps += steps;
  return best;
}

/**
 * Fills a bar round the longest piece left, cuts it as often as possible, and goes on.
 * With one try a bar, this is first-fit decreasing, in a time that hardly depends on the number of pieces.
 */
export function* cutGreedily(problem: Problem, demand: number[], tries: number, meter: Meter): Sliced<Run[]> {
  const left = demand.slice();
  const runs: Run[] = [];
  let last = left.length - 1;
  for (let first = 0; first < left.length; first++) {
    while (left[first] > 0) {
      while (left[last] === 0) last--;
      const pattern = fullestBar(problem, left, first, last, tries, meter);
      runs.push(cut(left, pattern, timesWithin(pattern, left)));
      if (meter.pauseDue()) yield;
    }
  }
  return runs;
}
