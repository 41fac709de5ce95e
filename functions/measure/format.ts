import { UNITS, type UnitId } from '@/data/units';
import type { DecimalMark } from '@/types/measure';
import { fromBase } from './convert';
import { roundTo } from './rounding';

function digitsOf(value: number, fewest: number, most: number): [whole: string, decimals: string] {
  const rounded = roundTo(value, most);
  // From 1e21, toFixed writes an exponent.
  if (Math.abs(rounded) >= 1e21) return [rounded.toPrecision(6), ''];
  const [whole, decimals = ''] = rounded.toFixed(most).split('.');
  return [whole, decimals.replace(/0+$/, '').padEnd(fewest, '0')];
}

/** A number to read, grouped in thousands, with `fewest` to `most` decimals. */
export function formatNumber(value: number, mark: DecimalMark, most = 2, fewest = 0): string {
  const [whole, decimals] = digitsOf(value, fewest, most);
  const grouped = whole.includes('e') ? whole : whole.replace(/\B(?=(\d{3})+$)/g, mark === '.' ? ',' : '\u00a0');
  return decimals ? grouped + mark + decimals : grouped;
}

/** A number to put in a field: ungrouped, so that it reads back as the same number. */
export function typedText(value: number, mark: DecimalMark, most = 6): string {
  const [whole, decimals] = digitsOf(value, 0, most);
  return decimals ? whole + mark + decimals : whole;
}

/** The decimals that show `value` to this many significant digits. */
export const decimalsFor = (value: number, significant: number): number =>
  value === 0 ? 0 : Math.min(15, Math.max(0, significant - 1 - Math.floor(Math.log10(Math.abs(value)))));

/** Volumes and areas show two or three decimals (1.80, 2.772), and more only where those would be all zeros. */
export const formatVolume = (value: number, mark: DecimalMark): string =>
  formatNumber(value, mark, Math.abs(value) < 0.0005 ? Math.max(3, decimalsFor(value, 2)) : 3, 2);

/** Whole sixteenths of an inch as a tape reads them: 8' 5 1/8", 10' 0", -6 1/2". */
export function formatSixteenths(sixteenths: number, withFeet = true): string {
  const size = Math.abs(sixteenths);
  const feet = withFeet ? Math.floor(size / 192) : 0;
  const inches = Math.floor((size - feet * 192) / 16);
  const top = size % 16;
  const common = top & -top;
  const fraction = top ? `${top / common}/${16 / common}` : '';
  const whole = inches || feet || !fraction ? String(inches) : '';
  return `${sixteenths < 0 ? '-' : ''}${feet ? `${feet}' ` : ''}${[whole, fraction].filter(Boolean).join(' ')}"`;
}

/** A size in base units, with its unit. Feet and inches are written as a tape reads them, to the sixteenth. */
export function formatMeasure(base: number, unit: UnitId, mark: DecimalMark): string {
  if (unit === 'ft' || unit === 'in') return formatSixteenths(roundTo(fromBase(base, 'in') * 16, 0), unit === 'ft');
  return `${formatNumber(fromBase(base, unit), mark, unit === 'mm' ? 1 : 3)} ${UNITS[unit].symbol}`;
}

/** "1 bag", "12 bags". */
export const counted = (count: number, noun: string, mark: DecimalMark = '.'): string =>
  `${formatNumber(count, mark)} ${noun}${count === 1 ? '' : 's'}`;

const COUNTED_UNITS =
  /\b(bag|bar|block|brick|acre|day|drum|gallon|hour|length|litre|load|piece|roll|sack|set|sheet|square|tile|tin|ton|tonne|trip|truck|week)$/i;

/** A unit as it follows this quantity: a word takes its plural, and a symbol never does. */
export const unitFor = (quantity: number, unit: string): string =>
  roundTo(quantity, 6) !== 1 && COUNTED_UNITS.test(unit) ? `${unit}s` : unit;

/** A unit that starts with a digit is kept apart from the figure before it. */
export const withUnit = (figure: string, unit: string): string =>
  `${figure} ${/^\d/.test(unit) ? '× ' : ''}${unit}`.trim();

/** A line's quantity and unit as running text: "12 bags", "0.792 m³", "40 × 25kg Bags". */
export function quantityWithUnit(quantity: number, unit: string, mark: DecimalMark): string {
  return withUnit(formatNumber(quantity, mark, 3), unitFor(roundTo(quantity, 3), unit));
}
