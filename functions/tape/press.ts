import { LIMITS } from '@/constants/limits';
import { fail, ok, type Result } from '@/types/result';
import type { Sign } from './amount';
import { isSign, readTape } from './readTape';

export type Digit = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';
export type FractionKey = '/2' | '/4' | '/8' | '/16';
export type TapeKey = Digit | '.' | 'ft' | 'in' | FractionKey | Sign | '=' | 'backspace';

const MOST_DIGITS = 8;

/** The operand being keyed, split into what is closed by a mark and the digits after it. */
function openOperand(keys: readonly string[]): { before: string[]; closed: string; digits: string } {
  const last = keys.at(-1) ?? '';
  if (!last || isSign(last)) return { before: [...keys], closed: '', digits: '' };
  const digits = last.includes('/') ? '' : /[\d.]*$/.exec(last)![0];
  return { before: keys.slice(0, -1), closed: last.slice(0, last.length - digits.length).trim(), digits };
}

const joined = (...pieces: string[]): string => pieces.filter(Boolean).join(' ');

/**
 * What a fraction key makes of the digits just keyed: 3 then /8 is 3/8. Digits too large to stand over the
 * line are whole inches, so 7 then /2 is 7 1/2. Undefined where no fraction can go.
 */
export function fractionFor(keys: readonly string[], key: FractionKey): string | undefined {
  const { closed, digits } = openOperand(keys);
  if (closed.includes('/') || /\./.test(closed.split("'").at(-1) + digits)) return undefined;
  const top = Number(digits);
  if (top < Number(key.slice(1))) return `${top || 1}${key}`;
  return closed.endsWith('"') || (closed && top >= 12) ? undefined : `${digits} 1${key}`;
}

function withDigit(closed: string, digits: string, key: Digit | '.'): Result<string> {
  if (closed.includes('/')) return fail('Tap + − × ÷ or = to go on');
  if (key === '.' && (digits.includes('.') || closed.endsWith('"'))) return ok(joined(closed, digits));
  if (digits.length >= MOST_DIGITS) return fail(`A number can have at most ${MOST_DIGITS} digits`);
  return ok(joined(closed, key === '.' ? `${digits || 0}.` : digits.replace(/^0$/, '') + key));
}

function withUnit(closed: string, digits: string, key: 'ft' | 'in'): Result<string> {
  // 5 ft 7 3/8 in is as natural as 5 ft 7 in 3/8.
  if (key === 'in' && closed.includes('/')) return ok(closed.replace(/"?$/, '"'));
  if (!digits) return fail(`Tap the number first, then ${key}`);
  if (key === 'ft' ? closed : closed.endsWith('"')) return fail('Feet come first, then inches, then the fraction');
  return ok(joined(closed, digits.replace(/\.$/, '') + (key === 'ft' ? "'" : '"')));
}

function withFraction(keys: readonly string[], key: FractionKey): Result<string> {
  const fraction = fractionFor(keys, key);
  if (!fraction) return fail('Key whole inches, tap in, then key the fraction');
  const { before, closed } = openOperand(keys);
  const isMultiplier = before.at(-1) === '*' && readTape(before).running?.isLength;
  const mark = isMultiplier && !/['"]/.test(closed) ? '' : '"';
  return ok(joined(closed.replace(/"$/, ''), fraction) + mark);
}

function withSign(keys: readonly string[], sign: Sign | '='): Result<string[]> {
  const { problem, running } = readTape(keys);
  if (problem) return fail(problem);
  if (!running) return ok([...keys]);
  const last = keys.at(-1)!;
  if (last === '=') return ok(sign === '=' ? [...keys] : [...keys, sign]);
  if (isSign(last)) return withSign(keys.slice(0, -1), sign);
  // 5' 7 is 5' 7", and the tape should say so.
  const tidy = last.replace(/\.$/, '').replace(/'.*\d$/, '$&"');
  return ok([...keys.slice(0, -1), tidy, sign]);
}

function shortened(operand: string): string {
  if (!operand.includes('/')) return operand.slice(0, -1).trim();
  const rest = operand.replace(/ ?\d+\/\d+"?$/, '');
  return operand.endsWith('"') ? rest.replace(/\d$/, '$&"') : rest;
}

function withOperand(keys: readonly string[], key: Exclude<TapeKey, Sign | '=' | 'backspace'>): Result<string[]> {
  const { before, closed, digits } = openOperand(keys);
  if (before.length >= LIMITS.tapeKeys) return fail('The tape is full. Save it, then tap Clear.');
  const operand =
    key === 'ft' || key === 'in'
      ? withUnit(closed, digits, key)
      : key.startsWith('/')
        ? withFraction(keys, key as FractionKey)
        : withDigit(closed, digits, key as Digit | '.');
  return operand.ok ? ok([...before, operand.value]) : operand;
}

/** The tape's keys after one more tap, or why the tap is refused. */
export function press(keys: readonly string[], key: TapeKey): Result<string[]> {
  if (isSign(key)) return withSign(keys, key);
  if (key !== 'backspace') return withOperand(keys, key);
  const last = keys.at(-1) ?? '';
  const kept = isSign(last) ? '' : shortened(last);
  return ok([...keys.slice(0, -1), ...(kept ? [kept] : [])]);
}
