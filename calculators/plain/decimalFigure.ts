import type { Figure } from '@/calculators/types';
import { decimalsFor, formatNumber } from '@/functions/measure/format';
import type { DecimalMark } from '@/types/measure';

/** A number of any size, to six significant digits and never fewer than two decimals' worth. */
export const decimalFigure = (key: string, label: string, value: number, unit: string, mark: DecimalMark): Figure => ({
  key,
  label,
  value,
  unit,
  text: formatNumber(value, mark, Math.max(2, decimalsFor(value, 6))),
});
