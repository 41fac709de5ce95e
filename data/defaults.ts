import type { Densities } from '@/types/basis';
import type { Settings } from '@/types/settings';
import { UNITS } from './units';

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

export const US_SETTINGS: Partial<Settings> = {
  unitSystem: 'imperial',
  bagMass: 94 * UNITS.lb.factor,
  paper: 'Letter',
};
