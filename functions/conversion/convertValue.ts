import { UNITS, type Unit, type UnitId } from '@/data/units';

export type ConverterUnit = UnitId | 'bag';

/** A bag weighs `bagMass` kilograms. */
export const converterUnit = (id: ConverterUnit, bagMass: number): Unit =>
  id === 'bag' ? { dimension: 'mass', symbol: 'bag', name: 'Bag', factor: bagMass } : UNITS[id];

/** Between two units of one dimension. */
export const convertValue = (value: number, from: Unit, to: Unit): number => (value * from.factor) / to.factor;
