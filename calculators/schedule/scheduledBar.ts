import type { BarSize } from '@/data/barSizes';
import { GRAIN } from '@/functions/rebar/grain';
import { exceedsStock } from '@/functions/rebar/stock';
import type { BarSpec, Cut } from '@/functions/rebar/types';
import type { Display } from '@/types/basis';

interface CountedBar {
  mark: string;
  note: string;
  spec: BarSpec;
  cut: Cut;
  members: number;
  each: number;
  /** Where `each` was found from these. */
  spaced?: { span: number; spacing: number };
  /** The cut length that a drawing or a file gave for the whole bar. */
  stated?: number;
  /** In diameters, where it does not take the schedule's lap. */
  ownLap?: number;
  /** It is not lapped however long it is, as where it is specially rolled or takes couplers. */
  keptWhole: boolean;
  /** Where it is a lapped piece of a longer bar: "Piece 1 of 2, lap 480 mm". */
  piece?: string;
  /** The legs that are hard to bend. */
  flags: string[];
}

/** A mark that can be cut, or a lapped piece of one. Lengths are in metres. */
export interface ScheduledBar extends CountedBar {
  size: BarSize;
  /** members × each */
  count: number;
  cutLength: number;
  totalLength: number;
  kg: number;
}

export function weighBar(bar: CountedBar): ScheduledBar {
  const { size } = bar.spec;
  const count = bar.members * bar.each;
  const totalLength = count * bar.cut.length;
  // Fields that follow a spread are slow to add without a JIT.
  return Object.assign({}, bar, { size, count, cutLength: bar.cut.length, totalLength, kg: totalLength * size.kgPerM });
}

export const isOverStock = (
  { cutLength }: Pick<ScheduledBar, 'cutLength'>,
  { stock, basis }: { stock: number; basis: Display },
): boolean => exceedsStock(cutLength, stock, GRAIN[basis.unitSystem]);
