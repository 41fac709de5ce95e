import { sumOf } from '@/functions/measure/arithmetic';
import { roundDown, settle } from '@/functions/measure/rounding';

/** Doors or windows of one size. */
export interface Openings {
  count: number;
  width: number;
  height: number;
}

/** A wall of this height has room for one row of doors and windows. */
const STOREY_M = 2.5;

export const areaOfOpenings = (openings: readonly Openings[]): number =>
  sumOf(openings, ({ count, width, height }) => count * width * height);

export const widthOfOpenings = (openings: readonly Openings[]): number =>
  sumOf(openings, ({ count, width }) => count * width);

/** Whether they can stand side by side in `run` metres of wall, one row to a storey. */
export const fitSideBySide = (openings: readonly Openings[], run: number, height: number): boolean =>
  settle(widthOfOpenings(openings)) <= settle(run * Math.max(1, roundDown(height / STOREY_M)));
