import { fail, type Result } from '@/types/result';
import { combine, sum, withinLimits, type Amount } from './amount';

export const NEEDS_FRACTION = 'Tap a fraction key to finish the fraction';

const DECIMAL = '\\d{1,9}(?:\\.\\d{0,9})?';
const OPERAND = new RegExp(`^(?:(${DECIMAL})' ?)?(?:(${DECIMAL})(?: |(?="|$)))?(?:(\\d\\d?)/([1-9]\\d?))?(")?$`);

const FOOT: Amount = { top: 192n, bottom: 1n, isLength: true };

function scaled(digits: string | undefined, by: bigint, over = '1'): Omit<Amount, 'isLength'> {
  const [whole, decimals = ''] = (digits ?? '0').split('.');
  return { top: BigInt(whole + decimals) * by, bottom: BigInt(over + '0'.repeat(decimals.length)) };
}

/** Reads an operand as the keypad writes it. It is a length if it has a foot or inch mark. */
export function readOperand(text: string): Result<Amount> {
  if (/\/\d+'$/.test(text)) {
    const feet = readOperand(text.slice(0, -1));
    return feet.ok ? combine(FOOT, '*', feet.value) : feet;
  }
  const parts = text ? OPERAND.exec(text) : null;
  if (!parts) return fail(/" \d+$/.test(text) ? NEEDS_FRACTION : `${text} is not a length or a number`);
  const [, feet, inches, top, bottom, inchMark] = parts;
  if (feet && !inchMark && Number(inches) >= 12) return fail('Inches after feet must be under 12');
  const isLength = Boolean(feet || inchMark);
  const unit = isLength ? 16n : 1n;
  const terms = [scaled(feet, 12n * unit), scaled(inches, unit), scaled(top, unit, bottom)];
  return withinLimits(terms.map((term) => ({ ...term, isLength })).reduce(sum));
}
