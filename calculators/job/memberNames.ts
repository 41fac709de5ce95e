import { MEMBER_SHAPES } from '@/calculators/concrete/shapes';
import type { JobState, Member } from '@/types/job';

const ownName = ({ entries }: Member): string => entries.name?.text.trim() ?? '';

/** "Beam 2" for the second beam. A member without a shape has no such name. */
function namesByPlace(members: readonly Member[]): string[] {
  const seen: Record<string, number> = {};
  return members.map(({ shape }) => {
    if (!shape) return '';
    const { title } = MEMBER_SHAPES[shape];
    seen[title] = (seen[title] ?? 0) + 1;
    return `${title} ${seen[title]}`;
  });
}

/** Each member's own name, or else that of its place. */
export const nameMembers = (members: readonly Member[]): string[] =>
  namesByPlace(members).map((byPlace, at) => ownName(members[at]) || byPlace);

/** Its name is only its shape and a number, whether or not that is written down. */
export function isOnlyNumbered(member: Member): boolean {
  const name = ownName(member);
  return (
    member.shape !== undefined && (!name || name.replace(/ \d+$/, ' ') === `${MEMBER_SHAPES[member.shape].title} `)
  );
}

export function withName(member: Member, text: string): Member {
  if (text === ownName(member)) return member;
  const { name: _, ...entries } = member.entries;
  return { ...member, entries: text ? { ...entries, name: { text } } : entries };
}

const isSameOrder = (some: readonly Member[], others: readonly Member[]): boolean =>
  some.length === others.length &&
  some.every(({ id, shape }, at) => id === others[at].id && shape === others[at].shape);

/**
 * "Beam 2" stays Beam 2 when other members come, go or move, since tags may carry it. The name is written down for as
 * long as the member stands in another place. A new member takes the first free number from that of its place.
 */
export function keepNames(before: JobState, job: JobState): JobState {
  if (isSameOrder(before.members, job.members)) return job;
  const earlier = new Map(
    nameMembers(before.members).map((name, at) => [before.members[at].id, { name, was: before.members[at] }]),
  );
  const kept = job.members.map((member) => {
    const { name, was } = earlier.get(member.id) ?? { name: ownName(member), was: member };
    return was.shape !== member.shape && isOnlyNumbered(was) ? '' : name;
  });
  const taken = new Set(kept);
  const byPlace = namesByPlace(job.members);
  const members = job.members.map((member, at) => {
    if (!member.shape) return member;
    let name = kept[at];
    if (!name) {
      name = byPlace[at];
      while (taken.has(name)) name = name.replace(/\d+$/, (number) => String(Number(number) + 1));
      taken.add(name);
    }
    return withName(member, name === byPlace[at] ? '' : name);
  });
  return { ...job, members };
}
