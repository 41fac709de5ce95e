import { describe, expect, it } from '@jest/globals';
import { BLANK_LINE } from '@/calculators/records/boqLine';
import { isUnpriced } from '@/functions/billing/items';
import { unitsSoldIn } from '@/functions/billing/units';
import type { MaterialLine } from '@/types/takeoff';
import { add, BARS, CEMENT, EMPTY, material, SAND, STEEL, typeOver } from './goods';

const figures = ({ item }) => [item.quantity, item.unit, item.rate];
const lineOf = (line: MaterialLine, ...materials) => add(EMPTY, [line], materials).items[0];
const FILL: MaterialLine = { key: 'fill', kind: 'fill', description: 'Fill material', quantity: 10, unit: 'yd³' };

describe('editing a BOQ line', () => {
  const steel = { description: 'Steel', quantity: 1234.4, unit: 'kg', rate: 0.9 };

  it('converts to a new unit, and comes back to the same figures', () => {
    for (const unit of ['tonne', 'ton']) expect(figures(typeOver(steel, { unit }))).toEqual([1.234, 'tonne', 900]);
    expect(figures(typeOver(steel, { unit: 'kg' }))).toEqual([1234.4, 'kg', 0.9]);
  });

  it('never converts a number that was just typed', () => {
    const sand = lineOf(SAND, material('Sand', 'brass', 5000));
    expect(figures(typeOver(sand, { quantity: '50', unit: 'cft' }))).toEqual([50, 'cft', 50]);
    expect(figures(typeOver(steel, { rate: '1,000', unit: 'tonne' }))).toEqual([1.234, 'tonne', 1000]);
    expect(figures(typeOver(BLANK_LINE, { quantity: '30', unit: '100 nos' }))).toEqual([30, '100 nos', 0]);
  });

  it('leaves the figures alone for a unit that does not convert', () =>
    expect(figures(typeOver(steel, { unit: 'load' }))).toEqual([1234.4, 'load', 0.9]));

  it('does not convert Mts, which may be metres or tonnes, and says so', () => {
    const form = typeOver({ description: 'Pipe', quantity: 100, unit: 'Mts', rate: 3 }, { unit: 'kg' });
    expect(figures(form)).toEqual([100, 'kg', 3]);
    expect(form.fields[2].help).toMatch('“Mts”');
  });

  it('can keep the figures and correct only the unit', () =>
    expect(figures(typeOver(steel, { unit: 'lb' }, true))).toEqual([1234.4, 'lb', 0.9]));

  it.each([
    ['3.2+4.1', 7.3],
    ['2*34.4', 68.8],
    ['2x34.4 + 1', 69.8],
  ])('reads the quantity %s', (quantity, value) =>
    expect(typeOver(steel, { quantity }).item.quantity).toBeCloseTo(value, 9),
  );

  it('takes a typed 0 for a price, and an empty rate for none', () =>
    expect(['0', ''].map((rate) => isUnpriced(typeOver(steel, { rate }).item))).toEqual([false, true]));

  it('refuses negative and unreadable figures, and a description past 2,000 characters', () => {
    const { fields, valid } = typeOver(steel, { quantity: '-1', rate: 'abc' }).reading;
    expect([valid, fields.quantity.error]).toEqual([false, 'Cannot be negative']);
    expect(fields.rate.error).toMatch('Enter a number');
    const isTaken = (length) => typeOver(steel, { description: 'a'.repeat(length) }).reading.valid;
    expect([2000, 2001].map(isTaken)).toEqual([true, false]);
  });
});

describe('the units on offer', () => {
  it.each([
    [CEMENT, ['bag', 'kg', 'tonne']],
    [STEEL, ['kg', 'tonne', 'quintal', 'm']],
    [BARS, ['bar', 'kg', 'tonne', 'quintal', 'm']],
    [FILL, ['yd³', 'short ton', 'ft³', 'lb']],
  ])('are those that the goods are sold in', (line, units) =>
    expect(unitsSoldIn(lineOf(line), line === FILL ? 'imperial' : 'metric')).toEqual(units),
  );

  it('weigh fill at a density that is shown and can be changed', () => {
    // 10 yd³ is 7.6455 m³: 12,233 kg at 1,600 kg/m³ and 13,762 kg at 1,800. A short ton is 907.185 kg.
    const usual = typeOver(lineOf(FILL), { unit: 'short ton', rate: '20' });
    expect([usual.reading.values.density, ...figures(usual)]).toEqual([1600, 13.484, 'short ton', 20]);
    expect(typeOver(lineOf(FILL), { unit: 'short ton', rate: '20', density: '1800' }).item.quantity).toBe(15.17);
    expect(typeOver(lineOf(FILL), { unit: 'ft³' }).reading.fields.density).toBeUndefined();
  });
});
