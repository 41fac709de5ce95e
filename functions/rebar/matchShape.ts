import { FREE_SHAPE, SHAPE_CODES } from '@/data/shapeCodes';
import type { ShapeCode, Turn } from '@/data/shapeCodes/notation';
import { roundTo } from '@/functions/measure/rounding';
import { radians } from './bending';
import { turnOf } from './path';
import type { BarSpec } from './types';

/** A turn in degrees, with the outside width of its loop or its large radius where it has one. */
export interface Corner {
  degrees: number;
  width?: number;
  radius?: number;
}

/** A chair is not flat, so no run of legs and turns is ever one. */
export const CHAIR = '98';

const OPEN_SHAPES = SHAPE_CODES.filter(
  (one) => one.form === 'bent' && !one.link && one !== FREE_SHAPE && one.code !== CHAIR,
);

/** How far, in degrees, a turn may move when its rise is rounded to a size that can be measured. */
const SAME_TURN = 0.05;

function sizesAs(
  shape: ShapeCode,
  legs: number[],
  corners: Corner[],
  hand: number,
  grain: number,
): BarSpec['sizes'] | undefined {
  const sizes: Record<string, number> = {};
  shape.legs.forEach((letter, at) => (sizes[letter] = legs[at]));
  shape.turns.forEach(({ degrees, slope, width, radius }, at) => {
    const corner = corners[at];
    if (width && corner.width) sizes[width] = corner.width;
    if (radius && corner.radius) sizes[radius] = corner.radius;
    const rise = slope ? sizes[slope.leg] * Math.sin(radians(hand * corner.degrees - degrees)) : 0;
    if (slope) sizes[slope.rise] = roundTo(rise / grain, 0) * grain;
  });
  const isSame = (turn: Turn, at: number): boolean =>
    // A slope that stands upright is a right angle, whose own code deducts for it.
    !(turn.slope && corners[at].degrees % 90 === 0) &&
    !turn.width === !corners[at].width &&
    !turn.radius === !corners[at].radius &&
    Math.abs(turnOf(turn, sizes) - hand * corners[at].degrees) < SAME_TURN;
  const fits = shape.turns.every(isSame) && shape.legs.every((letter, at) => sizes[letter] === legs[at]);
  return fits && Object.values(sizes).every((size) => size > 0) ? sizes : undefined;
}

/** The shape code that has these legs and corners, in either hand; failing that, code 99. */
export function matchShape(
  legs: number[],
  corners: Corner[],
  grain: number,
  among: readonly ShapeCode[] = OPEN_SHAPES,
): Pick<BarSpec, 'shape' | 'sizes'> {
  for (const shape of among) {
    if (shape.legs.length !== legs.length) continue;
    const sizes = sizesAs(shape, legs, corners, 1, grain) ?? sizesAs(shape, legs, corners, -1, grain);
    if (sizes) return { shape, sizes };
  }
  const letters = legs.map((_, at) => String.fromCharCode(65 + at));
  return {
    shape: { ...FREE_SHAPE, legs: letters, turns: corners.map(({ degrees }) => ({ degrees: roundTo(degrees, 2) })) },
    sizes: Object.fromEntries(letters.map((letter, at) => [letter, legs[at]])),
  };
}
