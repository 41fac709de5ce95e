import { loadsText } from '@/calculators/concrete/loads';
import type { DecimalMark } from '@/types/measure';
import type { MaterialLine } from '@/types/takeoff';
import { right } from './columns';
import { needText, type Order } from './order';
import type { Report } from './types';

/** What to buy, as a page for a supplier: no prices and no terms. */
export function purchasesReport(
  { site, reference = '' }: Omit<Order, 'lines'>,
  lines: readonly MaterialLine[],
  mark: DecimalMark,
): Report {
  const rows = lines.map((line, at) => [
    String(at + 1),
    { text: line.description, note: loadsText(line, mark) },
    { text: needText(line, mark), strong: true },
  ]);
  return {
    title: 'Order',
    subject: reference,
    facts: [
      { label: 'Site', value: site },
      { label: 'Reference', value: reference },
    ],
    blocks: [
      { kind: 'table', columns: [{ label: 'No' }, { label: 'Please supply', grow: 1 }, right('Quantity')], rows },
    ],
  };
}
