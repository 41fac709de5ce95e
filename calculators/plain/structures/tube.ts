import { count, length, shortLength } from '@/calculators/fields/build';
import { dimensioner } from '@/calculators/fields/labels';
import { volumeFigure } from '@/calculators/plain/measures';
import type { FormCalculator } from '@/calculators/types';
import { tubeVolumes } from '@/functions/building/hollows';
import { arc, cylinder, proportions, TILT } from '@/functions/drawing/shapes';
import { settle } from '@/functions/measure/rounding';
import { fail, ok } from '@/types/result';
import { concreteFields, concreteOutcome } from './concrete';

export const TUBE: FormCalculator = {
  screen: 'form',
  key: 'tube',
  title: 'Tube',
  group: 'Structures',
  icon: 'disc-outline',
  keywords: 'pipe hollow section culvert ring well sonotube bore',
  resultLabel: 'Concrete',
  fields: (_, basis) => [
    shortLength('diameter', 'Outside diameter', { half: true, likely: [0.05, 10] }),
    shortLength('bore', 'Bore', {
      half: true,
      optional: true,
      likely: [0.01, 10],
      placeholder: 'If hollow',
    }),
    length('length', 'Length', { half: true, likely: [0.1, 200] }),
    count('count', 'Count', { half: true, initial: '1' }),
    ...concreteFields(basis),
  ],
  check: ({ values }) =>
    settle(values.bore ?? 0) >= settle(values.diameter ?? Infinity)
      ? fail('The bore must be narrower than the tube', 'bore')
      : undefined,
  compute: (reading, basis) => {
    const { wholeM3, boreM3, concreteM3 } = tubeVolumes(reading.values);
    const { headline, figures, ...rest } = concreteOutcome(concreteM3, reading, basis);
    const volumes = [
      volumeFigure('tube', 'Tube volume', wholeM3, basis),
      ...(boreM3 ? [volumeFigure('hollow', 'Volume of the bore', boreM3, basis)] : []),
    ];
    return ok({ ...rest, headline: { ...headline, label: 'Concrete' }, figures: [...volumes, ...figures] });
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
