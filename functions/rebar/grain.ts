import { toBase } from '@/functions/measure/convert';
import { roundDown, roundTo, settle } from '@/functions/measure/rounding';
import type { UnitSystem } from '@/types/measure';

/** The smallest length that is measured out. */
export const GRAIN: Record<UnitSystem, number> = { metric: toBase(1, 'mm'), imperial: toBase(1 / 16, 'in') };

export const roundDownTo = (length: number, step: number): number => settle(roundDown(length / step) * step);

export const roundToNearest = (length: number, step: number): number =>
  settle(roundTo(settle(length / step), 0) * step);
