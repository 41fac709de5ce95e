import { sum, sumOf } from '@/functions/measure/arithmetic';
import { linksInZones } from '@/functions/rebar/barCount';
import { clip, endedBar, insideCovers, lengthOf } from './bars';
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
