import { choice, shortLength } from '@/calculators/fields/build';
import { findProblem, readFields, refuse } from '@/calculators/fields/read';
import type { Field, Reading } from '@/calculators/fields/types';
import { stockField } from '@/calculators/schedule/settingFields';
import type { Effort } from '@/functions/cutting/solver';
import { fromBase } from '@/functions/measure/convert';
import { formatMeasure } from '@/functions/measure/format';
import { settle } from '@/functions/measure/rounding';
import type { Basis } from '@/types/basis';
import type { DecimalMark, Entries } from '@/types/measure';
import { fail, ok, type Result } from '@/types/result';
import type { Stock } from './lists';

export const SAW_CUT = shortLength('kerf', 'Saw cut', {
  units: { metric: ['mm'], imperial: ['in'] },
  optional: true,
  likely: [0, 0.015],
  help: 'The steel lost at each cut. Leave it empty for shears.',
});

export const EFFORT = choice(
  'search',
  'Search',
  [
    { value: 'normal', label: 'Normal' },
    { value: 'long', label: 'Long' },
  ],
  { control: 'segments' },
);

function stockLabel(metres: number, unit: string | undefined, mark: DecimalMark): string {
  if (unit !== 'ft' && unit !== 'in') return formatMeasure(metres, 'm', mark);
  const feet = settle(fromBase(metres, 'ft'));
  return Number.isInteger(feet) ? `${feet} ft` : formatMeasure(metres, 'ft', mark);
}

/** The stock and the saw cut, from a schedule's settings. */
export function readStock(entries: Entries, basis: Basis): { fields: Field[]; reading: Reading; stock: Result<Stock> } {
  const fields = [stockField(basis.unitSystem), SAW_CUT, EFFORT];
  const reading = readFields(fields, entries, basis);
  const { values, texts } = reading;
  const { stock: length, [SAW_CUT.key]: sawCut } = values;

  if (sawCut >= length) refuse(reading, { field: SAW_CUT.key, error: 'Must be less than the stock length' });
  const { problem } = findProblem(fields, reading);
  if (problem) return { fields, reading, stock: fail(problem) };
  const label = stockLabel(length, reading.fields.stock.entry.unit, basis.decimalMark);
  return { fields, reading, stock: ok({ length, label, sawCut, effort: texts[EFFORT.key] as Effort }) };
}
