import type { Reading } from '@/calculators/fields/types';
import { cylinder, proportions, TILT } from '@/functions/drawing/shapes';
import type { Drawing } from '@/types/drawing';
import type { DecimalMark } from '@/types/measure';
import { dimensioner } from '@/calculators/fields/labels';

export function drawCircularSlab(reading: Reading, mark: DecimalMark): Drawing {
  const { diameter, thickness } = proportions(reading.values, { diameter: 4, thickness: 0.45 });
  const dimension = dimensioner(reading, mark);
  const radius = diameter / 2;
  const foot = -radius * TILT;
  return {
    outlines: cylinder(diameter, thickness),
    dimensions: [
      dimension('diameter', [-radius, foot], [radius, foot], 'right'),
      dimension('thickness', [-radius, 0], [-radius, thickness], 'left'),
    ],
  };
}
