// Each edit leaves the other members the same objects, so that they are not read again.
import { MEMBER_SHAPES } from '@/calculators/concrete/shapes';
import { keepNumbers } from '@/calculators/schedule/editMarks';
import { copySteel } from '@/calculators/schedule/numbering';
import { LIMITS } from '@/constants/limits';
import { newId } from '@/functions/newId';
import type { JobState, Member, Void } from '@/types/job';
import type { Entry } from '@/types/measure';
import type { ShapeKey } from '@/types/pour';
import { fail, ok, type Result } from '@/types/result';
import { emptyMember } from './freshJob';
import { isOnlyNumbered, withName } from './memberNames';

export const findMember = (job: JobState, id: string): Member | undefined =>
  job.members.find((member) => member.id === id);

export const changeMember = (job: JobState, id: string, change: (member: Member) => Member): JobState => ({
  ...job,
  members: job.members.map((member) => (member.id === id ? change(member) : member)),
});

/** The slab above is either typed, in `slab`, or followed, by its id in `slabFrom`. Setting one clears the other. */
export const setMemberEntry = (job: JobState, id: string, key: string, entry: Entry): JobState =>
  changeMember(job, id, (member) => {
    const entries = { ...member.entries, [key]: entry };
    if (key === 'slabFrom') delete entries.slab;
    if (key === 'slab' || (key === 'slabFrom' && !entry.text)) delete entries.slabFrom;
    return { ...member, entries };
  });

/** Also undoes a removal: the member comes back with its id, so with its mark numbers and the links to it. */
export function insertMember(job: JobState, member: Member, index = job.members.length): Result<JobState> {
  if (findMember(job, member.id)) return ok(job);
  if (job.members.length >= LIMITS.pourMembers)
    return fail(`A job holds at most ${LIMITS.pourMembers} members. Save this one and start another.`);
  return ok({ ...job, members: [...job.members.slice(0, index), member, ...job.members.slice(index)] });
}

export const addMember = (job: JobState, shape: ShapeKey | undefined, id = newId()): Result<JobState> =>
  insertMember(job, emptyMember(id, shape));

/** The copy stands after the member, with its voids and steel. Its marks have no numbers until the job is numbered. */
export function duplicateMember(job: JobState, id: string, copyId = newId()): Result<JobState> {
  const member = findMember(job, id);
  if (!member) return ok(job);
  const name = member.entries.name?.text.trim();
  const copyName = name && !isOnlyNumbered(member) ? `${name} copy`.slice(0, LIMITS.name) : '';
  const copy: Member = { ...withName(member, copyName), id: copyId, ...copySteel(member) };
  return insertMember(job, copy, job.members.indexOf(member) + 1);
}

/** Its marks' numbers stay used. */
export const removeMember = (job: JobState, id: string): JobState => ({
  ...keepNumbers(job),
  members: job.members.filter((member) => member.id !== id),
});

/** Moves a member by so many places, as far as the list goes. */
export function moveMember(job: JobState, id: string, by: number): JobState {
  const member = findMember(job, id);
  if (!member) return job;
  const { members } = removeMember(job, id);
  members.splice(Math.max(0, job.members.indexOf(member) + by), 0, member);
  return { ...job, members };
}

/** The shape of a rectangular void in a member. */
export const rectangularVoid = (shape: ShapeKey): ShapeKey => (MEMBER_SHAPES[shape].upright ? 'wall' : 'slab');

/** Also undoes a removal. */
export function insertVoid(job: JobState, memberId: string, opening: Void, index: number): Result<JobState> {
  const member = findMember(job, memberId);
  if (!member || member.voids.some(({ id }) => id === opening.id)) return ok(job);
  if (member.voids.length >= LIMITS.memberVoids)
    return fail(`A member holds at most ${LIMITS.memberVoids} voids. Give like voids a count.`);
  const voids = [...member.voids.slice(0, index), opening, ...member.voids.slice(index)];
  return ok(changeMember(job, memberId, () => ({ ...member, voids })));
}

export function addVoid(job: JobState, memberId: string, id = newId()): Result<JobState> {
  const { shape, voids = [] } = findMember(job, memberId) ?? {};
  return shape ? insertVoid(job, memberId, { id, shape: rectangularVoid(shape), entries: {} }, voids.length) : ok(job);
}

export const changeVoid = (job: JobState, memberId: string, id: string, change: (opening: Void) => Void): JobState =>
  changeMember(job, memberId, (member) => ({
    ...member,
    voids: member.voids.map((opening) => (opening.id === id ? change(opening) : opening)),
  }));

export const removeVoid = (job: JobState, memberId: string, id: string): JobState =>
  changeMember(job, memberId, (member) => ({ ...member, voids: member.voids.filter((opening) => opening.id !== id) }));

/** Lays something under a slab, or takes it away. Its sizes stay, in case it comes back. */
export const setLayer = (job: JobState, id: string, key: string, laid: boolean): JobState =>
  changeMember(job, id, ({ entries: { [key]: _was, ...entries }, ...member }) => ({
    ...member,
    entries: laid ? { ...entries, [key]: { text: 'yes' } } : entries,
  }));

/** A rectangular void's second size is a width where it lies flat, and a height where it stands. */
function turnVoid(opening: Void, shape: ShapeKey): Void {
  const [from, to] = shape === 'wall' ? ['width', 'height'] : ['height', 'width'];
  const { [from]: size, [to]: _unused, ...entries } = opening.entries;
  return { ...opening, shape, entries: size ? { ...entries, [to]: size } : entries };
}

/** Its rectangular voids turn with it, and keep their sizes. */
export const setShape = (job: JobState, id: string, shape: ShapeKey): JobState =>
  changeMember(job, id, (member) => {
    const [was, now] = [member.shape ?? shape, shape].map(rectangularVoid);
    const voids = member.voids.map((one) => (was !== now && one.shape === was ? turnVoid(one, now) : one));
    return { ...member, shape, voids };
  });
