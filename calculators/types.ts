import type { Tone } from '@/constants/theme';
import type { Basis } from '@/types/basis';
import type { Doubt } from '@/types/doubt';
import type { Drawing } from '@/types/drawing';
import type { Failure, Result } from '@/types/result';
import type { MaterialLine, Measures } from '@/types/takeoff';
import type { Field, Reading } from './fields/types';

export const GROUPS = [
  'Concrete',
  'Steel',
  'Feet-Inches',
  'Area & Volume',
  'Converter',
  'Structures',
  'House Cost',
  'My Custom Calcs',
] as const;

export type Group = (typeof GROUPS)[number];

export interface Tile {
  /** Stored with each saved calculation, so it never changes. */
  key: string;
  title: string;
  group: Group;
  /** An Ionicons name. A calculator with a drawing shows that on its tile instead. */
  icon: string;
  tone?: Tone;
  /** The trade's words for it, for search. */
  keywords: string;
  /** Left off the grid until a search finds it, as a second way into another tile's screen is. */
  searchOnly?: boolean;
}

/** One result. `text` is `value` as shown, without its unit. */
export interface Figure {
  key: string;
  label: string;
  value: number;
  text: string;
  unit: string;
  /** Set where `text` already holds the unit, as 8' 5" and $114.00 do. */
  unitInText?: boolean;
  /** A smaller line beside it, such as the exact figure behind a rounded one. */
  note?: string;
}

export interface Outcome {
  /** The title offered when it is saved, where the calculator's name and first sizes would not do. */
  title?: string;
  headline: Figure;
  /** One of the figures, pinned beside the headline. */
  aside?: Figure;
  figures: Figure[];
  lines?: MaterialLine[];
  /** Shown as a donut with a legend. */
  slices?: Figure[];
  measures?: Measures;
  /** A doubt of the result as a whole, which no one entry cures. */
  doubt?: Omit<Doubt<never>, 'cure'>;
  /** What its lines leave out. */
  warning?: string;
  notices?: { tone: 'success' | 'warning' | 'info'; text: string }[];
}

/** A doubt that spans fields, and the field that shows it. */
export interface FieldDoubt {
  field: string;
  text: string;
}

/** A calculator that runs on the shared screen. Its `basis.unitSystem` is the screen's own. */
export interface FormCalculator extends Tile {
  screen: 'form';
  /** `chosen` gives a field's typed or remembered text, unchecked, or undefined while it is at its default. */
  fields: (chosen: (key: string) => string | undefined, basis: Basis) => Field[];
  /** An error that spans fields, to show even while other fields are still empty. */
  check?: (reading: Reading, basis: Basis) => Failure | undefined;
  /** Called with any reading. */
  doubt?: (reading: Reading, basis: Basis) => FieldDoubt | undefined;
  /** Called only with a valid reading. A failure may carry the figures that it does not touch. */
  compute: (reading: Reading, basis: Basis) => Result<Outcome> & { figures?: Figure[] };
  /** Called with any reading, so sizes may be absent. */
  draw?: (reading: Reading, basis: Basis) => Drawing;
  /** False where it never yields a material, which hides Add to BOQ. */
  billable?: boolean;
  /** The headline's label while there is no result. */
  resultLabel: string;
}

/** A calculator with a screen of its own. */
export interface OwnScreenCalculator extends Tile {
  screen: 'job' | 'pour' | 'schedule' | 'tape';
  thumbnail?: () => Drawing;
}

export type Calculator = FormCalculator | OwnScreenCalculator;
