import { expect, it } from '@jest/globals';
import { FRESH_BASIS } from '@/calculators/basis';
import { answer } from '@/calculators/importing/correct';
import { BUILT_IN_MATERIALS } from '@/data/builtInMaterials';
import { libraryWorkbook } from '@/reports/library';
import { importPrices } from '@/tests/support/imports';
import { fileOf } from '@/tests/support/reports';

const brief = ({ value }) =>
  value.map(({ name, unit, currency, unitPrice }) => `${name}: ${currency}${unitPrice}/${unit}`);
const saved = (library, { value }) => [...new Map([...library, ...value].map((one) => [one.id, one])).values()];

it('reads rates that are text, and says what is no price', () => {
  const read = importPrices(
    'Rates, March\n\nCode,Description,Unit,Rate\n,CEMENT\n1,OPC 53,bag,₹ 390.00\n2,River sand,/Cum,"Rs. 1,850/-"\n3,TMT bars,ONE MT,"62,500.00"\n4,Pipe,Mts,0\n5,Crane,day,on request\n6,Pump,day,\n7,Rebate,each,-5\n,Total,,64740',
  );
  expect(brief(read)).toEqual(['OPC 53: ₹390/bag', 'River sand: ₹1850/Cum', 'TMT bars: ₹62500/MT', 'Pipe: ₹0/Mts']);
  expect(read.value.map(({ goods }) => goods?.kind)).toEqual(['cement', 'sand', 'steel', undefined]);
  expect(read.reasons).toEqual({
    1: 'It is above the table',
    4: 'A heading or a note',
    9: '“on request” is not a price',
    10: 'It has no price',
    11: 'Its price is negative',
    12: 'It is a total',
  });
});

it('keeps the file’s currency unless told otherwise', () => {
  const file = 'Name;Unit;Price (EUR)\nKies;t;1.250,50';
  expect(brief(importPrices(file))).toEqual(['Kies: €1250.5/t']);
  expect(brief(importPrices(file, { changes: [answer('currency', '$')] }))).toEqual(['Kies: $1250.5/t']);
});

it.each([
  ['Name;Unit;Price\nSand;m3;1.850', /“1.850” in row 2/, ['decimalMark', ',']],
  ['Name,Unit,Rate 2025,Rate 2026\nSand,m3,1700,1850', /2 columns could hold the price/, ['column price', '3']],
  ['Item,Price\nSand,1850', /No column holds the unit/, ['unit', 'm³']],
  ['Sand\tm3\t1850', /no header/, ['guessed', 'checked']],
])('asks about %j', (file, cause, answered) => {
  expect(importPrices(file).problem).toMatch(cause);
  expect(brief(importPrices(file, { changes: [answer(...answered)] }))).toEqual(['Sand: $1850/m³']);
});

it('updates prices at a second import and doubles nothing, though names are long or shared', () => {
  const long = (middle) =>
    `Hire of a concrete mixer with hopper, ${middle}, including fuel, operator and carriage to site`;
  const list = (rate, unit) =>
    [
      'Code,Name,Unit,Rate',
      `1,cement,bag,${rate}`,
      `2,Grit,${unit},${rate}`,
      '3,Mason,day,700',
      '4,Mason,day,800',
      '4,Mason,day,800',
    ]
      .concat(
        ['a small one', 'a large one'].map(
          (size, at) => `${5 + at},"${long(`with a spare drum, ${size}`)}",day,${rate + at}`,
        ),
      )
      .join('\n');
  const first = importPrices(list(100, 'cum'));
  expect(first.reasons).toEqual({ 6: 'It repeats row 5' });
  expect(first.value.slice(2, 4).map(({ name }) => name)).toEqual(['Mason (3)', 'Mason (4)']);
  const library = saved(BUILT_IN_MATERIALS, first);
  expect(library).toHaveLength(3 + 5);
  expect(Math.max(...library.map(({ name }) => name.length))).toBe(80);

  expect(importPrices(list(100, 'm³'), { library }).problem).toBe('The Library has all these prices already.');
  const second = importPrices(list(120, 'tonne'), { library });
  expect(second.stats.map(({ text }) => text)).toEqual(['0', '4', '2']);
  expect(second.found[1].remark).toBe('It replaces $100.00 per cum');
  expect(saved(library, second).map(({ unitPrice }) => unitPrice)).toEqual([120, 0, 0, 120, 700, 800, 120, 121]);
});

it('tells another’s rows apart by their size', () => {
  const { value } = importPrices('Item,Dia (mm),Unit,Rate\nTMT bar,8,kg,66\nTMT bar,12,kg,64');
  expect(value.map(({ name, goods }) => [name, goods.size])).toEqual([
    ['TMT bar 8 mm', '8 mm'],
    ['TMT bar 12 mm', '12 mm'],
  ]);
});

it.each(['xlsx', 'xls'])('brings its own %s back whole', (format) => {
  const own = (name, more) => ({
    id: name,
    name,
    category: 'other',
    unit: 'kg',
    unitPrice: 0,
    isBuiltIn: false,
    ...more,
  });
  const library = [
    { ...BUILT_IN_MATERIALS[0], unitPrice: 9.125, currency: '$', density: 1500 },
    ...BUILT_IN_MATERIALS.slice(1),
    own('=Tata “Tiscon” <ॐ>', {
      category: 'steel',
      goods: { kind: 'steel', size: '8-12 mm', grade: 'Fe500' },
      unitPrice: 64,
      currency: '₹',
    }),
    own('Bags', { unit: 'bag', goods: { kind: 'premix' }, pack: '25 kg', unitPrice: 0, currency: '$' }),
    own('Bags', { id: 'twin', unit: 'bag', unitPrice: 7, currency: '$' }),
    own('Placing', { unit: 'm³', goods: { kind: 'work', measure: 'concreteM3' }, unitPrice: 1.85, currency: '$' }),
    own('River sand'),
    own('Total station', { unit: 'day', unitPrice: 80, currency: '$' }),
  ];
  const { content } = fileOf(format, libraryWorkbook(library));
  const basis = { ...FRESH_BASIS, decimalMark: ',' };
  const anonymous = (materials) => materials.map(({ id: _, ...rest }) => rest);
  expect(anonymous(saved(BUILT_IN_MATERIALS, importPrices(content, { basis })))).toEqual(anonymous(library));
  expect(importPrices(content, { library }).stats.map(({ text }) => text)).toEqual(['0', '0', '9']);
});
