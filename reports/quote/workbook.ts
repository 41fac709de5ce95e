import { differenceOf, type Money } from '@/functions/billing/money';
import { exemptSum, sumsOf } from '@/functions/quote/quote';
import { right } from '@/reports/columns';
import { linesOf } from '@/reports/heading';
import type { NumberCell, WorksheetCell, WorksheetRow, Workbook, Worksheet } from '@/reports/types';
import type { Copy, Quote } from '@/types/quote';
import { billRows, changesOf, headingOf, SIGNATORIES, unpricedNote, type BillRow } from './copy';

const COLUMNS = [
  { label: 'No' },
  { label: 'Description' },
  right('Qty'),
  { label: 'Unit' },
  right('Rate'),
  right('Amount'),
];
const EXEMPT = 'Exempt';

const money = (value: Money, formula?: string): NumberCell => ({ value, decimals: 2, formula });

/** SUBTOTAL passes over the sums of sections, which are SUBTOTALs themselves. */
const sumOver = (rows: number, nested: boolean): string => `${nested ? 'SUBTOTAL(9,' : 'SUM('}R[-${rows}]C:R[-1]C)`;

function rowOf(row: BillRow): WorksheetRow {
  if ('heading' in row) return row;
  if ('sum' in row) return { sums: ['', row.label, '', '', '', money(row.sum, sumOver(row.rows, true))] };
  const { description, quantity, unit, rate, amount = '', exempt } = row.line;
  const product = 'ROUND(RC[-3]*RC[-1],2)';
  const figures = rate
    ? [{ value: rate, decimals: rate.split('.')[1].length }, money(amount, product)]
    : ['Not priced', money('', `IF(ISNUMBER(RC[-1]),${product},"")`)];
  return [row.number, description, quantity, unit, ...figures, exempt ? EXEMPT : ''];
}

/** The rows under the lines, each a formula on those above it. Percentages stand in the Qty column. */
function totalRows(quote: Quote, lineRows: number): WorksheetCell[][] {
  const { markup, discount, tax, detail } = quote;
  const rows: WorksheetCell[][] = [];
  const add = (label: string, amount: NumberCell, pct?: number): number =>
    rows.push(['', label, pct ?? '', pct === undefined ? '' : '%', '', amount]) - 1;
  const cell = (row: number): string => `R[${row - rows.length}]C`;

  const sectioned = detail === 'lines' && quote.sections[0]?.name !== undefined;
  const subtotal = add('Subtotal', money(quote.subtotal, sumOver(lineRows, sectioned)));
  const untaxed = exemptSum(quote);
  const lines = (column: string): string => `R[-${lineRows + 1}]${column}:R[-2]${column}`;
  const marked = detail === 'lines' ? `SUMIF(${lines('C[1]')},"${EXEMPT}",${lines('C')})` : undefined;
  const exempt = untaxed && add(untaxed.label, money(untaxed.amount, marked));

  const terms = [subtotal];
  const sum = (): string => terms.map(cell).join('+');
  const percentage = (share = ''): string => `ROUND(${terms.length > 1 ? `(${sum()})` : sum()}${share}*RC[-3]/100,2)`;
  if (markup) terms.push(add('Markup', money(markup.amount, percentage()), markup.pct));
  if (discount)
    terms.push(add('Discount', money(differenceOf('0.00', discount.amount), `-${percentage()}`), discount.pct));
  const whole = cell(subtotal);
  const taxed = exempt ? `IF(${whole}=0,0,${percentage(`*(${whole}-${cell(exempt)})/${whole}`)})` : percentage();
  terms.push(add(quote.taxName, money(tax.amount, taxed), tax.pct));
  add('Grand total', money(quote.total, sum()));
  return rows;
}

function billWorksheet(quote: Quote): Worksheet {
  const { detail } = quote;
  const rows =
    detail === 'lines'
      ? billRows(quote).map((row) => () => rowOf(row))
      : sumsOf(quote, detail).map(({ name, amount }, at) => [at + 1, name, '', '', '', money(amount)]);
  const unpriced = unpricedNote(quote);
  return {
    name: 'BOQ',
    columns: detail === 'lines' && exemptSum(quote) ? [...COLUMNS, { label: quote.taxName }] : COLUMNS,
    rows,
    totals: totalRows(quote, rows.length),
    notes: [
      { lines: unpriced ? [unpriced] : [] },
      { title: 'Terms', lines: linesOf(quote.terms ?? '') },
      { lines: quote.signature ? SIGNATURES : [] },
    ],
  };
}

const SIGNATURES = SIGNATORIES.map((party) => `\n${party}: ${'_'.repeat(30)}`);

function changeWorksheets(copy: Copy): Worksheet[] {
  const listed = changesOf(copy);
  if (!listed) return [];
  const [now, before] = [copy.quote.total, copy.previous!.quote.total];
  const rows = listed.changes.map(({ label, place, difference, ...texts }) => [
    place ? `${label} (${place})` : label,
    texts.before ?? 'Not included',
    texts.now ?? 'Removed',
    money(difference),
  ]);
  return [
    {
      name: listed.title,
      columns: [{ label: 'Item' }, right('Was'), right('Now'), right('Difference')],
      rows,
      totals: [['Grand total', money(before), money(now), money(differenceOf(now, before), 'ROUND(RC[-1]-RC[-2],2)')]],
    },
  ];
}

/** Amounts and totals are formulas, so a client who changes a rate or the tax sees the new total. */
export function quoteWorkbook(copy: Copy): Workbook {
  const heading = headingOf(copy);
  return {
    ...heading,
    facts: [...heading.facts, { label: 'Currency', value: copy.quote.currency }],
    worksheets: [billWorksheet(copy.quote), ...changeWorksheets(copy)],
  };
}
