import { dimensioner } from '@/calculators/fields/labels';
import type { Reading } from '@/calculators/fields/types';
import { arc, proportions } from '@/functions/drawing/shapes';
import { barEnd, barRow, closedLink, concreteFace, line, moved, spread } from '@/functions/rebar/sectionParts';
import { fitInRectangle } from '@/functions/rebar/spacing';
import type { Basis } from '@/types/basis';
import type { Drawing, Outline, Point } from '@/types/drawing';
import { drawnCover, drawnDiameter } from './sketching';

/** Where links are drawn between `from` and `to`: enough of them to show whether the ends are closer. */
function linkStations({ texts }: Reading, from: number, to: number): [at: number, key: string][] {
  const keyed = (stations: number[], key: string): [number, string][] => stations.map((at) => [at, key]);
  if (texts.zones !== 'closer') return keyed(spread(from, to, 10), 'linkSpacing');
  const zone = (to - from) / 5;
  return [
    ...keyed(spread(from + zone, to - zone, 5).slice(1, -1), 'linkSpacing'),
    ...keyed([...spread(from, from + zone, 4), ...spread(to - zone, to, 4)], 'endSpacing'),
  ];
}

interface Section extends Drawing {
  width: number;
  depth: number;
}

/** A rectangular section with its link. `bars` places the main bars, whose faces are `inset` from the concrete's. */
function boxSection(
  reading: Reading,
  basis: Basis,
  samples: { width: number; depth: number },
  bars: (width: number, depth: number, inset: number) => Outline[],
): Section {
  const { width, depth } = proportions(reading.values, samples, 4);
  const least = Math.min(width, depth);
  const cover = drawnCover(reading, least);
  return {
    width,
    depth,
    outlines: [
      concreteFace(width, depth),
      closedLink(width, depth, cover, 'linkSpacing'),
      ...bars(width, depth, cover + least / 30),
    ],
    dimensions: [
      dimensioner(reading, basis.decimalMark)('width', [0, 0], [width, 0], 'right'),
      dimensioner(reading, basis.decimalMark)('depth', [0, 0], [0, depth], 'left'),
    ],
  };
}

export function drawBeam(reading: Reading, basis: Basis): Drawing {
  const { values, texts } = reading;
  const section = boxSection(reading, basis, { width: 0.23, depth: 0.45 }, (width, depth, inset) => {
    const [bottom, top] = ['bottomSize', 'topSize'].map((key) => drawnDiameter(reading, key, Math.min(width, depth)));
    const row = (key: string, diameter: number, y: number): Outline[] =>
      barRow({ width, inset, y, diameter, count: values[key] ?? 0 }, key);
    return [
      ...row('bottomCount', bottom, inset + bottom / 2),
      ...row('secondCount', bottom, inset + bottom * 3),
      ...row('topCount', top, depth - inset - top / 2),
    ];
  });
  const size = Math.max(section.width, section.depth);
  const [x, long, high] = [section.width + size / 5, size * 1.6, size / 2];
  const edge = high / 7;
  const turn = { straight: 0, hook180: edge }[texts.ends] ?? high / 3.4;
  const main = (key: string, y: number, end: number): Outline =>
    line('bar', key, [edge, y + end], [edge, y], [long - edge, y], [long - edge, y + end]);
  const elevation = [
    concreteFace(long, high),
    ...linkStations(reading, 2 * edge, long - 2 * edge).map(([at, key]) =>
      line('thinBar', key, [at, edge], [at, high - edge]),
    ),
    main('bottomCount', edge, turn),
    main('topCount', high - edge, -turn),
  ];
  return {
    outlines: [...section.outlines, ...moved(elevation, x)],
    dimensions: [
      ...section.dimensions,
      dimensioner(reading, basis.decimalMark)('length', [x, 0], [x + long, 0], 'right'),
    ],
  };
}

/** A column's section, and beside it the column upright with its cage. */
function withElevation(section: Section, reading: Reading, basis: Basis): Drawing {
  const { values, texts } = reading;
  const size = Math.max(section.width, section.depth);
  const [x, wide, high] = [section.width + size * 0.4, size * 0.36, size];
  const edge = wide / 5;
  const [bottom, top] = [values.below ? -high / 8 : 0, texts.top === 'lap' ? high * 1.14 : high - edge];
  const upright = (at: number, out: number): Outline =>
    line('bar', 'mainCount', [at + (values.foot ? out : 0), bottom], [at, bottom], [at, top]);
  const helix = spread(edge, high - edge, 17).map((y, at): Point => [at % 2 ? wide - edge : edge, y]);
  const links =
    texts.hoops === 'helix'
      ? [line('thinBar', 'pitch', ...helix)]
      : linkStations(reading, edge, high - edge).map(([y, key]) => line('thinBar', key, [edge, y], [wide - edge, y]));
  const elevation = [concreteFace(wide, high), ...links, upright(edge, -wide / 2), upright(wide - edge, wide / 2)];
  return {
    outlines: [...section.outlines, ...moved(elevation, x)],
    dimensions: [
      ...section.dimensions,
      dimensioner(reading, basis.decimalMark)('height', [x + wide, 0], [x + wide, high], 'right'),
    ],
  };
}

const drawnCount = ({ values }: Reading): number => Math.min(values.mainCount ?? 4, 60);

export function drawColumn(reading: Reading, basis: Basis): Drawing {
  const section = boxSection(reading, basis, { width: 0.3, depth: 0.3 }, (width, depth, inset) => {
    const diameter = drawnDiameter(reading, 'mainSize', Math.min(width, depth));
    const count = Math.max(4, 2 * Math.floor(drawnCount(reading) / 2));
    const { across, down } = fitInRectangle({ width, cover: inset, link: 0, diameter, count }, depth);
    return spread(inset + diameter / 2, depth - inset - diameter / 2, down).flatMap((y, at) =>
      barRow({ width, inset, y, diameter, count: at === 0 || at === down - 1 ? across : 2 }, 'mainCount'),
    );
  });
  return withElevation(section, reading, basis);
}

export function drawRoundColumn(reading: Reading, basis: Basis): Drawing {
  const size = reading.values.diameter || 0.35;
  const radius = size / 2;
  const centre: Point = [radius, radius];
  const hoop = radius - drawnCover(reading, size);
  const diameter = drawnDiameter(reading, 'mainSize', size);
  const [count, circle] = [drawnCount(reading), hoop - size / 40 - diameter / 2];
  const bars = Array.from({ length: count }, (_, at) => {
    const angle = (2 * Math.PI * at) / count;
    return barEnd([radius + circle * Math.sin(angle), radius + circle * Math.cos(angle)], diameter, 'mainCount');
  });
  const outlines: Outline[] = [
    { ink: 'front', points: arc(centre, radius) },
    line('thinBar', 'linkSpacing', ...arc(centre, hoop)),
    ...bars,
  ];
  const dimensions = [dimensioner(reading, basis.decimalMark)('diameter', [0, 0], [size, 0], 'right')];
  return withElevation({ width: size, depth: size, outlines, dimensions }, reading, basis);
}
