import { changeMember } from '@/calculators/job/editMembers';
import type { JobState, Member } from '@/types/job';
import type { Entries } from '@/types/measure';

/** Types into a member's reinforcement, which it then has. */
export const enterBars = (job: JobState, memberId: string, entries: Entries): JobState =>
  changeMember(job, memberId, (member) => ({ ...member, reinforcement: { ...member.reinforcement, ...entries } }));

/** Takes off the reinforcement and the edits to its marks. Their numbers stay spoken for, and its own marks stay. */
export const removeBars = (job: JobState, memberId: string): JobState =>
  changeMember(job, memberId, ({ reinforcement: _, derived, ...member }) => ({
    ...member,
    derived: Object.fromEntries(Object.entries(derived).map(([key, { mark }]) => [key, { mark }])),
  }));

/** Undoes `removeBars`, and leaves every other edit made since. */
export const restoreBars = (job: JobState, { id, reinforcement, derived }: Member): JobState =>
  changeMember(job, id, (member) => ({ ...member, reinforcement, derived: { ...member.derived, ...derived } }));
