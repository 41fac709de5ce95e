import { arc, rectangle } from '@/functions/drawing/shapes';
import { innerTieSides } from '@/functions/members/links';
import type { Faces } from '@/functions/rebar/spacing';
import { barEnd, closedLink, concreteFace, line, spread } from '@/functions/rebar/sectionParts';
import type { Drawing, Outline, Point } from '@/types/drawing';
import { countedOf, spacedOf } from './drawn';
import { facesOf, holdsInnerTie } from './frames';
import { endZoneOf } from './links';
import { diametersOf, drawnCover, drawnDiameter, linkStations, sizeLine, stretched } from './sketching';
import type { Drawn, Pictures } from './types';

/** The column upright, drawn stouter than it is. */
function drawElevation(drawn: Drawn): Drawing {
  const { sizes, texts, values } = drawn;
  const { height } = sizes;
  const wide = height / 2.2;
  const edge = wide / 7;
  const onFooting = texts.standsOn === 'footing';
  const [bottom, top] = [onFooting ? -height / 7 : 0, texts.above === 'lap' ? height * 1.16 : height - edge / 2];
  const upright = (x: number, out: number): Outline =>
    line('bar', 'main', [x + (values.foot ? out : 0), bottom], [x, bottom], [x, top]);
  const ties = spacedOf(drawn, 'ties');
  const stations = ties
    ? linkStations([edge / 2, height - edge / 2], 'ties', ties.spacing, height / 14, endZoneOf(drawn))
    : [];
  const links =
    texts.hoops === 'helix' && ties
      ? [line('fineBar', 'ties', ...stations.map(([y], at): Point => [at % 2 ? wide - edge : edge, y]))]
      : stations.map(([y, key]) => line('fineBar', key, [edge, y], [wide - edge, y]));
  const base = onFooting ? height / 5 : height / 14;
  const outlines: Outline[] = [
    { ink: 'side', key: 'below', points: rectangle(-wide * 0.7, -base, wide * 2.4, base) },
    concreteFace(wide, height),
    ...links,
    ...(countedOf(drawn, 'main').length ? [upright(edge, -wide / 2), upright(wide - edge, wide / 2)] : []),
  ];
  return { outlines, dimensions: [sizeLine(drawn, height, [wide, 0], [wide, height], 'right')] };
}

/** The corners first, and then the bars between them in opposite pairs. */
function placeBars([across, down]: Faces, [width, depth]: Point, inset: number): Point[] {
  const [xs, ys] = [spread(inset, width - inset, across), spread(inset, depth - inset, down)];
  return [
    ...rectangle(inset, inset, width - 2 * inset, depth - 2 * inset),
    ...xs.slice(1, -1).flatMap((x): Point[] => [
      [x, inset],
      [x, depth - inset],
    ]),
    ...ys.slice(1, -1).flatMap((y): Point[] => [
      [inset, y],
      [width - inset, y],
    ]),
  ];
}

function innerTies(drawn: Drawn, faces: Faces, [width, depth]: Point, cover: number, inset: number): Outline[] {
  const { values, texts } = drawn;
  // A cross tie stands at a bar, where there is one for it.
  const stations = (side: number, onFace: number, ties = 0): number[] => {
    const at = spread(inset, side - inset, Math.max(onFace, ties + 2)).slice(1, -1);
    return spread(0, at.length - 1, ties).map((place) => at[Math.round(place)]);
  };
  const ties = [
    ...stations(depth, faces[1], values.crossTies).map((y) =>
      line('thinBar', 'crossTies', [cover, y], [width - cover, y]),
    ),
    ...stations(width, faces[0], values.deepTies).map((x) =>
      line('thinBar', 'deepTies', [x, cover], [x, depth - cover]),
    ),
  ];
  const closed = (corners: Point[]): Outline[] => [...ties, line('thinBar', 'innerTie', ...corners, corners[0])];
  if (texts.innerTie === 'diamond')
    return closed([
      [width / 2, cover],
      [width - cover, depth / 2],
      [width / 2, depth - cover],
      [cover, depth / 2],
    ]);
  if (texts.innerTie !== 'closed' || !holdsInnerTie(faces)) return ties;
  const [wide, deep] = innerTieSides([width - 2 * cover, depth - 2 * cover], faces, inset - cover, 0);
  return closed(rectangle((width - wide) / 2, (depth - deep) / 2, wide, deep));
}

/** The section lies with its longer side level, which suits a phone. */
export function drawColumn(drawn: Drawn): Pictures {
  const sides = stretched(drawn.sizes.width, drawn.sizes.depth, 2);
  const [width, depth] = sides;
  const least = Math.min(width, depth);
  const cover = drawnCover(drawn, least);
  const inset = cover + least / 12;
  const faces = facesOf(drawn)?.faces ?? [2, 2];
  const places = placeBars(faces, sides, inset);
  const outlines = [
    concreteFace(width, depth),
    ...(spacedOf(drawn, 'ties') ? [closedLink(width, depth, cover, 'ties')] : []),
    ...innerTies(drawn, faces, sides, cover, inset),
    ...diametersOf(countedOf(drawn, 'main'))
      .slice(0, places.length)
      .map((diameter, at) => barEnd(places[at], drawnDiameter(diameter, least), 'main')),
  ];
  const turned = outlines.map((outline) => ({ ...outline, points: outline.points.map(([x, y]): Point => [y, x]) }));
  return { section: { outlines: depth > width ? turned : outlines, dimensions: [] }, face: drawElevation(drawn) };
}

export function drawRoundColumn(drawn: Drawn): Pictures {
  const size = drawn.sizes.diameter;
  const hoop = size / 2 - drawnCover(drawn, size);
  const circle = hoop - size / 16;
  const bars = diametersOf(countedOf(drawn, 'main')).map((diameter, at, all) => {
    const angle = (2 * Math.PI * at) / all.length;
    return barEnd([circle * Math.sin(angle), circle * Math.cos(angle)], drawnDiameter(diameter, size), 'main');
  });
  const outlines: Outline[] = [
    { ink: 'front', points: arc([0, 0], size / 2) },
    ...(spacedOf(drawn, 'ties') ? [line('thinBar', 'ties', ...arc([0, 0], hoop))] : []),
    ...bars,
  ];
  return { section: { outlines, dimensions: [] }, face: drawElevation(drawn) };
}
