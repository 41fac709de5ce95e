import { FRESH_BASIS } from '@/calculators/basis';
import { changeOption } from '@/calculators/concrete/changeOption';
import { runPour } from '@/calculators/concrete/runPour';
import { premixBagField } from '@/calculators/concrete/supplies/premix';
import { stepField } from '@/calculators/concrete/supplies/readyMix';
import { emptyMember, freshJob } from '@/calculators/job/freshJob';
import { toBase } from '@/functions/measure/convert';
import type { JobState, Member, Void } from '@/types/job';
import type { Entries, Entry } from '@/types/measure';
import type { ShapeKey } from '@/types/pour';
import { fail, ok } from '@/types/result';
import type { Handlers } from './job';

export interface ConcreteJob {
  members: ({ shape: ShapeKey; deduct?: boolean } & Record<string, unknown>)[];
  mix?: string;
  grade?: string;
  wastagePct?: number;
  bag?: string;
  readyMixStep?: string;
  premixBag?: string;
}

const typed = (texts: Record<string, unknown>): Entries =>
  Object.fromEntries(
    Object.entries(texts).flatMap(([key, text]) => (text === undefined ? [] : [[key, { text: String(text) }]])),
  );

/** "94 lb" as a user enters it: the number in the field, and the unit on its toggle. */
function withUnit(measure: string): Entry {
  const at = measure.lastIndexOf(' ');
  return { text: measure.slice(0, at), unit: measure.slice(at + 1) };
}

const ANSWER_KEYS: Record<string, string> = {
  wet: 'wetM3',
  dry: 'dryM3',
  cement: 'cementM3',
  sand: 'sandM3',
  gravel: 'gravelM3',
  bags: 'bags',
};

/** The job as its screens would hold it. A deducted member is a void of the member before it. */
export function typeConcreteJob({
  members,
  mix,
  grade,
  wastagePct,
  bag,
  readyMixStep,
  premixBag,
}: ConcreteJob): JobState {
  const supply = readyMixStep ? 'readyMix' : premixBag && 'premix';
  const concrete = typed({ mix, wastage: wastagePct });
  if (bag) concrete.bagMass = withUnit(bag);
  if (readyMixStep) concrete[stepField(FRESH_BASIS).key] = withUnit(readyMixStep);
  if (premixBag) concrete[premixBagField(FRESH_BASIS).key] = withUnit(premixBag);
  const owners: Member[] = [];
  const voids: [owner: number, opening: Void][] = [];
  members.forEach(({ shape, deduct, ...texts }, at) => {
    const own = { id: String(at), shape, entries: typed({ ...texts, counted: deduct ? 'all' : undefined }) };
    if (deduct) voids.push([Math.max(0, owners.length - 1), own]);
    else owners.push({ ...emptyMember(own.id), ...own });
  });
  for (const [owner, opening] of voids) owners[owner]?.voids.push(opening);
  const job = { ...freshJob('slab'), members: owners, concrete };
  const choices = typed({ supply, grade: grade ?? (mix ? undefined : '') });
  return Object.entries(choices).reduce((now, [key, entry]) => changeOption(now, FRESH_BASIS, key, entry), job);
}

export const concreteJobs: Handlers = {
  concrete(input: ConcreteJob) {
    const { readyMixStep } = input;
    const { total, problem } = runPour(typeConcreteJob(input), FRESH_BASIS);
    if (!total) return fail(problem!.problem);
    const answer: Record<string, number> = {};
    for (const { key, value } of [total.headline, ...total.stats, ...total.details]) {
      if (key === 'order') answer.orderM3 = toBase(value, withUnit(readyMixStep!).unit === 'yd3' ? 'yd3' : 'm3');
      else if (ANSWER_KEYS[key]) answer[ANSWER_KEYS[key]] = value;
    }
    return ok(answer);
  },
};
