import type { BarSize } from '@/data/barSizes';
import { sum, sumOf } from '@/functions/measure/arithmetic';
import { roundUp } from '@/functions/measure/rounding';
import { isUnder } from '@/functions/rebar/checks';
import { clip, endedBar, gather, lengthOf, otherWay } from './bars';
import { bandOf, coveredRun, layBand } from './mat';
import type { Bars, Ending, Layer, Panel, Reach, Run, Way } from './types';

/** A slab's bays one way: so many equal ones, or the length of each. */
export type Bays = number | readonly number[];

/** A stretch of a slab. Those that equal bays make alike share a place. */
export interface Strip {
  place: string;
  run: Run;
}

/** In metres. Bays from centre to centre fall short of the slab by half of each outer support. */
const OUTER_SUPPORTS = 1;

/** Typed bays, with what they lack of the slab's side shared between the two end ones. Undefined where they are not its bays. */
export function fitBays(lengths: readonly number[], side: number): number[] | undefined {
  const short = side - sum(lengths);
  if (isUnder(short, 0) || isUnder(OUTER_SUPPORTS, short)) return undefined;
  return lengths.map((length, at) => (at === 0 || at === lengths.length - 1 ? length + short / 2 : length));
}

function bayRuns(side: number, bays: Bays): Run[] {
  const lengths = typeof bays === 'number' ? Array<number>(bays).fill(side / bays) : bays;
  return lengths.map((length, at) => {
    const from = sum(lengths.slice(0, at));
    return [from, from + length];
  });
}

/** Where top bars lie over each support. `support` counts from 0 at the first edge. A reach of 0 gives none. */
export function topStrips(
  panel: Panel,
  way: Way,
  bays: Bays,
  reach: Reach,
): (Strip & { support: number; atEdge: boolean })[] {
  const runs = bayRuns(panel.sides[way], bays);
  const covered = coveredRun(panel, way);
  const equal = typeof bays === 'number';
  const inner = runs.slice(1).map((after, at) => {
    const run: Run = [after[0] - reach.inner * lengthOf(runs[at]), after[0] + reach.inner * lengthOf(after)];
    return { place: String(equal ? 1 : at + 1), run, support: at + 1, atEdge: false };
  });
  const first: Run = [covered[0], covered[0] + reach.end * lengthOf(runs[0])];
  const last: Run = [covered[1] - reach.end * lengthOf(runs.at(-1)!), covered[1]];
  return [
    { place: '0', run: first, support: 0, atEdge: true },
    ...inner,
    { place: equal ? '0' : 'end', run: last, support: runs.length, atEdge: true },
  ]
    .map((strip) => ({ ...strip, run: clip(strip.run, covered) }))
    .filter(({ run }) => lengthOf(run) > 0);
}

/** Top bars across a support, spread over the slab inside its covers. */
export const topBars = (panel: Panel, way: Way, { place, run }: Strip, layer: Layer): Bars[] =>
  layBand(panel, `${way}@${place}`, layer.size, bandOf(layer, way, run, coveredRun(panel, otherWay(way))));

/** Bars under the strips of top bars that run `way`, counted over each strip's length. */
export function distributionBars(panel: Panel, way: Way, strips: readonly Strip[], layer: Layer): Bars[] {
  const cross = otherWay(way);
  const bands = strips.map(({ run }) => bandOf(layer, cross, coveredRun(panel, cross), run));
  return gather(bands.flatMap((band) => layBand(panel, String(way), layer.size, band)));
}

export interface Crank {
  rise: number;
  /** From a support to the top of the crank, for a bay of this length. */
  at: (bay: number) => number;
  /** The share of the next bay that the bar runs on into. */
  reach: number;
  ending: Ending;
}

/** Makes every second bar of `whole` a cranked bar in each bay, which rises at 45° towards both its supports. */
export function crankEverySecond(
  panel: Panel,
  way: Way,
  bays: Bays,
  whole: Bars,
  { rise, at, reach, ending }: Crank,
): Bars[] {
  const runs = bayRuns(panel.sides[way], bays);
  const covered = coveredRun(panel, way);
  const each = Math.floor(whole.each / 2);
  const cranked = runs.map((bay, number): Bars => {
    const [before, after] = [runs[number - 1], runs[number + 1]] as (Run | undefined)[];
    const run = clip(
      [before ? bay[0] - reach * lengthOf(before) : 0, after ? bay[1] + reach * lengthOf(after) : Infinity],
      covered,
    );
    const top = at(lengthOf(bay));
    const ends = [
      { leg: bay[0] + top - run[0], ending: before ? undefined : ending },
      { leg: run[1] - (bay[1] - top), ending: after ? undefined : ending },
    ];
    // With equal bays, the last bay's bar is the first one's turned round.
    const equal = typeof bays === 'number';
    const [start, end] = equal && !after ? ends.reverse() : ends;
    const legs = { A: start.leg, B: rise * Math.SQRT2, C: lengthOf(bay) - 2 * (top + rise), D: rise, E: end.leg };
    const { hooks } = endedBar(0, start.ending, end.ending);
    const place = `crank@${equal ? Number(Boolean(before && after)) : number}`;
    return {
      place,
      size: whole.size,
      each,
      shape: { code: '46', legs, hooks },
      bands: whole.bands?.map((band) => ({ ...band, along: run })),
    };
  });
  return gather([{ ...whole, each: whole.each - each }, ...cranked]);
}

/** The length that these runs cover, counting an overlap once. They come in order. */
function lengthCovered(strips: readonly Strip[]): number {
  let end = -Infinity;
  return sumOf(strips, ({ run }) => {
    const added = Math.max(0, run[1] - Math.max(run[0], end));
    end = Math.max(end, run[1]);
    return added;
  });
}

/** The area of a panel that lies under its strips of top bars, both ways. */
export function areaUnder({ sides: [length, width] }: Panel, [along, across]: readonly (readonly Strip[])[]): number {
  return length * width - (length - lengthCovered(along)) * (width - lengthCovered(across));
}

export const panelArea = ({ sides, round, openings }: Panel): number =>
  sides[0] * sides[1] * (round ? Math.PI / 4 : 1) -
  sumOf(openings, (one) => lengthOf(one.sides[0]) * lengthOf(one.sides[1]));

export function chairs(
  size: BarSize,
  area: number,
  chair: Record<'areaEach' | 'height' | 'top' | 'foot', number>,
): Bars {
  const { areaEach, height, top, foot } = chair;
  const shape = { code: '98', legs: { A: top, B: height, C: foot, D: foot } };
  return { place: '0', size, each: Math.max(1, roundUp(area / areaEach)), shape };
}
