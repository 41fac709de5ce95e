import type { UnitId } from '@/data/units';
import { formatMeasure } from '@/functions/measure/format';
import type { DecimalMark } from '@/types/measure';
import type { Reading } from './types';

/** A measure field's size in its own unit ("4 m", 24' 6"), or undefined until it can be read. */
export function sizeText(reading: Reading, key: string, mark: DecimalMark): string | undefined {
  const value = reading.values[key];
  return value ? formatMeasure(value, reading.fields[key].entry.unit as UnitId, mark) : undefined;
}
