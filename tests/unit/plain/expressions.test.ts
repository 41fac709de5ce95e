import { describe, expect, it } from '@jest/globals';
import fc from 'fast-check';
import { tapeTakeoff } from '@/calculators/plain/tape';
import { evaluateFormula } from '@/functions/formula/evaluate';
import { formatAmount } from '@/functions/tape/amount';
import { press } from '@/functions/tape/press';
import { readTape } from '@/functions/tape/readTape';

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

describe('the feet-inches tape', () => {
  const tap = (keys) => keys.reduce((tape, key) => press(tape, key).value ?? tape, []);
  function shown(keys) {
    const { running, problem } = readTape(tap(keys.split(' ')));
    return problem ?? formatAmount(running, '.');
  }

  it.each([
    ['1 0 ft / 7 * 7 =', `10' 0"`],
    ['1 ft + 2 ft * 3 =', `9' 0"`],
    ['1 ft - 1 5 in 1 /4 =', '-3 1/4"'],
    ['8 ft / 1 6 in =', '6'],
    ['3 /16 / 2 =', '1/8"'],
    ['4 ft 6 * 1 . 5 =', `6' 9"`],
    ['9 ft backspace in =', '9"'],
    ['2 ft / 0 =', 'Cannot divide by zero'],
  ])('%s', (keys, text) => expect(shown(keys)).toBe(text));

  it.each(['2 ft * 3 ft', '3 / 2 ft', '2 ft + 3'])('refuses %s with a hint', (keys) =>
    expect(shown(keys)).toMatch(/plain number/),
  );

  it('shows a result or a message after any keys', () => {
    const key = fc.constantFrom(...'0137.+-*/=', 'ft', 'in', '/2', '/8', '/16', 'backspace');
    fc.assert(
      fc.property(fc.array(key, { maxLength: 30, size: 'max' }), (keys) => {
        const { running, problem = '' } = readTape(tap(keys));
        expect(problem).not.toMatch(/is not a length or a number/);
        expect(running ? formatAmount(running, '.') : '0').toMatch(/^-?[\d.,'"/ ]+$/);
      }),
      { seed, numRuns: 3000 },
    );
  });
});

it('saves a tape of two sums under the last one', () => {
  const { lines, running } = readTape(["5'", '+', "2'", '=', "3'", '+', "1'", '=']);
  expect(tapeTakeoff(lines, running, '.')).toMatchObject({
    title: "3' + 1'",
    inputs: { first: { value: 36 } },
    outputs: { result: { value: 48 } },
  });
});
