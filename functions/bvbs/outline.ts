import { roundTo } from '@/functions/measure/rounding';
import { setback } from '@/functions/rebar/bending';
import { CHAIR } from '@/functions/rebar/matchShape';
import type { BarSpec, Bend, Cut } from '@/functions/rebar/types';

/** A straight leg in millimetres, outside, or an arc of an inside radius. `turn` is the bend after it, left being positive. */
export type Stretch = { length: number; turn: number } | { radius: number; angle: number; turn: number };

const mm = (metres: number, decimals = 0): number => roundTo(metres * 1000, decimals);

const degrees = (radians: number): number => roundTo((radians * 180) / Math.PI, 3);

/** A hook is an ordinary leg, and curls to the hand of the nearest bend. */
function bentOutline({ shape }: BarSpec, { path, gauge: { d } }: Cut): Stretch[] {
  const [start, end] = path.hooks;
  const handed = (hook: Bend, beside?: Bend): Bend =>
    shape.link ? hook : { ...hook, turn: hook.turn * (Math.sign(beside?.turn ?? 0) || 1) };
  const legs = path.legs.map(({ length }) => length);
  const bends = [...path.bends];
  if (start) {
    legs.unshift(start.tail + setback(start, d));
    bends.unshift(handed(start, path.bends[0]));
  }
  if (end) {
    legs.push(end.tail + setback(end, d));
    bends.push(handed(end, path.bends.at(-1)));
  }
  return legs.flatMap((length, at): Stretch[] => {
    const arcs = [bends[at - 1], bends[at]].filter((bend) => bend?.wide);
    // A leg stops where an arc starts, which in a loop of odd width is at half a millimetre.
    const straight = mm(
      arcs.reduce((left, arc) => left - setback(arc, d), length),
      arcs.length ? 1 : 0,
    );
    const bend = bends[at];
    if (!bend?.wide) return [{ length: straight, turn: roundTo(bend?.turn ?? 0, 2) }];
    return [
      { length: straight, turn: 0 },
      { radius: mm(bend.radius, 1), angle: bend.turn, turn: 0 },
    ];
  });
}

function curvedOutline({ shape, sizes: { A, B, R } }: BarSpec, { path, gauge: { d } }: Cut): Stretch[] {
  if (shape.form === 'ring')
    return [{ radius: mm(A / 2 - d, 1), angle: degrees(2 * Math.PI + (2 * B) / (A - d)), turn: 0 }];
  const [start, end] = path.hooks.map((hook) => hook && { length: mm(hook.tail + setback(hook, d)), turn: hook.turn });
  const arc = { radius: mm(R, 1), angle: degrees(A / (R + d / 2)), turn: end?.turn ?? 0 };
  return [...(start ? [start] : []), arc, ...(end ? [{ ...end, turn: 0 }] : [])];
}

/** A flat bar as a bending machine takes it. A helix, a chair and a bare length have no outline. */
export function outlineOf(spec: BarSpec, cut: Cut): Stretch[] | undefined {
  const { form, code } = spec.shape;
  if (form === 'bare' || form === 'helix' || code === CHAIR) return undefined;
  return form === 'bent' ? bentOutline(spec, cut) : curvedOutline(spec, cut);
}

/** Whether two outlines are one bar, in either hand, to within the rounding of their figures. */
export function isSameOutline(ours: readonly Stretch[], theirs: readonly Stretch[]): boolean {
  const near = (a: number, b: number, within: number): boolean => Math.abs(a - b) <= within;
  const inHand = (hand: number): boolean =>
    ours.every((one, at) => {
      const other = theirs[at];
      if (!near(one.turn, hand * other.turn, 0.06)) return false;
      if ('length' in one) return 'length' in other && near(one.length, other.length, 1);
      return 'radius' in other && near(one.radius, other.radius, 0.5) && near(one.angle, hand * other.angle, 0.06);
    });
  return ours.length === theirs.length && (inHand(1) || inHand(-1));
}
