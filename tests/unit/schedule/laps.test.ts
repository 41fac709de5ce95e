import { describe, expect, it } from '@jest/globals';
import fc from 'fast-check';
import { FRESH_BASIS } from '@/calculators/basis';
import { planCutting } from '@/calculators/cutting/plan';
import { changeMark } from '@/calculators/schedule/editMarks';
import { setSteelEntry } from '@/calculators/schedule/rules';
import { SHAPE_CODES } from '@/data/shapeCodes';
import { IMPERIAL, markOf, marksIn, mm, piecesIn, rulesOf, scheduleOf } from './typing';

const inches = (metres) => Math.round((metres / 0.0254) * 1e4) / 1e4;

const longMark = (texts, settings?, basis?) => markOf({ mark: '07', size: '16 mm', ...texts }, settings, basis);

/** A mark's pieces, or why it has none. */
function split(...given: Parameters<typeof longMark>) {
  const { bars, unlapped } = longMark(...given);
  return unlapped ?? bars;
}

const shapes = (bars) => bars.map(({ spec, count, cutLength }) => [spec.shape.code, count, mm(cutLength)]);

describe('laps follow the whole bar', () => {
  const job = scheduleOf([{ size: '12 mm', A: '20 m', each: 1 }]);
  const place = { memberId: job.members[0].id, markId: job.members[0].marks[0].id };
  const set = (now, key, text) => setSteelEntry(now, key, { text });
  const lengths = (now) => piecesIn(now).map(({ mark, count, cutLength }) => [mark, count, mm(cutLength)]);

  it('through a new lap and a new size', () => {
    expect(piecesIn(job)[0].piece).toBe('Piece 1 of 2, lap 480 mm');
    const thicker = changeMark(set(job, 'lap', '57'), FRESH_BASIS, place, (now) => ({
      ...now,
      size: { text: '25 mm' },
    }));
    expect(piecesIn(thicker)[1].piece).toBe('Piece 2 of 2, lap 1,425 mm');
    expect(lengths(thicker)).toEqual([
      ['01a', 1, 12_000],
      ['01b', 1, 8000 + 1425],
    ]);
  });

  it('through a new stock and a new method, and back', () => {
    const short = set(job, 'stock', '6');
    expect(lengths(short)).toEqual([
      ['01a', 3, 6000],
      ['01b', 1, 20_000 + 3 * 480 - 18_000],
    ]);
    expect(lengths(set(short, 'method', 'bs8666'))[1]).toEqual(['01b', 1, 3450]);
    expect(lengths(set(short, 'stock', '20'))).toEqual([['01', 1, 20_000]]);
  });

  it('unless it has a lap of its own, or is kept whole', () => {
    expect(shapes(split({ A: '20 m', lap: 50 }))[1]).toEqual(['00', 1, 8000 + 800]);
    expect(shapes(split({ A: '20 m', overStock: 'whole' }))).toEqual([['00', 1, 20_000]]);
  });

  it('and a piece’s name cannot be given to another mark', () => {
    const clash = scheduleOf([
      { mark: '1', A: '9 m', each: 1 },
      { mark: '1a', A: '2 m', each: 1 },
    ]);
    expect(marksIn(set(clash, 'stock', '6')).map(({ problem }) => problem)).toEqual([
      undefined,
      'Another bar has this mark',
    ]);
  });
});

describe('a bar is as long as it is shown', () => {
  const [L, LINK] = [
    { code: '11', B: '400 mm' },
    { code: '52', A: '2000 mm' },
  ];

  it.each([
    // 11,632 + 400 − 2 × 16 is 12,000.
    [{ ...L, A: '11632.4 mm' }, '12 m', FRESH_BASIS, 1],
    [{ ...L, A: '11632.5 mm' }, '12 m', FRESH_BASIS, 2],
    [{ A: '12000.4 mm', overStock: 'whole' }, '12 m', FRESH_BASIS, 1],
    // 2 × (2,000 + 3,840) − 3 × 2 × 16 + 2 × 13 × 16 is 12,000.
    [{ ...LINK, B: '3840.2 mm' }, '12 m', FRESH_BASIS, 1],
    [{ A: '480.03 in' }, '40 ft', IMPERIAL, 1],
    [{ A: '480.04 in' }, '40 ft', IMPERIAL, 2],
    // 6 m is 236.22047 in, which is shown as 236 1/4.
    [{ A: '236.2205 in' }, '6 m', IMPERIAL, 1],
    [{ A: '236.25 in' }, '6 m', IMPERIAL, 2],
    // Two stock bars less a lap: 24,000 − 640 mm, and 960 − 25 in.
    [{ A: '23360.4 mm' }, '12 m', FRESH_BASIS, 2],
    [{ A: '23360.5 mm' }, '12 m', FRESH_BASIS, 3],
    [{ size: '#5', A: '935.03 in' }, '40 ft', IMPERIAL, 2],
    [{ size: '#5', A: '935.04 in' }, '40 ft', IMPERIAL, 3],
    // A turn is √((π × 984)² + 100²) = 3,093 mm. A piece takes 3.87 and a lap 0.21, which leaves 3.879: 11,998 mm.
    [{ code: '77', A: 1000, B: 100, C: 7.539 }, '12 m', FRESH_BASIS, 2],
  ])('%j from %s stock (case %#)', (texts, stock, basis, pieces) => {
    const job = scheduleOf([{ size: '16 mm', each: 1, ...texts }], { stock });
    const [{ bars, flags }] = marksIn(job, basis);
    expect([bars.reduce((sum, { count }) => sum + count, 0), flags]).toEqual([pieces, []]);
    expect(planCutting(job, basis).value.bars).toBe(pieces);
  });
});

describe('splitting a bar longer than stock', () => {
  it('takes 3 pieces for 24 m, and states the lap', () => {
    const bars = split({ A: '24 m', each: 5, members: 2, note: 'Top' });
    expect(
      bars.map(({ mark, each, count, note, piece, cutLength }) => [mark, each, count, note, piece, mm(cutLength)]),
    ).toEqual([
      ['07a', 10, 20, 'Top', 'Pieces 1–2 of 3, lap 640 mm', 12_000],
      ['07b', 5, 10, 'Top', 'Piece 3 of 3, lap 640 mm', 2 * 640],
    ]);
  });

  it('counts hooks toward the length, and leaves no piece that is all lap', () => {
    expect(shapes(split({ A: 11_700, hookStart: 90, hookEnd: 180 }))).toEqual([
      ['00', 1, 208 + 11_700 - 640],
      ['00', 1, 2 * 640 + 144],
    ]);
  });

  it('keeps a U bar’s legs on its two ends', () => {
    const bars = split({ code: '21', A: 300, B: 15_000, C: 500 });
    expect(bars.map(({ spec }) => [spec.shape.code, mm(spec.sizes.A), mm(spec.sizes.B)])).toEqual([
      ['11', 300, 12_000 - 300 + 32],
      ['11', 15_000 - 11_732 + 640, 500],
    ]);
  });

  it('names a piece with opposite right angles a Z, not a crank', () => {
    expect(split({ code: '23', A: 15_000, B: 400, C: 500 }).map(({ spec }) => spec.shape.code)).toEqual(['00', '23']);
  });

  it('makes two cranks of a double crank', () => {
    const bars = split({ code: '46', A: 2000, B: 283, C: 14_000, D: 200, E: 1500 });
    expect(bars.map(({ spec }) => [spec.shape.code, mm(spec.sizes.B), mm(spec.sizes.D)])).toEqual([
      ['26', 283, 200],
      ['26', 283, 200],
    ]);
  });

  it('allows for the rounding step, the schedule’s lap and its stock', () => {
    // 20 ft is 6096, of which 50 mm steps can use 6050.
    expect(shapes(split({ A: 9000 }, { stock: '20 ft', step: '50 mm', lap: 50 }))).toEqual([
      ['00', 1, 6050],
      ['00', 1, 9000 + 800 - 6050],
    ]);
  });

  it('works in feet and inches', () => {
    const bars = split({ size: '#5', A: `50' 6 1/2"` }, {}, IMPERIAL);
    expect(bars.map(({ cutLength }) => inches(cutLength))).toEqual([480, 606.5 + 25 - 480]);
  });

  it('makes equal arcs of a ring, with a lap at every joint', () => {
    // π × (8000 − 16) = 25083, in 3 arcs of 8361 and a lap.
    expect(shapes(split({ code: '75', A: 8000, B: 500 }))).toEqual([['67', 3, 8361 + 640]]);
  });

  it('laps a length that has no shape, and leaves it without one', () =>
    expect(shapes(split({ code: 'none', A: '20 m' }))).toEqual([
      ['none', 1, 12_000],
      ['none', 1, 8640],
    ]));

  it('keeps a count by spacing', () => {
    const bars = split({ A: '40 m', countBy: 'spacing', span: 400, spacing: 100 });
    expect(bars.map(({ each }) => each)).toEqual([3 * 4001, 4001]);
  });

  it.each([
    [{ code: '52', A: 3000, B: 4000 }, {}, /not lapped. Shape 52 \(Stirrup\) is bent from one piece/],
    [{ code: '98', A: 9000, B: 2000, C: 300, D: 300 }, {}, /Shape 98/],
    [{ A: '30 m' }, { stock: 1 }, /lap of 640 mm is more than half a stock bar/],
    [{ code: '41', A: 600, B: 600, C: 600, D: 600, E: 600 }, { stock: 2 }, /No straight leg/],
    [{ A: '90000 m' }, {}, /too many pieces/],
  ])('refuses %j with %j', (texts, settings, message) => expect(split(texts, settings)).toMatch(message));
});

describe('for any open shape, method, step and stock', () => {
  const OPEN = SHAPE_CODES.filter(({ form, link, code }) => form === 'bent' && !link && code !== '98');
  const hook = fc.constantFrom(0, 90, 135, 180);
  const cases = fc.record({
    shape: fc.constantFrom(...OPEN),
    extra: fc.array(fc.oneof(fc.constant(0), fc.integer({ min: 0, max: 30_000 })), { minLength: 7, maxLength: 7 }),
    bar: fc.record({ size: fc.constantFrom('10 mm', '16 mm', '25 mm', '#5', '#9'), hookStart: hook, hookEnd: hook }),
    settings: fc.record({
      method: fc.constantFrom('site', 'exact', 'bs8666'),
      step: fc.constantFrom('None', '10 mm', '50 mm', '1"'),
      stock: fc.constantFrom('6 m', '12 m', '20 ft', '60 ft', `30' 1"`),
      lap: fc.constantFrom(40, 57),
    }),
    basis: fc.constantFrom(FRESH_BASIS, IMPERIAL, { ...FRESH_BASIS, decimalMark: ',' }),
  });
  const sum = (values) => values.reduce((total, value) => total + value, 0);
  const turns = (bars) => bars.flatMap(({ cut }) => cut.path.bends.map(({ turn }) => Math.abs(turn)));

  it('the pieces fit the stock, and lap back into the same bar', () => {
    let tried = 0;
    const check = ({ shape, extra, bar, settings, basis }) => {
      const sizes = { ...shape.sample };
      [...new Set(shape.legs)].forEach((letter, at) => (sizes[letter] += extra[at]));
      const legs = Object.fromEntries(Object.entries(sizes).map(([letter, size]) => [letter, `${size} mm`]));
      const texts = { ...bar, ...legs, code: shape.code, legs: 4, turn1: 60, turn2: 100, hand2: 'right', turn3: 70 };
      const rules = rulesOf(settings, basis);
      const { whole } = longMark(texts, settings, basis);
      const halfGrain = basis === IMPERIAL ? 25.4 / 32 : 0.5;
      if (!whole || mm(whole.cutLength) < mm(rules.stock) + halfGrain) return;
      const marks = split(texts, settings, basis);
      if (typeof marks === 'string') return void expect(marks).toMatch(/No straight leg/);
      tried++;

      const pieces = marks.flatMap((mark) => Array(mark.each).fill(mark));
      const joints = pieces.length - 1;
      for (const { cutLength } of pieces) expect(mm(cutLength)).toBeLessThan(mm(rules.stock) + halfGrain);
      const inner = Array(2 * joints).fill(0);
      expect(pieces.flatMap(({ spec }) => spec.hooks)).toEqual([bar.hookStart, ...inner, bar.hookEnd]);
      expect(turns(pieces)).toHaveLength(turns([whole]).length);
      turns(pieces).forEach((turn, at) => expect(turn).toBeCloseTo(turns([whole])[at], 0));

      const lap = (sum(pieces.map(({ cut }) => cut.legs)) - whole.cut.legs) / joints;
      const over = mm(lap - settings.lap * whole.size.diameter);
      expect(over >= 0 && over < 1.6).toBe(true);
      // BS 8666 deducts nothing for a named shape's sloped bends, though it does in code 99.
      const slack = settings.method === 'bs8666' ? 4 * whole.size.diameter : 0.001;
      const steel = sum(pieces.map(({ cut }) => cut.unrounded));
      expect(Math.abs(steel - whole.cut.unrounded - joints * lap)).toBeLessThan(slack);
    };
    fc.assert(fc.property(cases, check), { seed: 11, numRuns: 1200 });
    expect(tried).toBeGreaterThan(500);
  });

  it('a straight run takes ceil((run − lap) ÷ (stock − lap)) pieces', () => {
    const check = (run, stock) => {
      const bars = split({ A: run }, { stock: `${stock} mm` });
      const pieces = Math.ceil((run - 640) / (stock - 640));
      expect(sum(bars.map(({ count }) => count))).toBe(pieces);
      expect(mm(sum(bars.map(({ totalLength }) => totalLength)))).toBe(run + (pieces - 1) * 640);
    };
    const runs = fc.oneof(fc.integer({ min: 12_001, max: 200_000 }), fc.constantFrom(12_001, 23_360, 23_361));
    fc.assert(fc.property(runs, fc.constantFrom(6000, 12_000), check), { seed: 3, numRuns: 200 });
  });
});
