import type { ShapeCode, Turn } from '@/data/shapeCodes/notation';
import { standardTail } from './bending';
import type { BarPath, BarSpec, Bend, Gauge, Hook, Sizes } from './types';

/** The letter of a bent link's two hooks. */
export const linkHookKey = ({ link, legs }: ShapeCode): string | undefined => (link ? legs[0] : undefined);

export const takesHooks = ({ link, form }: ShapeCode): boolean => !link && (form === 'bent' || form === 'arc');

export function turnOf({ degrees, slope }: Turn, sizes: Sizes): number {
  if (!slope) return degrees;
  const sine = Math.min(1, sizes[slope.rise] / sizes[slope.leg]);
  return degrees + (slope.sign * Math.asin(sine) * 180) / Math.PI;
}

function bendOf(turn: Turn, sizes: Sizes, { d, r }: Gauge): Bend {
  const radius = turn.width ? sizes[turn.width] / 2 - d : turn.radius ? sizes[turn.radius] : undefined;
  return { turn: turnOf(turn, sizes), radius: radius ?? r, wide: radius !== undefined };
}

/** The legs, bends and hooks of a bar. A curve has no legs. */
export function pathOf({ shape, size, sizes, hooks, asLink = false }: BarSpec, gauge: Gauge): BarPath {
  const { d, r } = gauge;
  const legs = shape.legs.map((key) => ({ key, length: sizes[key] }));
  const bends = shape.turns.map((turn) => bendOf(turn, sizes, gauge));
  const key = linkHookKey(shape);
  if (!key) {
    const ends = hooks.map((turn) =>
      turn ? { turn, radius: r, wide: false, tail: standardTail(size, d, turn, asLink) } : undefined,
    );
    return { legs, bends, hooks: [ends[0], ends[1]] };
  }
  const [end] = bends;
  // A typed hook is an ordinary leg at a right angle. Past that it sets the tail.
  if (sizes[key] && end.turn === 90) return { legs, bends, hooks: [undefined, undefined] };
  const hook: Hook = sizes[key]
    ? { ...end, key, tail: sizes[key] - end.radius - d }
    : { ...end, tail: standardTail(size, d, end.turn, true) };
  return { legs: legs.slice(1, -1), bends: bends.slice(1, -1), hooks: [hook, hook] };
}
