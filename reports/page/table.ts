import { drawingSvg } from '@/reports/drawing';
import { markup } from '@/reports/html';
import type { Cell, Column, Row, Table } from '@/reports/types';
import type { Strip } from './paginate';
import { SPACE } from './styles';
import { paragraph, stacked, tallest, textWidth, type Box } from './text';

const PADDING = 2 * SPACE.cellX;
/** The padding above and below a row's content, and the rule under it. */
const ROW_TRIM = 2 * SPACE.cellY + 1;
const LEAST_GROWN = 130;
const LEAST_FITTED = 24;

const cellsOf = (row: Row): Cell[] => (Array.isArray(row) ? row : 'sums' in row ? row.sums : []);

function naturalWidth(cell: Cell | undefined, bold: boolean): number {
  if (typeof cell === 'string') return textWidth(cell, bold ? 'strong' : 'body');
  if (!cell || !('text' in cell)) return 0;
  return Math.max(naturalWidth(cell.text, bold || Boolean(cell.strong)), textWidth(cell.note ?? '', 'small'));
}

/** Columns of figures get the room that they need, and the rest share what is left. Too wide a table wraps its widest first. */
function widthsOf({ columns, rows }: Table, width: number): number[] {
  const wanted = columns.map((column, at) => {
    if (column.width) return column.width;
    if (column.grow) return LEAST_GROWN;
    const widest = (most: number, row: Row): number => Math.max(most, naturalWidth(cellsOf(row)[at], 'sums' in row));
    return rows.reduce(widest, Math.max(LEAST_FITTED, textWidth(column.label, 'label'))) + PADDING;
  });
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

/** A table's head, and a strip for each of its rows. */
export function tableParts(table: Table, width: number): { head: Box; strips: Strip[] } {
  const { columns, rows } = table;
  const widths = widthsOf(table, width);
  const labels = columns.map(({ label }, at) => paragraph(label, 'label', widths[at] - PADDING));
  const heads = labels.map(
    ({ html }, at) => markup`<th class="${alignment(columns[at])}" style="width:${widths[at]}px">${html}</th>`,
  );

  const strips = rows.map((row, index): Strip => {
    if ('heading' in row) {
      const { html, height } = paragraph(row.heading, 'strong', width - PADDING);
      return {
        html: markup`<tr class="heading"><td colspan="${columns.length}">${html}</td></tr>`,
        height: height + ROW_TRIM,
        staysWithNext: true,
      };
    }
    const [cells, sums] = [cellsOf(row), 'sums' in row];
    const contents = widths.map((each, at) => contentOf(cells[at] ?? '', each - PADDING, sums));
    const ground = sums ? 'sums' : index % 2 ? 'striped' : '';
    const pictured = cells.some((cell) => typeof cell !== 'string' && 'height' in cell);
    const tds = contents.map(({ html }, at) => markup`<td class="${alignment(columns[at])}">${html}</td>`);
    return {
      html: markup`<tr class="${ground}${pictured && ' pictured'}">${tds}</tr>`,
      height: tallest(contents) + ROW_TRIM,
      staysWithLast: sums,
    };
  });
  return { head: { html: markup`<thead><tr>${heads}</tr></thead>`, height: tallest(labels) + ROW_TRIM }, strips };
}
