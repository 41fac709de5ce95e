import type { Fraction } from './press';

const TO_EIGHTHS: Fraction[] = ['1/8', '1/4', '3/8', '1/2', '5/8', '3/4', '7/8'];
const SIXTEENTHS: Fraction[] = ['3/16', '5/16', '7/16', '9/16', '11/16', '13/16', '15/16'];

/** The keypad's top row. Once a sixteenth has been keyed, it offers the other sixteenths in its place. */
export const fractionRow = (keyed: string): Fraction[] => (keyed.endsWith('/16') ? SIXTEENTHS : TO_EIGHTHS);

/** 1/16, or 5/16 once a `top` of 5 has been tapped after `in`. */
export const sixteenthKey = (top: string): Fraction => `${Number(top) > 0 && Number(top) < 16 ? Number(top) : 1}/16`;
