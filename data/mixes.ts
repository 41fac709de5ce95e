/** Parts by volume. */
export type Mix = readonly [cement: number, sand: number, gravel: number];

/** Nominal mixes by grade. A ratio promises no strength; M25 is customary only. */
export const NOMINAL_MIXES: readonly { grade: string; mix: Mix }[] = [
  { grade: 'M5', mix: [1, 5, 10] },
  { grade: 'M7.5', mix: [1, 4, 8] },
  { grade: 'M10', mix: [1, 3, 6] },
  { grade: 'M15', mix: [1, 2, 4] },
  { grade: 'M20', mix: [1, 1.5, 3] },
  { grade: 'M25', mix: [1, 1, 2] },
];

export const DEFAULT_MIX = '1:2:4';

/** Loose dry materials for each unit of placed concrete. */
export const DRY_FACTOR = 1.54;

/** Water to cement, by mass. */
export const WATER_CEMENT_RATIO = 0.5;
