import { UNITS, type Unit, type UnitId } from '@/data/units';
import { fail, ok, type Result } from '@/types/result';

export type ConverterUnit = UnitId | 'bag';

/** A bag weighs `bagMass` kilograms. */
export const converterUnit = (id: ConverterUnit, bagMass: number): Unit =>
  id === 'bag' ? { dimension: 'mass', symbol: 'bags', name: 'Bag', factor: bagMass } : UNITS[id];

export function convertValue(value: number, from: Unit, to: Unit): Result<number> {
  if (from.dimension !== to.dimension) return fail(`${from.symbol} cannot be converted to ${to.symbol}`);
  return ok((value * from.factor) / to.factor);
}
