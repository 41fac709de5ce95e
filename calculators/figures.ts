import { UNITS, type UnitId } from '@/data/units';
import { fromBase } from '@/functions/measure/convert';
import { formatMeasure, formatNumber, formatVolume, unitFor, withUnit } from '@/functions/measure/format';
import { roundUp } from '@/functions/measure/rounding';
import type { DecimalMark, Quantity } from '@/types/measure';
import type { Figure } from './types';

/** A size in base units, shown in `unit`. */
export function measureFigure(key: string, label: string, base: number, unit: UnitId, mark: DecimalMark): Figure {
  const { dimension, symbol } = UNITS[unit];
  const value = fromBase(base, unit);
  if (dimension === 'length')
    return { key, label, value, unit: symbol, text: formatMeasure(base, unit, mark), unitInText: true };
  const fine = unit === 'kg' || unit === 'lb' || unit === 'L' || unit === 'usGal' || unit === 'impGal';
  return {
    key,
    label,
    value,
    unit: symbol,
    text: fine ? formatNumber(value, mark, value < 10 ? 2 : 1) : formatVolume(value, mark),
  };
}

/** Whole things to buy, rounded up, with the exact figure beside it. */
export function wholeFigure(key: string, label: string, exact: number, noun: string, mark: DecimalMark): Figure {
  const value = roundUp(exact);
  const text = formatNumber(value, mark);
  const exactText = [1, 2, 4].map((most) => formatNumber(exact, mark, most)).find((shown) => shown.includes(mark));
  return { key, label, value, text, unit: value === 1 ? noun : `${noun}s`, note: exactText && `${exactText} exact` };
}

export const figureText = ({ text, value, unit, unitInText }: Figure): string =>
  unitInText ? text : withUnit(text, unitFor(value, unit));

/** Figures as a saved calculation's `outputs`. */
export const outputsOf = (figures: readonly Figure[]): Record<string, Quantity> =>
  Object.fromEntries(figures.map(({ key, value, unit }) => [key, { value, unit }]));
