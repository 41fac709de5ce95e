import { fromBase } from '@/functions/measure/convert';
import { typedText } from '@/functions/measure/format';
import { roundTo, settle } from '@/functions/measure/rounding';
import type { DecimalMark, Entry } from '@/types/measure';
import { percent } from './build';
import type { MeasureField, NumberField } from './types';

export const WASTAGE: NumberField = percent('wastage', 'Wastage', {
  likely: [0, 30],
  initial: ({ wastagePct, decimalMark }) => ({ text: typedText(wastagePct, decimalMark) }),
  presets: ['0', '3', '5', '10'].map((text) => ({ label: `${text}%`, entry: { text } })),
});

/** A bag's mass as it is printed on the bag: in pounds where that is a whole number. */
export function bagEntry(kg: number, mark: DecimalMark): Entry {
  const pounds = settle(fromBase(kg, 'lb'));
  return pounds === roundTo(pounds, 0)
    ? { text: String(pounds), unit: 'lb' }
    : { text: typedText(kg, mark), unit: 'kg' };
}

export const BAG_MASS: MeasureField = {
  kind: 'measure',
  key: 'bagMass',
  label: 'Cement bag mass',
  units: { metric: ['kg', 'lb'], imperial: ['kg', 'lb'] },
  likely: [10, 60],
  initial: ({ bagMass, decimalMark }) => bagEntry(bagMass, decimalMark),
  presets: [
    { label: '50 kg', entry: { text: '50', unit: 'kg' } },
    { label: '94 lb', entry: { text: '94', unit: 'lb' } },
    { label: '40 kg', entry: { text: '40', unit: 'kg' } },
    { label: '25 kg', entry: { text: '25', unit: 'kg' } },
  ],
};
