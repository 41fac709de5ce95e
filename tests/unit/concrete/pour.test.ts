import { describe, expect, it } from '@jest/globals';
import { FRESH_BASIS } from '@/calculators/basis';
import { batchesOf } from '@/calculators/concrete/batches';
import { costOf } from '@/calculators/concrete/cost';
import { DEFAULT_SETTINGS } from '@/data/defaults';
import { pourOrderText } from '@/reports/pourOrder';
import { GARAGE, HOUSE } from '@/tests/support/pourJobs';
import { IMPERIAL, member, membersOf, pour, shown, values } from '@/tests/support/pours';

const slab = (more) => member('slab', ['4', '3', '0.15'], more);
const opening = (sizes, more) => member('slab', sizes, { role: 'void', ...more });
const NO_COMPANY = { companyName: '', contactLines: '' };

describe('site mix', () => {
  it('gives the quantities of a 4 × 3 × 0.15 m slab in 1:2:4', () => {
    const solved = pour([slab()]);
    expect(shown(solved)).toEqual({
      wet: '1.80 m³',
      dry: '2.772 m³',
      cement: '0.396 m³',
      bags: '12 bags',
      sand: '0.792 m³',
      gravel: '1.584 m³',
      water: '285.1 L',
    });
    expect(solved.total.stats[0].note).toBe('11.4 exact');
  });

  it('rounds a house once, on its total', () => {
    const solved = pour(membersOf(HOUSE), { mix: '1:1.5:3', wastage: '3' });
    expect(shown(solved)).toMatchObject({ wet: '84.899 m³', bags: '634 bags' });
    expect(solved.total.lines.map(({ description }) => description)).toEqual(['Cement', 'Sand', 'Gravel']);
    expect(solved.total.portions.map(({ name }) => name)).toEqual(['M7.5 (1:4:8)', 'M20 (1:1.5:3)']);
  });

  it('follows the bag, the dry factor, the water ratio and the cement density', () => {
    const basis = { ...FRESH_BASIS, densities: { ...FRESH_BASIS.densities, cement: 1500 } };
    const options = { bagMass: { text: '25', unit: 'kg' }, dryFactor: '1.4', waterRatio: '0.6' };
    // 1.8 × 1.4 ÷ 7 = 0.36 m³ of cement, or 540 kg.
    expect(shown(pour([slab()], options, basis))).toMatchObject({ bags: '22 bags', water: '324 L' });
  });

  it.each([
    ['yd3', '1.036 yd³', '2.072 yd³'],
    ['ft3', '27.969 ft³', '55.938 ft³'],
    ['brass', '0.28 brass', '0.559 brass'],
    ['tonne', '1.267 tonne', '2.376 tonne'],
    ['shortTon', '1.397 short ton', '2.619 short ton'],
  ])('buys sand and gravel in %s', (unit, sand, gravel) => {
    expect(shown(pour([slab()], { 'buyingUnit:metric': unit }))).toMatchObject({ sand, gravel });
  });

  it('bulks the sand in volume and not in weight', () => {
    const byVolume = pour([slab()], { bulking: '25' });
    expect(shown(byVolume)).toMatchObject({ sand: '0.99 m³', gravel: '1.584 m³', dry: '2.772 m³' });
    expect(byVolume.total.lines[1].density).toBeCloseTo(1280);
    expect(shown(pour([slab()], { bulking: '25', 'buyingUnit:metric': 'tonne' })).sand).toBe('1.267 tonne');
  });

  it('gauges a batch for one bag', () => {
    const [{ box, parts }] = batchesOf(pour([slab()], { mix: '2:4:8', bulking: '25', wastage: '10' }));
    expect([box, ...parts.map(({ text }) => text)]).toEqual(['34.7 L', '2.5 boxes', '4 boxes', '25 L']);
  });
});

describe('ready-mix', () => {
  it('orders 13 yd³ for the garage, and never shows a dry volume', () => {
    const solved = pour(membersOf(GARAGE), { supply: 'readyMix', wastage: '10' }, IMPERIAL);
    expect(shown(solved)).toEqual({ order: '13 yd³', wet: '11.691 yd³', needed: '12.86 yd³', trucks: '2 trucks' });
    expect(pourOrderText(solved, NO_COMPANY)).toBe('Please supply:\nReady-mix concrete: 13 yd³\nDelivery: 2 trucks');
  });

  it('takes an exact truckload as one truck', () => {
    const solved = pour([member('slab', ['27', '30', '4'])], { supply: 'readyMix' }, IMPERIAL);
    expect(shown(solved)).toMatchObject({ order: '10 yd³', trucks: '1 truck' });
  });

  it('orders each grade by itself, starting from the site mixes', () => {
    const members = [slab(), slab({ grade: 'm 20' }), slab({ mix: '1:4:8' })];
    const { lines, headline } = pour(members, { supply: 'readyMix', mix: '1:1.5:3' }).total;
    expect(lines.map(({ description, quantity }) => [description, quantity])).toEqual([
      ['Ready-mix concrete M20', 4],
      ['Ready-mix concrete M7.5', 2],
    ]);
    expect(headline.value).toBe(6);
  });

  it('is not held up by a faulty site mix that it does not use', () => {
    expect(shown(pour([slab({ mix: '1:' })], { supply: 'readyMix', mix: '1:0:4' })).order).toBe('2 m³');
  });
});

describe('premix', () => {
  const bagsFor = (options, basis, sizes) =>
    values(pour([member('slab', sizes)], { supply: 'premix', ...options }, basis)).bags;

  it('starts at 80 lb or 20 kg bags', () => {
    expect(bagsFor({}, IMPERIAL, ['9', '9', '4'])).toBe(45);
    expect(bagsFor({}, FRESH_BASIS, ['2', '2', '0.25'])).toBe(108);
  });

  it('keeps a typed yield to the bag that it was typed for', () => {
    const typed = { 'premixYield:20': { text: '10', unit: 'L' } };
    expect(bagsFor(typed, FRESH_BASIS, ['2', '2', '0.25'])).toBe(100);
    expect(bagsFor({ ...typed, 'premixBag:metric': { text: '25', unit: 'kg' } }, FRESH_BASIS, ['2', '2', '0.25'])).toBe(
      87,
    );
  });
});

describe('a doubted void', () => {
  // The slab is 1.8 m³, and nine more make sure that the pour has concrete to spare.
  it.each([
    ['one void of 2.25 m³', [slab(), opening(['5', '3', '0.15'])], [2]],
    ['the second of two of 1.35 m³', [slab(), opening(['3', '3', '0.15']), opening(['3', '3', '0.15'])], [3]],
    ['none that is exactly its member', [slab(), opening(['4', '3', '0.15'])], []],
    ['none within its member’s whole count', [slab({ count: '2' }), opening(['5', '3', '0.15'])], []],
    ['none for another member’s voids', [opening(['5', '3', '0.15']), slab(), opening(['3', '3', '0.15'])], []],
  ])('doubts a void that is larger than its member: %s', (_, members, places) => {
    expect(pour([slab({ count: '9' }), ...members]).total.oversize).toEqual(places);
  });

  it('doubts no void of the house, nor one that stands first', () => {
    expect(pour(membersOf(HOUSE)).total.oversize).toEqual([]);
    expect(pour([opening(['1', '1', '0.15']), slab()]).total.oversize).toEqual([]);
  });
});

describe('a pour with no total', () => {
  it.each([
    [
      'a void larger than the concrete',
      [slab(), opening(['5', '3', '0.15'])],
      1,
      /Voids \(2.25 m³\) are larger than the concrete \(1.80 m³\)/,
    ],
    ['the void that tips the balance', [opening(['3', '3', '0.15']), slab(), opening(['2', '3', '0.15'])], 2, /larger/],
    [
      'a void larger than its own mix',
      [slab({ count: '9' }), slab({ mix: 'M5' }), opening(['5', '3', '0.15'], { mix: '1:5:10' })],
      2,
      /the M5 \(1:5:10\) concrete/,
    ],
    ['a void in a mix with no concrete', [slab({ mix: 'M5' }), opening(['1', '1', '0.15'])], 1, /no M15/],
    ['voids that leave nothing', [slab(), opening(['4', '3', '0.15'])], 1, /leave no concrete/],
    ['a wrong entry before an empty one', [member('slab', []), slab({ count: '2.5' })], 1, /Count: Enter a whole/],
    ['an empty member', [slab(), member('beam', ['3'])], 1, /Enter width and depth/],
  ])('names the member: %s', (_, members, index, message) => {
    const { total, fault } = pour(members);
    expect(total).toBeUndefined();
    expect(fault).toMatchObject({ index, message: expect.stringMatching(message) });
  });

  it('names the option at fault', () => {
    expect(pour([slab()], { dryFactor: '154' }).fault).toEqual({
      message: 'Dry factor: Must be at most 2',
      isError: true,
    });
  });
});

describe('formwork', () => {
  it('is left out until it is asked for', () => expect(values(pour([slab()])).formwork).toBeUndefined());

  it('forms the edges of an opening, and leaves it out of the soffit', () => {
    const suspended = { support: 'suspended' };
    const solved = pour([slab(suspended), opening(['1', '2', '0.15'], suspended)], { formwork: 'yes' });
    expect(solved.total.lines.at(-1)).toMatchObject({
      kind: 'formwork',
      quantity: expect.closeTo(10 + 20 * 0.15),
      unit: 'm²',
    });
    expect(pourOrderText(solved, NO_COMPANY)).not.toMatch(/formwork/i);
  });
});

describe('cost', () => {
  const material = (name, category, unit, unitPrice) => ({
    id: name,
    name,
    category,
    unit,
    unitPrice,
    isBuiltIn: false,
  });
  const cement = material('Cement bag', 'cement', 'bag', 9.5);
  const cost = (library) => costOf(pour([slab()]), library, DEFAULT_SETTINGS);

  it('is absent with no prices, and called a part with some', () => {
    expect(cost([])).toBeUndefined();
    expect(cost([cement]).total).toEqual({ label: 'Part cost', text: '$114.00' });
  });

  it('adds the lines, and divides by the wet volume', () => {
    const { total, perVolume } = cost([
      cement,
      material('Sand', 'aggregate', 'm³', 50),
      material('Gravel', 'aggregate', 'tonne', 25),
    ]);
    // 114 + 0.792 × 50 + 2.376 × 25
    expect([total.label, total.text, perVolume.text]).toEqual(['Total cost', '$213.00', '$118.33']);
  });
});

it('signs a site-mix order with the company', () => {
  const solved = pour([slab()], { bagMass: { text: '94', unit: 'lb' } });
  expect(pourOrderText(solved, { companyName: 'Hill Works', contactLines: 'Gate 2\n' })).toBe(
    'Please supply:\nCement: 14 bags of 94 lb\nSand: 0.792 m³\nGravel: 1.584 m³\n\nHill Works\nGate 2',
  );
});
