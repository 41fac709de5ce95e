import type { CalculatorState } from '@/types/calculation';
import type { Member } from '@/types/job';
import { isChanged } from './changed';

/** The member without the numbers of sets of bars that it did not have `before`. */
function withoutNewNumbers(member: Member, before: Member): Member {
  if (member.derived === before.derived) return member;
  const kept = Object.entries(member.derived).filter(([key, { edit }]) => edit || before.derived[key]);
  return { ...member, derived: Object.fromEntries(kept) };
}

/** Whether a job is as it was `before`, but for the numbers of marks that have been added and removed since. */
export function hasOnlyUsedNumbers(now: CalculatorState, before: CalculatorState): boolean {
  if (now.kind !== 'job' || before.kind !== 'job') return false;
  if (now.lastMark <= before.lastMark || now.members.length !== before.members.length) return false;
  const members = now.members.map((member, at) => withoutNewNumbers(member, before.members[at]));
  return !isChanged({ ...now, members, lastMark: before.lastMark }, before);
}
