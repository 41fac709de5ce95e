// A column is too slender to carry its own plan sizes, so its section stands beside it, enlarged.
import type { Reading } from '@/calculators/fields/types';
import { arc, cylinder, prism, proportions, rectangle } from '@/functions/drawing/shapes';
import type { Drawing, Outline } from '@/types/drawing';
import type { DecimalMark } from '@/types/measure';
import { dimensioner } from '@/calculators/fields/labels';
import { dashedBox } from './beam';

/** The key of the enlarged section's outline. */
export const SECTION = 'section';

/** The section's longer side and its distance from the column, as shares of the column's largest size. */
const SECTION_SIZE = 0.62;
const SECTION_GAP = 0.55;

/** The slab's share of the drawn height. To scale it would be too thin to see. */
const SLAB_SHARE = 0.14;

/** Splits the height from floor to floor into the column's own concrete and the slab over it, which is dashed. */
function underSlab(
  { values }: Reading,
  left: number,
  width: number,
  height: number,
): [counted: number, slab: Outline[]] {
  if (!values.slab) return [height, []];
  const slab = SLAB_SHARE * height;
  return [height - slab, [dashedBox(left, height - slab, width + 2 * slab, slab, 'slab')]];
}

export function drawColumn(reading: Reading, mark: DecimalMark): Drawing {
  const { width, depth, height } = proportions(reading.values, { width: 0.5, depth: 0.55, height: 1.8 });
  const plan = proportions(reading.values, { width: 1, depth: 1 }, 6);
  const largest = Math.max(width, depth, height);
  const scale = (SECTION_SIZE * largest) / Math.max(plan.width, plan.depth);
  const [across, up] = [plan.width * scale, plan.depth * scale];
  const section = rectangle(width + depth / 2 + SECTION_GAP * largest, Math.max(0, height - up), across, up);
  const dimension = dimensioner(reading, mark);
  const [counted, slab] = underSlab(reading, 0, width + depth / 2, height);
  return {
    outlines: [
      ...prism(rectangle(0, 0, width, counted), depth),
      ...slab,
      { ink: 'top', points: section, key: SECTION },
    ],
    dimensions: [
      dimension('height', [0, 0], [0, height], 'left'),
      dimension('width', section[0], section[1], 'right'),
      dimension('depth', section[1], section[2], 'right'),
    ],
  };
}

export function drawRoundColumn(reading: Reading, mark: DecimalMark): Drawing {
  const { diameter, height } = proportions(reading.values, { diameter: 0.5, height: 1.8 });
  const largest = Math.max(diameter, height);
  const radius = (SECTION_SIZE * largest) / 2;
  const [x, foot] = [diameter / 2 + SECTION_GAP * largest + radius, Math.max(0, height - 2 * radius)];
  const dimension = dimensioner(reading, mark);
  const [counted, slab] = underSlab(reading, -diameter / 2, diameter, height);
  return {
    outlines: [
      ...cylinder(diameter, counted),
      ...slab,
      { ink: 'top', points: arc([x, foot + radius], radius), key: SECTION },
    ],
    dimensions: [
      dimension('height', [-diameter / 2, 0], [-diameter / 2, height], 'left'),
      dimension('diameter', [x - radius, foot], [x + radius, foot], 'right'),
    ],
  };
}
