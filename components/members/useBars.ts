import { editJob } from '@/calculators/job/editJob';
import { findMember } from '@/calculators/job/editMembers';
import { sizeMembers } from '@/calculators/job/sizeMembers';
import type { SizedMember } from '@/calculators/job/types';
import { enterBars } from '@/calculators/members/edit';
import { reinforce, type Reinforcement } from '@/calculators/members/reinforce';
import { cachedBy } from '@/calculators/schedule/cachedBy';
import { readSteel, type MemberSteel } from '@/calculators/schedule/readSteel';
import { scheduleRules } from '@/calculators/schedule/rules';
import { useJobAfterTyping, useJobPart, useOpenJob } from '@/components/job/useJob';
import type { Basis } from '@/types/basis';
import type { JobState } from '@/types/job';

interface MemberBars {
  sized: SizedMember;
  bars: Reinforcement;
  steel: MemberSteel;
  /** The member has no reinforcement yet, and these are its examples. */
  preview: boolean;
  basis: Basis;
}

// A member has no bars until one is typed or the examples are taken, so a look at its page changes nothing.
export const readBars = cachedBy(
  (job: JobState, basis: Basis, memberId: string): MemberBars => {
    const preview = !findMember(job, memberId)?.reinforcement;
    const shown = preview ? editJob(job, basis, (now) => enterBars(now, memberId, {})) : job;
    const sized = sizeMembers(shown, basis).find(({ member }) => member.id === memberId)!;
    const rules = scheduleRules(shown, basis);
    return { sized, bars: reinforce(sized, rules), steel: readSteel(sized, rules), preview, basis };
  },
  (basis, memberId) => [basis, memberId],
);

/** As much of a member's bars as a component shows. */
export const useBarsPart = <P>(memberId: string, select: (bars: MemberBars) => P): P =>
  useJobPart((job, basis) => select(readBars(job, basis, memberId)));

export const useBars = (memberId: string): MemberBars => useBarsPart(memberId, (bars) => bars);

export function useBarsAfterTyping(memberId: string): MemberBars {
  const { basis } = useOpenJob();
  return readBars(useJobAfterTyping(), basis, memberId);
}
