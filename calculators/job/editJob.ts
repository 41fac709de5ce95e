import { numberMarks } from '@/calculators/schedule/numbering';
import type { Basis } from '@/types/basis';
import type { JobState } from '@/types/job';
import { keepNames } from './memberNames';

/** Every edit of a job passes through here, so that members keep their names and new marks are numbered. */
export const editJob = (job: JobState, basis: Basis, change: (job: JobState) => JobState): JobState =>
  numberMarks(keepNames(job, change(job)), basis);
