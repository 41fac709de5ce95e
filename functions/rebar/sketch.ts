import type { ShapeCode, Turn } from '@/data/shapeCodes/notation';
import { boundsOf } from '@/functions/drawing/fit';
import { proportions } from '@/functions/drawing/shapes';
import { sum } from '@/functions/measure/arithmetic';
import type { DimensionLine, Drawing, Outline, Point } from '@/types/drawing';
import { setback } from './bending';
import { CHAIR } from './matchShape';
import { linkHookKey, turnOf } from './path';
import { sketchArc, sketchHelix, sketchRing, type Sketched } from './sketchCurves';
import { crown, labelled, trace, withHooks, type LabelOf, type Move } from './sketchPen';
import type { Sizes } from './types';

/** No leg is drawn shorter than this share of the longest, or its bends would hide it. */
const LEAST_SHARE = 1 / 5;

/**
 * What a square-cornered link needs for its hooks to show: its least width as a share of its depth, and its largest bend
 * and its tail as shares of its shorter side. An open link's two hooks face each other, and must leave its mouth open.
 */
const LINK_ROOM = {
  closed: { width: 0.5, radius: 0.24, tail: 0.3 },
  open: { width: 0.8, radius: 0.12, tail: 0.22 },
};

/** An open bar that would stand this many times as tall as it is wide is laid down, since its box is wide and low. */
const TALLEST = 1.5;

/** A slope keeps its true angle, or its sample's until its sizes give one. */
function drawnTurn(turn: Turn, sizes: Sizes, sample: Sizes): number {
  const { slope } = turn;
  return turnOf(turn, slope && sizes[slope.rise] <= sizes[slope.leg] ? sizes : sample);
}

/** Leg, bend, leg, at sizes that can be seen. */
function movesOf({ shape, sizes, hooks }: Sketched): { moves: Move[]; radius: number; largest: number } {
  const hookKey = linkHookKey(shape);
  const sides = shape.legs.filter((key) => key !== hookKey);
  const letters = [...sides, ...shape.turns.flatMap(({ width, radius }) => width ?? radius ?? [])];
  const drawn = proportions(sizes, Object.fromEntries(letters.map((key) => [key, shape.sample[key]])), 1 / LEAST_SHARE);
  const largest = Math.max(...sides.map((key) => drawn[key]));
  const room = LINK_ROOM[shape.link && sides.length === 3 ? 'open' : 'closed'];
  if (shape.link && shape.turns.every(({ slope }) => !slope)) {
    const across = shape.legs[shape.level ?? 0];
    drawn[across] = Math.max(drawn[across], room.width * largest);
  }
  const smallest = Math.min(...sides.map((key) => drawn[key]));
  const radius = Math.min(room.radius * smallest, (shape.link ? 0.1 : 0.05) * largest);
  const gap = shape.spread ? Math.min(0.09 * largest, 0.2 * smallest) : 0;

  const bends = shape.turns.map((turn, at) => {
    // Each loop of a link lies outside the one before.
    const loop = turn.width && (drawn[turn.width] + at * gap) / 2;
    const wide = turn.radius && Math.min(drawn[turn.radius], 0.85 * smallest);
    return {
      key: turn.width ?? turn.radius,
      turn: drawnTurn(turn, sizes, shape.sample),
      radius: loop || wide || radius,
    };
  });
  const ends = [{ turn: hooks[0], radius }, ...bends, { turn: hooks[1], radius }];
  const moves = shape.legs.flatMap((key, at): Move[] => {
    const whole = drawn[key] + (shape.spread?.[at] ?? 0) * gap;
    const straight = Math.max(radius / 2, whole - setback(ends[at], 0) - setback(ends[at + 1], 0));
    const leg = { key, run: key === hookKey ? room.tail * smallest : straight };
    return at < bends.length ? [leg, bends[at]] : [leg];
  });
  return { moves, radius, largest };
}

/** The height of a sloped leg, marked at the side of the sketch. */
function riseDimensions(
  shape: ShapeCode,
  parts: readonly Outline[],
  all: readonly Outline[],
  labelOf: LabelOf,
): DimensionLine[] {
  const rises = new Map(shape.turns.flatMap(({ slope }) => (slope ? [[slope.rise, slope.leg] as const] : [])));
  const xs = all.flatMap(({ points }) => points.map(([x]) => x));
  return [...rises]
    .filter(([rise]) => !shape.legs.includes(rise))
    .flatMap(([rise, leg], order) => {
      const at = 2 * shape.legs.indexOf(leg);
      const ys = parts.slice(Math.max(0, at - 1), at + 2).flatMap(({ points }) => points.map(([, y]) => y));
      const x = order === 0 ? Math.min(...xs) : Math.max(...xs);
      const line = [Math.min(...ys), Math.max(...ys)].map((y): Point => [x, y]);
      return labelled(labelOf, rise, line, order === 0 ? 'left' : 'right', false);
    });
}

/** Each letter once, outside the bend beside it. A link's hook is labelled at its tip. */
function legLabels(
  shape: ShapeCode,
  moves: readonly Move[],
  parts: readonly Outline[],
  labelOf: LabelOf,
): DimensionLine[] {
  const hookKey = linkHookKey(shape);
  const outside = (at: number): 'left' | 'right' => {
    const bend = [moves[at], moves[at - 1], moves[at + 1]].find((move) => move && 'turn' in move);
    return bend && 'turn' in bend && bend.turn < 0 ? 'left' : 'right';
  };
  const spreadAt = (at: number): number => shape.spread?.[at / 2] ?? 0;
  const outermost = new Map<string | undefined, number>();
  moves.forEach(({ key }, at) => {
    if (spreadAt(at) >= spreadAt(outermost.get(key) ?? at)) outermost.set(key, at);
  });
  return [...outermost].flatMap(([key, at]) => {
    if (key === undefined) return [];
    if (shape.inside?.includes(key)) {
      const first = moves.findIndex((move) => move.key === key);
      return labelled(labelOf, key, parts[first].points, outside(first) === 'left' ? 'right' : 'left');
    }
    if (key === hookKey) return labelled(labelOf, key, pastTip(parts[at]), 'left');
    if ('run' in moves[at]) return labelled(labelOf, key, parts[at].points, outside(at));
    return labelled(labelOf, key, crown(parts[at]), key === 'R' ? 'left' : outside(at));
  });
}

/** A line across the end of a straight tail, whose left is beyond the tip. */
function pastTip({ points: [[x0, y0], [x, y]] }: Outline): Point[] {
  return [-0.01, 0.01].map((by) => [x + by * (y - y0), y - by * (x - x0)]);
}

function isTall(outlines: readonly Outline[]): boolean {
  const [left, bottom, right, top] = boundsOf(outlines);
  return top - bottom > TALLEST * (right - left);
}

/** A quarter turn clockwise. */
function laidDown({ outlines, dimensions }: Drawing): Drawing {
  const turn = ([x, y]: Point): Point => [y, -x];
  return {
    outlines: outlines.map((outline) => ({ ...outline, points: outline.points.map(turn) })),
    dimensions: dimensions.map((line) => ({ ...line, from: turn(line.from), to: turn(line.to) })),
  };
}

function sketchBent(bar: Sketched, labelOf: LabelOf): Drawing {
  const { shape } = bar;
  const body = movesOf(bar);
  const { moves, lead, turned } = withHooks(body.moves, bar.hooks, body.radius, 0.11 * body.largest);
  const beforeLevel = body.moves.slice(0, 2 * (shape.level ?? 0)).map((move) => ('turn' in move ? move.turn : 0));
  const outlines = trace(moves, -turned - sum(beforeLevel));
  const parts = outlines.slice(lead, lead + body.moves.length);
  const drawing = {
    outlines,
    dimensions: [...legLabels(shape, body.moves, parts, labelOf), ...riseDimensions(shape, parts, outlines, labelOf)],
  };
  // Links and chairs stand as they do in the concrete.
  return !shape.link && shape.code !== CHAIR && isTall(outlines) ? laidDown(drawing) : drawing;
}

const sketchNothing = (): Drawing => ({ outlines: [], dimensions: [] });

const SKETCHES = { bent: sketchBent, arc: sketchArc, ring: sketchRing, helix: sketchHelix, bare: sketchNothing };

/** A bar's sketch, in the proportions of as many sizes as are known. */
export const sketchBar = (bar: Sketched, labelOf: LabelOf): Drawing => SKETCHES[bar.shape.form](bar, labelOf);

/** A shape's own picture, with no labels. */
export const sketchShape = (shape: ShapeCode): Drawing =>
  sketchBar({ shape, sizes: {}, hooks: [0, 0] }, () => undefined);
