import { search } from '@/functions/search';
import { barName, memberTitle } from './describe';
import type { ListedMark } from './listMark';
import type { MemberSteel } from './readSteel';

/** A line of the list of marks: a member's name, or one of its marks. */
export interface ScheduleRow {
  /** Unique in the job, which a derived mark's key is not. */
  id: string;
  member: MemberSteel;
  mark?: ListedMark;
}

export const needsLook = ({ flags, problem, read }: ListedMark): boolean =>
  flags.length > 0 || problem !== undefined || read.doubts.length > 0;

const wordsOf = ({ name, read: { spec, reading } }: ListedMark, member: MemberSteel): string =>
  `${name} ${memberTitle(member.name)} ${spec.size.id} ${barName(spec)} ${reading.texts.note}`;

/** Each member's name over those of its marks that are looked for. A lone member with no name has no such line. */
export function listRows(members: readonly MemberSteel[], query = '', flaggedOnly = false): ScheduleRow[] {
  const named = members.length > 1 || members.some(({ name, problem }) => name || problem);
  const filtered = flaggedOnly || query.trim() !== '';
  return members.flatMap((member) => {
    const wanted = flaggedOnly ? member.marks.filter(needsLook) : member.marks;
    const found = query.trim() ? search(wanted, query, (mark) => wordsOf(mark, member)) : wanted;
    const rows = found.map((mark) => ({ id: `${member.id} ${mark.id}`, member, mark }));
    return named && (rows.length > 0 || !filtered) ? [{ id: member.id, member }, ...rows] : rows;
  });
}
