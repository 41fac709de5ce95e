import { describe, expect, it } from '@jest/globals';
import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { FRESH_BASIS } from '@/calculators/basis';
import { planCutting } from '@/calculators/cutting/plan';
import { switchJob } from '@/calculators/job/switchJob';
import { steelPrint } from '@/calculators/schedule/print';
import { SHAPE_CODES } from '@/data/shapeCodes';
import { bvbsFile, bvbsGaps } from '@/reports/bvbs';
import { scheduleWorkbook } from '@/reports/steel';
import { importSchedule } from '@/tests/support/imports';
import { DATE, fileOf } from '@/tests/support/reports';
import { IMPERIAL, markOf, mm, piecesIn, rulesOf, scheduleOf } from '../schedule/typing';

const HEADING = { title: 'Beams', project: 'Depot' };
const FLAT = SHAPE_CODES.filter(({ code }) => code !== '77' && code !== '98');

const absOf = (marks, settings = {}) =>
  bvbsFile(piecesIn(scheduleOf(marks, settings)), rulesOf(settings), HEADING, DATE).content;

/** A record with the checksum that the guideline gives it. */
const signed = (body) =>
  `${body}C${96 - ([...Buffer.from(`${body}C`, 'latin1')].reduce((sum, byte) => sum + byte) % 32)}@`;

describe('the file that is written', () => {
  it('has the guideline’s fields, in ASCII', () => {
    const settings = { reference: 'Süd@1', revision: 'B', steelGrade: 'B500B' };
    // 600 + 3300 − 2 × 20 is 3.86 m, at 2.47 kg/m.
    expect(absOf([{ mark: '03', code: '11', size: '20 mm', A: 600, B: 3300, each: 18 }], settings)).toBe(
      `${signed('BF2D@HjDepot@rSud_1@iB@p03@l3900@n18@e9.534@d20@gB500B@s140@v@Gl600@w90@l3300@w0@')}\r\n`,
    );
  });

  it.each([
    // A hook is a leg of tail + r + d: 48 + 24 + 12.
    [{ code: '00', A: 2000, hookStart: 180, hookEnd: 180 }, 'l84@w180@l2000@w180@l84@w0@'],
    [{ code: '23', A: 500, B: 400, C: 300, hookEnd: 180 }, 'l500@w90@l400@w-90@l300@w-180@l84@w0@'],
    [{ code: '52', size: '8 mm', A: 180, B: 400 }, 'l104@w135@l400@w90@l180@w90@l400@w90@l180@w135@l104@w0@'],
    [{ code: '26', A: 800, B: 600, C: 700, D: 300 }, 'l800@w30@l600@w-30@l700@w0@'],
    // Legs stop where the arc starts: 812 − 400 − 12.
    [{ code: '12', A: 812, B: 812, R: 400 }, 'l400@w0@r400@w90@w0@l400@w0@'],
  ])('outlines %j', (mark, outline) => expect(absOf([{ size: '12 mm', each: 1, ...mark }])).toContain(`@G${outline}C`));

  it('names what it cannot describe, and gives those their header alone', () => {
    const marks = [
      { mark: 'H1', code: '77', A: 500, B: 150, C: 5, each: 1 },
      { mark: 'C1', code: '98', A: 400, B: 200, C: 300, D: 300, each: 1 },
      { mark: '柱1', code: 'none', A: 2000, each: 1 },
    ];
    const lines = absOf(marks).trim().split('\r\n');
    expect(lines.map((line) => [line.slice(0, 4), /@v@C\d\d@$/.test(line)])).toEqual([
      ['BFWE', true],
      ['BF3D', true],
      ['BF2D', true],
    ]);
    expect(bvbsGaps(piecesIn(scheduleOf(marks))).join(' ')).toMatch(
      /H1 \(helix\); C1 \(chair\); 柱1 \(no shape\).*柱1 to _1/,
    );
    expect(importSchedule(absOf(marks)).marks.map(({ whole }) => whole.spec.shape.code)).toEqual([
      'none',
      'none',
      'none',
    ]);
    expect(bvbsGaps(piecesIn(scheduleOf([{ A: 900, each: 1 }])))).toEqual([]);
  });
});

it('reads another program’s BVBS, and says what it leaves out', () => {
  const good = signed('BF2D@Hj8@rSüd@p7@n30@l2150@e0,849@d8@gS@s32@v@Gl150@w90@l2000@w0@');
  const lines = [
    good,
    signed('BF2D@Hj8@r1@p8@l2600@n4@e4.1@d16@gS@s64@v@Gl400@w5.7@l200@w-5.7@l2000@w0@'),
    good.replace('n30', 'n31'),
    'BFMA@Hj8@r1@p1@l6000@n8@e74.3@mQ335A@b2300@v@C76@',
    good.slice(0, 40),
  ];
  const read = importSchedule(Buffer.from(lines.join('\n'), 'latin1'));
  expect(read.marks.map(({ name, whole }) => [name, whole.count, whole.spec.shape.code, mm(whole.stated)])).toEqual([
    ['7', 30, '11', 2150],
    ['8', 4, '26', 2600],
  ]);
  expect(read.reasons).toEqual({
    3: 'Its checksum is wrong, so it may be damaged',
    4: 'A mesh, not a bar',
    5: 'It has no checksum, so it may be cut short',
  });
});

/** A bar end to end, with each hook as a leg of tail + r + d, and its turns in the hand of the first. */
function walk({ spec, cut: { path, gauge } }) {
  const [start, end] = path.hooks.map((hook) => hook && { ...hook, leg: hook.tail + hook.radius + gauge.d });
  const curled = (hook, beside) => (hook ? [hook.turn * Math.sign(beside?.turn ?? 1)] : []);
  const turns = [
    ...curled(start, path.bends[0]),
    ...path.bends.map(({ turn }) => turn),
    ...curled(end, path.bends.at(-1)),
  ];
  const body = spec.shape.form === 'bent' ? path.legs.map(({ length }) => length) : Object.values(spec.sizes);
  return {
    legs: [start?.leg, ...body, end?.leg].filter(Boolean).map(mm),
    turns: turns.map((turn) => turn * Math.sign(turns[0])),
  };
}

const expectNear = (got, wanted, within) => {
  expect(got).toHaveLength(wanted.length);
  wanted.forEach((value, at) => expect(Math.abs(got[at] - value)).toBeLessThanOrEqual(within));
};

const hook = fc.constantFrom(0, 0, 90, 135, 180);

const barsOfShape = (shape) =>
  fc
    .record({
      size: fc.constantFrom('8 mm', '10 mm', '12 mm', '16 mm', '20 mm', '25 mm', '#3', '#5', '#8'),
      method: fc.constantFrom('site', 'exact', 'bs8666'),
      scale: fc.integer({ min: 90, max: 170 }),
      hooks: fc.tuple(hook, hook),
      allowance: fc.constantFrom('', '', 17),
      bentAs: fc.constantFrom('bar', 'bar', 'link'),
      usualHook: fc.boolean(),
      turns: fc.array(fc.tuple(fc.integer({ min: 5, max: 170 }), fc.constantFrom('left', 'right')), {
        minLength: 3,
        maxLength: 3,
      }),
    })
    .map(({ size, method, scale, hooks, allowance, bentAs, usualHook, turns }) => {
      const texts = {
        code: shape.code,
        size,
        each: 3,
        bentAs,
        hookStart: hooks[0],
        hookEnd: hooks[1],
        allowance,
        allowanceEnd: allowance,
      };
      for (const [letter, length] of Object.entries(shape.sample)) texts[letter] = Math.round((length * scale) / 100);
      if (shape.form === 'helix') texts.C = 3;
      if (shape.link && shape.legs[0] && usualHook) delete texts[shape.legs[0]];
      if (shape.code === '99')
        turns.forEach(([turn, hand], at) =>
          Object.assign(texts, { legs: 4, [`turn${at + 1}`]: turn, [`hand${at + 1}`]: hand }),
        );
      return { texts, settings: { method, stock: 30 } };
    })
    .filter(({ texts, settings }) => markOf(texts, settings).whole);

it.each(FLAT.map((shape) => [shape.code, shape]))(
  'shape %s keeps its legs, turns and cut length through BVBS',
  (_, shape) =>
    fc.assert(
      fc.property(barsOfShape(shape), ({ texts, settings }) => {
        const sent = markOf(texts, settings).whole;
        const [{ whole: back }] = importSchedule(absOf([texts], settings), { job: scheduleOf([], settings) }).marks;
        expect([back.size.id, back.count, back.spec.shape.form]).toEqual([texts.size, 3, shape.form]);
        expectNear(walk(back).legs, walk(sent).legs, 1);
        expectNear(walk(back).turns, walk(sent).turns, 0.06);
        // Two bars of one outline are told apart by their weight, which the file gives to the gram.
        expectNear([mm(back.cutLength)], [mm(sent.cutLength)], 1 + 1 / sent.size.kgPerM);
      }),
      { seed: 8666, numRuns: 20 },
    ),
);

describe('the app’s own spreadsheets come back whole', () => {
  const facts = ({ mark, note, size, members, each, spec, spaced, stated, cutLength }, near) => ({
    ...{ mark, note, size: size.id, members, each, code: spec.shape.code, turns: spec.shape.turns },
    lengths: [cutLength, stated ?? 0, spaced?.span ?? 0, ...Object.values(spec.sizes)].map((length) => near(length)),
    ends: [spec.hooks, spec.asLink],
  });

  it.each([
    ['xlsx', FRESH_BASIS, { method: 'site', step: '5 mm', stock: '18 m' }, 18],
    ['xls', IMPERIAL, { method: 'exact', stock: '60 ft' }, 18.288],
  ])('%s', (format, basis, own, stock) => {
    const settings = { ...own, reference: 'S-1', steelGrade: 'B500B' };
    const every = SHAPE_CODES.flatMap((shape, at) => fc.sample(barsOfShape(shape), { seed: at, numRuns: 2 }));
    const inMm = (texts) =>
      Object.fromEntries(
        Object.entries(texts).map(([key, text]) => [
          key,
          /^[A-R]$/.test(key) && !(key === 'C' && texts.code === '77') ? `${text} mm` : text,
        ]),
      );
    const marks = [
      ...every
        .map(({ texts }, at) => ({ ...inMm(texts), member: `Beam ${at % 3}` }))
        .filter((texts) => markOf(texts, settings).whole),
      { member: 'Slab', code: 'none', A: '2.5 m', each: 2, members: 4, note: 'Dowels. Epoxy' },
      {
        member: 'Slab',
        size: 'D13',
        A: '15 m',
        countBy: 'spacing',
        span: '2.05 m',
        spacing: '150 mm',
        stated: '15.2 m',
      },
      { A: '20 m', each: 1, overStock: 'whole' },
    ].map((texts) => ({ size: '12 mm', ...texts }));
    const job = scheduleOf(marks, settings);
    const read = importSchedule(fileOf(format, scheduleWorkbook(steelPrint(job, basis, HEADING))).content, { basis });
    expect(piecesIn(read.job, basis).map((bar) => facts(bar, Number))).toEqual(
      piecesIn(job, basis).map((bar) => facts(bar, (length) => expect.closeTo(length, 4))),
    );
    expect(read.schedule.members.map(({ name }) => name)).toEqual(['Beam 0', 'Beam 1', 'Beam 2', 'Slab', '']);
    expect(read.schedule.rules).toMatchObject({
      method: own.method,
      stock: expect.closeTo(stock, 6),
      grade: 'B500B',
      texts: { reference: 'S-1' },
    });
  });

  describe('across unit systems', () => {
    const sheetOf = (job, basis, system, format = 'xlsx') =>
      fileOf(format, scheduleWorkbook(steelPrint(switchJob(job, basis, system), basis, HEADING))).content;

    it('an L bar of exactly stock length is not lapped', () => {
      const job = scheduleOf([{ code: '11', size: '16 mm', A: '11632 mm', B: '400 mm', each: 20 }]);
      const { marks, schedule } = importSchedule(sheetOf(job, FRESH_BASIS, 'imperial'));
      expect(marks[0].bars.map(({ count, cutLength }) => [count, mm(cutLength)])).toEqual([[20, 12_000]]);
      expect(schedule.totals.netKg).toBeCloseTo(20 * 12 * 1.58, 6);
    });

    const STOCKS = { '6 m': 6000, '12 m': 12_000, '20 ft': 6096, '40 ft': 12_192 };
    const bar = fc.record({
      code: fc.constantFrom('none', '00', '11', '21'),
      d: fc.constantFrom(10, 12, 16),
      // 140 is the shortest end leg of a 16 mm bar.
      end: fc.oneof(fc.constant(140), fc.integer({ min: 140, max: 900 })),
      stocks: fc.integer({ min: 1, max: 3 }),
      // The bar takes so many stock bars exactly, or falls short of that.
      short: fc.oneof(
        fc.constant(0),
        fc.integer({ min: 0, max: 80 }).map((steps) => 25 * steps),
        fc.integer({ min: 0, max: 2000 }),
      ),
      each: fc.integer({ min: 1, max: 9 }),
    });
    const system = fc.constantFrom('metric', 'imperial');
    const trips = fc.record({
      bars: fc.array(bar, { minLength: 1, maxLength: 6 }),
      stock: fc.constantFrom(...Object.keys(STOCKS)),
      cutting: fc.constantFrom({ method: 'site' }, { method: 'site', step: '5 mm' }, { method: 'bs8666' }),
      format: fc.constantFrom('xlsx', 'xls'),
      from: system,
      to: system,
    });

    /** A right angle deducts 2d by the site rule and, where r is 2d, by BS 8666. A lap is 40d. */
    function barOf({ code, d, end, stocks, short, each }, stock) {
      const run = stocks * stock - (stocks - 1) * 40 * d - short;
      const legs = { 11: { A: run - end + 2 * d, B: end }, 21: { A: end, B: run - 2 * end + 4 * d, C: end } };
      const sizes = Object.entries(legs[code] ?? { A: run }).map(([letter, size]) => [letter, `${size} mm`]);
      return { run, texts: { code, size: `${d} mm`, each, ...Object.fromEntries(sizes) } };
    }

    it('every piece comes back as one piece of its length, with its flags and a cutting plan', () => {
      const met = { exact: 0, lapped: 0 };
      const check = ({ bars, stock, cutting, format, from, to }) => {
        const made = bars.map((one) => barOf(one, STOCKS[stock]));
        const typed = scheduleOf(
          made.map(({ texts }) => texts),
          { ...cutting, stock },
        );
        const basis = { ...FRESH_BASIS, unitSystem: to };
        const sent = piecesIn(switchJob(typed, FRESH_BASIS, from));
        const read = importSchedule(sheetOf(typed, FRESH_BASIS, from, format), { basis });
        const back = piecesIn(read.job, basis);
        const brief = ({ mark, count, spec, flags }) => [mark, count, spec.shape.code, flags.length];
        expect(back.map(brief)).toEqual(sent.map(brief));
        expectNear(
          back.map(({ cutLength }) => mm(cutLength)),
          sent.map(({ cutLength }) => mm(cutLength)),
          0.01,
        );
        expect(planCutting(read.job, basis).ok).toBe(true);

        made.forEach(({ run, texts }, at) => {
          const step = texts.code === 'none' ? 1 : cutting.method === 'bs8666' ? 25 : cutting.step ? 5 : 1;
          const length = Math.ceil(run / step) * step;
          if (length > STOCKS[stock]) return void met.lapped++;
          if (length === STOCKS[stock] && from !== to) met.exact++;
          const { cutLength, count } = back.find(({ mark }) => mark === `0${at + 1}`);
          expect([mm(cutLength), count]).toEqual([length, texts.each]);
        });
      };
      fc.assert(fc.property(trips, check), { seed: 12, numRuns: 200 });
      expect(met.exact).toBeGreaterThan(15);
      expect(met.lapped).toBeGreaterThan(200);
    });
  });

  it('release 1.1.0’s, with the lengths that it gave', () => {
    const metric = importSchedule(readFileSync('tests/fixtures/schedule-v1.xlsx'));
    expect(metric.marks.map(({ whole }) => [whole.spec.shape.code, whole.count, mm(whole.cutLength)])).toEqual([
      ['00', 8, 4490],
      ['52', 56, 1320],
      ['11', 6, 2420],
      ['52', 20, 1660],
      ['77', 1, 15530],
      ['99', 6, 1980],
      ['51', 12, 1220],
      ['12', 5, 1995],
    ]);
    expect(metric.schedule.totals.netKg).toBeCloseTo(176.875, 3);
    expect(metric.marks.map(({ whole }) => whole.note).filter(Boolean)).toEqual(['Bottom. Full length']);
    expect(metric.schedule.members.map(({ name }) => name)).toEqual(['Beam B1', 'Pier', '']);
    const us = importSchedule(readFileSync('tests/fixtures/schedule-v1-us.xls'));
    expect(us.marks.map(({ whole }) => [whole.size.id, +mm(whole.cutLength).toFixed(1)])).toEqual([
      ['#5', 4238.6],
      ['#3', 1392.8],
    ]);
  });
});
