import { FRESH_BASIS } from '@/calculators/basis';
import { pourOptions, runPour } from '@/calculators/concrete/runPour';
import { premixBagField } from '@/calculators/concrete/supplies/premix';
import { stepField } from '@/calculators/concrete/supplies/readyMix';
import { toBase } from '@/functions/measure/convert';
import type { Entries, Entry } from '@/types/measure';
import type { Member, ShapeKey } from '@/types/pour';
import { fail, ok } from '@/types/result';
import type { Handlers } from './job';

interface ConcreteJob {
  members: ({ shape: ShapeKey; deduct?: boolean } & Record<string, unknown>)[];
  mix?: string;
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

export const concreteJobs: Handlers = {
  concrete({ members, mix, wastagePct, bag, readyMixStep, premixBag }: ConcreteJob) {
    const supply = readyMixStep ? 'readyMix' : premixBag && 'premix';
    const entries = typed({ mix, wastage: wastagePct, supply });
    if (bag) entries.bagMass = withUnit(bag);
    if (readyMixStep) entries[stepField(FRESH_BASIS).key] = withUnit(readyMixStep);
    if (premixBag) entries[premixBagField(FRESH_BASIS).key] = withUnit(premixBag);
    const typedMembers = members.map(({ shape, deduct, ...texts }, at): Member => ({
      id: String(at),
      shape,
      entries: typed({ ...texts, role: deduct ? 'void' : undefined }),
    }));
    const { total, fault } = runPour({ members: typedMembers }, pourOptions({ entries }, FRESH_BASIS));
    if (!total) return fail(fault!.message);
    const answer: Record<string, number> = {};
    for (const { key, value } of [total.headline, ...total.stats, ...total.details]) {
      if (key === 'order') answer.orderM3 = toBase(value, withUnit(readyMixStep!).unit === 'yd3' ? 'yd3' : 'm3');
      else if (ANSWER_KEYS[key]) answer[ANSWER_KEYS[key]] = value;
    }
    return ok(answer);
  },
};
