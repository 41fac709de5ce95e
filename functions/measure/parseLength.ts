import { LIMITS } from '@/constants/limits';
import type { LengthUnit } from '@/data/units';
import type { DecimalMark } from '@/types/measure';
import { fail, ok, type Result } from '@/types/result';
import { toBase } from './convert';
import { normalise } from './normalise';
import { parseAmount, TOO_LONG } from './parseNumber';

const SPELLINGS: [LengthUnit, RegExp][] = [
  ['mm', /^(mms?|millimet(er|re)s?)$/],
  ['cm', /^(cms?|centimet(er|re)s?)$/],
  ['m', /^(m|mtrs?|met(er|re)s?)$/],
  ['in', /^("|ins?|inch(es)?)$/],
  ['ft', /^('|ft|f(oo|ee)t)$/],
  ['yd', /^(yds?|yards?)$/],
];

/** The units that may follow each one within a single length, as in 5 ft 7 in. */
const SMALLER: Record<LengthUnit, LengthUnit[]> = {
  yd: ['ft', 'in'],
  ft: ['in'],
  in: [],
  m: ['cm', 'mm'],
  cm: ['mm'],
  mm: [],
};

const INCHES_UNDER_12 = 'Inches after feet must be under 12';

const notALength = (unit: LengthUnit, mark: DecimalMark): Result<never> =>
  fail(`Enter a length, such as ${unit === 'ft' ? `24' 6"` : unit === 'in' ? '3 1/2' : `12 or 2${mark}5`}`);

/** In a feet field, 24 6, 24-6 and 24 6 1/2" are feet and inches. 24 1/2 and 1 200 are each one number. */
const UNMARKED_FEET = /^(\d+)[ -](\d{1,2}(?:[.,]\d*|[ -]\d+\/\d+)?) ?"?$/;

function parseTerm(term: string, fieldUnit: LengthUnit, mark: DecimalMark): Result<number> {
  const unmarked = fieldUnit === 'ft' && UNMARKED_FEET.exec(term);
  // Amounts stand at even places and their units at odd ones. A full stop may end a unit, but not start its inches.
  const pieces = unmarked ? [unmarked[1], 'ft', unmarked[2]] : term.split(/(['"]|[a-z]+(?:\.(?!\d))?)/);
  let metres = 0;
  let previous: LengthUnit | undefined;
  for (let at = 0; at < pieces.length; at += 2) {
    const digits = (previous ? pieces[at].replace(/^[ -]/, '') : pieces[at]).trim();
    const word = pieces[at + 1]?.replace('.', '');
    if (previous && !digits && word === undefined) break;
    const implied = previous ? (previous === 'ft' ? 'in' : undefined) : fieldUnit;
    const unit = word === undefined ? implied : SPELLINGS.find(([, spelling]) => spelling.test(word))?.[0];
    if (!unit || !digits || (previous && !SMALLER[previous].includes(unit))) return notALength(fieldUnit, mark);
    const amount = parseAmount(digits, mark, unit === 'm');
    if (!amount.ok) return amount;
    if (previous && word === undefined && amount.value >= 12) return fail(INCHES_UNDER_12);
    metres += toBase(amount.value, unit);
    previous = unit;
  }
  return ok(metres);
}

/** Reads a length in metres: decimals, fractions, feet and inches, typed units and sums. A typed unit beats `fieldUnit`. */
export function parseLength(typed: string, fieldUnit: LengthUnit, mark: DecimalMark): Result<number> {
  if (typed.length > LIMITS.typedText) return fail(TOO_LONG);
  const text = normalise(typed);
  if (text.startsWith('-')) return fail('A length cannot be negative');
  let metres = 0;
  for (const term of text.split('+')) {
    const length = parseTerm(term.trim(), fieldUnit, mark);
    if (!length.ok) return length;
    metres += length.value;
  }
  return ok(metres);
}
