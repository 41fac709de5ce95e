import { sizeMembers } from '@/calculators/job/sizeMembers';
import type { SizedMember } from '@/calculators/job/types';
import type { Basis } from '@/types/basis';
import type { JobState, Member } from '@/types/job';
import type { Mark } from '@/types/schedule';
import { shapelessMember, type MarkPlace } from './editMarks';
import type { ListedMark } from './listMark';
import { newMark } from './newMark';
import { MARK_TAKEN, namesOf, readSchedule, withNameTaken } from './readSchedule';
import type { ScheduleRules } from './rules';

/** A mark that is about to be typed, and its member, which may be new too. */
export interface NewMark {
  mark: Mark;
  member: Member;
  /** The job's, to go back to if nothing is typed. */
  lastMark: number;
}

/** Without `memberId` it joins the last member that has typed marks, or else the last member. */
export function startMark(job: JobState, basis: Basis, memberId?: string): NewMark {
  const { members, lastMark } = job;
  const typed = members.findLast(({ marks }) => marks.length > 0);
  const member = members.find(({ id }) => id === memberId) ?? typed ?? members.at(-1) ?? shapelessMember();
  return { mark: newMark(job, basis, (member.marks.at(-1) ?? typed?.marks.at(-1))?.entries), member, lastMark };
}

export interface OpenMark {
  mark: ListedMark;
  sized: SizedMember;
  rules: ScheduleRules;
}

/** A mark as its own page shows it. Where two share a name, the error is on this one, whichever comes first. */
export function findListedMark(job: JobState, basis: Basis, { memberId, markId }: MarkPlace): OpenMark | undefined {
  const { members, rules } = readSchedule(job, basis);
  const sized = sizeMembers(job, basis).find(({ member }) => member.id === memberId);
  const mark = members.find(({ id }) => id === memberId)?.marks.find(({ id }) => id === markId);
  if (!sized || !mark) return undefined;
  const clashes = (other: ListedMark): boolean =>
    other.problem === MARK_TAKEN && namesOf(other).some((name) => namesOf(mark).includes(name));
  return { mark: members.some(({ marks }) => marks.some(clashes)) ? withNameTaken(mark) : mark, sized, rules };
}
