import { FRESH_BASIS } from '@/calculators/basis';
import { planCutting } from '@/calculators/cutting/plan';
import type { Piece } from '@/functions/cutting/problem';
import { ok } from '@/types/result';
import type { Handlers } from './job';
import { typeSchedule } from './schedule';

export const cutJobs: Handlers = {
  /** The job's unit is taken as a millimetre, and its pieces as bars that may not be lapped. */
  cut({ stock, pieces, effort }: { stock: number; pieces: Piece[]; effort?: string }) {
    const marks = pieces.map(({ length, count }) => ({ A: `${length} mm`, each: count, overStock: 'whole' }));
    const job = typeSchedule({ stock: `${stock} mm`, search: effort }, marks);
    const order = job.ok ? planCutting(job.value, FRESH_BASIS) : job;
    if (!order.ok) return order;
    const [{ patterns, bars, bound }] = order.value.sizes;
    return ok({
      patterns: patterns.map(({ repeat, cuts }) => ({
        repeat,
        lengths: cuts.flatMap(({ length, copies }) => Array<number>(copies).fill(Math.round(length * 1000))),
      })),
      bars,
      bound,
    });
  },
};
