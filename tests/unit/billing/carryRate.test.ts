import { describe, expect, it } from '@jest/globals';
import { carryRate, rateInBill } from '@/functions/billing/offers';
import { BARS, CEMENT, SAND, STEEL } from './goods';

const item = (source, more = {}) => ({
  description: '',
  quantity: source.quantity,
  unit: source.unit,
  rate: 0,
  source,
  ...more,
});

describe('the rate on offer for the next line', () => {
  it('is that of the steel before it, in the same unit of weight', () => {
    const before = item(STEEL, { unit: 'tonne', rate: 68000, materialId: 'another size' });
    const expected = { unit: 'tonne', rate: 68000, materialId: undefined };
    expect(carryRate(before, item(STEEL), 'metric')).toMatchObject({ ...expected, quantity: 0.18 });
    expect(carryRate(before, item(BARS), 'metric')).toMatchObject({ ...expected, quantity: 0.19 });
  });

  it('is never a price per bar or per metre, nor that of other goods', () => {
    expect(carryRate(item(BARS, { rate: 900 }), item(BARS), 'metric')).toBeUndefined();
    expect(carryRate(item(BARS, { unit: 'm', rate: 75 }), item(BARS), 'metric')).toBeUndefined();
    expect(carryRate(item(SAND, { unit: 'kg', rate: 1 }), item(STEEL), 'metric')).toBeUndefined();
    expect(carryRate(item(STEEL, { rate: 68 }), item(SAND), 'metric')).toBeUndefined();
  });
});

describe('the rate on offer from the same BOQ', () => {
  it('is that of the same goods, in their unit', () => {
    const bill = [item(CEMENT, { rate: 9.5 }), item(SAND, { unit: 'tonne', rate: 25 })];
    expect(rateInBill(bill, item({ ...CEMENT, quantity: 7 }), 'metric')).toMatchObject({ quantity: 7, rate: 9.5 });
    // 0.792 m³ at 1,600 kg/m³
    expect(rateInBill(bill, item(SAND), 'metric')).toMatchObject({ quantity: 1.267, unit: 'tonne', rate: 25 });
  });

  it('is not that of another bag, of other goods or of an unpriced line', () => {
    const bill = [item({ ...CEMENT, kgEach: 25 }, { rate: 5 }), item(SAND, { rate: 40 }), item(CEMENT)];
    expect(rateInBill(bill, item(CEMENT), 'metric')).toBeUndefined();
  });
});
