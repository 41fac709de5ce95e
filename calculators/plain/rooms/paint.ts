import { choice, count } from '@/calculators/fields/build';
import { wholeFigure } from '@/calculators/figures';
import { area, areaFigure, lineOf } from '@/calculators/plain/measures';
import type { FormCalculator } from '@/calculators/types';
import { UNITS } from '@/data/units';
import { paintNeeded } from '@/functions/building/finishes';
import { ok } from '@/types/result';
import { doubtRoom, drawRoom, measureRoom, roomFields } from './room';

/** What paint is sold by, with a customary coverage for one coat and the likely range of that in m². */
const TINS = {
  L: { noun: 'litre', coverage: { text: '10', unit: 'm2' }, likely: [1, 25] },
  usGal: { noun: 'US gallon', coverage: { text: '350', unit: 'ft2' }, likely: [4, 95] },
} as const;

const section = 'Paint';

const SURFACES = choice(
  'surfaces',
  'Surfaces',
  [
    { value: 'walls', label: 'Walls' },
    { value: 'all', label: 'Walls and ceiling' },
  ],
  { control: 'segments', section },
);

const tinOf = (chosen: string | undefined): keyof typeof TINS => (chosen === 'usGal' ? 'usGal' : 'L');

export const PAINT: FormCalculator = {
  screen: 'form',
  key: 'paint',
  title: 'Paint',
  group: 'Area & Volume',
  icon: 'color-fill-outline',
  keywords: 'painting coats coverage primer emulsion distemper litres liters gallons wall ceiling',
  resultLabel: 'Paint',
  fields: (chosen, { unitSystem }) => {
    const tin = tinOf(chosen('tin') ?? (unitSystem === 'metric' ? 'L' : 'usGal'));
    const tins = (['L', 'usGal'] as const).map((value) => ({ value, label: UNITS[value].symbol }));
    return [
      ...roomFields(chosen),
      SURFACES,
      count('coats', 'Coats', { half: true, likely: [1, 6], initial: '2', section }),
      choice('tin', 'Sold by the', tins, { half: true, initial: tin, control: 'segments', pinned: true, section }),
      area(`coverage:${tin}`, `Coverage per ${TINS[tin].noun}`, {
        likely: TINS[tin].likely,
        initial: () => TINS[tin].coverage,
        section,
      }),
    ];
  },
  doubt: doubtRoom,
  compute: ({ values, texts }, basis) => {
    const room = measureRoom(values);
    if (!room.ok) return room;
    const tin = tinOf(texts.tin);
    const painted = room.value.walls + (texts.surfaces === 'all' ? room.value.floor : 0);
    const covered = painted * values.coats;
    const headline = wholeFigure(
      'paint',
      'Paint',
      paintNeeded(painted, values.coats, values[`coverage:${tin}`]),
      TINS[tin].noun,
      basis.decimalMark,
    );
    return ok({
      headline,
      figures: [
        areaFigure('painted', 'Area to paint', painted, basis),
        areaFigure('covered', 'Area of all coats', covered, basis),
      ],
      lines: [{ ...lineOf(headline, 'paint'), unit: UNITS[tin].symbol }],
      measures: { areaM2: painted },
    });
  },
  draw: (reading, basis) => {
    const { outlines, dimensions } = drawRoom(reading, basis);
    const ceiling = reading.texts.surfaces === 'all' ? 'front' : 'top';
    return { outlines: outlines.map((face) => (face.ink === 'top' ? { ...face, ink: ceiling } : face)), dimensions };
  },
};
