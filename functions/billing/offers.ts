import type { Library, Material } from '@/types/material';
import type { Price } from '@/types/project';
import { goodsOf, needOf, withPrice, type ItemFigures } from './items';
import { goodsOfMaterial, isFor, isPricedIn, priceFor } from './library';

/** A Library material, and the line as it would be with it. */
export interface Offer {
  id: string;
  material: Material;
  item: ItemFigures;
  /** The material says that it is the line's goods. */
  fits: boolean;
}

/** A line of no calculation becomes the material's goods. It keeps a description that the user wrote. */
function asMaterial(line: ItemFigures, material: Material, isNamed: boolean): ItemFigures {
  const goods = goodsOfMaterial(material);
  const typed = line.typed ?? (goods && { quantity: line.quantity, unit: line.unit, pack: line.price?.pack });
  return { ...line, goods, typed: goods && typed, description: isNamed ? line.description : material.name };
}

/** The line in the material's unit, with the quantity that was typed so far. */
function inUnitOf(line: ItemFigures, material: Material, price: Price | undefined): ItemFigures {
  const { unit, pack } = material;
  const typed = line.goods && { quantity: line.quantity, unit, pack };
  return { ...line, typed, unit, price, rate: price?.rate ?? 0, materialId: material.id };
}

/**
 * The materials that can price a line, those that are its goods first. A line with no quantity or unit yet can become
 * any material. Any other takes only a price in the project's currency, in a unit that its quantity converts to.
 */
export function offersFor(line: ItemFigures, { materials, currency }: Library): Offer[] {
  const wanted = goodsOf(line);
  const isBlank = !line.source && (line.quantity === 0 || line.unit === '');
  const isNamed = line.description !== '' && !materials.some(({ name }) => name === line.description);
  const offers = materials.flatMap((material): Offer[] => {
    const price = isPricedIn(material, currency) ? priceFor(material, needOf(line)) : undefined;
    const own = line.source ? line : asMaterial(line, material, isNamed);
    const item = isBlank ? inUnitOf(own, material, price) : price && withPrice(own, price);
    return item ? [{ id: material.id, material, item, fits: wanted !== undefined && isFor(material, wanted) }] : [];
  });
  const rank = ({ fits, material }: Offer): number => (fits ? 0 : isPricedIn(material, currency) ? 1 : 2);
  return offers.sort((a, b) => rank(a) - rank(b));
}
