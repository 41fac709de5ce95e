import { choice, length, shortLength, usually } from '@/calculators/fields/build';
import { dimensioner, shortText, sizeText } from '@/calculators/fields/labels';
import { figureText } from '@/calculators/figures';
import { area, areaFigure, volumeFigure } from '@/calculators/plain/measures';
import { mortarFields, mortarToBuy } from '@/calculators/plain/mortar';
import { doubtOpenings, openingFields, openingOutlines, openingsArea } from '@/calculators/plain/openings';
import type { FormCalculator } from '@/calculators/types';
import { prism, proportions, recede, rectangle } from '@/functions/drawing/shapes';
import { ok } from '@/types/result';

const GIVEN = choice('given', 'Measured by', [
  { value: 'sides', label: 'Length and height' },
  { value: 'area', label: 'Area' },
]);

const SIDES = [
  length('length', 'Length', { half: true, likely: [0.2, 1000] }),
  length('height', 'Height', { half: true, likely: [0.1, 30] }),
];

const AREA = area('area', 'Area', { likely: [0.1, 20_000], placeholder: 'Before openings' });

const COAT = [
  shortLength('thickness', 'Thickness', {
    half: true,
    likely: [0.002, 0.05],
    initial: usually(['12', 'mm'], ['1/2', 'in']),
  }),
  choice(
    'faces',
    'Faces',
    [
      { value: '1', label: 'One' },
      { value: '2', label: 'Both' },
    ],
    { half: true, control: 'segments' },
  ),
];

const MIX = mortarFields([6, 5, 4, 3], 'Mix and wastage');

export const PLASTER: FormCalculator = {
  screen: 'form',
  key: 'plaster',
  title: 'Plaster',
  group: 'Area & Volume',
  icon: 'brush-outline',
  keywords: 'plastering render rendering stucco screed skim coat mortar cement sand wall ceiling',
  resultLabel: 'Cement',
  fields: (chosen) => [
    GIVEN,
    ...(chosen('given') === 'area' ? [AREA] : SIDES),
    ...COAT,
    ...openingFields(chosen),
    ...MIX,
  ],
  doubt: (reading, { decimalMark }) => doubtOpenings(reading, reading.values.length, decimalMark),
  compute: (reading, basis) => {
    const { values, texts } = reading;
    const gross = values.area ?? values.length * values.height;
    const openings = openingsArea(values, gross, values.length, values.height);
    if (!openings.ok) return openings;
    const areaM2 = (gross - openings.value) * Number(texts.faces);
    const wetM3 = areaM2 * values.thickness;
    const { bags, sand, lines } = mortarToBuy(wetM3, reading, basis);
    const plastered = areaFigure('area', 'Area plastered, less openings', areaM2, basis);
    return ok({
      title: `Plaster ${shortText(values.thickness, basis)}, ${figureText(plastered)}`,
      headline: bags,
      aside: sand,
      figures: [sand, plastered, volumeFigure('wet', 'Wet plaster', wetM3, basis)],
      lines,
      measures: { areaM2 },
    });
  },
  draw: (reading, { decimalMark }) => {
    const { length, height } = proportions(reading.values, { length: 5, height: 2.5 }, 8);
    const line = dimensioner(reading, decimalMark);
    const coat = height / 16;
    const label = sizeText(reading, 'area', decimalMark) ?? 'Area';
    return {
      outlines: [
        ...prism(rectangle(0, 0, length, height), coat * 4).map((face) => ({ ...face, ink: 'top' as const })),
        ...prism(rectangle(0, 0, length, height), coat),
        ...openingOutlines(reading.values, length, height),
      ],
      dimensions: [
        ...(reading.texts.given === 'area'
          ? [{ ...line('area', [0, 0], [length, 0]), label, bare: true }]
          : [line('length', [0, 0], [length, 0]), line('height', [0, height], [0, 0])]),
        line('thickness', recede([0, height], coat), [0, height]),
      ],
    };
  },
};
