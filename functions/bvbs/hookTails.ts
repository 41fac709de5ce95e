import { roundTo } from '@/functions/measure/rounding';
import { exactAllowance } from '@/functions/rebar/bending';
import type { Gauge } from '@/functions/rebar/types';

/** The site rule's allowance, in diameters, that leaves a hook this tail. The tail is known to `within`. */
export function allowanceFor(turn: number, tail: number, { d, r }: Gauge, within: number): number {
  const allowance = exactAllowance({ turn, tail, radius: r, wide: false }, d);
  const whole = roundTo(allowance / d, 0);
  return Math.abs(whole * d - allowance) <= within ? whole : roundTo(allowance / d, 2);
}
