import { inSystem } from '@/calculators/basis';
import { switchSystem } from '@/calculators/fields/entries';
import { switchReinforcement } from '@/calculators/members/reinforce';
import { keepStock } from '@/calculators/schedule/forms';
import type { Basis } from '@/types/basis';
import type { JobState } from '@/types/job';
import type { UnitSystem } from '@/types/measure';
import { mapMemberForms } from './forms';
import { sizeMembers } from './sizeMembers';

/** Puts a job in the other unit system. Every member, void and bar keeps its physical size. */
export function switchJob(job: JobState, basis: Basis, system: UnitSystem): JobState {
  const from = inSystem(basis, job.system);
  if (from.unitSystem === system) return job;
  const sized = sizeMembers(job, from);
  const { members } = mapMemberForms(job, from, (_, fields, entries) => switchSystem(fields, entries, from, system));
  return {
    ...keepStock(job, from),
    system,
    members: members.map((member, at) => {
      const reinforcement = switchReinforcement(sized[at], from, system);
      return reinforcement ? { ...member, reinforcement } : member;
    }),
  };
}
