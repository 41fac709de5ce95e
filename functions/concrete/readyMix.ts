import { plusPercent } from '@/functions/measure/arithmetic';
import { roundDown, roundTo, roundUp, settle } from '@/functions/measure/rounding';

export interface Delivery {
  /** With wastage, before rounding. */
  neededM3: number;
  orderM3: number;
  trucks: number;
}

/** One grade of ready-mix, up to the supplier's step. The dry factor has no part in it. */
export function deliveryOf(wetM3: number, wastagePct: number, stepM3: number, truckM3: number): Delivery {
  const neededM3 = plusPercent(wetM3, wastagePct);
  const orderM3 = roundUp(neededM3 / stepM3) * stepM3;
  return { neededM3, orderM3, trucks: roundUp(orderM3 / truckM3) };
}

/** A last load of at most this share of a truck is worth a word with the supplier. */
const NEARLY_EMPTY = 0.25;

export interface Loads {
  /** How many trucks come full. */
  full: number;
  /** What the last truck brings where it is not full, or 0. */
  rest: number;
  /** A further truck comes for very little. */
  nearlyEmpty: boolean;
}

/** An order as truck loads. Both sizes are in one unit, which is also that of `rest`. */
export function splitIntoLoads(order: number, truckLoad: number): Loads {
  const full = roundDown(order / truckLoad);
  const rest = full === roundUp(order / truckLoad) ? 0 : roundTo(order - full * truckLoad, 9);
  return { full, rest, nearlyEmpty: full > 0 && rest > 0 && settle(rest / truckLoad) <= NEARLY_EMPTY };
}
