import { rectangle } from '@/functions/drawing/shapes';
import { countOf, thickest } from '@/functions/members/bars';
import { beamLength, fullerRow, rowsAt, spanRuns, stirrupRuns, type CageSet } from '@/functions/members/beam';
import { innerLinkWidth } from '@/functions/members/links';
import { barEnd, closedLink, concreteFace, line, spread } from '@/functions/rebar/sectionParts';
import type { Drawing, Outline, Point } from '@/types/drawing';
import { spacedOf } from './drawn';
import { beamOf, cageOf } from './frames';
import { endZoneOf } from './links';
import { diametersOf, drawnCover, drawnDiameter, endsFirst, linkStations, sizeLine, stretched } from './sketching';
import type { Drawn, Pictures, WordedBars } from './types';

function drawSection(drawn: Drawn): Drawing {
  const cage = cageOf(drawn);
  const [width, depth] = stretched(cage.width, cage.depth, 1.6);
  const least = Math.min(width, depth);
  const cover = drawnCover(drawn, least);
  const inset = cover + least / 9;
  const dot = (x: number, y: number, diameter: number, set: string): Outline =>
    barEnd([x, y], drawnDiameter(diameter, least), set);
  const row = (sets: CageSet[], y: number): Outline[] => {
    const bars = endsFirst(sets.flatMap((set) => diametersOf(cage[set]).map((diameter) => ({ set, diameter }))));
    return spread(inset, width - inset, bars.length).map((x, at) => dot(x, y, bars[at].diameter, bars[at].set));
  };
  const sides = diametersOf(cage.side);
  const levels = spread(inset, depth - inset, Math.ceil(sides.length / 2) + 2).slice(1);
  const outlines = [
    concreteFace(width, depth),
    ...(cage.link ? [closedLink(width, depth, cover, 'stirrups')] : []),
    ...rowsAt(cage, 'bottom').flatMap((sets, at) => row(sets, inset + (at * least) / 6)),
    ...rowsAt(cage, 'top').flatMap((sets, at) => row(sets, depth - inset - (at * least) / 6)),
    ...sides.map((diameter, at) => dot(at % 2 ? width - inset : inset, levels[Math.floor(at / 2)], diameter, 'side')),
  ];
  const held = fullerRow(cage);
  if (drawn.texts.stirrupLegs === 'four' && countOf(held) >= 4) {
    const inner = innerLinkWidth(width - 2 * cover, least / 14, thickest(...held), countOf(held));
    const corners = rectangle((width - inner) / 2, cover, inner, depth - 2 * cover);
    outlines.splice(1, 0, line('thinBar', 'stirrups', ...corners, corners[0]));
  }
  return { outlines, dimensions: [] };
}

/** Each set's height, as a share of the depth, and the way that its ends turn. */
const LEVELS: Record<string, [height: number, turn: number]> = {
  bottom: [0.12, 1],
  second: [0.22, 1],
  extraBottom: [0.3, 1],
  side: [0.5, 0],
  extraTop: [0.72, -1],
  top: [0.88, -1],
};

/** The beam is drawn deeper than it is, so that its rows can be told apart. */
function drawElevation(drawn: Drawn, bars: readonly WordedBars[]): Drawing {
  const beam = beamOf(drawn);
  const length = beamLength(beam);
  const depth = length / 6.5;
  const spans = spanRuns(beam);
  const supports = beam.supports.flatMap((width, at): Outline | [] =>
    width ? { ink: 'side', points: rectangle(at ? spans[at - 1][1] : 0, -depth / 5, width, depth / 5) } : [],
  );
  const stirrups = spacedOf(drawn, 'stirrups');
  const links = stirrupRuns(beam, drawn.values.firstLink ?? 0)
    .flatMap((run) => (stirrups ? linkStations(run, 'stirrups', stirrups.spacing, length / 36, endZoneOf(drawn)) : []))
    .map(([x, key]) => line('fineBar', key, [x, depth * 0.12], [x, depth * 0.88]));
  const margin = length / 70;
  const along = bars.flatMap(({ set, run, shape }) => {
    if (!run) return [];
    const [level, turn] = LEVELS[set];
    const [from, to] = [Math.max(run[0], margin), Math.min(run[1], length - margin)];
    const turned = shape.code !== '00' || shape.hooks?.some(Boolean);
    const end = (x: number, atEnd: boolean): Point[] => (turned && atEnd ? [[x, depth * (level + turn * 0.2)]] : []);
    const y = depth * level;
    return line(
      'bar',
      set,
      ...end(from, run[0] < spans[0][0] + beam.cover * 1.01),
      [from, y],
      [to, y],
      ...end(to, run[1] > length - beam.cover * 1.01),
    );
  });
  const dimensions =
    spans.length <= 4
      ? spans.map(([from, to]) => sizeLine(drawn, to - from, [from, 0], [to, 0], 'right'))
      : [sizeLine(drawn, length, [0, 0], [length, 0], 'right')];
  return { outlines: [...supports, concreteFace(length, depth), ...links, ...along], dimensions };
}

export const drawBeam = (drawn: Drawn, bars: readonly WordedBars[]): Pictures => ({
  section: drawSection(drawn),
  face: drawElevation(drawn, bars),
});
