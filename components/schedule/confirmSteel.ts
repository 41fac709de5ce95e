import { findSizeDoubts } from '@/calculators/job/memberDoubts';
import { sizeMembers } from '@/calculators/job/sizeMembers';
import { findSteelDoubts } from '@/calculators/schedule/doubts';
import { readSchedule } from '@/calculators/schedule/readSchedule';
import type { JobProps } from '@/components/job/pages';
import { confirmDoubts } from '@/components/saving/confirmDoubts';

/** Asks about whatever is unlikely in a job's steel before it is sent. False if the user goes back to it. */
export function confirmSteel({ job, basis, update }: JobProps, memberIds?: readonly string[]): Promise<boolean> {
  const { members, rules } = readSchedule(job, basis);
  const sent = members.filter(({ id }) => memberIds?.includes(id) ?? true);
  const ids = new Set(sent.map(({ id }) => id));
  const sizes = sizeMembers(job, basis).filter(({ member }) => ids.has(member.id));
  return confirmDoubts([...sizes.flatMap(findSizeDoubts), ...findSteelDoubts(job, sent, rules)], update);
}
