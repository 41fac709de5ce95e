import { lapLength } from '@/functions/rebar/laps';
import { fitOnFaces, type BarRow, type Faces } from '@/functions/rebar/spacing';
import { countOf, endedBar, thickest } from './bars';
import type { Bars, Counted } from './types';

export interface ColumnRun {
  height: number;
  cover: number;
  /** The lap above in diameters, or 0 where the bars stop at the cover. */
  lap: number;
  /** The length in the footing, and of the bent foot there. Each may be 0. */
  below: number;
  foot: number;
}

export const columnBars = (groups: readonly Counted[], { height, cover, lap, below, foot }: ColumnRun): Bars[] =>
  groups.map(({ size, count }, at) => {
    const top = height + (lap ? lapLength(size, lap) : -cover);
    const shape = endedBar(below + top, foot ? { ends: 'bent', leg: foot } : undefined);
    return { place: String(at), size, each: count, shape };
  });

/** A face's bars as a row of the bars between the corners. What the corner bars have over those counts with the link. */
export function faceRow(groups: readonly Counted[], width: number, cover: number, link: number): BarRow {
  const [corners, ...others] = groups;
  const diameter = corners.count > 4 || !others.length ? thickest(...groups) : thickest(...others);
  const count = countOf(groups);
  return { width, cover, link: link + corners.size.diameter - diameter, diameter, count, largest: thickest(...groups) };
}

/** Shares bars between the faces for the widest gap, among the ways that fit and that `suit` the inner ties if any do. */
export function shareFaces(row: BarRow, depth: number, suit: (faces: Faces) => boolean): Faces {
  const inFaces = Math.max(4, Math.floor(row.count / 2) + 2);
  const ways = Array.from({ length: inFaces - 3 }, (_, at) => {
    const faces: Faces = [at + 2, inFaces - at - 2];
    return { faces, ...fitOnFaces(row, depth, faces) };
  });
  const suited = ways.filter(({ faces, fits }) => fits && suit(faces));
  return (suited.length ? suited : ways).reduce((best, way) => (way.gap > best.gap + 1e-9 ? way : best)).faces;
}
