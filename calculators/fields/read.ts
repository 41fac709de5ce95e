import { LIMITS } from '@/constants/limits';
import { isUnitId } from '@/functions/measure/convert';
import type { Basis } from '@/types/basis';
import type { Doubt } from '@/types/doubt';
import type { DecimalMark, Entries, Entry } from '@/types/measure';
import type { Failure } from '@/types/result';
import { readNumeric } from './readNumeric';
import type { ChoiceField, Field, FieldReading, Reading, TextField, WithProblem } from './types';

/** The most characters that a field holds. It is over the limit, so that a long paste is an error and can be cut down. */
export const capOf = (field: Field): number => LIMITS.typedText + (field.kind === 'text' ? field.maxLength * 2 : 1);

const storedEntry = ({ key }: Field, entries: Entries): Entry | undefined =>
  Object.hasOwn(entries, key) ? entries[key] : undefined;

const initialOf = ({ initial }: Field, basis: Basis): Entry | undefined =>
  typeof initial === 'string' ? { text: initial } : initial?.(basis);

function offered({ options }: ChoiceField, entry: Entry | undefined): Entry | undefined {
  if (entry) for (let at = 0; at < options.length; at++) if (options[at].value === entry.text) return entry;
  return undefined;
}

function rememberedFor({ key, isMoney }: Field, { remembered, currency }: Basis): Entry | undefined {
  const entry = remembered[key];
  if (!entry || !isMoney) return entry;
  return (entry.unit ?? currency) === currency ? { text: entry.text } : undefined;
}

function entryOver(field: Field, stored: Entry | undefined, basis: Basis): Entry {
  const remembered = field.remember ? rememberedFor(field, basis) : undefined;
  if (field.kind === 'choice') {
    const chosen = offered(field, stored) ?? offered(field, remembered) ?? offered(field, initialOf(field, basis));
    return chosen ?? { text: field.options[0].value };
  }
  const entry = stored ?? remembered ?? initialOf(field, basis) ?? { text: '' };
  if (field.kind !== 'measure') return entry;
  // An empty field has no size to keep, so it takes the unit system that is now in use.
  const units = field.units[basis.unitSystem];
  return isUnitId(entry.unit) && (entry.text || units.includes(entry.unit)) ? entry : { ...entry, unit: units[0] };
}

/** The user's entry, or the field's default, with its unit filled in. For a choice it is always an option. */
export const entryOf = (field: Field, entries: Entries, basis: Basis): Entry =>
  entryOver(field, storedEntry(field, entries), basis);

function readChoice(field: ChoiceField, entry: Entry, stored: Entry | undefined): FieldReading {
  if (!stored || stored.text === entry.text || field.elsewhere?.includes(stored.text)) return { entry };
  return { entry: stored, error: `“${stored.text.slice(0, LIMITS.unit)}” is not offered. Choose again.` };
}

function readText(field: TextField, entry: Entry, mark: DecimalMark): FieldReading {
  const text = entry.text.trim();
  if (!text) return { entry };
  const tooLong = text.length > field.maxLength || entry.text.length >= capOf(field);
  const error = tooLong ? `Type at most ${field.maxLength} characters` : field.check?.(text, mark);
  if (error) return { entry, error };
  const doubt = field.doubt?.(text, mark);
  const cure = doubt?.cure ? { label: doubt.cure, entry: { text: doubt.cure } } : undefined;
  return { entry, understood: field.echo?.(text, mark), doubt: doubt?.text, cure };
}

/** Reads and checks every field. An empty required field is missing, which is not an error to show. */
export function readFields(fields: readonly Field[], entries: Entries, basis: Basis): Reading {
  const reading: Reading = { fields: {}, values: {}, texts: {}, missing: [], valid: true };
  for (const field of fields) {
    const { key } = field;
    const stored = storedEntry(field, entries);
    const entry = entryOver(field, stored, basis);
    let read: FieldReading;
    if (field.kind === 'choice') {
      reading.texts[key] = entry.text;
      read = readChoice(field, entry, stored);
    } else {
      const text = entry.text.trim();
      if (field.kind === 'text') {
        reading.texts[key] = text;
        read = readText(field, entry, basis.decimalMark);
      } else {
        const numeric = readNumeric(field, entry, basis);
        read = numeric[0];
        if (numeric[1] !== undefined) reading.values[key] = numeric[1];
      }
      if (!text && !field.optional) reading.missing.push(field.label);
    }
    reading.fields[key] = read;
    if (read.error) reading.valid = false;
  }
  if (reading.missing.length) reading.valid = false;
  return reading;
}

const inSentence = (label: string): string =>
  /^[A-Z][a-z]/.test(label) ? label[0].toLowerCase() + label.slice(1) : label;

/** The doubt of each field whose entry is legal but unlikely. */
export function findDoubts(fields: readonly Field[], reading: Reading): Doubt<Entries>[] {
  const doubted: Field[] = [];
  for (const field of fields) if (reading.fields[field.key].doubt) doubted.push(field);
  return doubted.map(({ key, label }) => {
    const { doubt, cure } = reading.fields[key];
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
