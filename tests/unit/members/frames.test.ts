import { describe, expect, it } from '@jest/globals';
import { IMPERIAL, inches, mm, piecesOf, run } from './support';

// By the site rule, a metric bar up to 16 mm gains 13d for a 90° hook or a link's 135° hook, and 9d for a 180° hook.
// It loses 2d at a 90° bend and 1d at a 45° bend.

const BEAM = [4000, 230, 450];
const BARS = { bottom: '3-16', top: '2-12', stirrups: '8@150' };
const beam = (bars = {}, more = {}, sizes = BEAM) => run('beam', sizes, { ...BARS, ...bars }, more);

describe('a beam with no supports', () => {
  it('of 230 × 450 with 3 bars of 16 and stirrups of 8 at 150', () => {
    const two = beam({}, { count: '2' });
    // Between covers of 25: 3950 long, 180 × 400. 3950 ÷ 150 = 26.3, so 27 spaces.
    expect(piecesOf(two)).toEqual([
      ['00', '16 mm', 2 * 3, 3950 + 2 * 13 * 16],
      ['00', '12 mm', 2 * 2, 3950 + 2 * 13 * 12],
      ['52', '8 mm', 2 * 28, 2 * (180 + 400) - 3 * 2 * 8 + 2 * 13 * 8],
    ]);
    expect(two.steel.kg).toBeCloseTo(6 * 4.366 * 1.58 + 4 * 4.262 * 0.888 + 56 * 1.32 * 0.395, 6);
  });

  it('with bent legs, a second layer and closer end zones', () => {
    // 9 spaces in each end zone; 3950 − 1800 = 2150 between them takes 15.
    expect(piecesOf(beam({ beamEnds: 'bent', leg: '300', second: '2-16', endZone: '900', endSpacing: '100' }))).toEqual(
      [
        ['21', '16 mm', 3, 300 + 3950 + 300 - 4 * 16],
        ['21', '16 mm', 2, 300 + 3950 + 300 - 4 * 16],
        ['21', '12 mm', 2, 300 + 3950 + 300 - 4 * 12],
        ['52', '8 mm', 9 + 15 + 9 + 1, 1320],
      ],
    );
  });

  it('whose end zones meet has the close spacing throughout', () => {
    const lintel = beam({ endZone: '600', endSpacing: '100' }, {}, [1250, 230, 450]);
    expect(piecesOf(lintel, 'stirrups')[0][2]).toBe(1200 / 100 + 1);
  });

  it.each([
    ['the job’s lap', {}, 40],
    ['a lap of its own', { ownLap: '50' }, 50],
  ])('longer than stock takes %s, with one hook on each end piece', (_, bars, lap) => {
    const long = beam(bars, {}, [15_000, 230, 450]);
    expect(piecesOf(long).slice(0, 4)).toEqual([
      ['00', '16 mm', 3, 12_000],
      ['00', '16 mm', 3, 14_950 + 2 * 208 + lap * 16 - 12_000],
      ['00', '12 mm', 2, 12_000],
      ['00', '12 mm', 2, 14_950 + 2 * 156 + lap * 12 - 12_000],
    ]);
    expect(long.steel.marks[0].bars.map(({ spec }) => spec.hooks)).toEqual([
      [90, 0],
      [0, 90],
    ]);
  });

  it('flags hooks that stand taller than it', () => {
    // A 90° hook stands r + d + 12d: 240 for 16 mm and 180 for 12 mm, in 230 − 50.
    const [bottom, top] = beam({}, {}, [4000, 230, 230]).steel.marks;
    expect(bottom.flags).toEqual([expect.stringContaining('stand 240 mm, with 180 mm between the covers')]);
    expect(top.flags).toEqual([]);
  });

  it('in feet and inches', () => {
    const bars = { bottom: '3-#5', top: '(2) #4', stirrups: '#3 @ 8 o.c.', beamEnds: 'straight' };
    const lintel = beam(bars, { basis: IMPERIAL }, [`20' 6"`, '12', '20']);
    // 243 in between covers of 1 1/2; 243 ÷ 8 = 30.4. A #3 stirrup's hook: 135° × 2.5d − 3d + 3 in = 10.9d, so 11d.
    expect(piecesOf(lintel, '', inches)).toEqual([
      ['00', '#5', 3, 243],
      ['00', '#4', 2, 243],
      ['52', '#3', 32, 2 * (9 + 17) + (22 - 6) * 0.375],
    ]);
    expect(lintel.marks[0].entries.A.text).toBe(`20' 3"`);
  });
});

describe('a continuous beam under a slab', () => {
  const DRAWN = { span2: '3', span3: '3.7', supportWidth: '230', slab: '125' };
  const long = (bars, width = 230) => beam({ bottom: '2-16', ...bars }, DRAWN, [3400, width, 450]);

  it('runs its bars into the supports, and its stirrups into the slab', () => {
    // 10,100 + 4 × 230 − 50. The spans less 100 take 22, 19.3 and 24 spaces.
    expect(piecesOf(long())).toEqual([
      ['00', '16 mm', 2, 10_970 + 2 * 208],
      ['00', '12 mm', 2, 10_970 + 2 * 156],
      ['52', '8 mm', 23 + 21 + 25, 1320],
    ]);
  });

  it('has extra bars over each support and in each span', () => {
    const extras = long({ extraTop: '1-16', extraBottom: '1-16', side: '2-10' });
    expect(piecesOf(extras, 'extraTop').map((piece) => piece[3])).toEqual([
      205 + 850 + 208,
      1020 + 230 + 900,
      900 + 230 + 1110,
      205 + 925 + 208,
    ]);
    expect(piecesOf(extras, 'extraBottom').map((piece) => piece[3])).toEqual([2380, 2100, 2590]);
    expect(piecesOf(extras, 'side')).toEqual([['00', '10 mm', 2, 10_970]]);
    expect(extras.marks.find(({ key }) => key === 'extraTop:0@1').rule).toMatch(/30% of each span beside it/);
  });

  it('follows the shares that are typed, and leaves out the end bars at 0', () => {
    const extras = long({ extraTop: '2-12', innerReach: '25', endReach: '0' });
    expect(piecesOf(extras, 'extraTop').map((piece) => piece[3])).toEqual([850 + 230 + 750, 750 + 230 + 925]);
  });

  it('has an inner stirrup round the two middle bars of four', () => {
    // The outer bars' centres are 400 − 50 − 16 − 16 = 318 apart, so the middle two are 106.
    const [, inner] = piecesOf(long({ bottom: '4-16', stirrupLegs: 'four' }, 400), 'stirrups');
    expect(inner).toEqual(['52', '8 mm', 69, 2 * (106 + 16 + 16 + 400) + 20 * 8]);
  });
});

describe('a column', () => {
  const column = (sizes, bars, more = {}) => run('column', sizes, { main: '8-16', ties: '8@150', ...bars }, more);

  it('on a footing, with a foot there and a lap above', () => {
    // Ties of 220 × 370; 2920 ÷ 150 = 19.5.
    expect(piecesOf(column([300, 450, 3000], { main: '6-16', standsOn: 'footing', below: '400' }))).toEqual([
      ['11', '16 mm', 6, 300 + (400 + 3000 + 40 * 16) - 2 * 16],
      ['52', '8 mm', 21, 2 * (220 + 370) - 6 * 8 + 26 * 8],
    ]);
  });

  it('on a footing asks how far down its mat is', () => {
    expect(column([300, 450, 3000], { standsOn: 'footing' })).toMatchObject({
      problem: 'Enter depth in footing',
      isError: false,
    });
  });

  it('laps each size by its own diameter, runs through the slab, and has cross ties', () => {
    const tied = column([230, 450, 3000], { main: '4-16 + 4-12', crossTies: '2' }, { slab: '125' });
    expect(piecesOf(tied)).toEqual([
      ['00', '16 mm', 4, 3000 + 640],
      ['00', '12 mm', 4, 3000 + 480],
      ['52', '8 mm', 21, 2 * (150 + 370) + 20 * 8],
      ['00', '8 mm', 42, 150 + 26 * 8],
    ]);
    expect(tied.steel.marks.flatMap(({ flags }) => flags)).toEqual([]);
  });

  it('flags cross ties that have no bars to hold', () => {
    expect(column([300, 300, 3000], { main: '4-16', crossTies: '1' }).marks.at(-1).flags).toEqual([
      expect.stringMatching(/more cross ties/),
    ]);
  });

  it('has an inner tie round the two middle bars of its long faces', () => {
    // The corner bars' centres are 600 − 80 − 16 − 16 = 488 apart; a third of that is 162.7.
    const [tie] = piecesOf(column([230, 600, 3000], { innerTie: 'closed' }), 'innerTie');
    expect(tie).toEqual(['52', '8 mm', 21, 2 * (150 + (162 + 32)) + 20 * 8]);
  });

  it('has a diamond whose bends reach the outer tie', () => {
    // Its bends' centres are 160 − 24 from the middle, so 136√2 = 192.3 apart, and a side is 2 × 24 more.
    expect(piecesOf(column([400, 400, 3000], { innerTie: 'diamond' }), 'innerTie')).toEqual([
      ['52', '8 mm', 21, 4 * 240 + 20 * 8],
    ]);
  });

  it('round, with rings', () => {
    const [main, rings] = piecesOf(run('roundColumn', [400, 3000], { main: '6-16', ties: '8@150', above: 'stop' }));
    expect(main).toEqual(['00', '16 mm', 6, 2960]);
    expect(rings).toEqual(['75', '8 mm', 21, expect.closeTo(Math.PI * (320 - 8) + 40 * 8, 0)]);
  });

  it('round, with a helix in lapped lengths', () => {
    const helix = piecesOf(run('roundColumn', [400, 3000], { main: '6-16', ties: '8@75', hoops: 'helix' }), 'ties');
    // 2920 ÷ 75 = 38.9, so 39 turns and 3 more. A turn is 983 long: 12.2 to a stock bar, and a lap of 320 is 0.33.
    const turn = Math.hypot(Math.PI * 312, 75);
    expect(helix).toEqual([
      ['77', '8 mm', 3, expect.closeTo(12.2 * turn, 0)],
      ['77', '8 mm', 1, expect.closeTo((42 + 3 * 0.33 - 3 * 12.2) * turn, 0)],
    ]);
  });

  it('takes the job’s lap', () => {
    const [{ whole }] = column([300, 300, 3000], {}, { settings: { lap: '57' } }).steel.marks;
    expect(mm(whole.cutLength)).toBe(3000 + 57 * 16);
  });
});
