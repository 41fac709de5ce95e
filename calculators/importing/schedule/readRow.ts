import { entryFor } from '@/calculators/fields/entries';
import type { TableRow } from '@/calculators/importing/layout';
import { MARK_LENGTH } from '@/calculators/schedule/markFields';
import { readMark } from '@/calculators/schedule/readMark';
import type { ScheduleRules } from '@/calculators/schedule/rules';
import { LIMITS } from '@/constants/limits';
import { NO_SHAPE, SHAPE_CODES } from '@/data/shapeCodes';
import { toBase } from '@/functions/measure/convert';
import { typedText } from '@/functions/measure/format';
import { parseLength } from '@/functions/measure/parseLength';
import { barsInSpan } from '@/functions/rebar/barCount';
import { numberIn, quoted, ungrouped } from '@/functions/table/cells';
import type { Entries, Entry } from '@/types/measure';
import { fail, ok, type Result } from '@/types/result';
import { shapeIn } from './columns';
import { countsOf } from './counts';
import { isKeptWhole, ownNote, withShape } from './shape';
import type { FileUnits } from './units';

export interface RowMark {
  row: TableRow<string>;
  entries: Entries;
  members: number;
  each: number;
  /** The file's length of one bar, in metres. */
  length?: number;
  remarks: string[];
}

interface Length {
  metres: number;
  entry: Entry;
}

const [STRAIGHT] = SHAPE_CODES;

/** Undefined for an empty cell or a 0, and null for one that is no length. */
export function lengthIn(
  { cells }: TableRow<string>,
  role: string,
  units: FileUnits,
  rules: ScheduleRules,
): Length | undefined | null {
  const cell = cells[role];
  if (cell === undefined) return undefined;
  const unit = units.unitOf(role);
  const { decimalMark } = rules.basis;
  const number = numberIn(cell, units.mark);
  if (number !== undefined) {
    if (number <= 0) return number === 0 ? undefined : null;
    const text = Number.isInteger(number) ? String(number) : typedText(number, decimalMark);
    return { metres: toBase(number, unit), entry: { text, unit } };
  }
  const text = ungrouped(String(cell), units.mark);
  const read = parseLength(text, unit, units.mark);
  if (!read.ok) return null;
  // Feet, inches and fractions stay as the file wrote them.
  return {
    metres: read.value,
    entry: /^[\d\s'"/-]+$/.test(text) ? { text, unit } : entryFor(read.value, unit, decimalMark),
  };
}

const problemIn = (entries: Entries, rules: ScheduleRules): string | undefined => readMark(entries, rules).problem;

/**
 * One row as a mark, or the reason that it is none. A shape that cannot be bent as given falls back to the row's
 * cut length. `spareName` serves if it has no mark. `memberCount` is its member's, where that is known already.
 */
export function readRow(
  row: TableRow<string>,
  units: FileUnits,
  rules: ScheduleRules,
  spareName: string,
  memberCount?: number,
): Result<RowMark> {
  const { cells } = row;
  const size = units.sizeOf(cells.size);
  if (!size) return fail(cells.size === undefined ? 'It has no bar size' : `${quoted(cells.size)} is not a bar size`);
  const counts = countsOf(row, units.mark, memberCount);
  if (!counts.ok) return counts;
  const { members, each, remark } = counts.value;
  const remarks = remark ? [remark] : [];
  const lengthOf = (role: string): Length | undefined | null => lengthIn(row, role, units, rules);

  const given = lengthOf(units.lengthRole);
  const unreadable = given === null ? `${quoted(cells[units.lengthRole]!)} is not a length` : undefined;
  const metres = given && units.forAll ? given.metres / (members * each) : given?.metres;
  const length =
    given && (units.forAll ? entryFor(metres!, units.unitOf(units.lengthRole), rules.basis.decimalMark) : given.entry);
  const stated = units.statesApart ? lengthOf('stated')?.entry : length;

  const name = cells.mark === undefined ? spareName : String(cells.mark).slice(0, MARK_LENGTH).trim();
  const entries: Entries = { mark: { text: name }, size: { text: size.id }, each: { text: String(each) } };
  if (memberCount && members !== memberCount) entries.members = { text: String(members) };
  if (stated) entries.stated = stated;
  const note = cells.note === undefined ? '' : ownNote(cells).slice(0, LIMITS.description);
  if (note) entries.note = { text: note };
  if (isKeptWhole(cells)) entries.overStock = { text: 'whole' };
  const [span, spacing] = cells.span ? [lengthOf('span'), lengthOf('spacing')] : [];
  if (span && spacing && barsInSpan(span.metres, spacing.metres) === each)
    Object.assign(entries, { countBy: { text: 'spacing' }, span: span.entry, spacing: spacing.entry });

  const shape = cells.code === undefined ? undefined : shapeIn(cells.code);
  const hasLegs = units.letters.some((letter) => cells[letter]);
  let unbent: string | undefined;
  if (shape && shape !== NO_SHAPE && (hasLegs || shape === STRAIGHT)) {
    const legOf = (role: string): Entry | undefined => {
      const leg = lengthOf(role);
      return leg === null
        ? { text: String(cells[role]) }
        : (leg?.entry ?? (shape === STRAIGHT && length ? length : undefined));
    };
    const shaped = withShape(entries, shape, cells, legOf, rules, units.mark);
    const problem = shaped ? problemIn(shaped, rules) : 'Its turns are not given';
    if (shaped && !problem)
      return ok({
        row,
        entries: shaped,
        members,
        each,
        length: metres,
        remarks: unreadable ? [...remarks, unreadable] : remarks,
      });
    unbent = `Shape ${shape.code}: ${problem}`;
  } else if (hasLegs && shape !== NO_SHAPE)
    unbent =
      cells.code === undefined
        ? 'It has legs but no shape code'
        : `${quoted(cells.code)} is not a shape code of BS 8666:2020`;

  if (!length) return fail([unreadable ?? 'It has no length', unbent].filter(Boolean).join('. '));
  const bare = { code: { text: NO_SHAPE.code }, A: length, ...entries };
  const problem = problemIn(bare, rules);
  if (problem) return fail(problem);
  if (unbent) remarks.push(`${unbent.replace(/\.$/, '')}. Only its cut length is taken`);
  return ok({ row, entries: bare, members, each, length: metres, remarks });
}
