import { DEFAULT_DENSITIES, DEFAULT_SETTINGS } from '@/data/defaults';
import type { Basis, Densities } from '@/types/basis';
import type { DecimalMark, UnitSystem } from '@/types/measure';
import type { Settings } from '@/types/settings';

export function basisOf(settings: Settings, densities: Densities, decimalMark: DecimalMark): Basis {
  const { unitSystem, currency, wastagePct, lapMultiplier, bagMass, remembered } = settings;
  return { unitSystem, decimalMark, currency, wastagePct, lapMultiplier, bagMass, densities, remembered };
}

export const FRESH_BASIS: Basis = basisOf(DEFAULT_SETTINGS, DEFAULT_DENSITIES, '.');

const switched = new WeakMap<Basis, Basis>();

/** A screen's own unit system takes the place of the one in Settings. The answer is the same object each time, for caches. */
export function inSystem(basis: Basis, system: UnitSystem = basis.unitSystem): Basis {
  if (system === basis.unitSystem) return basis;
  if (!switched.has(basis)) switched.set(basis, { ...basis, unitSystem: system });
  return switched.get(basis)!;
}
