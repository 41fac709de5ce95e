import { roundDown } from '@/functions/measure/rounding';
import { isUnder } from './checks';

/** A row of bars across a member, in metres. */
export interface BarRow {
  width: number;
  cover: number;
  /** The diameter of the link that the bars stand inside, or 0. */
  link: number;
  diameter: number;
  count: number;
  /** The thickest bar, which sets the minimum gap, where the row has more than one size. */
  largest?: number;
}

export interface Fit {
  /** Between neighbours, face to face. It is negative where they would overlap. */
  gap: number;
  minimum: number;
  /** The most bars that keep the minimum gap. */
  most: number;
  fits: boolean;
}

/** Concrete has to pass between bars: one diameter, and never under 25 mm (ACI 318, IS 456). */
export const minimumGap = (diameter: number): number => Math.max(diameter, 0.025);

const fitOf = (gap: number, diameter: number, most: number): Fit => {
  const minimum = minimumGap(diameter);
  return { gap, minimum, most, fits: !isUnder(gap, minimum) };
};

const roomInside = ({ width, cover, link }: BarRow): number => width - 2 * (cover + link);

/** The clear spacing of two or more bars in a row. */
export function fitInRow(row: BarRow): Fit {
  const { diameter, count, largest = diameter } = row;
  const room = roomInside(row);
  const minimum = minimumGap(largest);
  const most = Math.max(0, roundDown((room + minimum) / (diameter + minimum)));
  return fitOf((room - count * diameter) / (count - 1), largest, most);
}

/** The same for bars around a round column whose diameter is `width`. The gap is a chord, not an arc. */
export function fitInCircle(row: BarRow): Fit {
  const { diameter, count } = row;
  const circle = roomInside(row) - diameter;
  const pitch = diameter + minimumGap(diameter);
  const most = circle >= pitch ? roundDown(Math.PI / Math.asin(pitch / circle)) : Number(circle >= 0);
  return fitOf(Math.max(0, circle) * Math.sin(Math.PI / count) - diameter, diameter, most);
}

/** The bars on a rectangle's width face and on its depth face, each with its two corners. */
export type Faces = readonly [across: number, down: number];

/** The same for bars around a rectangle. The gap is the narrower of its two faces'. */
export function fitOnFaces(row: BarRow, depth: number, [across, down]: Faces): Fit {
  const [wide, deep] = [fitInRow({ ...row, count: across }), fitInRow({ ...row, width: depth, count: down })];
  const most = Math.min(wide.most, deep.most) < 2 ? 0 : 2 * (wide.most + deep.most) - 4;
  return { ...(wide.gap < deep.gap ? wide : deep), most };
}
