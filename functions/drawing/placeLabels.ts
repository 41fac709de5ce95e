import type { Drawing, Point } from '@/types/drawing';
import { boundsOf, centreOf, fit, linesOf, type Bounds, type Fit, type Label, type Room } from './fit';

export interface Placed extends Fit {
  /** The centre of each label, or undefined for one that has no room. */
  spots: (Point | undefined)[];
}

/** From a label's box to the middle of a line. Figures stand lower than their box, so less is needed above and below. */
const LINE_GAP: Point = [2.5, 1.5];

/** A label that has moved keeps this much further from other edges, so that it is not taken for theirs. */
const OTHER_EDGE_GAP = 3;

/** Between two labels, in ems. Side by side they need more than a space, or they read as one number. */
const LABEL_GAP: Point = [0.6, 0.1];

/** Places along an edge, the best first. */
const ALONG = [0.5, 0.3, 0.7, 0.1, 0.9];

/** How much further from its edge a label may stand, in ems. */
const FURTHER = [0, 0.5, 1];

/** Labels are not worth a shape that is smaller than this share of what their keys would leave. */
const LEAST_SCALE = 0.6;

/** Whether a line through these points enters the bounds. */
function crosses(points: readonly Point[], bounds: Bounds): boolean {
  const [left, bottom, right, top] = bounds;
  for (let at = 1; at < points.length; at++) {
    const x0 = points[at - 1][0];
    const x1 = points[at][0];
    if ((x0 < left && x1 < left) || (x0 > right && x1 > right)) continue;
    const y0 = points[at - 1][1];
    const y1 = points[at][1];
    if ((y0 < bottom && y1 < bottom) || (y0 > top && y1 > top)) continue;
    // It is within reach on both axes, so it misses only if all four corners lie to one side of it.
    const offMiddle = (x1 - x0) * (bottom + top - 2 * y0) - (y1 - y0) * (left + right - 2 * x0);
    if (Math.abs(offMiddle) <= Math.abs(x1 - x0) * (top - bottom) + Math.abs(y1 - y0) * (right - left)) return true;
  }
  return false;
}

/**
 * Each label keeps its own spot if that is clear. The rest take the nearest clear one beside their edge, and with
 * `squeeze` also one that is as near to another edge.
 */
function clearSpots(
  { outlines }: Drawing,
  { scale, centre, labels }: Fit,
  room: Room,
  squeeze = false,
): Placed['spots'] {
  const { width, height, fontSize } = room;
  const lines = labels.map((label) => linesOf(label, scale));
  const spots: Placed['spots'] = labels.map(() => undefined);

  const isClear = (label: Label, spot: Point, fromOtherEdges = 0): boolean => {
    const { half, dimension } = label;
    const apart = (other: Point, axis: number): number => Math.abs(spot[axis] - other[axis]);
    if (apart(centre, 0) + half[0] > width / 2 || apart(centre, 1) + half[1] > height / 2) return false;
    const isNear = (other: Point, at: number, axis: number): boolean =>
      apart(other, axis) < half[axis] + labels[at].half[axis] + LABEL_GAP[axis] * fontSize;
    if (spots.some((other, at) => other && isNear(other, at, 0) && isNear(other, at, 1))) return false;

    const around = (more: number, by: number): Bounds => {
      const x = half[0] + LINE_GAP[0] + more;
      const y = half[1] + LINE_GAP[1] + more;
      return [(spot[0] - x) / by, (spot[1] - y) / by, (spot[0] + x) / by, (spot[1] + y) / by];
    };
    if (lines.some((own, at) => labels[at] !== label && own.some((line) => crosses(line, around(0, 1))))) return false;
    const near = around(0, scale);
    const far = around(fromOtherEdges, scale);
    return !outlines.some(({ points, key }) => crosses(points, key && key !== dimension.key ? far : near));
  };
  // An arc's radius or a slope's rise has no edge of its own.
  const hasEdge = ({ dimension }: Label): boolean => outlines.some(({ key }) => key === dimension.key);
  const isPastAnotherEdge = (label: Label, away: number, along: number): boolean => {
    const between = boundsOf([{ points: [0, away / scale].map((by) => centreOf(label, 1, by, along)) }]);
    return outlines.some(({ points, key }) => key && key !== label.dimension.key && crosses(points, between));
  };
  const otherSpot = (label: Label, aloof: boolean): Point | undefined => {
    for (const further of FURTHER)
      for (const along of ALONG)
        for (const side of label.dimension.bare ? [1, -1] : [1]) {
          const away = side * (label.away + further * fontSize);
          const spot = centreOf(label, scale, away, along);
          if (!isClear(label, spot, aloof ? OTHER_EDGE_GAP + further * fontSize : 0)) continue;
          if (!hasEdge(label) || !isPastAnotherEdge(label, away, along)) return spot;
        }
    return undefined;
  };

  labels.forEach((label, at) => {
    const own = centreOf(label, scale, label.away);
    if (isClear(label, own)) spots[at] = own;
  });
  labels.forEach((label, at) => (spots[at] ??= otherSpot(label, hasEdge(label))));
  if (squeeze) labels.forEach((label, at) => (spots[at] ??= otherSpot(label, false)));
  return spots;
}

/** Fits a drawing into its room, and finds each label's spot. Only a compact drawing's labels give way. */
export function placeLabels(drawing: Drawing, room: Room): Placed | undefined {
  const whole = fit(drawing, room);
  if (!whole) return undefined;
  if (!drawing.compact) return { ...whole, spots: whole.labels.map((one) => centreOf(one, whole.scale, one.away)) };

  const keys = drawing.dimensions.map((dimension) => ({ ...dimension, label: dimension.key }));
  const brief = fit({ ...drawing, dimensions: keys }, room)!;
  if (whole.scale >= LEAST_SCALE * brief.scale) {
    const spots = clearSpots(drawing, whole, room);
    if (spots.every(Boolean)) return { ...whole, spots };
  }
  return { ...brief, spots: clearSpots(drawing, brief, room, true) };
}
