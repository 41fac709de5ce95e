import type { Goods, Material } from '@/types/material';
import type { Price } from '@/types/project';
import type { MaterialLine } from '@/types/takeoff';
import { covers, goodsKey, nameKey } from './goods';
import { byWeight, packedUnit, statedSize } from './priceUnit';
import { figuresAt, isRepacked, packOf, quantityIn } from './pricing';
import { barSizesIn } from './sizes';

const currencyKey = (currency: string): string => currency.replace(/[\s.]/g, '').toLowerCase();

export const isSameCurrency = (a: string, b: string): boolean => currencyKey(a) === currencyKey(b);

export const isPricedIn = (material: Material, currency: string): boolean =>
  material.currency !== undefined && isSameCurrency(material.currency, currency);

export function materialPrice({ id, name, goods, unit, pack, unitPrice, density }: Material): Price {
  // A material that states no goods has no pack of its own, but one that is chosen by hand may name its size.
  const held = pack ?? (goods ? undefined : statedSize(name)?.text);
  return { rate: unitPrice, unit, ...(held && { pack: held }), ...(density && { density }), material: { id, name } };
}

/** Rolls and sheets have no usual size, so a price that states none holds for the size that it is taken for. */
function withAreaPack(price: Price, pack: string | undefined): Price {
  return !price.pack && pack && statedSize(pack)?.holds.area ? { ...price, pack } : price;
}

/** A material's price as a line takes it. */
export const priceFor = (material: Material, need: MaterialLine): Price =>
  withAreaPack(materialPrice(material), packOf(need, material.unit));

/** A material's price in place of the one that was taken from it. */
export const priceAfter = (material: Material, held: Price): Price =>
  withAreaPack(materialPrice(material), held.unit === material.unit ? held.pack : undefined);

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

/** A shelf holds the materials of one kind, or of one name where the name is what tells the goods. */
const shelfOf = (goods: Goods): string =>
  goods.kind === 'other' || goods.kind === 'work' ? `${goods.kind}|${nameKey(goods.name ?? '')}` : goods.kind;

interface Index {
  byId: Map<string | undefined, Material>;
  shelves: Map<string, Material[]>;
  answers: Map<string, Material | undefined>;
}

const indexes = new WeakMap<readonly Material[], Index>();

function indexOf(materials: readonly Material[]): Index {
  const known = indexes.get(materials);
  if (known) return known;
  const index: Index = { byId: new Map(), shelves: new Map(), answers: new Map() };
  for (const material of materials) {
    const shelf = shelfOf(goodsOfMaterial(material) ?? { kind: 'other', name: material.name });
    if (!index.shelves.has(shelf)) index.shelves.set(shelf, []);
    index.shelves.get(shelf)!.push(material);
    index.byId.set(material.id, material);
  }
  indexes.set(materials, index);
  return index;
}

export const materialWithId = (materials: readonly Material[], id: string | undefined): Material | undefined =>
  indexOf(materials).byId.get(id);

/** The materials that may be these goods. */
export const materialsLike = (materials: readonly Material[], goods: Goods): Material[] =>
  indexOf(materials).shelves.get(shelfOf(goods)) ?? [];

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
  const { answers } = indexOf(materials);
  const { description, unit, kgEach, metresEach, m2Each, density } = need;
  const question = [currency, goodsKey(wanted), description, unit, kgEach, metresEach, m2Each, !density].join('\n');
  if (!answers.has(question)) {
    const priced = materialsLike(materials, wanted).filter((material) => isPricedIn(material, currency));
    answers.set(question, choose(priced, wanted, need));
  }
  return answers.get(question);
}
