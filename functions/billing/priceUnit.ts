import { UNITS } from '@/data/units';
import { parseNumber } from '@/functions/measure/parseNumber';
import type { Dimension } from '@/types/measure';
import { countAlike, nounNamed, sureUnit } from './unitNames';

/** How much there is in one of a unit, in metres, square metres, cubic metres or kilograms. */
export type Contents = Partial<Record<Dimension, number>>;

/** What a rate is per, read from free text: "cum", "25 kg bag", "1000 nos", "day". */
export interface PriceUnit {
  label: string;
  /** Set for things that are counted. */
  noun?: string;
  /** How many are counted at a time: 1000 where bricks are sold by the thousand. */
  lot: number;
  holds: Contents;
}

export interface StatedSize {
  /** As it was written: "25 kg". */
  text: string;
  /** Where it starts in the whole text. */
  at: number;
  holds: Contents;
}

const SIZE = /(^|[^\w#.,])(\d+(?:[.,]\d+)?)[ -]?((?:(?:sq|cu|us|imp|short|metric)\.? ?)?[a-z]+[23²³]?|['#])/gi;

/** The first size of a pack or bar in a text, such as the 25 kg of "Cement 25kg". Millimetres and inches are gauges. */
export function statedSize(text: string): StatedSize | undefined {
  for (const found of text.matchAll(SIZE)) {
    const [match, before, digits, spelling] = found;
    const id = spelling === '#' ? 'lb' : sureUnit(spelling);
    const amount = parseNumber(digits, '.');
    if (!id || id === 'mm' || id === 'cm' || id === 'in' || !amount.ok || amount.value === 0) continue;
    const holds = { [UNITS[id].dimension]: amount.value * UNITS[id].factor };
    return { text: match.slice(before.length), at: found.index + before.length, holds };
  }
  return undefined;
}

export function readUnit(typed: string): PriceUnit {
  const label = typed.trim();
  const named = sureUnit(label);
  if (named) {
    const { dimension, factor } = UNITS[named];
    return { label, lot: 1, holds: { [dimension]: factor } };
  }
  if (/^(quintals?|qtl)$/i.test(label)) return { label, lot: 1, holds: { mass: 100 } };
  const size = statedSize(label);
  if (size) {
    const rest = label.replace(size.text, '').replace(/\bof\b|[\s(),/]/gi, '');
    return { label, noun: rest ? nounNamed(rest) : undefined, lot: 1, holds: size.holds };
  }
  const [, lot, rest] = /^(?:(1[, ]?000|thousand|100|hundred)(?!\d))?([^]*)$/i.exec(label)!;
  return { label, noun: nounNamed(rest), lot: lot ? (/^(100|hundred)$/i.test(lot) ? 100 : 1000) : 1, holds: {} };
}

/** A unit that counts things of no stated size takes their size from elsewhere. */
export const withContents = (unit: PriceUnit, holds: Contents): PriceUnit =>
  unit.noun !== undefined && Object.keys(unit.holds).length === 0 ? { ...unit, holds } : unit;

/** A unit with the pack that is stated beside it. */
export const packedUnit = ({ unit, pack }: { unit: string; pack?: string }): PriceUnit =>
  withContents(readUnit(unit), statedSize(pack ?? '')?.holds ?? {});

export const byWeight = ({ noun, holds }: PriceUnit): boolean => noun === undefined && holds.mass !== undefined;

// 94 lb and 42.6 kg are the same bag.
const SAME_SIZE = 0.005;

const DIMENSIONS: Dimension[] = ['length', 'mass', 'volume', 'area'];

function contentsRatio(from: Contents, to: Contents, density?: number): number | undefined {
  const shared = DIMENSIONS.find((dimension) => from[dimension] && to[dimension]);
  if (shared) return from[shared]! / to[shared]!;
  if (density && from.volume && to.mass) return (from.volume * density) / to.mass;
  if (density && from.mass && to.volume) return from.mass / density / to.volume;
  return undefined;
}

/** Both count the same kind of thing, and nothing says that their sizes differ. */
export function sameThing(from: PriceUnit, to: PriceUnit): boolean {
  if (from.noun === undefined || to.noun === undefined || !countAlike(from.noun, to.noun)) return false;
  return Math.abs((contentsRatio(from.holds, to.holds) ?? 1) - 1) < SAME_SIZE;
}

/** How many of `to` make one of `from`, or undefined where that cannot be known. `density` is in kg/m³. */
export function unitRatio(from: PriceUnit, to: PriceUnit, density?: number): number | undefined {
  const each = sameThing(from, to) ? 1 : contentsRatio(from.holds, to.holds, density);
  return each && (each * from.lot) / to.lot;
}
