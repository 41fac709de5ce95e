import type { UnitSystem } from '@/types/measure';
import { UNITS, type UnitId } from './units';

/** What sand and gravel are sold by. */
export const BUYING_UNITS: readonly { value: UnitId; label: string }[] = [
  { value: 'm3', label: 'm³' },
  { value: 'yd3', label: 'yd³' },
  { value: 'ft3', label: 'ft³' },
  { value: 'brass', label: 'Brass' },
  { value: 'tonne', label: 'Tonnes' },
  { value: 'shortTon', label: 'Short tons' },
];

/** The units that results are given in. `fine` is for small volumes, and is the cube of `length`. */
export const RESULT_UNITS = {
  metric: { length: 'm', area: 'm2', volume: 'm3', fine: 'm3', water: 'L', box: 'L', mass: 'kg' },
  imperial: { length: 'ft', area: 'ft2', volume: 'yd3', fine: 'ft3', water: 'usGal', box: 'ft3', mass: 'lb' },
} as const satisfies Record<UnitSystem, Record<string, UnitId>>;

/** Ready-mix steps and truck loads, in the system's volume unit. The first of each is the default. */
export const READY_MIX_TERMS = {
  metric: { steps: [0.5, 0.25, 0.2, 0.1], trucks: [6, 4, 8] },
  imperial: { steps: [0.25, 0.5, 1], trucks: [10, 9, 8] },
} as const;

/** Premix bags as they are sold. The first of each system is its default. */
export const PREMIX_BAGS = {
  metric: { unit: 'kg', masses: [20, 25, 40] },
  imperial: { unit: 'lb', masses: [80, 60, 50, 40] },
} as const;

/** Cubic metres of concrete from one kilogram or pound of premix: 108 bags of 20 kg a m³, and 0.60 ft³ from 80 lb. */
export const PREMIX_YIELD = { kg: 1 / 108 / 20, lb: (0.6 * UNITS.ft3.factor) / 80 } as const;
