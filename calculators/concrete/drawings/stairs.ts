import type { Reading } from '@/calculators/fields/types';
import { prism, proportions, recede } from '@/functions/drawing/shapes';
import { counted } from '@/functions/measure/format';
import type { DimensionLine, Drawing, Point } from '@/types/drawing';
import type { DecimalMark } from '@/types/measure';
import { dimensioner } from '@/calculators/fields/labels';

/** More steps than this would be too small to dimension, so the label gives their number. */
const MOST_DRAWN = 12;
const SAMPLE_STEPS = 4;

const SAMPLES = { rise: 0.17, tread: 0.27, width: 0.7, waist: 0.15 };

/** A flight that climbs to the left, so that its treads and risers face the viewer. */
function flight(reading: Reading, mark: DecimalMark, solid: boolean): Drawing {
  const { width: typedWidth, ...section } = reading.values;
  const { width: sampleWidth, ...sectionSamples } = SAMPLES;
  const { rise, tread, waist: typedWaist } = proportions(section, sectionSamples, 3);
  const width = Math.min(Math.max(typedWidth || (sampleWidth * tread) / SAMPLES.tread, tread), 8 * tread);
  const steps = Math.min(section.steps ?? SAMPLE_STEPS, MOST_DRAWN);
  const [run, height] = [steps * tread, steps * rise];
  const nosings = Array.from({ length: steps }, (_, step): Point[] => [
    [-step * tread, (step + 1) * rise],
    [-(step + 1) * tread, (step + 1) * rise],
  ]).flat();
  const slope = Math.hypot(rise, tread);
  // The soffit meets the ground, so a very short flight cannot show all of a thick waist.
  const waist = Math.min(typedWaist, (0.8 * height * slope) / tread);
  const underHead: Point = [-run - (waist * rise) / slope, height - (waist * tread) / slope];
  const [foot, head]: Point[] = [
    [0, 0],
    [-run, height],
  ];
  const underside: Point[] = solid ? [[-run, 0]] : [underHead, [(-waist * slope) / rise, 0]];
  const dimension = dimensioner(reading, mark);
  const stepsLine: DimensionLine = {
    key: 'steps',
    label: section.steps ? counted(section.steps, 'step', mark) : 'Steps',
    from: underside[0],
    to: underside[1] ?? foot,
    side: 'right',
    bare: true,
  };
  return {
    outlines: prism([foot, ...nosings, ...underside], width),
    dimensions: [
      dimension('rise', recede(foot, width), recede([0, rise], width), 'right'),
      dimension('tread', recede(head, width), recede([tread - run, height], width), 'left'),
      dimension('width', foot, recede(foot, width), 'right'),
      ...(solid ? [] : [dimension('waist', underHead, head, 'left')]),
      stepsLine,
    ],
  };
}

export const drawStair = (reading: Reading, mark: DecimalMark): Drawing => flight(reading, mark, false);

export const drawSolidSteps = (reading: Reading, mark: DecimalMark): Drawing => flight(reading, mark, true);
