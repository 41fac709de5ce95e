import type { Fraction } from './press';

const BOTTOMS = [2, 4, 8, 16];

/** The keypad's four fraction keys: 1/8 at first, and 3/8 once a `top` of 3 has been tapped after `in`. */
export const fractionKeys = (top: string): Fraction[] =>
  BOTTOMS.map((bottom): Fraction => `${Number(top) > 0 && Number(top) < bottom ? Number(top) : 1}/${bottom}`);

/** What a fraction can be changed to with one more tap: 3/8, 5/8 and 7/8 for eighths. */
export function otherFractions(fraction: string): Fraction[] {
  const bottom = BOTTOMS.find((one) => fraction.endsWith(`/${one}`)) ?? 2;
  return Array.from({ length: bottom / 2 - 1 }, (_, at): Fraction => `${2 * at + 3}/${bottom}`);
}
