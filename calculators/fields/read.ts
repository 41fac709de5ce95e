import { LIMITS } from '@/constants/limits';
import { UNITS, type LengthUnit, type UnitId } from '@/data/units';
import { isUnitId, toBase } from '@/functions/measure/convert';
import { formatMeasure, formatNumber } from '@/functions/measure/format';
import { parseLength } from '@/functions/measure/parseLength';
import { parseNumber } from '@/functions/measure/parseNumber';
import { settle } from '@/functions/measure/rounding';
import type { Basis } from '@/types/basis';
import type { DecimalMark, Entries, Entry } from '@/types/measure';
import { fail, ok, type Failure, type Result } from '@/types/result';
import type { Doubt } from '@/types/doubt';
import type { CountField, Field, FieldReading, MeasureField, NumberField, Reading, WithProblem } from './types';

/** The user's entry, or the field's default, with its unit filled in. */
export function entryOf(field: Field, entries: Entries, basis: Basis): Entry {
  const typed = Object.hasOwn(entries, field.key) ? entries[field.key] : undefined;
  const candidates = [typed, field.remember ? basis.remembered[field.key] : undefined];
  const initial = (): Entry | undefined =>
    typeof field.initial === 'string' ? { text: field.initial } : field.initial?.(basis);
  if (field.kind === 'choice') {
    const offered = (entry?: Entry): boolean => field.options.some(({ value }) => value === entry?.text);
    return [...candidates, initial()].find(offered) ?? { text: field.options[0].value };
  }
  const entry = candidates.find(Boolean) ?? initial() ?? { text: '' };
  if (field.kind !== 'measure') return entry;
  // An empty field has no size to keep, so it takes the unit system that is now in use.
  const units = field.units[basis.unitSystem];
  return isUnitId(entry.unit) && (entry.text || units.includes(entry.unit)) ? entry : { ...entry, unit: units[0] };
}

function readMeasure(field: MeasureField, { text, exact }: Entry, unit: UnitId, mark: DecimalMark): Result<number> {
  const isLength = UNITS[unit].dimension === 'length';
  const parsed = isLength ? parseLength(text, unit as LengthUnit, mark) : parseNumber(text, mark);
  if (!parsed.ok) return parsed;
  const value = exact ?? (isLength ? parsed.value : toBase(parsed.value, unit));
  if (value < 0 || (value === 0 && !field.optional)) return fail('Must be greater than 0');
  const { max = LIMITS.dimensionM } = field;
  if (settle(value) <= max) return ok(value);
  const base = { length: 'm', area: 'm²', volume: 'm³', mass: 'kg' }[UNITS[unit].dimension];
  return fail(`Must be at most ${formatNumber(max, mark)} ${base}`);
}

function readNumber(field: CountField | NumberField, text: string, mark: DecimalMark): Result<number> {
  const parsed = parseNumber(field.kind === 'number' && field.suffix === '%' ? text.replace(/%\s*$/, '') : text, mark);
  if (!parsed.ok) return parsed;
  const { value } = parsed;
  if (field.kind === 'count') {
    const least = field.optional ? 0 : 1;
    const fits = Number.isInteger(value) && value >= least && value <= LIMITS.count;
    return fits ? parsed : fail(`Enter a whole number from ${least} to ${formatNumber(LIMITS.count, mark)}`);
  }
  const { min = field.optional ? 0 : undefined, max = LIMITS.quantity } = field;
  if (min === undefined && value <= 0) return fail('Must be greater than 0');
  if (min !== undefined && value < min)
    return fail(min === 0 ? 'Cannot be negative' : `Must be at least ${formatNumber(min, mark, 6)}`);
  return value > max ? fail(`Must be at most ${formatNumber(max, mark, 6)}`) : parsed;
}

/** Digits with at most the phone's own decimal mark need no echo. */
const isPlain = (text: string, mark: DecimalMark): boolean => (mark === '.' ? /^\d*\.?\d*$/ : /^\d*,?\d*$/).test(text);

function readNumeric(
  field: MeasureField | CountField | NumberField,
  entry: Entry,
  mark: DecimalMark,
): [FieldReading, number?] {
  const text = entry.text.trim();
  if (!text) return [{ entry }, field.optional ? 0 : undefined];
  const unit = entry.unit as UnitId;
  const read = field.kind === 'measure' ? readMeasure(field, entry, unit, mark) : readNumber(field, text, mark);
  if (!read.ok) return [{ entry, error: read.error }];
  const { value } = read;
  const shown = (): string =>
    field.kind === 'measure' ? formatMeasure(value, unit, mark) : formatNumber(value, mark, 6);
  const [least, most] = (field.kind === 'measure' && field.likely) || [0, Infinity];
  const unlikely = value > 0 && (value < least || value > most);
  const doubt = unlikely ? `${shown()} is unusually ${value < least ? 'small' : 'large'}. Check the unit.` : undefined;
  return [{ entry, doubt, understood: isPlain(text, mark) ? undefined : shown() }, value];
}

/** Reads and checks every field. An empty required field is missing, which is not an error to show. */
export function readFields(fields: readonly Field[], entries: Entries, basis: Basis): Reading {
  const reading: Reading = { fields: {}, values: {}, texts: {}, missing: [], valid: true };
  for (const field of fields) {
    const entry = entryOf(field, entries, basis);
    const text = entry.text.trim();
    let read: FieldReading = { entry };
    if (field.kind === 'choice' || field.kind === 'text') {
      reading.texts[field.key] = field.kind === 'choice' ? entry.text : text;
      if (field.kind === 'text' && text) {
        const tooLong = text.length > field.maxLength;
        read.error = tooLong ? `Type at most ${field.maxLength} characters` : field.check?.(text, basis.decimalMark);
      }
    } else {
      const [numeric, value] = readNumeric(field, entry, basis.decimalMark);
      read = numeric;
      if (value !== undefined) reading.values[field.key] = value;
    }
    reading.fields[field.key] = read;
    const missing = !text && !field.optional && field.kind !== 'choice';
    if (missing) reading.missing.push(field.label);
    if (missing || read.error) reading.valid = false;
  }
  return reading;
}

const inSentence = (label: string): string =>
  /^[A-Z][a-z]/.test(label) ? label[0].toLowerCase() + label.slice(1) : label;

/** The doubt of each field whose entry is legal but unlikely. */
export function findDoubts(fields: readonly Field[], reading: Reading): Doubt<Entries>[] {
  return fields.flatMap(({ key, label }) => {
    const { doubt, cure } = reading.fields[key];
    if (!doubt) return [];
    return {
      caution: `Check ${inSentence(label)}`,
      text: `${label}: ${doubt}`,
      cure: cure && { label: cure.label, apply: (entries: Entries) => ({ ...entries, [key]: cure.entry }) },
    };
  });
}

function askFor(missing: readonly string[]): string | undefined {
  const labels = missing.map(inSentence);
  if (labels.length === 0) return undefined;
  if (labels.length > 3) return `Enter ${labels.slice(0, 2).join(', ')} and ${labels.length - 2} more`;
  return `Enter ${labels.length > 1 ? `${labels.slice(0, -1).join(', ')} and ` : ''}${labels.at(-1)}`;
}

/** What stands between a reading and a result, in one line: the first error, or else the empty fields. */
export function findProblem(fields: readonly Field[], reading: Reading): WithProblem {
  const wrong = fields.find(({ key }) => reading.fields[key].error);
  if (wrong) return { problem: `${wrong.label}: ${reading.fields[wrong.key].error}`, isError: true };
  return { problem: askFor(reading.missing), isError: false };
}

/** Makes a reading invalid for a rule that spans its fields, and shows the failure at the field that it names. */
export function refuse(reading: Reading, { field, error }: Pick<Failure, 'field' | 'error'>): WithProblem {
  if (field && reading.fields[field]) reading.fields[field].error = error;
  reading.valid = false;
  return { problem: error, isError: true };
}
