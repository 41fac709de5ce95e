import { choice, length, shortLength, usually } from '@/calculators/fields/build';
import { dimensioner } from '@/calculators/fields/labels';
import { measureFigure } from '@/calculators/figures';
import { boxSketch, openTop } from '@/calculators/plain/sketch';
import type { FormCalculator } from '@/calculators/types';
import { tankVolumes } from '@/functions/building/hollows';
import { arc, cylinder, proportions, TILT } from '@/functions/drawing/shapes';
import { ok } from '@/types/result';
import { concreteFields, concreteOutcome } from './concrete';

const SHAPE = choice('shape', 'Shape', [
  { value: 'rectangular', label: 'Rectangular' },
  { value: 'cylindrical', label: 'Cylindrical' },
]);

const INSIDE = { section: 'Inside sizes', half: true, likely: [0.3, 100] } as const;
const SHELL = { section: 'Thickness', half: true, likely: [0.04, 1.5] } as const;
const USUAL = usually(['150', 'mm'], ['6', 'in']);

export const TANK: FormCalculator = {
  screen: 'form',
  key: 'tank',
  title: 'Water tank',
  group: 'Structures',
  icon: 'water-outline',
  keywords: 'sump cistern reservoir septic pool capacity litres liters gallons',
  resultLabel: 'Capacity',
  fields: (chosen, basis) => [
    SHAPE,
    ...(chosen('shape') === 'cylindrical'
      ? [length('diameter', 'Diameter', INSIDE)]
      : [length('length', 'Length', INSIDE), length('width', 'Width', INSIDE)]),
    length('depth', 'Depth', INSIDE),
    shortLength('wall', 'Wall', { ...SHELL, initial: USUAL }),
    shortLength('base', 'Base slab', { ...SHELL, initial: USUAL }),
    shortLength('roof', 'Cover slab', { ...SHELL, optional: true, help: 'Leave empty for an open tank' }),
    ...concreteFields(basis),
  ],
  compute: (reading, basis) => {
    const { capacityM3, concreteM3 } = tankVolumes(reading.values);
    const concrete = concreteOutcome(concreteM3, reading, basis);
    const names = { L: 'litres', usGal: 'US gallons', impGal: 'imperial gallons' } as const;
    const units =
      basis.unitSystem === 'metric' ? (['L', 'usGal', 'impGal'] as const) : (['usGal', 'impGal', 'L'] as const);
    const [headline, ...others] = units.map((unit, at) =>
      measureFigure(unit, at ? `Capacity in ${names[unit]}` : 'Capacity', capacityM3, unit, basis.decimalMark),
    );
    return ok({
      headline,
      figures: [...others, { ...concrete.headline, label: 'Concrete' }, ...concrete.figures],
      lines: concrete.lines,
      measures: concrete.measures,
    });
  },
  draw: (reading, { decimalMark }) => {
    const line = dimensioner(reading, decimalMark);
    if (reading.texts.shape === 'rectangular') {
      const { length, width, depth } = proportions(reading.values, { length: 3, width: 2.2, depth: 1.5 }, 6);
      const { outlines, dimensions } = boxSketch(length, width, depth, 'depth', line);
      return {
        outlines: [
          ...outlines,
          { ink: 'water', key: 'wall', points: openTop(length, width, depth, Math.min(length, width) * 0.12) },
        ],
        dimensions,
      };
    }
    const { diameter, depth } = proportions(reading.values, { diameter: 3, depth: 1.6 }, 6);
    const [radius, low] = [diameter / 2, (-diameter / 2) * TILT];
    return {
      outlines: [
        ...cylinder(diameter, depth),
        { ink: 'water', key: 'wall', points: arc([0, depth], radius * 0.84, radius * 0.8 * TILT) },
      ],
      dimensions: [line('diameter', [-radius, low], [radius, low]), line('depth', [-radius, depth], [-radius, 0])],
    };
  },
};
