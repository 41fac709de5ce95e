import { sizeMembers } from '@/calculators/job/sizeMembers';
import { sumOf } from '@/functions/measure/arithmetic';
import { newId } from '@/functions/newId';
import type { Basis } from '@/types/basis';
import type { JobState, Member } from '@/types/job';
import type { Entries } from '@/types/measure';
import { ok, type Result } from '@/types/result';
import type { Mark } from '@/types/schedule';
import { copyName } from './copyNames';
import { checkRoom, keepNumbers, shapelessMember } from './editMarks';
import { listOwnMark } from './listMark';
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

/** Members are told apart whatever their case and spacing. "No member" is the one with an empty name. */
const memberKey = (name: string): string => name.trim().replace(/\s+/g, ' ').toLowerCase();

/** The first member that is shown under each name: its place in the job, and its count. */
function placesByName(job: JobState, basis: Basis): Map<string, { at: number; count?: number }> {
  const places = sizeMembers(job, basis).map(({ name, count }, at) => [memberKey(name), { at, count }] as const);
  return new Map(places.reverse());
}

/**
 * Adds members with their marks, as from a file. A mark whose name is taken gets a `copyName`.
 * Marks join the member of their member's name where there is one, and keep their own count of members.
 */
export function appendMembers(
  job: JobState,
  basis: Basis,
  groups: readonly NamedMarks[],
): Result<{ job: JobState; appended: Appended[] }> {
  const places = placesByName(job, basis);
  const newMembers = new Set(groups.map(({ name }) => memberKey(name)).filter((key) => !places.has(key))).size;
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
      const text = copyName(given, copy);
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
    const place = places.get(memberKey(name));
    if (!place) {
      const member = shapelessMember(name);
      const marks = typed.map((one) => markOf(one, own));
      places.set(memberKey(name), { at: members.length, count: own });
      members.push({ ...member, entries: count ? { ...member.entries, count: counted } : member.entries, marks });
      return { memberId: member.id, joined: false, marks };
    }
    const member = members[place.at];
    const marks = typed.map((one) => markOf(place.count === own ? one : { members: counted, ...one }, own));
    members[place.at] = { ...member, marks: [...member.marks, ...marks] };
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
