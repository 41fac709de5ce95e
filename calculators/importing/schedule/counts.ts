import type { TableRow } from '@/calculators/importing/layout';
import { numberIn, quoted } from '@/functions/table/cells';
import type { DecimalMark } from '@/types/measure';
import { fail, ok, type Result } from '@/types/result';

export interface Counts {
  members: number;
  each: number;
  remark?: string;
}

const NAMES = { members: 'number of members', each: 'number of bars', total: 'number of bars' };

/** `inherited` is the count of members in the row's heading, or in the first row of its member. */
export function countsOf({ cells }: TableRow<string>, mark: DecimalMark, inherited?: number): Result<Counts> {
  const read: Partial<Record<string, number>> = {};
  for (const role of ['members', 'each', 'total'] as const) {
    const cell = cells[role];
    if (cell === undefined) continue;
    const count = numberIn(typeof cell === 'string' ? cell.replace(/ ?(nos?|pcs)\.?$/i, '') : cell, mark);
    if (count !== undefined && count >= 1 && Number.isInteger(count)) read[role] = count;
    // A total that cannot be read is only a check that cannot be made.
    else if (role !== 'total' || !read.each)
      return fail(
        count === 0 ? `Its ${NAMES[role]} is 0` : `The ${NAMES[role]}, ${quoted(cell)}, is not a whole number`,
      );
  }
  const { each, total } = read;
  if (!each) {
    if (!total) return fail('It has no number of bars');
    const members = read.members ?? inherited ?? 1;
    return ok(total % members ? { members: 1, each: total } : { members, each: total / members });
  }
  const members = read.members ?? (total && total % each === 0 ? total / each : (inherited ?? 1));
  if (!read.members && members !== (inherited ?? 1) && inherited)
    return ok({ members, each, remark: `Its total of ${total} bars is taken as ${members} members of ${each}` });
  const differs = total !== undefined && total !== members * each;
  const remark = differs
    ? `The file’s total is ${total} bars, but ${members} × ${each} is ${members * each}`
    : undefined;
  return ok({ members, each, remark });
}
