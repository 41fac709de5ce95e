import { proportions } from '@/functions/drawing/shapes';
import type { Drawing, Point } from '@/types/drawing';
import { crown, labelled, trace, withHooks, type LabelOf } from './sketchPen';
import type { BarSpec } from './types';

export type Sketched = Pick<BarSpec, 'shape' | 'sizes' | 'hooks'>;

const clamp = (value: number, least: number, most: number): number => Math.min(most, Math.max(least, value));

const curve = (from: number, to: number, pointAt: (angle: number) => Point): Point[] => {
  const steps = Math.ceil((to - from) * 6);
  return Array.from({ length: steps + 1 }, (_, step) => pointAt(from + ((to - from) * step) / steps));
};

export function sketchArc({ shape, sizes, hooks }: Sketched, labelOf: LabelOf): Drawing {
  const { A, R } = proportions(sizes, shape.sample, Infinity);
  const angle = clamp(A / R, 0.5, 5.8);
  const turn = (-angle * 180) / Math.PI;
  const across = Math.min(angle, 2);
  const { moves, lead, turned } = withHooks([{ key: 'A', turn, radius: 1 }], hooks, 0.04 * across, 0.1 * across);
  const outlines = trace(moves, -turn / 2 - turned);
  const top = crown(outlines[lead]);
  return { outlines, dimensions: [...labelled(labelOf, 'A', top, 'left'), ...labelled(labelOf, 'R', top, 'right')] };
}

/** The ring winds outwards a little, so that its lap shows. */
export function sketchRing({ shape, sizes }: Sketched, labelOf: LabelOf): Drawing {
  const { A, B } = proportions(sizes, shape.sample);
  const lap = clamp((2 * B) / A, 0.5, 2.4);
  const round = 2 * Math.PI;
  const pointAt = (angle: number): Point => {
    const radius = 1 + (0.2 * angle) / round;
    return [radius * Math.cos(angle - lap / 2), radius * Math.sin(angle - lap / 2)];
  };
  const lapped = { ink: 'bar', key: 'B', points: curve(round, round + lap, pointAt) } as const;
  const edge = (y: number): Point => [-1.12, y];
  return {
    outlines: [{ ink: 'bar', key: 'A', points: curve(0, round, pointAt) }, lapped],
    dimensions: [
      ...labelled(labelOf, 'A', [edge(-1.17), edge(1.07)], 'left', false),
      ...labelled(labelOf, 'B', crown(lapped), 'right'),
    ],
  };
}

/** A coil on its side, with a few of its turns. */
export function sketchHelix({ shape, sizes }: Sketched, labelOf: LabelOf): Drawing {
  const { A, B } = proportions(sizes, { A: shape.sample.A, B: shape.sample.B });
  const pitch = clamp((2 * B) / A, 0.6, 1.5);
  const turns = Math.round(clamp(sizes.C ?? shape.sample.C, 2, 6));
  const round = 2 * Math.PI;
  const points = curve(0, turns * round, (angle) => [
    (pitch * angle) / round + 0.3 * Math.sin(angle),
    -Math.cos(angle),
  ]);
  const crest = (turn: number): Point => [(turn + 0.5) * pitch, 1];
  const across = (x: number): Point[] => [-1, 1].map((y) => [x, y]);
  return {
    outlines: [{ ink: 'bar', key: 'C', points }],
    dimensions: [
      ...labelled(labelOf, 'A', across(0), 'left', false),
      ...labelled(labelOf, 'B', [crest(0), crest(1)], 'left', false),
      ...labelled(labelOf, 'C', across(turns * pitch), 'right'),
    ],
  };
}
