import { readFields, refuse, findProblem } from '@/calculators/fields/read';
import type { Field, Reading } from '@/calculators/fields/types';
import type { BarSize } from '@/data/barSizes';
import { barsInSpan } from '@/functions/rebar/barCount';
import { isUnder } from '@/functions/rebar/checks';
import { cutBar } from '@/functions/rebar/cutLength';
import type { BarSpec, Cut } from '@/functions/rebar/types';
import type { Entries } from '@/types/measure';
import { barSizeOf } from './barSizeField';
import { listOf, markFields, type MarkFields } from './markFields';
import { shapeOf } from './markShape';
import type { ScheduleRules } from './rules';
import { showLength } from './show';

/** A mark that can be cut. Lengths are in metres. */
export interface ScheduledBar {
  mark: string;
  member: string;
  note: string;
  size: BarSize;
  code: string;
  members: number;
  each: number;
  /** members × each */
  count: number;
  cutLength: number;
  totalLength: number;
  kg: number;
  /** The legs that are hard to bend. */
  flags: string[];
  spec: BarSpec;
  cut: Cut;
}

export interface MarkReading {
  groups: MarkFields;
  fields: Field[];
  reading: Reading;
  /** As far as it is typed, so sizes may be absent. */
  spec: BarSpec;
  /** Known as soon as the shape is sized, before the count. */
  cut?: Cut;
  flags: string[];
  bar?: ScheduledBar;
  /** Why there is no bar. */
  problem?: string;
  /** The problem is a fault in what was typed, and not just an empty field. */
  isError: boolean;
}

type MarkRules = Pick<ScheduleRules, 'basis' | 'method' | 'step'>;

function specOf(reading: Reading): BarSpec {
  const { texts, values } = reading;
  const shape = shapeOf(reading);
  const { allowance = 0, allowanceStart = allowance, allowanceEnd = allowance } = values;
  const sizes: Record<string, number> = {};
  for (const letter in shape.sample) if (values[letter]) sizes[letter] = values[letter];
  return {
    shape,
    size: barSizeOf(reading, 'size'),
    sizes,
    hooks: [Number(texts.hookStart ?? 0), Number(texts.hookEnd ?? 0)],
    allowances: [allowanceStart, allowanceEnd],
  };
}

function barOf({ texts, values }: Reading, spec: BarSpec, cut: Cut, flags: string[]): ScheduledBar {
  const { mark, member, note, code } = texts;
  const { members, each = barsInSpan(values.span, values.spacing) } = values;
  const { size } = spec;
  const count = members * each;
  const totalLength = count * cut.length;
  const kg = totalLength * size.kgPerM;
  return {
    mark,
    member,
    note,
    size,
    code,
    members,
    each,
    count,
    cutLength: cut.length,
    totalLength,
    kg,
    flags,
    spec,
    cut,
  };
}

/** Reads what was typed for one mark and, as far as that allows, cuts and counts its bar. */
export function readMark(entries: Entries, rules: MarkRules): MarkReading {
  const groups = markFields(entries, rules);
  const fields = listOf(groups);
  const reading = readFields(fields, entries, rules.basis);
  const spec = specOf(reading);
  const read: MarkReading = { groups, fields, reading, spec, flags: [], isError: false };
  const isRead = ({ kind, key }: Field): boolean => kind === 'choice' || reading.values[key] !== undefined;

  if (groups.legs.every(isRead) && groups.hooks.every(isRead)) {
    const result = cutBar(spec, rules, (metres) => showLength(metres, rules.basis));
    if (!result.ok) return { ...read, ...refuse(reading, result) };
    Object.assign(read, result.value);
  }
  if (reading.values.spacing !== undefined && isUnder(reading.values.spacing, spec.size.diameter))
    refuse(reading, { field: 'spacing', error: 'Less than the bar’s own diameter' });
  if (reading.valid && read.cut) return { ...read, bar: barOf(reading, spec, read.cut, read.flags) };
  return { ...read, ...findProblem(fields, reading) };
}

export const isOverStock = (
  { cutLength }: Pick<ScheduledBar, 'cutLength'>,
  { stock }: Pick<ScheduleRules, 'stock'>,
): boolean => isUnder(stock, cutLength);

/** All that the yard should be warned of. The stock length is no part of a reading, so changing it re-reads no mark. */
export function warningsOf({ cut, flags }: Pick<MarkReading, 'cut' | 'flags'>, rules: ScheduleRules): string[] {
  if (!cut || !isOverStock({ cutLength: cut.length }, rules)) return flags;
  return [`Longer than the ${rules.stockText} stock`, ...flags];
}
