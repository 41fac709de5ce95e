import { sizeMembers } from '@/calculators/job/sizeMembers';
import { sumOf } from '@/functions/measure/arithmetic';
import { newId } from '@/functions/newId';
import type { Basis } from '@/types/basis';
import type { JobState, Member } from '@/types/job';
import type { Entries } from '@/types/measure';
import { ok, type Result } from '@/types/result';
import type { Mark } from '@/types/schedule';
import { checkRoom, keepNumbers, shapelessMember } from './editMarks';
import { listOwnMark } from './listMark';
import { MARK_LENGTH } from './markFields';
import { takenNames } from './newMark';
import { withoutName } from './numbering';
import { markKey, namesOf } from './readSchedule';
import { scheduleRules } from './rules';

export interface NamedMarks {
  name: string;
  count?: number;
  marks: readonly Entries[];
}

/** Where one group's marks went. */
export interface Appended {
  memberId: string;
  /** The member was there before them. */
  joined: boolean;
  marks: Mark[];
}

/** It is shown as "No member". */
const isNameless = ({ shape, entries }: Member): boolean => !shape && !entries.name?.text.trim();

/**
 * Adds members with their marks, as from a file. A name that is taken stays recognisable: a second 25 is 25-2.
 * Marks of no member join those that the job has, and keep their own count of members.
 */
export function appendMembers(
  job: JobState,
  basis: Basis,
  groups: readonly NamedMarks[],
): Result<{ job: JobState; appended: Appended[] }> {
  const named = groups.filter(({ name }) => name.trim()).length;
  const newMembers = named + Number(named < groups.length && !job.members.some(isNameless));
  const full = checkRoom(
    job,
    sumOf(groups, ({ marks }) => marks.length),
    newMembers,
  );
  if (full) return full;
  const rules = scheduleRules(job, basis);
  const taken = takenNames(job, basis);
  const tries = new Map<string, number>();

  const markOf = (entries: Entries, memberCount: number): Mark => {
    const id = newId();
    const given = entries.mark?.text.trim();
    if (!given) return { id, entries: withoutName(entries) };
    for (let copy = tries.get(given) ?? 1; ; copy++) {
      const suffix = copy > 1 ? `-${copy}` : '';
      const text = given.slice(0, MARK_LENGTH - suffix.length) + suffix;
      if (taken.has(markKey(text))) continue;
      // Entries that have been read already are not read again while they are the same object.
      const mark = { id, entries: text === entries.mark.text ? entries : { ...entries, mark: { text } } };
      const names = namesOf(listOwnMark(mark, rules, memberCount));
      if (names.some((name) => taken.has(name))) continue;
      for (const name of names) taken.add(name);
      tries.set(given, copy);
      return mark;
    }
  };
  const members = [...job.members];
  const appended = groups.map(({ name, count, marks: typed }): Appended => {
    const own = count || 1;
    const counted = { text: String(own) };
    const at = name.trim() ? -1 : members.findIndex(isNameless);
    if (at < 0) {
      const member = shapelessMember(name);
      const marks = typed.map((one) => markOf(one, own));
      members.push({ ...member, entries: count ? { ...member.entries, count: counted } : member.entries, marks });
      return { memberId: member.id, joined: false, marks };
    }
    const member = members[at];
    const [{ count: held }] = sizeMembers({ ...job, members: [member] }, basis);
    const marks = typed.map((one) => markOf(held === own ? one : { members: counted, ...one }, own));
    members[at] = { ...member, marks: [...member.marks, ...marks] };
    return { memberId: member.id, joined: true, marks };
  });
  return ok({ job: keepNumbers({ ...job, members }), appended });
}

/** Takes back the members that were appended, and the marks that joined another. */
export function removeAppended(job: JobState, appended: readonly Appended[]): JobState {
  const made = new Set(appended.flatMap(({ memberId, joined }) => (joined ? [] : memberId)));
  const added = new Set(appended.flatMap(({ marks }) => marks.map(({ id }) => id)));
  const without = (member: Member): Member => {
    const marks = member.marks.filter(({ id }) => !added.has(id));
    return marks.length < member.marks.length ? { ...member, marks } : member;
  };
  return { ...job, members: job.members.filter(({ id }) => !made.has(id)).map(without) };
}
