import { createContext, use } from 'react';
import { sizeMembers, type MemberReading } from '@/calculators/job/sizeMembers';
import type { JobProps } from './pages';

/** Carries the job past the screen's frame and its scroll view, so that a key draws neither. */
export const JobContext = createContext<JobProps | undefined>(undefined);

export const useJob = (): JobProps => use(JobContext)!;

export function useMember(memberId: string): MemberReading {
  const { job, basis } = useJob();
  return sizeMembers(job, basis).find(({ member }) => member.id === memberId)!;
}
