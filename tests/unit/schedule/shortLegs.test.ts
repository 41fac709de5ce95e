import { describe, expect, it } from '@jest/globals';
import fc from 'fast-check';
import { SHAPE_CODES } from '@/data/shapeCodes';
import { markOf } from './typing';

describe.each(['site', 'exact', 'bs8666'] as const)('legs too short for their bends, by the %s method', (method) => {
  const read = (texts: object) => markOf({ size: '25 mm', ...texts }, { method });

  // 20 + 20 − 2 × 25 is −10 mm. A leg needs r + d = 87 + 25.
  it('are an error on the leg where the cut length would be negative', () =>
    expect(read({ code: '11', A: 20, B: 20 }).problem).toBe('A must be at least 112 mm to hold its bend'));

  it('never give a cut length of zero or less', () =>
    fc.assert(
      fc.property(
        fc.constantFrom(...SHAPE_CODES),
        fc.array(fc.integer({ min: 1, max: 400 }), { minLength: 7, maxLength: 7 }),
        ({ code }, legs) => {
          const { whole: bar, isError } = read({
            code,
            ...Object.fromEntries([...'ABCDEFR'].map((letter, at) => [letter, legs[at]])),
          });
          expect(bar ? bar.cutLength > 0 : isError).toBe(true);
        },
      ),
      { seed: 7, numRuns: 500 },
    ));
});
