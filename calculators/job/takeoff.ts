import { isSolved } from '@/calculators/concrete/runPour';
import { pourTakeoff } from '@/calculators/concrete/takeoff';
import type { SteelOrder } from '@/calculators/cutting/order';
import { hasSteel } from '@/calculators/schedule/readSteel';
import { steelTakeoff } from '@/calculators/schedule/takeoff';
import type { Basis } from '@/types/basis';
import type { JobState } from '@/types/job';
import { fail, ok, type Result } from '@/types/result';
import type { Takeoff } from '@/types/takeoff';
import { findSizeDoubts } from './memberDoubts';
import { readJob } from './readJob';
import { sizeMembers } from './sizeMembers';

type JobTakeoff = Takeoff<JobState>;

/** Each way of billing the steel also holds the concrete's lines. */
const join = (concrete: JobTakeoff, steel: JobTakeoff): JobTakeoff => ({
  ...steel,
  title: concrete.title,
  summary: `${concrete.summary} · Steel ${steel.summary}`,
  inputs: { ...concrete.inputs, steelWastage: steel.inputs.wastage },
  outputs: { ...concrete.outputs, ...steel.outputs },
  measures: { ...concrete.measures, ...steel.measures },
  doubts: [...(concrete.doubts ?? []), ...(steel.doubts ?? [])],
  billings: steel.billings.map((billing) => ({
    ...billing,
    lines: [...concrete.billings[0].lines, ...billing.lines],
  })),
});

/** A job's concrete and steel as one result. With its cutting `plan`, the steel can also be billed as bars to buy. */
export function jobTakeoff(job: JobState, basis: Basis, plan?: SteelOrder): Result<JobTakeoff> {
  const { pour, steel, problem } = readJob(job, basis);
  if (problem) return fail(problem.problem);
  const concrete = pour && isSolved(pour) ? pourTakeoff(pour, job) : undefined;
  if (!steel) return ok(concrete!);
  const bars = steelTakeoff(job, basis, plan);
  if (!bars.ok) return bars;
  if (concrete) return ok(join(concrete, bars.value));
  const sizeDoubts = sizeMembers(job, basis).flatMap((sized) => (hasSteel(sized.member) ? findSizeDoubts(sized) : []));
  return ok({ ...bars.value, doubts: [...sizeDoubts, ...(bars.value.doubts ?? [])] });
}
