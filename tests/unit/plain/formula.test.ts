import { describe, expect, it } from '@jest/globals';
import fc from 'fast-check';
import { evaluateFormula } from '@/functions/formula/evaluate';

const seed = 61;
const evaluate = (text) =>
  evaluateFormula(
    text,
    new Map([
      ['a', 3],
      ['b', 4],
      ['__proto__', 5],
    ]),
    '.',
  );

describe('formulas', () => {
  it.each([
    ['a + b × 2', 11],
    ['(a + b) ÷ 2 − 1', 2.5],
    ['-a^2', -9],
    ['2^2^3', 256],
    ['a - b - 1', -2],
    ['sqrt(b) * pi', 2 * Math.PI],
    ['__proto__ * 2', 10],
  ])('%s', (text, value) => expect(evaluate(text)).toEqual({ ok: true, value }));

  it.each([
    ['a*(b', 'The bracket at character 3 is never closed'],
    ['a*c', '“c” at character 3 is not one of the variables'],
    ['toString', '“toString” at character 1 is not one of the variables'],
    ['a/(b-4)', 'Result undefined'],
    ['sqrt(a-b)', 'Result undefined'],
    ['1+'.repeat(250) + '1', 'A formula can have at most 500 characters'],
    [`${'('.repeat(51)}1${')'.repeat(51)}`, 'Brackets can go at most 50 levels deep'],
  ])('refuses case %#', (text, error) => expect(evaluate(text)).toMatchObject({ ok: false, error }));

  it('gives a finite value or a message for any text', () => {
    const piece = fc.constantFrom(...'0129.,+-*/^()×÷ ab', 'sqrt', 'pi', 'sqrt(');
    fc.assert(
      fc.property(
        fc.oneof(
          fc.string({ unit: piece, maxLength: 14 }),
          fc.string({ unit: piece, size: 'large' }),
          fc.string({ unit: 'binary' }),
        ),
        (text) => {
          const result = evaluate(text);
          expect(result.ok ? Number.isFinite(result.value) : result.error.length > 0).toBe(true);
        },
      ),
      { seed, numRuns: 5000 },
    );
  });
});
