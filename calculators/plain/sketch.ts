import type { Dimensioner } from '@/calculators/fields/labels';
import { prism, recede, rectangle } from '@/functions/drawing/shapes';
import type { Drawing, Point } from '@/types/drawing';

/** A box whose upright size is the field `upright`. */
export function boxSketch(length: number, width: number, height: number, upright: string, line: Dimensioner): Drawing {
  return {
    outlines: prism(rectangle(0, 0, length, height), width),
    dimensions: [
      line('length', [0, 0], [length, 0]),
      line('width', [length, 0], recede([length, 0], width)),
      line(upright, [0, height], [0, 0]),
    ],
  };
}

/** The rim of a box that is open at the top, `inset` from its faces. */
export const openTop = (length: number, width: number, height: number, inset: number): Point[] =>
  rectangle(inset, inset, length - 2 * inset, width - 2 * inset).map(([x, depth]) => recede([x, height], depth));
