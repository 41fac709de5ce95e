// Sections of slabs, footings and walls. They are drawn on one grid, far thicker than they are, so that the layers show.
import { barEnd, concreteFace, line, spread } from '@/functions/rebar/sectionParts';
import type { Drawing, Outline, Point } from '@/types/drawing';
import { drawPlan } from './drawPlan';
import { layerOf } from './drawn';
import { diametersOf } from './sketching';
import type { Drawn, Pictures, WordedBars } from './types';

const [WIDE, INSET, DOT, LAYER] = [100, 6, 3, 5];

const mirrored = (half: Point[]): Point[] => [...half, ...half.map(([x, y]): Point => [WIDE - x, y]).reverse()];

const section = (outlines: Outline[]): Drawing => ({ outlines, dimensions: [] });

/** A layer seen end on: its own number of bars, or a few to stand for a spacing. */
function dotsOf(drawn: Drawn, set: string, y: number, from = INSET + LAYER, to = WIDE - from, few = 7): Outline[] {
  const layer = layerOf(drawn, set);
  const count = !layer ? 0 : 'count' in layer ? Math.min(layer.count, 14) : few;
  return spread(from, to, count).map((x) => barEnd([x, y], DOT, set));
}

/** A layer seen from the side, with its ends turned by `rise`. */
const runOf = (drawn: Drawn, set: string, y: number, rise = 0): Outline[] =>
  layerOf(drawn, set)
    ? [
        line(
          'thinBar',
          set,
          ...mirrored([
            [INSET, y + rise],
            [INSET, y],
          ]),
        ),
      ]
    : [];

/** A cut across the width, through both mats. */
function matLayers(drawn: Drawn, bars: readonly WordedBars[], high: number): Outline[] {
  const [low, top] = [INSET, high - INSET];
  const riseOf = (set: string): number => {
    const shape = bars.find((one) => one.set === set)?.shape;
    return shape?.code === '21' ? top - low - LAYER : shape?.hooks?.some(Boolean) ? 2 * LAYER : 0;
  };
  const isCranked = (set: string): boolean => bars.some((one) => one.set === set && one.shape.code === '46');
  const overSupports = [
    [INSET, 32],
    [WIDE - 32, WIDE - INSET],
  ].flatMap(([from, to]) => [
    ...(layerOf(drawn, 'topBars') ? [line('thinBar', 'topBars', [from, top], [to, top])] : []),
    ...dotsOf(drawn, 'distribution', top - LAYER, from + 3, to - 3, 3),
  ]);
  const chair: Point[] = [
    [36, low + 2 * LAYER],
    [44, low + 2 * LAYER],
    [44, top - 2 * LAYER],
  ];
  return [
    ...runOf(drawn, 'crosswise', low, riseOf('crosswise')),
    ...dotsOf(drawn, 'lengthwise', low + LAYER),
    ...runOf(drawn, 'topCrosswise', top, -riseOf('topCrosswise')),
    ...dotsOf(drawn, 'topLengthwise', top - LAYER),
    ...overSupports,
    ...(isCranked('crosswise')
      ? [
          line(
            'thinBar',
            'crosswise',
            ...mirrored([
              [INSET, top],
              [16, top],
              [16 + top - low, low],
            ]),
          ),
        ]
      : []),
    ...(isCranked('lengthwise') ? dotsOf(drawn, 'lengthwise', top - LAYER, 18, WIDE - 18, 3) : []),
    ...(drawn.sets.chairs?.length ? [line('thinBar', 'chairs', ...mirrored(chair))] : []),
    ...(layerOf(drawn, 'dowels') ? [line('bar', 'dowels', [-10, high / 2], [14, high / 2])] : []),
  ];
}

function thickEdges(drawn: Drawn, high: number): Outline[] {
  const [drop, foot] = [20, 22];
  const count = diametersOf((drawn.sets.edgeBars ?? []).map(({ size, count = 0 }) => ({ size, count }))).length;
  const link: Point[] = [
    [4, 4 - drop],
    [foot - 4, 4 - drop],
    [foot - 4, high - 4],
    [4, high - 4],
    [4, 4 - drop],
  ];
  const flips = [(x: number): number => x, (x: number): number => WIDE - x];
  return [
    {
      ink: 'front',
      points: mirrored([
        [0, high],
        [0, -drop],
        [foot, -drop],
        [foot + drop * 0.7, 0],
      ]),
    },
    ...flips.flatMap((flip) => [
      ...(layerOf(drawn, 'edgeLinks')
        ? [line('fineBar', 'edgeLinks', ...link.map(([x, y]): Point => [flip(x), y]))]
        : []),
      ...spread(8, foot - 8, Math.min(count, 4)).map((x) => barEnd([flip(x), 8 - drop], DOT, 'edgeBars')),
    ]),
  ];
}

/** L bars in these corners of a plan. */
const cornersOf = (drawn: Drawn, set: string, length: number, width: number): Outline[] => {
  const [inset, leg] = [Math.min(length, width) / 9, Math.min(length, width) / 4];
  const corner = (x: number, y: number, right: number, up: number): Outline =>
    line('bar', set, [x + right * leg, y], [x, y], [x, y + up * leg]);
  if (!layerOf(drawn, set)) return [];
  return [1, -1].flatMap((right) =>
    [1, -1].map((up) => corner(right > 0 ? inset : length - inset, up > 0 ? inset : width - inset, right, up)),
  );
};

export function drawSlab(drawn: Drawn, bars: readonly WordedBars[]): Pictures {
  const thickened = drawn.shape === 'thickenedSlab';
  const high = thickened ? 34 : 42;
  return {
    section: section([
      ...(thickened ? thickEdges(drawn, high) : [concreteFace(WIDE, high)]),
      ...matLayers(drawn, bars, high),
    ]),
    face: drawPlan(drawn, bars, (length, width) => cornersOf(drawn, 'edgeCorners', length, width)),
  };
}

export function drawFooting(drawn: Drawn, bars: readonly WordedBars[]): Pictures {
  const sloped = drawn.shape === 'slopedFooting';
  const high = sloped ? 30 : 48;
  const concrete: Outline = sloped
    ? {
        ink: 'front',
        points: mirrored([
          [0, 0],
          [0, high],
          [34, high + 22],
        ]),
      }
    : concreteFace(WIDE, high);
  return { section: section([concrete, ...matLayers(drawn, bars, high)]), face: drawPlan(drawn, bars) };
}

/** The section is a level cut, and the face has the dowels at its base. */
export function drawWall(drawn: Drawn, bars: readonly WordedBars[]): Pictures {
  const high = 40;
  const faces =
    drawn.texts.faces === 'two'
      ? [
          [INSET, LAYER],
          [high - INSET, -LAYER],
        ]
      : [[(high - LAYER) / 2, LAYER]];
  const layers = faces.flatMap(([y, inward]) => [
    ...runOf(drawn, 'horizontal', y),
    ...dotsOf(drawn, 'vertical', y + inward),
  ]);
  const starters = (length: number, height: number): Outline[] => [
    ...spread(length / 20, length * 0.95, layerOf(drawn, 'wallDowels') ? 7 : 0).map((x) =>
      line('thinBar', 'wallDowels', [x + length / 30, -height / 9], [x, -height / 9], [x, height / 4]),
    ),
    ...spread(height / 8, height * 0.875, layerOf(drawn, 'wallCorners') ? 4 : 0).map((y) =>
      line('thinBar', 'wallCorners', [length / 60, y], [length / 6, y]),
    ),
  ];
  return { section: section([concreteFace(WIDE, high), ...layers]), face: drawPlan(drawn, bars, starters) };
}

/** A cut across a flight's waist. */
export const drawWaist = (drawn: Drawn): Drawing =>
  section([
    concreteFace(WIDE, 40),
    ...dotsOf(drawn, 'waistBars', INSET),
    ...runOf(drawn, 'stairCross', INSET + LAYER),
    ...dotsOf(drawn, 'stairTop', 40 - INSET),
    ...(layerOf(drawn, 'stairTop') ? runOf(drawn, 'stairCross', 40 - INSET - LAYER) : []),
  ]);
