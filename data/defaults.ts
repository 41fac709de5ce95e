import type { Densities } from '@/types/basis';
import type { Settings } from '@/types/settings';

export const DEFAULT_DENSITIES: Densities = { cement: 1440, sand: 1600, gravel: 1500 };

export const DEFAULT_SETTINGS: Settings = {
  unitSystem: 'metric',
  currency: '$',
  wastagePct: 0,
  lapMultiplier: 40,
  bagMass: 50,
  companyName: '',
  contactLines: '',
  footer: '',
  paper: 'A4',
  savedMixes: [],
  remembered: {},
};
