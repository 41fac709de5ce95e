import { LIMITS } from '@/constants/limits';
import { fail, ok, type Result } from '@/types/result';
import type { Sign } from './amount';
import { isSign, readTape } from './readTape';

type Digit = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';
export type Fraction = `${number}/${number}`;
export type TapeKey = Digit | '.' | 'ft' | 'in' | Fraction | Sign | '=' | 'backspace';

const MOST_DIGITS = 8;

/** The operand being keyed. 5' 7" 3 has feet 5, whole 7, an inch mark and a `top` of 3 that waits for its fraction key. */
interface OpenOperand {
  before: string[];
  feet: string;
  whole: string;
  fraction: string;
  inchMark: string;
  top: string;
}

const PARTS = /^(?:([^']*)')? ?(?:([\d.]+)(?![\d/]))? ?(\d+\/\d+)?(")? ?(\d*)$/;

export function openOperand(keys: readonly string[]): OpenOperand {
  const isOpen = keys.length > 0 && !isSign(keys.at(-1));
  const [, feet = '', whole = '', fraction = '', inchMark = '', top = ''] = (isOpen && PARTS.exec(keys.at(-1)!)) || [];
  return { before: keys.slice(0, isOpen ? -1 : undefined), feet, whole, fraction, inchMark, top };
}

const textOf = ({ feet, whole, fraction, inchMark, top }: OpenOperand): string =>
  [feet && `${feet}'`, whole, fraction].filter(Boolean).join(' ') + inchMark + (top && ` ${top}`);

const isAdding = (sign: string | undefined): boolean => sign === '+' || sign === '-';

const FINISHED = 'Tap + − × ÷ or = to go on';
const IN_ORDER = 'Feet come first, then inches, then the fraction';

function withDigit(open: OpenOperand, key: Digit | '.'): Result<OpenOperand> {
  if (open.fraction) return fail(FINISHED);
  const part = open.inchMark ? 'top' : 'whole';
  const digits = open[part];
  if (key === '.' && open.inchMark) return fail('Key decimal inches before tapping in');
  if (key === '.' && digits.includes('.')) return ok(open);
  if (digits.length >= MOST_DIGITS) return fail(`A number can have at most ${MOST_DIGITS} digits`);
  return ok({ ...open, [part]: key === '.' ? `${digits || 0}.` : digits.replace(/^0$/, '') + key });
}

function withUnit(open: OpenOperand, key: 'ft' | 'in'): Result<OpenOperand> {
  const whole = open.whole.replace(/\.$/, '');
  if (!whole && !open.fraction) return fail(`Tap the number first, then ${key}`);
  if (open.top) return fail(IN_ORDER);
  if (key === 'in') return ok({ ...open, whole, inchMark: '"' });
  if (open.feet || (open.inchMark && !open.fraction)) return fail(IN_ORDER);
  return ok({ ...open, feet: `${whole} ${open.fraction}`.trim(), whole: '', fraction: '', inchMark: '' });
}

/** Digits before a fraction are its whole number. It is inches where only a length can stand, and else a plain number. */
function withFraction(open: OpenOperand, fraction: Fraction): Result<OpenOperand> {
  if (open.whole.includes('.')) return fail('A fraction can only follow a whole number');
  if (open.top && !fraction.startsWith(`${open.top}/`))
    return fail(`Tap a fraction that starts with ${open.top}, or Backspace`);
  const isLength =
    open.feet || open.inchMark || (isAdding(open.before.at(-1)) && readTape(open.before).running?.isLength);
  return ok({ ...open, whole: open.whole.replace(/^0$/, ''), fraction, inchMark: isLength ? '"' : '', top: '' });
}

/** A length that is added to bare fractions shows that they were inches: 3 1/2 + 2' is 3 1/2" + 2'. */
function fractionsAsInches(before: string[]): string[] {
  if (!isAdding(before.at(-1))) return before;
  const start = before.findLastIndex((key, at) => !isSign(key) && (at === 0 || before[at - 1] === '='));
  const isTerm = (at: number): boolean => at === start || (at > start && isAdding(before[at - 1]));
  const bare = before.every((key, at) => at < start || (!/['"]/.test(key) && (!isTerm(at) || key.includes('/'))));
  return bare ? before.map((key, at) => (isTerm(at) ? `${key}"` : key)) : before;
}

function withOperand(keys: readonly string[], key: Exclude<TapeKey, Sign | '=' | 'backspace'>): Result<string[]> {
  const open = openOperand(keys);
  if (open.before.length >= LIMITS.tapeKeys) return fail('The tape is full. Save it, then tap Clear.');
  if (open.feet.includes('/')) return fail(FINISHED);
  const isUnit = key === 'ft' || key === 'in';
  const keyed = isUnit
    ? withUnit(open, key)
    : key.includes('/')
      ? withFraction(open, key as Fraction)
      : withDigit(open, key as Digit | '.');
  return keyed.ok ? ok([...(isUnit ? fractionsAsInches(open.before) : open.before), textOf(keyed.value)]) : keyed;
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

/** A fraction goes as it came, in one tap. */
function shortened(keys: readonly string[]): string[] {
  const open = openOperand(keys);
  const kept = open.fraction
    ? textOf({ ...open, fraction: '', inchMark: open.whole && open.inchMark })
    : keys.at(-1)?.slice(0, -1).trim();
  return [...keys.slice(0, -1), ...(kept ? [kept] : [])];
}

/** The tape's keys after one more tap, or why the tap is refused. */
export function press(keys: readonly string[], key: TapeKey): Result<string[]> {
  if (isSign(key)) return withSign(keys, key);
  return key === 'backspace' ? ok(shortened(keys)) : withOperand(keys, key);
}
