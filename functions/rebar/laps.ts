import type { BarSize } from '@/data/barSizes';
import { roundUp } from '@/functions/measure/rounding';
import { fail, ok, type Result } from '@/types/result';
import { isUnder } from './checks';

export const lapLength = ({ diameter }: BarSize, multiplier: number): number => multiplier * diameter;

/** How many lapped pieces a straight run takes, and their length in all. */
export function spliceRun(run: number, stock: number, lap: number): Result<{ pieces: number; total: number }> {
  if (!isUnder(stock, run)) return ok({ pieces: 1, total: run });
  if (!isUnder(lap, stock)) return fail('The lap must be shorter than the stock bar');
  const pieces = roundUp((run - lap) / (stock - lap));
  return ok({ pieces, total: run + (pieces - 1) * lap });
}
