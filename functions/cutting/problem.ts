/** Lengths are whole numbers, distinct and longest first. A piece is named by the index of its length. */
export interface Problem {
  stock: number;
  lengths: number[];
  demand: number[];
  /** For each room from 0 to `stock`, the longest piece that fits in it; `lengths.length` where none does. */
  longestIn: Int32Array;
  /** The common factor that was divided out of the lengths. */
  unit: number;
}

/** The pieces cut from one bar, in rising order of index. */
export type Pattern = number[];

export interface Run {
  pattern: Pattern;
  repeat: number;
}

export interface Piece {
  length: number;
  count: number;
}

const gcd = (a: number, b: number): number => (b ? gcd(b, a % b) : a);

export function toProblem(stockLength: number, pieces: Piece[]): Problem {
  const counts = new Map<number, number>();
  for (const { length, count } of pieces) counts.set(length, (counts.get(length) ?? 0) + count);
  const given = [...counts.keys()].sort((a, b) => b - a);
  const unit = given.reduce(gcd, 0) || stockLength;
  const stock = Math.floor(stockLength / unit);
  const lengths = given.map((length) => length / unit);
  const longestIn = new Int32Array(stock + 1).fill(lengths.length);
  lengths.forEach((length, piece) => longestIn.fill(piece, length, piece ? lengths[piece - 1] : stock + 1));
  return { stock, lengths, demand: given.map((length) => counts.get(length) ?? 0), longestIn, unit };
}

export const barsOf = (runs: { repeat: number }[]): number => runs.reduce((bars, run) => bars + run.repeat, 0);

/** How often the pattern can be cut before it makes a piece too many. */
export function timesWithin(pattern: Pattern, demand: number[]): number {
  let times = Infinity;
  for (let at = 0, copies = 1; at < pattern.length; at++, copies++) {
    if (pattern[at + 1] === pattern[at]) continue;
    const most = Math.floor(demand[pattern[at]] / copies);
    if (most < times) times = most;
    copies = 0;
  }
  return times;
}

/** Takes the pieces off `left`. */
export function cut(left: number[], pattern: Pattern, repeat: number): Run {
  for (let at = 0; at < pattern.length; at++) left[pattern[at]] -= repeat;
  return { pattern, repeat };
}
