import { describe, expect, it } from '@jest/globals';
import fc from 'fast-check';
import { FRESH_BASIS } from '@/calculators/basis';
import { changeOption } from '@/calculators/concrete/changeOption';
import { findOrderDoubts } from '@/calculators/concrete/takeoff';
import { layMembrane, layMesh } from '@/functions/concrete/underSlab';
import { pourOrderText } from '@/reports/pourOrder';
import { GARAGE } from '@/tests/support/pourJobs';
import { IMPERIAL, member, membersOf, opening, pour, run, stateOf } from '@/tests/support/pours';

const slab = (more) => member('slab', ['4', '3', '0.15'], more);
const supplied = (job, supplies, basis = FRESH_BASIS) =>
  supplies.reduce((now, text) => changeOption(now, basis, 'supply', { text }), job);
const linesOf = (solved) => solved.total.lines.map(({ description, quantity }) => [description, quantity]);
const mixesOf = (job) => run(job).total.portions.map(({ name }) => name);

describe('a change of supply', () => {
  it('orders the default site mix as M15', () =>
    expect(linesOf(run(supplied(stateOf([slab()]), ['readyMix'])))).toEqual([['Ready-mix concrete M15', 2]]));

  it('orders each mix by itself, and brings each back, also by way of premix', () => {
    const job = stateOf([slab(), slab({ mix: 'm 20' }), slab({ mix: '1:4:8' })], { mix: '1:1.5:3' });
    expect(linesOf(run(supplied(job, ['readyMix'])))).toEqual([
      ['Ready-mix concrete M20', 4],
      ['Ready-mix concrete M7.5', 2],
    ]);
    for (const way of [
      ['readyMix', 'site'],
      ['readyMix', 'premix', 'site'],
      ['premix', 'readyMix', 'site'],
    ])
      expect(mixesOf(supplied(job, way))).toEqual(['M20 (1:1.5:3)', 'M7.5 (1:4:8)']);
  });

  it('mixes a member’s own M25 as M25, with its void', () => {
    const own = slab({ grade: 'M25', voids: [opening('slab', ['1', '1'], { grade: 'M25' })] });
    const job = stateOf([slab(), own], { supply: 'readyMix', grade: 'M20' });
    expect(mixesOf(supplied(job, ['site']))).toEqual(['M20 (1:1.5:3)', 'M25 (1:1:2)']);
  });

  it.each([
    ['the pour', [slab()], '4000 psi', 'Enter mix ratio', ['4000 psi']],
    ['a member', [slab(), slab({ grade: 'M40' })], 'M20', 'Enter own mix', ['M20', 'M40']],
  ])('asks for the ratio of a grade of %s that has none, and keeps the grade', (_, members, grade, problem, back) => {
    const mixed = supplied(stateOf(members, { supply: 'readyMix', grade }), ['site']);
    expect(run(mixed).problem.problem).toBe(problem);
    expect(mixesOf(supplied(mixed, ['readyMix']))).toEqual(back);
  });

  it('asks for a grade before an order in yards is sent', () => {
    const job = supplied(stateOf([member('slab', ['10', '10', '4'])]), ['readyMix'], IMPERIAL);
    expect(findOrderDoubts(run(job, IMPERIAL)).map(({ caution }) => caution)).toEqual(['No grade']);
    expect(findOrderDoubts(run(changeOption(job, IMPERIAL, 'grade', { text: '4000 psi' }), IMPERIAL))).toEqual([]);
  });
});

it.each([
  ['4000 psi', '4,000 PSI', 1],
  ['M-25', 'm25', 1],
  ['M7,5', 'M7.5', 1],
  ['M7.5', 'M75', 2],
  ['C25/30', 'C25', 2],
])('takes %s and %s as %i order(s)', (grade, own, orders) =>
  expect(pour([slab(), slab({ grade: own })], { supply: 'readyMix', grade }).total.lines).toHaveLength(orders),
);

describe('the order as a message', () => {
  const DAY = new Date(2026, 2, 9);
  const NO_COMPANY = { companyName: '', contactLines: '' };

  it('names its site, reference and date, and leaves the formwork out', () => {
    const solved = pour([slab()], { bagMass: { text: '94', unit: 'lb' }, formwork: 'yes' });
    const heading = { title: 'Patio', project: 'Hill house', site: '4 Mill Lane' };
    expect(pourOrderText(solved, heading, { companyName: 'Hill Works', contactLines: 'Gate 2\n' }, DAY)).toMatch(
      /^Site: Hill house, 4 Mill Lane\nReference: Patio\nDate: .*2026\n\nPlease supply:\nCement: 14 bags of 94 lb\nSand: 0.792 m³\nGravel: 1.584 m³\n\nHill Works\nGate 2$/,
    );
  });

  it('gives the garage’s grade and loads, under a typed site and reference', () => {
    const options = { supply: 'readyMix', wastage: '10', grade: '4000 psi', site: 'Lot 7', reference: 'PO 12' };
    expect(pourOrderText(pour(membersOf(GARAGE), options, IMPERIAL), { title: 'Concrete' }, NO_COMPANY, DAY)).toMatch(
      /^Site: Lot 7\nReference: PO 12\n.*\nReady-mix concrete 4000 psi: 13 yd³ \(1 load of 10 yd³ and 1 of 3 yd³\)$/s,
    );
  });

  it('gives each grade its loads, and points out one that is nearly empty', () => {
    const members = [member('slab', ['10', '5', '0.25']), slab({ grade: 'M10' })];
    const solved = pour(members, { supply: 'readyMix', grade: 'M25' });
    expect(pourOrderText(solved, { title: '' }, NO_COMPANY, DAY)).toMatch(
      /M25: 12.5 m³ \(2 loads of 6 m³ and 1 of 0.5 m³\)\nThe last load is nearly empty.*\n.*M10: 2 m³ \(1 load of 2 m³\)$/,
    );
    expect(solved.total.advice).toEqual([expect.stringMatching(/M25.*only 0.5 m³/)]);
  });
});

describe('under a slab', () => {
  const LAID = { base: 'yes', membrane: 'yes', mesh: 'yes' };
  const under = (...args) => pour(...args).total.layers.map(({ line }) => [line.description, line.quantity, line.unit]);

  it('orders a compacted base, rolls and lapped sheets', () => {
    // 70 m² × 0.1 ÷ 0.85. Two 4 m strips of 10 m. Sheets cover 4.5 × 2.1 after the first: 3 × 4, or turned, 2 × 5.
    expect(under([member('slab', ['10', '7', '0.15'], LAID)])).toEqual([
      ['Gravel base', expect.closeTo(8.2353, 3), 'm³'],
      ['Membrane 25 m × 4 m', 1, 'roll'],
      ['Mesh 4.8 m × 2.4 m', 10, 'sheet'],
    ]);
  });

  it('buys the base by the ton, and rounds rolls once for all slabs', () => {
    const slabs = [slab({ base: 'yes', compaction: '0', membrane: 'yes', count: '2' }), slab({ membrane: 'yes' })];
    // 24 m² × 0.1 at 1,500 kg/m³, and 3 m of the roll under each slab.
    expect(under(slabs, { 'baseUnit:metric': 'tonne' })).toEqual([
      ['Gravel base', expect.closeTo(3.6), 'tonne'],
      ['Membrane 25 m × 4 m', 1, 'roll'],
    ]);
  });

  it('lays nothing under a shape that is not on the ground', () =>
    expect(under([member('beam', ['4', '230', '450'], LAID)])).toEqual([]));

  it('refuses a lap that would swallow the sheet', () =>
    expect(pour([slab({ mesh: 'yes', meshLap: '1300' })]).problem.problem).toMatch(/^Mesh lap: Must be at most half/));

  it('always covers the slab, laps included', () => {
    const metres = (least, most) => fc.integer({ min: least * 100, max: most * 100 }).map((cm) => cm / 100);
    const covers = (pieces, size, lap, run) => pieces * (size - lap) + lap >= run - 1e-9;
    fc.assert(
      fc.property(
        metres(1, 40),
        metres(1, 40),
        metres(2, 30),
        metres(1, 5),
        metres(0, 0.5),
        (a, b, long, wide, lap) => {
          const [along, across] = layMesh([a, b], [long, wide], lap);
          const fits = (x, y) => covers(along, long, lap, x) && covers(across, wide, lap, y);
          expect(fits(a, b) || fits(b, a)).toBe(true);
          const { strips, stripLength, rolls } = layMembrane([a, b], [long, wide], lap, 1);
          expect(covers(strips, wide, lap, stripLength === a ? b : a)).toBe(true);
          expect(rolls * long * wide).toBeGreaterThanOrEqual(a * b - 1e-9);
        },
      ),
      { seed: 5, numRuns: 200 },
    );
  });
});
