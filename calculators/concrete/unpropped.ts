import { setMemberEntry } from '@/calculators/job/editMembers';
import type { Doubt } from '@/types/doubt';
import type { JobState } from '@/types/job';
import type { MemberRun } from './readMember';

/** A slab that columns stand under, formed as if on the ground. Beams do not tell: a ground slab has them too. */
export function doubtUnpropped(members: readonly MemberRun[]): Doubt<JobState>[] {
  const onColumns = new Set(
    members.flatMap(({ sized: { member } }) =>
      member.shape === 'column' || member.shape === 'roundColumn' ? (member.entries.slabFrom?.text ?? []) : [],
    ),
  );
  return members
    .filter(({ sized, casting }) => onColumns.has(sized.member.id) && casting.reading.texts.support === 'ground')
    .map(({ sized: { member, name } }) => ({
      caution: 'Check formwork',
      text: `${name} is on columns, but is formed as on the ground, so its soffit is left out.`,
      cure: { label: 'Suspended', apply: (job) => setMemberEntry(job, member.id, 'support', { text: 'suspended' }) },
    }));
}
