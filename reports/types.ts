import type { Drawing } from '@/types/drawing';
import type { Revision } from '@/types/quote';
import type { Settings } from '@/types/settings';
import type { Html } from './html';

/** Who sends the report. `logo` is a data URL. */
export type Branding = Pick<Settings, 'companyName' | 'contactLines' | 'footer' | 'paper'> & { logo?: string };

export interface Fact {
  label: string;
  /** A fact with no value is left out. */
  value?: string;
}

/** What a PDF and a workbook both say of themselves. The date is added to the facts. */
export interface Heading {
  /** The kind of report: "Bill of quantities". */
  title: string;
  /** What it is for: the name of a project or a pour. It leads the file's name. */
  subject: string;
  facts: Fact[];
  /** What tells this copy from another, in the file's name and over each later page: "Q-12 rev B". */
  edition?: string;
  /** It goes out with no letterhead. */
  bare?: boolean;
  /** Only a client's copy carries the company's footer, which holds its terms and bank details. */
  forClient?: boolean;
  /** An issued copy keeps its own date and letterhead. */
  issued?: Pick<Revision, 'day' | 'letterhead'>;
}

/** Given as a function, it is made when its turn comes, so that a long report never holds up the screen. */
export type Lazy<T> = T | (() => T);

/** Text wraps, and `note` is a smaller line under it. Sizes are in CSS pixels; a picture fills its column. */
export type Cell =
  | string
  | { text: string; note?: string; strong?: boolean }
  | { drawing: Drawing; height: number }
  | { paint: (width: number) => Html; height: number };

export interface Column {
  label: string;
  align?: 'right';
  /** This column's share of the width that the others leave. With neither this nor `width`, it fits its widest text. */
  grow?: number;
  width?: number;
}

/** A heading across a table. A minor one stands under another. */
export interface HeadingRow {
  heading: string;
  minor?: boolean;
}

/** A line of cells, a heading, or a bold line of sums. */
export type Row = Cell[] | HeadingRow | { sums: Cell[] };

export interface Table {
  kind: 'table';
  title?: string;
  columns: Column[];
  rows: readonly Lazy<Row>[];
  /** Tight rows, 5 pixels taller than their content and not 13. */
  dense?: boolean;
  /** A short summary, which moves to the next page whole. */
  unbroken?: boolean;
}

/** Equal labels to be cut apart, `across` by `down` on each page. It is a report's only block. */
export interface Tags {
  kind: 'tags';
  across: number;
  down: number;
  tags: readonly { paint: (width: number, height: number) => Html }[];
}

/** Right-aligned lines that end in the tinted band. It stays with the row before it. */
export interface Totals {
  kind: 'totals';
  lines: Required<Fact>[];
  total: Required<Fact>;
  note?: string;
}

/** Large figures side by side. */
export interface Stats {
  kind: 'stats';
  title?: string;
  stats: (Required<Fact> & { note?: string })[];
}

export interface Paragraphs {
  kind: 'text';
  title?: string;
  lines: string[];
}

/** Ruled places to sign, side by side. */
export interface Signatures {
  kind: 'signatures';
  parties: string[];
}

export type Block = Table | Tags | Totals | Stats | Paragraphs | Signatures;

export interface Report extends Heading {
  landscape?: boolean;
  /** A working print: narrow margins, and a letterhead of a few lines in place of the banner. */
  slim?: boolean;
  blocks: Block[];
}

/** A number, or its plain digits where a number would lose some. */
export interface NumberCell {
  /** Empty where a formula gives a blank. */
  value: number | string;
  /** Shown grouped, with this many decimals. */
  decimals?: number;
  /** With references relative to this cell, as in `RC[-3]*RC[-1]` or `SUM(R[-9]C:R[-1]C)`. `value` is its result. */
  formula?: string;
}

export type WorksheetCell = string | number | NumberCell;

export type WorksheetRow = WorksheetCell[] | HeadingRow | { sums: WorksheetCell[] };

export interface Worksheet {
  /** The tab's name, which is never the user's text. */
  name: string;
  columns: Pick<Column, 'label' | 'align'>[];
  rows: readonly Lazy<WorksheetRow>[];
  /** Bold rows straight under the others. */
  totals?: WorksheetCell[][];
  /** Paragraphs under the table. */
  notes?: Omit<Paragraphs, 'kind'>[];
}

export interface Workbook extends Heading {
  worksheets: Worksheet[];
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}
