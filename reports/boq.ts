import { headingsOf, type Titled } from '@/functions/billing/headings';
import { isUnpriced } from '@/functions/billing/items';
import {
  billTotals,
  formatAmount,
  formatMoney,
  formatQuantity,
  rateDigits,
  type Money,
} from '@/functions/billing/money';
import { counted, formatNumber } from '@/functions/measure/format';
import type { Basis } from '@/types/basis';
import type { BoqItem, Project } from '@/types/project';
import { right } from './columns';
import type { Block, Column, KeyFact, Heading, Report, SheetCell, Workbook } from './types';

const COLUMNS: Column[] = [
  { label: 'No' },
  { label: 'Description', grow: 1 },
  right('Qty'),
  { label: 'Unit' },
  right('Rate'),
  right('Amount'),
];

const inOrder = ({ items }: Project): BoqItem[] => [...items].sort((a, b) => a.sortOrder - b.sortOrder);

/** With several calculations, each one's lines stand under its title, or their cement would read as billed twice. */
function underTitles<R>(rows: R[], items: BoqItem[], calculations: readonly Titled[]): (R | { heading: string })[] {
  if (new Set(items.flatMap(({ calculationId }) => calculationId ?? [])).size < 2) return rows;
  return headingsOf(items, calculations).flatMap((heading, at) => (heading ? [{ heading }, rows[at]] : [rows[at]]));
}

const headingOf = ({ name, client, location }: Project): Heading => ({
  title: 'Bill of quantities',
  subject: name,
  facts: [
    { label: 'Client', value: client },
    { label: 'Location', value: location },
  ],
});

export function boqReport(
  project: Project,
  calculations: readonly Titled[],
  { currency, decimalMark: mark }: Basis,
): Report {
  const items = inOrder(project);
  const { amounts, subtotal, tax, total } = billTotals(items, project.taxPct);
  const money = (amount: Money): string => formatMoney(amount, currency, mark);
  const heading = headingOf(project);
  const unpriced = items.filter(isUnpriced).length;

  const lines = items.map((item, at) => [
    String(at + 1),
    item.description,
    formatQuantity(item.quantity, mark),
    item.unit,
    isUnpriced(item) ? 'Not priced' : formatAmount(rateDigits(item), currency, mark),
    { text: isUnpriced(item) ? '–' : formatAmount(amounts[at], currency, mark), strong: true },
  ]);
  const inCurrency = (column: Column): Column =>
    currency.trim() ? { ...column, label: `${column.label} (${currency.trim()})` } : column;
  const blocks: Block[] = [
    {
      kind: 'table',
      columns: [...COLUMNS.slice(0, 4), ...COLUMNS.slice(4).map(inCurrency)],
      rows: underTitles(lines, items, calculations),
    },
    {
      kind: 'totals',
      lines: [
        { label: 'Subtotal', value: money(subtotal) },
        { label: `Tax (${formatNumber(project.taxPct, mark, 4)}%)`, value: money(tax) },
      ],
      total: { label: 'Grand total', value: money(total) },
      note: unpriced ? `The total leaves out ${counted(unpriced, 'unpriced line', mark)}.` : undefined,
    },
  ];
  return { ...heading, facts: [{ label: 'Project', value: project.name }, ...heading.facts], blocks };
}

/** Amounts and totals are formulas, so a client who changes a rate or the tax sees the new total. */
export function boqWorkbook(project: Project, calculations: readonly Titled[], { currency }: Basis): Workbook {
  const items = inOrder(project);
  const { amounts, subtotal, tax, total } = billTotals(items, project.taxPct);
  const amount = (value: Money, formula: string): KeyFact => ({ value, decimals: 2, formula });
  const heading = headingOf(project);

  const lines = items.map((item, at): SheetCell[] => {
    const rate = rateDigits(item);
    return [
      at + 1,
      item.description,
      item.quantity,
      item.unit,
      { value: rate, decimals: rate.split('.')[1].length },
      amount(amounts[at], 'ROUND(RC[-3]*RC[-1],2)'),
    ];
  });
  const rows = underTitles(lines, items, calculations);
  const totals = [
    ['', 'Subtotal', '', '', '', amount(subtotal, `SUM(R[-${rows.length}]C:R[-1]C)`)],
    ['', 'Tax', project.taxPct, '%', '', amount(tax, 'ROUND(R[-1]C*RC[-3]/100,2)')],
    ['', 'Grand total', '', '', '', amount(total, 'R[-2]C+R[-1]C')],
  ];
  return {
    ...heading,
    facts: [...heading.facts, { label: 'Currency', value: currency }],
    sheets: [{ name: 'BOQ', columns: COLUMNS, rows, totals }],
  };
}
