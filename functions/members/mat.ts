import type { BarSize } from '@/data/barSizes';
import { spacesInSpan } from '@/functions/rebar/barCount';
import { isUnder } from '@/functions/rebar/checks';
import { lapLength } from '@/functions/rebar/laps';
import { barsOver, clip, endedBar, gather, insideCovers, lengthOf, otherWay, WAYS } from './bars';
import { stopAtOpenings } from './openings';
import type { Band, Bars, Counted, Ending, Layer, Panel, Run, Way } from './types';

/** In diameters. A shorter stub between an opening and an edge holds nothing, and is not fixed. */
export const SHORTEST_PIECE = 10;

/** From cover to cover for a bar that lies at `offset`: in a disc, its chord. */
export function coveredRun({ sides, edge, round }: Panel, way: Way, offset = sides[otherWay(way)] / 2): Run {
  if (!round) return insideCovers(sides[way], edge);
  const middle = sides[way] / 2;
  const half = Math.sqrt(Math.max(0, (middle - edge) ** 2 - (offset - middle) ** 2));
  return [middle - half, middle + half];
}

/** A single bar lies midway. */
export function bandOf(layer: Layer, way: Way, along: Run, across: Run): Band {
  const count = barsOver(layer, lengthOf(across));
  const middle = (across[0] + across[1]) / 2;
  return { way, along, across: count > 1 ? across : [middle, middle], count };
}

/** A band's bars. They take `ending` at the band's own ends, and stop straight at an opening. */
export const layBand = (panel: Panel, place: string, size: BarSize, band: Band, ending?: Ending): Bars[] =>
  stopAtOpenings(band, panel).flatMap(({ band: piece, from, to }) => {
    const length = lengthOf(piece.along);
    const stopped = from ? (to ? 'between' : 'after') : to ? 'before' : undefined;
    if (stopped && isUnder(length, SHORTEST_PIECE * size.diameter)) return [];
    const shape = endedBar(length, from ? undefined : ending, to ? undefined : ending);
    return {
      place: stopped ? `${place}:${from ?? ''}>${to ?? ''}` : place,
      size,
      each: piece.count,
      shape,
      bands: [piece],
      stopped,
    };
  });

/** A disc's bars, one in the middle of each equal strip. Each of the `lengths` groups is cut to its shortest chord. */
function chordBars(panel: Panel, way: Way, layer: Layer, lengths: number, ending?: Ending): Bars[] {
  const [from, to] = insideCovers(panel.sides[0], panel.edge);
  const count = 'count' in layer ? layer.count : Math.max(1, spacesInSpan(to - from, layer.spacing));
  const offset = (at: number): number => from + ((at + 0.5) * (to - from)) / count;
  const chord = (at: number): number => lengthOf(coveredRun(panel, way, offset(at)));
  const half = Math.ceil(count / 2);
  const [shortest, longest] = [chord(0), chord(half - 1)];
  const groupOf = (at: number): number =>
    Math.min(lengths - 1, Math.floor(((longest - chord(at)) / (longest - shortest || 1)) * lengths));
  const bars: Bars[] = [];
  for (let after = half, first = half - 1; first >= 0; first--) {
    if (first > 0 && groupOf(first - 1) === groupOf(first)) continue;
    const along = coveredRun(panel, way, offset(first));
    const sides =
      after === half
        ? [[first, count - 1 - first]]
        : [
            [first, after - 1],
            [count - after, count - 1 - first],
          ];
    for (const [near, far] of sides) {
      const band: Band = { way, along, across: [offset(near), offset(far)], count: far - near + 1 };
      bars.push(...layBand(panel, String(groupOf(first)), layer.size, band, ending));
    }
    after = first;
  }
  return bars;
}

/** One layer of a mat, from cover to cover. A disc's chords are grouped to at most `lengths` lengths. */
export function layMat(panel: Panel, way: Way, layer: Layer, ending?: Ending, lengths = 1): Bars[] {
  if (panel.round) return gather(chordBars(panel, way, layer, lengths, ending));
  const band = bandOf(layer, way, coveredRun(panel, way), coveredRun(panel, otherWay(way)));
  return gather(layBand(panel, '0', layer.size, band, ending));
}

/** Bars along each side of each opening that has concrete beside it. They run a lap past each corner, or to the cover. */
export function trimmingBars(panel: Panel, { size, count }: Counted, lap: number): Bars[] {
  const past = lapLength(size, lap);
  const beside = (id: string, way: Way, [from, to]: Run, offset: number): Bars[] => {
    const [least, most] = coveredRun(panel, otherWay(way));
    if (isUnder(offset, least) || isUnder(most, offset)) return [];
    const along = clip([from - past, to + past], coveredRun(panel, way, offset));
    return stopAtOpenings({ way, along, across: [offset, offset], count: 1 }, panel)
      .filter(({ band }) => lengthOf(clip(band.along, [from, to])) > 0)
      .map(({ band }) => ({
        place: `${id}/${way}`,
        size,
        each: count,
        shape: endedBar(lengthOf(band.along)),
        bands: [band],
      }));
  };
  return gather(
    panel.openings.flatMap(({ id, sides }) =>
      WAYS.flatMap((way) => {
        const [near, far] = sides[otherWay(way)];
        return [near - panel.edge, far + panel.edge].flatMap((offset) => beside(id, way, sides[way], offset));
      }),
    ),
  );
}
