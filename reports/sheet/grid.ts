import { colors } from '@/constants/theme';
import { factsOf, linesOf } from '@/reports/heading';
import type { Branding, KeyFact, Worksheet, SheetCell, Workbook } from '@/reports/types';

/** How a cell looks. Both file formats write their styles from this. */
export interface Style {
  size: number;
  bold: boolean;
  ink: string;
  ground?: string;
  right: boolean;
  wrap: boolean;
  format: string;
}

export interface GridCell {
  content: string | KeyFact;
  /** An index into the workbook's styles. */
  style: number;
}

export interface Grid {
  name: string;
  /** In characters. */
  widths: number[];
  rows: GridCell[][];
}

const LOOKS = {
  title: { size: 14, bold: true, ink: colors.heading, wrap: false },
  label: { size: 11, bold: true, ink: colors.secondary, wrap: false },
  line: { size: 11, bold: false, ink: colors.body, wrap: false },
  head: { size: 11, bold: true, ink: colors.card, ground: colors.deep, wrap: true },
  body: { size: 11, bold: false, ink: colors.body, wrap: true },
  total: { size: 11, bold: true, ink: colors.heading, ground: colors.tint, wrap: true },
};
type Look = keyof typeof LOOKS;

const WIDEST = 50;

function lengthOf(cell: SheetCell = ''): number {
  if (typeof cell !== 'object') return String(cell).length;
  if (cell.decimals === undefined) return String(cell.value).length;
  return Math.ceil(Number(cell.value).toFixed(0).length * 1.4) + cell.decimals + 1;
}

function widthsOf({ columns, rows, totals = [] }: Worksheet, firstLeast: number): number[] {
  const all = [...rows.filter((row) => Array.isArray(row)), ...totals];
  return columns.map(({ label }, at) => {
    const least = Math.max(label.length, at ? 6 : firstLeast);
    return (
      Math.min(
        WIDEST,
        all.reduce((most, row) => Math.max(most, lengthOf(row[at])), least),
      ) + 3
    );
  });
}

/** Places each sheet's letterhead, table and footer in cells. */
export function gridsOf(workbook: Workbook, branding: Branding, date: Date): { grids: Grid[]; styles: Style[] } {
  const styles: Style[] = [];
  const known = new Map<string, number>();
  function cell(value: SheetCell, look: Look, right = false): GridCell {
    const content = typeof value === 'number' ? { value } : value;
    const decimals = typeof content === 'string' ? undefined : content.decimals;
    const key = `${look} ${right} ${decimals}`;
    if (!known.has(key)) {
      const format = decimals === undefined ? 'General' : `#,##0${decimals ? '.' : ''}${'0'.repeat(decimals)}`;
      known.set(key, styles.push({ ...LOOKS[look], right, format }) - 1);
    }
    return { content, style: known.get(key)! };
  }

  const lines = (text: string, look: Look): GridCell[][] => linesOf(text).map((line) => [cell(line, look)]);
  const facts = factsOf(workbook, date);
  const sender = [...lines(branding.companyName, 'title'), ...lines(branding.contactLines, 'line')];
  const letterhead = [
    ...sender,
    ...(sender.length ? [[]] : []),
    ...lines(workbook.title, 'title'),
    ...lines(workbook.subject, 'label'),
    ...facts.map(({ label, value }) => [cell(label, 'label'), cell(value, 'line')]),
    [],
  ];

  const grids = workbook.sheets.map((sheet): Grid => {
    const { name, columns, rows, totals = [] } = sheet;
    const across = (row: SheetCell[], look: Look): GridCell[] =>
      columns.map(({ align }, at) => cell(row[at] ?? '', look, align === 'right'));
    const labels = columns.map(({ label }) => label);
    return {
      name,
      widths: widthsOf(sheet, Math.max(...facts.map(({ label }) => label.length))),
      rows: [
        ...letterhead,
        across(labels, 'head'),
        ...rows.map((row) => ('heading' in row ? [cell(row.heading, 'label')] : across(row, 'body'))),
        ...totals.map((row) => across(row, 'total')),
        [],
        ...lines(branding.footer, 'line'),
      ],
    };
  });
  return { grids, styles };
}
