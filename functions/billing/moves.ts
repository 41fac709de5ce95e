// A project keeps its rates when the Library's prices move. These say what has moved, and take it.
import type { Material } from '@/types/material';
import type { BoqItem, Price, Project } from '@/types/project';
import { rateKey } from './goods';
import { goodsOf, isUnpriced, needOf, withPrice, type ItemFigures } from './items';
import { findMaterial, isPricedIn, materialWithId, priceAfter, priceFor } from './library';
import { rateIn } from './pricing';
import { withRates } from './rates';

/** A rate that was converted to another unit is kept to seven digits. */
const SAME_RATE = 1e-6;

function isSameRate(item: ItemFigures, held: Price, listed: Price): boolean {
  const isSameUnit = held.unit === listed.unit && held.pack === listed.pack;
  const rate = isSameUnit ? held.rate : rateIn(needOf(item), held, listed);
  return rate !== undefined && Math.abs(rate - listed.rate) <= SAME_RATE * listed.rate;
}

/** The material whose price is no longer the one that the line took from it, or that now prices an unpriced line. */
export function movedMaterial(
  item: ItemFigures,
  materials: readonly Material[],
  currency: string,
): Material | undefined {
  const { price } = item;
  if (isUnpriced(item)) {
    const goods = item.ownPrice ? undefined : goodsOf(item);
    return goods && findMaterial(materials, currency, goods, needOf(item));
  }
  const material = price?.material && materialWithId(materials, price.material.id);
  if (!price || !material || !isPricedIn(material, currency)) return undefined;
  const listed = priceAfter(material, price);
  return !isSameRate(item, price, listed) && withPrice(item, listed) ? material : undefined;
}

/** The project at the Library's prices of today, and the materials that moved. The preview and the write are both this. */
export function takeLibraryPrices(
  project: Project,
  materials: readonly Material[],
): { project: Project; moved: Material[] } {
  const moved = new Map<string | undefined, Material>();
  const rates = { ...project.rates };
  const items = project.items.map((item): BoqItem => {
    const material = movedMaterial(item, materials, project.currency);
    if (!material) return item;
    moved.set(material.id, material);
    const goods = goodsOf(item);
    const price = item.price ? priceAfter(material, item.price) : priceFor(material, needOf(item));
    if (!goods || item.ownPrice) return withPrice(item, price) ?? item;
    if (isUnpriced(item)) rates[rateKey(goods)] = price;
    return item;
  });
  if (moved.size === 0) return { project, moved: [] };
  for (const [key, price] of Object.entries(rates)) {
    const material = moved.get(price.material?.id);
    if (material) rates[key] = priceAfter(material, price);
  }
  return { project: withRates({ ...project, items }, rates), moved: [...moved.values()] };
}
