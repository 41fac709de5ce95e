import type { BarSize } from '@/data/barSizes';
import type { CutPlan } from '@/functions/cutting/solver';
import { sum } from '@/functions/measure/arithmetic';
import type { CutList, Stock } from './lists';

/** Equal pieces side by side on a bar. Lengths are in metres. */
export interface BarCut {
  length: number;
  /** On one bar. */
  copies: number;
  /** Whose they are, over all the repeats: marks of one length share a pattern, and do not multiply it. */
  marks: { mark: string; count: number }[];
}

export interface BarPattern {
  repeat: number;
  cuts: BarCut[];
  /** What is left of each bar. */
  offcut: number;
}

export interface Purchase {
  bars: number;
  /** No plan buys fewer bars. */
  bound: number;
  kg: number;
  /** The weight that the schedule asks for. */
  netKg: number;
}

export interface SizeOrder extends Purchase {
  size: BarSize;
  patterns: BarPattern[];
}

export interface SteelOrder extends Purchase {
  stock: Stock;
  sizes: SizeOrder[];
}

/** Hands out the pieces of each length to its marks, in the order of the schedule. */
function cutter({ pieces }: CutList): (units: number, copies: number, repeat: number) => BarCut {
  const owed = new Map<number, { length: number; marks: BarCut['marks'] }>();
  for (const { length, cutLength, mark, count } of pieces) {
    const { length: longest = 0, marks = [] } = owed.get(length) ?? {};
    marks.push({ mark: mark.mark, count });
    owed.set(length, { length: Math.max(longest, cutLength), marks });
  }
  return (units, copies, repeat) => {
    const { length, marks: queue } = owed.get(units)!;
    const marks: BarCut['marks'] = [];
    for (let wanted = copies * repeat; wanted > 0;) {
      const count = Math.min(wanted, queue[0].count);
      marks.push({ mark: queue[0].mark, count });
      wanted -= count;
      queue[0].count -= count;
      if (queue[0].count === 0) queue.shift();
    }
    return { length, copies, marks };
  };
}

function sizeOrder(list: CutList, { patterns, bars, bound }: CutPlan): SizeOrder {
  const { size, stock, pieces } = list;
  const cutOf = cutter(list);
  const patternOf = ({ repeat, lengths }: CutPlan['patterns'][number]): BarPattern => {
    const cuts = [...new Set(lengths)].map((units) =>
      cutOf(units, lengths.lastIndexOf(units) - lengths.indexOf(units) + 1, repeat),
    );
    const left = stock.length - sum(cuts.map(({ length, copies }) => (length + stock.sawCut) * copies));
    return { repeat, cuts, offcut: left > 1e-6 ? left : 0 };
  };
  return {
    size,
    bars,
    bound,
    kg: bars * stock.length * size.kgPerM,
    netKg: sum(pieces.map(({ mark }) => mark.cutLength * mark.count)) * size.kgPerM,
    patterns: patterns.map(patternOf),
  };
}

/** Turns the solver's plans, one for each list, back into marks, metres and kilograms. */
export function steelOrder(lists: CutList[], plans: CutPlan[], stock: Stock): SteelOrder {
  const sizes = lists.map((list, at) => sizeOrder(list, plans[at]));
  const total = (key: keyof Purchase): number => sum(sizes.map((size) => size[key]));
  return { stock, sizes, bars: total('bars'), bound: total('bound'), kg: total('kg'), netKg: total('netKg') };
}
