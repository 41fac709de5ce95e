import { formatNumber } from '@/functions/measure/format';
import { roundTo } from '@/functions/measure/rounding';
import type { DecimalMark } from '@/types/measure';

/** An amount rounded to the cent, as plain digits: "1234.50". Text stays exact where a number would not. */
export type Money = string;

export interface PricedLine {
  quantity: number;
  rate: number;
}

/** The 15 digits that a number is sure of, as a whole number and its power of ten. */
function decimalOf(value: number): [digits: bigint, power: number] {
  const [digits, power] = value.toExponential(14).split('e');
  return [BigInt(digits.replace('.', '')), Number(power) - 14];
}

function roundHalfUp(digits: bigint, power: number, divisor = 1n): bigint {
  const scale = BigInt('1'.padEnd(Math.abs(power) + 1, '0'));
  const [top, bottom] = power >= 0 ? [digits * scale, divisor] : [digits, divisor * scale];
  return (2n * top + bottom) / (2n * bottom);
}

export function centsOf({ quantity, rate }: PricedLine): bigint {
  // Floating point decides all but large amounts and those near half a cent.
  const rough = quantity * rate * 100;
  if (rough < 1e10 && Math.abs((rough % 1) - 0.5) > 0.001) return BigInt(Math.round(rough));
  const [[quantityDigits, quantityPower], [rateDigits, ratePower]] = [decimalOf(quantity), decimalOf(rate)];
  return roundHalfUp(quantityDigits * rateDigits, quantityPower + ratePower + 2);
}

export function moneyOf(cents: bigint): Money {
  const digits = (cents < 0n ? -cents : cents).toString().padStart(3, '0');
  return `${cents < 0n ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

export const centsIn = (amount: Money): bigint => BigInt(amount.replace('.', ''));

export const sumOf = (amounts: readonly Money[]): Money =>
  moneyOf(amounts.reduce((sum, amount) => sum + centsIn(amount), 0n));

export const differenceOf = (now: Money, before: Money): Money => moneyOf(centsIn(now) - centsIn(before));

/** A percentage of `cents` ÷ `divisor`, rounded once. */
export function percentOf(cents: bigint, pct: number, divisor = 1n): bigint {
  const [digits, power] = decimalOf(pct);
  return roundHalfUp(cents * digits, power - 2, divisor);
}

/** A rate with a percentage on top, rounded to the cent or to as many decimals as it had. */
export function raiseRate(rate: number, pct: number): number {
  const [digits, power] = decimalOf(rate);
  const zeros = /0*$/.exec(digits.toString())![0].length;
  const decimals = Math.max(2, -power - zeros);
  const steps = roundHalfUp(digits, power + decimals);
  return Number(`${steps + percentOf(steps, pct)}e-${decimals}`);
}

/** Quantity × rate, rounded half up as decimal arithmetic would. Neither may be negative. */
export const lineAmount = (line: PricedLine): Money => moneyOf(centsOf(line));

const isRupee = (currency: string): boolean => /^(₹|₨|रु|(rs|inr)\.?$)/i.test(currency.trim());

/** Plain digits, grouped as the currency groups them (1,234,567.00 or 12,34,567.00), with no symbol. */
export function formatAmount(digits: Money, currency: string, mark: DecimalMark): string {
  const [whole, decimals] = digits.split('.');
  const groups = isRupee(currency) ? /\B(?=(\d{2})*\d{3}$)/g : /\B(?=(\d{3})+$)/g;
  return whole.replace(groups, mark === '.' ? ',' : '\u00a0') + mark + decimals;
}

function withSymbol(figure: string, currency: string): string {
  const symbol = currency.trim();
  return /(^|[$£¥₨₹€₦₱₩₫₪₺₽৳฿])$/.test(symbol) ? symbol + figure : `${symbol}\u00a0${figure}`;
}

/** "$1,234.50", "₹12,34,567.00", "AED 1,234.50". A number is rounded to the cent first. */
export function formatMoney(amount: Money | number, currency: string, mark: DecimalMark): string {
  const digits =
    typeof amount === 'number' ? lineAmount({ quantity: 1, rate: Math.abs(amount) }) : amount.replace('-', '');
  const sign = Number(amount) < 0 && digits !== '0.00' ? '-' : '';
  return sign + withSymbol(formatAmount(digits, currency, mark), currency);
}

/** "+$12.00", "-$3.50" */
export const formatDifference = (amount: Money, currency: string, mark: DecimalMark): string =>
  (Number(amount) > 0 ? '+' : '') + formatMoney(amount, currency, mark);

/** A rate's plain digits: two to four decimals, and more only where quantity × rate would not give the amount shown. */
export function rateDigits(line: PricedLine): string {
  const cents = centsOf(line);
  let decimals = 4;
  while (decimals < 10 && centsOf({ quantity: line.quantity, rate: roundTo(line.rate, decimals) }) !== cents)
    decimals++;
  return formatNumber(line.rate, '.', decimals, 2).replace(/,/g, '');
}

export const formatRateDigits = (digits: string, currency: string, mark: DecimalMark): string =>
  withSymbol(formatAmount(digits, currency, mark), currency);

/** A line's rate with its symbol: "$9.50", "$0.0585". */
export const formatRate = (line: PricedLine, currency: string, mark: DecimalMark): string =>
  formatRateDigits(rateDigits(line), currency, mark);

/** With all the decimals that a typed quantity is likely to have, so that the quantity × rate shown is the amount shown. */
export const formatQuantity = (quantity: number, mark: DecimalMark): string => formatNumber(quantity, mark, 6);
