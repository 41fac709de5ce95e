import { describe, expect, it } from '@jest/globals';
import fc from 'fast-check';
import { FRESH_BASIS } from '@/calculators/basis';
import { searchCalculators } from '@/calculators/catalogue';
import { CONCRETE_CALCULATORS } from '@/calculators/concrete';
import { MEMBER_SHAPES } from '@/calculators/concrete/shapes';
import { readFields } from '@/calculators/fields/read';
import { freshJob } from '@/calculators/job/freshJob';
import { layOut } from '@/functions/drawing/layout';
import { SHAPE_KEYS } from '@/types/pour';
import { member, pour, values } from '@/tests/support/pours';

describe('each shape', () => {
  // The stair's rise and tread are 150 and 200, so one step's slope is 250.
  it.each([
    ['slab', ['4', '3', '0.15'], 1.8, 14 * 0.15],
    ['footing', ['2', '1.5', '0.4'], 1.2, 7 * 0.4],
    ['column', ['300', '500', '3'], 0.45, 1.6 * 3],
    ['beam', ['5', '200', '400'], 0.4, (0.2 + 0.8) * 5],
    ['stair', ['150', '200', '1.2', '100', '10'], 1.2 * (0.25 + 0.15), 2.5 * 1.2 + 1.5 * 1.2 + 2 * 0.4],
    ['circularSlab', ['4', '0.25'], Math.PI, Math.PI],
    ['roundColumn', ['400', '2.5'], Math.PI / 10, Math.PI],
    ['slopedFooting', ['3', '3', '1', '1', '0.25', '0.75'], 2.25 + (0.75 / 3) * (9 + 1 + 3), 12 * 0.25],
    ['solidSteps', ['150', '300', '2', '3'], 6 * 0.045 * 2, 0.45 * 2 + 2 * 6 * 0.045],
    ['landing', ['2', '1', '0.15'], 0.3, 2 + 6 * 0.15],
    ['wall', ['5', '2', '200'], 2, 10.4 * 2],
    // A 6 × 5 × 0.4 block, less the frustum between 5.4 × 4.4 and 4.8 × 3.8, which is 5.1 × 4.1 half way up.
    ['thickenedSlab', ['6', '5', '0.1', '0.3', '0.4'], 12 - (0.3 / 6) * (23.76 + 4 * 20.91 + 18.24), 22 * 0.4],
  ])('%s has its volume and formwork', (shape, sizes, m3, m2) => {
    const { wet, formwork } = values(pour([member(shape, sizes, { count: '3' })], { formwork: 'yes' }));
    expect(wet).toBeCloseTo(3 * m3, 9);
    expect(formwork).toBeCloseTo(3 * m2, 9);
  });

  it.each(SHAPE_KEYS)('%s is drawn inside its box with every field labelled, whatever its sizes', (key) => {
    const { fields, draw } = MEMBER_SHAPES[key];
    const size = fc.constantFrom('', 'x', '0.001', '0.2', '1', '3', '12', '250', '9000');
    fc.assert(
      fc.property(fc.array(size, { minLength: fields.length, maxLength: fields.length }), (sizes) => {
        const drawing = draw(readFields(fields, member(key, sizes).entries, FRESH_BASIS), '.');
        expect(drawing.dimensions.map((line) => line.key).sort()).toEqual(fields.map((field) => field.key).sort());
        const { strokes } = layOut(drawing, { width: 324, height: 160, fontSize: 12 });
        const points = strokes
          .flatMap(({ d }) => d.split(/[MLZ]/).filter(Boolean))
          .map((one) => one.split(' ').map(Number));
        expect(points.filter(([x, y]) => !(x >= 0 && x <= 324 && y >= 0 && y <= 160))).toEqual([]);
        expect(points.length).toBeGreaterThan(8);
      }),
      { seed: 3, numRuns: 40 },
    );
  });
});

it('refuses a sloped footing whose top is larger than its base', () => {
  const { problem, members } = pour([member('slopedFooting', ['1.5', '1', '0.5', '1.2', '0.2', '0.3'])]);
  expect(problem.problem).toBe('Top width: Cannot be more than the width');
  expect(members[0].sized.form.reading.fields.topWidth.error).toBeDefined();
});

it('hints at the unit of a slab 150 m thick, and still computes it', () => {
  const solved = pour([member('slab', ['4', '3', '150'])]);
  expect(solved.members[0].sized.form.reading.fields.thickness.doubt).toMatch(/unusually large/);
  expect(values(solved).wet).toBe(1800);
});

const titlesFound = (query) =>
  searchCalculators(CONCRETE_CALCULATORS, query).flatMap(({ calculators }) => calculators.map(({ title }) => title));

it.each([
  ['pier', 'Round column'],
  ['round column', 'Round column'],
  ['sloped footing', 'Sloped footing'],
  ['landing', 'Landing'],
  ['solid steps', 'Solid steps'],
  ['sidewalk', 'Slab'],
  ['retaining wall', 'Concrete wall'],
])('finds "%s" under %s', (query, title) => expect(titlesFound(query)).toEqual([title]));

it.each(['garage', 'rmc', 'readymix', 'M20'])('leads "%s" to the slab first', (query) =>
  expect(titlesFound(query)[0]).toBe('Slab'),
);

it('starts each tile with its own shape, and keeps six on the grid', () => {
  expect(CONCRETE_CALCULATORS.map(({ key }) => freshJob(key).members[0].shape)).toEqual(SHAPE_KEYS);
  expect(titlesFound('')).toEqual(['Slab', 'Footing', 'Column', 'Beam', 'Stair', 'Circular slab']);
});
