import { differenceOf, formatMoney, formatRateDigits, sumOf, type Money } from '@/functions/billing/money';
import { formatNumber, quantityWithUnit } from '@/functions/measure/format';
import type { ClientCopy, Quote, QuoteLine } from '@/types/quote';
import { sumsOf } from './quote';

/** One thing that differs between two quotes. The differences of all changes add up to that of the totals. */
export interface Change {
  label: string;
  /** The section and calculation that it stands under. */
  place?: string;
  /** Left out of what was added. */
  before?: string;
  /** Left out of what was removed. */
  now?: string;
  difference: Money;
}

/** What a quote says of one thing. */
interface Statement extends Pick<Change, 'label' | 'place'> {
  text: string;
  amount: Money;
}

type Statements = Map<string, Statement>;

const NOTHING: Money = '0.00';

/** "12 bags at $9.50" */
export function lineText({ quantity, unit, rate, exempt }: QuoteLine, { currency, decimalMark }: Quote): string {
  const price = rate ? `at ${formatRateDigits(rate, currency, decimalMark)}` : 'not priced';
  return `${quantityWithUnit(quantity, unit, decimalMark)} ${price}${exempt ? ', exempt' : ''}`;
}

function statementsOf(quote: Quote, detail: ClientCopy['detail']): Statements {
  const { currency, decimalMark, markup, discount, tax } = quote;
  const money = (amount: Money): string => formatMoney(amount, currency, decimalMark);
  const all: Statements = new Map();
  if (detail === 'lines') {
    for (const { name, groups } of quote.sections)
      for (const { title, lines } of groups)
        for (const line of lines) {
          const place = [name, title].filter(Boolean).join(' · ') || undefined;
          const amount = line.amount ?? NOTHING;
          all.set(`line ${line.id}`, { label: line.description, place, text: lineText(line, quote), amount });
        }
  } else {
    for (const { name, amount } of sumsOf(quote, detail))
      all.set(detail === 'sum' ? 'sum' : `sum ${name}`, { label: name, text: money(amount), amount });
  }
  const adjust = (key: string, label: string, { pct, amount }: Quote['tax'], sign = ''): unknown =>
    all.set(key, { label, text: `${formatNumber(pct, decimalMark, 4)}%, ${money(amount)}`, amount: sign + amount });
  if (markup) adjust('markup', 'Markup', markup);
  if (discount) adjust('discount', 'Discount', discount, '-');
  if (tax.pct) adjust('tax', quote.taxName, tax);
  return all;
}

/** The start of a description is enough to know a line by. */
const brief = (text: string): string => text.replace(/^([^]{120})[^]{4,}/u, '$1…');

function compare(before: Statements, now: Statements): Change[] {
  // Removed lines stand after the others, and before the tax.
  const keys = [...new Set([...now.keys(), ...before.keys()])];
  const isAdjustment = (key: string): number => Number(['markup', 'discount', 'tax'].includes(key));
  return keys
    .sort((a, b) => isAdjustment(a) - isAdjustment(b))
    .flatMap((key): Change[] => {
      const [old, fresh] = [before.get(key), now.get(key)];
      const renamed = old && fresh && old.label !== fresh.label;
      if (old?.text === fresh?.text && old?.amount === fresh?.amount && !renamed) return [];
      const { label, place } = fresh ?? old!;
      const difference = differenceOf(fresh?.amount ?? NOTHING, old?.amount ?? NOTHING);
      return [
        {
          label: brief(label),
          place,
          before: renamed ? `${brief(old.label)}: ${old.text}` : old?.text,
          now: fresh?.text,
          difference,
        },
      ];
    });
}

/** What differs in the priced work, as finely as `detail` says. */
export const findChanges = (before: Quote, now: Quote, detail: ClientCopy['detail'] = 'lines'): Change[] =>
  compare(statementsOf({ ...before, decimalMark: now.decimalMark }, detail), statementsOf(now, detail));

/** The changes that a client may see: never finer than either copy was. */
export function findPrintedChanges(before: Quote, now: Quote): Change[] {
  // Beside a markup that was shown, the new rates would give away the one that is now hidden in them.
  if (before.markup && !now.markup) {
    const subtotal = sumOf([before.subtotal, before.markup.amount]);
    return findChanges({ ...before, subtotal, markup: undefined }, now, 'sum');
  }
  const coarser = (['sum', 'sections'] as const).find((detail) => detail === before.detail || detail === now.detail);
  return findChanges(before, now, coarser);
}

const WORDING = {
  title: 'title',
  number: 'number',
  name: 'project name',
  client: 'client',
  location: 'location',
  detail: 'detail',
  validDays: 'validity',
  terms: 'terms',
  signature: 'place to sign',
} satisfies Partial<Record<keyof Quote, string>>;

/** The names of what else differs, which moves no figure. */
export function findRewording(before: Quote, now: Quote): string[] {
  const [old, fresh] = [before, now].map(({ sections }) =>
    sections.flatMap(({ name, groups }) =>
      groups.flatMap(({ title, lines }) => lines.map(({ id }) => [id, JSON.stringify([name, title])] as const)),
    ),
  );
  const [wasUnder, isUnder] = [new Map(old), new Map(fresh)];
  const moved = String(old.filter(([id]) => isUnder.has(id))) !== String(fresh.filter(([id]) => wasUnder.has(id)));
  const keys = Object.keys(WORDING) as (keyof typeof WORDING)[];
  return [...keys.filter((key) => before[key] !== now[key]).map((key) => WORDING[key]), ...(moved ? ['headings'] : [])];
}
