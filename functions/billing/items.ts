import { roundTo, settle } from '@/functions/measure/rounding';
import type { Material } from '@/types/material';
import type { UnitSystem } from '@/types/measure';
import type { BoqItem } from '@/types/project';
import type { MaterialLine } from '@/types/takeoff';
import { readUnit, sameThing, statedSize, unitRatio, withContents, type PriceUnit } from './priceUnit';
import { lineUnit, priceWith, QUANTITY_DECIMALS, quantityIn } from './pricing';

/** A BOQ item apart from its place in a project. */
export type ItemFigures = Omit<BoqItem, 'id' | 'projectId' | 'sortOrder'>;

export const COMMON_UNITS: Record<UnitSystem, readonly string[]> = {
  metric: ['bag', 'm³', 'kg', 'tonne', 'nos', 'm²', 'm', 'L', 'ft³', 'brass', 'ft²', 'day', 'lump sum'],
  imperial: ['bag', 'yd³', 'lb', 'short ton', 'each', 'ft²', 'ft', 'US gal', 'ft³', 'yd²', 'hour', 'day', 'lump sum'],
};

export const isUnpriced = ({ rate }: Pick<BoqItem, 'rate'>): boolean => rate === 0;

/** A unit as it applies to one item, whose calculation or description may say what a bag or bar holds. */
export function itemUnit({ source, description }: ItemFigures, label: string, system: UnitSystem): PriceUnit {
  const unit = readUnit(label, system);
  if (!source) return withContents(unit, statedSize(description, system)?.holds ?? {});
  const own = lineUnit(source, system);
  return sameThing(own, unit) ? withContents(unit, own.holds) : unit;
}

function ratioTo(item: ItemFigures, unit: string, system: UnitSystem): number | undefined {
  // A quantity typed before its unit is already in that unit.
  if (!item.unit || !unit) return undefined;
  const density = item.density ?? item.source?.density;
  return unitRatio(itemUnit(item, item.unit, system), itemUnit(item, unit, system), density);
}

/** The same goods at the same price in another unit, or undefined where the two units do not convert. */
export function changeUnit(item: ItemFigures, unit: string, system: UnitSystem): ItemFigures | undefined {
  const ratio = ratioTo(item, unit, system);
  if (ratio === undefined) return undefined;
  if (ratio === 1) return { ...item, unit };
  return {
    ...item,
    unit,
    quantity: roundTo(item.quantity * ratio, QUANTITY_DECIMALS),
    rate: settle(item.rate / ratio),
  };
}

/** An item's own unit and the common ones that it converts to, or none if it converts to nothing. */
export function convertibleUnits(item: ItemFigures, system: UnitSystem): string[] {
  const ratio = (unit: string): number => ratioTo(item, unit, system) ?? 1;
  // Only solids come with a density, and nobody buys those or concrete by the litre.
  const solid = item.source?.density || item.source?.kind === 'readyMix';
  const common = COMMON_UNITS[system].filter((unit) => !solid || !/^L$|gal/.test(unit));
  const others = [...new Set([item.source?.unit ?? '', ...common])].filter((unit) => ratio(unit) !== 1);
  return others.length > 0 ? [item.unit, ...others] : [];
}

/** What the item now asks for, in its calculation's own unit where it can be put back into that. */
function lineOf(item: ItemFigures, system: UnitSystem): MaterialLine {
  const { source, description, quantity, unit, density } = item;
  const back = source && ratioTo(item, source.unit, system);
  if (!source || !back) {
    const { mass, length } = itemUnit(item, unit, system).holds;
    return { key: '', kind: 'other', description, quantity, unit, density, kgEach: mass, metresEach: length };
  }
  const asComputed = quantityIn(source, itemUnit(item, unit, system), system, density) === quantity;
  return { ...source, description, quantity: asComputed ? source.quantity : quantity * back };
}

/** The item at a material's price and in its unit, or undefined where the quantity does not convert. */
export function priceItem(item: ItemFigures, material: Material, system: UnitSystem): ItemFigures | undefined {
  const priced = priceWith(lineOf(item, system), material, system);
  return priced && { ...item, ...priced, source: item.source };
}

/** A new item for a library material, with its quantity still to be typed. */
export const itemOfMaterial = (material: Material, system: UnitSystem): ItemFigures => ({
  description: material.name,
  quantity: 0,
  unit: readUnit(material.unit, system).label,
  rate: material.unitPrice,
  materialId: material.id,
  density: material.density,
});
