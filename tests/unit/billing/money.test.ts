import { describe, expect, it } from '@jest/globals';
import fc from 'fast-check';
import { formatMoney, formatRate, lineAmount, rateDigits } from '@/functions/billing/money';
import { totalsOf } from '@/functions/quote/totals';

function billTotals(items, taxPct) {
  const { lines, subtotal, tax, total } = totalsOf({ items, taxPct });
  return { amounts: lines.map(({ amount }) => amount), subtotal, tax, total };
}

const cents = (money) => BigInt(money.replace('.', ''));
const seeded = { seed: 2, numRuns: 2000 };

describe('a bill', () => {
  it('rounds half a cent up, in lines and in tax', () => {
    expect(lineAmount({ quantity: 1.005, rate: 1 })).toBe('1.01');
    expect(lineAmount({ quantity: 0.1 + 0.2, rate: 0.05 })).toBe('0.02');
    expect(billTotals([{ quantity: 12, rate: 9.5 }], 8.25)).toEqual({
      amounts: ['114.00'],
      subtotal: '114.00',
      tax: '9.41',
      total: '123.41',
    });
  });

  it('adds the amounts as they are shown', () => {
    const third = { quantity: 1, rate: 1 / 3 };
    expect(billTotals([third, third, third], 0).total).toBe('0.99');
    expect(billTotals([], 18).total).toBe('0.00');
  });

  it('keeps every cent of the largest amounts', () => {
    const line = { quantity: 999_999_999.999, rate: 999_999_999.99 };
    expect(billTotals([line, { quantity: 1, rate: 0.01 }], 100).total).toBe('1999999999978000000.02');
  });

  it('agrees with whole-number arithmetic', () => {
    const upTo = (most) => fc.oneof(fc.bigInt(0n, 3000n), fc.bigInt(0n, 10n ** 7n), fc.bigInt(0n, most));
    const lines = fc.array(fc.tuple(upTo(10n ** 12n), upTo(10n ** 11n)), { maxLength: 6 });
    const agrees = (pairs, basisPoints) => {
      const amounts = pairs.map(([thousandths, rateCents]) => (thousandths * rateCents + 500n) / 1000n);
      const subtotal = amounts.reduce((sum, amount) => sum + amount, 0n);
      const priced = pairs.map(([quantity, rate]) => ({ quantity: Number(quantity) / 1000, rate: Number(rate) / 100 }));
      const bill = billTotals(priced, Number(basisPoints) / 100);
      expect(bill.amounts.map(cents)).toEqual(amounts);
      expect(cents(bill.total)).toBe(subtotal + (subtotal * basisPoints + 5000n) / 10000n);
    };
    fc.assert(fc.property(lines, fc.bigInt(0n, 10000n), agrees), seeded);
  });
});

describe('money as it is shown', () => {
  it.each([
    [1234567, '$', '.', '$1,234,567.00'],
    [1234567, '₹', '.', '₹12,34,567.00'],
    ['123456789.05', 'Rs.', '.', 'Rs.\u00a012,34,56,789.05'],
    [999.995, 'AED', '.', 'AED\u00a01,000.00'],
    [1234.5, '€', ',', '€1\u00a0234,50'],
    [-5, '£', '.', '-£5.00'],
    [-0.001, '', '.', '0.00'],
  ])('%s in %s', (amount, currency, mark, shown) => expect(formatMoney(amount, currency, mark)).toBe(shown));

  it('shows the decimals that a rate has', () => {
    expect(formatRate({ quantity: 12, rate: 9.5 }, '$', '.')).toBe('$9.50');
    expect(formatRate({ quantity: 1, rate: 0.0585 }, '$', '.')).toBe('$0.0585');
  });

  it('shows a converted rate closely enough that quantity × rate is the amount', () => {
    const multiplies = (thousandths, rateCents) => {
      const line = { quantity: thousandths / 1000, rate: rateCents / 100 / 0.764554857984 };
      const shown = lineAmount({ ...line, rate: Number(rateDigits(line)) });
      expect(shown).toBe(lineAmount(line));
    };
    fc.assert(fc.property(fc.nat(1e7), fc.nat(1e6), multiplies), seeded);
  });
});
