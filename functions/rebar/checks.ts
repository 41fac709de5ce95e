import { fail, type Failure } from '@/types/result';
import { bendsAsLink, radians, setback, shortestEndLeg, shortestInnerLeg } from './bending';
import type { BarPath, BarSpec, Gauge } from './types';

/** Writes a length for a message. */
export type ShowLength = (metres: number) => string;

/** Allows for floating-point dust, so that a leg of exactly the least size passes. */
export const isUnder = (length: number, least: number): boolean => length < least - 1e-9;

const tooSmall = (key: string, least: number, why: string, show: ShowLength): Failure =>
  fail(`${key} must be at least ${show(least)} ${why}`, key);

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
  const [start, end] = path.hooks;
  if (start?.key && isUnder(start.tail, 0)) return tooSmall(start.key, start.radius + d, 'to hold its bend', show);
  const bends = [start, ...path.bends, end];
  for (const [at, { key, length }] of path.legs.entries()) {
    const own = [bends[at], bends[at + 1]].flatMap((bend) => bend ?? []);
    const least = own.reduce((sum, bend) => sum + setback(bend, d), 0);
    if (isUnder(length, least)) return tooSmall(key, least, `to hold its bend${own.length > 1 ? 's' : ''}`, show);
  }
  return (shape.code === '56' && checkTaper(spec, path, gauge, show)) || undefined;
}

/** The legs that can exist but are hard to bend. A standard hook is never one. */
export function flagHardLegs(spec: BarSpec, path: BarPath, gauge: Gauge, show: ShowLength): string[] {
  const { size, sizes } = spec;
  const flags = new Set<string>();
  const endLeg = shortestEndLeg(size, gauge, bendsAsLink(spec));
  const check = (key: string, length: number, bends: number): void => {
    const least = [0, endLeg, shortestInnerLeg(size, gauge)][bends];
    if (isUnder(length, least)) flags.add(`${key} is under ${show(least)}: hard to bend`);
  };
  const [start, end] = path.hooks;
  const bends = [start, ...path.bends, end];
  path.legs.forEach(({ key, length }, at) =>
    check(key, length, [bends[at], bends[at + 1]].filter((bend) => bend?.turn).length),
  );
  if (start?.key) check(start.key, sizes[start.key], 1);
  return [...flags];
}
