import type { Settings } from '@/types/settings';
import { dateText, linesOf } from './heading';

interface Order {
  /** Where it is delivered. */
  site?: string;
  reference?: string;
  /** The goods, one a line. */
  lines: string[];
}

/** An order as a message to a supplier, in the company's name. */
export function orderText(
  { site, reference, lines }: Order,
  { companyName, contactLines }: Pick<Settings, 'companyName' | 'contactLines'>,
  date: Date,
): string {
  const parts = [
    [site && `Site: ${site}`, reference && `Reference: ${reference}`, `Date: ${dateText(date)}`],
    ['Please supply:', ...lines],
    linesOf(`${companyName}\n${contactLines}`),
  ];
  return parts
    .map((part) => part.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
