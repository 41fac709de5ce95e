import type { Reading } from '@/calculators/fields/types';
import { prism, proportions, recede, rectangle } from '@/functions/drawing/shapes';
import type { Drawing, Point } from '@/types/drawing';
import type { DecimalMark } from '@/types/measure';
import { dimensioner } from '@/calculators/fields/labels';

type Axes = [across: string, up: string, away: string];

function box(reading: Reading, mark: DecimalMark, axes: Axes, sizes: Record<string, number>): Drawing {
  const [across, up, away] = axes.map((key) => sizes[key]);
  const dimension = dimensioner(reading, mark);
  const corner: Point = [across, 0];
  const back = recede(corner, away);
  // An upright box is too narrow for two labels at its foot, so the other two go to its head and its back.
  const others =
    up > across
      ? [
          dimension(axes[1], back, recede([across, up], away), 'right'),
          dimension(axes[2], [0, up], recede([0, up], away), 'left'),
        ]
      : [dimension(axes[1], [0, 0], [0, up], 'left'), dimension(axes[2], corner, back, 'right')];
  return {
    outlines: prism(rectangle(0, 0, across, up), away),
    dimensions: [dimension(axes[0], [0, 0], corner, 'right'), ...others],
  };
}

const boxOf =
  (axes: Axes, samples: Record<string, number>) =>
  (reading: Reading, mark: DecimalMark): Drawing =>
    box(reading, mark, axes, proportions(reading.values, samples));

export const drawSlab = boxOf(['length', 'thickness', 'width'], { length: 4, width: 3, thickness: 0.35 });
export const drawFooting = boxOf(['length', 'depth', 'width'], { length: 1.5, width: 1.5, depth: 0.55 });
export const drawWall = boxOf(['length', 'height', 'thickness'], { length: 3, height: 1.7, thickness: 0.5 });
export const drawBareBeam = boxOf(['length', 'depth', 'width'], { length: 3, width: 0.6, depth: 0.6 });

/** A slab, with the first steps of the next flight dashed in behind it. */
export function drawLanding(reading: Reading, mark: DecimalMark): Drawing {
  const sizes = proportions(reading.values, { length: 2.1, width: 1.1, thickness: 0.18 });
  const { outlines, dimensions } = box(reading, mark, ['length', 'thickness', 'width'], sizes);
  const flight = sizes.length / 2;
  const step = Math.max(sizes.length, sizes.width) / 12;
  const edge = (rises: number, treads: number): Point[] =>
    [0, flight].map((x) => recede([x, sizes.thickness + rises * step], sizes.width + treads * step * 2));
  const edges = [edge(0, 0), edge(1, 0), edge(1, 1), edge(2, 1)];
  const strings = [0, 1].map((end) => edges.map((points) => points[end]));
  return {
    outlines: [...[...edges.slice(1), ...strings].map((points) => ({ ink: 'hidden' as const, points })), ...outlines],
    dimensions,
  };
}
