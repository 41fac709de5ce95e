// What the Library learns when a line is priced.
import { LIMITS } from '@/constants/limits';
import { GOODS } from '@/data/goods';
import type { Goods, Library, Material } from '@/types/material';
import type { Price } from '@/types/project';
import { goodsKey, goodsName, nameKey } from './goods';
import { goodsOfMaterial, isFor, isPricedIn, materialsLike } from './library';

function nameFor(goods: Goods, { pack }: Price, taken: readonly Material[]): string {
  const name = goodsName(goods).slice(0, LIMITS.name);
  const hasPackedTwin = pack && taken.some((other) => nameKey(other.name) === nameKey(name) && other.pack !== pack);
  return hasPackedTwin ? `${name} ${pack}`.slice(0, LIMITS.name) : name;
}

/**
 * The material that a typed price is saved as: the one that the line took its last price from, else one of these very
 * goods that has no price or their plain name, else a new one. No other material's price is ever written over.
 */
export function materialFor(goods: Goods, price: Price, library: Library, newId: string, last?: Material): Material {
  const like = materialsLike(library.materials, goods);
  const same = like.filter((material) => {
    const stated = goodsOfMaterial(material);
    return stated && goodsKey(stated) === goodsKey(goods);
  });
  const priced = same.filter((material) => isPricedIn(material, library.currency));
  const name = nameFor(goods, price, priced);
  const found =
    (last && priced.includes(last) ? last : undefined) ??
    priced.find((material) => nameKey(material.name) === nameKey(name) && material.unit === price.unit) ??
    same.find((material) => material.currency === undefined && (material.pack ?? price.pack) === price.pack);
  const { unit, pack, rate, density = found?.density } = price;
  const material = found ?? { id: newId, name, category: GOODS[goods.kind].category, goods, isBuiltIn: false };
  return { ...material, unit, pack, density, unitPrice: rate, currency: library.currency };
}

/** Whether choosing this material settles which of several prices these goods. One chosen by mistake settles nothing. */
export const hasRival = (material: Material, goods: Goods, { materials, currency }: Library): boolean =>
  isFor(material, goods) &&
  materialsLike(materials, goods).some(
    (other) => other.id !== material.id && isPricedIn(other, currency) && isFor(other, goods),
  );
