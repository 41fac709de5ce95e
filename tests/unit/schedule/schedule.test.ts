import { describe, expect, it } from '@jest/globals';
import { FRESH_BASIS } from '@/calculators/basis';
import { planCutting } from '@/calculators/cutting/plan';
import { findSteelDoubts } from '@/calculators/schedule/doubts';
import { readSchedule, totalStated } from '@/calculators/schedule/readSchedule';
import { listRows } from '@/calculators/schedule/rows';
import { steelTakeoff } from '@/calculators/schedule/takeoff';
import { IMPERIAL, markOf, marksIn, scheduleOf, typed } from './typing';

const MARKS = [
  { member: 'B1', size: '16 mm', code: '11', A: 4000, B: 332, each: 3, members: 2 }, // 6 × 4.3 m
  { member: 'C1', size: '16 mm', A: 3000, each: 4 }, // 12 m
  { member: 'B1', size: '8 mm', code: '52', A: 180, B: 400, countBy: 'spacing', span: 2.1, spacing: 150, members: 2 }, // 30 × 1.32 m
];
const KG = { 16: (25.8 + 12) * 1.58, 8: 39.6 * 0.395 };
const read = (job, basis = FRESH_BASIS) => readSchedule(job, basis);

describe('totals', () => {
  it('adds up by size and by member, with wastage apart', () => {
    const { totals, members } = read(scheduleOf(MARKS, { wastage: 5 }));
    expect(totals.bySize.map(({ size, count, kg }) => [size.id, count, kg])).toEqual([
      ['8 mm', 30, expect.closeTo(KG[8])],
      ['16 mm', 10, expect.closeTo(KG[16])],
    ]);
    expect(members.map(({ name, kg }) => [name, kg])).toEqual([
      ['B1', expect.closeTo(25.8 * 1.58 + KG[8])],
      ['C1', expect.closeTo(12 * 1.58)],
    ]);
    expect(totals.netKg).toBeCloseTo(75.366, 6);
    expect(totals.grossKg).toBeCloseTo(75.366 * 1.05, 6);
  });

  it('gives no total while a mark or a setting is wrong', () => {
    const faulty = read(scheduleOf([...MARKS, { code: '11', A: 900, B: 5, each: 1 }]));
    expect([faulty.totals, faulty.problem]).toEqual([undefined, 'Fix mark 04 to see the total']);
    const unset = read(scheduleOf(MARKS, { wastage: 120 }));
    expect([unset.totals, unset.problem]).toEqual([undefined, 'Wastage: Must be at most 100']);
  });

  it.each(['code', 'size', 'hookEnd'])('takes a stored %s that no longer exists for an error', (key) =>
    expect(markOf({ A: 900, [key]: '17' })).toMatchObject({
      whole: undefined,
      problem: expect.stringMatching(/not offered/),
    }),
  );

  it('refuses the second of two marks with one name, whatever the case', () => {
    const job = scheduleOf([MARKS[1]]);
    const marks = ['a1', 'A1 '].map((mark) => ({ id: mark, entries: typed({ ...MARKS[1], mark }) }));
    const twice = { ...job, members: [{ ...job.members[0], marks }] };
    expect([read(twice).totals, ...marksIn(twice).map(({ problem }) => problem)]).toEqual([
      undefined,
      undefined,
      'Another bar has this mark',
    ]);
  });

  it('doubts a 6000 m bar, and its cure is 6000 mm', () => {
    const job = scheduleOf([{ each: 1 }]);
    job.members[0].marks[0].entries = { ...job.members[0].marks[0].entries, A: { text: '6000', unit: 'm' } };
    const slipped = JSON.parse(JSON.stringify(job));
    const { members, rules } = read(slipped);
    const [{ caution, cure }] = findSteelDoubts(slipped, members, rules);
    expect([caution, cure.label]).toEqual(['Check mark 01', expect.stringMatching(/^6,?000 mm$/)]);
    expect(read(cure.apply(slipped)).totals.netKg).toBeCloseTo(6 * 0.888, 9);
  });

  it('lists the marks that a search or a flag picks, under their members', () => {
    const { members } = read(scheduleOf([...MARKS, { member: 'C1', code: '11', A: 900, B: 100, each: 1 }]));
    const listed = (...filter) => listRows(members, ...filter).map(({ member, mark }) => (mark ?? member).name);
    expect(listed()).toEqual(['B1', '01', '02', 'C1', '03', '04']);
    expect(listed('stirrups')).toEqual(['B1', '02']);
    expect(listed('', true)).toEqual(['C1', '04']);
  });
});

describe('a stated length', () => {
  // 2,000 + 400 − 2 × 20
  const L = { code: '11', size: '20 mm', A: 2000, B: 400, each: 10 };

  it.each([
    [2385, []],
    [2335, []],
    [2386, ['Stated as 2,386 mm: 26 mm longer']],
    [2300, ['Stated as 2,300 mm: 60 mm shorter']],
  ])('of %d beside our 2,360 is flagged with %j', (stated, flags) => {
    expect(markOf({ ...L, stated })).toMatchObject({ flags, whole: { cutLength: expect.closeTo(2.36, 9) } });
  });

  it('may be an inch off in an imperial job', () => {
    const differs = (stated) => markOf({ size: '#4', A: '10 ft', stated }, {}, IMPERIAL).differs;
    expect([differs('121 in'), differs('121 1/16 in')]).toEqual([false, true]);
  });

  it('gives a second tonnage, in which the other marks and the laps count as they do in ours', () => {
    const marks = [{ ...L, stated: 2400 }, MARKS[1], { A: '20 m', stated: '20 m', each: 1 }];
    const { members, totals } = read(scheduleOf(marks));
    const rest = 12 * 1.58 + 20.48 * 0.888;
    expect(totals.netKg).toBeCloseTo(23.6 * 2.47 + rest, 9);
    expect(totalStated(members)).toEqual({ kg: expect.closeTo(24 * 2.47 + rest, 9), differing: 1, checked: 2 });
    expect(totalStated(read(scheduleOf(MARKS)).members)).toBeUndefined();
  });

  it.each(['site', 'bs8666', 'exact'])('with no shape counts, is cut and is billed, by the %s method', (method) => {
    const job = scheduleOf([{ code: 'none', size: '16 mm', A: 2910, each: 40 }], { method, step: '50 mm' });
    const { billings } = steelTakeoff(job, FRESH_BASIS, planCutting(job, FRESH_BASIS).value).value;
    // 40 × 2.91 × 1.58 = 183.9 kg, four to a bar
    expect(billings.map(({ lines }) => lines[0].quantity)).toEqual([184, 10]);
  });
});

describe('saving and billing', () => {
  const takeoffOf = (job, basis = FRESH_BASIS) => steelTakeoff(job, basis, planCutting(job, basis).value).value;

  it('gives a record for each bar, in millimetres', () => {
    const { bars } = takeoffOf(scheduleOf([MARKS[2], { size: '#4', code: '11', A: '2 ft', B: '1 ft', each: 5 }]));
    expect(bars.map(({ id, ...bar }) => bar)).toEqual([
      {
        mark: '01',
        shapeCode: '52',
        diameterMm: 8,
        count: 30,
        segments: [400, 180, 400, 180],
        bendDeduction: 48,
        cutLength: 1320,
      },
      {
        mark: '02',
        shapeCode: '11',
        barSize: 4,
        count: 5,
        segments: [609.6, 304.8],
        bendDeduction: 25.4,
        cutLength: 889,
      },
    ]);
  });

  it('bills one line a size, by the whole kilogram with wastage or net, or by the bar', () => {
    const { title, billings, measures } = takeoffOf(scheduleOf(MARKS, { wastage: 10 }));
    expect([title, measures.steelKg]).toEqual(['Reinforcement', expect.closeTo(KG[8] + KG[16], 9)]);
    // 15.642 and 59.724 kg. Nine stirrups fit a bar, and two L bars with a straight one.
    expect(billings.map(({ label, lines }) => [label, ...lines.map(({ quantity }) => quantity)])).toEqual([
      ['With 10% wastage', 17, 66],
      ['Net weight', 16, 60],
      ['Bars to buy', 4, 4],
    ]);
  });

  it('can still be billed by the bar with a 14 m mark', () => {
    const { billings } = takeoffOf(scheduleOf([{ A: '14 m', each: 8 }]));
    // Eight whole bars, and eight pieces of 2,480, four to a bar.
    expect(billings.at(-1)).toMatchObject({ key: 'stock', lines: [{ quantity: 10, unit: 'bar' }] });
  });

  it('puts the grade on each line, and binding wire only where it is asked for', () => {
    const marks = [{ size: '16 mm', A: '10 m', each: 200 }];
    const lines = (settings) => takeoffOf(scheduleOf(marks, settings)).billings.map((billing) => billing.lines);
    expect(lines({}).map((some) => some.length)).toEqual([1, 1]);
    // 3,160 kg at 10 kg a tonne, however the bars are billed
    for (const [bars, wire] of lines({ steelGrade: 'Fe 500D', wire: 10, wastage: 5 })) {
      expect(bars).toMatchObject({ grade: 'Fe 500D', description: expect.stringMatching(/, Fe 500D$/) });
      expect(wire).toMatchObject({ kind: 'bindingWire', quantity: 32, unit: 'kg' });
    }
  });

  it('gives pounds and short tons in imperial', () => {
    const { summary, billings } = takeoffOf(scheduleOf([{ size: '#8', A: '30 ft', each: 100 }]), IMPERIAL);
    expect(summary).toBe('4.005 short tons net, 1 mark');
    expect(billings[0].lines).toMatchObject([{ description: 'Rebar #8 (25.4 mm)', quantity: 8010, unit: 'lb' }]);
  });
});
