import { UNITS, type UnitId } from '@/data/units';
import { fromBase, isUnitId } from '@/functions/measure/convert';
import { decimalsFor, typedText } from '@/functions/measure/format';
import { parseMeasure } from '@/functions/measure/parseSum';
import { roundTo, settle } from '@/functions/measure/rounding';
import type { Basis } from '@/types/basis';
import type { DecimalMark, Entries, Entry, Quantity, UnitSystem } from '@/types/measure';
import { entryOf } from './read';
import type { Field, Reading } from './types';

/** An entry for a size that the app worked out. It keeps the exact size where its text has to be rounded. */
export function entryFor(base: number, unit: UnitId, mark: DecimalMark): Entry {
  const value = settle(fromBase(base, unit));
  const decimals = decimalsFor(value, 5);
  const text = typedText(value, mark, decimals);
  return roundTo(value, decimals) === value ? { text, unit } : { text, unit, exact: base };
}

/** Where a length goes when no field is there to say. */
const COUNTERPARTS: Record<UnitSystem, Partial<Record<string, UnitId>>> = {
  metric: { ft: 'm', in: 'mm' },
  imperial: { m: 'ft', cm: 'in', mm: 'in' },
};

/** The same size in another unit. Text that is no size in either unit just takes the new one. */
function convertEntry(entry: Entry, unit: UnitId, mark: DecimalMark): Entry {
  const { text, exact } = entry;
  const size = isUnitId(entry.unit) && parseMeasure(text, entry.unit, mark);
  if (size && size.ok) return entryFor(exact ?? size.value, unit, mark);
  return parseMeasure(text, unit, mark).ok ? entry : { text, unit };
}

/**
 * Rewrites each size in another system's units, keeping its physical size. That includes lengths whose fields are
 * hidden by a choice. Once work is `begun`, it holds for defaults too; before, they give way to the other system's own.
 */
export function switchSystem(
  fields: readonly Field[],
  entries: Entries,
  basis: Basis,
  to: UnitSystem,
  begun = fields.some(({ kind, key }) => kind === 'measure' && entries[key]?.text),
): Entries {
  const switched = { ...entries };
  for (const [key, entry] of Object.entries(entries)) {
    const unit = isUnitId(entry.unit) && !fields.some((field) => field.key === key) && COUNTERPARTS[to][entry.unit];
    if (unit && entry.text.trim()) switched[key] = convertEntry(entry, unit, basis.decimalMark);
  }
  for (const field of fields) {
    const entry = entryOf(field, entries, basis);
    if (!entry.text.trim() || !(begun || entries[field.key])) continue;
    if (field.kind === 'choice' && field.pinned) switched[field.key] ??= entry;
    if (field.kind !== 'measure') continue;
    const stays = field.units[to].includes(entry.unit as UnitId);
    switched[field.key] = stays ? entry : convertEntry(entry, field.units[to][0], basis.decimalMark);
  }
  return switched;
}

/** The numbers of a reading as a saved calculation's `inputs`, each in the unit of its field. */
export function inputsOf(fields: readonly Field[], reading: Reading): Record<string, Quantity> {
  const inputs: Record<string, Quantity> = {};
  for (const field of fields) {
    const value = reading.values[field.key];
    if (value === undefined) continue;
    const unit = reading.fields[field.key].entry.unit as UnitId;
    inputs[field.key] =
      field.kind === 'measure'
        ? { value: settle(fromBase(value, unit)), unit: UNITS[unit].symbol }
        : { value, unit: (field.kind === 'number' && field.suffix) || '' };
  }
  return inputs;
}
