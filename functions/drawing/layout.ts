import { colors } from '@/constants/theme';
import type { Drawing, Ink, Point } from '@/types/drawing';
import { linesOf, type Room } from './fit';
import { placeLabels } from './placeLabels';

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

export interface Box extends Room {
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
export function layOut(drawing: Drawing, box: Box): { strokes: Stroke[]; captions: Caption[] } {
  const { fontSize, active, weight = 1 } = box;
  const placed = placeLabels(drawing, box);
  if (!placed) return { strokes: [], captions: [] };
  const { scale, centre, labels, spots } = placed;
  const toX = (x: number): number => Math.round((x - centre[0] + box.width / 2) * 10) / 10;
  const toY = (y: number): number => Math.round((box.height / 2 - y + centre[1]) * 10) / 10;
  const path = (points: Point[], by: number): string =>
    `M${points.map(([x, y]) => `${toX(x * by)} ${toY(y * by)}`).join('L')}`;

  const strokes = drawing.outlines.map(({ ink, points, key }): Stroke => {
    const pen = PENS[ink];
    const lit = key !== undefined && key === active;
    const d = path(points, scale) + (pen.fill === 'none' ? '' : 'Z');
    return { ...pen, d, stroke: lit ? colors.highlight : pen.stroke, width: (pen.width + (lit ? 1.5 : 0)) * weight };
  });
  const captions = labels.flatMap((label, at): Caption[] => {
    const { dimension } = label;
    const spot = spots[at];
    if (!spot) return [];
    const lines = linesOf(label, scale);
    const lit = dimension.key === active;
    const color = lit ? colors.highlight : colors.body;
    if (lines.length)
      strokes.push({
        d: lines.map((line) => path(line, 1)).join(''),
        fill: 'none',
        stroke: color,
        width: lit ? 2.5 : 1,
      });
    return [{ text: dimension.label, x: toX(spot[0]), y: toY(spot[1] - fontSize * 0.36), color, active: lit }];
  });
  return { strokes: joinLines(strokes), captions };
}
