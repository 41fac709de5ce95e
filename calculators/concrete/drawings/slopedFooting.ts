import type { Reading } from '@/calculators/fields/types';
import { prism, proportions, recede, rectangle } from '@/functions/drawing/shapes';
import type { Drawing, Outline, Point } from '@/types/drawing';
import type { DecimalMark } from '@/types/measure';
import { dimensioner } from '@/calculators/fields/labels';

const SAMPLES = { length: 2, width: 1.6, topLength: 0.9, topWidth: 0.55, baseDepth: 0.3, slopeDepth: 0.5 };

/** A level rectangle's corners, anticlockwise from the front left. */
const plan = (x: number, y: number, away: number, length: number, width: number): Point[] =>
  rectangle(x, away, length, width).map(([across, depth]) => recede([across, y], depth));

export function drawSlopedFooting(reading: Reading, mark: DecimalMark): Drawing {
  const sizes = proportions(reading.values, SAMPLES, 8);
  const { length, width, baseDepth } = sizes;
  const [topLength, topWidth] = [Math.min(sizes.topLength, length), Math.min(sizes.topWidth, width)];
  const height = baseDepth + sizes.slopeDepth;
  const base = plan(0, baseDepth, 0, length, width);
  const top = plan((length - topLength) / 2, height, (width - topWidth) / 2, topLength, topWidth);
  const slope = (from: number, ink: Outline['ink']): Outline => {
    const to = (from + 1) % 4;
    return { ink, points: [base[from], base[to], top[to], top[from]] };
  };
  const dimension = dimensioner(reading, mark);
  return {
    outlines: [
      ...prism(rectangle(0, 0, length, baseDepth), width),
      slope(2, 'front'),
      slope(3, 'front'),
      slope(1, 'side'),
      slope(0, 'front'),
      { ink: 'top', points: top },
    ],
    dimensions: [
      dimension('length', [0, 0], [length, 0], 'right'),
      dimension('width', [length, 0], recede([length, 0], width), 'right'),
      dimension('baseDepth', [0, 0], [0, baseDepth], 'left'),
      dimension('slopeDepth', [0, baseDepth], [0, height], 'left'),
      dimension('topLength', top[0], top[1], 'right'),
      dimension('topWidth', top[0], top[3], 'left'),
    ],
  };
}
