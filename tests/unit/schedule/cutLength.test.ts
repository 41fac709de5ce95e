import { describe, expect, it } from '@jest/globals';
import { workingOf } from '@/calculators/schedule/working';
import { BAR_SIZES } from '@/data/barSizes';
import { cutMm, IMPERIAL, markOf, rulesOf } from './typing';

const { PI } = Math;
const EXACT = { method: 'exact' };
const BS = { method: 'bs8666' };
const STIRRUP = { code: '52', size: '8 mm', A: 180, B: 400 };

describe('the bar tables', () => {
  it('has the eleven US sizes and no others', () => {
    expect(BAR_SIZES.imperial.map(({ number }) => number)).toEqual([3, 4, 5, 6, 7, 8, 9, 10, 11, 14, 18]);
  });

  it('has the metric sizes of Austrian and Japanese schedules', () => {
    const weights = { 9: 0.499, 13: 1.04, 19: 2.23, 24: 3.55, 26: 4.17, 30: 5.55 };
    for (const [size, kg] of Object.entries(weights)) expect(markOf({ size: `${size} mm`, A: 1000 }).whole.kg).toBe(kg);
    expect(['D13', 'D19'].map((size) => markOf({ size, A: 1000 }).whole.kg)).toEqual([0.995, 2.25]);
  });

  it('offers the usual sizes of the job’s system first', () => {
    const first = (basis) => markOf({}, {}, basis).read.groups.size.options.slice(0, 3);
    expect(first(undefined).map(({ value }) => value)).toEqual(['8 mm', '10 mm', '12 mm']);
    expect(first(IMPERIAL).map(({ value }) => value)).toEqual(['#3', '#4', '#5']);
  });

  it.each([...BAR_SIZES.metric, ...BAR_SIZES.imperial])('$id weighs what a round bar of steel does', (size) => {
    const kgPerM = (7850 * PI * size.trueDiameter ** 2) / 4;
    expect(Math.abs(size.kgPerM / kgPerM - 1)).toBeLessThan(0.005);
  });
});

describe('the site rule', () => {
  it.each([
    ['an L', { code: '11', size: '20 mm', A: 2000, B: 400 }, 2400 - 2 * 20],
    ['a U of #6', { code: '21', size: '#6', A: '1 ft', B: `6' 6"`, C: '12 in' }, (102 - 4 * 0.75) * 25.4],
    ['a 30° crank', { code: '26', size: '12 mm', A: 500, B: 400, C: 700, D: 200 }, 1600 - 2 * (30 / 45) * 12],
    ['a stirrup, with 13d hooks', STIRRUP, 1160 - 3 * 16 + 2 * 13 * 8],
    // 3π/4 × 15 − 18 + 75 = 92.3, which is 15d to the nearest.
    ['a 6 mm stirrup, whose tail is 75', { ...STIRRUP, size: '6 mm' }, 1160 - 3 * 12 + 2 * 15 * 6],
    // 3π/4 × 2.5d − 3d + 8d (3 in) = 10.9d
    ['a #3 stirrup', { code: '52', size: '#3', A: '9 in', B: '15 in' }, (48 - 6 * 0.375 + 22 * 0.375) * 25.4],
    ['a link whose right-angle hook is typed', { code: '51', size: '10 mm', A: 400, B: 300, C: 130 }, 1660 - 5 * 20],
    // The tail is 115 − 24 = 91, and 3π/4 × 20 − 24 + 91 = 114.1, which is 14d.
    ['a stirrup whose hook is typed', { ...STIRRUP, C: 115 }, 1160 - 48 + 2 * 14 * 8],
    ['a 180° hook of 9d', { size: '16 mm', A: 3000, hookEnd: 180 }, 3000 + 9 * 16],
    // π/2 × 2.5d − 3d + 12d = 12.9d
    ['a 90° hook of 13d', { size: '12 mm', A: 3000, hookStart: 90 }, 3000 + 13 * 12],
    [
      'the user’s allowances',
      { size: '10 mm', A: 900, hookStart: 180, hookEnd: 180, allowanceEnd: 12 },
      900 + 90 + 120,
    ],
    ['the user’s allowance on a link', { ...STIRRUP, allowance: 10 }, 1160 - 48 + 160],
    ['a hairpin, by its geometry', { code: '13', size: '10 mm', A: 600, B: 110, C: 500 }, 1100 - 110 + PI * 50],
    ['a ring', { code: '75', size: '8 mm', A: 408, B: 320 }, PI * 400 + 320],
    ['a helix', { code: '77', size: '8 mm', A: 408, B: 100, C: 10.5 }, 10.5 * Math.hypot(PI * 400, 100)],
    ['any legs and turns', { code: '99', size: '10 mm', A: 500, turn1: 45, B: 400, hand2: 'right', C: 300 }, 1200 - 30],
  ])('cuts %s', (_, texts, mm) => expect(cutMm(texts)).toBeCloseTo(mm, 6));

  it('rounds up to a step, and leaves a length that is on one', () => {
    expect(cutMm(STIRRUP, { step: '25 mm' })).toBeCloseTo(1325, 6);
    expect(cutMm(STIRRUP, { step: '10 mm' })).toBeCloseTo(1320, 6);
    expect(cutMm({ size: '#4', A: `7' 3"` }, { step: '1"' })).toBeCloseTo(87 * 25.4, 6);
  });

  it('weighs the rounded length', () => {
    const { whole: bar } = markOf({ ...STIRRUP, each: 25, members: 4 }, { step: '50 mm' });
    expect(bar.kg).toBeCloseTo(100 * 1.35 * 0.395, 9);
  });
});

describe('exact geometry', () => {
  it('adds up a stirrup’s straights, curves and tails', () => {
    const straights = 2 * (180 - 48) + 2 * (400 - 48);
    const curves = ((3 * 90 + 2 * 135) / 180) * PI * 20;
    expect(cutMm(STIRRUP, EXACT)).toBeCloseTo(straights + curves + 2 * 80, 6);
  });

  it('takes the true diameter of a #11', () => {
    const d = 1.41 * 25.4;
    const length = 3000 - 2 * 5 * d + (PI / 2) * 4.5 * d;
    expect(cutMm({ code: '11', size: '#11', A: 2000, B: 1000 }, EXACT)).toBeCloseTo(length, 6);
  });
});

describe('BS 8666', () => {
  it.each([
    ['a U', { code: '21', size: '20 mm', A: 400, B: 2000, C: 400 }, 2700], // 2800 − 70 − 40 = 2690
    ['a stirrup with the shortest hook', { ...STIRRUP, size: '10 mm' }, 1375], // 2 × 710 − 30 − 30 = 1360
    ['a closed link with no C', { code: '51', size: '8 mm', A: 200, B: 300 }, 1175], // 1000 + 160
    ['a ring', { code: '75', size: '10 mm', A: 410, B: 400 }, 1700], // 1256.6 + 400 + 25
    ['a hooked bar', { size: '12 mm', A: 2000, hookEnd: 180 }, 2125], // 2000 + 94.2 − 36 + 48
    ['a length that is on a step', { size: '12 mm', A: 2175 }, 2175],
  ])('cuts %s', (_, texts, mm) => expect(cutMm(texts, BS)).toBeCloseTo(mm, 6));

  it('refuses a US bar', () => expect(markOf({ size: '#4', A: 900 }, BS).problem).toMatch(/metric bars only/));
});

describe('a bar that cannot exist', () => {
  it.each([
    ['B', { code: '11', size: '16 mm', A: 900, B: 47 }, 'B must be at least 48 mm to hold its bend'],
    ['B', { code: '21', size: '16 mm', A: 900, B: 95, C: 900 }, 'B must be at least 96 mm to hold its bends'],
    ['A', { size: '16 mm', A: 90, hookStart: 180, hookEnd: 90 }, 'A must be at least 96 mm'],
    ['D', { code: '26', A: 500, B: 200, C: 500, D: 201 }, 'D is the rise of B'],
    ['B', { code: '13', size: '12 mm', A: 500, B: 70, C: 500 }, 'B must be at least 72 mm'],
    ['R', { code: '12', size: '12 mm', A: 500, B: 500, R: 20 }, 'R must be at least 24 mm'],
    ['A', { code: '12', size: '12 mm', A: 500, B: 900, R: 600 }, 'A must be at least 612 mm'],
    ['C', { ...STIRRUP, C: 20 }, 'C must be at least 24 mm'],
    ['A', { code: '56', size: '8 mm', A: 900, B: 400, C: 300, D: 500 }, 'A is 600 mm'],
    ['A', { code: '75', size: '8 mm', A: 40, B: 100 }, 'A must be at least 48 mm'],
    ['B', { code: '77', size: '8 mm', A: 400, B: 7, C: 5 }, 'the turns overlap'],
    ['A', { code: '67', A: 7000, R: 1000 }, 'more than a full circle'],
    // 3π/4 × 20 − 24 = 23.1
    ['allowance', { ...STIRRUP, allowance: 2 }, 'curve alone takes 23.1 mm'],
    ['spacing', { A: 900, countBy: 'spacing', span: 3, spacing: 0.15 }, 'own diameter'],
  ])('is an error on %s of %j', (key, texts, message) => {
    const { whole: bar, isError, read } = markOf(texts);
    expect([bar, isError]).toEqual([undefined, true]);
    expect(read.reading.fields[key].error).toContain(message);
  });

  it('is no error where slight bends fit on very short legs', () => {
    const slight = { code: '99', size: '10 mm', A: 3, turn1: 10, B: 6, turn2: 10, C: 3 };
    expect(cutMm(slight)).toBeCloseTo(12 - (20 / 45) * 10, 6);
    expect(markOf({ ...slight, B: 1 }).isError).toBe(true);
  });

  it('is not yet an error while a leg is empty', () => {
    expect(markOf({ code: '21', A: 300 })).toMatchObject({ isError: false, problem: 'Enter B and C' });
  });
});

describe('flags', () => {
  const flags = (texts, settings?) => markOf(texts, settings).flags;

  it('names an end leg under P, and a middle leg under 10d or 13d', () => {
    expect(flags({ code: '21', size: '16 mm', A: 139, B: 159, C: 140 })).toEqual([
      'A is under 140 mm: hard to bend',
      'B is under 160 mm: hard to bend',
    ]);
    expect(flags({ code: '21', size: '20 mm', A: 190, B: 259, C: 190 })).toEqual(['B is under 260 mm: hard to bend']);
  });

  it('passes a standard hook, but not a short typed one', () => {
    expect(flags(STIRRUP)).toEqual([]);
    expect(flags({ size: '12 mm', A: 900, hookEnd: 180 })).toEqual([]);
    expect(flags({ ...STIRRUP, C: 100 })).toEqual(['C is under 115 mm: hard to bend']);
  });

  it('counts hooks towards the stock length', () => {
    const overStock = 'whole';
    expect(flags({ A: '12 m', overStock })).toEqual([]);
    expect(flags({ A: '12 m', hookEnd: 90, overStock })).toEqual(['Longer than the 12 m stock, and kept whole']);
    expect(flags({ A: '7 m', overStock }, { stock: '20 ft' })).toEqual([
      'Longer than the 6.096 m stock, and kept whole',
    ]);
  });
});

describe('the working', () => {
  const lines = (texts, settings?, basis?) =>
    workingOf(markOf(texts, settings, basis), rulesOf(settings, basis)).map(Object.values);

  it('shows each term of a stirrup', () => {
    expect(lines({ ...STIRRUP, each: 100 })).toEqual([
      ['Sum of the legs', '1,160 mm', 'B + A + B + A'],
      ['3 bends of 90°', '− 48 mm', '2d each'],
      ['2 hooks of 135°', '+ 208 mm', '13d each, tail 80 mm'],
      ['Cut length', '1,320 mm', 'Site rule, d = 8 mm, r = 16 mm'],
      ['Weight of 100 bars', '52.1 kg', '132 m at 0.395 kg/m'],
    ]);
  });

  it('shows the formula and the rounding of BS 8666', () => {
    expect(lines({ code: '11', size: '12 mm', A: 1000, B: 310 }, BS).slice(1, 3)).toEqual([
      ['By formula', '1,286 mm', 'A + B − 0.5r − d'],
      ['Rounding up', '+ 14 mm'],
    ]);
  });

  it('writes feet, inches and pounds', () => {
    expect(lines({ size: '#5', A: `20'`, each: 10 }, {}, IMPERIAL).at(-1)).toEqual([
      'Weight of 10 bars',
      '208.6 lb',
      '200 ft at 1.043 lb/ft',
    ]);
  });
});
