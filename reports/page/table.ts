import { mapPausing, type Pausing } from '@/functions/steps';
import { drawingSvg } from '@/reports/drawing';
import { markup } from '@/reports/html';
import { made } from '@/reports/lazy';
import type { Cell, Column, HeadingRow, Row, Table } from '@/reports/types';
import type { Strip } from './paginate';
import { SPACE } from './styles';
import { cutText, paragraph, stacked, tallest, textWidth, type Box } from './text';

const LEAST_GROWN = 130;
const LEAST_FITTED = 24;

interface Layout {
  columns: Column[];
  widths: number[];
  /** Left and right of a cell's content. */
  padding: number;
  /** The padding above and below a row's content, and the rule under it. */
  trim: number;
}

const cellsOf = (row: Row): Cell[] => (Array.isArray(row) ? row : 'sums' in row ? row.sums : []);

function naturalWidth(cell: Cell | undefined, bold: boolean): number {
  if (typeof cell === 'string') return textWidth(cell, bold ? 'strong' : 'body');
  if (!cell || !('text' in cell)) return 0;
  return Math.max(naturalWidth(cell.text, bold || Boolean(cell.strong)), textWidth(cell.note ?? '', 'small'));
}

/** Each column gets the room that it wants, and the growing ones share the rest. Too wide a table wraps its widest first. */
function shareWidth(columns: Column[], wanted: number[], width: number): number[] {
  const sumUnder = (cap: number): number => wanted.reduce((sum, one) => sum + Math.min(one, cap), 0);
  let cap = width;
  while (sumUnder(cap) > width) cap--;
  const shares = columns.map(({ grow = 0 }) => (columns.some((column) => column.grow) ? grow : 1));
  const perShare = (width - sumUnder(cap)) / shares.reduce((sum, share) => sum + share);
  return wanted.map((one, at) => Math.floor(Math.min(one, cap) + shares[at] * perShare));
}

function contentOf(cell: Cell, width: number, bold: boolean): Box {
  if (typeof cell === 'string') return paragraph(cell, bold ? 'strong' : 'body', width);
  if ('text' in cell)
    return stacked([contentOf(cell.text, width, bold || Boolean(cell.strong)), paragraph(cell.note, 'small', width)]);
  const { height } = cell;
  const html =
    'paint' in cell ? cell.paint(width) : drawingSvg(cell.drawing, { width, height, fontSize: 9, weight: 0.6 });
  return { html, height };
}

const alignment = ({ align }: Column): string => align ?? '';

function headingStrip({ heading, minor }: HeadingRow, { widths, padding, trim }: Layout): Strip {
  const { html, height } = paragraph(heading, 'strong', widths.reduce((sum, one) => sum + one) - padding);
  return {
    html: markup`<tr class="${minor ? 'minor' : 'heading'}"><td colspan="${widths.length}">${html}</td></tr>`,
    height: height + trim,
    staysWithNext: true,
  };
}

/** A row with a long text can be cut: the text runs on to the next page, and the other cells stay with its start. */
function cellsStrip(cells: Cell[], ground: '' | 'striped' | 'sums', layout: Layout): Strip {
  const { columns, widths, padding, trim } = layout;
  const sums = ground === 'sums';
  const contents = widths.map((each, at) => contentOf(cells[at] ?? '', each - padding, sums));
  const pictured = cells.some((cell) => typeof cell !== 'string' && 'height' in cell);
  const tds = contents.map(({ html }, at) => markup`<td class="${alignment(columns[at])}">${html}</td>`);
  const height = tallest(contents);
  const long = contents.findIndex((content) => content.height === height);

  const cut: Strip['cut'] = (room) => {
    const cell = typeof cells[long] === 'string' ? { text: cells[long] } : cells[long];
    if (sums || !cell || !('text' in cell)) return undefined;
    const parts = cutText(cell.text, cell.strong ? 'strong' : 'body', widths[long] - padding, room - trim);
    if (!parts) return undefined;
    const start = cells.map((each, at) => (at === long ? { text: parts[0], strong: cell.strong } : each));
    const rest = cells.map((_, at) => (at === long ? { ...cell, text: parts[1] } : ''));
    const first = cellsStrip(start, ground, layout);
    return first.height <= room ? [first, cellsStrip(rest, ground, layout)] : undefined;
  };
  return {
    html: markup`<tr class="${ground}${pictured && ' pictured'}">${tds}</tr>`,
    height: height + trim,
    staysWithLast: sums,
    cut,
  };
}

/** A table's head, and a strip for each of its rows. */
export function* tableParts(table: Table, width: number): Pausing<{ head: Box; strips: Strip[] }> {
  const { columns, dense } = table;
  const padding = 2 * (dense ? SPACE.denseX : SPACE.cellX);
  const trim = 2 * (dense ? SPACE.denseY : SPACE.cellY) + 1;
  const fitted = columns.flatMap((column, at) => (column.width || column.grow ? [] : at));
  const wanted = columns.map(
    (column) =>
      column.width ?? (column.grow ? LEAST_GROWN : Math.max(LEAST_FITTED, textWidth(column.label, 'label')) + padding),
  );
  const rows = yield* mapPausing(table.rows, (lazy) => {
    const row = made(lazy);
    for (const at of fitted) wanted[at] = Math.max(wanted[at], naturalWidth(cellsOf(row)[at], 'sums' in row) + padding);
    return row;
  });

  const widths = shareWidth(columns, wanted, width);
  const layout = { columns, widths, padding, trim };
  const strips = yield* mapPausing(rows, (row, at) =>
    'heading' in row
      ? headingStrip(row, layout)
      : cellsStrip(cellsOf(row), 'sums' in row ? 'sums' : at % 2 ? 'striped' : '', layout),
  );
  const labels = columns.map(({ label }, at) => paragraph(label, 'label', widths[at] - padding));
  const heads = labels.map(
    ({ html }, at) => markup`<th class="${alignment(columns[at])}" style="width:${widths[at]}px">${html}</th>`,
  );
  return { head: { html: markup`<thead><tr>${heads}</tr></thead>`, height: tallest(labels) + trim }, strips };
}
