import { sum } from '@/functions/measure/arithmetic';
import { roundTo, roundUp } from '@/functions/measure/rounding';
import { fail, ok, type Result } from '@/types/result';
import { exactAllowance, exactDeduction, gaugeOf, siteDeduction } from './bending';
import { geometryFault, hardLegs, type ShowLength } from './checks';
import { bsFormula, curveFormula, withBsHook } from './formulas';
import { pathOf } from './path';
import type { BarSpec, Cut, Method } from './types';

export const BS_STEP = 0.025;

/** The length to cut, rounded up to `step` where there is one, and the legs that are hard to bend. */
export function cutBar(
  typed: BarSpec,
  { method, step }: { method: Method; step: number },
  show: ShowLength,
): Result<{ cut: Cut; flags: string[] }> {
  const byBs = method === 'bs8666';
  if (byBs && typed.size.system !== 'metric')
    return fail('BS 8666 covers metric bars only. Choose a metric size or another method.', 'size');
  const gauge = gaugeOf(typed, method);
  const { d } = gauge;
  const spec = byBs ? withBsHook(typed, gauge) : typed;
  const path = pathOf(spec, gauge);
  const fault = geometryFault(spec, path, gauge, show);
  if (fault) return fault;

  const formula = byBs ? bsFormula(spec, gauge) : curveFormula(spec, gauge);
  const legs = curveFormula(spec, gauge)?.length ?? sum(path.legs.map(({ length }) => length));
  const deductions = path.bends.map((bend) => (method === 'site' ? siteDeduction : exactDeduction)(bend, d));
  const allowances = path.hooks.map((hook, end) => {
    // A link's formula holds its hooks already.
    if (!hook || (byBs && spec.shape.link)) return 0;
    const exact = exactAllowance(hook, d);
    return method === 'site' ? (spec.allowances[end] || roundTo(exact / d, 0)) * d : exact;
  });
  const unrounded = (formula?.length ?? legs - sum(deductions)) + sum(allowances);
  if (!(unrounded > 0)) return fail('The bends take up more than the legs give, so there is nothing to cut');

  const rounding = byBs ? BS_STEP : step;
  const length = rounding ? roundUp(unrounded, rounding) : unrounded;
  const cut = { path, gauge, legs, deductions, allowances, formula, unrounded, length };
  return ok({ cut, flags: hardLegs(spec, path, gauge, show) });
}
