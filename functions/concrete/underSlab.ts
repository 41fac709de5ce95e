import { roundUp } from '@/functions/measure/rounding';

/** A slab, a roll or a sheet, in metres. */
export type Plan = readonly [length: number, width: number];

/** The loose gravel that compacts to a layer of this depth. */
export const looseBase = (areaM2: number, depth: number, compactionPct: number): number =>
  (areaM2 * depth) / (1 - compactionPct / 100);

/** How many pieces cover a run, each lapping the one before. Not rounded. */
const lapped = (run: number, piece: number, lap: number): number => Math.max(run / piece, (run - lap) / (piece - lap));

const eitherWay = <T>([length, width]: Plan, lay: (slab: Plan) => T, size: (laid: T) => number): T => {
  const [along, across] = [lay([length, width]), lay([width, length])];
  return size(across) < size(along) ? across : along;
};

export interface MembraneLayout {
  /** Under one slab. */
  strips: number;
  stripLength: number;
  /** Under all `count` slabs, and not rounded: the rest of a roll serves the next slab. */
  rolls: number;
}

/** Strips of a roll's full width, laid the way that takes less. */
export const layMembrane = (slab: Plan, roll: Plan, lap: number, count: number): MembraneLayout =>
  eitherWay(
    slab,
    ([stripLength, across]) => {
      const strips = roundUp(lapped(across, roll[1], lap));
      return { strips, stripLength, rolls: lapped(count * strips * stripLength, roll[0], lap) };
    },
    ({ rolls }) => rolls,
  );

/** Whole sheets end to end and side by side over one slab, turned the way that takes fewer. Offcuts are not used again. */
export const layMesh = (slab: Plan, sheet: Plan, lap: number): [endToEnd: number, sideBySide: number] =>
  eitherWay(
    slab,
    ([length, width]): [number, number] => [
      roundUp(lapped(length, sheet[0], lap)),
      roundUp(lapped(width, sheet[1], lap)),
    ],
    ([along, across]) => along * across,
  );
