import { loadsText } from '@/calculators/concrete/loads';
import { packOf } from '@/functions/billing/pricing';
import { quantityWithUnit } from '@/functions/measure/format';
import type { DecimalMark } from '@/types/measure';
import type { Settings } from '@/types/settings';
import type { MaterialLine } from '@/types/takeoff';
import { dateText, linesOf } from './heading';

export interface Order {
  /** Where it is delivered. */
  site?: string;
  reference?: string;
  /** The goods, one a line. */
  lines: string[];
}

/** "12 bags of 50 kg", "0.792 m³". A pack's size is left out where the description has it. */
export function needText(line: MaterialLine, mark: DecimalMark): string {
  const pack = packOf(line, line.unit)?.replace('.', mark);
  const need = quantityWithUnit(line.quantity, line.unit, mark);
  return pack && !line.description.includes(pack) ? `${need} of ${pack}` : need;
}

/** One line of an order: "Ready-mix concrete M25: 14.5 m³ (2 loads of 6 m³ and 1 of 2.5 m³)". */
export function orderLineText(line: MaterialLine, mark: DecimalMark): string {
  const loads = loadsText(line, mark);
  return `${line.description}: ${needText(line, mark)}${loads ? ` (${loads})` : ''}`;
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
