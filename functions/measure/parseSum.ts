// What a field reads: a sum of products, such as 2×3.2 + 4.1.
import { LIMITS } from '@/constants/limits';
import { UNITS, type UnitId } from '@/data/units';
import type { DecimalMark, Dimension } from '@/types/measure';
import { fail, ok, type Result } from '@/types/result';
import { toBase } from './convert';
import { normalise } from './normalise';
import { parseLength } from './parseLength';
import { parseAmount, parseNumber, TOO_LONG } from './parseNumber';
import { settle } from './rounding';
import { unitNamed } from './unitNames';

/** A plain number has power 0, a length or a mass 1, an area 2 and a volume 3. Sizes are in base units. */
interface Factor {
  value: number;
  power: number;
}

const POWERS: Record<Dimension, number> = { length: 1, mass: 1, area: 2, volume: 3 };

const WRONG_KIND: Record<Dimension, string> = {
  length: 'Multiply a length by a plain number',
  area: 'Enter an area, such as 120, 2500 sqft or 4 m × 3 m',
  volume: 'Enter a volume, such as 12, 50 cft or 4 m × 3 m × 2 m',
  mass: 'Enter a weight, such as 50 or 94 lb',
};

function addProducts(
  typed: string,
  readFactor: (text: string) => Result<Factor>,
  valueOf: (product: Factor) => Result<number>,
): Result<number> {
  if (typed.length > LIMITS.typedText) return fail(TOO_LONG);
  const terms = normalise(typed)
    .split('+')
    .map((term) => term.split(/[x×*]/));
  let total = 0;
  for (const factors of terms) {
    const product: Factor = { value: 1, power: 0 };
    for (const text of factors) {
      const factor = readFactor(text.trim());
      if (!factor.ok) return factor;
      if (factor.value.value === 0 && factors.length > 1) return fail('Cannot multiply by 0');
      product.value *= factor.value.value;
      product.power += factor.value.power;
    }
    const term = valueOf(product);
    if (!term.ok) return term;
    total += term.value;
  }
  return ok(terms.flat().length > 1 ? settle(total) : total);
}

const asFactor = (read: Result<number>, power: number, scale = 1): Result<Factor> =>
  read.ok ? ok({ value: read.value * scale, power }) : read;

/** Reads a number, or sums and products of numbers. */
export const parseSum = (typed: string, mark: DecimalMark): Result<number> =>
  addProducts(
    typed,
    (text) => asFactor(parseNumber(text, mark), 0),
    ({ value }) => ok(value),
  );

/** A bare ton or gallon is of the kind that the field is in. */
function unitTyped(word: string, fieldUnit: UnitId): UnitId | undefined {
  const named = unitNamed(word, fieldUnit === 'lb' || fieldUnit === 'shortTon' ? 'imperial' : 'metric');
  return named?.assumed && named.id === 'usGal' && fieldUnit === 'impGal' ? fieldUnit : named?.id;
}

function readLengthFactor(text: string, fieldUnit: UnitId, mark: DecimalMark): Result<Factor> {
  const plain = parseAmount(text, mark, fieldUnit === 'm');
  return plain.ok ? asFactor(plain, 0) : asFactor(parseLength(text, fieldUnit, mark), 1);
}

function readOtherFactor(text: string, fieldUnit: UnitId, mark: DecimalMark): Result<Factor> {
  if (text.startsWith('-')) return fail('Cannot be negative');
  const unitAt = text.search(/[a-z'"#]/);
  if (unitAt < 0) return asFactor(parseAmount(text, mark), 0);
  const wanted = UNITS[fieldUnit].dimension;
  const unit = unitAt > 0 ? unitTyped(text.slice(unitAt), fieldUnit) : undefined;
  const { dimension, factor } = UNITS[unit ?? 'm'];
  if (dimension === wanted || (dimension === 'area' && wanted === 'volume'))
    return asFactor(parseAmount(text.slice(0, unitAt).trim(), mark), POWERS[dimension], factor);
  const side = parseLength(text, 'm', mark);
  const isSide = wanted !== 'mass' && (side.ok || (unit && dimension === 'length'));
  return isSide ? asFactor(side, 1) : fail(WRONG_KIND[wanted]);
}

/**
 * Reads a size in base units, with sums and products. A typed unit beats `fieldUnit`, and lengths multiply into an
 * area or a volume.
 */
export function parseMeasure(typed: string, fieldUnit: UnitId, mark: DecimalMark): Result<number> {
  const { dimension } = UNITS[fieldUnit];
  const readFactor = dimension === 'length' ? readLengthFactor : readOtherFactor;
  return addProducts(
    typed,
    (text) => readFactor(text, fieldUnit, mark),
    ({ value, power }) => {
      if (power === 0) return ok(toBase(value, fieldUnit));
      return power === POWERS[dimension] ? ok(value) : fail(WRONG_KIND[dimension]);
    },
  );
}
