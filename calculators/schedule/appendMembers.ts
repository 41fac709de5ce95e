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

/**
 * Adds members with their marks, as from a file. A name that is taken stays recognisable: a second 25 is 25-2.
 * `memberIds` are for `removeMembers`, which takes them all back.
 */
export function appendMembers(
  job: JobState,
  basis: Basis,
  groups: readonly NamedMarks[],
): Result<{ job: JobState; memberIds: string[] }> {
  const full = checkRoom(job, groups.flatMap(({ marks }) => marks).length, groups.length);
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
  const added = groups.map(({ name, count, marks }): Member => {
    const member = shapelessMember(name);
    const entries = count ? { ...member.entries, count: { text: String(count) } } : member.entries;
    return { ...member, entries, marks: marks.map((one) => markOf(one, count || 1)) };
  });
  return ok({
    job: keepNumbers({ ...job, members: [...job.members, ...added] }),
    memberIds: added.map(({ id }) => id),
  });
}

export const removeMembers = (job: JobState, memberIds: readonly string[]): JobState => ({
  ...job,
  members: job.members.filter(({ id }) => !memberIds.includes(id)),
});
