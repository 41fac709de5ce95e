import type { BarSize } from '@/data/barSizes';
import { sumOf } from '@/functions/measure/arithmetic';
import { barsInSpan } from '@/functions/rebar/barCount';
import { standardTail } from '@/functions/rebar/bending';
import type { Bars, BarShape, Counted, Ending, Layer, Run, Way } from './types';

export const WAYS: readonly Way[] = [0, 1];

export const otherWay = (way: Way): Way => (way ? 0 : 1);

export const lengthOf = ([from, to]: Run): number => to - from;

export const insideCovers = (size: number, cover: number): Run => [cover, size - cover];

export const clip = ([from, to]: Run, [least, most]: Run): Run => [Math.max(from, least), Math.min(to, most)];

export const barsOver = (layer: Layer, span: number): number =>
  'count' in layer ? layer.count : barsInSpan(Math.max(0, span), layer.spacing);

export const countOf = (groups: readonly Counted[]): number => sumOf(groups, ({ count }) => count);

/** The largest diameter among these bars, or 0 where there are none. */
export const thickest = (...layers: ({ size: BarSize } | undefined)[]): number =>
  Math.max(0, ...layers.map((layer) => layer?.size.diameter ?? 0));

const HOOKS = { straight: 0, bent: 0, hook90: 90, hook180: 180 };

/** A straight run with its two endings: a U where both are bent, and an L where one is. */
export function endedBar(run: number, start?: Ending, end?: Ending): BarShape {
  const [first, last] = [start, end].map((ending) => (ending?.ends === 'bent' ? ending.leg : undefined));
  if (first !== undefined && last !== undefined) return { code: '21', legs: { A: first, B: run, C: last } };
  const leg = first ?? last;
  if (leg !== undefined) return { code: '11', legs: { A: leg, B: run } };
  return { code: '00', legs: { A: run }, hooks: [HOOKS[start?.ends ?? 'straight'], HOOKS[end?.ends ?? 'straight']] };
}

/** How far a bar's hooks or bent ends stand from the outside of its run. */
export function endHeight({ size, shape: { code, legs, hooks = [0, 0] } }: Bars): number {
  if (code === '21' || code === '11') return legs.A;
  const [turn, d] = [Math.max(...hooks), size.diameter];
  const curve = (size.bendRatio + 1) * d;
  if (!turn) return d;
  return curve + (turn === 90 ? standardTail(size, d, turn, false) : curve);
}

export const times = <B extends Bars>(bars: readonly B[], factor: number): B[] =>
  bars.map((one) => ({ ...one, each: one.each * factor }));

/** Joins the like bars of each place. Bars that are alike only by chance stay apart, as they may differ after an edit. */
export function gather<B extends Bars>(bars: readonly B[]): B[] {
  const joined = new Map<string, B>();
  const kinds = new Map<string, number>();
  for (const one of bars) {
    const likeness = [one.place, ...Object.values(one.shape.legs).map((leg) => Math.round(leg * 1e5 + 0.01))].join();
    const like = joined.get(likeness);
    if (like) {
      like.each += one.each;
      like.bands = like.bands?.concat(one.bands ?? []);
      continue;
    }
    const kind = (kinds.get(one.place) ?? 0) + 1;
    kinds.set(one.place, kind);
    joined.set(likeness, { ...one, place: kind > 1 ? `${one.place}~${kind}` : one.place });
  }
  return [...joined.values()].filter(({ each }) => each > 0);
}
