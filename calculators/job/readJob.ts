import { runPour, type PourRun } from '@/calculators/concrete/runPour';
import { readSchedule, type Schedule } from '@/calculators/schedule/readSchedule';
import { hasSteel } from '@/calculators/schedule/readSteel';
import type { Basis } from '@/types/basis';
import type { JobState } from '@/types/job';
import type { JobProblem } from './types';

/** A job has concrete, steel or both. It can be saved once neither has a problem. */
export interface JobRun {
  pour?: PourRun;
  steel?: Schedule;
  problem?: JobProblem;
}

function findSteelProblem({ problem, isError, problemAt, members }: Schedule): JobProblem | undefined {
  if (!problem) return undefined;
  const member = members.find(({ id }) => id === problemAt?.memberId);
  const inSizes = member?.problem !== undefined && member.problemIn === 'member';
  return { problem, isError, ...problemAt, inSteel: !inSizes };
}

export function readJob(job: JobState, basis: Basis): JobRun {
  const steel = job.steelOnly || job.members.some(hasSteel) ? readSchedule(job, basis) : undefined;
  const withConcrete = !job.steelOnly && (!steel || job.members.some(({ shape }) => shape));
  const pour = withConcrete ? runPour(job, basis) : undefined;
  return { pour, steel, problem: pour?.problem ?? (steel && findSteelProblem(steel)) };
}
