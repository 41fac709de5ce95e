import { sum } from '@/functions/measure/arithmetic';
import { roundTo, roundUp } from '@/functions/measure/rounding';
import { fail, ok, type Result } from '@/types/result';
import { bendsAsLink, exactAllowance, exactDeduction, gaugeOf, shortestEndLeg, siteDeduction } from './bending';
import { checkGeometry, flagHardLegs, isUnder, type ShowLength } from './checks';
import { bsFormula, curveFormula, withBsHook } from './formulas';
import { pathOf } from './path';
import type { BarSpec, Cut, Hook, Method } from './types';

export const BS_STEP = 0.025;

const SHORT_TAIL = 'The hook allowance leaves a short tail: hard to bend';

interface Allowed {
  hook?: Hook;
  allowance: number;
  /** The user's allowance is less than the standard one. */
  scant?: boolean;
}

/** The site rule allows whole diameters, or the user's own, so the tail is what that leaves past the curve. */
function allowBySiteRule(hook: Hook, own: number, d: number): Allowed {
  const exact = exactAllowance(hook, d);
  const standard = roundTo(exact / d, 0);
  const allowance = (own || standard) * d;
  const left = hook.tail + allowance - exact;
  const tail = own > standard ? left : Math.min(left, hook.tail);
  return { hook: hook.key ? hook : { ...hook, tail }, allowance, scant: own > 0 && own < standard };
}

/** The length to cut, rounded up to `step` where there is one, and the legs that are hard to bend. */
export function cutBar(
  typed: BarSpec,
  { method, step }: { method: Method; step: number },
  show: ShowLength,
): Result<{ cut: Cut; flags: string[] }> {
  const byBs = method === 'bs8666';
  const gauge = gaugeOf(typed, method);
  const { d, r } = gauge;
  const spec = byBs ? withBsHook(typed, gauge) : typed;
  const { shape, size, sizes } = spec;
  const path = pathOf(spec, gauge);
  if (shape.form === 'bare') {
    const length = sizes.A;
    return ok({
      cut: { path, gauge, legs: length, deductions: [], allowances: [], unrounded: length, length },
      flags: [],
    });
  }
  if (byBs && size.system !== 'metric')
    return fail('BS 8666 covers metric bars only. Choose a metric size or another method.', 'size');
  const impossible = checkGeometry(spec, path, gauge, show);
  if (impossible) return impossible;

  const curve = curveFormula(spec, gauge);
  const formula = byBs ? bsFormula(spec, gauge) : curve;
  const legs = curve?.length ?? sum(path.legs.map(({ length }) => length));
  const deductions = path.bends.map((bend) => (method === 'site' ? siteDeduction : exactDeduction)(bend, d));
  const ends = path.hooks.map((hook, end): Allowed => {
    // A link's formula holds its hooks already.
    if (!hook || (byBs && shape.link)) return { hook, allowance: 0 };
    return method === 'site'
      ? allowBySiteRule(hook, spec.allowances[end], d)
      : { hook, allowance: exactAllowance(hook, d) };
  });
  const flags = flagHardLegs(spec, path, gauge, show);
  for (let end = 0; end < ends.length; end++) {
    const { hook, scant } = ends[end];
    if (!hook || !scant) continue;
    if (isUnder(hook.tail, 0))
      return fail(
        `The hook’s curve alone takes ${show(exactAllowance({ ...hook, tail: 0 }, d))}. Allow more.`,
        shape.link ? 'allowance' : ['allowanceStart', 'allowanceEnd'][end],
      );
    if (isUnder(hook.tail + r + d, shortestEndLeg(size, gauge, bendsAsLink(spec))) && !flags.includes(SHORT_TAIL))
      flags.push(SHORT_TAIL);
  }
  const allowances = ends.map(({ allowance }) => allowance);
  const unrounded = (formula?.length ?? legs - sum(deductions)) + sum(allowances);
  if (!(unrounded > 0)) return fail('The bends take up more than the legs give, so there is nothing to cut');

  const rounding = byBs ? BS_STEP : step;
  const length = rounding ? roundUp(unrounded, rounding) : unrounded;
  const bent = { ...path, hooks: [ends[0].hook, ends[1].hook] as const };
  return ok({
    cut: { path: bent, gauge, legs, deductions, allowances, formula, unrounded, length },
    flags,
  });
}
