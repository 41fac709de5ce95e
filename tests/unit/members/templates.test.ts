import { describe, expect, it } from '@jest/globals';
import fc from 'fast-check';
import { FRESH_BASIS } from '@/calculators/basis';
import { TEMPLATES } from '@/calculators/members/templates';
import { TEMPLATE_KEYS } from '@/calculators/members/types';
import { appendMarks } from '@/calculators/schedule/edit';
import { readSchedule } from '@/calculators/schedule/readSchedule';
import { layOut } from '@/functions/drawing/layout';
import { IMPERIAL, inches, mm, run, typed } from './support';

// By the site rule, a metric bar up to 16 mm gains 13d for a 90° hook or a link's 135° hook, and 9d for a 180° hook.
// It loses 2d at a 90° bend and 1d at a 45° bend.

/** Each mark as [shape code, size, bars in all, cut length]. */
const marksOf = ({ member, problem }, unit = mm) =>
  problem ?? member.marks.map(({ bar }) => [bar.code, bar.size.id, bar.count, unit(bar.cutLength)]);

describe('a beam', () => {
  const BEAM = { length: 4, width: 230, depth: 450 };

  it('of 230 × 450 with 3 bars of 16 and stirrups of 8 at 150', () => {
    const beam = run('beam', { ...BEAM, count: 2 });
    // Between covers of 25: 3950 long, 180 × 400. 3950 ÷ 150 = 26.3, so 27 spaces.
    expect(marksOf(beam)).toEqual([
      ['00', '16 mm', 2 * 3, 3950 + 2 * 13 * 16],
      ['00', '12 mm', 2 * 2, 3950 + 2 * 13 * 12],
      ['52', '8 mm', 2 * 28, 2 * (180 + 400) - 3 * 2 * 8 + 2 * 13 * 8],
    ]);
    expect(beam.member.kg).toBeCloseTo(6 * 4.366 * 1.58 + 4 * 4.262 * 0.888 + 56 * 1.32 * 0.395, 6);
  });

  it('with bent legs, a second layer and closer end zones', () => {
    const extras = { ends: 'bent', leg: 300, secondCount: 2, zones: 'closer', endZone: 900, endSpacing: 100 };
    // 9 spaces in each end zone; 3950 − 1800 = 2150 between them takes 15.
    expect(marksOf(run('beam', { ...BEAM, ...extras }))).toEqual([
      ['21', '16 mm', 3, 300 + 3950 + 300 - 4 * 16],
      ['21', '16 mm', 2, 300 + 3950 + 300 - 4 * 16],
      ['21', '12 mm', 2, 300 + 3950 + 300 - 4 * 12],
      ['52', '8 mm', 9 + 15 + 9 + 1, 1320],
    ]);
  });

  it('whose end zones meet has the close spacing throughout', () => {
    const lintel = run('beam', { ...BEAM, length: 1.25, zones: 'closer', endZone: 600, endSpacing: 100 });
    expect(marksOf(lintel).at(-1)[2]).toBe(1200 / 100 + 1);
  });

  it('longer than stock is lapped, with one hook on each end piece', () => {
    const beam = run('beam', { ...BEAM, length: 15 });
    expect(marksOf(beam).slice(0, 4)).toEqual([
      ['00', '16 mm', 3, 12_000],
      ['00', '16 mm', 3, 14_950 + 2 * 208 + 640 - 12_000],
      ['00', '12 mm', 2, 12_000],
      ['00', '12 mm', 2, 14_950 + 2 * 156 + 480 - 12_000],
    ]);
    expect(beam.member.marks.slice(0, 2).map(({ bar }) => [bar.note, ...bar.spec.hooks])).toEqual([
      ['Piece 1 of 2, lap 640 mm. Bottom', 90, 0],
      ['Piece 2 of 2, lap 640 mm. Bottom', 0, 90],
    ]);
  });

  it('warns of hooks that stand taller than it', () => {
    // A 90° hook stands r + d + 12d: 240 for 16 mm and 180 for 12 mm, in 230 − 50.
    const [bottom, top] = run('beam', { ...BEAM, depth: 230 }).member.marks;
    expect(bottom.warnings).toEqual([expect.stringContaining('stand 240 mm, with 180 mm between the covers')]);
    expect(top.warnings).toEqual([]);
  });

  it('in feet and inches', () => {
    const beam = run('beam', { length: `20' 6"`, width: 12, depth: 20, ends: 'straight' }, {}, IMPERIAL);
    // 243 in between covers of 1 1/2; 243 ÷ 8 = 30.4. A #3 stirrup's hook: 135° × 2.5d − 3d + 3 in = 10.9d, so 11d.
    expect(marksOf(beam, inches)).toEqual([
      ['00', '#5', 3, 243],
      ['00', '#4', 2, 243],
      ['52', '#3', 32, 2 * (9 + 17) + (22 - 6) * 0.375],
    ]);
    expect(beam.member.marks[0].entries.A.text).toBe(`20' 3"`);
  });
});

describe('a slab', () => {
  const SLAB = { length: 4, width: 3, thickness: 150 };

  it('has bars both ways', () => {
    // 2960 ÷ 150 = 19.7; 3960 ÷ 200 = 19.8.
    expect(marksOf(run('slab', { ...SLAB, crossSize: '12 mm', crossSpacing: 200, ends: 'hook180' }))).toEqual([
      ['00', '10 mm', 21, 3960 + 2 * 9 * 10],
      ['00', '12 mm', 21, 2960 + 2 * 9 * 12],
    ]);
  });

  it('cranks every second bar, the upper layer by less', () => {
    const [long, longCranked, cross, crossCranked] = marksOf(run('slab', { ...SLAB, cranks: 'both' }));
    expect([long, cross]).toEqual([
      ['00', '10 mm', 11, 3960],
      ['00', '10 mm', 14, 2960],
    ]);
    // The short span rises 150 − 40 − 10 = 100 and the long one 90. Each crank adds 0.414 of its rise,
    // less the part of a millimetre by which its slope is rounded down.
    expect([longCranked.slice(0, 3), crossCranked.slice(0, 3)]).toEqual([
      ['46', '10 mm', 10],
      ['46', '10 mm', 14],
    ]);
    expect(Math.abs(longCranked[3] - (3960 + 2 * 0.414 * 90 - 4 * 10))).toBeLessThan(2);
    expect(Math.abs(crossCranked[3] - (2960 + 2 * 0.414 * 100 - 4 * 10))).toBeLessThan(2);
  });

  it('counts an exact number of spaces once: 2.1 m at 150 is 15 bars', () => {
    expect(marksOf(run('slab', { ...SLAB, width: 2.14 }))[0][2]).toBe(15);
  });
});

describe('a footing', () => {
  it('isolated, with both layers bent up to the top cover', () => {
    // 1400 ÷ 150 = 9.3; 1700 ÷ 150 = 11.3. The lower legs are 350, and the upper ones 12 less.
    expect(marksOf(run('footing', { length: 1.8, width: 1.5, depth: 450, count: 4 }))).toEqual([
      ['21', '12 mm', 4 * 11, 350 + 1700 + 350 - 4 * 12],
      ['21', '12 mm', 4 * 13, 338 + 1400 + 338 - 4 * 12],
    ]);
  });

  it('a strip of 40 m, whose three whole stock bars share a mark', () => {
    // (39900 − 480) ÷ (12000 − 480) = 3.4, so 4 pieces. 39900 ÷ 200 = 199.5.
    expect(marksOf(run('stripFooting', { length: 40, width: 600, depth: 300 }))).toEqual([
      ['00', '12 mm', 3 * 3, 12_000],
      ['00', '12 mm', 3, 39_900 + 3 * 480 - 3 * 12_000],
      ['00', '10 mm', 201, 500],
    ]);
  });

  it('a strip of 89 ft from 20 ft stock, with no cross bars', () => {
    const strip = run('stripFooting', { length: 89, width: 16, depth: 8, ends: 'none' }, { stock: 20 }, IMPERIAL);
    // 1062 in between covers, lapped by 20: (1062 − 20) ÷ (240 − 20) = 4.7.
    expect(marksOf(strip, inches)).toEqual([
      ['00', '#4', 2 * 4, 240],
      ['00', '#4', 2, 1062 + 4 * 20 - 4 * 240],
    ]);
  });
});

describe('a column', () => {
  it('with ties, a foot in the footing and a lap above', () => {
    const column = run('column', { width: 300, depth: 450, height: 3, mainCount: 6, below: 400, foot: 300 });
    // Ties of 220 × 370; 2920 ÷ 150 = 19.5.
    expect(marksOf(column)).toEqual([
      ['11', '16 mm', 6, 300 + (400 + 3000 + 40 * 16) - 2 * 16],
      ['52', '8 mm', 21, 2 * (220 + 370) - 6 * 8 + 26 * 8],
    ]);
  });

  it('round, with rings', () => {
    const [main, rings] = marksOf(run('roundColumn', { diameter: 400, height: 3, top: 'stop' }));
    expect(main).toEqual(['00', '16 mm', 6, 2960]);
    expect(rings.slice(0, 3)).toEqual(['75', '8 mm', 21]);
    expect(rings[3]).toBeCloseTo(Math.PI * (320 - 8) + 40 * 8, 0);
  });

  it('round, with a helix in lapped lengths', () => {
    const helix = marksOf(run('roundColumn', { diameter: 400, height: 3, hoops: 'helix' })).slice(1);
    // 2920 ÷ 75 = 38.9, so 39 turns and 3 more. A turn is 983 long: 12.2 to a stock bar, and a lap of 320 is 0.33.
    const turn = Math.hypot(Math.PI * 312, 75);
    expect(helix.map(([code, , count]) => [code, count])).toEqual([
      ['77', 3],
      ['77', 1],
    ]);
    expect(helix[0][3]).toBeCloseTo(12.2 * turn, 0);
    expect(helix[1][3]).toBeCloseTo((42 + 3 * 0.33 - 3 * 12.2) * turn, 0);
  });
});

describe('what cannot be built is an error on its field', () => {
  const SIZES = { length: 4, width: '300 mm', depth: 450, height: 3, diameter: 300, thickness: 150 };

  it.each([
    // (230 − 50 − 16 − 5 × 16) ÷ 4 = 21
    ['beam', { width: 230, bottomCount: 5 }, 'bottomCount', /gap is 21 mm and the minimum is 25 mm.*room for 4 bars/],
    ['beam', { topCount: 1 }, 'topCount', /at least 2/],
    // 50 + 16 + 16 + 25 + 12
    ['beam', { depth: 110 }, 'depth', /at least 119 mm/],
    ['beam', { linkSpacing: 30 }, 'linkSpacing', /at least 33 mm/],
    ['beam', { zones: 'closer', endSpacing: 200 }, 'endSpacing', /at most the stirrup spacing/],
    ['beam', { length: '40 mm' }, 'length', /do not fit/],
    ['beam', { length: 4000 }, 'linkSize', /at most 10,000 bars/],
    ['slab', { thickness: 55 }, 'thickness', /at least 60 mm/],
    ['slab', { longSpacing: 30 }, 'longSpacing', /do not fit/],
    ['slab', { width: 3, thickness: 65, cranks: 'cross' }, 'thickness', /too thin to crank/],
    ['slab', { width: 3, cranks: 'cross', crankAt: 1.5 }, 'crankAt', /would meet/],
    ['footing', { depth: 130 }, 'ends', /must be at least/],
    ['stripFooting', { longCount: 8 }, 'longCount', /room for 6 bars/],
    ['column', { mainCount: 5 }, 'mainCount', /even number/],
    // Inside the ties, 204 holds 5 bars and 354 holds 9: 2 × (5 + 9) − 4.
    ['column', { mainCount: 26 }, 'mainCount', /room for 24 bars/],
    // A circle of 188 with chords of 41: π ÷ asin(41 ÷ 188) = 14.3.
    ['roundColumn', { mainCount: 15 }, 'mainCount', /room for 14 bars/],
    ['roundColumn', { hoops: 'helix', pitch: 20 }, 'pitch', /do not fit/],
  ])('%s %j', (template, texts, field, message) => {
    const { member, isError, reading } = run(template, { ...SIZES, ...texts });
    expect([member, isError]).toEqual([undefined, true]);
    expect(reading.fields[field].error).toMatch(message);
  });

  it('and the most bars that it names do fit', () => {
    expect(run('column', { ...SIZES, mainCount: 24 }).problem).toBeUndefined();
    expect(run('roundColumn', { ...SIZES, mainCount: 14 }).problem).toBeUndefined();
  });
});

it('any member is refused with a reason, or enters a schedule that totals its weight', () => {
  const size = (min, max) => fc.integer({ min, max }).map((length) => `${length} mm`);
  const texts = fc.record({
    ...{ length: size(50, 40_000), height: size(50, 20_000), count: fc.integer({ min: 1, max: 20 }) },
    ...{ width: size(50, 2500), depth: size(50, 1200), diameter: size(50, 4500), thickness: size(40, 400) },
    ends: fc.constantFrom('straight', 'bent', 'hook90', 'hook180'),
    cranks: fc.constantFrom('none', 'long', 'both'),
    zones: fc.constantFrom('even', 'closer'),
    hoops: fc.constantFrom('rings', 'helix'),
  });
  const settings = fc.record({
    method: fc.constantFrom('site', 'exact', 'bs8666'),
    stock: fc.constantFrom('6 m', '40 ft'),
  });
  const bases = fc.constantFrom(FRESH_BASIS, IMPERIAL, { ...FRESH_BASIS, decimalMark: ',' });
  let built = 0;
  fc.assert(
    fc.property(fc.constantFrom(...TEMPLATE_KEYS), texts, settings, bases, (key, texts, settings, basis) => {
      const { member, problem, reading } = run(key, texts, settings, basis);
      const drawn = layOut(TEMPLATES[key].draw(reading, basis), { width: 320, height: 140, fontSize: 12 });
      expect(JSON.stringify(drawn)).not.toMatch(/NaN|null/);
      if (!member) return void expect(problem).toMatch(/do not fit|too thin|crank|must be at least|BS 8666/);
      const empty = { kind: 'schedule', entries: typed(settings), marks: [] };
      const schedule = appendMarks(
        empty,
        member.marks.map(({ entries }) => entries),
      );
      const { totals, rules } = readSchedule(schedule.value, basis);
      expect(totals.netKg).toBeCloseTo(member.kg, 6);
      expect(totals.bars.filter((bar) => bar.code !== '52' && mm(bar.cutLength) > mm(rules.stock))).toEqual([]);
      built++;
    }),
    { seed: 5, numRuns: 400 },
  );
  expect(built).toBeGreaterThan(150);
});
