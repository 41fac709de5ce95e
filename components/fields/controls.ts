// Descriptions make new fields at each key. These controls are plain data, so that equal ones need not be drawn again.
import type { TextInput } from 'react-native';
import { capOf } from '@/calculators/fields/read';
import type { ChoiceField, Field, FieldReading, Reading } from '@/calculators/fields/types';
import type { Entry } from '@/types/measure';

interface ControlBase extends Omit<FieldReading, 'entry'>, Pick<Field, 'key' | 'label' | 'help' | 'presets'> {
  /** Empty for the field that is being typed in, whose box takes it from FocusedText. */
  text: string;
  unit?: string;
  focused: boolean;
  /** The place among the presets of the one that is entered, or -1. */
  preset: number;
}

export interface ChoiceControl extends ControlBase, Pick<ChoiceField, 'options' | 'control'> {
  kind: 'choice';
}

export interface TypedControl extends ControlBase {
  kind: 'typed';
  keyboard: 'numeric' | 'decimal' | 'literal' | 'line' | 'wrapped' | 'paragraph';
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

/** What a control can ask of its list. The object never changes. */
export interface FieldActions {
  onChange: (key: string, entry: Entry) => void;
  /** Keeps the digits. */
  onUnit: (key: string, unit: string) => void;
  onActive: (key: string, active: boolean) => void;
  onNext: (key: string) => void;
  /** Handed each input, for the Next key of the field before. */
  onInput: (key: string, input: TextInput | null) => void;
}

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
      const lines = field.multiline ? 'paragraph' : field.wraps ? 'wrapped' : 'line';
      return { keyboard: field.literal ? 'literal' : field.keys ? 'decimal' : lines, keys: field.keys ?? [] };
    }
  }
}

/** A field's own error, or that it is required once the empty ones are marked. */
export const errorOf = (field: Field, { entry, error }: FieldReading, showMissing?: boolean): string | undefined =>
  showMissing && field.kind !== 'choice' && !field.optional && !entry.text.trim() ? 'Required' : error;

interface Options {
  /** The field that has the focus, with those of its messages that are due. */
  focused?: { key: string; error?: string; doubt?: string };
  autoFocus?: string;
  showMissing?: boolean;
}

function controlOf(field: Field, read: FieldReading, last: boolean, options: Options): Control {
  const { key, label, help, presets, placeholder } = field;
  const { entry, units, understood } = read;
  const { text, unit } = entry;
  const focused = key === options.focused?.key;
  const error = focused ? options.focused?.error : errorOf(field, read, options.showMissing);
  const doubt = focused ? options.focused?.doubt : read.doubt;
  const cure = doubt ? read.cure : undefined;
  const preset = presets?.findIndex((one) => one.entry.text === text.trim() && one.entry.unit === unit) ?? -1;
  const base = { key, label, help, text, unit, units, understood, error, doubt, cure, focused, presets, preset };
  if (field.kind === 'choice') return { ...base, kind: 'choice', options: field.options, control: field.control };
  return {
    ...base,
    ...keyboardOf(field, unit),
    kind: 'typed',
    text: focused ? '' : text,
    placeholder,
    last,
    cap: capOf(field),
    suffix: field.kind === 'number' ? field.suffix : undefined,
    autoFocus: key === options.autoFocus,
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
