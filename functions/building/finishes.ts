import { plusPercent } from '@/functions/measure/arithmetic';

/** Litres or gallons, unrounded. `coverageM2` is what one of them covers in one coat. */
export const paintNeeded = (areaM2: number, coats: number, coverageM2: number): number => (areaM2 * coats) / coverageM2;

/** Unrounded. Cut edges are part of the wastage. */
export const tilesNeeded = (floorM2: number, tileM2: number, wastagePct: number): number =>
  plusPercent(floorM2, wastagePct) / tileM2;
