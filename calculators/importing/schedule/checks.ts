// The file's own sums, set against the same sums made afresh.
import type { Layout } from '@/calculators/importing/layout';
import type { ScheduleRules } from '@/calculators/schedule/rules';
import { showRun, showWeight } from '@/calculators/schedule/show';
import { findBarSize } from '@/data/barSizes';
import { toBase } from '@/functions/measure/convert';
import { labelKey, numberIn } from '@/functions/table/cells';
import type { FileMember } from './members';
import { lengthIn } from './lengths';
import type { FileUnits } from './units';

type Marks = FileMember['marks'];

/** Remarks on each row whose total length is not its count times its length, allowing for the column's rounding. */
export function checkRowTotals(marks: Marks, units: FileUnits, rules: ScheduleRules): number {
  if (units.lengthRole === 'totalLength') return 0;
  const totalled = marks.filter(({ row, length }) => length && row.cells.totalLength !== undefined);
  const figures = totalled.map(({ row }) => numberIn(row.cells.totalLength!, units.mark) ?? 0);
  const step =
    [1, 0.1].find((one) => figures.every((figure) => Math.abs(figure / one - Math.round(figure / one)) < 1e-6)) ?? 0.01;
  const rounding = toBase(step / 2, units.unitOf('totalLength'));
  return totalled.filter(({ row, members, each, length, remarks }) => {
    const theirs = lengthIn(row.cells, 'totalLength', units, rules)?.metres;
    const ours = members * each * length!;
    if (!theirs || Math.abs(theirs - ours) <= rounding + ours / 1000) return false;
    return remarks.push(
      `The file’s total is ${showRun(theirs, rules.basis)}, but count × length is ${showRun(ours, rules.basis)}`,
    );
  }).length;
}

/** Weights that are rounded up row by row stay within this share. */
const SAME_WEIGHT = 0.03;

/** A notice where the file's weights are not those of its bars, as when they hide an allowance. */
export function checkWeights(
  { labelOf }: Layout<string>,
  marks: Marks,
  units: FileUnits,
  { basis }: ScheduleRules,
): string[] {
  const label = labelOf('weight');
  if (label === undefined) return [];
  let [figures, ours, us] = [0, 0, false];
  for (const { row, entries, members, each, length } of marks) {
    const figure = numberIn(row.cells.weight ?? '', units.mark);
    const size = findBarSize(entries.size.text)!;
    if (!figure || !length) continue;
    figures += figure;
    ours += members * each * length * size.kgPerM;
    us = size.system === 'imperial';
  }
  const key = labelKey(label);
  const inPounds = /\blbs?\b/.test(key) || (us && !/\bkgs?\b/.test(key));
  const theirs = toBase(figures, /\b(t|mt|tonnes?|tons?)\b/.test(key) ? 'tonne' : inPounds ? 'lb' : 'kg');
  const over = theirs / ours - 1;
  if (!(Math.abs(over) > SAME_WEIGHT)) return [];
  const by = `${Math.round(Math.abs(over) * 100)}% ${over > 0 ? 'more' : 'less'}`;
  return [`The file’s weights add up to ${showWeight(theirs, basis)}, ${by} than its bars weigh. They are not used.`];
}
