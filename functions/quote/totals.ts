import { centsOf, moneyOf, percentOf, raiseRate, type Money } from '@/functions/billing/money';
import type { BoqItem, Project } from '@/types/project';
import { sectionFinder, type Placed } from './sections';

/** What a project's totals depend on. */
export interface Bill extends Pick<Project, 'taxPct' | 'markupPct' | 'markupShown' | 'discountPct' | 'sections'> {
  items: readonly (Placed & Pick<BoqItem, 'quantity' | 'rate' | 'exempt'>)[];
}

export interface LineTotal {
  /** The client's, with any hidden markup. */
  rate: number;
  amount: Money;
  cost: Money;
  exempt: boolean;
}

export interface Totals {
  /** One for each item, in the items' order. */
  lines: LineTotal[];
  subtotal: Money;
  /** Shown markup only. */
  markup: Money;
  discount: Money;
  /** What the client pays before tax. */
  price: Money;
  tax: Money;
  total: Money;
  cost: Money;
  /** Price less cost. It can be negative. */
  margin: Money;
}

/** Tax on the share of the price that the taxed amounts have of the subtotal. */
const taxOn = (price: bigint, taxed: bigint, subtotal: bigint, pct: number): bigint =>
  subtotal === 0n ? 0n : percentOf(price * taxed, pct, subtotal);

/** The one reckoning of a bill. The subtotal is the sum of the amounts as shown, and each line under it is rounded once. */
export function totalsOf({ items, sections, taxPct, markupPct = 0, markupShown, discountPct = 0 }: Bill): Totals {
  const sectionOf = sectionFinder(sections);
  const hiddenPct = markupShown ? 0 : markupPct;
  const sums = { cost: 0n, subtotal: 0n, taxed: 0n };
  const lines = items.map((item): LineTotal => {
    const rate = hiddenPct ? raiseRate(item.rate, hiddenPct) : item.rate;
    const cost = centsOf(item);
    const amount = hiddenPct ? centsOf({ quantity: item.quantity, rate }) : cost;
    const exempt = Boolean(item.exempt || sectionOf(item)?.exempt);
    sums.cost += cost;
    sums.subtotal += amount;
    if (!exempt) sums.taxed += amount;
    return { rate, amount: moneyOf(amount), cost: moneyOf(cost), exempt };
  });

  const { cost, subtotal, taxed } = sums;
  const markup = markupShown ? percentOf(subtotal, markupPct) : 0n;
  const discount = percentOf(subtotal + markup, discountPct);
  const price = subtotal + markup - discount;
  const tax = taxOn(price, taxed, subtotal, taxPct);
  return {
    lines,
    subtotal: moneyOf(subtotal),
    markup: moneyOf(markup),
    discount: moneyOf(discount),
    price: moneyOf(price),
    tax: moneyOf(tax),
    total: moneyOf(price + tax),
    cost: moneyOf(cost),
    margin: moneyOf(price - cost),
  };
}
