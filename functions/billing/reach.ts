// How far a rate that is given on one line reaches through a bill.
import type { BoqItem, Price, Project } from '@/types/project';
import { putItem } from './boq';
import { goodsOf, isUnpriced, priceOf, type ItemFigures } from './items';
import { byWeight, packedUnit } from './priceUnit';
import { figuresAt } from './pricing';
import { atProjectRate, heldKey, inEverySize, rateKeys, setRate, setSteelRate } from './rates';

/** This line alone; every line of its goods; bars of every size; or bars of every size that has no rate of its own. */
export type Reach = 'line' | 'goods' | 'sizes' | 'otherSizes';

export const isSamePrice = (a: Price | undefined, b: Price | undefined): boolean =>
  (['rate', 'unit', 'pack', 'density'] as const).every((fact) => a?.[fact] === b?.[fact]) &&
  a?.material?.id === b?.material?.id;

/** Whether the line's price could be that of other lines. One per truckload cannot price cubic metres. */
export function canShare(item: ItemFigures): boolean {
  const price = priceOf(item);
  return goodsOf(item) !== undefined && (!price || !item.source || figuresAt(item.source, price) !== undefined);
}

/** Steel by weight costs much the same in every size. A price per bar or per metre holds for one. */
export const canSpanSizes = (item: ItemFigures): boolean =>
  goodsOf(item)?.kind === 'steel' && goodsOf(item)?.size !== undefined && byWeight(packedUnit(priceOf(item) ?? item));

/** The bill's lines that a rate on this one would reach, apart from itself. */
export function linesReached(project: Project, id: string, item: ItemFigures, reach: Reach): BoqItem[] {
  const keys = rateKeys(item);
  const key = reach === 'goods' ? keys[0] : keys[1];
  if (reach === 'line' || key === undefined) return [];
  return project.items.filter((other) => {
    if (other.id === id || other.ownPrice || !rateKeys(other).includes(key)) return false;
    return reach !== 'otherSizes' || !project.rates?.[rateKeys(other)[0]];
  });
}

/** How far a new rate reaches unless the user says otherwise. A new line never reprices the rest unasked. */
export function usualReach(project: Project, id: string, item: ItemFigures): Reach {
  const before = project.items.find((other) => other.id === id);
  if (!before || rateKeys(before)[0] !== rateKeys(item)[0]) {
    const held = atProjectRate(item, project.rates);
    return held && !isUnpriced(item) && !isSamePrice(held.price, priceOf(item)) ? 'line' : 'goods';
  }
  if (before.ownPrice) return 'line';
  if (!canSpanSizes(item)) return 'goods';
  const others = linesReached(project, id, item, 'sizes');
  const hasOneRate = others.every((other) => isSamePrice(priceOf(other), priceOf(before)));
  if (isUnpriced(before)) return hasOneRate ? 'sizes' : 'otherSizes';
  return hasOneRate ? 'sizes' : 'goods';
}

/** The project with this line in it, and with the line's price wherever it reaches. */
export function putLine(project: Project, id: string, item: ItemFigures, reach: Reach): Project {
  const [goods, price, { source }] = [goodsOf(item), priceOf(item), item];
  if (!goods) {
    const isOwn = source && (source.rate !== item.rate || source.unit !== item.unit);
    return putItem(project, id, { ...item, ownPrice: isOwn || undefined });
  }
  if (reach === 'line' || !canShare(item)) return putItem(project, id, { ...item, ownPrice: true });
  const shared = { ...item, ownPrice: undefined };
  const before = project.items.find((other) => other.id === id);
  const held = atProjectRate(shared, project.rates);
  const isCleared = !price && before && !before.ownPrice && !isUnpriced(before);
  if (!isCleared && (!price || isSamePrice(held?.price, price))) return putItem(project, id, held ?? shared);

  const put = putItem(project, id, shared);
  if (reach === 'sizes') return setSteelRate(put, goods, price);
  if (reach === 'otherSizes') return setRate(setRate(put, goods, undefined), inEverySize(goods), price);
  const priced = setRate(put, goods, price);
  // With its size's rate taken away, the line would fall back to that of all steel.
  return !price && heldKey(shared, priced.rates) ? putItem(priced, id, { ...item, ownPrice: true }) : priced;
}
