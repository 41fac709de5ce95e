import { describe, expect, it } from '@jest/globals';
import fc from 'fast-check';
import { setRate } from '@/functions/billing/rates';
import { totalsOf } from '@/functions/quote/totals';
import type { Material } from '@/types/material';
import type { MaterialLine } from '@/types/takeoff';
import { add, BARS, CEMENT, EMPTY, edit, GRAVEL, material, rows, SAND, STEEL, typeOver } from './goods';

const billed = (line: MaterialLine, materials: Material[]) => rows(add(EMPTY, [line], materials))[0].slice(1);
const rateOf = (line: MaterialLine, ...materials: Material[]) => billed(line, materials)[2];

describe('the unit of a price', () => {
  it.each([
    'bag',
    'bags',
    'Bag',
    'nos',
    'Nos.',
    'each',
    'ea',
    'pcs',
    'sack',
    '50 kg bag',
    'bag (50kg)',
    'bag of 50 kg',
  ])('counts 12 of cement per "%s"', (unit) =>
    expect(billed(CEMENT, [material('Cement bag', unit, 9.5)])).toEqual([12, unit, 9.5]),
  );

  // 0.792 m³ ÷ 0.028316846592 = 27.969 ft³, and × 1600 = 1267.2 kg.
  it.each([
    ['cum', 0.792],
    ['Cu.M.', 0.792],
    ['m3', 0.792],
    ['cubic metres', 0.792],
    ['cft', 27.969],
    ['cu ft', 27.969],
    ['brass', 0.28],
    ['100 cft', 0.28],
    ['CY', 1.036],
    ['kg', 1267.2],
    ['Kgs', 1267.2],
    ['MT', 1.267],
    ['tonnes', 1.267],
    ['quintal', 12.672],
    ['short ton', 1.397],
    ['25 kg bag', 51],
  ])('converts sand to "%s"', (unit, quantity) =>
    expect(billed(SAND, [material('River sand', unit, 40)])).toEqual([quantity, unit, 40]),
  );

  it('reads a bare ton by the unit system, and spells it out', () => {
    expect(billed(SAND, [material('Sand', 'ton', 30, {}, 'metric')])).toEqual([1.267, 'tonne', 30]);
    expect(billed(SAND, [material('Sand', 'ton', 30, {}, 'imperial')])).toEqual([1.397, 'short ton', 30]);
  });

  it('drops a leading "per"', () => expect(billed(CEMENT, [material('Cement', 'per bag', 9)])).toEqual([12, 'bag', 9]));

  it.each(['truck', 'load', 'bag', 'each', 'sqft', '', 'constructor'])('leaves sand unpriced per "%s"', (unit) =>
    expect(billed(SAND, [material('Sand', unit, 40)])).toEqual([0.792, 'm³', 0]),
  );

  it('weighs a volume at the density of the material bought', () =>
    expect(billed(SAND, [material('Sand', 'kg', 1, { density: 1750 })])).toEqual([1386, 'kg', 1]));

  it('turns a weight back into the volume it came from', () => {
    const weighed = { ...SAND, quantity: 1.2672, unit: 'tonne' };
    expect(billed(weighed, [material('Sand', 'm³', 40, { density: 1750 })])).toEqual([0.792, 'm³', 40]);
  });

  it('prices cement by weight', () =>
    expect(billed(CEMENT, [material('Cement', 'kg', 0.2)])).toEqual([600, 'kg', 0.2]));

  it('prices bricks by the thousand, and never as blocks', () => {
    const bricks: MaterialLine = {
      key: 'units:modularBrick',
      kind: 'masonry',
      description: 'Bricks',
      quantity: 2450,
      unit: 'nos',
    };
    expect(billed(bricks, [material('Red brick', '1000 nos', 600)])).toEqual([2.45, '1000 nos', 600]);
    expect(rateOf(bricks, material('Concrete block', 'each', 2))).toBe(0);
  });
});

describe('packs and bars of another size', () => {
  it.each([
    ['Cement 25 kg', 'bag', 24, '25 kg bag'],
    ['Cement (25kg)', 'each', 24, '25kg bag'],
    ['Cement', '25 kg bag', 24, '25 kg bag'],
    ['Portland cement 94 lb', 'bag', 15, '94 lb bag'],
    ['Cement 42.5N 40 kg', 'bags', 15, '40 kg bags'],
    ['OPC 53 grade 50 kg', 'bag', 12, 'bag'],
  ])('%s per %s', (name, unit, quantity, label) =>
    expect(billed(CEMENT, [material(name, unit, 5)])).toEqual([quantity, label, 5]),
  );

  it('takes 42.6 kg for a 94 lb bag', () =>
    expect(billed({ ...CEMENT, kgEach: 42.63768278 }, [material('Cement 42.6 kg', 'bag', 5)])).toEqual([12, 'bag', 5]));

  it('prices per bar only at the same size and length', () => {
    expect(rateOf(BARS, material('Rebar 16mm 12 m', 'each', 20))).toBe(20);
    expect(rateOf(BARS, material('T16 bar', 'bar', 20))).toBe(20);
    for (const name of ['Rebar 12 mm', 'Rebar #5', 'Rebar 16 mm × 6 m', "Rebar 16 mm 20'", 'Rebar'])
      expect(rateOf(BARS, material(name, 'bar', 20))).toBe(0);
    expect(rateOf(STEEL, material('Rebar 16 mm', 'bar', 20))).toBe(0);
  });

  it('refuses a bar of another size even if it was last used', () => {
    expect(rateOf(BARS, material('Rebar 12 mm', 'bar', 20, { preferredAt: '2027' }))).toBe(0);
  });

  it('prices bars by weight or by length', () => {
    expect(billed(BARS, [material('TMT steel', 'MT', 900)])).toEqual([0.19, 'MT', 900]);
    expect(billed(BARS, [material('Rebar 16 mm', 'rmt', 2)])).toEqual([120, 'rmt', 2]);
    expect(rateOf(BARS, material('Rebar', 'm', 2))).toBe(0);
  });

  it('prefers steel of the line’s size to steel of any size', () => {
    const library = [
      material('Steel', 'kg', 1),
      material('TMT 8-12 mm', 'kg', 2),
      material('TMT 16 to 25 mm', 'kg', 3),
    ];
    expect(rateOf(STEEL, ...library)).toBe(3);
    expect(rateOf({ ...STEEL, size: '10 mm' }, ...library)).toBe(2);
    expect(rateOf({ ...STEEL, size: '32 mm' }, ...library)).toBe(1);
    expect(rateOf({ ...STEEL, size: '#4' }, material('Rebar 1/2"', 'kg', 4), material('Rebar #5', 'kg', 5))).toBe(4);
  });

  it('never buys less than the calculation needs', () =>
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 5000 }), fc.integer({ min: 5, max: 60 }), (bags, kg) => {
        const [quantity] = billed({ ...CEMENT, quantity: bags }, [material(`Cement ${kg} kg`, 'bag', 1)]) as number[];
        expect(quantity * kg).toBeGreaterThanOrEqual(bags * 50);
        expect((quantity - 1) * kg).toBeLessThan(bags * 50);
      }),
      { seed: 7 },
    ));
});

describe('which material prices a line', () => {
  const [named, opc, ppc] = [material(' CEMENT', 'bag', 1), material('OPC 53', 'bag', 2), material('PPC', 'bag', 3)];

  it('takes the last used, then the same name, then the only fit', () => {
    expect(rateOf(CEMENT, named, { ...opc, preferredAt: '2026' }, { ...ppc, preferredAt: '2027' })).toBe(3);
    expect(rateOf(CEMENT, named, opc)).toBe(1);
    expect(rateOf(CEMENT, opc, material('Sand', 'bag', 9))).toBe(2);
  });

  it('does not guess between two', () => expect(rateOf(CEMENT, opc, ppc)).toBe(0));

  it('passes over materials with no price', () =>
    expect(rateOf(CEMENT, material('Cement', 'bag', '', { isBuiltIn: true }), opc)).toBe(2));

  it.each([
    'Cement paint',
    'Paint, cement based',
    'Cement block',
    'White cement',
    'Cement board',
    'Sand cement mix',
    'Fly ash',
    'Carriage for cement',
    'PVC solvent cement',
    'Cement unloading',
    'Cement testing',
  ])('"%s" never prices cement', (name) => {
    for (const unit of ['bag', 'kg', 'each', 'tonne'])
      expect(rateOf(CEMENT, material(name, unit, 7, { category: 'cement' }))).toBe(0);
  });

  it('goes by the goods that are stated, and never by the category', () => {
    expect(rateOf(CEMENT, material('सीमेंट', 'bag', 7, { goods: { kind: 'cement' } }))).toBe(7);
    expect(rateOf(CEMENT, material('Screws', 'bag', 7, { category: 'cement' }))).toBe(0);
  });

  it('takes no price in another currency', () =>
    expect(rateOf(CEMENT, material('Cement', 'bag', 390, { currency: '₹' }))).toBe(0));

  it('takes bars by the quintal, and not a fitting of the same size', () => {
    const library = [material('TMT bars', 'quintal', 6000), material('10 mm steel dowel pin', 'kg', 95)];
    expect(billed({ ...STEEL, size: '10 mm' }, library)).toEqual([1.8, 'quintal', 6000]);
  });

  it.each([
    ['Rebar above 12 mm', [0, 0, 7]],
    ['Rebar 12 mm and above', [0, 7, 7]],
    ['Rebar below 12 mm', [7, 0, 0]],
    ['TMT up to 12mm', [7, 7, 0]],
    ['Rebar 10, 16 mm', [7, 0, 7]],
  ])('reads the sizes of "%s"', (name, expected) =>
    expect(['10 mm', '12 mm', '16 mm'].map((size) => rateOf({ ...STEEL, size }, material(name, 'kg', 7)))).toEqual(
      expected,
    ),
  );

  it('tells sand from gravel', () => {
    const library = [material('Fine aggregate', 'm3', 1), material('20 mm coarse aggregate', 'm3', 2)];
    expect([rateOf(SAND, ...library), rateOf(GRAVEL, ...library)]).toEqual([1, 2]);
  });

  it('does not price ready-mix from another grade, a pump or a bag', () => {
    const line: MaterialLine = {
      key: 'rmc',
      kind: 'readyMix',
      description: 'Ready-mix M20',
      grade: 'M20',
      quantity: 6,
      unit: 'm³',
      density: 2400,
    };
    const others = [
      material('RMC M25', 'cum', 1),
      material('Concrete pump', 'cum', 2),
      material('Concrete 25 kg', 'bag', 3),
    ];
    expect(rateOf(line, ...others)).toBe(0);
    expect(rateOf(line, ...others, material('Concrete', 'cum', 4))).toBe(4);
  });

  it('keeps a rate that the calculator was given', () =>
    expect(rateOf({ ...SAND, rate: 55 }, material('Sand', 'm³', 40))).toBe(55));

  it('bills a computed quantity at three decimals', () =>
    expect(billed({ ...SAND, quantity: 1.23456 }, [])).toEqual([1.235, 'm³', 0]));
});

describe('steel that is converted to a weight', () => {
  // 53 bars × 12 m × 1.58 kg/m = 1,004.88 kg, or 2,215.38 lb.
  const ORDER: MaterialLine = { ...BARS, quantity: 53 };
  const at = (project, rate, unit) => setRate(project, { kind: 'steel' }, { rate, unit });
  const quantityOf = ({ items }) => items[0].quantity;

  it.each([
    [ORDER, 'kg', 1005],
    [ORDER, 'Kgs', 1005],
    [ORDER, 'lb', 2215],
    [ORDER, 't', 1.005],
    // 180 kg ÷ 0.45359237 = 396.83 lb
    [STEEL, 'lb', 397],
    // One 12 m bar of 8 mm: 12 × 0.395 = 4.74 kg
    [{ ...BARS, quantity: 1, size: '8 mm', kgEach: 4.74 }, 'kg', 4.74],
  ])('is billed as a yard weighs it: case %#', (line, unit, quantity) => {
    expect(quantityOf(at(add(EMPTY, [line]), 0.9, unit))).toBe(quantity);
    expect(quantityOf(add(at(EMPTY, 0.9, unit), [line]))).toBe(quantity);
  });

  it('costs the quantity that is printed, times the rate', () => {
    expect(Number(totalsOf(at(add(EMPTY, [ORDER]), 0.9, 'kg')).total)).toBe(904.5);
  });

  it('reads the same in the editor, where that quantity still follows the calculation', () => {
    const [bars] = add(EMPTY, [ORDER]).items;
    expect(typeOver(bars, { unit: 'kg' }).item.quantity).toBe(1005);
    expect(typeOver(bars, { unit: 'kg', quantity: '1005' }).item.typed).toBeUndefined();
    expect(typeOver(bars, { unit: 'kg', quantity: '1004.5' }).item.quantity).toBe(1004.5);
  });

  it('keeps a stored weight’s decimals until the bars change', () => {
    const priced = at(add(EMPTY, [ORDER]), 0.9, 'kg');
    const stored = { ...priced, items: [{ ...priced.items[0], quantity: 1004.88 }] };
    const untouched = [add(stored, [ORDER]), at(stored, 1.1, 'kg'), edit(stored, 0, { rate: '2' })];
    expect(untouched.map(quantityOf)).toEqual([1004.88, 1004.88, 1004.88]);
    // 54 × 12 × 1.58 = 1,023.84 kg
    expect(quantityOf(add(stored, [{ ...ORDER, quantity: 54 }]))).toBe(1024);
  });
});
