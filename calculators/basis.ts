import { DEFAULT_DENSITIES, DEFAULT_SETTINGS } from '@/data/defaults';
import type { Basis, Densities } from '@/types/basis';
import type { DecimalMark } from '@/types/measure';
import type { Settings } from '@/types/settings';

export function basisOf(settings: Settings, densities: Densities, decimalMark: DecimalMark): Basis {
  const { unitSystem, currency, wastagePct, lapMultiplier, bagMass, remembered } = settings;
  return { unitSystem, decimalMark, currency, wastagePct, lapMultiplier, bagMass, densities, remembered };
}

export const FRESH_BASIS: Basis = basisOf(DEFAULT_SETTINGS, DEFAULT_DENSITIES, '.');
