import { length, shortLength } from '@/calculators/fields/build';
import type { MeasureField } from '@/calculators/fields/types';

// Each takes the range, in metres, outside which the unit is probably wrong.

/** Starts in metres or feet. */
export const span = (key: string, label: string, least: number, most: number): MeasureField =>
  length(key, label, { likely: [least, most], half: true });

/** Starts in millimetres or inches. */
export const section = (key: string, label: string, least: number, most: number): MeasureField =>
  shortLength(key, label, { likely: [least, most], half: true });

/** Starts in metres, like the spans beside it, or in inches. */
export const layer = (key: string, label: string, least: number, most: number): MeasureField =>
  length(key, label, {
    likely: [least, most],
    half: true,
    units: { metric: ['m', 'cm', 'mm'], imperial: ['in', 'ft'] },
  });
