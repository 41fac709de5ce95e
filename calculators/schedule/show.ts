import type { UnitId } from '@/data/units';
import { fromBase } from '@/functions/measure/convert';
import { decimalsFor, formatMeasure, formatNumber } from '@/functions/measure/format';
import { GRAIN, roundToNearest } from '@/functions/rebar/grain';
import type { Display } from '@/types/basis';
import type { DecimalMark, UnitSystem } from '@/types/measure';

/** The units of a schedule: for one bar, for a run of bars, for a weight and for tonnage. */
export const SCHEDULE_UNITS: Record<UnitSystem, Record<'bar' | 'run' | 'weight' | 'tonnage', UnitId>> = {
  metric: { bar: 'mm', run: 'm', weight: 'kg', tonnage: 'tonne' },
  imperial: { bar: 'ft', run: 'ft', weight: 'lb', tonnage: 'shortTon' },
};

/** A term of the working or a limit, to a tenth of a millimetre. */
export const showFine = (metres: number, { unitSystem, decimalMark }: Display): string =>
  formatMeasure(metres, SCHEDULE_UNITS[unitSystem].bar, decimalMark);

/** A leg or a cut length as it is measured out: 1,320 mm, 4' 3 1/2". */
export const showLength = (metres: number, display: Display): string =>
  showFine(roundToNearest(metres, GRAIN[display.unitSystem]), display);

/** The same on a sketch or in a column, where millimetres go without saying. */
export const showBare = (metres: number, display: Display): string => showLength(metres, display).replace(/ mm$/, '');

/** Large figures drop their decimals, so that three fit across a card. */
const brief = (value: number, most: number, mark: DecimalMark): string =>
  formatNumber(value, mark, Math.min(most, decimalsFor(value, 5)));

export function showRun(metres: number, { unitSystem, decimalMark }: Display): string {
  const { run } = SCHEDULE_UNITS[unitSystem];
  return `${brief(fromBase(metres, run), 2, decimalMark)} ${run}`;
}

export function showWeight(kg: number, { unitSystem, decimalMark }: Display): string {
  const { weight } = SCHEDULE_UNITS[unitSystem];
  const value = fromBase(kg, weight);
  return `${brief(value, value < 10 ? 2 : 1, decimalMark)} ${weight}`;
}

export function showTonnage(kg: number, { unitSystem, decimalMark }: Display): string {
  const value = formatNumber(fromBase(kg, SCHEDULE_UNITS[unitSystem].tonnage), decimalMark, 3, 3);
  return `${value} ${unitSystem === 'metric' ? 'tonnes' : 'short tons'}`;
}

/** A figure that stays on one line with its letter or its unit. */
export const unbroken = (text: string): string => text.replace(/ /g, '\u00a0');
