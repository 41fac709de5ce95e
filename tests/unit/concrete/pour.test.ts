import { describe, expect, it } from '@jest/globals';
import { FRESH_BASIS } from '@/calculators/basis';
import { batchesOf } from '@/calculators/concrete/batches';
import { GARAGE, HOUSE } from '@/tests/support/pourJobs';
import { IMPERIAL, member, membersOf, opening, pour, shown, values } from '@/tests/support/pours';

const slab = (more) => member('slab', ['4', '3', '0.15'], more);
const hole = (sizes, more) => opening('slab', sizes, more);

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
    ['tonne', '1.267 tonnes', '2.376 tonnes'],
    ['shortTon', '1.397 short tons', '2.619 short tons'],
  ])('buys sand and gravel in %s', (unit, sand, gravel) => {
    expect(shown(pour([slab()], { 'buyingUnit:metric': unit }))).toMatchObject({ sand, gravel });
  });

  it('bulks the sand in volume and not in weight', () => {
    const byVolume = pour([slab()], { bulking: '25' });
    expect(shown(byVolume)).toMatchObject({ sand: '0.99 m³', gravel: '1.584 m³', dry: '2.772 m³' });
    expect(byVolume.total.lines[1].density).toBeCloseTo(1280);
    expect(shown(pour([slab()], { bulking: '25', 'buyingUnit:metric': 'tonne' })).sand).toBe('1.267 tonnes');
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
  });

  it('takes an exact truckload as one truck', () => {
    const solved = pour([member('slab', ['27', '30', '4'])], { supply: 'readyMix' }, IMPERIAL);
    expect(shown(solved)).toMatchObject({ order: '10 yd³', trucks: '1 truck' });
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

describe('a pour with no total', () => {
  it.each([
    [
      'a void larger than the concrete',
      [slab({ voids: [hole(['5', '3'])] })],
      0,
      /Voids \(2.25 m³\) are larger than the concrete \(1.80 m³\)/,
    ],
    [
      'the void that tips the balance',
      [slab({ voids: [hole(['6', '3'])] }), slab({ voids: [hole(['3', '3'])] })],
      1,
      /larger/,
    ],
    [
      'a void larger than its own mix',
      [slab({ count: '9' }), slab({ mix: 'M5', voids: [hole(['5', '3'], { mix: '1:5:10' })] })],
      1,
      /the M5 \(1:5:10\) concrete/,
    ],
    ['a void in a mix with no concrete', [slab({ mix: 'M5', voids: [hole(['1', '1'], { mix: 'M15' })] })], 0, /no M15/],
    ['voids that leave nothing', [slab({ voids: [hole(['4', '3'])] })], 0, /leave no concrete/],
    ['an empty void', [slab(), slab({ voids: [hole(['1'])] })], 1, /Enter void width/],
    ['a wrong entry before an empty one', [member('slab', []), slab({ count: '2.5' })], 1, /Count: Enter a whole/],
    ['an empty member', [slab(), member('beam', ['3'])], 1, /Enter width and depth/],
  ])('names the member: %s', (_, members, index, message) => {
    const { total, problem } = pour(members);
    expect(total).toBeUndefined();
    expect(problem).toMatchObject({ memberId: members[index].id, problem: expect.stringMatching(message) });
  });

  it('names the option that is wrong', () => {
    expect(pour([slab()], { dryFactor: '154' }).problem).toEqual({
      problem: 'Dry factor: Must be at most 2',
      isError: true,
    });
  });
});

describe('formwork', () => {
  it('is left out until it is asked for', () => expect(values(pour([slab()])).formwork).toBeUndefined());

  it('forms the edges of an opening, and leaves it out of the soffit', () => {
    const solved = pour([slab({ support: 'suspended', voids: [hole(['1', '2'])] })], { formwork: 'yes' });
    expect(solved.total.lines.at(-1)).toMatchObject({
      kind: 'formwork',
      quantity: expect.closeTo(10 + 20 * 0.15),
      unit: 'm²',
    });
  });

  it('boxes out a window on four sides, and runs the wall’s forms past it', () => {
    const wall = member('wall', ['5', '2', '200'], { voids: [opening('wall', ['1', '0.5'])] });
    const { wet, formwork } = values(pour([wall], { formwork: 'yes' }));
    expect([wet, formwork]).toEqual([expect.closeTo(9.5 * 0.2), expect.closeTo(10.4 * 2 + 3 * 0.2)]);
  });
});
