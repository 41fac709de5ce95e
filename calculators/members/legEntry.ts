import { entryFor } from '@/calculators/fields/entries';
import { fromBase } from '@/functions/measure/convert';
import { formatMeasure } from '@/functions/measure/format';
import { roundTo } from '@/functions/measure/rounding';
import type { Basis } from '@/types/basis';
import type { Entry } from '@/types/measure';

/** A leg as a detailer would type it: 2950, or 9' 8 1/2". */
export function legEntry(metres: number, { unitSystem, decimalMark }: Basis): Entry {
  if (unitSystem === 'metric') return entryFor(metres, 'mm', decimalMark);
  const text = formatMeasure(metres, 'ft', decimalMark);
  const onTheTape = Number.isInteger(roundTo(fromBase(metres, 'in') * 16, 5));
  return onTheTape ? { text, unit: 'in' } : { text, unit: 'in', exact: metres };
}
