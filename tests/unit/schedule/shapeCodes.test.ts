import { describe, expect, it } from '@jest/globals';
import fc from 'fast-check';
import { letteredSketch } from '@/calculators/schedule/describe';
import { BAR_SIZES, findBarSize } from '@/data/barSizes';
import { FREE_SHAPE, SHAPE_CODES } from '@/data/shapeCodes';
import { layOut } from '@/functions/drawing/layout';
import { markOf } from './typing';

const RUNS = { seed: 8666, numRuns: 120 };
const between = (min, max) => fc.double({ min, max, noNaN: true });

/** The shape's sample, grown with the bar so that it stays ordinary, each size varied by up to a sixth. */
const ordinaryBars = (shape) =>
  fc
    .tuple(
      fc.constantFrom(...BAR_SIZES.metric),
      between(1, 2),
      fc.array(between(0.87, 1.15), { minLength: 7, maxLength: 7 }),
    )
    .map(([size, scale, varied]) => {
      const grown = scale * Math.max(1, size.number / 12);
      const sizes = Object.fromEntries(
        Object.entries(shape.sample).map(([key, mm], at) => [key, mm * grown * varied[at]]),
      );
      const steepest = shape.code === '46' ? Math.SQRT1_2 : 0.87;
      for (const { slope } of shape.turns)
        if (slope) sizes[slope.rise] = Math.min(sizes[slope.rise], steepest * sizes[slope.leg]);
      if (shape.code === '56') sizes.A = sizes.C + Math.sqrt(sizes.D ** 2 - sizes.B ** 2);
      if (shape.code === '77') sizes.C = 10 * varied[2];
      const texts = Object.fromEntries(Object.entries(sizes).map(([key, mm]) => [key, mm.toFixed(1)]));
      return { ...texts, code: shape.code, size: size.id };
    });

it('has 36 codes, each once', () => expect(new Set(SHAPE_CODES.map(({ code }) => code)).size).toBe(36));

// Codes 46 and 47 are given more room, for the reasons beside them in data/shapeCodes.
describe.each(SHAPE_CODES)('code $code', (shape) => {
  it('has a BS length within max(3d, 25 mm, 0.5%) of its exact length', () => {
    const agrees = (texts) => {
      const [bs, exact] = ['bs8666', 'exact'].map((method) => markOf(texts, { method }).read.cut);
      const { d, r } = exact.gauge;
      const roundedQ = shape.code === '47' ? (findBarSize(texts.size).hookWidth ?? 0) - (3 * d + 2 * r) : 0;
      const tolerance = Math.max(3 * d, 0.025, 0.005 * exact.length) + 2 * Math.max(0, roundedQ);
      expect(Math.abs(bs.unrounded - exact.length)).toBeLessThanOrEqual(tolerance + 1e-9);
    };
    fc.assert(fc.property(ordinaryBars(shape), agrees), RUNS);
  });

  it('labels each of its letters once, and lights the one being edited', () => {
    const { spec, groups } = markOf({ code: shape.code }).read;
    const letters = groups.legs.map(({ key }) => key).filter((key) => key.length === 1);
    const drawing = letteredSketch(spec);
    expect(drawing.dimensions.map(({ label }) => label).sort()).toEqual(letters);
    for (const active of letters) {
      const { captions } = layOut(drawing, { width: 200, height: 120, fontSize: 12, active });
      expect(captions.filter((caption) => caption.active).map(({ text }) => text)).toEqual([active]);
    }
  });

  it('gives any sizes an error or a length, and always a sketch', () => {
    const size = fc.oneof(fc.constant(''), fc.integer({ min: 1, max: 200 }), fc.integer({ min: 1, max: 99_000_000 }));
    const sizes = fc.record(Object.fromEntries(Object.keys(shape.sample).map((key) => [key, size])));
    const hook = fc.constantFrom(0, 90, 135, 180);
    const holds = (texts, hookStart, hookEnd, method) => {
      const { read, whole, problem } = markOf({ ...texts, code: shape.code, hookStart, hookEnd }, { method });
      expect(whole ? whole.cutLength > 0 && Number.isFinite(whole.kg) : problem).toBeTruthy();
      const { strokes } = layOut(letteredSketch(read.spec), { width: 200, height: 120, fontSize: 12 });
      expect(strokes.map(({ d }) => d).join('')).toMatch(/^[ML\d .-]+$/);
    };
    fc.assert(fc.property(sizes, hook, hook, fc.constantFrom('site', 'bs8666', 'exact'), holds), {
      ...RUNS,
      numRuns: 40,
    });
  });
});

describe('the sketch', () => {
  const extent = (texts) => {
    const points = letteredSketch(markOf(texts).read.spec).outlines.flatMap((outline) => outline.points);
    const [width, height] = [0, 1].map((axis) => {
      const values = points.map((point) => point[axis]);
      return Math.max(...values) - Math.min(...values);
    });
    return width / height;
  };

  it('follows the typed proportions', () => {
    expect(extent({ code: '11', A: 900, B: 300 })).toBeCloseTo(3, 2);
    expect(extent({ code: '52', A: 200, B: 400 })).toBeCloseTo(0.5, 2);
  });

  it('draws the turns of code 99 to the hand that is chosen', () => {
    const legs = { code: FREE_SHAPE.code, A: 400, B: 400, C: 400 };
    expect(extent(legs)).toBeCloseTo(1, 2);
    expect(extent({ ...legs, hand2: 'right' })).toBeCloseTo(2, 2);
  });
});
