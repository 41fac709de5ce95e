import { LIMITS } from '@/constants/limits';
import { fromBase } from '@/functions/measure/convert';
import { formatNumber, formatSixteenths } from '@/functions/measure/format';
import type { DecimalMark } from '@/types/measure';
import { fail, ok, type Result } from '@/types/result';

/** An exact fraction with `bottom` above 0: sixteenths of an inch for a length, else a plain number. */
export interface Amount {
  top: bigint;
  bottom: bigint;
  isLength: boolean;
}

export type Sign = '+' | '-' | '*' | '/';

export const NEEDS_UNIT = 'Tap ft or in: a length and a plain number cannot be added';

const LONGEST = BigInt(Math.floor(fromBase(LIMITS.dimensionM, 'in') * 16));
const LARGEST = BigInt(LIMITS.quantity);

const sizeOf = (value: bigint): bigint => (value < 0n ? -value : value);

export const sum = (a: Amount, b: Amount): Amount => ({
  top: a.top * b.bottom + b.top * a.bottom,
  bottom: a.bottom * b.bottom,
  isLength: a.isLength,
});

export function withinLimits(amount: Amount): Result<Amount> {
  const fits = sizeOf(amount.top) <= (amount.isLength ? LONGEST : LARGEST) * amount.bottom;
  return fits ? ok(amount) : fail(amount.isLength ? 'That is longer than 100 km' : 'That number is too large');
}

export function combine(a: Amount, sign: Sign, b: Amount): Result<Amount> {
  if (sign === '*') {
    if (a.isLength && b.isLength) return fail('Multiply a length by a plain number, without ft or in');
    return withinLimits({ top: a.top * b.top, bottom: a.bottom * b.bottom, isLength: a.isLength || b.isLength });
  }
  if (sign === '/') {
    if (b.top === 0n) return fail('Cannot divide by zero');
    if (b.isLength && !a.isLength) return fail('A plain number cannot be divided by a length');
    // Keyed operands are never negative, so the bottom stays above 0.
    return withinLimits({ top: a.top * b.bottom, bottom: a.bottom * b.top, isLength: a.isLength && !b.isLength });
  }
  if (a.isLength !== b.isLength) return fail(a.isLength ? NEEDS_UNIT : 'A length cannot be added to a plain number');
  return withinLimits(sum(a, sign === '+' ? b : { ...b, top: -b.top }));
}

/** The nearest whole number of `1 / parts`, with ties away from zero. */
function nearest({ top, bottom }: Amount, parts: bigint): number {
  const size = (2n * sizeOf(top) * parts + bottom) / (2n * bottom);
  return Number(top < 0n ? -size : size);
}

/** The amount as it is shown: inches to the sixteenth, or a plain number to four decimals. */
export const shownValue = (amount: Amount): number =>
  amount.isLength ? nearest(amount, 1n) / 16 : nearest(amount, 10_000n) / 10_000;

export const formatAmount = (amount: Amount, mark: DecimalMark): string =>
  amount.isLength ? formatSixteenths(shownValue(amount) * 16) : formatNumber(shownValue(amount), mark, 4);

/** A plain number that is exactly a fraction in sixteenths, written as one: 8 3/4 for 8.75. */
export function formatMixed({ top, bottom, isLength }: Amount): string | undefined {
  if (isLength || top % bottom === 0n || (top * 16n) % bottom !== 0n) return undefined;
  return formatSixteenths(Number((top * 16n) / bottom), false).replace('"', '');
}
