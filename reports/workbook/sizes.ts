import type { WorksheetCell } from '@/reports/types';

/** In characters. A column of long descriptions widens beyond the usual, since a row's height has a limit. */
const [USUAL_WIDEST, WIDEST] = [50, 110];
const MOST_LINES = 22;
/** In points. */
export const LINE_HEIGHT = 15;
const TALLEST = 409;

export function lengthOf(cell: WorksheetCell = ''): number {
  if (typeof cell !== 'object') return String(cell).length;
  if (cell.decimals === undefined) return String(cell.value).length;
  return Math.ceil(Number(cell.value).toFixed(0).length * 1.4) + cell.decimals + 1;
}

/** The width of a column whose longest cell has this many characters. */
export const widthFor = (longest: number): number =>
  Math.min(longest, WIDEST, Math.max(USUAL_WIDEST, Math.ceil(longest / MOST_LINES))) + 3;

/** The height of a row in which this text wraps; undefined for one line. Not every reader fits a row to its text. */
export function heightFor(text: string, width: number): number | undefined {
  const perLine = width - 3;
  if (text.length <= perLine && !text.includes('\n')) return undefined;
  const lines = text.split('\n').reduce((sum, line) => sum + Math.max(1, Math.ceil(line.length / perLine)), 0);
  return Math.min(TALLEST, lines * LINE_HEIGHT);
}
