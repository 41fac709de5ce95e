import { OUTSIDE, saysTotal, type Layout, type TableRow } from '@/calculators/importing/layout';
import { numberIn } from '@/calculators/schedule/markNames';
import { numberText } from '@/calculators/schedule/numbering';
import type { ScheduleRules } from '@/calculators/schedule/rules';
import { LIMITS } from '@/constants/limits';
import type { Steps } from '@/functions/steps';
import { isNumeric } from '@/functions/table/cells';
import { readRow, type RowMark } from './readRow';
import { isSize } from './sizes';
import type { FileUnits } from './units';

type Row = TableRow<string>;

export interface FileMember {
  name: string;
  count?: number;
  /** The row that named it. */
  first?: Row;
  /** That row is a heading, and no bar. */
  heading?: boolean;
  marks: RowMark[];
}

const COUNT = /^(\d{1,4}) ?(nos?|off|x|×)\.?$/i;
const MEMBER = /\b(beam|column|slab|footing|foundation|wall|stair|lintel|pile|raft)s?\b/i;
const NOTE = /^(notes?\b|n\.?b\b|all (dim|len|bar)|[†*`#])/i;

const isTotal = (row: Row): boolean => saysTotal(row) && (row.cells.size === undefined || !isSize(row.cells.size));

/** A row of one phrase, with perhaps a count of members beside it. */
function headingOf({ whole, cells, corrected }: Row): Pick<FileMember, 'name' | 'count'> | undefined {
  if (corrected) return undefined;
  if (whole.length > 4 && whole[1] !== '' && whole[2] !== '' && whole[3] !== '') return undefined;
  const filled = whole.filter((cell) => cell !== '');
  const count =
    filled.map((cell) => COUNT.exec(String(cell))?.[1]).find(Boolean) ??
    (filled.length === 2 ? cells.members : undefined);
  const words = filled.filter((cell) => !COUNT.test(String(cell)) && !isNumeric(cell));
  const isHeading = words.length === 1 && filled.length <= 2 && !NOTE.test(String(words[0]));
  const isBar =
    filled.length === 2 &&
    !count &&
    (cells.size ?? cells.length ?? cells.total ?? cells.each) !== undefined &&
    cells.size !== words[0];
  return isHeading && !isBar && !isSize(words[0])
    ? { name: String(words[0]), count: Number(count) || undefined }
    : undefined;
}

/** The user may have typed another name for it. */
const memberAt = (first: Row, name: string): FileMember => ({
  name: String(first.cells.heading ?? name).slice(0, LIMITS.name),
  first,
  marks: [],
});

/** The rows that are neither totals nor headings, which the units are judged by. */
export const barRows = (rows: readonly Row[]): Row[] =>
  rows.filter((row) => row.place === 'body' && !row.barred && !headingOf(row) && !isTotal(row));

/**
 * Reads each row, under the member that its own cell, the cell above or a heading names. `fillDown` is off where a
 * blank means no member. A row with no mark takes a number past the file's and the job's `lastNumber`.
 */
export function* readMembers(
  layout: Layout<string>,
  bars: readonly Row[],
  units: FileUnits,
  rules: ScheduleRules,
  { fillDown, lastNumber }: { fillDown: boolean; lastNumber: number },
): Steps<FileMember[]> {
  const { rows, leaveOut } = layout;
  const members: FileMember[] = [];
  const byName = new Map<string, FileMember>();
  const isBar = new Set(bars);
  const named = layout.labelOf('member') !== undefined;
  const hasHeadings = rows.some(
    (row, at) => row.place === 'body' && !isBar.has(row) && isBar.has(rows[at + 1]) && headingOf(row),
  );
  const highest = (most: number, { cells }: Row): number => Math.max(most, numberIn(String(cells.mark ?? '')));
  let spare = bars.some(({ cells }) => cells.mark === undefined) ? bars.reduce(highest, lastNumber) + 1 : 0;
  let member: FileMember = { name: '', marks: [] };
  const dropHeading = (): void => {
    const { heading, first, marks } = member;
    if (!heading || !first || marks.length) return;
    leaveOut(first, first.place === 'body' ? 'A heading or note with no bars under it' : OUTSIDE[first.place]);
  };
  const begin = (next: FileMember): void => {
    if (next !== member) dropHeading();
    member = next;
  };

  for (const [at, row] of rows.entries()) {
    if (!isBar.has(row)) {
      const total = isTotal(row);
      // The last row over a header is the file's title, unless it names a member as later headings do.
      const mayHead =
        row.place === 'body' ||
        (!named && rows[at + 1]?.place === 'body' && (hasHeadings || MEMBER.test(row.whole.join(' '))));
      const heading = mayHead && !row.barred && !total ? headingOf(row) : undefined;
      if (heading) begin({ ...memberAt(row, heading.name), count: heading.count, heading: true });
      else leaveOut(row, row.barred ?? (row.place === 'body' ? 'It is a total' : OUTSIDE[row.place]));
      continue;
    }
    if (row.cells.member !== undefined || (named && !fillDown)) {
      const name = String(row.cells.member ?? '');
      if (!byName.has(name)) byName.set(name, memberAt(row, name));
      begin(byName.get(name)!);
    }
    const read = readRow(row, units, rules, numberText(spare), member.count);
    if (read.ok) {
      if (row.cells.mark === undefined) spare++;
      if (member.marks.length === 0) members.push(member);
      member.count ??= read.value.members;
      member.marks.push(read.value);
    } else leaveOut(row, row.whole.filter(String).length === 1 ? 'A note or a stray cell' : read.error);
    yield at / rows.length;
  }
  dropHeading();
  return members;
}
