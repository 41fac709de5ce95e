import { entryFor } from '@/calculators/fields/entries';
import type { TableRow } from '@/calculators/importing/layout';
import type { ScheduleRules } from '@/calculators/schedule/rules';
import { toBase } from '@/functions/measure/convert';
import { typedText } from '@/functions/measure/format';
import { parseLength } from '@/functions/measure/parseLength';
import { numberIn, ungrouped } from '@/functions/table/cells';
import type { Entry } from '@/types/measure';
import type { FileUnits } from './units';

interface Length {
  metres: number;
  entry: Entry;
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
    const text = Number.isInteger(number) ? String(number) : typedText(number, decimalMark);
    return { metres: toBase(number, unit), entry: { text, unit } };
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
