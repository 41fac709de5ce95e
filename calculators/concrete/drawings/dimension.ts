import { sizeText } from '@/calculators/fields/labels';
import type { Reading } from '@/calculators/fields/types';
import type { DimensionLine, Point } from '@/types/drawing';
import type { DecimalMark } from '@/types/measure';

type Dimensioner = (key: string, from: Point, to: Point, side: DimensionLine['side']) => DimensionLine;

/** "topLength" as "Top length". */
const nameOf = (key: string): string =>
  key[0].toUpperCase() + key.slice(1).replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);

/** Makes dimension lines that carry their field's name until its size is typed. */
export const dimensioner =
  (reading: Reading, mark: DecimalMark): Dimensioner =>
  (key, from, to, side) => ({ key, from, to, side, label: sizeText(reading, key, mark) ?? nameOf(key) });
