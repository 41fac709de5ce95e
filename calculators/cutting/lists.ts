import { isOverStock, type ScheduledBar } from '@/calculators/schedule/scheduledBar';
import { showLength } from '@/calculators/schedule/show';
import type { BarSize } from '@/data/barSizes';
import type { Piece } from '@/functions/cutting/problem';
import type { Effort } from '@/functions/cutting/solver';
import { roundDown, roundTo, roundUp, settle } from '@/functions/measure/rounding';
import { GRAIN, roundToNearest } from '@/functions/rebar/grain';
import type { Display } from '@/types/basis';
import type { UnitSystem } from '@/types/measure';
import { fail, ok, type Result } from '@/types/result';

export type CutMark = Pick<ScheduledBar, 'mark' | 'size' | 'cutLength' | 'count'>;

/** Lengths are in metres. */
export interface Stock {
  length: number;
  /** As the user would order it: 12 m, 40 ft. */
  label: string;
  sawCut: number;
  effort: Effort;
}

/** One bar size's list for the solver, in whole units. */
export interface CutList {
  size: BarSize;
  stock: Stock;
  /** Each piece, and so the stock too, is a saw cut longer: the last piece of a bar needs no cut after it. */
  stockUnits: number;
  /** `cutLength` is the mark's as it is printed, in metres. */
  pieces: (Piece & { mark: CutMark; cutLength: number })[];
}

/** The schedule's own unit, unless the lengths are whole only in the other, so that exact fits stay exact. */
function unitFor(marks: readonly CutMark[], system: UnitSystem): number {
  const isWhole = (unit: number): boolean =>
    marks.every(({ cutLength }) => roundUp(cutLength / unit) === roundDown(cutLength / unit));
  return [GRAIN[system], GRAIN.metric, GRAIN.imperial].find(isWhole) ?? GRAIN[system];
}

function listOf(marks: readonly CutMark[], stock: Stock, system: UnitSystem): CutList {
  const unit = unitFor(marks, system);
  const sawCut = roundUp(stock.sawCut / unit);
  const wholeBar = Math.max(1, roundDown(stock.length / unit));
  const pieces = marks.map((mark) => {
    // A piece that fits the stock, and rounds up past it, takes the whole bar.
    const units = Math.min(wholeBar, Math.max(1, roundTo(settle(mark.cutLength / unit), 0)));
    return { mark, length: units + sawCut, count: mark.count, cutLength: roundToNearest(mark.cutLength, unit) };
  });
  return { size: marks[0].size, stock, stockUnits: wholeBar + sawCut, pieces };
}

/** One list for each size, thinnest first. */
export function cutLists(marks: readonly CutMark[], stock: Stock, display: Display): Result<CutList[]> {
  const tooLong = marks.find((mark) => isOverStock(mark, { stock: stock.length, basis: display }));
  if (tooLong)
    return fail(
      `Mark ${tooLong.mark} is ${showLength(tooLong.cutLength, display)}, longer than the ${stock.label} stock, and is not lapped. Change the mark, or choose longer stock.`,
    );
  const sizes = [...new Set(marks.map(({ size }) => size))].sort((a, b) => a.diameter - b.diameter);
  const listFor = (size: BarSize): CutList =>
    listOf(
      marks.filter((mark) => mark.size === size),
      stock,
      display.unitSystem,
    );
  return ok(sizes.map(listFor));
}
