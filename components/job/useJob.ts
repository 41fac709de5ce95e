import { createContext, use } from 'react';
import { pourTitle } from '@/calculators/concrete/takeoff';
import { readJob } from '@/calculators/job/readJob';
import { sizeMembers, type MemberReading } from '@/calculators/job/sizeMembers';
import { SCHEDULE } from '@/calculators/schedule/tile';
import { useSourceAfterTyping } from '@/hooks/useAfterTyping';
import { useSource, useSourcePart } from '@/hooks/useSource';
import type { Source } from '@/stores/source';
import type { Basis } from '@/types/basis';
import type { JobState } from '@/types/job';
import type { JobProps } from './pages';

/** All of an open job that a key leaves as it is. */
export interface OpenJob extends Omit<JobProps, 'job' | 'heading'> {
  typed: Source<JobState>;
  place: Omit<JobProps['heading'], 'title'>;
}

export const JobContext = createContext<OpenJob | undefined>(undefined);

export const useOpenJob = (): OpenJob => use(JobContext)!;

export function propsOf({ typed: _typed, place, ...own }: OpenJob, job: JobState): JobProps {
  const { pour } = readJob(job, own.basis);
  const title = own.saved?.title ?? (pour ? pourTitle(pour) : SCHEDULE.title);
  return { ...own, job, heading: { ...place, title } };
}

/** The whole job, for a view or a page that every edit draws. */
export function useJob(): JobProps {
  const open = useOpenJob();
  return propsOf(open, useSource(open.typed));
}

/** As much of the job as a component shows. It is drawn only when that changes. */
export function useJobPart<P>(select: (job: JobState, basis: Basis) => P): P {
  const { typed, basis } = useOpenJob();
  return useSourcePart(typed, (job) => select(job, basis));
}

export const useJobAfterTyping = (): JobState => useSourceAfterTyping(useOpenJob().typed);

export const sizeMember = (job: JobState, basis: Basis, memberId: string): MemberReading =>
  sizeMembers(job, basis).find(({ member }) => member.id === memberId)!;

export const useMember = (memberId: string): MemberReading =>
  useJobPart((job, basis) => sizeMember(job, basis, memberId));
