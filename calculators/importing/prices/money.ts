import { numberIn } from '@/functions/table/cells';
import type { SourceCell } from '@/functions/table/types';
import type { DecimalMark } from '@/types/measure';

const CURRENCY =
  /[A-Z]{0,2}[$₹€£¥₦₱₩₪₺₫฿]|\b(?:Rs|RS|INR|USD|EUR|GBP|AED|SAR|QAR|AUD|CAD|NZD|ZAR|NGN|KES|PKR|CHF|SGD)(?![A-Za-z])\.?/;

const SYMBOLS: Record<string, string> = { INR: '₹', USD: '$', US$: '$', EUR: '€', GBP: '£' };

/** The currency that a price or a header names. Rs is the rupee of whoever reads it. */
export function currencyIn(text: SourceCell, own: string): string | undefined {
  const named = typeof text === 'string' ? CURRENCY.exec(text)?.[0].replace('.', '') : undefined;
  if (named?.toLowerCase() === 'rs') return /^(₨|rs|₹)/i.test(own) ? own : '₹';
  return named && (named === own ? own : (SYMBOLS[named] ?? named));
}

/** ₹ 390.00, Rs. 1,850/-, 12,50 €, 390/bag. */
export function priceIn(cell: SourceCell, mark: DecimalMark): { price: number; per?: string } | undefined {
  const text = typeof cell === 'string' ? cell.replace(CURRENCY, '').replace(/(\/|[.,])[-–=]$/, '') : cell;
  const [, figure = text, per] = /^(.*\d) *(?:\/|per ) *([a-z].*)$/i.exec(String(text)) ?? [];
  // 1/2 is no price, though it is a number.
  const price = String(figure).includes('/')
    ? undefined
    : numberIn(typeof figure === 'string' ? figure.trim() : figure, mark);
  return price === undefined ? undefined : { price, per };
}
