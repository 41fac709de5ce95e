import {
  differenceOf,
  formatAmount,
  formatDifference,
  formatMoney,
  formatQuantity,
  type Money,
} from '@/functions/billing/money';
import { exemptText, sumsOf, sumsUnder } from '@/functions/quote/quote';
import { right } from '@/reports/columns';
import { linesOf, oneLine } from '@/reports/heading';
import type { Block, Column, Report, Row, Table, Totals } from '@/reports/types';
import type { Copy, Quote } from '@/types/quote';
import { billRows, changesOf, headingOf, SIGNATORIES, unpricedNote, type BillRow } from './copy';

const inCurrency = (label: string, { currency }: Quote): Column =>
  right(currency.trim() ? `${label} (${currency.trim()})` : label);

function billTable(quote: Quote): Table {
  const { currency, decimalMark: mark, detail } = quote;
  const figure = (digits: string): string => formatAmount(digits, currency, mark);
  const named: Column[] = [{ label: 'No' }, { label: 'Description', grow: 1 }];
  if (detail !== 'lines') {
    const rows = sumsOf(quote, detail).map(({ name, amount }, at) => [
      String(at + 1),
      name,
      { text: figure(amount), strong: true },
    ]);
    return { kind: 'table', columns: [...named, inCurrency('Amount', quote)], rows };
  }
  function rowOf(row: BillRow): Row {
    if ('heading' in row) return row;
    if ('sum' in row) return { sums: ['', row.label, '', '', '', figure(row.sum)] };
    const { description, quantity, unit, rate, amount, exempt } = row.line;
    return [
      String(row.number),
      { text: description, note: exempt ? exemptText(quote) : undefined },
      formatQuantity(quantity, mark),
      unit,
      rate ? figure(rate) : 'Not priced',
      { text: amount ? figure(amount) : '–', strong: true },
    ];
  }
  return {
    kind: 'table',
    columns: [...named, right('Qty'), { label: 'Unit' }, inCurrency('Rate', quote), inCurrency('Amount', quote)],
    rows: billRows(quote).map((row) => () => rowOf(row)),
  };
}

function totalsBlock(quote: Quote): Totals {
  const money = (amount: Money): string => formatMoney(amount, quote.currency, quote.decimalMark);
  return {
    kind: 'totals',
    lines: sumsUnder(quote).map(({ label, amount }) => ({ label, value: money(amount) })),
    total: { label: 'Grand total', value: money(quote.total) },
    note: unpricedNote(quote),
  };
}

function changesTable(copy: Copy): Table | undefined {
  const listed = changesOf(copy);
  if (!listed) return undefined;
  const [now, before] = [copy.quote, copy.previous!.quote];
  const signed = (amount: Money): string => formatDifference(amount, now.currency, now.decimalMark);
  const [was, is] = [before, now].map(({ total, currency }) => formatMoney(total, currency, now.decimalMark));
  return {
    kind: 'table',
    title: listed.title,
    columns: [{ label: 'Item', grow: 1 }, { label: 'Was' }, { label: 'Now' }, right('Difference')],
    rows: [
      ...listed.changes.map(({ label, place, difference, ...texts }) => [
        { text: oneLine(label), note: place && oneLine(place) },
        texts.before ?? 'Not included',
        texts.now ?? 'Removed',
        signed(difference),
      ]),
      { sums: ['Grand total', was, is, signed(differenceOf(now.total, before.total))] },
    ],
  };
}

/** The client's PDF. */
export function quoteReport(copy: Copy): Report {
  const { quote } = copy;
  const heading = headingOf(copy);
  const terms = linesOf(quote.terms ?? '');
  const blocks: (Block | undefined | false)[] = [
    billTable(quote),
    totalsBlock(quote),
    changesTable(copy),
    terms.length > 0 && { kind: 'text', title: 'Terms', lines: terms },
    quote.signature && { kind: 'signatures', parties: SIGNATORIES },
  ];
  return {
    ...heading,
    facts: [{ label: 'Project', value: quote.name }, ...heading.facts],
    blocks: blocks.filter((block) => typeof block === 'object'),
  };
}
