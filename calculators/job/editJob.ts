import { numberMarks } from '@/calculators/schedule/numbering';
import type { Basis } from '@/types/basis';
import type { JobState } from '@/types/job';

/** Every edit of a job passes through here, so that the marks it makes are numbered with it. */
export const editJob = (job: JobState, basis: Basis, change: (job: JobState) => JobState): JobState =>
  numberMarks(change(job), basis);
