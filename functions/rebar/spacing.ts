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
  const { diameter, count } = row;
  const room = roomInside(row);
  const minimum = minimumGap(diameter);
  const most = Math.max(0, roundDown((room + minimum) / (diameter + minimum)));
  return fitOf((room - count * diameter) / (count - 1), diameter, most);
}

/** The same for bars around a round column whose diameter is `width`. The gap is a chord, not an arc. */
export function fitInCircle(row: BarRow): Fit {
  const { diameter, count } = row;
  const circle = roomInside(row) - diameter;
  const pitch = diameter + minimumGap(diameter);
  const most = circle >= pitch ? roundDown(Math.PI / Math.asin(pitch / circle)) : Number(circle >= 0);
  return fitOf(Math.max(0, circle) * Math.sin(Math.PI / count) - diameter, diameter, most);
}

/**
 * An even number of bars around a rectangle, one in each corner, shared between the faces so that the
 * narrowest gap is as wide as it can be. `across` and `down` count a face's bars with its corners.
 */
export function fitInRectangle(row: BarRow, depth: number): Fit & { across: number; down: number } {
  const inFaces = row.count / 2 + 2;
  const fitsOf = (across: number): Fit[] => [
    fitInRow({ ...row, count: across }),
    fitInRow({ ...row, width: depth, count: inFaces - across }),
  ];
  const gapOf = (across: number): number => Math.min(...fitsOf(across).map(({ gap }) => gap));
  let across = 2;
  while (across + 2 < inFaces && gapOf(across + 1) > gapOf(across)) across++;
  const [wide, deep] = fitsOf(across).map(({ most }) => most);
  const most = Math.min(wide, deep) < 2 ? 0 : 2 * (wide + deep) - 4;
  return { ...fitOf(gapOf(across), row.diameter, most), across, down: inFaces - across };
}
