import type { MasonryUnit } from '@/data/masonry';

type Unit = Pick<MasonryUnit, 'size' | 'joint'>;

/** Lets a wall go by its nominal thickness, as 200 mm does for two 90 mm bricks. */
const SLACK_M = 0.003;

/** The thickness of a wall of this many units side by side. */
export const thicknessOf = ({ size, joint }: Unit, leaves: number): number => leaves * size[1] + (leaves - 1) * joint;

/** The units, unrounded, and the wet mortar in a wall. Undefined where whole units cannot make its thickness. */
export function masonryOf(
  area: number,
  thickness: number,
  unit: Unit,
): { units: number; mortarM3: number } | undefined {
  const {
    size: [length, width, height],
    joint,
  } = unit;
  const leaves = Math.max(1, Math.round((thickness + joint / 2) / (width + joint)));
  if (thickness < leaves * width - SLACK_M || thickness > leaves * (width + joint) + SLACK_M) return undefined;
  const units = (leaves * area) / ((length + joint) * (height + joint));
  return { units, mortarM3: Math.max(0, area * thickness - units * length * width * height) };
}
