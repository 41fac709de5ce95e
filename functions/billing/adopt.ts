import { BUILT_IN_MATERIALS } from '@/data/builtInMaterials';
import { gradeKey } from '@/functions/concrete/grades';
import { roundTo } from '@/functions/measure/rounding';
import type { Material } from '@/types/material';
import type { UnitSystem } from '@/types/measure';
import type { BoqItem, Price, Project } from '@/types/project';
import type { MaterialLine } from '@/types/takeoff';
import { isUnpriced, withPrice } from './items';
import { materialPrice } from './library';
import { packOf, QUANTITY_DECIMALS, quantityIn, unitLabel } from './pricing';
import { rateKeys } from './rates';
import { understandMaterial } from './readName';

interface Surroundings {
  currency: string;
  unitSystem: UnitSystem;
  /** The id of the material last used for each output. */
  lastMaterials?: Record<string, string>;
}

/**
 * A material that holds only a name, a unit and a price, with all that those state. A price of 0 is none. One that was
 * last used stays the first choice for its own goods, and for no others.
 */
export function adoptMaterial(bare: Material, { currency, unitSystem, lastMaterials = {} }: Surroundings): Material {
  const read = understandMaterial(bare, unitSystem);
  const goods = BUILT_IN_MATERIALS.find(({ id }) => id === bare.id)?.goods ?? read.goods;
  const wasUsed = goods && Object.values(lastMaterials).includes(bare.id);
  return {
    ...read,
    category: bare.category,
    ...(goods && { goods }),
    ...(bare.unitPrice > 0 && { currency }),
    ...(wasUsed && { preferredAt: bare.updatedAt ?? new Date(0).toISOString() }),
  };
}

/** A line of which only the figures are known. `density` is that of the material that priced it, in kg/m³. */
export type BareItem = BoqItem & { density?: number };

function priceBehind({ source, rate, unit, density }: BareItem, material?: Material): Price {
  const listed = material && materialPrice(material);
  const asListed = listed && (source ? unitLabel(source, listed) : listed.unit) === unit;
  const per = asListed ? listed : { unit, pack: source && packOf(source, unit), material: listed?.material };
  return { ...per, rate, density };
}

/** A source that tells its goods only in words, with them stated as a calculator now states them. */
function withGoods(source: MaterialLine): MaterialLine {
  if (source.kind === 'other' && source.key === 'fill' && !source.customId) return { ...source, kind: 'fill' };
  const grade = source.kind === 'readyMix' && source.description.replace(/^Ready-mix concrete ?/, '');
  return grade ? { ...source, grade, key: `readyMix:${gradeKey(grade)}` } : source;
}

function explain(stored: BareItem, material?: Material): BoqItem {
  const bare = { ...stored, source: stored.source && withGoods(stored.source) };
  const { density, ...item } = bare;
  const { source, quantity, unit, description } = item;
  const price = item.rate > 0 ? priceBehind(bare, material) : undefined;
  if (!source || !item.calculationId) return { ...item, source: undefined, price };
  const computed = [source.quantity, roundTo(source.quantity, QUANTITY_DECIMALS)].map((each) =>
    quantityIn({ ...source, quantity: each }, { unit, density }),
  );
  // A change of unit converted the quantity as it had been rounded.
  const isComputed = computed.some((each) => each !== undefined && Math.abs(each - quantity) <= each / 1000);
  return {
    ...item,
    price,
    typed: isComputed ? undefined : { quantity, unit, pack: packOf(source, unit) },
    ownDescription: description !== source.description || undefined,
  };
}

/**
 * A bill from lines that hold only their figures, none of which changes. A rate of 0 is no price, and a quantity that
 * is not its source's was typed. The first price of each goods becomes the project's, and a line at another keeps it.
 */
export function adoptLines(project: Project, lines: readonly BareItem[], materials: readonly Material[]): Project {
  const byId = new Map<string | undefined, Material>(materials.map((material) => [material.id, material]));
  const rates: Record<string, Price> = {};
  const billed = { ...project.billed };
  const items = lines.map((bare) => {
    const item = explain(bare, byId.get(bare.materialId));
    const { source, calculationId, price } = item;
    if (!source || !calculationId) return item;
    billed[calculationId] ??= { deleted: [] };
    const [key] = rateKeys(item);
    if (key && isUnpriced(item)) return item;
    if (key && price && quantityIn(source, price) !== undefined) rates[key] ??= price;
    const usual = source.rate === undefined ? rates[key] : { rate: source.rate, unit: source.unit };
    const shared = usual && withPrice(item, usual);
    const agrees = shared?.rate === item.rate && shared.unit === item.unit && usual.density === price?.density;
    return agrees ? item : { ...item, ownPrice: true };
  });
  return { ...project, rates, billed, items };
}
