import { describe, expect, it } from '@jest/globals';
import fc from 'fast-check';
import { tapeTakeoff } from '@/calculators/plain/tape';
import { formatAmount, shownValue } from '@/functions/tape/amount';
import { fractionRow, sixteenthKey } from '@/functions/tape/fractionKeys';
import { openOperand, press } from '@/functions/tape/press';
import { readTape } from '@/functions/tape/readTape';

const FIXED_KEYS = [...'0123456789.+-*/=', 'ft', 'in', 'backspace'];

function keysOnShow(tape) {
  const { top, fraction } = openOperand(tape);
  return [...FIXED_KEYS, ...fractionRow(fraction), sixteenthKey(top)];
}

/** Taps keys that the keypad shows, and stops at the first that is refused. */
function tapOut(keys: string, tape = []) {
  for (const key of keys.trim().split(/ +/)) {
    if (!keysOnShow(tape).includes(key)) throw new Error(`${key} is not on the keypad after ${tape}`);
    const pressed = press(tape, key);
    if (!pressed.ok) return { problem: pressed.error };
    tape = pressed.value;
  }
  return readTape(tape);
}

function shown(keys, tape?) {
  const { running, problem } = tapOut(keys, tape);
  return problem ?? formatAmount(running, '.');
}

it.each([
  ['1 0 ft * 1 1/2 =', `15' 0"`],
  ['8 ft - 1 1/2 =', `7' 10 1/2"`],
  ['1 0 ft / 2 1/2 =', `4' 0"`],
  ['1 0 ft / 2 . 5 =', `4' 0"`],
  ['1 0 ft / 2 1/2 in =', '48'],
  ['1/2 * 1 0 ft =', `5' 0"`],
  ['3 + 1/2 =', '3.5'],
  ['3 1/2 + 2 ft =', `2' 3 1/2"`],
  ['2 1/2 ft + 1 in =', `2' 7"`],
  ['5 ft 7 in 3 3/8 + 2 ft 9 in 3 3/4 =', `8' 5 1/8"`],
  ['5 ft 7 3/8 + 2 ft 9 3/4 =', `8' 5 1/8"`],
  ['7 in 1 1 11/16 =', '7 11/16"'],
  ['7 in 3 1/2', 'Tap a fraction that starts with 3, or Backspace'],
  ['7 in 3 =', 'Tap a fraction key to finish the fraction'],
  ['1 . 5 1/2', 'A fraction can only follow a whole number'],
  ['5 ft 7 3/8 backspace 1/2 =', `5' 7 1/2"`],
  ['1 0 ft / 7 * 7 =', `10' 0"`],
  ['1 ft + 2 ft * 3 =', `9' 0"`],
  ['1 ft - 1 5 in 1 1/4 =', '-3 1/4"'],
  ['8 ft / 1 6 in =', '6'],
  ['1/16 3/16 in / 2 =', '1/8"'],
  ['4 ft 6 * 1 . 5 =', `6' 9"`],
  ['9 ft backspace in =', '9"'],
  ['2 ft / 0 =', 'Cannot divide by zero'],
])('%s', (keys, text) => expect(shown(keys)).toBe(text));

it.each(['2 ft * 3 ft', '3 / 2 ft', '2 ft + 3'])('refuses %s with a hint', (keys) =>
  expect(shown(keys)).toMatch(/plain number/),
);

describe('every mixed number in sixteenths, to 120 15/16', () => {
  const numbers = Array.from({ length: 121 * 15 }, (_, at) => {
    const [whole, top] = [Math.floor(at / 15), (at % 15) + 1];
    const common = [8, 4, 2, 1].find((factor) => top % factor === 0);
    const fraction = `${common === 1 ? '1/16 ' : ''}${top === 1 ? '' : `${top / common}/${16 / common}`}`;
    return { value: whole + top / 16, keys: `${whole ? [...String(whole)].join(' ') : ''} ${fraction}` };
  });

  it.each([
    ['# in =', (value) => value, true],
    ['# ft =', (value) => 12 * value, true],
    ['2 ft # =', (value) => 24 + value, true],
    ['2 0 ft - # =', (value) => 240 - value, true],
    ['1 0 ft * # =', (value) => 120 * value, true],
    ['# * 1 0 ft =', (value) => 120 * value, true],
    ['# in / # =', () => 1, true],
    ['# ft / # in =', () => 12, false],
    ['3 + # =', (value) => 3 + value, false],
  ])('as # in %s', (pattern, expected, isLength) => {
    const wrong = numbers.filter(({ keys, value }) => {
      const { running, problem } = tapOut(pattern.replaceAll('#', keys));
      return problem || running.isLength !== isLength || shownValue(running) !== expected(value);
    });
    expect(wrong).toEqual([]);
  });
});

it('gives a result or a message after any keys, and no key but Backspace takes a whole number away', () => {
  const wholes = (tape) =>
    tape
      .join(' ')
      .replace(/\d+\/\d+|" \d+$/g, '')
      .replace(/[^1-9]/g, '');
  fc.assert(
    fc.property(fc.array(fc.nat(), { maxLength: 30, size: 'max' }), (taps) => {
      let tape = [];
      for (const tap of taps) {
        const key = keysOnShow(tape).at(tap % 27);
        const next = press(tape, key).value ?? tape;
        if (key !== 'backspace' && !wholes(next).startsWith(wholes(tape))) return false;
        tape = next;
      }
      const { running, problem = '' } = readTape(tape);
      expect(problem).not.toMatch(/is not a length or a number/);
      expect(running ? formatAmount(running, '.') : '0').toMatch(/^-?[\d.,'"/ ]+$/);
    }),
    { seed: 61, numRuns: 2000 },
  );
});

it.each([
  [[`5' 7 3/8"`, '+', `2' 9 3/4"`, '='], '=', `8' 5 1/8"`],
  [[`10'`, '*', '1/2', '='], '=', `5' 0"`],
  [[`10'`, '/', '2 1/2"'], '=', '48'],
  [['1/2"', '+', '2/8"'], '=', '3/4"'],
  [[`5' 7" 3`], '3/8', `5' 7 3/8"`],
])('carries on from %j, as release 1.1.0 stored it', (tape, keys, text) => expect(shown(keys, tape)).toBe(text));

it('saves a tape of two sums under the last one', () => {
  const { lines, running } = readTape(["5'", '+', "2'", '=', "3'", '+', "1'", '=']);
  expect(tapeTakeoff(lines, running, '.')).toMatchObject({
    title: "3' + 1'",
    inputs: { first: { value: 36 } },
    outputs: { result: { value: 48 } },
  });
});
