import type { BarSize } from '@/data/barSizes';
import { UNITS } from '@/data/units';
import type { BarSpec, Bend, Gauge, Hook, Method } from './types';

const INCH = UNITS.in.factor;

export const radians = (degrees: number): number => (Math.abs(degrees) * Math.PI) / 180;

export const bendsAsLink = ({ shape, asLink }: Pick<BarSpec, 'shape' | 'asLink'>): boolean =>
  Boolean(shape.link || asLink);

export function gaugeOf(spec: Pick<BarSpec, 'size' | 'shape' | 'asLink'>, method: Method): Gauge {
  const { size } = spec;
  const d = method === 'exact' ? size.trueDiameter : size.diameter;
  return { d, r: d * (bendsAsLink(spec) ? size.linkBendRatio : size.bendRatio) };
}

/** How much of a leg its bend takes up. Past 90°, legs are measured to the outside of the curve. */
export const setback = ({ turn, radius }: Pick<Bend, 'turn' | 'radius'>, d: number): number =>
  (radius + d) * Math.tan(radians(Math.min(90, Math.abs(turn))) / 2);

const curveLength = ({ turn, radius }: Bend, d: number): number => radians(turn) * (radius + d / 2);

export const exactDeduction = (bend: Bend, d: number): number => 2 * setback(bend, d) - curveLength(bend, d);

/** The site rule deducts one diameter for each 45°, and covers ordinary bends up to a right angle. */
export const siteDeduction = (bend: Bend, d: number): number =>
  bend.wide || Math.abs(bend.turn) > 90 ? exactDeduction(bend, d) : (Math.abs(bend.turn) / 45) * d;

/** What a hook adds to its leg. It holds the hook's curve, so nothing is deducted for that bend. */
export const exactAllowance = (hook: Hook, d: number): number => curveLength(hook, d) - setback(hook, d) + hook.tail;

export function standardTail(size: BarSize, d: number, turn: number, link: boolean): number {
  const metric = size.system === 'metric';
  if (link && metric) return Math.max(10 * d, 0.075);
  if (turn === 90 && (!link || size.number >= 6)) return 12 * d;
  if (turn === 180 && !link) return metric ? 4 * d : Math.max(4 * d, 2.5 * INCH);
  return Math.max(6 * d, metric ? 0.075 : 3 * INCH);
}

/** BS 8666's P: the shortest end leg that a bending machine can hold. */
export const shortestEndLeg = (size: BarSize, { d, r }: Gauge, link: boolean): number =>
  (link ? size.linkEndLeg : size.endLeg) ?? Math.max((link ? 10 : 5) * d, 0.09) + r + d;

export const shortestInnerLeg = (size: BarSize, { d }: Gauge): number => (size.diameter > 0.016 ? 13 : 10) * d;
