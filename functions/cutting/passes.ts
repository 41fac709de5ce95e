/** One dive from the root of the search. */
export interface Pass {
  /** The LP pattern that ranks highest is the first choice for the next bar. */
  rank: (longestPiece: number, repeat: number) => number;
  /** How many other choices may be taken on the way down. */
  detours: number;
  /** Stops each LP once it is within the bound, and decides all whole repeats at once. */
  hasty?: boolean;
}

/** The longest piece is the hardest to place later. */
const longest: Pass['rank'] = (longestPiece, repeat) => longestPiece + repeat;
/** Where the LP is torn, a choice settles most. */
const undecided: Pass['rank'] = (_, repeat) => -Math.abs((repeat % 1) - 0.5);

/** Cheapest first. All but a few lists in a hundred end in the first. */
export const PASSES: readonly Pass[] = [
  { rank: longest, detours: 0, hasty: true },
  { rank: undecided, detours: 0 },
  { rank: longest, detours: 0 },
  { rank: undecided, detours: 1 },
  { rank: longest, detours: 1 },
  { rank: longest, detours: 2 },
  { rank: longest, detours: 3 },
];
