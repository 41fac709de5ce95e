import type { DimensionLine, Drawing, Outline, Point } from '@/types/drawing';

export interface Room {
  width: number;
  height: number;
  fontSize: number;
}

export type Bounds = [left: number, bottom: number, right: number, top: number];

/** A label stands off a point of the drawing by a distance that is the same at every scale. */
export interface Label {
  dimension: DimensionLine;
  /** The unit step from its edge towards it. */
  out: Point;
  /** Half its width and half its height. */
  half: Point;
  /** From its edge to its centre. */
  away: number;
}

/** A drawing in its room. `centre` is the point of the scaled drawing that lies at the room's middle. */
export interface Fit {
  scale: number;
  centre: Point;
  labels: Label[];
}

const STAND_OFF = 10;
const TICK = 4;

/** In ems. */
const LETTER_WIDTH = 0.6;
const CAPITAL_WIDTH = 0.78;
const MARK_WIDTHS: Record<string, number> = { ' ': 0.3, '.': 0.3, ',': 0.3, "'": 0.3, '"': 0.4 };

function closeEms(text: string): number {
  let ems = 0;
  for (const letter of text)
    ems += MARK_WIDTHS[letter] ?? (letter >= 'A' && letter <= 'Z' ? CAPITAL_WIDTH : LETTER_WIDTH);
  return ems;
}

interface Spacing {
  /** What is left empty around the drawing, and between a label and its edge or its ticks. */
  margin: number;
  toEdge: number;
  toTicks: number;
  /** The width that is kept for a label. */
  emsOf: (text: string) => number;
}

const USUAL: Spacing = { margin: 4, toEdge: 5, toTicks: 1, emsOf: (text) => text.length * LETTER_WIDTH };
const COMPACT: Spacing = { margin: 2, toEdge: 3, toTicks: 2, emsOf: closeEms };

const standOff = ({ bare, side }: DimensionLine): number => (bare || side === 'on' ? 0 : STAND_OFF);

function labelOf(dimension: DimensionLine, fontSize: number, { toEdge, toTicks, emsOf }: Spacing): Label {
  const { from, to, side, label, bare } = dimension;
  const span = (side === 'right' ? -1 : 1) * (Math.hypot(to[0] - from[0], to[1] - from[1]) || 1);
  const out: Point = [(from[1] - to[1]) / span, (to[0] - from[0]) / span];
  const half: Point = [(emsOf(label) * fontSize) / 2, fontSize / 2];
  const clear = bare ? toEdge : standOff(dimension) + TICK + toTicks;
  return { dimension, out, half, away: clear + Math.abs(out[0]) * half[0] + Math.abs(out[1]) * half[1] };
}

/** The centre of a label that stands `along` its edge, from 0 to 1. A negative `away` is on the edge's other side. */
export const centreOf = ({ dimension: { from, to }, out }: Label, scale: number, away: number, along = 0.5): Point => [
  (from[0] + (to[0] - from[0]) * along) * scale + out[0] * away,
  (from[1] + (to[1] - from[1]) * along) * scale + out[1] * away,
];

/** A dimension's line and its two ticks. */
export function linesOf({ dimension, out }: Label, scale: number): Point[][] {
  const { from, to, side, bare } = dimension;
  if (bare) return [];
  const offset = standOff(dimension);
  const off = (end: Point, by: number): Point => [end[0] * scale + out[0] * by, end[1] * scale + out[1] * by];
  const tick = (end: Point): Point[] => [off(end, side === 'on' ? -TICK : 3), off(end, offset + TICK)];
  return [[off(from, offset), off(to, offset)], tick(from), tick(to)];
}

export function boundsOf(outlines: readonly Pick<Outline, 'points'>[]): Bounds {
  let [left, bottom, right, top] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { points } of outlines)
    for (const point of points) {
      if (point[0] < left) left = point[0];
      if (point[0] > right) right = point[0];
      if (point[1] < bottom) bottom = point[1];
      if (point[1] > top) top = point[1];
    }
  return [left, bottom, right, top];
}

/** Something of a fixed size that hangs from a point of the drawing, and its bounds around that point. */
interface Pinned {
  at: Point;
  reach: Bounds;
}

/** A label's text, and the tick at each end of its line. */
function pinnedOf(label: Label): Pinned[] {
  const { dimension, half, away } = label;
  const [x, y] = centreOf(label, 0, away);
  const text: Pinned = { at: centreOf(label, 1, 0), reach: [x - half[0], y - half[1], x + half[0], y + half[1]] };
  if (dimension.bare) return [text];
  const reach = boundsOf([{ points: linesOf(label, 0)[1] }]);
  return [text, { at: dimension.from, reach }, { at: dimension.to, reach }];
}

/** The largest scale at which a drawing and its labels fit, or undefined if it has no extent. */
export function fit({ outlines, dimensions, compact }: Drawing, room: Room): Fit | undefined {
  const spacing = compact ? COMPACT : USUAL;
  const [width, height] = [room.width - 2 * spacing.margin, room.height - 2 * spacing.margin];
  const shape = boundsOf(outlines);
  const labels = dimensions.map((dimension) => labelOf(dimension, room.fontSize, spacing));
  const pinned = labels.flatMap(pinnedOf);
  const boundsAt = (scale: number): Bounds => {
    const bounds: Bounds = [shape[0] * scale, shape[1] * scale, shape[2] * scale, shape[3] * scale];
    for (const { at, reach } of pinned) {
      const x = at[0] * scale;
      const y = at[1] * scale;
      if (x + reach[0] < bounds[0]) bounds[0] = x + reach[0];
      if (y + reach[1] < bounds[1]) bounds[1] = y + reach[1];
      if (x + reach[2] > bounds[2]) bounds[2] = x + reach[2];
      if (y + reach[3] > bounds[3]) bounds[3] = y + reach[3];
    }
    return bounds;
  };

  // Labels keep their size while the shape shrinks, so the largest scale that fits is found by halving.
  let high = Math.min(width / (shape[2] - shape[0]), height / (shape[3] - shape[1]));
  if (!Number.isFinite(high)) return undefined;
  let scale = labels.length ? high / 5 : high;
  for (let step = 0; step < 6 && scale < high; step++) {
    const middle = (scale + high) / 2;
    const bounds = boundsAt(middle);
    if (bounds[2] - bounds[0] <= width && bounds[3] - bounds[1] <= height) scale = middle;
    else high = middle;
  }
  const [left, bottom, right, top] = boundsAt(scale);
  return { scale, centre: [(left + right) / 2, (bottom + top) / 2], labels };
}
