import type { UnitId } from '@/data/units';
import type { Basis } from '@/types/basis';
import type { DecimalMark, Entry, UnitSystem } from '@/types/measure';

export interface Preset {
  label: string;
  entry: Entry;
}

interface FieldBase {
  key: string;
  /** The visible label, which is also the control's accessible name. */
  label: string;
  /** The entry until the user makes one. Write decimals in it with `typedText`. */
  initial?: string | ((basis: Basis) => Entry | undefined);
  /** May be left empty, which reads as 0; a typed 0 is accepted too. */
  optional?: boolean;
  /** The last entry becomes the default for new work. Its key must mean the same in every calculator. */
  remember?: boolean;
  /** It is remembered with its currency as its unit, and is no default for work in another. */
  isMoney?: boolean;
  /** Chips under the field that fill it in. */
  presets?: Preset[];
  help?: string;
  placeholder?: string;
  /** The title of the card that holds the field. Neighbours with the same section share a card. */
  section?: string;
  /** Stands beside a neighbour that is also half, and takes the whole row without one. */
  half?: boolean;
}

/** An entry outside this range is computed, with a doubt. */
export type Likely = readonly [min: number, max: number];

/** A length, area, volume or mass, read in base units: m, m², m³, kg. */
export interface MeasureField extends FieldBase {
  kind: 'measure';
  /** What the unit toggle steps through. The first of each system is its default. */
  units: Record<UnitSystem, readonly UnitId[]>;
  /** In base units. */
  likely?: Likely;
  /** In base units, where it is less than the limit of every size. */
  max?: number;
}

/** A whole number from 1 to 10,000. */
export interface CountField extends FieldBase {
  kind: 'count';
  likely?: Likely;
}

export interface NumberField extends FieldBase {
  kind: 'number';
  suffix?: string;
  /** The unit that the number is in. A size typed in another, such as 5' 6" or 50 cft, is converted to it. */
  unit?: UnitId;
  /** Extra keys over the number pad, before + and ×. */
  keys?: readonly string[];
  /** Inclusive. With no `min`, the number must be above 0. */
  min?: number;
  max?: number;
  likely?: Likely;
}

export interface ChoiceField extends FieldBase {
  kind: 'choice';
  /** The first is the default, unless `initial` names another. */
  options: readonly { value: string; label: string }[];
  /** Chips unless said otherwise. `list` opens a picker from a row. */
  control?: 'segments' | 'list';
  /** Its default follows the unit system but is a physical thing, such as a bar size, so a switch of system keeps it. */
  pinned?: boolean;
  /**
   * Values that it offers under another choice, as the converter's units follow the category. An entry that holds one
   * gives way to the default. Any other entry that is not an option is an error.
   */
  elsewhere?: readonly string[];
}

export interface TextField extends FieldBase {
  kind: 'text';
  maxLength: number;
  multiline?: boolean;
  /** One paragraph, in a box that grows with it. Return goes on to the next field. */
  wraps?: boolean;
  /** No capitals or corrections from the keyboard, as for a unit or a formula. */
  literal?: boolean;
  /** Extra keys over the keyboard, which is a number pad unless the field is `literal`. Seven fit in a row. */
  keys?: readonly string[];
  /** The message for text that is not acceptable. */
  check?: (text: string, mark: DecimalMark) => string | undefined;
  /** What acceptable text was read as, to show beside it. */
  echo?: (text: string, mark: DecimalMark) => string | undefined;
  /** Why acceptable text is unlikely, and the text that was probably meant. */
  doubt?: (text: string, mark: DecimalMark) => { text: string; cure?: string } | undefined;
}

export type Field = MeasureField | CountField | NumberField | ChoiceField | TextField;

export interface FieldReading {
  /** The entry as shown, with the defaults filled in. */
  entry: Entry;
  /** What a measure's toggle offers. */
  units?: readonly UnitId[];
  error?: string;
  /** What was understood, where the text is more than a plain number. */
  understood?: string;
  /** Set for a legal but unlikely entry. */
  doubt?: string;
  /** The entry that was probably meant, such as 150 mm for 150 m. */
  cure?: Preset;
}

export interface Reading {
  fields: Record<string, FieldReading>;
  /** Each number that could be read, measures in base units. */
  values: Record<string, number>;
  /** Each text, trimmed, and each choice's value. A choice that has an error gives its default, for drawing only. */
  texts: Record<string, string>;
  /** The labels of the required fields that are still empty. */
  missing: string[];
  /** Nothing is missing and no field has an error. */
  valid: boolean;
}

/** What stands in the way of a result. */
export interface WithProblem {
  problem?: string;
  /** The problem is an error in what was typed, and not just an empty field. */
  isError: boolean;
}
