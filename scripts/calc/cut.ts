import { sizeJobs } from '@/calculators/cutting/lists';
import { BAR_SIZES } from '@/data/barSizes';
import type { Piece } from '@/functions/cutting/problem';
import { Solver } from '@/functions/cutting/solver';
import { fail, ok } from '@/types/result';
import type { Handlers } from './job';

const isWhole = (value: number): boolean => Number.isSafeInteger(value) && value > 0;

export const cutJobs: Handlers = {
  /** The job's unit is taken as a millimetre. It runs the long search. */
  cut({ stock, pieces }: { stock: number; pieces: Piece[] }) {
    if (![stock, ...pieces.flatMap(({ length, count }) => [length, count])].every(isWhole))
      return fail('Lengths and counts must be whole numbers from 1');
    const marks = pieces.map(({ length, count }, at) => {
      const mark = String(at + 1);
      return { id: mark, mark, size: BAR_SIZES.metric[0], cutLength: length / 1000, count };
    });
    const bar = { length: stock / 1000, label: `${stock} mm`, sawCut: 0, effort: 'long' } as const;
    const jobs = sizeJobs(marks, bar, { unitSystem: 'metric', decimalMark: '.' });
    if (!jobs.ok) return jobs;
    const [job] = jobs.value;
    return ok(job ? new Solver(job.stockUnits, job.pieces, bar.effort).finish() : { patterns: [] });
  },
};
