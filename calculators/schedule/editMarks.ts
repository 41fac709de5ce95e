// Edits of a job's marks. They leave a mark that has no name to `numberMarks`.
import { sizeMembers } from '@/calculators/job/sizeMembers';
import { LIMITS } from '@/constants/limits';
import { sumOf } from '@/functions/measure/arithmetic';
import { formatNumber } from '@/functions/measure/format';
import { newId } from '@/functions/newId';
import type { Basis } from '@/types/basis';
import type { JobState, Member } from '@/types/job';
import type { Entries } from '@/types/measure';
import { fail, type Failure } from '@/types/result';
import type { Mark } from '@/types/schedule';
import { entriesOfDerived, keepEdit } from './derivedEdit';
import { lastNumber, withoutName } from './numbering';
import { derivedMarksOf } from './readSteel';
import { scheduleRules } from './rules';

/** `markId` is an own mark's id or a derived mark's key. */
export interface MarkPlace {
  memberId: string;
  markId: string;
}

/** Why a job cannot take so many more own marks and members, if it cannot. */
export function checkRoom({ members }: JobState, marks: number, newMembers = 0): Failure | undefined {
  const full = (limit: number, what: string): Failure =>
    fail(`A calculation holds at most ${formatNumber(limit, '.')} ${what}. Save this one and start another.`);
  if (sumOf(members, (member) => member.marks.length) + marks > LIMITS.scheduleMarks)
    return full(LIMITS.scheduleMarks, 'typed or imported marks');
  const crowded = newMembers > 0 && members.length + newMembers > LIMITS.pourMembers;
  return crowded ? full(LIMITS.pourMembers, 'members') : undefined;
}

/** A member that is only a name over its marks. */
export const shapelessMember = (name = ''): Member => ({
  id: newId(),
  entries: name ? { name: { text: name } } : {},
  voids: [],
  derived: {},
  marks: [],
});

export const findOwnMark = (job: JobState, { memberId, markId }: MarkPlace): Mark | undefined =>
  job.members.find(({ id }) => id === memberId)?.marks.find(({ id }) => id === markId);

export const inMember = (job: JobState, memberId: string, change: (member: Member) => Partial<Member>): JobState => ({
  ...job,
  members: job.members.map((member) => (member.id === memberId ? { ...member, ...change(member) } : member)),
});

/** Counts every number now in use as given, so that it is not given again once its mark has gone. */
export const keepNumbers = (job: JobState): JobState =>
  lastNumber(job) === job.lastMark ? job : { ...job, lastMark: lastNumber(job) };

const inserted = <T>(items: readonly T[], item: T, at = items.length): T[] => [
  ...items.slice(0, at),
  item,
  ...items.slice(at),
];

/** Adds a mark to a member, and that member to the job if it is not there. Each goes last unless told otherwise. */
export function addMark(job: JobState, member: Member, mark: Mark, at?: number, memberAt?: number): JobState {
  const known = job.members.some(({ id }) => id === member.id);
  const members = known ? job.members : inserted(job.members, { ...member, marks: [] }, memberAt);
  return keepNumbers(inMember({ ...job, members }, member.id, ({ marks }) => ({ marks: inserted(marks, mark, at) })));
}

/** Changes an own mark, or edits a derived one over what its member now makes. */
export function changeMark(
  job: JobState,
  basis: Basis,
  place: MarkPlace,
  change: (entries: Entries) => Entries,
): JobState {
  const { memberId, markId } = place;
  if (findOwnMark(job, place))
    return inMember(job, memberId, ({ marks }) => ({
      marks: marks.map((mark) => (mark.id === markId ? { ...mark, entries: change(mark.entries) } : mark)),
    }));
  const sized = sizeMembers(job, basis).find(({ member }) => member.id === memberId);
  const made = sized && derivedMarksOf(sized, scheduleRules(job, basis)).find(({ key }) => key === markId)?.entries;
  if (!made) return job;
  const kept = sized.member.derived[markId];
  const edited = keepEdit(made, change(entriesOfDerived(made, kept)), kept?.edit?.entries);
  return inMember(job, memberId, ({ derived }) => ({ derived: { ...derived, [markId]: edited } }));
}

/** Lets an edit stand over what its member now makes, which takes its flag away. */
export const keepMarkEdit = (job: JobState, basis: Basis, place: MarkPlace): JobState =>
  changeMark(job, basis, place, (entries) => entries);

/** Takes the user's edit off a derived mark. It keeps its number. */
export const resetMark = (job: JobState, { memberId, markId }: MarkPlace): JobState =>
  inMember(job, memberId, ({ derived }) => ({ derived: { ...derived, [markId]: { mark: derived[markId]?.mark } } }));

/** Undoes `resetMark`. The edit is flagged again if it was flagged `before`. */
export const restoreMarkEdit = (job: JobState, before: Member, markId: string): JobState =>
  inMember(job, before.id, ({ derived }) => ({ derived: { ...derived, [markId]: before.derived[markId] } }));

/** Puts a copy, whose id is `copyId`, after an own mark, or first among the own marks of a derived one's member. */
export function duplicateMark(job: JobState, place: MarkPlace, entries: Entries, copyId: string): JobState {
  const copy = { id: copyId, entries: withoutName(entries) };
  return inMember(job, place.memberId, ({ marks }) => ({
    marks: inserted(marks, copy, marks.findIndex(({ id }) => id === place.markId) + 1),
  }));
}

/** Removes an own mark, and its member too if there is nothing else to it. */
export function removeMark(job: JobState, { memberId, markId }: MarkPlace): JobState {
  const less = inMember(keepNumbers(job), memberId, ({ marks }) => ({
    marks: marks.filter(({ id }) => id !== markId),
  }));
  const stays = ({ id, shape, entries, marks }: Member): boolean =>
    id !== memberId || shape !== undefined || marks.length > 0 || Object.values(entries).some(({ text }) => text);
  return { ...less, members: less.members.filter(stays) };
}

/** Undoes a removal: puts the mark back where it stood in `before`. If its member has been removed since, so has it. */
export function restoreMark(job: JobState, before: JobState, place: MarkPlace): JobState {
  const has = ({ members }: JobState): boolean => members.some(({ id }) => id === place.memberId);
  const mark = findOwnMark(before, place);
  if (!mark || findOwnMark(job, place) || (!has(job) && has(removeMark(before, place)))) return job;
  const memberAt = before.members.findIndex(({ id }) => id === place.memberId);
  const member = before.members[memberAt];
  return addMark(job, member, mark, member.marks.indexOf(mark), memberAt);
}

/** Moves an own mark one place within its member. */
export const moveMark = (job: JobState, { memberId, markId }: MarkPlace, by: 1 | -1): JobState =>
  inMember(job, memberId, ({ marks }) => {
    const at = marks.findIndex(({ id }) => id === markId);
    if (at < 0 || !marks[at + by]) return {};
    return {
      marks: inserted(
        marks.filter(({ id }) => id !== markId),
        marks[at],
        at + by,
      ),
    };
  });

/** Moves an own mark to the end of another member, which may be a new one. */
export function moveMarkTo(job: JobState, place: MarkPlace, member: Member): JobState {
  const mark = findOwnMark(job, place);
  return mark && member.id !== place.memberId ? addMark(removeMark(job, place), member, mark) : job;
}
