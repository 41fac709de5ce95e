import { SHORT_UNIT, type UnitId } from '@/data/units';
import { formatMeasure } from '@/functions/measure/format';
import type { Basis } from '@/types/basis';
import type { DimensionLine, Point } from '@/types/drawing';
import type { DecimalMark } from '@/types/measure';
import type { Field, Reading } from './types';

/** A measure field's size in its own unit ("4 m", 24' 6"), or undefined until it can be read. */
export function sizeText(reading: Reading, key: string, mark: DecimalMark): string | undefined {
  const value = reading.values[key];
  return value ? formatMeasure(value, reading.fields[key].entry.unit as UnitId, mark) : undefined;
}

/** The sizes among these fields that can be read, in order. */
export const sizeTexts = (fields: readonly Field[], reading: Reading, mark: DecimalMark): string[] =>
  fields.flatMap(({ kind, key }) => (kind === 'measure' && sizeText(reading, key, mark)) || []);

/** A dimension line for a field. Along an anticlockwise outline, the default side is the outside. */
export type Dimensioner = (key: string, from: Point, to: Point, side?: DimensionLine['side']) => DimensionLine;

const inWords = (key: string): string => key[0].toUpperCase() + key.slice(1).replace(/[A-Z]/g, ' $&').toLowerCase();

/** Labels each line with its typed size, and until then with its key in words: `topLength` is "Top length". */
export const dimensioner =
  (reading: Reading, mark: DecimalMark): Dimensioner =>
  (key, from, to, side = 'right') => ({ key, from, to, side, label: sizeText(reading, key, mark) ?? inWords(key) });

/** A cover, a gap or a lap, in millimetres or inches. */
export const shortText = (metres: number, { unitSystem, decimalMark }: Basis): string =>
  formatMeasure(metres, SHORT_UNIT[unitSystem], decimalMark);
