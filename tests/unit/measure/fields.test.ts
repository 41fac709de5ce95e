import { describe, expect, it } from '@jest/globals';
import fc from 'fast-check';
import { FRESH_BASIS } from '@/calculators/basis';
import { count, length, percent, shortLength } from '@/calculators/fields/build';
import { switchSystem } from '@/calculators/fields/entries';
import { findProblem, readFields } from '@/calculators/fields/read';
import { formatNumber, formatSixteenths, formatVolume } from '@/functions/measure/format';
import { roundTo, roundUp } from '@/functions/measure/rounding';

const IMPERIAL = { ...FRESH_BASIS, unitSystem: 'imperial' };
const readOne = (field, text, unit) =>
  readFields([field], { [field.key]: { text, unit } }, FRESH_BASIS).fields[field.key];

describe('reading fields', () => {
  it('calls an empty field missing, and not an error', () => {
    const fields = [length('length', 'Length'), length('width', 'Width'), percent('wastage', 'Wastage')];
    const reading = readFields(fields, {}, FRESH_BASIS);
    expect(reading).toMatchObject({ valid: false, values: { wastage: 0 } });
    expect(reading.fields.length.error).toBeUndefined();
    expect(findProblem(fields, reading).problem).toBe('Enter length and width');
  });

  it.each([
    [length('a', 'A'), '0', 'Must be greater than 0'],
    [length('a', 'A'), '100001', 'Must be at most 100,000 m'],
    [count('a', 'A'), '2.5', 'Enter a whole number from 1 to 10,000'],
    [count('a', 'A'), '10001', 'Enter a whole number from 1 to 10,000'],
    [percent('a', 'A'), '101', 'Must be at most 100'],
    [percent('a', 'A'), '-1', 'Cannot be negative'],
  ])('holds limit %#', (field, text, error) => expect(readOne(field, text).error).toBe(error));

  it('computes an unlikely size, with a doubt', () => {
    const thickness = length('thickness', 'Thickness', { likely: [0.02, 2] });
    expect(readOne(thickness, '150', 'm')).toMatchObject({ doubt: '150 m is unusually large. Check the unit.' });
    expect(readOne(thickness, '150', 'mm').doubt).toBeUndefined();
  });

  const ROOF = { kind: 'measure', key: 'roof', label: 'Roof', units: { metric: ['m2'], imperial: ['ft2'] } };
  it.each([
    [ROOF, '120+130', 250],
    [ROOF, '2500 sqft', 232.2576],
    [ROOF, `10' × 20'`, 18.580608],
    [ROOF, '2*34.4', 68.8],
    [length('a', 'A'), '2x34.4', 68.8],
    [length('a', 'A'), '2 × 150mm + 1', 1.3],
    [count('a', 'A'), '3*4+2', 14],
  ])('reads sum or product %#', (field, text, value) =>
    expect(readFields([field], { [field.key]: { text } }, FRESH_BASIS).values[field.key]).toBeCloseTo(value, 9),
  );

  it.each(['4 m × 3 m', '3+', '2xx3', '5 kg'])('refuses %s as a length', (text) =>
    expect(readOne(length('a', 'A'), text).error).toMatch(/^(Enter|Multiply) a length/),
  );

  it('offers the screen’s own units beside an entry from the other system', () =>
    expect(readOne(length('a', 'A'), '2', 'in').units).toEqual(['in', 'm', 'cm', 'mm']));

  it('says what it understood only where the text is more than a plain number', () => {
    expect(readOne(length('a', 'A'), '24 6', 'ft').understood).toBe(`24' 6"`);
    expect(readOne(length('a', 'A'), '1,200', 'mm').understood).toBe('1,200 mm');
    expect(readOne(length('a', 'A'), '4.5', 'm').understood).toBeUndefined();
  });
});

describe('switching the unit system', () => {
  const fields = [
    length('span', 'Span'),
    shortLength('cover', 'Cover', {
      initial: ({ unitSystem }) => (unitSystem === 'metric' ? { text: '40', unit: 'mm' } : { text: '1.5', unit: 'in' }),
    }),
  ];

  it('keeps every size, and gives the typed text back on return', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 99_999 }), (mm) => {
        const text = String(mm / 1000);
        const there = switchSystem(fields, { span: { text, unit: 'm' } }, FRESH_BASIS, 'imperial');
        expect(there.span.unit).toBe('ft');
        expect(readFields(fields, there, IMPERIAL).values).toEqual({
          span: expect.closeTo(mm / 1000, 9),
          cover: expect.closeTo(0.04, 9),
        });
        expect(switchSystem(fields, there, IMPERIAL, 'metric').span).toEqual({ text, unit: 'm' });
      }),
      { seed: 7 },
    );
  });

  it('takes the other system’s defaults while nothing is typed', () => {
    expect(readFields(fields, switchSystem(fields, {}, FRESH_BASIS, 'imperial'), IMPERIAL).fields.cover.entry).toEqual({
      text: '1.5',
      unit: 'in',
    });
  });
});

describe('rounding and writing numbers', () => {
  it('ignores floating-point dust when it rounds up', () => {
    expect(roundUp(2.1 / 0.15)).toBe(14);
    expect(roundUp(14.0001)).toBe(15);
    expect(roundUp(12.86, 0.25)).toBe(13);
  });

  it('rounds halves up in decimal', () => expect([roundTo(1.005, 2), roundTo(-2.5, 0)]).toEqual([1.01, -3]));

  it('writes volumes with two or three decimals, in the phone’s own marks', () => {
    expect([1.8, 2.772, 0.00012].map((value) => formatVolume(value, '.'))).toEqual(['1.80', '2.772', '0.00012']);
    expect(formatNumber(1234.5, ',')).toBe('1\u00a0234,5');
  });

  it('writes sixteenths as a tape reads them', () => {
    expect([1618, 1920, -104, 0, 1].map((value) => formatSixteenths(value))).toEqual([
      `8' 5 1/8"`,
      `10' 0"`,
      '-6 1/2"',
      '0"',
      '1/16"',
    ]);
  });
});
