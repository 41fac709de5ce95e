import { choice, length, shortLength, usually } from '@/calculators/fields/build';
import { entryFor } from '@/calculators/fields/entries';
import { dimensioner, shortText } from '@/calculators/fields/labels';
import type { Field, Reading } from '@/calculators/fields/types';
import { wholeFigure } from '@/calculators/figures';
import { sidesKey } from '@/calculators/materialLines';
import { areaFigure, lineOf, volumeFigure } from '@/calculators/plain/measures';
import { mortarFields, mortarToBuy } from '@/calculators/plain/mortar';
import { doubtOpenings, openingFields, openingOutlines, openingsArea } from '@/calculators/plain/openings';
import type { FormCalculator } from '@/calculators/types';
import { MASONRY_UNITS, type MasonryUnit } from '@/data/masonry';
import { SHORT_UNIT } from '@/data/units';
import { prism, proportions, recede, rectangle } from '@/functions/drawing/shapes';
import { masonryOf, thicknessOf } from '@/functions/masonry/wall';
import { plusPercent } from '@/functions/measure/arithmetic';
import type { Basis } from '@/types/basis';
import { fail, ok } from '@/types/result';

const KINDS = [...MASONRY_UNITS, { value: 'other', label: 'Another size' }];

const OWN_SIZE: Field[] = [
  ...['Length', 'Width', 'Height'].map((side) =>
    shortLength(`unit${side}`, `Unit ${side.toLowerCase()}`, { half: true, likely: [0.03, 1] }),
  ),
  shortLength('joint', 'Joint', { half: true, likely: [0.001, 0.03], initial: usually(['10', 'mm'], ['3/8', 'in']) }),
];

const listed = (value: string): MasonryUnit | undefined => MASONRY_UNITS.find((unit) => unit.value === value);

function unitOf({ values, texts }: Reading, basis: Basis): Omit<MasonryUnit, 'noun'> & { noun: string } {
  const size = [values.unitLength, values.unitWidth, values.unitHeight];
  const sizes = (): string => size.map((side) => shortText(side, basis)).join(' × ');
  return (
    listed(texts.unit) ?? {
      value: sidesKey(size),
      label: `Masonry unit ${sizes()}`,
      noun: 'unit',
      size,
      joint: values.joint,
    }
  );
}

function thicknessField(unit: MasonryUnit | undefined, basis: Basis): Field {
  const presets = (unit ? [1, 2, 3] : []).map((leaves) => {
    const thickness = thicknessOf(unit!, leaves);
    return {
      label: shortText(thickness, basis),
      entry: entryFor(thickness, SHORT_UNIT[basis.unitSystem], basis.decimalMark),
    };
  });
  return shortLength('thickness', 'Thickness', { likely: [0.05, 1.5], presets, initial: () => presets[0]?.entry });
}

export const WALL: FormCalculator = {
  screen: 'form',
  key: 'wall',
  title: 'Wall',
  group: 'Structures',
  icon: 'apps-outline',
  tone: 'brick',
  keywords: 'brick brickwork block blockwork cmu masonry mortar boundary partition',
  resultLabel: 'Masonry',
  fields: (chosen, basis) => {
    const kind = chosen('unit') ?? (basis.unitSystem === 'metric' ? 'modularBrick' : 'usBlock');
    return [
      length('length', 'Length', { half: true, likely: [0.2, 1000] }),
      length('height', 'Height', { half: true, likely: [0.1, 30] }),
      choice('unit', 'Brick or block', KINDS, { control: 'list', initial: kind, pinned: true }),
      ...(listed(kind) ? [] : OWN_SIZE),
      thicknessField(listed(kind), basis),
      ...openingFields(chosen),
      ...mortarFields([6, 4], 'Mortar and wastage'),
    ];
  },
  doubt: (reading, { decimalMark }) => doubtOpenings(reading, reading.values.length, decimalMark),
  compute: (reading, basis) => {
    const { values } = reading;
    const gross = values.length * values.height;
    const openings = openingsArea(values, gross, values.length, values.height);
    if (!openings.ok) return openings;
    const unit = unitOf(reading, basis);
    const area = gross - openings.value;
    const masonry = masonryOf(area, values.thickness, unit);
    if (!masonry) {
      const [one, two] = [1, 2].map((leaves) => shortText(thicknessOf(unit, leaves), basis));
      return fail(
        `Whole ${unit.noun}s make a wall of ${one}, ${two} and so on. Choose one, or another size of ${unit.noun}.`,
        'thickness',
      );
    }
    const headline = wholeFigure(
      'units',
      'Masonry',
      plusPercent(masonry.units, values.wastage),
      unit.noun,
      basis.decimalMark,
    );
    const { bags, sand, lines } = mortarToBuy(masonry.mortarM3, reading, basis);
    return ok({
      headline,
      figures: [
        areaFigure('area', 'Wall area, less openings', area, basis),
        volumeFigure('mortar', 'Wet mortar', masonry.mortarM3, basis),
        bags,
        sand,
      ],
      lines: [
        { ...lineOf(headline, 'masonry'), key: `units:${unit.value}`, description: unit.label, unit: 'nos' },
        ...lines,
      ],
      measures: { areaM2: area },
    });
  },
  draw: (reading, { decimalMark }) => {
    const { length, height } = proportions(reading.values, { length: 5, height: 2.5 }, 8);
    const thickness = Math.max(reading.values.length ? (reading.values.thickness ?? 0) : 0, height / 7);
    const line = dimensioner(reading, decimalMark);
    return {
      outlines: [
        ...prism(rectangle(0, 0, length, height), thickness),
        ...openingOutlines(reading.values, length, height),
      ],
      dimensions: [
        line('length', [0, 0], [length, 0]),
        line('height', [0, height], [0, 0]),
        line('thickness', [length, 0], recede([length, 0], thickness)),
      ],
    };
  },
};
