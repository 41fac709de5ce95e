import type { BarSize } from '@/data/barSizes';
import { plusPercent } from '@/functions/measure/arithmetic';
import { counted } from '@/functions/measure/format';
import type { Basis } from '@/types/basis';
import type { Entries } from '@/types/measure';
import type { Mark, ScheduleState } from '@/types/schedule';
import { readMark, type MarkReading, type ScheduledBar } from './readMark';
import { scheduleRules, type ScheduleRules } from './rules';

const MARK_TAKEN = 'Another bar has this mark';

export interface Subtotal {
  count: number;
  /** In metres. */
  length: number;
  kg: number;
}

export interface ScheduleTotals {
  bars: (ScheduledBar & { id: string })[];
  /** Thinnest first. */
  bySize: (Subtotal & { size: BarSize })[];
  byMember: (Subtotal & { member: string })[];
  count: number;
  netKg: number;
  /** With wastage. */
  grossKg: number;
}

export interface ListedMark {
  id: string;
  read: MarkReading;
}

export interface ScheduleReading {
  rules: ScheduleRules;
  marks: ListedMark[];
  /** Absent while the schedule is empty or a mark is wrong. */
  bars?: ScheduleTotals['bars'];
  /** Absent too while a setting is wrong. */
  totals?: ScheduleTotals;
  problem?: string;
}

/** Marks are told apart whatever their case. */
export const markKey = (entries: Entries): string => entries.mark?.text.trim().toLowerCase() ?? '';

/** The same reading, refused because its mark is not unique. */
export function withTakenMark(read: MarkReading): MarkReading {
  const fields = { ...read.reading.fields, mark: { ...read.reading.fields.mark, error: MARK_TAKEN } };
  return { ...read, reading: { ...read.reading, fields }, bar: undefined, problem: MARK_TAKEN, isError: true };
}

/** Remembers an answer for as long as its subject lives and the rules that it was found by hold. */
function cached<K extends object, V>(find: (subject: K, rules: ScheduleRules) => V): typeof find {
  const answers = new WeakMap<K, { signature: string; answer: V }>();
  return (subject, rules) => {
    const signature = `${rules.basis.unitSystem}${rules.basis.decimalMark}${rules.method}${rules.step}`;
    const known = answers.get(subject);
    if (known?.signature === signature) return known.answer;
    const answer = find(subject, rules);
    answers.set(subject, { signature, answer });
    return answer;
  };
}

const listMark = cached(({ id, entries }: Mark, rules): ListedMark => ({ id, read: readMark(entries, rules) }));

function subtotals<K>(bars: readonly ScheduledBar[], keyOf: (bar: ScheduledBar) => K): [K, Subtotal][] {
  const groups = new Map<K, Subtotal>();
  for (const bar of bars) {
    const { count, length, kg } = groups.get(keyOf(bar)) ?? { count: 0, length: 0, kg: 0 };
    groups.set(keyOf(bar), { count: count + bar.count, length: length + bar.totalLength, kg: kg + bar.kg });
  }
  return [...groups];
}

function netTotals(marks: readonly ListedMark[]): Omit<ScheduleTotals, 'grossKg'> {
  const bars = marks.map(({ id, read }) => ({ ...read.bar!, id }));
  const bySize = subtotals(bars, ({ size }) => size)
    .map(([size, subtotal]) => ({ size, ...subtotal }))
    .sort((a, b) => a.size.diameter - b.size.diameter);
  const byMember = subtotals(bars, ({ member }) => member).map(([member, subtotal]) => ({ member, ...subtotal }));
  const count = bySize.reduce((total, size) => total + size.count, 0);
  return { bars, bySize, byMember, count, netKg: bySize.reduce((total, { kg }) => total + kg, 0) };
}

const readMarks = cached((typed: readonly Mark[], rules) => {
  const seen = new Set<string>();
  const marks = typed.map((mark) => {
    const listed = listMark(mark, rules);
    const key = markKey(mark.entries);
    const taken = key !== '' && seen.has(key);
    seen.add(key);
    return taken ? { id: mark.id, read: withTakenMark(listed.read) } : listed;
  });
  const wrong = marks.filter(({ read }) => !read.bar);
  if (wrong.length === 0) return marks.length ? { marks, net: netTotals(marks) } : { marks, problem: 'Add a bar mark' };
  const name = wrong[0].read.reading.texts.mark;
  const which = wrong.length === 1 && name ? `mark ${name}` : counted(wrong.length, 'mark', rules.basis.decimalMark);
  return { marks, problem: `Fix ${which} to see the total` };
});

/** Reads a whole schedule. Only the marks that have changed since the last call are read again. */
export function readSchedule(state: Omit<ScheduleState, 'kind'>, basis: Basis): ScheduleReading {
  const rules = scheduleRules(state, basis);
  const { marks, net, problem } = readMarks(state.marks, rules);
  if (rules.problem || !net) return { rules, marks, bars: net?.bars, problem: rules.problem ?? problem };
  return { rules, marks, bars: net.bars, totals: { ...net, grossKg: plusPercent(net.netKg, rules.wastagePct) } };
}
