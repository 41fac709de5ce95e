import { describe, expect, it } from '@jest/globals';
import fc from 'fast-check';
import { formatNumber, formatSixteenths, typedText } from '@/functions/measure/format';
import { parseLength } from '@/functions/measure/parseLength';
import { parseNumber } from '@/functions/measure/parseNumber';

const seed = 20270106;
const inches = (count) => ({ ok: true, value: expect.closeTo(count * 0.0254, 9) });

describe('numbers', () => {
  it.each([
    ['0,25', '.', 0.25],
    ['7.25', ',', 7.25],
    ['3,400', '.', 3400],
    ['3,400', ',', 3.4],
    ['0,125', '.', 0.125],
    ['12,34,567.5', '.', 1234567.5],
    ['1.234.567,5', '.', 1234567.5],
    ['12\u202f500', ',', 12500],
    ['2¾', '.', 2.75],
    ['−6', '.', -6],
    ['१२.५', '.', 12.5],
    ['٣٫٥', '.', 3.5],
    [' 8. ', '.', 8],
  ])('reads %s on a "%s" phone', (text, mark, value) => {
    expect(parseNumber(text, mark)).toEqual({ ok: true, value });
  });

  it.each(['', '.', '1e3', '0x1f', '4,5,6', '1.2.3', '12 34', '3²', '1/0', '2 5/4', '--1', '9'.repeat(61)])(
    'refuses "%s"',
    (text) => {
      expect(parseNumber(text, '.').ok).toBe(false);
    },
  );

  it('names both readings of a mark that could be either', () => {
    expect(parseNumber('3.400', ',').error).toBe('3.400 can mean 3400 or 3,400. Type one of those.');
    expect(parseLength('3,400', 'm', '.').error).toBe('3,400 can mean 3400 or 3.400. Type one of those.');
    expect(parseLength('3,400 mm', 'm', '.')).toEqual({ ok: true, value: 3.4 });
  });

  it('reads back whatever it writes', () => {
    fc.assert(
      fc.property(fc.nat(1e12), fc.constantFrom('.', ','), (thousandths, mark) => {
        const value = thousandths / 1000;
        expect(parseNumber(typedText(value, mark, 3), mark)).toEqual({ ok: true, value });
        expect(parseNumber(formatNumber(value, mark, 3), mark)).toEqual({ ok: true, value });
      }),
      { seed },
    );
  });
});

describe('lengths', () => {
  it.each([
    `10'4"`,
    `10' - 4"`,
    '10’–4”',
    '10′ 4″',
    `10'4''`,
    '10 4',
    '10-4',
    '10 4"',
    '10 FT. 4 In.',
    '10 feet 4 inches',
    '124in',
    '10 1/3',
  ])('reads %s in a feet field as 124 inches', (text) => expect(parseLength(text, 'ft', '.')).toEqual(inches(124)));

  it.each([
    ['2-1/4', 'in', 2.25],
    ['2¼"', 'm', 2.25],
    [`3' 3/4"`, 'ft', 36.75],
    ['6 2 1/2', 'ft', 74.5],
    ['1 200', 'ft', 14400],
    ['1 yd 1 ft', 'mm', 48],
    ['2 m 54 cm', 'ft', 100],
  ])('reads %s in a field of %s', (text, unit, count) => expect(parseLength(text, unit, '.')).toEqual(inches(count)));

  it.each([
    ['10 4', 'in'],
    ['10-4', 'm'],
    ['10 12', 'ft'],
    [`4" 10'`, 'ft'],
    ['3 m 50', 'm'],
    ['3 m 4 in', 'm'],
    ['3+', 'm'],
    ['-3', 'm'],
    ['3 kg', 'm'],
    ['ft', 'ft'],
  ])('refuses %s in a field of %s', (text, unit) => expect(parseLength(text, unit, '.').ok).toBe(false));

  it('reads back any tape measurement', () => {
    fc.assert(
      fc.property(fc.nat(200_000), fc.boolean(), (sixteenths, withFeet) => {
        expect(parseLength(formatSixteenths(sixteenths, withFeet), 'm', '.')).toEqual(inches(sixteenths / 16));
      }),
      { seed },
    );
  });

  it('gives a finite length or a message for any text', () => {
    const piece = fc.constantFrom(...'0123456789.,/\'"+- ½’', 'ft', 'in', 'm', 'mm', 'e');
    const text = fc.oneof(fc.string({ unit: piece, maxLength: 24 }), fc.string({ unit: 'binary', maxLength: 80 }));
    fc.assert(
      fc.property(text, fc.constantFrom('m', 'mm', 'ft', 'in'), fc.constantFrom('.', ','), (typed, unit, mark) => {
        const result = parseLength(typed, unit, mark);
        expect(result.ok ? Number.isFinite(result.value) && result.value >= 0 : result.error.length > 0).toBe(true);
      }),
      { seed, numRuns: 5000 },
    );
  });
});
