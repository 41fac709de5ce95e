import { roundTo } from '@/functions/measure/rounding';
import type { BoqItem } from '@/types/project';
import { sureUnit } from './unitNames';

/** Steel is bought by the whole kilogram or pound, or to two decimals under ten. */
export const asWeighed = (weight: number): number => roundTo(weight, weight < 10 ? 2 : 0);

type Line = Pick<BoqItem, 'source' | 'quantity' | 'unit'>;

/**
 * The quantity to bill for a line that comes to `exact` in `unit`. A calculation's steel that is converted to
 * kilograms or pounds is rounded as a yard weighs it, unless the line already holds that very figure.
 */
export function billedAs(line: Line, exact: number, unit: string): number {
  const { kind, unit: own = '' } = line.source ?? {};
  if (kind !== 'steel' && kind !== 'bindingWire') return exact;
  const [from, to] = [sureUnit(own), sureUnit(unit)];
  const isHeld = line.quantity === exact && sureUnit(line.unit) === to;
  return (to === 'kg' || to === 'lb') && to !== from && !isHeld ? asWeighed(exact) : exact;
}
