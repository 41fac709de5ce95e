import type { Reading } from '@/calculators/fields/types';
import { cylinder, proportions, TILT } from '@/functions/drawing/shapes';
import type { Drawing } from '@/types/drawing';
import type { DecimalMark } from '@/types/measure';
import { dimensioner } from './dimension';

const cylinderOf =
  (upKey: string, samples: Record<string, number>) =>
  (reading: Reading, mark: DecimalMark): Drawing => {
    const { diameter, [upKey]: up } = proportions(reading.values, samples);
    const dimension = dimensioner(reading, mark);
    const radius = diameter / 2;
    const foot = -radius * TILT;
    return {
      outlines: cylinder(diameter, up),
      dimensions: [
        dimension('diameter', [-radius, foot], [radius, foot], 'right'),
        dimension(upKey, [-radius, 0], [-radius, up], 'left'),
      ],
    };
  };

export const drawCircularSlab = cylinderOf('thickness', { diameter: 4, thickness: 0.45 });
export const drawRoundColumn = cylinderOf('height', { diameter: 0.6, height: 1.6 });
