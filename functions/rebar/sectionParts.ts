import { arc, rectangle } from '@/functions/drawing/shapes';
import type { Ink, Outline, Point } from '@/types/drawing';

/** More bars than this in a row would only paint a solid line. */
const MOST_DRAWN = 40;

/** Even steps from `from` to `to`; a single one stands midway. */
export function spread(from: number, to: number, count: number): number[] {
  const drawn = Math.min(count, MOST_DRAWN);
  return Array.from({ length: drawn }, (_, at) => from + (to - from) * (drawn > 1 ? at / (drawn - 1) : 0.5));
}

export const line = (ink: Ink, key: string | undefined, ...points: Point[]): Outline => ({ ink, key, points });

/** A bar seen end on. */
export const barEnd = (centre: Point, diameter: number, key: string): Outline => ({
  ink: 'dot',
  key,
  points: arc(centre, diameter / 2).filter((_, at) => at % 3 === 0),
});

/** Bars seen end on, in a level row whose outer faces are `inset` from each side of the member. */
export const barRow = (
  { width, inset, y, diameter, count }: Record<'width' | 'inset' | 'y' | 'diameter' | 'count', number>,
  key: string,
): Outline[] =>
  spread(inset + diameter / 2, width - inset - diameter / 2, count).map((x) => barEnd([x, y], diameter, key));

export const concreteFace = (width: number, height: number): Outline => ({
  ink: 'front',
  points: rectangle(0, 0, width, height),
});

/** A closed link, `inset` from each face, with its hooks in the top left corner. */
export function closedLink(width: number, height: number, inset: number, key: string): Outline {
  const [wide, high] = [width - 2 * inset, height - 2 * inset];
  const [bottomLeft, bottomRight, topRight, [x, y]] = rectangle(inset, inset, wide, high);
  const tail = Math.min(wide, high) / 4;
  const points: Point[] = [[x + tail * 1.4, y - tail], [x + tail * 0.4, y], [x, y], bottomLeft, bottomRight, topRight];
  return { ink: 'thinBar', key, points: [...points, [x, y], [x, y - tail * 0.4], [x + tail, y - tail * 1.4]] };
}
