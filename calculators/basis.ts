import { DEFAULT_DENSITIES, DEFAULT_SETTINGS } from '@/data/defaults';
import type { Basis, Densities } from '@/types/basis';
import type { DecimalMark, UnitSystem } from '@/types/measure';
import type { Settings } from '@/types/settings';

export function basisOf(settings: Settings, densities: Densities, decimalMark: DecimalMark): Basis {
  const { unitSystem, currency, wastagePct, lapMultiplier, bagMass, remembered } = settings;
  return { unitSystem, decimalMark, currency, wastagePct, lapMultiplier, bagMass, densities, remembered };
}

export const FRESH_BASIS: Basis = basisOf(DEFAULT_SETTINGS, DEFAULT_DENSITIES, '.');

/** A screen's own unit system, once it has been switched, takes the place of the one in Settings. */
export const inSystem = (basis: Basis, system?: UnitSystem): Basis =>
  system ? { ...basis, unitSystem: system } : basis;
