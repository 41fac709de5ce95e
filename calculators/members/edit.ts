import { changeMember } from '@/calculators/job/editMembers';
import { keepNumbers } from '@/calculators/schedule/editMarks';
import type { JobState, Member } from '@/types/job';
import type { Entries } from '@/types/measure';

/** Types into a member's reinforcement, which it then has. */
export const enterBars = (job: JobState, memberId: string, entries: Entries): JobState =>
  changeMember(job, memberId, (member) => ({ ...member, reinforcement: { ...member.reinforcement, ...entries } }));

/** Takes off the reinforcement and its marks, whose numbers are not given again. The member's own marks stay. */
export const removeBars = (job: JobState, memberId: string): JobState =>
  changeMember(keepNumbers(job), memberId, ({ reinforcement: _, ...member }) => ({ ...member, derived: {} }));

/** Undoes `removeBars`, and leaves every other edit made since. */
export const restoreBars = (job: JobState, { id, reinforcement, derived }: Member): JobState =>
  changeMember(job, id, (member) => ({ ...member, reinforcement, derived: { ...member.derived, ...derived } }));
