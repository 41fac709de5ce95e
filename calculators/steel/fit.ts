import { shortText } from '@/calculators/fields/labels';
import { NEVER_LAPPED } from '@/data/lapsAndCovers';
import type { BarSize } from '@/data/barSizes';
import { counted } from '@/functions/measure/format';
import { GRAIN, roundDownTo } from '@/functions/rebar/grain';
import { fitInRow, type BarRow, type Fit } from '@/functions/rebar/spacing';
import type { Basis } from '@/types/basis';
import { fail, ok, type Result } from '@/types/result';

/** Refuses bars that stand too close, with the gap, the minimum and how many would fit. */
export function checkFit<F extends Fit>(fit: F, field: string, basis: Basis): Result<F> {
  if (fit.fits) return ok(fit);
  const { gap, minimum, most } = fit;
  // Rounded down, so that a gap just short of the minimum does not read as equal to it.
  const shown = roundDownTo(gap, basis.unitSystem === 'metric' ? GRAIN.metric / 10 : GRAIN.imperial);
  const room = most ? `There is room for ${counted(most, 'bar', basis.decimalMark)}` : 'There is no room for them';
  const reason =
    shown > 0 ? `the clear gap is ${shortText(shown, basis)} and the minimum` : 'they leave no gap, and the minimum';
  return fail(`The bars do not fit: ${reason} is ${shortText(minimum, basis)}. ${room}.`, field);
}

export const checkRow = (row: BarRow, field: string, basis: Basis): Result<Fit> =>
  row.count < 2 ? fail('Enter at least 2 bars', field) : checkFit(fitInRow(row), field, basis);

export const lapWarning = ({ id }: BarSize): string | undefined =>
  NEVER_LAPPED.includes(id) ? `ACI allows no tension lap in ${id} bars. They take couplers or welds.` : undefined;
