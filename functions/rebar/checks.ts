import { fail, type Failure } from '@/types/result';
import { bendsAsLink, radians, setback, shortestEndLeg, shortestInnerLeg } from './bending';
import type { BarPath, BarSpec, Bend, Gauge } from './types';

/** Writes a length for a message. */
export type ShowLength = (metres: number) => string;

/** Allows for floating-point dust, so that a leg of exactly the least size passes. */
export const isUnder = (length: number, least: number): boolean => length < least - 1e-9;

const tooSmall = (key: string, least: number, why: string, show: ShowLength): Failure =>
  fail(`${key} must be at least ${show(least)} ${why}`, key);

const hardToBend = (key: string, least: number, show: ShowLength): string =>
  `${key} is under ${show(least)}: hard to bend`;

/** The bend or hook at the start of a leg. One place past the last leg, it is the hook at the bar's end. */
const bendBefore = ({ bends, hooks }: BarPath, leg: number): Bend | undefined =>
  leg === 0 ? hooks[0] : leg > bends.length ? hooks[1] : bends[leg - 1];

function checkCurve({ shape, sizes }: BarSpec, { d, r }: Gauge, show: ShowLength): Failure | undefined {
  const { A, B, R } = sizes;
  if (shape.form === 'arc') {
    if (isUnder(R, r)) return tooSmall('R', r, 'for this bar to bend', show);
    return A > 2 * Math.PI * (R + d) ? fail('A is more than a full circle. Use a ring or a helix.', 'A') : undefined;
  }
  if (isUnder(A, 2 * (r + d))) return tooSmall('A', 2 * (r + d), 'for this bar to bend', show);
  if (shape.form === 'helix' && isUnder(B, d)) return tooSmall('B', d, 'or the turns overlap', show);
  return undefined;
}

/** A tapered link's base is its top plus the run of its slope, measured to the corner or to the outside of the curve. */
function checkTaper({ sizes: { A, B, C, D } }: BarSpec, path: BarPath, gauge: Gauge, show: ShowLength): Failure | void {
  const base = C + Math.sqrt(Math.max(0, D * D - B * B));
  const sharpest = Math.max(...path.bends.map(({ turn }) => turn));
  const cutOff = (gauge.r + gauge.d) * (Math.tan(radians(sharpest) / 2) - 1);
  if (A > base + 0.025 || A < base - cutOff - 0.025)
    return fail(`The sides do not close: with these B, C and D, A is ${show(base)}`, 'A');
}

/** Why a bar cannot exist, if it cannot. */
export function checkGeometry(spec: BarSpec, path: BarPath, gauge: Gauge, show: ShowLength): Failure | undefined {
  const { shape, sizes } = spec;
  const { d, r } = gauge;
  if (shape.form !== 'bent') return checkCurve(spec, gauge, show);
  for (const { slope, width, radius } of shape.turns) {
    if (slope && isUnder(sizes[slope.leg], sizes[slope.rise]))
      return fail(`${slope.rise} is the rise of ${slope.leg}, so it cannot be more than ${slope.leg}`, slope.rise);
    if (width && isUnder(sizes[width], 2 * (r + d))) return tooSmall(width, 2 * (r + d), 'for this bar to bend', show);
    if (radius && isUnder(sizes[radius], r)) return tooSmall(radius, r, 'for this bar to bend', show);
  }
  const start = path.hooks[0];
  if (start?.key && isUnder(start.tail, 0)) return tooSmall(start.key, start.radius + d, 'to hold its bend', show);
  for (let at = 0; at < path.legs.length; at++) {
    const { key, length } = path.legs[at];
    const before = bendBefore(path, at);
    const after = bendBefore(path, at + 1);
    const least = (before ? setback(before, d) : 0) + (after ? setback(after, d) : 0);
    if (isUnder(length, least)) return tooSmall(key, least, `to hold its bend${before && after ? 's' : ''}`, show);
  }
  return (shape.code === '56' && checkTaper(spec, path, gauge, show)) || undefined;
}

/** The legs that can exist but are hard to bend. A standard hook is never one. */
export function flagHardLegs(spec: BarSpec, path: BarPath, gauge: Gauge, show: ShowLength): string[] {
  const { size, sizes } = spec;
  const flags: string[] = [];
  const leastByBends = [0, shortestEndLeg(size, gauge, bendsAsLink(spec)), shortestInnerLeg(size, gauge)];
  for (let at = 0; at < path.legs.length; at++) {
    const { key, length } = path.legs[at];
    const least = leastByBends[(bendBefore(path, at)?.turn ? 1 : 0) + (bendBefore(path, at + 1)?.turn ? 1 : 0)];
    if (isUnder(length, least)) flags.push(hardToBend(key, least, show));
  }
  const hookKey = path.hooks[0]?.key;
  if (hookKey && isUnder(sizes[hookKey], leastByBends[1])) flags.push(hardToBend(hookKey, leastByBends[1], show));
  return flags.length > 1 ? [...new Set(flags)] : flags;
}
