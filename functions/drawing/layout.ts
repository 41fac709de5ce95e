import { colors } from '@/constants/theme';
import type { DimensionLine, Drawing, Ink, Point } from '@/types/drawing';

/** An SVG path in the box's own pixels. */
export interface Stroke {
  d: string;
  fill: string;
  stroke: string;
  width: number;
  dash?: string;
}

/** Text centred on `x`, with its baseline at `y`. */
export interface Caption {
  text: string;
  x: number;
  y: number;
  color: string;
  active: boolean;
}

export interface Box {
  width: number;
  height: number;
  fontSize: number;
  /** The key of the dimension being edited. */
  active?: string;
  /** Scales every line's width, for small sketches. */
  weight?: number;
}

const face = (fill: string): Omit<Stroke, 'd'> => ({ fill, stroke: colors.deep, width: 1.5 });

const PENS: Record<Ink, Omit<Stroke, 'd'>> = {
  top: face(colors.card),
  front: face(colors.tintLine),
  side: face(colors.shade),
  water: { ...face(colors.shade), width: 1 },
  void: { ...face(colors.page), dash: '4 3' },
  line: face('none'),
  hidden: { ...face('none'), width: 1, dash: '4 3' },
  bar: { fill: 'none', stroke: colors.heading, width: 3 },
  thinBar: { fill: 'none', stroke: colors.secondary, width: 1.75 },
  fineBar: { fill: 'none', stroke: colors.secondary, width: 1 },
  dot: { fill: colors.heading, stroke: colors.heading, width: 1.5 },
};

const MARGIN = 4;
const STAND_OFF = 10;
const LETTER_WIDTH = 0.6;

interface PlacedDimension {
  lines: Point[][];
  centre: Point;
  half: Point;
}

function place({ from, to, side, bare, label }: DimensionLine, scale: number, fontSize: number): PlacedDimension {
  const span = Math.hypot(to[0] - from[0], to[1] - from[1]) || 1;
  const sign = side === 'right' ? -1 : 1;
  const [outX, outY] = [(sign * (from[1] - to[1])) / span, (sign * (to[0] - from[0])) / span];
  const out = ([x, y]: Point, distance: number): Point => [x * scale + outX * distance, y * scale + outY * distance];
  const half: Point = [(label.length * fontSize * LETTER_WIDTH) / 2, fontSize / 2];
  const offset = bare || side === 'on' ? 0 : STAND_OFF;
  const clearance = 5 + Math.abs(outX) * half[0] + Math.abs(outY) * half[1];
  const centre = out([(from[0] + to[0]) / 2, (from[1] + to[1]) / 2], offset + clearance);
  const tick = (end: Point): Point[] => [out(end, side === 'on' ? -4 : 3), out(end, offset + 4)];
  return { lines: bare ? [] : [[out(from, offset), out(to, offset)], tick(from), tick(to)], centre, half };
}

type Bounds = [left: number, bottom: number, right: number, top: number];

function boundsOf(points: Point[]): Bounds {
  const bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [x, y] of points) {
    bounds[0] = Math.min(bounds[0], x);
    bounds[1] = Math.min(bounds[1], y);
    bounds[2] = Math.max(bounds[2], x);
    bounds[3] = Math.max(bounds[3], y);
  }
  return bounds;
}

/** Unfilled lines that follow each other in one pen make one path, since each path is a view of its own on a phone. */
function joinLines(strokes: readonly Stroke[]): Stroke[] {
  const joined: Stroke[] = [];
  for (const next of strokes) {
    const last = joined.at(-1);
    const samePen = last?.stroke === next.stroke && last.width === next.width && last.dash === next.dash;
    if (samePen && last.fill === 'none' && next.fill === 'none') last.d += next.d;
    else joined.push({ ...next });
  }
  return joined;
}

/** Fits a drawing, labels included, into a box. Screens and reports both paint the result. */
export function layOut({ outlines, dimensions }: Drawing, box: Box): { strokes: Stroke[]; captions: Caption[] } {
  const { fontSize, active, weight = 1 } = box;
  const [left, bottom, right, top] = boundsOf(outlines.flatMap(({ points }) => points));
  const [width, height] = [box.width - 2 * MARGIN, box.height - 2 * MARGIN];
  const boundsAt = (scale: number): Bounds =>
    boundsOf([
      [left * scale, bottom * scale],
      [right * scale, top * scale],
      ...dimensions.flatMap((dimension): Point[] => {
        const { lines, centre, half } = place(dimension, scale, fontSize);
        return [
          ...lines.flat(),
          [centre[0] - half[0], centre[1] - half[1]],
          [centre[0] + half[0], centre[1] + half[1]],
        ];
      }),
    ]);

  // Labels keep their size while the shape shrinks, so the largest scale that fits is found by halving.
  let high = Math.min(width / (right - left), height / (top - bottom));
  if (!Number.isFinite(high)) return { strokes: [], captions: [] };
  let scale = dimensions.length ? high / 5 : high;
  for (let step = 0; step < 6 && scale < high; step++) {
    const middle = (scale + high) / 2;
    const [x0, y0, x1, y1] = boundsAt(middle);
    if (x1 - x0 <= width && y1 - y0 <= height) scale = middle;
    else high = middle;
  }

  const [x0, y0, x1, y1] = boundsAt(scale);
  const toX = (x: number): number => Math.round((x - (x0 + x1) / 2 + box.width / 2) * 10) / 10;
  const toY = (y: number): number => Math.round((box.height / 2 - y + (y0 + y1) / 2) * 10) / 10;
  const path = (points: Point[], by: number): string =>
    `M${points.map(([x, y]) => `${toX(x * by)} ${toY(y * by)}`).join('L')}`;

  const strokes = outlines.map(({ ink, points, key }): Stroke => {
    const pen = PENS[ink];
    const lit = key !== undefined && key === active;
    const d = path(points, scale) + (pen.fill === 'none' ? '' : 'Z');
    return { ...pen, d, stroke: lit ? colors.highlight : pen.stroke, width: (pen.width + (lit ? 1.5 : 0)) * weight };
  });
  const captions = dimensions.map((dimension): Caption => {
    const { lines, centre } = place(dimension, scale, fontSize);
    const lit = dimension.key === active;
    const color = lit ? colors.highlight : colors.body;
    if (lines.length)
      strokes.push({
        d: lines.map((line) => path(line, 1)).join(''),
        fill: 'none',
        stroke: color,
        width: lit ? 2.5 : 1,
      });
    return { text: dimension.label, x: toX(centre[0]), y: toY(centre[1] - fontSize * 0.36), color, active: lit };
  });
  return { strokes: joinLines(strokes), captions };
}
