import type { Goods, Material } from '@/types/material';
import type { Price } from '@/types/project';
import type { MaterialLine } from '@/types/takeoff';
import { covers, goodsKey, nameKey } from './goods';
import { byWeight, packedUnit, statedSize } from './priceUnit';
import { figuresAt, isRepacked, quantityIn } from './pricing';
import { barSizesIn } from './sizes';

const currencyKey = (currency: string): string => currency.replace(/[\s.]/g, '').toLowerCase();

export const isPricedIn = (material: Material, currency: string): boolean =>
  material.currency !== undefined && currencyKey(material.currency) === currencyKey(currency);

export function materialPrice({ id, name, goods, unit, pack, unitPrice, density }: Material): Price {
  // A material that states no goods has no pack of its own, but one that is chosen by hand may name its size.
  const held = pack ?? (goods ? undefined : statedSize(name)?.text);
  return { rate: unitPrice, unit, ...(held && { pack: held }), ...(density && { density }), material: { id, name } };
}

/** A material's goods, as a line would ask for them. Work goes by its name. */
export const goodsOfMaterial = ({ goods, name }: Material): Goods | undefined =>
  goods?.kind === 'work' ? { ...goods, name } : goods;

/** Whether a material is these goods, whatever its price. */
export function isFor(material: Material, wanted: Goods): boolean {
  const goods = goodsOfMaterial(material);
  if (!goods) return wanted.kind === 'other' && nameKey(material.name) === nameKey(wanted.name ?? '');
  // A price for a bar or a metre holds for one size only.
  const needsOneSize = goods.kind === 'steel' && !byWeight(packedUnit(material));
  return covers(goods, wanted) && (!needsOneSize || barSizesIn(goods.size ?? '')?.length === 1);
}

/** Higher where a material says more exactly what the line wants. */
function closeness(material: Material, wanted: Goods, need: MaterialLine): number {
  const { size, grade, kind } = material.goods ?? {};
  const price = materialPrice(material);
  const sizeCount = kind === 'steel' && size ? barSizesIn(size)?.length : undefined;
  const merits = [quantityIn(need, price) !== undefined, kind, size, sizeCount === 1, grade && wanted.grade];
  return merits.reduce<number>((sum, merit) => 2 * sum + (merit ? 1 : 0), 0);
}

function best(materials: Material[], score: (material: Material) => number | string): Material[] {
  const scores = materials.map(score);
  const top = scores.reduce((most, each) => (each > most ? each : most), scores[0]);
  return materials.filter((_, at) => scores[at] === top);
}

function choose(materials: readonly Material[], wanted: Goods, need: MaterialLine): Material | undefined {
  const fitting = materials.filter((material) => isFor(material, wanted) && figuresAt(need, materialPrice(material)));
  const closest = best(fitting, (material) => closeness(material, wanted, need));
  const preferred = best(closest, ({ preferredAt = '' }) => preferredAt);
  const packed = best(preferred, (material) => (isRepacked(need, materialPrice(material)) ? 0 : 1));
  const named = best(packed, ({ name }) => (nameKey(name) === nameKey(need.description) ? 1 : 0));
  return named.length === 1 ? named[0] : undefined;
}

const answers = new WeakMap<readonly Material[], Map<string, Material | undefined>>();

/**
 * The one material that prices these goods unasked, if there is just one. No answer depends on a quantity, so each is
 * kept, and a key in a calculator costs the same whatever the size of the Library.
 */
export function findMaterial(
  materials: readonly Material[],
  currency: string,
  wanted: Goods,
  need: MaterialLine,
): Material | undefined {
  const known = answers.get(materials) ?? new Map<string, Material | undefined>();
  answers.set(materials, known);
  const question = [
    currency,
    goodsKey(wanted),
    need.description,
    need.unit,
    need.kgEach,
    need.metresEach,
    !need.density,
  ];
  const key = question.join('\n');
  if (!known.has(key)) {
    const priced = materials.filter((material) => isPricedIn(material, currency));
    known.set(key, choose(priced, wanted, need));
  }
  return known.get(key);
}
