import type { Drawing } from '@/types/drawing';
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
}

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

/** A line of cells, a heading across the table, or a bold line of sums. */
export type Row = Cell[] | { heading: string } | { sums: Cell[] };

export interface Table {
  kind: 'table';
  title?: string;
  columns: Column[];
  rows: Row[];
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

export type Block = Table | Totals | Stats | Paragraphs;

export interface Report extends Heading {
  landscape?: boolean;
  blocks: Block[];
}

/** A number, or its plain digits where a number would lose some. */
export interface KeyFact {
  value: number | string;
  /** Shown grouped, with this many decimals. */
  decimals?: number;
  /** With references relative to this cell, as in `RC[-3]*RC[-1]` or `SUM(R[-9]C:R[-1]C)`. `value` is its result. */
  formula?: string;
}

export type SheetCell = string | number | KeyFact;

export interface Worksheet {
  /** The tab's name, which is never the user's text. */
  name: string;
  columns: Pick<Column, 'label' | 'align'>[];
  rows: (SheetCell[] | { heading: string })[];
  /** Bold rows straight under the others. */
  totals?: SheetCell[][];
}

export interface Workbook extends Heading {
  sheets: Worksheet[];
}
