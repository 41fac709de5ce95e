import { plusPercent } from '@/functions/measure/arithmetic';
import { roundUp } from '@/functions/measure/rounding';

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
