import { dimensioner } from '@/calculators/fields/labels';
import type { Reading } from '@/calculators/fields/types';
import { prism, proportions, recede } from '@/functions/drawing/shapes';
import type { Drawing, Point } from '@/types/drawing';
import type { DecimalMark } from '@/types/measure';

/** Cut through, to show the edge. The edge keeps its share of the length, since it would be too small to see. */
export function drawThickenedSlab(reading: Reading, mark: DecimalMark): Drawing {
  const { length, width } = proportions(reading.values, { length: 4, width: 2.4 }, 2);
  const [depth, drop, foot] = [0.18 * length, 0.11 * length, 0.13 * length];
  const profile: Point[] = [
    [0, 0],
    [foot, 0],
    [foot + drop, drop],
    [length - foot - drop, drop],
    [length - foot, 0],
    [length, 0],
    [length, depth],
    [0, depth],
  ];
  // The cut slab is too thin to hold a label, so its underside is carried round to the far corner.
  const underside: Point[] = [profile[3], [length, drop], recede([length, drop], width)];
  const dimension = dimensioner(reading, mark);
  return {
    outlines: [...prism(profile, width), { ink: 'hidden', points: underside }],
    dimensions: [
      dimension('length', recede([0, depth], width), recede([length, depth], width), 'left'),
      dimension('width', [length, 0], recede([length, 0], width)),
      dimension('thickness', underside[2], recede([length, depth], width)),
      dimension('edgeWidth', [0, 0], [foot, 0]),
      dimension('edgeDepth', [0, 0], [0, depth], 'left'),
    ],
  };
}
