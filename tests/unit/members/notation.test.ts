import { describe, expect, it } from '@jest/globals';
import fc from 'fast-check';
import { FRESH_BASIS } from '@/calculators/basis';
import { readSet, sayBars } from '@/calculators/members/readSet';
import { setField, withChips } from '@/calculators/members/setField';
import { BAR_SIZES } from '@/data/barSizes';
import { writeBars } from '@/functions/members/writeNotation';
import { IMPERIAL } from './support';

function said(text, notation, basis = FRESH_BASIS) {
  const read = readSet(text, notation, basis);
  return read.ok ? sayBars(read.value, basis) : read.error;
}

describe('bars are read as drawings write them', () => {
  it.each([
    '3-16',
    '3T16',
    '3H16',
    '3 Y16',
    '3Ø16',
    '3 nos 16mm',
    '3 Nos. 16 dia',
    '3–16 mm',
    '3×16',
    '16mm×3',
    '3-16#',
    '3 - 16Φ',
    '३-१६',
  ])('%s', (text) => expect(said(text, 'counts')).toBe('3 × 16 mm'));

  it.each(['8@150', 'T8-150', 'Ø8/150', '8mm @ 150 c/c', 'H8 @ 150 crs', '8-150', '8 at 15cm', 'R8@0.15m'])(
    '%s',
    (text) => expect(said(text, 'spacing')).toBe('8 mm at 150 mm'),
  );

  it.each([
    ['2-20 + 1-16', 'counts', FRESH_BASIS, '2 × 20 mm + 1 × 16 mm'],
    ['8 @ 6"', 'spacing', FRESH_BASIS, '8 mm at 6"'],
    ['#12@150', 'spacing', FRESH_BASIS, '12 mm at 150 mm'],
    ['#4@12"', 'spacing', FRESH_BASIS, '#4 at 12"'],
    ['2-#8 US', 'counts', FRESH_BASIS, '2 × #8'],
    ['D13@200', 'spacing', FRESH_BASIS, 'D13 at 200 mm'],
    ['3-D16', 'counts', FRESH_BASIS, '3 × 16 mm'],
    ['10@7,5cm', 'spacing', { ...FRESH_BASIS, decimalMark: ',' }, '10 mm at 75 mm'],
    ['3-#5', 'counts', IMPERIAL, '3 × #5'],
    ['(3) #5', 'counts', IMPERIAL, '3 × #5'],
    ['3-5', 'counts', IMPERIAL, '3 × #5'],
    ['#4 @ 12 o.c.', 'spacing', IMPERIAL, '#4 at 12"'],
    ['#4@7 1/2”', 'spacing', IMPERIAL, '#4 at 7 1/2"'],
    [`#5 @ 1'-6"`, 'spacing', IMPERIAL, '#5 at 18"'],
    ['0', 'layer', FRESH_BASIS, 'none'],
  ])('%s', (text, notation, basis, words) => expect(said(text, notation, basis)).toBe(words));
});

it.each([
  ['3', 'counts', /number of bars and their size, as in 3-16/],
  ['2-20 +', 'counts', /number of bars and their size/],
  ['8@150', 'counts', /number of bars and their size/],
  ['3-16', 'spacing', /size and its spacing, as in 8@150/],
  ['8@150 + 8@200', 'spacing', /one size/],
  ['3-17', 'counts', /no 17 mm bar/],
  ['3-5', 'counts', /no 5 mm bar. For the US size, type #5/],
  ['3-#15', 'counts', /no #15 bar/],
  ['0-16', 'counts', /from 1 to 10,000/],
  ['8@15', 'spacing', /do not fit at 15 mm.*at least 33 mm/],
  ['8@wide', 'spacing', /“wide” cannot be read as a spacing/],
  ['#8@150', 'spacing', /Is #8 the 8 mm bar, or the US #8 \(25.4 mm\)\?/],
])('%s is refused with the reason', (text, notation, error) => expect(said(text, notation)).toMatch(error));

it('a bare size that both systems have is metric in an imperial job, with a doubt', () => {
  const field = setField({ basis: IMPERIAL }, 'bars', 'Bars', 'counts');
  expect([field.echo('4-6'), field.doubt('4-6')?.cure, field.doubt('4-6mm')]).toEqual(['4 × 6 mm', '4-#6', undefined]);
});

describe('tapping a size', () => {
  const tap = (label, text, notation, basis = FRESH_BASIS) =>
    withChips(setField({ basis }, 'bars', 'Bars', notation), text, true, basis).presets.find(
      (chip) => chip.label === label,
    ).entry.text;

  it.each([
    ['', 'counts', '3', '3 × 16 mm'],
    ['3', 'counts', '', '3 × 16 mm'],
    ['3-12', 'counts', '', '3 × 16 mm'],
    ['2-20+', 'counts', '1', '2 × 20 mm + 1 × 16 mm'],
    ['', 'spacing', '150', '16 mm at 150 mm'],
    ['8@200', 'layer', '', '16 mm at 200 mm'],
    ['150', 'layer', '', '16 mm at 150 mm'],
    ['4', 'layer', '', '4 × 16 mm'],
    ['10', 'size', '', '16 mm'],
  ])('on “%s” in a field of %s, then typing “%s”', (text, notation, digits, words) => {
    expect(said(tap('16 mm', text, notation) + digits, notation)).toBe(words);
  });

  it('works for US sizes, and settles a size that has two readings', () => {
    expect(said(`${tap('#5', '', 'counts', IMPERIAL)}3`, 'counts', IMPERIAL)).toBe('3 × #5');
    expect(['8 mm at 150 mm', '#8 at 150 mm'].map((label) => said(tap(label, '#8@150', 'spacing'), 'spacing'))).toEqual(
      ['8 mm at 150 mm', '#8 at 150 mm'],
    );
  });
});

it('any bars that are written out read back the same, in either system', () => {
  const size = fc.constantFrom(...BAR_SIZES.metric, ...BAR_SIZES.imperial);
  const spacing = fc.oneof(
    fc.integer({ min: 120, max: 900 }).map((mm) => mm / 1000),
    fc.integer({ min: 20, max: 200 }).map((quarters) => quarters * 0.00635),
  );
  const bars = fc.oneof(fc.record({ size, spacing }), fc.record({ size, count: fc.integer({ min: 1, max: 200 }) }));
  const bases = fc.constantFrom(
    FRESH_BASIS,
    IMPERIAL,
    { ...FRESH_BASIS, decimalMark: ',' },
    { ...IMPERIAL, decimalMark: ',' },
  );
  fc.assert(
    fc.property(bars, bases, (callout, basis) => {
      const [read] = readSet(writeBars([callout], basis), 'layer', basis).value;
      expect([read.size, read.count, read.other]).toEqual([callout.size, callout.count, undefined]);
      expect(read.spacing ?? 0).toBeCloseTo(callout.spacing ?? 0, 9);
    }),
    { seed: 14, numRuns: 500 },
  );
});
