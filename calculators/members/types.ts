import type { Field, TextField } from '@/calculators/fields/types';
import type { Geometry } from '@/calculators/job/types';
import type { Callout } from '@/functions/members/notation';
import type { Bars } from '@/functions/members/types';
import type { Basis } from '@/types/basis';
import type { Drawing } from '@/types/drawing';
import type { Member } from '@/types/job';
import type { Entries } from '@/types/measure';
import type { Result } from '@/types/result';

/** What a set's field takes: `2-20 + 1-16`, `2-12`, `8@150`, either of those two, or `10`. */
export type Notation = 'counts' | 'count' | 'spacing' | 'layer' | 'size';

/** One set of bars, typed as the drawing writes it. */
export interface SetField extends TextField {
  notation: Notation;
  /** Stands in for a main set while its field is empty. */
  example?: string;
}

/** Fields that a simple member does without. They stay out of sight until they are asked for. */
export interface Extra {
  /** Follows "Add". */
  name: string;
  fields: Field[];
  /** What asking for it chooses. */
  start?: Entries;
}

export interface BarsForm {
  main: Field[];
  extras: Extra[];
  /** The customary figures behind its marks. */
  rules: Field[];
}

/** What decides the fields that a member has. */
export interface FormContext {
  member: Member;
  geometry?: Geometry;
  basis: Basis;
  /** The text typed or chosen in a field. */
  typed: (key: string) => string;
}

/** A member and its reinforcement, read. */
export interface Drawn extends Geometry {
  values: Record<string, number>;
  /** The same without the empty fields, for those in which 0 is not the same as nothing. */
  typedValues: Partial<Record<string, number>>;
  texts: Record<string, string>;
  /** By field key. A set with no bars has an empty list. */
  sets: Record<string, Callout[] | undefined>;
  /** In diameters. */
  lap: number;
  basis: Basis;
}

/** What is said of some bars. */
export interface Wording {
  /** The key of the field that they were typed in. */
  set: string;
  /** What they are and where they go. */
  role: string;
  /** How their length and their number were found. */
  rule: string;
  spacing?: number;
  /** Follows the role and the spacing in the mark's note. */
  detail?: string;
  /** The room between the covers for their hooks or bent ends. */
  headroom?: number;
  flag?: string;
  /** The field to correct where they cannot be bent, if it is not their set's. */
  field?: string;
}

export type WordedBars = Bars & Wording;

export interface Pictures {
  section: Drawing;
  /** The elevation, or the plan of a slab or a footing. */
  face: Drawing;
}

/** How one kind of member is reinforced. */
export interface Detailing {
  form: (context: FormContext) => BarsForm;
  /** Called only once every number can be read. */
  bars: (drawn: Drawn) => Result<WordedBars[]>;
  /** Called with any reading, and with no bars where they could not be made. */
  draw: (drawn: Drawn, bars: readonly WordedBars[]) => Pictures;
}
