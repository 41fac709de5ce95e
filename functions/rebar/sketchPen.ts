import { arc } from '@/functions/drawing/shapes';
import type { DimensionLine, Outline, Point } from '@/types/drawing';

/** Gives a letter's label, or undefined to leave it off the sketch. */
export type LabelOf = (letter: string) => string | undefined;

/** A straight run, or a curve that turns left by `turn` degrees. `key` is the field that it shows. */
export type Move = { key?: string } & ({ run: number } | { turn: number; radius: number });

const along = ([x, y]: Point, degrees: number, distance: number): Point => [
  x + distance * Math.cos((degrees * Math.PI) / 180),
  y + distance * Math.sin((degrees * Math.PI) / 180),
];

/** Follows the moves from the origin, and gives the outline of each. */
export function trace(moves: readonly Move[], heading: number): Outline[] {
  let at: Point = [0, 0];
  return moves.map((move) => {
    let points: Point[];
    if ('run' in move) points = [at, along(at, heading, move.run)];
    else {
      const inward = heading + (move.turn < 0 ? -90 : 90);
      points = arc(along(at, inward, move.radius), move.radius, move.radius, inward + 180, inward + 180 + move.turn);
      heading += move.turn;
    }
    at = points[points.length - 1];
    return { ink: 'bar', key: move.key, points };
  });
}

/** A letter's dimension, if it has a label. */
export function labelled(
  labelOf: LabelOf,
  key: string,
  [from, to]: readonly Point[],
  side: DimensionLine['side'],
  bare = true,
): DimensionLine[] {
  const label = labelOf(key);
  return label === undefined ? [] : [{ key, label, from, to, side, bare }];
}

/** The short chord at the middle of a curve, beside which its label stands. */
export function crown({ points }: Outline): Point[] {
  const middle = (points.length - 1) / 2;
  return [points[Math.ceil(middle) - 1], points[Math.floor(middle) + 1]];
}

/** A tail and its curve, for each hooked end. Hooks curl to the hand of the nearest bend. */
export function withHooks(
  moves: readonly Move[],
  [start, end]: readonly number[],
  radius: number,
  tail: number,
): { moves: Move[]; lead: number; turned: number } {
  const hands = moves.flatMap((move) => ('turn' in move && move.turn ? Math.sign(move.turn) : []));
  const hook = (key: string, turn: number): Move[] =>
    turn
      ? [
          { key, run: tail },
          { key, turn, radius },
        ]
      : [];
  const turned = start * (hands[0] ?? 1);
  const first = hook('hookStart', turned);
  const last = hook('hookEnd', end * (hands.at(-1) ?? 1)).reverse();
  return { moves: [...first, ...moves, ...last], lead: first.length, turned };
}
