import type { Goods, Material } from '@/types/material';
import type { BoqItem, Price, Project } from '@/types/project';
import { rateKey } from './goods';
import { goodsOf, isUnpriced, needOf, withoutPrice, withPrice, type ItemFigures } from './items';
import { findMaterial, priceFor } from './library';

type Rates = NonNullable<Project['rates']>;

export const inEverySize = (goods: Goods): Goods => ({ ...goods, size: undefined });

/** Where a project may hold a line's rate, nearest first: a bar takes that of its size and grade, else that of any. */
export function rateKeys(item: ItemFigures): string[] {
  const goods = goodsOf(item);
  if (goods?.kind !== 'steel') return goods ? [rateKey(goods)] : [];
  const ungraded = { ...goods, grade: undefined };
  return [...new Set([goods, inEverySize(goods), ungraded, inEverySize(ungraded)].map(rateKey))];
}

/** The key of the rate that a project has for a line's goods. */
export const heldKey = (item: ItemFigures, rates: Rates = {}): string | undefined =>
  rateKeys(item).find((key) => rates[key]);

/** The line at the project's rate for its goods, if there is one that its quantity converts to. */
export function atProjectRate<Item extends ItemFigures>(item: Item, rates: Rates = {}): Item | undefined {
  for (const key of rateKeys(item)) {
    const priced = rates[key] && withPrice(item, rates[key]);
    if (priced) return priced;
  }
  return undefined;
}

/** The rates, with the Library's price for a line's goods if they had none. */
export function withLibraryRate(
  rates: Rates,
  item: ItemFigures,
  materials: readonly Material[],
  currency: string,
): Rates {
  const goods = goodsOf(item);
  // A rate by the truckload, from a typed line, says nothing about a calculation's cubic metres.
  const isHeld = item.typed ? heldKey(item, rates) : atProjectRate(item, rates);
  const material = goods && !isHeld && findMaterial(materials, currency, goods, needOf(item));
  if (!material) return rates;
  // A material that prices several bar sizes does so at one price, that of the day when the project first took it.
  const taken = Object.values(rates).find((price) => price.material?.id === material.id && withPrice(item, price));
  return { ...rates, [rateKey(goods)]: taken ?? priceFor(material, needOf(item)) };
}

/**
 * The project with other rates, and each line that shares a changed one repriced. A priced line whose quantity cannot
 * be put into the new unit keeps its price, as its own.
 */
export function withRates(project: Project, rates: Rates): Project {
  const before = project.rates ?? {};
  const reprice = (item: BoqItem): BoqItem => {
    if (item.ownPrice || rateKeys(item).every((key) => rates[key] === before[key])) return item;
    const priced = atProjectRate(item, rates);
    if (priced || isUnpriced(item)) return priced ?? item;
    return heldKey(item, rates) ? { ...item, ownPrice: true } : withoutPrice(item);
  };
  return { ...project, rates, items: project.items.map(reprice) };
}

/** Sets the project's one price for some goods, or takes it away. */
export function setRate(project: Project, goods: Goods, price: Price | undefined): Project {
  const { [rateKey(goods)]: _old, ...others } = project.rates ?? {};
  return withRates(project, price ? { ...others, [rateKey(goods)]: price } : others);
}

/** Sets one price for all sizes of a grade of steel, in place of those that its sizes had. */
export function setSteelRate(project: Project, goods: Goods, price: Price | undefined): Project {
  const key = rateKey(inEverySize(goods));
  const isReplaced = (other: string): boolean => other.replace(/^steel\|[^|]*/, 'steel|').replace(/\|$/, '') === key;
  const kept = Object.entries(project.rates ?? {}).filter(([other]) => !isReplaced(other));
  return withRates(project, Object.fromEntries(price ? [...kept, [key, price]] : kept));
}

/** The project in another currency. No figure is converted, so its rates are no longer the Library's. */
export function withCurrency(project: Project, currency: string): Project {
  if (currency === project.currency) return project;
  const unlink = ({ material: _material, ...price }: Price): Price => price;
  const rates = Object.entries(project.rates ?? {}).map(([key, price]) => [key, unlink(price)]);
  const items = project.items.map((item) => ({
    ...item,
    materialId: undefined,
    price: item.price && unlink(item.price),
  }));
  return { ...project, currency, rates: Object.fromEntries(rates), items };
}

/** The project with its quantities, and no trace of a rate. */
export function withoutPrices({ rates: _rates, ...project }: Project): Project {
  const items = project.items.map(({ price: _price, ownPrice: _own, materialId: _material, source, ...item }) => ({
    ...item,
    rate: 0,
    source: source && { ...source, rate: undefined },
  }));
  return { ...project, items };
}
