import { FOOTING } from '@/calculators/concrete/shapes/footings';
import { choice, count } from '@/calculators/fields/build';
import { dimensioner } from '@/calculators/fields/labels';
import { boxSketch } from '@/calculators/plain/sketch';
import type { FormCalculator } from '@/calculators/types';
import { proportions } from '@/functions/drawing/shapes';
import { ok } from '@/types/result';
import { concreteFields, concreteOutcome } from './concrete';

const KIND = choice('kind', 'Footing', [
  { value: 'isolated', label: 'Isolated' },
  { value: 'strip', label: 'Strip' },
]);

const ALONG_CENTRE = FOOTING.fields.map((field) =>
  field.key === 'length' ? { ...field, help: 'The whole run, along its centre line' } : field,
);

export const PAD_OR_STRIP: FormCalculator = {
  screen: 'form',
  key: 'padOrStrip',
  title: 'Pad or strip footing',
  group: 'Structures',
  icon: 'cube-outline',
  keywords: 'foundation isolated continuous trench fill',
  resultLabel: 'Wet volume',
  fields: (chosen, basis) => [
    KIND,
    ...(chosen('kind') === 'strip'
      ? ALONG_CENTRE
      : [...FOOTING.fields, count('count', 'Count', { half: true, initial: '1' })]),
    ...concreteFields(basis),
  ],
  compute: (reading, basis) =>
    ok(concreteOutcome(FOOTING.volume.of(reading.values) * (reading.values.count ?? 1), reading, basis)),
  draw: (reading, { decimalMark }) => {
    if (reading.texts.kind === 'isolated') return FOOTING.draw(reading, decimalMark);
    const { length, width, depth } = proportions(reading.values, { length: 6, width: 1, depth: 0.5 });
    return boxSketch(length, width, depth, 'depth', dimensioner(reading, decimalMark));
  },
};
