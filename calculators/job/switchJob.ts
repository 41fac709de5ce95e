import { inSystem } from '@/calculators/basis';
import { switchSystem } from '@/calculators/fields/entries';
import { keepStock } from '@/calculators/schedule/forms';
import type { Basis } from '@/types/basis';
import type { JobState } from '@/types/job';
import type { UnitSystem } from '@/types/measure';
import { mapMemberForms } from './forms';

/** Puts a job in the other unit system. Every member, void and bar keeps its physical size. */
export function switchJob(job: JobState, basis: Basis, system: UnitSystem): JobState {
  const from = inSystem(basis, job.system);
  if (from.unitSystem === system) return job;
  const switched = mapMemberForms(keepStock(job, from), from, (id, fields, entries) =>
    // Bars are work even while they stand at their defaults.
    switchSystem(fields, entries, from, system, id.startsWith('bars:') || undefined),
  );
  return { ...switched, system };
}
