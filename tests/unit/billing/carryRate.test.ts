import { describe, expect, it } from '@jest/globals';
import { carryRate } from '@/functions/billing/offers';
import { BARS, SAND, STEEL } from './goods';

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
