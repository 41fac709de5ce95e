import { sum } from '@/functions/measure/arithmetic';
import { isUnder } from '@/functions/rebar/checks';
import { lengthOf, otherWay, WAYS } from './bars';
import type { Band, Opening, Panel, Run } from './types';

/** Like openings. `at` is the distance of the first from the panel's start each way, where it is known. */
export interface OpeningGroup {
  id: string;
  count: number;
  sizes: readonly [number, number];
  at: readonly [number | undefined, number | undefined];
}

/** Lays lengths along a side with equal gaps between them and at both ends. */
function spaceOut(lengths: readonly number[], side: number): Run[] {
  const gap = (side - sum(lengths)) / (lengths.length + 1);
  let end = 0;
  return lengths.map((length) => {
    end += gap + length;
    return [end - length, end];
  });
}

function inRows(groups: readonly OpeningGroup[], length: number): OpeningGroup[][] {
  const rows: OpeningGroup[][] = [];
  let used = Infinity;
  for (const one of groups.flatMap((group) => Array<OpeningGroup>(group.count).fill(group))) {
    if (isUnder(length, used + one.sizes[0])) {
      rows.push([]);
      used = 0;
    }
    rows.at(-1)!.push(one);
    used += one.sizes[0];
  }
  return rows;
}

/** Openings with no distance are spread evenly in rows. Those after a placed one share the length that is left. */
export function placeOpenings(groups: readonly OpeningGroup[], [length, width]: Panel['sides']): Opening[] {
  const across = ({ sizes, at }: OpeningGroup, [from, to]: Run): Run => {
    const start = at[1] ?? (from + to - sizes[1]) / 2;
    return [start, start + sizes[1]];
  };
  const rows = inRows(
    groups.filter(({ at }) => at[0] === undefined),
    length,
  );
  const lanes = spaceOut(
    rows.map((row) => Math.max(...row.map(({ sizes }) => sizes[1]))),
    width,
  );
  const spread = rows.flatMap((row, lane) =>
    spaceOut(
      row.map(({ sizes }) => sizes[0]),
      length,
    ).map((along, at): Opening => ({ id: row[at].id, sides: [along, across(row[at], lanes[lane])] })),
  );
  const placed = groups.flatMap((group) => {
    const {
      id,
      count,
      sizes,
      at: [first],
    } = group;
    if (first === undefined) return [];
    const pitch = Math.max(sizes[0], (length - first) / count);
    const along = (at: number): Run => [first + at * pitch, first + at * pitch + sizes[0]];
    return Array.from({ length: count }, (_, at): Opening => ({ id, sides: [along(at), across(group, [0, width])] }));
  });
  return [...spread, ...placed];
}

/** The way in which an opening stands outside its panel, if it does. */
export const wayOutside = ({ sides }: Opening, panel: Panel): 0 | 1 | undefined =>
  WAYS.find((way) => isUnder(sides[way][0], 0) || isUnder(panel.sides[way], sides[way][1]));

/** Part of a band. `from` and `to` are the openings that it stops at. */
export interface BandPart {
  band: Band;
  from?: string;
  to?: string;
}

/** What is left of a band once each bar that meets an opening has stopped at that opening's cover. */
export function stopAtOpenings(band: Band, { openings, edge }: Panel): BandPart[] {
  const { way, along, across, count } = band;
  const pitch = count > 1 ? lengthOf(across) / (count - 1) : 1;
  const met = openings
    .map(({ id, sides }) => {
      const [near, far] = sides[otherWay(way)];
      const first = Math.max(0, Math.floor((near - edge - across[0]) / pitch + 1e-9) + 1);
      const after = Math.min(count, Math.ceil((far + edge - across[0]) / pitch - 1e-9));
      return { id, first, after, from: sides[way][0] - edge, to: sides[way][1] + edge };
    })
    .filter(({ first, after, from, to }) => first < after && from < along[1] && to > along[0])
    .sort((a, b) => a.from - b.from);
  if (!met.length) return [{ band }];

  // Between two of these places, the same openings stop every bar.
  const changes = [...new Set([0, count, ...met.flatMap(({ first, after }) => [first, after])])].sort((a, b) => a - b);
  return changes.slice(1).flatMap((after, at) => {
    const first = changes[at];
    const bars = {
      way,
      count: after - first,
      across: [across[0] + first * pitch, across[0] + (after - 1) * pitch] as Run,
    };
    const parts: BandPart[] = [];
    let start: { at: number; id?: string } = { at: along[0] };
    for (const opening of met.filter((one) => one.first <= first && one.after >= after)) {
      parts.push({ band: { ...bars, along: [start.at, opening.from] }, from: start.id, to: opening.id });
      if (opening.to > start.at) start = { at: opening.to, id: opening.id };
    }
    parts.push({ band: { ...bars, along: [start.at, along[1]] }, from: start.id });
    return parts.filter((piece) => lengthOf(piece.band.along) > 0);
  });
}
