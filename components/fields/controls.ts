// Descriptions make new fields at each key. These controls are plain data, so that equal ones need not be drawn again.
import { capOf } from '@/calculators/fields/read';
import type { ChoiceField, Field, FieldReading, Reading } from '@/calculators/fields/types';

type ControlBase = FieldReading & Pick<Field, 'key' | 'label' | 'help' | 'presets' | 'presetsWhileEditing'>;

export interface ChoiceControl extends ControlBase, Pick<ChoiceField, 'options' | 'control'> {
  kind: 'choice';
}

export interface TypedControl extends ControlBase {
  kind: 'typed';
  keyboard: 'numeric' | 'decimal' | 'literal' | 'line' | 'paragraph';
  /** For the key bar. */
  keys: readonly string[];
  /** The most characters that it holds. */
  cap: number;
  placeholder?: string;
  suffix?: string;
  last: boolean;
  autoFocus: boolean;
}

export type Control = ChoiceControl | TypedControl;

export interface ControlSection {
  title?: string;
  /** One control to a row, or two halves. */
  rows: Control[][];
}

const SUM_KEYS = ['+', '×'];
const TAPE_KEYS = ["'", '"', ' ', '/', ...SUM_KEYS];

function keyboardOf(field: Exclude<Field, ChoiceField>, unit?: string): Pick<TypedControl, 'keyboard' | 'keys'> {
  switch (field.kind) {
    case 'count':
      return { keyboard: 'numeric', keys: [] };
    case 'measure':
      return { keyboard: 'decimal', keys: unit === 'ft' || unit === 'in' ? TAPE_KEYS : SUM_KEYS };
    case 'number': {
      const keys = field.suffix === '%' ? [] : [...(field.keys ?? []), ...SUM_KEYS];
      return { keyboard: 'decimal', keys: (field.min ?? 0) < 0 ? ['-', ...keys] : keys };
    }
    case 'text': {
      const lines = field.multiline ? 'paragraph' : 'line';
      return { keyboard: field.literal ? 'literal' : field.keys ? 'decimal' : lines, keys: field.keys ?? [] };
    }
  }
}

interface Options {
  autoFocus?: string;
  showMissing?: boolean;
}

function controlOf(field: Field, read: FieldReading, last: boolean, { autoFocus, showMissing }: Options): Control {
  const { key, label, help, presets, presetsWhileEditing, placeholder } = field;
  if (field.kind === 'choice')
    return { ...read, kind: 'choice', key, label, help, options: field.options, control: field.control };
  const missing = showMissing && !field.optional && !read.entry.text.trim();
  return {
    ...read,
    ...keyboardOf(field, read.entry.unit),
    kind: 'typed',
    key,
    label,
    help,
    presets,
    presetsWhileEditing,
    placeholder,
    last,
    error: missing ? 'Required' : read.error,
    cap: capOf(field),
    suffix: field.kind === 'number' ? field.suffix : undefined,
    autoFocus: key === autoFocus,
  };
}

/** The controls of some fields, in rows and sections. */
export function arrangeControls(fields: readonly Field[], reading: Reading, options: Options): ControlSection[] {
  const sections: ControlSection[] = [];
  const lastTyped = fields.findLast(({ kind }) => kind !== 'choice');
  let halfFull: Control[] | undefined;
  for (const field of fields) {
    if (sections.length === 0 || sections.at(-1)!.title !== field.section) {
      sections.push({ title: field.section, rows: [] });
      halfFull = undefined;
    }
    const row = (field.half && halfFull) || [];
    if (row.length === 0) sections.at(-1)!.rows.push(row);
    row.push(controlOf(field, reading.fields[field.key], field === lastTyped, options));
    halfFull = field.half && row.length === 1 ? row : undefined;
  }
  return sections;
}
