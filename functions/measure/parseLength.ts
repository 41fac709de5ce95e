import { LIMITS } from '@/constants/limits';
import { UNITS, type UnitId } from '@/data/units';
import type { DecimalMark } from '@/types/measure';
import { fail, ok, type Result } from '@/types/result';
import { toBase } from './convert';
import { normalise } from './normalise';
import { parseAmount, TOO_LONG } from './parseNumber';
import { unitNamed } from './unitNames';

/** The units that may follow each one within a single length, as in 5 ft 7 in. */
const SMALLER: Partial<Record<UnitId, UnitId[]>> = {
  yd: ['ft', 'in'],
  ft: ['in'],
  m: ['cm', 'mm'],
  cm: ['mm'],
};

const INCHES_UNDER_12 = 'Inches after feet must be under 12';

const notALength = (unit: UnitId, mark: DecimalMark): Result<never> =>
  fail(`Enter a length, such as ${unit === 'ft' ? `24' 6"` : unit === 'in' ? '3 1/2' : `12 or 2${mark}5`}`);

/** In a feet field, 24 6, 24-6 and 24 6 1/2" are feet and inches. 24 1/2 and 1 200 are each one number. */
const UNMARKED_FEET = /^(\d+)[ -](\d{1,2}(?:[.,]\d*|[ -]\d+\/\d+)?) ?"?$/;

function lengthUnitNamed(word: string): UnitId | undefined {
  const unit = unitNamed(word, 'metric')?.id;
  return unit && UNITS[unit].dimension === 'length' ? unit : undefined;
}

/** Reads one length in metres: a decimal, a fraction, or feet and inches. A typed unit beats `fieldUnit`. */
export function parseLength(typed: string, fieldUnit: UnitId, mark: DecimalMark): Result<number> {
  if (typed.length > LIMITS.typedText) return fail(TOO_LONG);
  const term = normalise(typed);
  if (term.startsWith('-')) return fail('A length cannot be negative');
  const unmarked = fieldUnit === 'ft' && UNMARKED_FEET.exec(term);
  // Amounts stand at even places and their units at odd ones. A full stop may end a unit, but not start its inches.
  const pieces = unmarked ? [unmarked[1], 'ft', unmarked[2]] : term.split(/(['"]|[a-z]+(?:\.(?!\d))?)/);
  let metres = 0;
  let previous: UnitId | undefined;
  for (let at = 0; at < pieces.length; at += 2) {
    const digits = (previous ? pieces[at].replace(/^[ -]/, '') : pieces[at]).trim();
    const word = pieces.at(at + 1);
    if (previous && !digits && word === undefined) break;
    const implied = previous ? (previous === 'ft' ? 'in' : undefined) : fieldUnit;
    const unit = word === undefined ? implied : lengthUnitNamed(word);
    if (!unit || !digits || (previous && !SMALLER[previous]?.includes(unit))) return notALength(fieldUnit, mark);
    const amount = parseAmount(digits, mark, unit === 'm');
    if (!amount.ok) return amount;
    if (previous && word === undefined && amount.value >= 12) return fail(INCHES_UNDER_12);
    metres += toBase(amount.value, unit);
    previous = unit;
  }
  return ok(metres);
}
