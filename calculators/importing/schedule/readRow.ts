import { entryFor } from '@/calculators/fields/entries';
import type { TableRow } from '@/calculators/importing/layout';
import { MARK_LENGTH } from '@/calculators/schedule/markFields';
import { readMark } from '@/calculators/schedule/readMark';
import type { ScheduleRules } from '@/calculators/schedule/rules';
import { LIMITS } from '@/constants/limits';
import { NO_SHAPE, SHAPE_CODES } from '@/data/shapeCodes';
import { barsInSpan } from '@/functions/rebar/barCount';
import { quoted } from '@/functions/table/cells';
import type { Entries } from '@/types/measure';
import { fail, ok, type Result } from '@/types/result';
import { shapeIn } from './columns';
import { countsOf } from './counts';
import { lengthIn } from './lengths';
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

const [STRAIGHT] = SHAPE_CODES;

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

  const given = lengthIn(cells, units.lengthRole, units, rules);
  const unreadable = given === null ? `${quoted(cells[units.lengthRole]!)} is not a length` : undefined;
  const metres = given && units.forAll ? given.metres / (members * each) : given?.metres;
  const length =
    given && (units.forAll ? entryFor(metres!, units.unitOf(units.lengthRole), rules.basis.decimalMark) : given.entry);
  const stated = units.statesApart ? lengthIn(cells, 'stated', units, rules)?.entry : length;

  const name = cells.mark === undefined ? spareName : String(cells.mark).slice(0, MARK_LENGTH).trim();
  const entries: Entries = { mark: { text: name }, size: { text: size.id }, each: { text: String(each) } };
  if (memberCount && members !== memberCount) entries.members = { text: String(members) };
  if (stated) entries.stated = stated;
  const note = cells.note === undefined ? '' : ownNote(cells).slice(0, LIMITS.description);
  if (note) entries.note = { text: note };
  if (isKeptWhole(cells)) entries.overStock = { text: 'whole' };
  const [span, spacing] = cells.span
    ? [lengthIn(cells, 'span', units, rules), lengthIn(cells, 'spacing', units, rules)]
    : [];
  if (span && spacing && barsInSpan(span.metres, spacing.metres) === each)
    Object.assign(entries, { countBy: { text: 'spacing' }, span: span.entry, spacing: spacing.entry });

  const shape = cells.code === undefined ? undefined : shapeIn(cells.code);
  const hasLegs = units.letters.some((letter) => cells[letter]);
  let unbent: string | undefined;
  if (shape && shape !== NO_SHAPE && (hasLegs || shape === STRAIGHT)) {
    // A straight bar's one leg is its length.
    if (shape === STRAIGHT && length) entries.A = length;
    const shaped = withShape(entries, shape, cells, units, rules);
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
