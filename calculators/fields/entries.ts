import { UNITS, type UnitId } from '@/data/units';
import { fromBase } from '@/functions/measure/convert';
import { decimalsFor, typedText } from '@/functions/measure/format';
import { roundTo, settle } from '@/functions/measure/rounding';
import type { Basis } from '@/types/basis';
import type { DecimalMark, Entries, Entry, Quantity, UnitSystem } from '@/types/measure';
import { readFields } from './read';
import type { Field, Reading } from './types';

/** An entry for a size that the app worked out. It keeps the exact size where its text has to be rounded. */
export function entryFor(base: number, unit: UnitId, mark: DecimalMark): Entry {
  const value = settle(fromBase(base, unit));
  const decimals = decimalsFor(value, 5);
  const text = typedText(value, mark, decimals);
  return roundTo(value, decimals) === value ? { text, unit } : { text, unit, exact: base };
}

/**
 * Rewrites each readable size in another system's units, keeping its physical size. Once work is `begun`, that holds
 * for defaults too; before, they give way to the other system's own.
 */
export function switchSystem(
  fields: readonly Field[],
  entries: Entries,
  basis: Basis,
  to: UnitSystem,
  begun = fields.some(({ kind, key }) => kind === 'measure' && entries[key]?.text),
): Entries {
  const reading = readFields(fields, entries, basis);
  const switched = { ...entries };
  for (const field of fields) {
    const { entry } = reading.fields[field.key];
    if (!entry.text.trim() || !(begun || entries[field.key])) continue;
    if (field.kind === 'choice' && field.pinned) switched[field.key] = entry;
    if (field.kind !== 'measure') continue;
    const value = reading.values[field.key];
    const stays = value === undefined || field.units[to].includes(entry.unit as UnitId);
    switched[field.key] = stays ? entry : entryFor(value, field.units[to][0], basis.decimalMark);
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
