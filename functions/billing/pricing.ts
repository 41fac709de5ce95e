import { findBarSize } from '@/data/barSizes';
import { UNITS } from '@/data/units';
import { roundTo, roundUp, settle } from '@/functions/measure/rounding';
import type { Price } from '@/types/project';
import type { MaterialLine } from '@/types/takeoff';
import { packedUnit, readUnit, sameThing, unitRatio, withContents, type PriceUnit } from './priceUnit';
import { EACH } from './unitNames';

export const QUANTITY_DECIMALS = 3;

/** A quantity at a rate, in the unit that a bill shows them in. */
export interface Figures {
  quantity: number;
  unit: string;
  rate: number;
}

/** What a rate is per. */
export type Per = Omit<Price, 'rate'>;

function areaEach({ kind, key, m2Each }: MaterialLine): number | undefined {
  const sidesMm = kind === 'tile' ? key.match(/\d+/g) : null;
  return sidesMm?.length === 2 ? (Number(sidesMm[0]) * Number(sidesMm[1])) / 1e6 : m2Each;
}

/** A unit as it applies to a line: a bare bag is the line's bag, and a weight of one bar size is also a length. */
export function unitFor(line: MaterialLine, stated: Pick<Price, 'unit' | 'pack'> = line): PriceUnit {
  const own = withContents(readUnit(line.unit), { mass: line.kgEach, length: line.metresEach, area: areaEach(line) });
  const named = stated === line ? own : packedUnit(stated);
  const unit = sameThing(own, named) ? withContents(named, own.holds) : named;
  const kgPerM = line.kind === 'steel' && findBarSize(line.size ?? '')?.kgPerM;
  if (!kgPerM || !(unit.holds.length ?? unit.holds.mass)) return unit;
  const { length, mass = length && length * kgPerM } = unit.holds;
  return { ...unit, holds: { mass, length: length ?? (mass && mass / kgPerM) } };
}

/** How many of `to` make one of `from`, for this line's goods. `density` is that of the material bought. */
export function ratioFor(line: MaterialLine, from: PriceUnit, to: PriceUnit, density?: number): number | undefined {
  // A line in tonnes was worked out from a volume at its own density, which alone gives that volume back.
  const weighed = unitFor(line).holds.mass !== undefined;
  return unitRatio(from, to, weighed ? (line.density ?? density) : (density ?? line.density));
}

/** The line's quantity in another unit, as it enters a bill. Packs of another size are bought whole. */
export function quantityIn(line: MaterialLine, per: Per): number | undefined {
  const [from, to] = [unitFor(line), unitFor(line, per)];
  const repacked = to.noun !== undefined && !sameThing(from, to);
  // Bars are cut to a plan: two short ones do not stand in for a long one, nor a weight for a count.
  if (repacked && (line.kind === 'steel' || line.kind === 'readyMix')) return undefined;
  const ratio = ratioFor(line, from, to, per.density);
  if (ratio === undefined) return undefined;
  return repacked && to.lot === 1 ? roundUp(line.quantity * ratio) : roundTo(line.quantity * ratio, QUANTITY_DECIMALS);
}

/** Whether the price is for a pack that is not the calculation's. */
export function isRepacked(line: MaterialLine, price: Per): boolean {
  const to = unitFor(line, price);
  return to.noun !== undefined && !sameThing(unitFor(line), to);
}

/** A price's unit as a bill writes it. It names a pack that is not the calculation's. */
export function unitLabel(line: MaterialLine, price: Per): string {
  const { noun, holds } = readUnit(price.unit);
  if (!price.pack || Object.keys(holds).length > 0 || !isRepacked(line, price)) return price.unit;
  return `${price.pack} ${noun === EACH ? (unitFor(line).noun ?? 'pack') : price.unit}`;
}

/** The line at a price, or undefined where their units do not convert. */
export function figuresAt(line: MaterialLine, price: Price): Figures | undefined {
  const quantity = quantityIn(line, price);
  if (quantity !== undefined) return { quantity, unit: unitLabel(line, price), rate: price.rate };
  // A weight of steel is no count of bars, but the price of a bar gives that of its weight.
  const from = unitFor(line);
  const bars = line.kind === 'steel' && from.noun === undefined ? unitRatio(from, unitFor(line, price)) : undefined;
  if (bars === undefined) return undefined;
  return { quantity: roundTo(line.quantity, QUANTITY_DECIMALS), unit: line.unit, rate: settle(price.rate * bars) };
}

/** What one bare bag, bar or roll of this line holds, in the unit that makes it a round figure: "94 lb", "12 m". */
export function packOf(line: MaterialLine, unit: string): string | undefined {
  const named = readUnit(unit);
  const size = line.metresEach ?? line.kgEach ?? line.m2Each;
  if (!size || Object.keys(named.holds).length > 0 || !sameThing(unitFor(line), named)) return undefined;
  const [metric, imperial] = line.metresEach
    ? [UNITS.m, UNITS.ft]
    : line.kgEach
      ? [UNITS.kg, UNITS.lb]
      : [UNITS.m2, UNITS.ft2];
  const { factor, symbol } = Number.isInteger(roundTo(size / imperial.factor, 4)) ? imperial : metric;
  return `${roundTo(size / factor, 4)} ${symbol}`;
}

/** A rate per one unit as a rate per another, or undefined where the two do not convert for this line's goods. */
export function rateIn(line: MaterialLine, price: Price, to: Per): number | undefined {
  const ratio = ratioFor(line, unitFor(line, price), unitFor(line, to), price.density ?? to.density);
  return ratio && settle(price.rate / ratio);
}
