import { figureText, measureFigure } from '@/calculators/figures';
import { RESULT_UNITS } from '@/data/concreteSupply';
import { UNITS, type UnitId } from '@/data/units';
import { fromBase } from '@/functions/measure/convert';
import { decimalsFor, formatNumber } from '@/functions/measure/format';
import type { Basis } from '@/types/basis';

export interface Writer {
  units: (typeof RESULT_UNITS)[Basis['unitSystem']];
  /** A plain number, to enough digits that a sum of such numbers can be checked. */
  number: (value: number) => string;
  /** A size in base units as a step of the working writes it: to the same digits, with its unit. */
  exact: (base: number, unit?: UnitId) => string;
  /** A size in base units as the results show it. */
  shown: (base: number, unit?: UnitId) => string;
  /** "(1 + 5%)" */
  plus: (percent: number) => string;
}

/** Writes a pour's numbers in its own units and decimal mark. The unit is that of volumes unless one is given. */
export function writerFor({ unitSystem, decimalMark: mark }: Basis): Writer {
  const units = RESULT_UNITS[unitSystem];
  const number = (value: number): string => formatNumber(value, mark, Math.max(3, decimalsFor(value, 5)));
  return {
    units,
    number,
    exact: (base, unit = units.volume) => `${number(fromBase(base, unit))} ${UNITS[unit].symbol}`,
    shown: (base, unit = units.volume) => figureText(measureFigure('', '', base, unit, mark)),
    plus: (percent) => `(1 + ${number(percent)}%)`,
  };
}
