import { describe, expect, it } from '@jest/globals';
import fc from 'fast-check';
import { FRESH_BASIS as METRIC } from '@/calculators/basis';
import { stockLines } from '@/calculators/cutting/billing';
import { marksText, offcutText, piecesText, proofText } from '@/calculators/cutting/describe';
import { stretchesOf } from '@/calculators/cutting/picture';
import { planCutting } from '@/calculators/cutting/plan';
import { finishCuttingPlan } from '@/calculators/cutting/turns';
import { showLength } from '@/calculators/schedule/show';
import { cuttingSections } from '@/reports/cutting';
import { IMPERIAL, piecesIn, scheduleOf } from '../schedule/typing';

const INCH = 0.0254;
const FOOT = 0.3048;

const mark = (name, metres, each, size = '12 mm') => ({ mark: name, size, A: `${metres} m`, each, overStock: 'whole' });
const attempt = (marks, texts = {}, basis = METRIC) => finishCuttingPlan(scheduleOf(marks, texts), basis);
const plan = async (...given) => (await attempt(...given)).value;

describe('a cutting plan', () => {
  it('gives the bars, weight and offcut of each size, thinnest first', async () => {
    const order = await plan([mark('01', 6.1, 40, '16 mm'), mark('02', 1.32, 90, '8 mm')]);
    expect(order.sizes.map(({ size, bars }) => [size.id, bars])).toEqual([
      ['8 mm', 10],
      ['16 mm', 40],
    ]);
    // 10 × 12 × 0.395 + 40 × 12 × 1.58
    expect(order.kg).toBeCloseTo(805.8, 6);
    // 120 and 5,900 of each 12,000
    expect(order.sizes.map((size) => offcutText(size, METRIC))).toEqual(['1.0%', '49.2%']);
    expect(order.sizes[1].patterns[0].offcut).toBeCloseTo(5.9, 9);

    expect(stockLines(order)[1]).toMatchObject({
      key: 'steel:16 mm',
      quantity: 40,
      unit: 'bar',
      metresEach: 12,
    });
    expect(stockLines(order)[1].kgEach).toBeCloseTo(18.96, 9);
  });

  it.each([
    ['4 × 10 ft from 40 ft', 10 * FOOT, 4, '40 ft', IMPERIAL],
    ['3 × 13 ft 4 in from 40 ft', 160 * INCH, 3, '40 ft', IMPERIAL],
    ['256 × 15/16 in from 20 ft', (15 / 16) * INCH, 256, '20 ft', IMPERIAL],
    ['32 × 7 1/2 in from 20 ft on a metric schedule', 7.5 * INCH, 32, '20 ft', METRIC],
    ['3 × 4 m from 12 m on an imperial schedule', 4, 3, '12 m', IMPERIAL],
    ['10 × 1.2 m with floating-point dust', 0.4 + 0.8, 10, '12 m', METRIC],
    ['one piece as long as an odd stock', 11.9995, 1, '11999.5 mm', METRIC],
  ])('fits %s exactly', async (_, length, count, stock, basis) => {
    const order = await plan([mark('01', length, count)], { stock }, basis);
    expect(order.sizes[0].patterns).toMatchObject([{ repeat: 1, offcut: 0 }]);
  });

  it('cuts each piece at the length that the schedule prints', async () => {
    const cuts = async (...given) => (await plan(...given)).sizes[0].patterns[0].cuts[0];
    expect(piecesText(await cuts([mark('01', 1.4571, 1)]), METRIC)).toBe('1 × 1,457 mm');
    expect(piecesText(await cuts([mark('01', 1.4575, 1)]), METRIC)).toBe('1 × 1,458 mm');
    expect((await plan([mark('01', 4.0004, 3)])).bars).toBe(1);
    expect((await plan([mark('01', 4.0005, 3)])).bars).toBe(2);
    expect((await plan([mark('01', 10 * FOOT + INCH / 32, 4)], {}, IMPERIAL)).bars).toBe(2);
  });

  it('is the same in one go as in turns, and can be made for some members alone', async () => {
    const job = scheduleOf([5, 4, 3].map((metres) => ({ ...mark(`M${metres}`, metres, 30), member: `B${metres}` })));
    expect(planCutting(job, METRIC).value).toEqual((await finishCuttingPlan(job, METRIC)).value);
    expect(planCutting(job, METRIC).value.bars).toBe(30);
    expect((await finishCuttingPlan(job, METRIC, [job.members[1].id])).value.bars).toBe(10);
  });

  it('loses a saw cut between pieces, and none after the last', async () => {
    expect((await plan([mark('01', 4, 30)], { kerf: '3' })).bars).toBe(15);
    // 3 × 3,998 + 2 × 3 = 12,000
    expect((await plan([mark('01', 3.998, 30)], { kerf: '3' })).bars).toBe(10);
    expect((await plan([mark('01', 12, 5)], { kerf: '3' })).bars).toBe(5);
  });

  it('keeps one pattern for marks of one length, and says how many are whose', async () => {
    const [{ patterns }] = (await plan([mark('01', 3, 30), mark('02', 3, 10)])).sizes;
    expect(patterns.map(({ repeat, cuts }) => [repeat, marksText(cuts[0], METRIC)])).toEqual([
      [10, 'marks 01 (30), 02 (10)'],
    ]);
  });

  it.each([
    [
      {},
      'Mark B7 is 12,001 mm, longer than the 12 m stock, and is not lapped. Change the mark, or choose longer stock.',
    ],
    [{ stock: '101' }, 'Stock length: Must be at most 100 m'],
    [{ stock: '' }, 'Enter stock length'],
    [{ stock: '13', kerf: '13 m' }, 'Saw cut: Must be less than the stock length'],
  ])('refuses %j', async (texts, error) => {
    expect(await attempt([mark('01', 3, 1), mark('B7', 12.001, 1)], texts)).toMatchObject({ ok: false, error });
  });

  it('says "fewest possible" only at the bound', () => {
    expect(proofText({ bars: 9, bound: 9 }, METRIC)).toBe('Fewest possible');
    expect(proofText({ bars: 10, bound: 9 }, METRIC)).toBe('At most 1 bar over the minimum');
  });

  it('draws pieces to scale, and prints a mark as text', async () => {
    const order = await plan([mark('<b>', 6, 1), mark('02', 1.5, 2)]);
    const stretches = stretchesOf(order.sizes[0].patterns[0], order.stock, 400, 10);
    expect(stretches.map(({ x, width, label }) => [x, width, label])).toEqual([
      [0, 200, '<b>'],
      [200, 50, '02'],
      [250, 50, '02'],
    ]);
    expect(String(cuttingSections(order, METRIC)[1].rows[0]()[2].paint(400))).toContain('>&lt;b&gt;</text>');
  });

  it('cuts each mark exactly as often as scheduled, as long as it is printed, and overruns no bar', async () => {
    const length = fc.oneof(
      fc.integer({ min: 3000, max: 59000 }).map((tenths) => tenths / 1e4),
      fc.constantFrom(1.5, 10 * FOOT),
    );
    const marks = fc.array(fc.tuple(length, fc.integer({ min: 1, max: 90 }), fc.constantFrom('8 mm', '#5')), {
      minLength: 1,
      maxLength: 14,
    });
    const settings = fc.record({
      stock: fc.constantFrom('12 m', '6 m', '20 ft', '60 ft', '7.3456 m'),
      kerf: fc.constantFrom('', '2.5 mm', '1/8 in'),
    });
    await fc.assert(
      fc.asyncProperty(marks, settings, fc.constantFrom(METRIC, IMPERIAL), async (given, texts, basis) => {
        const typed = given.map((one, at) => mark(String(at), ...one));
        const scheduled = piecesIn(scheduleOf(typed, texts), basis);
        const { sizes, stock } = await plan(typed, texts, basis);
        const made = scheduled.map(() => 0);
        for (const { size, patterns } of sizes)
          for (const { repeat, cuts } of patterns) {
            const used = cuts.reduce((sum, cut) => sum + cut.copies * (cut.length + stock.sawCut), -stock.sawCut);
            expect(used).toBeLessThanOrEqual(stock.length + 1e-9);
            for (const cut of cuts) {
              expect(cut.marks.reduce((sum, { count }) => sum + count, 0)).toBe(repeat * cut.copies);
              for (const share of cut.marks) {
                made[share.mark] += share.count;
                expect(scheduled[share.mark].size).toBe(size);
                expect(showLength(cut.length, basis)).toBe(showLength(scheduled[share.mark].cutLength, basis));
              }
            }
          }
        expect(made).toEqual(scheduled.map(({ count }) => count));
      }),
      { seed: 5, numRuns: 120 },
    );
  });
});
