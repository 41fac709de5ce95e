import { siteMixOutcome } from '@/calculators/concrete/siteMixFigures';
import { count, length, shortLength } from '@/calculators/fields/build';
import { dimensioner } from '@/calculators/fields/labels';
import { volumeFigure } from '@/calculators/plain/measures';
import type { FormCalculator } from '@/calculators/types';
import { arc, cylinder, proportions, TILT } from '@/functions/drawing/shapes';
import { circleArea } from '@/functions/geometry/circle';
import { settle } from '@/functions/measure/rounding';
import { fail, ok } from '@/types/result';
import { concreteFields } from './concrete';

export const TUBE: FormCalculator = {
  screen: 'form',
  key: 'tube',
  title: 'Tube',
  group: 'Structures',
  icon: 'disc-outline',
  keywords: 'pipe hollow section culvert ring well sonotube bore',
  resultLabel: 'Concrete',
  fields: (_, basis) => [
    shortLength('diameter', 'Outside diameter', { likely: [0.05, 10] }),
    shortLength('bore', 'Bore', {
      optional: true,
      likely: [0.01, 10],
      help: 'The inside diameter. Leave empty for a tube that is filled solid.',
    }),
    length('length', 'Length'),
    count('count', 'Count', { initial: '1' }),
    ...concreteFields(basis),
  ],
  check: ({ values }) =>
    settle(values.bore ?? 0) >= settle(values.diameter ?? Infinity)
      ? fail('The bore must be narrower than the tube', 'bore')
      : undefined,
  compute: (reading, basis) => {
    const { diameter, bore, length, count } = reading.values;
    const [whole, hollow] = [diameter, bore].map((across) => circleArea(across) * length * count);
    const { headline, figures, lines } = siteMixOutcome(whole - hollow, reading, basis);
    const volumes = [
      volumeFigure('tube', 'Tube volume', whole, basis),
      ...(bore ? [volumeFigure('hollow', 'Volume of the bore', hollow, basis)] : []),
    ];
    return ok({ headline: { ...headline, label: 'Concrete' }, figures: [...volumes, ...figures], lines });
  },
  draw: (reading, { decimalMark }) => {
    const { values } = reading;
    const { diameter, length } = proportions(values, { diameter: 1, length: 0.9 }, 2);
    const radius = diameter / 2;
    const solid = values.diameter && !values.bore;
    const inner = radius * Math.min(0.9, values.bore / values.diameter || 0.6);
    const line = dimensioner(reading, decimalMark);
    const rim = length + radius * TILT;
    return {
      outlines: [
        ...cylinder(diameter, length),
        ...(solid ? [] : [{ ink: 'side' as const, points: arc([0, length], inner, inner * TILT) }]),
      ],
      dimensions: [
        line('diameter', [-radius, -radius * TILT], [radius, -radius * TILT]),
        line('length', [-radius, length], [-radius, 0]),
        ...(solid ? [] : [line('bore', [inner, rim], [-inner, rim])]),
      ],
    };
  },
};
