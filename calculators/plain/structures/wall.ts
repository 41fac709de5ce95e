import { choice, length, shortLength, usually } from '@/calculators/fields/build';
import { entryFor } from '@/calculators/fields/entries';
import { dimensioner, shortText } from '@/calculators/fields/labels';
import { BAG_MASS, WASTAGE } from '@/calculators/fields/shared';
import type { Field, Reading } from '@/calculators/fields/types';
import { wholeFigure } from '@/calculators/figures';
import { cementLine } from '@/calculators/materialLines';
import { areaFigure, bulkFigure, lineOf, volumeFigure } from '@/calculators/plain/measures';
import { openingFields, openingOutlines, openingsArea } from '@/calculators/plain/openings';
import type { FormCalculator } from '@/calculators/types';
import { MASONRY_UNITS, MORTAR_DRY_FACTOR, type MasonryUnit } from '@/data/masonry';
import { SHORT_UNIT } from '@/data/units';
import { prism, proportions, recede, rectangle } from '@/functions/drawing/shapes';
import { masonryOf, thicknessOf } from '@/functions/masonry/wall';
import { plusPercent } from '@/functions/measure/arithmetic';
import type { Basis } from '@/types/basis';
import { fail, ok } from '@/types/result';

const section = 'Masonry';
const KINDS = [...MASONRY_UNITS, { value: 'other', label: 'Another size' }];
const MORTARS = ['6', '4'].map((value) => ({ value, label: `1:${value}` }));

const OWN_SIZE: Field[] = [
  ...['Length', 'Width', 'Height'].map((side) =>
    shortLength(`unit${side}`, `Unit ${side.toLowerCase()}`, { section, likely: [0.03, 1] }),
  ),
  shortLength('joint', 'Joint', { section, likely: [0.001, 0.03], initial: usually(['10', 'mm'], ['3/8', 'in']) }),
];

const listed = (value: string): MasonryUnit | undefined => MASONRY_UNITS.find((unit) => unit.value === value);

function unitOf({ values, texts }: Reading, basis: Basis): Omit<MasonryUnit, 'noun'> & { noun: string } {
  const size = [values.unitLength, values.unitWidth, values.unitHeight];
  const sizes = (): string => size.map((side) => shortText(side, basis)).join(' × ');
  return (
    listed(texts.unit) ?? {
      value: size.join('x'),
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
  return shortLength('thickness', 'Thickness', { section, presets, initial: () => presets[0]?.entry });
}

export const WALL: FormCalculator = {
  screen: 'form',
  key: 'wall',
  title: 'Wall',
  group: 'Structures',
  icon: 'apps-outline',
  tone: 'brick',
  keywords: 'brick brickwork block blockwork cmu masonry mortar boundary partition',
  resultLabel: 'Bricks or blocks',
  fields: (chosen, basis) => {
    const kind = chosen('unit') ?? (basis.unitSystem === 'metric' ? 'modularBrick' : 'usBlock');
    return [
      length('length', 'Length'),
      length('height', 'Height', { likely: [0.1, 30] }),
      choice('unit', 'Brick or block', KINDS, { control: 'list', initial: kind, pinned: true, section }),
      ...(listed(kind) ? [] : OWN_SIZE),
      thicknessField(listed(kind), basis),
      ...openingFields(chosen),
      ...[choice('mortar', 'Cement : sand', MORTARS, { control: 'segments' }), WASTAGE, BAG_MASS].map((field) => ({
        ...field,
        section: 'Mortar and wastage',
      })),
    ];
  },
  compute: (reading, basis) => {
    const { values, texts } = reading;
    const { decimalMark: mark, densities } = basis;
    const openings = openingsArea(values, values.length, values.length);
    if (!openings.ok) return openings;
    const unit = unitOf(reading, basis);
    const area = values.length * values.height - openings.value;
    const masonry = masonryOf(area, values.thickness, unit);
    if (!masonry) {
      const [one, two] = [1, 2].map((leaves) => shortText(thicknessOf(unit, leaves), basis));
      return fail(
        `Whole ${unit.noun}s make a wall of ${one}, ${two} and so on. Choose one, or another size of ${unit.noun}.`,
        'thickness',
      );
    }
    const cementM3 = plusPercent(masonry.mortarM3 * MORTAR_DRY_FACTOR, values.wastage) / (1 + Number(texts.mortar));
    const headline = wholeFigure(
      'units',
      `${unit.noun[0].toUpperCase()}${unit.noun.slice(1)}s`,
      plusPercent(masonry.units, values.wastage),
      unit.noun,
      mark,
    );
    const bags = wholeFigure('cement', 'Cement', (cementM3 * densities.cement) / values.bagMass, 'bag', mark);
    const sand = bulkFigure('sand', 'Sand', cementM3 * Number(texts.mortar), basis);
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
        cementLine(bags.value, values.bagMass, densities.cement),
        { ...lineOf(sand, 'sand'), density: densities.sand },
      ],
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
