import type { Densities } from '@/types/basis';
import type { Material } from '@/types/material';
import { DEFAULT_DENSITIES } from './defaults';

const builtIn = (id: keyof Densities, name: string, category: Material['category'], unit: string): Material => ({
  id,
  name,
  category,
  goods: { kind: id },
  unit,
  unitPrice: 0,
  density: DEFAULT_DENSITIES[id],
  isBuiltIn: true,
});

/** The densities that the formulas use. Each one's id is its key in `Densities`. */
export const BUILT_IN_MATERIALS: Material[] = [
  builtIn('cement', 'Cement', 'cement', 'bag'),
  builtIn('sand', 'Sand', 'aggregate', 'm³'),
  builtIn('gravel', 'Gravel', 'aggregate', 'm³'),
];
