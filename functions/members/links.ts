import type { BarSize } from '@/data/barSizes';
import { spacesInSpan } from '@/functions/rebar/barCount';
import { setback } from '@/functions/rebar/bending';
import type { Faces } from '@/functions/rebar/spacing';
import type { BarShape } from './types';

/** Links that stand closer for a length at each end. */
export interface EndZone {
  length: number;
  spacing: number;
}

export const closedLink = (width: number, depth: number, hook: number): BarShape => ({
  code: hook === 90 ? '51' : '52',
  legs: { A: width, B: depth },
});

export const crossTie = (length: number): BarShape => ({
  code: '00',
  legs: { A: length },
  hooks: [135, 135],
  link: true,
});

export const ring = (diameter: number, lap: number): BarShape => ({ code: '75', legs: { A: diameter, B: lap } });

export const helix = (diameter: number, height: number, pitch: number, extraTurns: number): BarShape => ({
  code: '77',
  legs: { A: diameter, B: pitch },
  coils: spacesInSpan(height, pitch) + 2 * extraTurns,
});

/**
 * The outside width of an inner link. It goes round the two bars nearest the third points of an even row inside a link
 * that is `outer` wide. The row has at least four.
 */
export function innerLinkWidth(outer: number, link: number, diameter: number, count: number): number {
  const round = diameter + 2 * link;
  const spaces = count - 1;
  return ((outer - round) * (spaces - 2 * Math.round(spaces / 3))) / spaces + round;
}

/** A link round the middle bar of each face, whose four bends reach the outer link's line. */
export function diamond(width: number, depth: number, size: BarSize, hook: number): BarShape {
  const d = size.diameter;
  const radius = size.linkBendRatio * d;
  const [across, down] = [width / 2 - radius - d, depth / 2 - radius - d];
  const blunt = Math.round((2 * Math.atan2(Math.min(across, down), Math.max(across, down)) * 180) / Math.PI);
  const sharp = 180 - blunt;
  const half = (blunt * Math.PI) / 360;
  // Its turns are whole degrees, so the straight between two bends is the longest that keeps both diagonals inside.
  const straight = Math.min(Math.min(across, down) / Math.sin(half), Math.max(across, down) / Math.cos(half));
  const side = straight + setback({ turn: blunt, radius }, d) + setback({ turn: sharp, radius }, d);
  if (blunt === 90) return closedLink(side, side, hook);
  // The hooks close a sharp corner, where a leg is measured to the outside of the curve as a hook's is.
  const legs = { A: side, B: side, C: side, D: side };
  return { code: '99', legs, turns: [blunt, sharp, blunt], hooks: [135, 135], link: true };
}

/** The outside sides of a column's inner tie, which holds bars of the two fuller faces. */
export const innerTieSides = (
  [width, depth]: readonly [number, number],
  [across, down]: Faces,
  link: number,
  diameter: number,
): [number, number] =>
  across > down
    ? [innerLinkWidth(width, link, diameter, across), depth]
    : [width, innerLinkWidth(depth, link, diameter, down)];
