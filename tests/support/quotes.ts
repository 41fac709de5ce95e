// Projects with every kind of markup, discount, section and exemption, and their sums by whole-number arithmetic.
import fc from 'fast-check';
import { quoteOf } from '@/functions/quote/quote';
import { brandingOf, projectOf } from './reports';

const SECTIONS = ['a', 'b', 'c'];

export const anyProject = fc
  .record({
    lines: fc.array(
      fc.record({
        thousandths: fc.integer({ min: 0, max: 5_000_000 }),
        cents: fc.oneof(
          { arbitrary: fc.integer({ min: 1, max: 900_000 }), weight: 9 },
          { arbitrary: fc.constant(0), weight: 1 },
        ),
        exempt: fc.constantFrom(false, false, true),
        sectionId: fc.constantFrom(undefined, ...SECTIONS),
      }),
      { minLength: 1, maxLength: 9 },
    ),
    sectioned: fc.boolean(),
    markupPct: fc.constantFrom(0, 7.5, 12.5, 22),
    markupShown: fc.boolean(),
    discountPct: fc.constantFrom(0, 2.5, 100, 5),
    taxPct: fc.constantFrom(0, 5, 8.25, 18),
    detail: fc.constantFrom('lines', 'lines', 'sections', 'sum'),
  })
  .map(({ lines, sectioned, detail, ...rates }) =>
    projectOf(
      lines.map(({ thousandths, cents, ...place }) => ({ ...place, quantity: thousandths / 1000, rate: cents / 100 })),
      {
        ...rates,
        taxName: 'GST',
        clientCopy: { title: 'Quotation', detail },
        sections: sectioned
          ? SECTIONS.map((id) => ({ id, name: `Part ${id}`, exempt: id === 'c', calculationIds: [] }))
          : undefined,
      },
    ),
  );

const scaled = (value: number, by: number): bigint => BigInt(Math.round(value * by));
const rounded = (top: bigint, bottom: bigint): bigint => (bottom ? (2n * top + bottom) / (2n * bottom) : 0n);
const added = (amounts: bigint[]): bigint => amounts.reduce((sum, one) => sum + one, 0n);

/** In cents, for rates in whole cents and quantities in thousandths. */
export function expectedCents({ items, sections, markupPct, markupShown, discountPct, taxPct }) {
  const share = (cents: bigint, pct: number, of = 1n): bigint => rounded(cents * scaled(pct, 100), 10_000n * of);
  const amountAt = (pct: number) => (item) =>
    rounded(scaled(item.quantity, 1000) * share(scaled(item.rate, 100), 100 + pct), 1000n);
  const amount = amountAt(markupShown ? 0 : markupPct);
  const subtotal = added(items.map(amount));
  const taxed = added(items.filter(({ exempt, sectionId }) => !exempt && !(sections && sectionId === 'c')).map(amount));
  const marked = subtotal + (markupShown ? share(subtotal, markupPct) : 0n);
  const price = marked - share(marked, discountPct);
  const tax = share(price * taxed, taxPct, subtotal);
  return { cost: added(items.map(amountAt(0))), subtotal, price, tax, total: price + tax };
}

export const revisionOf = (letter: string, project, more = {}) => ({
  letter,
  day: '2026-01-05',
  letterhead: brandingOf('Apex Builders'),
  quote: quoteOf(project, [], '.'),
  ...more,
});
