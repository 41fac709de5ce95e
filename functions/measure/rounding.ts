/** Drops floating-point dust, so that 14.000000000000002 counts as 14. */
export const settle = (value: number): number => Number(value.toPrecision(12));

/** Whole things to buy: rounds up to a multiple of `step`, ignoring dust. */
export const roundUp = (value: number, step = 1): number => settle(Math.ceil(settle(value / step)) * step);

/** How many fit: rounds down, ignoring dust. */
export const roundDown = (value: number): number => Math.floor(settle(value));

/** Rounds half away from zero as decimal arithmetic would: 1.005 is 1.01. */
export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  const rounded = Math.round(Number((Math.abs(value) * scale).toPrecision(15))) / scale;
  return value < 0 && rounded > 0 ? -rounded : rounded;
}
