import { BULK_DENSITY } from '@/calculators/records/boqLine';
import { LIMITS } from '@/constants/limits';
import { GOODS, MEASURES } from '@/data/goods';
import { nameKey } from '@/functions/billing/goods';
import { understandMaterial } from '@/functions/billing/readName';
import { newId } from '@/functions/newId';
import type { SourceCell } from '@/functions/table/types';
import { GOODS_KINDS, MATERIAL_CATEGORIES, type Goods, type Material } from '@/types/material';
import type { UnitSystem } from '@/types/measure';
import type { MeasureKey } from '@/types/takeoff';
import { priceKey, unitKey } from './names';
import type { FilePrice } from './readPrices';

type Named = FilePrice & { fitted: string };

function groupedBy(materials: readonly Material[], keyOf: (material: Material) => string): Map<string, Material[]> {
  const groups = new Map<string, Material[]>();
  for (const material of materials) {
    const key = keyOf(material);
    groups.set(key, [...(groups.get(key) ?? []), material]);
  }
  return groups;
}

/** The Library's material for each price: the one of its name and unit, or else the only one left of its name. */
export function matchMaterials(prices: readonly Named[], library: readonly Material[]): (Material | undefined)[] {
  const byUnit = groupedBy(library, priceKey);
  const exact = prices.map(({ fitted, unit }) => byUnit.get(priceKey({ name: fitted, unit }))?.shift());
  const byName = groupedBy([...byUnit.values()].flat(), ({ name }) => nameKey(name));
  return prices.map(({ fitted }, at) => {
    const left = exact[at] ? undefined : byName.get(nameKey(fitted));
    return exact[at] ?? (left?.length === 1 ? left.shift() : undefined);
  });
}

const textOf = (cell: SourceCell | undefined, most: number): string | undefined =>
  cell === undefined ? undefined : String(cell).slice(0, most);

/** What the app's own sheet states of a material. */
function statedGoods({ row: { cells } }: Named, old: Material | undefined): Pick<Material, 'goods' | 'pack'> {
  const kind = GOODS_KINDS.find((one) => nameKey(GOODS[one].label) === nameKey(String(cells.goods)));
  const goods: Goods | undefined = kind && {
    kind,
    size: textOf(cells.size, LIMITS.typedText),
    grade: textOf(cells.grade, LIMITS.typedText),
    name: textOf(cells.result, LIMITS.description),
    measure: (Object.keys(MEASURES) as MeasureKey[]).find((key) => MEASURES[key].label === cells.follows),
    customId: old?.goods?.customId,
  };
  return { goods, pack: textOf(cells.pack, LIMITS.unit) };
}

/** A new material, or an old one at its new price. What the user has said of the old one stays, unless the app's own sheet says otherwise. */
export function materialOf(price: Named, old: Material | undefined, isOurs: boolean, system: UnitSystem): Material {
  const { name, fitted, unit, row } = price;
  const category = MATERIAL_CATEGORIES.find((one) => one === nameKey(String(row.cells.category)));
  const blank = { id: newId(), name, unit, category: category ?? 'other', unitPrice: 0, isBuiltIn: false };
  const understood = (): Material => ({ ...understandMaterial(blank, system), name: fitted });
  const sameUnit = old && unitKey(old.unit) === unitKey(unit);
  const material = old ? { ...old, ...(!sameUnit && { unit, pack: understood().pack }) } : understood();
  // A row that was typed into the app's own sheet has no category, and is read by its name like any other.
  if (isOurs && (category || row.cells.goods))
    Object.assign(material, statedGoods(price, old), category && { category });
  const { density = 0 } = price;
  if (density && (!old?.isBuiltIn || (density >= BULK_DENSITY.min! && density <= BULK_DENSITY.max!)))
    material.density = density;
  return price.price === undefined ? material : { ...material, unitPrice: price.price, currency: price.currency };
}

const factsOf = ({ unit, unitPrice, currency, category, density, pack, goods }: Material): string =>
  [
    unit,
    unitPrice,
    currency,
    category,
    density,
    pack,
    goods?.kind,
    goods?.size,
    goods?.grade,
    goods?.name,
    goods?.measure,
  ].join('\n');

export const isUnchanged = (material: Material, old: Material): boolean => factsOf(material) === factsOf(old);
