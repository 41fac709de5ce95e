import { GOODS, MEASURES, USUAL_FILL_DENSITY } from '@/data/goods';
import type { UnitSystem } from '@/types/measure';
import { goodsOf, needOf, priceOf, type ItemFigures } from './items';
import { packOf, quantityIn, rateIn, ratioFor, unitFor, type Per } from './pricing';
import { billedAs } from './weighing';

/** Fill is the one thing that is worked out by volume and sold by weight at a density that no calculator knows. */
const assumedDensity = (item: ItemFigures): number | undefined =>
  goodsOf(item)?.kind === 'fill' && !item.source?.density ? USUAL_FILL_DENSITY : undefined;

/** A unit as the unit of this line's price: with the pack that it counts, and the density that converts it. */
export function perUnit(item: ItemFigures, unit: string): Per {
  const { price } = item;
  const need = needOf(item);
  if (price && unit === item.unit && price.unit === unit)
    return { unit, pack: price.pack ?? packOf(need, unit), density: price.density };
  const density = price?.density ?? (quantityIn(need, { unit }) === undefined ? assumedDensity(item) : undefined);
  return { unit, pack: packOf(need, unit), density };
}

/** Whether the line converts to this unit only at a density that is assumed, and so has to be shown. */
export const needsDensity = (item: ItemFigures, unit: string): boolean =>
  assumedDensity(item) !== undefined && quantityIn(needOf(item), { unit }) === undefined;

/** The same goods at the same price in another unit, or undefined where the two units do not convert. */
export function changeUnit(item: ItemFigures, unit: string): ItemFigures | undefined {
  if (unit === item.unit) return item;
  // A quantity with no unit is already in whichever one it is given.
  if (!unit || !item.unit) return undefined;
  const [need, per, before] = [needOf(item), perUnit(item, unit), priceOf(item)];
  const quantity = quantityIn(need, per);
  const rate = before ? rateIn(need, { ...before, ...perUnit(item, item.unit), rate: item.rate }, per) : 0;
  if (quantity === undefined || rate === undefined) return undefined;
  const price = before && { ...per, rate, material: before.material };
  return { ...item, quantity: billedAs(item, quantity, unit), unit, rate, price };
}

const LIQUID = /^L$|gal/;

/** The units that a line's goods are sold in and its quantity converts to, starting with its own. */
export function unitsSoldIn(item: ItemFigures, system: UnitSystem): string[] {
  const need = needOf(item);
  const { kind = 'other', measure } = goodsOf(item) ?? {};
  const { units } = measure ? MEASURES[measure] : GOODS[kind];
  const other = system === 'metric' ? 'imperial' : 'metric';
  const listed = units[!units[system].includes(item.unit) && units[other].includes(item.unit) ? other : system];
  const isAnother = (unit: string): boolean => {
    const per = perUnit(item, unit);
    const isSame = ratioFor(need, unitFor(need, perUnit(item, item.unit)), unitFor(need, per), per.density) === 1;
    const suits = kind === 'paint' || LIQUID.test(need.unit) || !LIQUID.test(unit);
    return suits && !isSame && quantityIn(need, per) !== undefined;
  };
  return item.unit ? [item.unit, ...[...new Set([need.unit, ...listed])].filter(isAnother)] : [];
}
