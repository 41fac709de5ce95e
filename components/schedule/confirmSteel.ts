import { findScheduleDoubts } from '@/calculators/schedule/doubts';
import type { JobProps } from '@/components/job/pages';
import { confirmDoubts } from '@/components/saving/confirmDoubts';

/** Asks about whatever is unlikely in a job's steel before it is sent. False if the user goes back to it. */
export const confirmSteel = ({ job, basis, update }: JobProps, memberIds?: readonly string[]): Promise<boolean> =>
  confirmDoubts(findScheduleDoubts(job, basis, memberIds), update);
