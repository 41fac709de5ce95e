import { colors } from '@/constants/theme';
import { mapPausing, type Pausing } from '@/functions/steps';
import { factsOf, linesOf } from '@/reports/heading';
import { made } from '@/reports/lazy';
import type { Branding, NumberCell, WorksheetCell, Workbook } from '@/reports/types';
import { heightFor, lengthOf, LINE_HEIGHT, widthFor } from './sizes';

/** How a cell looks. Both file formats write their styles from this. */
export interface Style {
  size: number;
  bold: boolean;
  ink: string;
  ground?: string;
  right: boolean;
  /** It stands off from a right-aligned neighbour, so that 634 and bag do not run together. */
  indented: boolean;
  /** Its text takes more than one line. */
  wraps?: boolean;
  format: string;
}

export interface GridCell {
  content: string | NumberCell;
  /** An index into the workbook's styles. */
  style: number;
}

export interface GridRow {
  cells: GridCell[];
  /** Its last cell runs to the table's right edge. */
  merged?: boolean;
  /** In points, where it is more than one line. */
  height?: number;
}

export interface Grid {
  name: string;
  /** In characters. */
  widths: number[];
  rows: GridRow[];
}

const LOOKS = {
  title: { size: 14, bold: true, ink: colors.heading },
  label: { size: 11, bold: true, ink: colors.secondary },
  head: { size: 11, bold: true, ink: colors.card, ground: colors.deep },
  heading: { size: 11, bold: true, ink: colors.heading, ground: colors.line },
  minor: { size: 11, bold: true, ink: colors.deep },
  body: { size: 11, bold: false, ink: colors.body },
  total: { size: 11, bold: true, ink: colors.heading, ground: colors.tint },
};
type Look = keyof typeof LOOKS;

/** In characters: room for a letterhead over a narrow table. */
const LEAST_TABLE = 64;

/** Gives a row the height of its tallest cell, and each cell that wraps the style that says so. */
function fitted(row: GridRow, widths: number[], styles: Style[], wrapping: (style: number) => number): GridRow {
  let height = 0;
  const cells = row.cells.map((cell, at) => {
    const { content, style } = cell;
    if (typeof content !== 'string') return cell;
    const runsOn = row.merged && at === row.cells.length - 1;
    const scale = styles[style].size / LOOKS.body.size;
    const width = runsOn ? widths.slice(at).reduce((sum, one) => sum + one, 0) : widths[at];
    const wrapped = heightFor(content, width / scale);
    if (wrapped || scale > 1) height = Math.max(height, Math.round((wrapped ?? LINE_HEIGHT) * scale));
    return wrapped ? { content, style: wrapping(style) } : cell;
  });
  return { ...row, cells, height: height || undefined };
}

/** Places each worksheet's letterhead, table, notes and footer in cells. */
export function* gridsOf(
  workbook: Workbook,
  branding: Branding,
  date: Date,
): Pausing<{ grids: Grid[]; styles: Style[] }> {
  const styles: Style[] = [];
  const known = new Map<string, number>();
  function cell(value: WorksheetCell, look: Look, right = false, indented = false): GridCell {
    const content = typeof value === 'number' ? { value } : value;
    const decimals = typeof content === 'string' ? undefined : content.decimals;
    const key = `${look} ${right} ${indented} ${decimals}`;
    if (!known.has(key)) {
      const format = decimals === undefined ? 'General' : `#,##0${decimals ? '.' : ''}${'0'.repeat(decimals)}`;
      known.set(key, styles.push({ ...LOOKS[look], right, indented, format }) - 1);
    }
    return { content, style: known.get(key)! };
  }

  function wrapping(style: number): number {
    const key = `${style} wraps`;
    if (!known.has(key)) known.set(key, styles.push({ ...styles[style], wraps: true }) - 1);
    return known.get(key)!;
  }

  const gap: GridRow = { cells: [] };
  const across = (text: string, look: Look): GridRow => ({ cells: [cell(text, look)], merged: true });
  const lines = (text: string, look: Look): GridRow[] => linesOf(text).map((line) => across(line, look));
  const facts = workbook.bare ? [] : factsOf(workbook, date);
  const sender = [...lines(branding.companyName, 'title'), ...lines(branding.contactLines, 'body')];
  const letterhead = [
    ...sender,
    ...(sender.length ? [gap] : []),
    ...lines(workbook.title, 'title'),
    ...lines(workbook.subject, 'label'),
    ...facts.map(({ label, value }) => ({ cells: [cell(label, 'label'), cell(value, 'body')], merged: true })),
    gap,
  ];

  const grids: Grid[] = [];
  for (const { name, columns, rows, totals = [], notes = [] } of workbook.worksheets) {
    const longest = columns.map((_, at) => Math.max(6, ...(at ? [] : facts.map(({ label }) => label.length))));
    const inColumns = (row: WorksheetCell[], look: Look): GridRow => ({
      cells: columns.map(({ align }, at) => {
        longest[at] = Math.max(longest[at], lengthOf(row[at]));
        return cell(row[at] ?? '', look, align === 'right', align !== 'right' && columns[at - 1]?.align === 'right');
      }),
    });
    const labels = columns.map(({ label }) => label);
    const body = yield* mapPausing(rows, (lazy) => {
      const row = made(lazy);
      if ('heading' in row) return across(row.heading, row.minor ? 'minor' : 'heading');
      return 'sums' in row ? inColumns(row.sums, 'total') : inColumns(row, 'body');
    });
    const all = [
      ...(workbook.bare ? [] : letterhead),
      inColumns(labels, 'head'),
      ...body,
      ...totals.map((row) => inColumns(row, 'total')),
      ...[...notes, { title: undefined, lines: linesOf(branding.footer) }]
        .filter((note) => note.lines.length)
        .flatMap((note) => [
          gap,
          ...lines(note.title ?? '', 'label'),
          ...note.lines.map((line) => across(line, 'body')),
        ]),
    ];
    const widths = longest.map(widthFor);
    widths[widths.indexOf(Math.max(...widths))] += Math.max(0, LEAST_TABLE - widths.reduce((sum, one) => sum + one));
    grids.push({ name, widths, rows: yield* mapPausing(all, (row) => fitted(row, widths, styles, wrapping)) });
  }
  return { grids, styles };
}
