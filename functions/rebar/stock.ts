import { isUnder } from './checks';
import { roundToNearest } from './grain';

/** A hundredth of a millimetre: more than the last decimals of converted figures add up to. */
const SLACK = 1e-5;

/**
 * Whether a cut length is too long for one stock bar. It is cut as it is shown, to the nearest `grain`,
 * and one that is within the stock and only rounds up past it takes the whole bar.
 */
export const exceedsStock = (length: number, stock: number, grain: number): boolean =>
  length > stock + SLACK && isUnder(stock, roundToNearest(length, grain));
