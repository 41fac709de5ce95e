import type { Library, Material } from '@/types/material';
import { goodsOf, withPrice, type ItemFigures } from './items';
import { goodsOfMaterial, isFor, isPricedIn, materialPrice } from './library';

/** A Library material, and the line as it would be with it. */
export interface Offer {
  id: string;
  material: Material;
  item: ItemFigures;
  /** The material says that it is the line's goods. */
  fits: boolean;
}

/** A line that is the material, with the quantity that was typed so far. */
function lineOfMaterial(line: ItemFigures, material: Material, currency: string): ItemFigures {
  const price = isPricedIn(material, currency) ? materialPrice(material) : undefined;
  const { name, unit, pack } = material;
  const goods = goodsOfMaterial(material);
  const typed = goods && { quantity: line.quantity, unit, pack };
  const description = line.description || name;
  return { ...line, description, goods, typed, unit, price, rate: price?.rate ?? 0, materialId: material.id };
}

/**
 * The materials that can price a line, those that are its goods first. A line with no quantity or unit yet can become
 * any material. Any other takes only a price in the project's currency, in a unit that its quantity converts to.
 */
export function offersFor(line: ItemFigures, { materials, currency }: Library): Offer[] {
  const wanted = goodsOf(line);
  const isBlank = !line.source && (line.quantity === 0 || line.unit === '');
  const offers = materials.flatMap((material): Offer[] => {
    const item = isBlank
      ? lineOfMaterial(line, material, currency)
      : isPricedIn(material, currency) && withPrice(line, materialPrice(material));
    return item ? [{ id: material.id, material, item, fits: wanted !== undefined && isFor(material, wanted) }] : [];
  });
  const rank = ({ fits, material }: Offer): number => (fits ? 0 : isPricedIn(material, currency) ? 1 : 2);
  return offers.sort((a, b) => rank(a) - rank(b));
}
