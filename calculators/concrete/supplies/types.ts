import type { Field, Reading } from '@/calculators/fields/types';
import type { Figure } from '@/calculators/types';
import type { Mix } from '@/data/mixes';
import type { Basis } from '@/types/basis';
import type { DecimalMark, Entries } from '@/types/measure';
import type { MaterialLine } from '@/types/takeoff';

/** A kind of concrete: a mix, or a grade of ready-mix. Members with the same key are added together. */
export interface Grade {
  key: string;
  /** Empty where the user named none. */
  name: string;
  mix?: Mix;
}

/** All of a pour's concrete of one grade. */
export interface Portion extends Grade {
  grossM3: number;
  voidM3: number;
  wetM3: number;
}

export interface Order {
  headline: Figure;
  /** The three figures that stand under the headline. */
  stats: Figure[];
  /** Those that are pinned beside the headline, where there is room for short labels only. */
  glance: Figure[];
  details: Figure[];
  /** What the portion at this place takes. */
  describePortion: (at: number) => string;
  lines: MaterialLine[];
  /** What the buyer should know before ordering. */
  advice?: string[];
}

/** One line of the working: `label` = `formula` = `sum` = `result`. */
export interface Step {
  label: string;
  /** In words. */
  formula: string;
  /** With the user's numbers. */
  sum: string;
  result: string;
}

export interface StepGroup {
  title: string;
  steps: Step[];
}

/** One way of getting the concrete to the site. */
export interface Supply {
  label: string;
  /** The headline's label while there is no result. */
  resultLabel: string;
  fields: (entries: Entries, basis: Basis) => Field[];
  /** Those that wait under "More". */
  fineFields: Field[];
  /** The field that gives a member or a void a grade other than its `owner`'s, where this supply has grades. */
  ownGradeField?: (entries: Entries, mark: DecimalMark, owner: 'pour' | 'member') => Field;
  /** The grade in a pour's or a member's reading, if it names one. */
  gradeOf: (reading: Reading, mark: DecimalMark) => Grade | undefined;
  order: (portions: Portion[], reading: Reading, basis: Basis) => Order;
  working: (portions: Portion[], reading: Reading, basis: Basis) => StepGroup[];
}
