import { roundTo, roundUp } from '@/functions/measure/rounding';
import type { Material } from '@/types/material';
import type { UnitSystem } from '@/types/measure';
import type { BoqItem } from '@/types/project';
import type { Settings } from '@/types/settings';
import type { MaterialLine } from '@/types/takeoff';
import { isOfKind, specFit } from './materialFit';
import { readUnit, sameThing, statedSize, unitRatio, withContents, type PriceUnit } from './priceUnit';
import { EACH } from './unitNames';

/** A material line in the unit that it is priced in. An unpriced line has rate 0. */
export interface BilledLine extends Pick<
  BoqItem,
  'description' | 'quantity' | 'unit' | 'rate' | 'materialId' | 'density'
> {
  source: MaterialLine;
}

export const QUANTITY_DECIMALS = 3;

/** Names an output across calculations, as a key of `Settings.lastMaterials`. */
export function outputKey({ kind, size, description, customId }: MaterialLine): string {
  if (kind === 'cement' || kind === 'sand' || kind === 'gravel') return kind;
  return `${customId ?? kind}:${size ?? description.trim().toLowerCase()}`;
}

export const lineUnit = (line: MaterialLine, system: UnitSystem): PriceUnit =>
  withContents(readUnit(line.unit, system), { mass: line.kgEach, length: line.metresEach });

/** A bag or bar whose size is in the material's name has that size. */
const materialUnit = (material: Material, system: UnitSystem): PriceUnit =>
  withContents(readUnit(material.unit, system), statedSize(material.name, system)?.holds ?? {});

/** The line's quantity in another unit, as it enters a bill. `density` is that of the material bought. */
export function quantityIn(
  line: MaterialLine,
  to: PriceUnit,
  system: UnitSystem,
  density?: number,
): number | undefined {
  const from = lineUnit(line, system);
  // Bars are cut to a plan: two short ones do not stand in for a long one, nor a weight for a count.
  if (line.kind === 'steel' && to.noun !== undefined && !sameThing(from, to)) return undefined;
  // A line in tonnes was worked out from a volume at its own density, which alone gives that volume back.
  const ratio = unitRatio(from, to, from.holds.mass ? (line.density ?? density) : (density ?? line.density));
  if (ratio === undefined) return undefined;
  const whole = to.noun !== undefined && to.lot === 1 && !sameThing(from, to);
  return whole ? roundUp(line.quantity * ratio) : roundTo(line.quantity * ratio, QUANTITY_DECIMALS);
}

export const byWeight = ({ noun, holds }: PriceUnit): boolean => noun === undefined && holds.mass !== undefined;

/** The line as one material prices it, or undefined where their units do not convert. */
export function priceWith(source: MaterialLine, material: Material, system: UnitSystem): BilledLine | undefined {
  const [from, to] = [lineUnit(source, system), materialUnit(material, system)];
  const counted = to.noun !== undefined;
  if (source.kind === 'steel' && !byWeight(to) && specFit(source, material) === 'other') return undefined;
  const quantity = quantityIn(source, to, system, material.density);
  if (quantity === undefined) return undefined;
  const priced = { source, quantity, rate: material.unitPrice, materialId: material.id, density: material.density };
  if (!counted || sameThing(from, to))
    return { ...priced, description: source.description, unit: to.label || source.unit };
  // The pack is not the calculation's, so the bill says which it is.
  const size = statedSize(material.unit, system) ? undefined : statedSize(material.name, system);
  const pack = to.noun === EACH ? (from.noun ?? 'pack') : to.label;
  return { ...priced, description: material.name, unit: size ? `${size.text} ${pack}` : to.label };
}

function fitsUnasked(line: MaterialLine, material: Material, system: UnitSystem): boolean {
  if (!isOfKind(material, line.kind)) return false;
  const spec = specFit(line, material);
  if (spec === 'other') return false;
  const unit = materialUnit(material, system);
  // A price per bar or per metre holds for one size only, and a price per bag is not one for a truckload.
  if (line.kind === 'steel') return byWeight(unit) || spec === 'same';
  const counted = unit.noun !== undefined;
  return line.kind === 'readyMix' || line.kind === 'premix' ? counted === (line.kind === 'premix') : true;
}

function libraryPrice(
  line: MaterialLine,
  priced: readonly Material[],
  lastId: string | undefined,
  system: UnitSystem,
): BilledLine | undefined {
  const offers = (materials: readonly Material[]): BilledLine[] =>
    materials.flatMap((material) => priceWith(line, material, system) ?? []);
  const [last] = offers(priced.filter(({ id }) => id === lastId));
  if (last) return last;
  const name = line.description.trim().toLowerCase();
  const named = offers(priced.filter((material) => material.name.trim().toLowerCase() === name));
  if (named.length === 1) return named[0];
  const fitting = priced.filter((material) => fitsUnasked(line, material, system));
  const exact = offers(fitting.filter((material) => specFit(line, material) === 'same'));
  const best = exact.length > 0 ? exact : offers(fitting);
  return best.length === 1 ? best[0] : undefined;
}

/**
 * Prices each line from the material last used for that output, else the material of that name, else the only priced
 * material that fits by kind and unit. Any other line keeps its own unit, at rate 0. `system` settles a bare "ton".
 */
export function priceLines(
  lines: readonly MaterialLine[],
  materials: readonly Material[],
  lastMaterials: Settings['lastMaterials'],
  system: UnitSystem,
): BilledLine[] {
  const priced = materials.filter(({ unitPrice }) => unitPrice > 0);
  return lines.map((source) => {
    const { description, unit, rate = 0 } = source;
    const found = rate > 0 ? undefined : libraryPrice(source, priced, lastMaterials[outputKey(source)], system);
    return found ?? { source, description, unit, rate, quantity: roundTo(source.quantity, QUANTITY_DECIMALS) };
  });
}
