// An outline has no shape code and no hooks. Each bar that it could be is cut, and kept if it has the same outline.
import type { BarSize } from '@/data/barSizes';
import { findShape, FREE_SHAPE, SHAPE_CODES } from '@/data/shapeCodes';
import { roundTo } from '@/functions/measure/rounding';
import { exactAllowance, gaugeOf, radians, setback } from '@/functions/rebar/bending';
import { cutBar } from '@/functions/rebar/cutLength';
import { matchShape, type Corner } from '@/functions/rebar/matchShape';
import { linkHookKey } from '@/functions/rebar/path';
import type { BarSpec, Gauge, Method } from '@/functions/rebar/types';
import { isSameOutline, outlineOf, type Stretch } from './outline';
import type { BvbsRecord } from './records';

type Shaped = Pick<BarSpec, 'shape' | 'sizes'>;

const LINKS = SHAPE_CODES.filter(({ link, form }) => link && form === 'bent');
const HOOK_TURNS = [90, 135, 180];
const MM = 0.001;
/** In diameters. Anything longer is a leg. */
const LONGEST_ALLOWANCE = 40;
const NONE = [0, 0] as const;

const metres = (mm: number): number => roundTo(mm * MM, 4);

function curveOf({ radius, angle }: { radius: number; angle: number }, d: number): Shaped {
  const R = metres(radius);
  const along = (turn: number): number => roundTo(radians(turn) * (R + d / 2), 3);
  return Math.abs(angle) > 360
    ? { shape: findShape('75')!, sizes: { A: roundTo(2 * (R + d), 4), B: along(Math.abs(angle) - 360) } }
    : { shape: findShape('67')!, sizes: { A: along(angle), R } };
}

/** The shapes that a run of stretches could be: a link, a shape code, then code 99. */
function shapesOf(body: readonly Stretch[], d: number, mayBeLink: boolean): Shaped[] {
  if (body.length === 1 && 'radius' in body[0]) return [curveOf(body[0], d)];
  const legs: number[] = [];
  const corners: Corner[] = [];
  let lead = 0;
  for (const one of body) {
    if ('length' in one) {
      legs.push(one.length * MM + lead);
      corners.push({ degrees: one.turn });
      lead = 0;
    } else {
      if (legs.length === 0) return [];
      const radius = metres(one.radius);
      const loop = Math.abs(one.angle) === 180;
      lead = setback({ turn: one.angle, radius }, d);
      legs[legs.length - 1] += lead;
      corners[corners.length - 1] = {
        degrees: one.angle,
        ...(loop ? { width: roundTo(2 * (radius + d), 4) } : { radius }),
      };
    }
  }
  const sizes = legs.map((leg) => roundTo(leg / MM, 1) * MM);
  const among = (shapes?: typeof LINKS): Shaped => matchShape(sizes, corners.slice(0, -1), MM, shapes);
  const link = mayBeLink && legs.length > 3 ? among(LINKS) : undefined;
  const hookKey = link && linkHookKey(link.shape);
  const { [hookKey ?? '']: _, ...unhooked } = link?.sizes ?? {};
  const open = among();
  return [
    ...(link && hookKey ? [{ ...link, sizes: unhooked }, link] : []),
    open,
    ...(open.shape.code === FREE_SHAPE.code || legs.length === 1 ? [] : [among([])]),
  ];
}

/** The site rule's allowance, in diameters, that leaves a hook this tail. */
function allowanceFor(turn: number, tail: number, { d, r }: Gauge): number {
  const allowance = exactAllowance({ turn, tail, radius: r, wide: false }, d);
  const whole = roundTo(allowance / d, 0);
  return Math.abs(whole * d - allowance) <= 0.6 * MM ? whole : roundTo(allowance / d, 2);
}

function* candidates({ outline = [], mandrel }: BvbsRecord, size: BarSize, method: Method): Generator<BarSpec> {
  const tips = [outline[0], outline.at(-1)!].map((tip) => ('length' in tip ? tip.length * MM : 0));
  const turns = [outline[0].turn, outline.at(-2)?.turn ?? 0].map(Math.abs);
  const [starts, ends] = turns.map((turn, end) => (tips[end] && HOOK_TURNS.includes(turn) ? [turn, 0] : [0]));
  const tighter = size.linkBendRatio < size.bendRatio;
  const onLinkMandrel = tighter && Math.abs(mandrel * MM - 2 * size.linkBendRatio * size.diameter) < MM;
  const { d } = gaugeOf({ size, shape: FREE_SHAPE }, method);
  const ownHooks: BarSpec[] = [];
  for (const hooks of starts.flatMap((start) => ends.map((end) => [start, end] as const))) {
    const hooked = hooks.some(Boolean);
    const body = outline.slice(hooks[0] ? 1 : 0, hooks[1] ? -1 : undefined);
    for (const shaped of body.length ? shapesOf(body, d, !hooked) : []) {
      const ways = shaped.shape.link ? [false] : tighter ? [onLinkMandrel] : hooked ? [false, true] : [false];
      for (const asLink of ways) {
        const spec = { ...shaped, size, hooks, allowances: NONE, asLink };
        yield spec;
        const key = linkHookKey(spec.shape);
        if (method !== 'site' || !(key ? !spec.sizes[key] : hooked)) continue;
        const gauge = gaugeOf(spec, method);
        const [start, end] = turns.map((turn, at) =>
          key || hooks[at] ? allowanceFor(turn, tips[at] - gauge.r - gauge.d, gauge) : 0,
        );
        if (Math.max(start, end) <= LONGEST_ALLOWANCE) ownHooks.push({ ...spec, allowances: [start, end] });
      }
    }
  }
  yield* ownHooks;
}

/** Where a file's weights do not say, a bar is the plainest thing that it can be. */
const plainness = ({ shape, hooks, allowances }: BarSpec): number =>
  (allowances.some(Boolean) ? 4 : 0) + (shape.code === FREE_SHAPE.code ? 2 : 0) + (hooks.some(Boolean) ? 1 : 0);

/**
 * The bar that a record describes, if the app can draw it. An L and a bar with a hook can have one outline and two
 * cut lengths; the record's weight tells them apart where it follows the cut length, as ours does.
 */
export function recogniseBar(
  record: BvbsRecord,
  size: BarSize,
  rules: { method: Method; step: number },
): BarSpec | undefined {
  const { outline, kg } = record;
  if (!outline) return undefined;
  // BS 8666 has no length for a US bar, whose shape is known all the same.
  const cutting =
    rules.method === 'bs8666' && size.system !== 'metric' ? { ...rules, method: 'exact' as const } : rules;
  const found: { spec: BarSpec; off: number }[] = [];
  for (const spec of candidates(record, size, cutting.method)) {
    const made = cutBar(spec, cutting, String);
    if (!made.ok || !isSameOutline(outlineOf(spec, made.value.cut) ?? [], outline)) continue;
    const off = Math.abs(made.value.cut.length * size.kgPerM - kg);
    if (off <= 0.0005) return spec;
    found.push({ spec, off });
  }
  const rounding = 0.0005 + outline.length * 0.5 * MM * size.kgPerM;
  const [weighed] = found.filter(({ off }) => off <= rounding).sort((a, b) => a.off - b.off);
  return (weighed ?? found.sort((a, b) => plainness(a.spec) - plainness(b.spec))[0])?.spec;
}
