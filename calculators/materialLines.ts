// The lines that more than one calculator bills. An updated line keeps its rate only while its key stays the same.
import type { BarSize } from '@/data/barSizes';
import type { MaterialLine } from '@/types/takeoff';

export const cementLine = (bags: number, kgEach: number, density: number): MaterialLine => ({
  key: 'cement',
  kind: 'cement',
  description: 'Cement',
  quantity: bags,
  unit: 'bag',
  kgEach,
  density,
});

export const steelLine = (size: BarSize, quantity: number, unit: string): MaterialLine => ({
  key: `steel:${size.id}`,
  kind: 'steel',
  description: `Rebar ${size.label}`,
  quantity,
  unit,
  size: size.id,
});
