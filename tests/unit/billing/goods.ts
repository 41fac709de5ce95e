import type { Material } from '@/types/material';
import type { MaterialLine } from '@/types/takeoff';

export const material = (name: string, unit: string, unitPrice: number, extras?: Partial<Material>): Material => ({
  id: `${name}/${unit}`,
  name,
  unit,
  unitPrice,
  category: 'other',
  isBuiltIn: false,
  ...extras,
});

// A slab of 4 × 3 × 0.15 m at 1:2:4.
export const CEMENT: MaterialLine = {
  key: 'cement',
  kind: 'cement',
  description: 'Cement',
  quantity: 12,
  unit: 'bag',
  kgEach: 50,
  density: 1440,
};
export const SAND: MaterialLine = {
  key: 'sand',
  kind: 'sand',
  description: 'Sand',
  quantity: 0.792,
  unit: 'm³',
  density: 1600,
};
export const GRAVEL: MaterialLine = {
  key: 'gravel',
  kind: 'gravel',
  description: 'Gravel',
  quantity: 1.584,
  unit: 'm³',
  density: 1500,
};

export const STEEL: MaterialLine = {
  key: 'steel:16 mm',
  kind: 'steel',
  description: 'Reinforcement 16 mm',
  quantity: 180,
  unit: 'kg',
  size: '16 mm',
};
export const BARS: MaterialLine = { ...STEEL, quantity: 10, unit: 'bar', kgEach: 18.96, metresEach: 12 };
