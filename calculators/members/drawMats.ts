import { dimensioner } from '@/calculators/fields/labels';
import type { Reading } from '@/calculators/fields/types';
import { arc, proportions, rectangle } from '@/functions/drawing/shapes';
import { barsInSpan } from '@/functions/rebar/barCount';
import { barRow, concreteFace, line, moved, spread } from '@/functions/rebar/sectionParts';
import type { Basis } from '@/types/basis';
import type { Drawing, Outline, Point } from '@/types/drawing';
import { drawnCover, drawnDiameter } from './sketching';

/** The bars of a layer, or a few to stand for them until their sizes are typed. */
function barsAcross({ values }: Reading, across: string, spacingKey: string): number {
  const span = values[across] - 2 * (values.cover ?? 0);
  return span > 0 && values[spacingKey] ? Math.min(barsInSpan(span, values[spacingKey]), 12) : 6;
}

/** The left end of a bar that lies at `[x, y]` and may rise by `room`. */
function barEnding(ends: string, [x, y]: Point, room: number): Point[] {
  if (ends === 'bent' || ends === 'hook90')
    return [
      [x, y + room * (ends === 'bent' ? 1 : 0.7)],
      [x, y],
    ];
  const radius = room / 4;
  return ends === 'hook180'
    ? [[x + 3 * radius, y + 2 * radius], ...arc([x + radius, y + radius], radius, radius, 90, 270)]
    : [[x, y]];
}

/** A section across the width, and beside it the plan with both layers. */
function drawMat(
  reading: Reading,
  basis: Basis,
  depthKey: string,
  samples: Record<string, number>,
  longBars: number,
): Drawing {
  const sizes = proportions(reading.values, samples, 1000);
  const { width } = sizes;
  const depth = Math.min(Math.max(sizes[depthKey], width / 5), width);
  const cover = drawnCover(reading, depth);
  const diameter = Math.max(drawnDiameter(reading, 'longSize', depth), width / 60);
  const { ends, cranks } = reading.texts;
  const room = depth - 2 * cover;
  const crossBar = (half: Point[]): Outline =>
    line('thinBar', 'crossSpacing', ...half, ...half.map(([x, y]): Point => [width - x, y]).reverse());
  const crank: Point[] = [
    [cover, depth - cover],
    [width / 6, depth - cover],
    [Math.min(width / 6 + room, width * 0.45), cover],
  ];
  const crossBars = [
    ...(ends === 'none' ? [] : [barEnding(ends, [cover, cover], room)]),
    ...(cranks === 'cross' || cranks === 'both' ? [crank] : []),
  ].map(crossBar);
  const topBars = cranks === 'long' || cranks === 'both' ? Math.floor(longBars / 2) : 0;
  const row = { width, inset: cover + diameter, diameter };

  // The plan has a scale of its own, to stand beside the section.
  const high = Math.max(depth, width / 2);
  const long = high * Math.min(Math.max(sizes.length / width, 0.6), 1.8);
  const edge = high / 12;
  const plan: Outline[] = [
    { ink: 'top', points: rectangle(0, 0, long, high) },
    ...spread(edge, high - edge, longBars).map((y) =>
      line('thinBar', 'longSpacing', [edge / 2, y], [long - edge / 2, y]),
    ),
    ...spread(edge, long - edge, ends === 'none' ? 0 : barsAcross(reading, 'length', 'crossSpacing')).map((x) =>
      line('thinBar', 'crossSpacing', [x, edge / 2], [x, high - edge / 2]),
    ),
  ];
  const dimension = dimensioner(reading, basis.decimalMark);
  const planX = width * 1.12;
  return {
    outlines: [
      concreteFace(width, depth),
      ...crossBars,
      ...barRow({ ...row, y: cover + diameter, count: longBars }, 'longSpacing'),
      ...barRow({ ...row, inset: width / 10, y: depth - cover - diameter, count: topBars }, 'longSpacing'),
      ...moved(plan, planX),
    ],
    dimensions: [
      dimension('width', [0, 0], [width, 0], 'right'),
      dimension(depthKey, [0, 0], [0, depth], 'left'),
      dimension('length', [planX, 0], [planX + long, 0], 'right'),
    ],
  };
}

export const drawSlab = (reading: Reading, basis: Basis): Drawing =>
  drawMat(
    reading,
    basis,
    'thickness',
    { length: 4, width: 3, thickness: 0.15 },
    barsAcross(reading, 'width', 'longSpacing'),
  );

export const drawFooting = (reading: Reading, basis: Basis): Drawing =>
  drawMat(
    reading,
    basis,
    'depth',
    { length: 1.5, width: 1.5, depth: 0.45 },
    barsAcross(reading, 'width', 'longSpacing'),
  );

export const drawStripFooting = (reading: Reading, basis: Basis): Drawing =>
  drawMat(reading, basis, 'depth', { width: 0.6, depth: 0.3, length: 10 }, reading.values.longCount ?? 3);
