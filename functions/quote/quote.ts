import { isUnpriced } from '@/functions/billing/items';
import { rateDigits, sumOf, type Money } from '@/functions/billing/money';
import { formatNumber } from '@/functions/measure/format';
import type { DecimalMark } from '@/types/measure';
import type { Project } from '@/types/project';
import type { ClientCopy, Quote, QuoteLine, QuoteSection } from '@/types/quote';
import { outlineOf, TYPED, type Titled } from './outline';
import { totalsOf } from './totals';

/** The spec's bill, which a project has until the user chooses otherwise. */
export const PLAIN_COPY: ClientCopy = { title: 'Bill of quantities', detail: 'lines' };

export const taxNameOf = ({ taxName }: Pick<Project, 'taxName'>): string => taxName || 'Tax';

/** The bill as the client is to see it. Every file for a client is made from this and from nothing else. */
export function quoteOf(project: Project, calculations: readonly Titled[], decimalMark: DecimalMark): Quote {
  const { name, client, location, currency, items, taxPct, markupPct, markupShown, discountPct } = project;
  const totals = totalsOf(project);
  const lineAt = (at: number): QuoteLine => {
    const { id, description, quantity, unit } = items[at];
    const { rate, amount, exempt } = totals.lines[at];
    const priced = !isUnpriced(items[at]) && { rate: rateDigits({ quantity, rate }), amount };
    return { id, description, quantity, unit, ...priced, ...(exempt && taxPct > 0 && { exempt }) };
  };
  return {
    ...(project.clientCopy ?? PLAIN_COPY),
    name,
    client,
    location,
    currency,
    decimalMark,
    sections: outlineOf(project, calculations).map((part) => ({
      name: part.name,
      groups: part.groups.map(({ title, places }) => ({ title, lines: places.map(lineAt) })),
    })),
    subtotal: totals.subtotal,
    markup: markupShown && markupPct ? { pct: markupPct, amount: totals.markup } : undefined,
    discount: discountPct ? { pct: discountPct, amount: totals.discount } : undefined,
    taxName: taxNameOf(project),
    tax: { pct: taxPct, amount: totals.tax },
    total: totals.total,
  };
}

export const linesIn = (sections: readonly QuoteSection[]): QuoteLine[] =>
  sections.flatMap(({ groups }) => groups.flatMap(({ lines }) => lines));

export const amountOf = (lines: readonly QuoteLine[]): Money => sumOf(lines.flatMap(({ amount }) => amount ?? []));

/** The rows of a copy that shows no lines: each section, or each calculation where there are none, or else one sum. */
export function sumsOf(quote: Quote, detail: ClientCopy['detail']): { name: string; amount: Money }[] {
  if (detail === 'sum') return [{ name: quote.name, amount: quote.subtotal }];
  const named = quote.sections.flatMap((section) =>
    section.name === undefined
      ? section.groups.map(({ title = TYPED, lines }) => ({ name: title, lines }))
      : [{ name: section.name, lines: linesIn([section]) }],
  );
  const sums = new Map<string, Money>();
  for (const { name, lines } of named) sums.set(name, sumOf([sums.get(name) ?? '0.00', amountOf(lines)]));
  return [...sums].map(([name, amount]) => ({ name, amount }));
}

/** "Exempt from tax", "Exempt from GST" */
export const exemptText = ({ taxName }: Pick<Project, 'taxName'>): string =>
  `Exempt from ${taxName && taxName !== 'Tax' ? taxName : 'tax'}`;

interface Sum {
  label: string;
  amount: Money;
}

/** The part of the subtotal that bears no tax, if any line is exempt. */
export function exemptSum(quote: Quote): Sum | undefined {
  const exempt = linesIn(quote.sections).filter((line) => line.exempt);
  const label = exemptText(quote).replace('Exempt', 'Of which exempt');
  return exempt.length > 0 ? { label, amount: amountOf(exempt) } : undefined;
}

/** What stands between the lines and the grand total. */
export function sumsUnder(quote: Quote): Sum[] {
  const { subtotal, markup, discount, tax, taxName, decimalMark } = quote;
  const adjustment = (name: string, { pct, amount }: Quote['tax'], sign = ''): Sum => ({
    label: `${name} (${formatNumber(pct, decimalMark, 4)}%)`,
    amount: sign + amount,
  });
  return [
    { label: 'Subtotal', amount: subtotal },
    exemptSum(quote),
    markup && adjustment('Markup', markup),
    discount && adjustment('Discount', discount, '-'),
    adjustment(taxName, tax),
  ].filter((sum) => sum !== undefined);
}
