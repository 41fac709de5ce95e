import type { Steps } from '@/functions/steps';
import type { Source } from '@/functions/table/types';
import type { Result } from '@/types/result';

export interface Option {
  value: string;
  label: string;
}

/** What the user has put right in a preview. Columns and rows go by their place in the file. */
export interface Corrections {
  /** Among those found, likeliest first. */
  table: number;
  /** A column's role, or '' for none. */
  roles: Readonly<Record<number, string>>;
  /** By the key of an assumption. */
  answers: Readonly<Record<string, string>>;
  /** Text that stands in place of a row's cells, by role. */
  texts: Readonly<Record<number, Readonly<Record<string, string>>>>;
  leftOut: readonly number[];
}

export const NO_CORRECTIONS: Corrections = { table: 0, roles: {}, answers: {}, texts: {}, leftOut: [] };

/** Something that a file leaves to be inferred, such as a unit. It has a `value`, or else a `question` that names the cause. */
export interface Assumption {
  key: string;
  label: string;
  options: readonly Option[];
  value?: string;
  question?: string;
  /** The file does not state it, so it is shown open. */
  inferred?: boolean;
  /** Why this value was taken. */
  why?: string;
}

export interface RowWords {
  title: string;
  detail?: string;
  value?: string;
}

export interface EditableCell {
  role: string;
  label: string;
  text: string;
}

export interface PreviewRow {
  /** Its place in the file. */
  at: number;
  /** Made when the row is shown. */
  words: () => RowWords;
  /** Why it is left out, or what to check in it. */
  remark?: string;
  /** It names the member of the rows under it. */
  heading?: boolean;
  /** That name is a cell of the member's first row, and not a row of its own. */
  named?: boolean;
  /** What can be typed over, where that is not its cells. */
  cells?: EditableCell[];
}

/** A file as it would be added. `Value` is what adding it takes. */
export interface Preview<Value = unknown> {
  tables: Option[];
  columns: { at: number; label: string; sample: string; role: string }[];
  roles: Option[];
  assumptions: Assumption[];
  found: PreviewRow[];
  leftOut: PreviewRow[];
  /** The cells of a row that can be typed over. */
  cellsOf: (at: number) => EditableCell[];
  stats: { label: string; text: string; note?: string }[];
  notices: string[];
  /** The label of the button that adds it. */
  action: string;
  /** Why nothing can be added yet: a question, or something to put right. */
  problem?: string;
  value?: Value;
}

/** One kind of import. */
export interface Importer<Value> {
  open: (bytes: Uint8Array) => Steps<Result<Source[]>>;
  preview: (sources: readonly Source[], corrections: Corrections) => Steps<Preview<Value>>;
}
