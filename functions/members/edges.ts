import type { BarSize } from '@/data/barSizes';
import { sumOf } from '@/functions/measure/arithmetic';
import { shortestEndLeg } from '@/functions/rebar/bending';
import { isUnder } from '@/functions/rebar/checks';
import { lapLength } from '@/functions/rebar/laps';
import { barsOver, endedBar, gather, insideCovers, lengthOf, otherWay } from './bars';
import { bandOf, coveredRun, layBand } from './mat';
import type { Bars, Counted, Ends, Layer, Panel, Way } from './types';

/** Metric practice bends a footing's bars up where a machine can hold the leg. US practice leaves them straight. */
export function footingEnds(size: BarSize, leg: number): Ends {
  const least = shortestEndLeg(size, { d: size.diameter, r: size.diameter * size.bendRatio }, false);
  return size.system === 'metric' && !isUnder(leg, least) ? 'bent' : 'straight';
}

/** Bars or links along these edges of a panel. A number of them is the number in all. */
export const countAlongEdges = (panel: Panel, layer: Layer, edges: readonly Way[], inset = panel.edge): number =>
  'count' in layer ? layer.count : sumOf(edges, (way) => barsOver(layer, panel.sides[way] - 2 * inset));

/** Bars in both the edges that run `way`, from cover to cover. Each edge is `width` wide. */
export function edgeBars(panel: Panel, way: Way, groups: readonly Counted[], width: number): Bars[] {
  const along = coveredRun(panel, way);
  const bands = [{ way, along, across: insideCovers(panel.sides[otherWay(way)], width / 2), count: 2 }];
  const shape = endedBar(lengthOf(along));
  return groups.map(({ size, count }, at) => ({ place: `${at}/${way}`, size, each: 2 * count, shape, bands }));
}

/** Straight bars that stand half out of these edges. The second edge that runs one way lies opposite the first. */
export function slabDowels(panel: Panel, layer: Layer, edges: readonly Way[], length: number): Bars {
  const bands = edges.map((way, at) => {
    const edge = edges.indexOf(way) === at ? 0 : panel.sides[otherWay(way)];
    return bandOf(layer, otherWay(way), [edge - length / 2, edge + length / 2], coveredRun(panel, way));
  });
  return { place: '0', size: layer.size, each: countAlongEdges(panel, layer, edges), shape: endedBar(length), bands };
}

/** L bars with a lap in each leg. */
export function cornerBars(place: string, size: BarSize, each: number, lap: number): Bars {
  const leg = lapLength(size, lap);
  return { place, size, each, shape: endedBar(leg, { ends: 'bent', leg }) };
}

/** A wall's verticals stand on its base and stop at the top cover. */
export const verticalBars = (panel: Panel, layer: Layer): Bars[] =>
  gather(layBand(panel, '0', layer.size, bandOf(layer, 1, [0, panel.sides[1] - panel.edge], coveredRun(panel, 0))));

/** Starters along one face of a wall: a foot, the length in the footing, and a lap above it. */
export const wallDowels = (
  panel: Panel,
  layer: Layer,
  { below, foot, lap }: Record<'below' | 'foot' | 'lap', number>,
): Bars => ({
  place: '0',
  size: layer.size,
  each: countAlongEdges(panel, layer, [0]),
  shape: endedBar(below + lapLength(layer.size, lap), foot ? { ends: 'bent', leg: foot } : undefined),
});
