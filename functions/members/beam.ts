import { sum, sumOf } from '@/functions/measure/arithmetic';
import { linksInZones } from '@/functions/rebar/barCount';
import { fitInRow, minimumGap, type BarRow } from '@/functions/rebar/spacing';
import { clip, countOf, endedBar, insideCovers, lengthOf, thickest } from './bars';
import type { EndZone } from './links';
import type { Bars, Counted, Ending, Reach, Run } from './types';

/** A beam seen from the side. It has one more support than spans, and a support may have no width. */
export interface Beam {
  spans: readonly number[];
  supports: readonly number[];
  cover: number;
}

export const beamLength = ({ spans, supports }: Beam): number => sum(spans) + sum(supports);

/** Each clear span, measured from the beam's outer end. */
export function spanRuns({ spans, supports }: Beam): Run[] {
  let end = 0;
  return spans.map((span, at) => {
    end += supports[at] + span;
    return [end - span, end];
  });
}

function barsAlong(
  beam: Beam,
  groups: readonly Counted[],
  where: string,
  wanted: Run,
  start?: Ending,
  end?: Ending,
): Bars[] {
  const run = clip(wanted, insideCovers(beamLength(beam), beam.cover));
  const shape = endedBar(lengthOf(run), start, end);
  return groups.map(({ size, count }, at) => ({ place: `${at}${where}`, size, each: count, shape, run }));
}

export const throughBars = (beam: Beam, groups: readonly Counted[], ending?: Ending): Bars[] =>
  barsAlong(beam, groups, '', [0, beamLength(beam)], ending, ending);

/** The extra top bars over one support. At an end support they end as the through bars do. A reach of 0 gives none. */
export function barsOverSupport(
  beam: Beam,
  at: number,
  groups: readonly Counted[],
  reach: Reach,
  ending: Ending,
): Bars[] {
  const runs = spanRuns(beam);
  const [before, after] = [runs[at - 1], runs[at]] as (Run | undefined)[];
  const share = before && after ? reach.inner : reach.end;
  if (!share) return [];
  const from = before ? before[1] - share * lengthOf(before) : 0;
  const to = after ? after[0] + share * lengthOf(after) : beamLength(beam);
  return barsAlong(
    beam,
    groups,
    `@${after ? at : 'end'}`,
    [from, to],
    before ? undefined : ending,
    after ? undefined : ending,
  );
}

/** The extra bottom bars of one span: a share of it, about its middle. */
export function barsInMidspan(beam: Beam, at: number, groups: readonly Counted[], share: number): Bars[] {
  const [from, to] = spanRuns(beam)[at];
  const short = ((to - from) * (1 - share)) / 2;
  return barsAlong(beam, groups, `@${at}`, [from + short, to - short]);
}

/** From the first stirrup of each span to its last: `first` off a support's face, or a cover where there is no support. */
export function stirrupRuns(beam: Beam, first: number): Run[] {
  const off = (at: number): number => (beam.supports[at] ? first : beam.cover);
  const covered = insideCovers(beamLength(beam), beam.cover);
  return spanRuns(beam).map(([from, to], at) => clip([from + off(at), to - off(at + 1)], covered));
}

export const countLinks = (runs: readonly Run[], spacing: number, zone?: EndZone): number =>
  sumOf(runs, (run) => linksInZones(lengthOf(run), spacing, zone));

/** A beam's section with its bars. `link` is the stirrups' diameter, or 0. */
export type Cage = Record<'width' | 'depth' | 'cover' | 'link', number> & Record<CageSet, Counted[]>;

export type CageSet = 'bottom' | 'extraBottom' | 'second' | 'top' | 'extraTop' | 'side';

export function rowOf({ width, cover, link }: Cage, groups: readonly Counted[]): BarRow {
  const count = countOf(groups);
  const diameter = sumOf(groups, (group) => group.count * group.size.diameter) / count;
  return { width, cover, link, count, diameter, largest: thickest(...groups) };
}

export const fullerRow = ({ top, bottom }: Cage): Counted[] => (countOf(top) > countOf(bottom) ? top : bottom);

/** The sets in each row, from a face inwards. Extra bars join the first row that has room for them, or make another. */
export function rowsAt(cage: Cage, face: 'top' | 'bottom'): CageSet[][] {
  const through: CageSet[] = face === 'top' ? ['top'] : ['bottom', 'second'];
  const rows = through.filter((set) => cage[set].length).map((set) => [set]);
  const extra = face === 'top' ? 'extraTop' : 'extraBottom';
  if (!cage[extra].length) return rows;
  const roomy = rows.find(([set]) => fitInRow(rowOf(cage, [...cage[set], ...cage[extra]])).fits);
  return roomy ? rows.map((row) => (row === roomy ? [...row, extra] : row)) : [...rows, [extra]];
}

/** The least section that holds these rows with the minimum gap between them. Side bars stand in pairs. */
export function leastSection(cage: Cage): { width: number; depth: number } {
  const rows = [...rowsAt(cage, 'bottom'), ...rowsAt(cage, 'top')];
  const diameters = rows.map((row) => thickest(...row.flatMap((set) => cage[set])));
  const [side, sideBars] = [thickest(...cage.side), countOf(cage.side)];
  const pairs = Math.ceil(sideBars / 2);
  const largest = Math.max(side, ...diameters);
  const shell = 2 * (cage.cover + cage.link);
  return {
    width: shell + Math.max(largest, sideBars > 1 ? 2 * side + minimumGap(side) : 0),
    depth: shell + sum(diameters) + pairs * side + Math.max(0, rows.length + pairs - 1) * minimumGap(largest),
  };
}
