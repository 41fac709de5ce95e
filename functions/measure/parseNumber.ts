import { LIMITS } from '@/constants/limits';
import type { DecimalMark } from '@/types/measure';
import { fail, ok, type Result } from '@/types/result';
import { normalise } from './normalise';

export const TOO_LONG = `Type at most ${LIMITS.typedText} characters`;

const notANumber = (mark: DecimalMark): Result<never> => fail(`Enter a number, such as 12 or 2${mark}5`);

/** Western (1,250,000) or Indian (12,50,000) groups, with one separator throughout. */
function ungroup(whole: string): string | undefined {
  if (/^\d*$/.test(whole)) return whole;
  const grouped =
    /^[1-9]\d{0,2}([ .,])\d{3}(?:\1\d{3})*$/.test(whole) || /^[1-9]\d?([ ,])(?:\d{2}\1)+\d{3}$/.test(whole);
  return grouped ? whole.replace(/\D/g, '') : undefined;
}

function parseDecimal(text: string, mark: DecimalMark, doubtThousands: boolean): Result<number> {
  const doubtful = /^([1-9]\d*)([.,])(\d{3})$/.exec(text);
  if (doubtful && doubtful[2] !== mark) {
    const [, lead, typed, tail] = doubtful;
    if (typed === ',' && lead.length <= 3 && !doubtThousands) return ok(Number(lead + tail));
    return fail(`${text} can mean ${lead}${tail} or ${lead}${mark}${tail}. Type one of those.`);
  }
  const last = /^(.*)([.,])(\d*)$/.exec(text);
  const [whole, decimals] = last && !last[1].includes(last[2]) ? [last[1], last[3]] : [text, ''];
  const digits = ungroup(whole);
  if (digits === undefined || digits + decimals === '') return notANumber(mark);
  return ok(Number(`0${digits}.${decimals}0`));
}

/**
 * Reads normalised text as a decimal, a fraction or a mixed number, without a sign.
 * With `doubtThousands`, 2,750 on a phone that writes 2.75 is questioned and not taken as 2750.
 */
export function parseAmount(text: string, mark: DecimalMark, doubtThousands = false): Result<number> {
  const fraction = /^(?:(\d+)[ -])?(\d+)\/(\d+)$/.exec(text);
  if (!fraction) return parseDecimal(text, mark, doubtThousands);
  const [whole, top, bottom] = fraction.slice(1).map((digits) => Number(digits ?? 0));
  if (bottom === 0) return fail('A fraction cannot have 0 under the line');
  if (fraction[1] !== undefined && top >= bottom)
    return fail(`After a whole number, ${top}/${bottom} must be less than 1`);
  return ok(whole + top / bottom);
}

/** Reads a number as people type it. `mark` is the phone's own decimal mark. */
export function parseNumber(typed: string, mark: DecimalMark): Result<number> {
  if (typed.length > LIMITS.typedText) return fail(TOO_LONG);
  const text = normalise(typed);
  const negative = text.startsWith('-');
  const amount = parseAmount(negative ? text.slice(1) : text, mark);
  return amount.ok && negative ? ok(0 - amount.value) : amount;
}
