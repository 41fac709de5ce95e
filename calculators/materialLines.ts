// What the calculators' lines share. A bill knows a line by its key, so no key is made of text that is shown.
import type { BarSize } from '@/data/barSizes';
import { settle } from '@/functions/measure/rounding';
import type { MaterialLine } from '@/types/takeoff';

/** Sides in metres as part of a key: whole millimetres, whatever unit they were typed in. */
export const sidesKey = (sides: readonly number[]): string =>
  sides.map((side) => Math.round(settle(side * 1000))).join('x');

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
