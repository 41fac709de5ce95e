import type { Material } from '@/types/material';
import type { UnitSystem } from '@/types/measure';
import { changeUnit, isUnpriced, itemOfMaterial, itemUnit, priceItem, type ItemFigures } from './items';
import { isOfKind } from './materialFit';
import { byWeight } from './pricing';

/** A library material, and the line as it would be with it. */
export interface Offer {
  id: string;
  material: Material;
  item: ItemFigures;
}

/**
 * The materials that can price a line, those of its own kind first. A line with no quantity yet can become any
 * material; one with a quantity, only a priced material whose unit it converts to.
 */
export function offersFor(line: ItemFigures, materials: readonly Material[], system: UnitSystem): Offer[] {
  const rank = (material: Material): number =>
    line.source && isOfKind(material, line.source.kind) ? 0 : material.unitPrice > 0 ? 1 : 2;
  const blank = !line.source && (line.quantity === 0 || line.unit === '');
  return [...materials]
    .sort((a, b) => rank(a) - rank(b))
    .flatMap((material) => {
      const item = blank
        ? { ...itemOfMaterial(material, system), quantity: line.quantity }
        : material.unitPrice > 0 && priceItem(line, material, system);
      return item ? [{ id: material.id, material, item }] : [];
    });
}

/** Steel sells by weight at much the same rate in every size, so the next size starts at the rate of the one before. */
export function carryRate(before: ItemFigures, item: ItemFigures, system: UnitSystem): ItemFigures | undefined {
  const steel = [before, item].every(({ source }) => source?.kind === 'steel');
  const carried = steel && byWeight(itemUnit(before, before.unit, system)) && changeUnit(item, before.unit, system);
  return carried ? { ...carried, materialId: undefined, rate: before.rate } : undefined;
}

const GOODS = ['key', 'description', 'kgEach', 'metresEach', 'customId'] as const;

/** The line at the rate that the same goods last had in this BOQ, if they have had one. */
export function rateInBill(
  items: readonly ItemFigures[],
  item: ItemFigures,
  system: UnitSystem,
): ItemFigures | undefined {
  const { source } = item;
  const same =
    source &&
    items.findLast((other) => !isUnpriced(other) && GOODS.every((fact) => other.source?.[fact] === source[fact]));
  const converted = same && (same.unit === item.unit ? item : changeUnit(item, same.unit, system));
  return converted && { ...converted, materialId: undefined, rate: same.rate };
}
