import { entryFor } from '@/calculators/fields/entries';
import type { TableRow } from '@/calculators/importing/layout';
import type { ScheduleRules } from '@/calculators/schedule/rules';
import { fromBase, toBase } from '@/functions/measure/convert';
import { typedText } from '@/functions/measure/format';
import { parseLength } from '@/functions/measure/parseLength';
import { numberIn, ungrouped } from '@/functions/table/cells';
import type { Entry } from '@/types/measure';
import type { FileUnits } from './units';

interface Length {
  metres: number;
  entry: Entry;
}

/** Half the last of the four decimals to which inches are written. */
const INCH_ROUNDING = toBase(0.00005, 'in');

/** The whole millimetres that a figure in inches was rounded from, in metres: 15.748 in is 400 mm. */
function wholeMillimetres(metres: number): number | undefined {
  const whole = toBase(Math.round(fromBase(metres, 'mm')), 'mm');
  return Math.abs(whole - metres) <= INCH_ROUNDING ? whole : undefined;
}

/** Undefined for an empty cell or a 0, and null for one that is no length. */
export function lengthIn(
  cells: TableRow<string>['cells'],
  role: string,
  units: FileUnits,
  rules: ScheduleRules,
): Length | undefined | null {
  const cell = cells[role];
  if (cell === undefined) return undefined;
  const unit = units.unitOf(role);
  const { decimalMark } = rules.basis;
  const number = numberIn(cell, units.mark);
  if (number !== undefined) {
    if (number <= 0) return number === 0 ? undefined : null;
    const metres = toBase(number, unit);
    if (Number.isInteger(number)) return { metres, entry: { text: String(number), unit } };
    const text = typedText(number, decimalMark);
    const exact = unit === 'in' && wholeMillimetres(metres);
    return exact ? { metres: exact, entry: { text, unit, exact } } : { metres, entry: { text, unit } };
  }
  const text = ungrouped(String(cell), units.mark);
  const read = parseLength(text, unit, units.mark);
  if (!read.ok) return null;
  // Feet, inches and fractions stay as the file wrote them.
  return {
    metres: read.value,
    entry: /^[\d\s'"/-]+$/.test(text) ? { text, unit } : entryFor(read.value, unit, decimalMark),
  };
}
