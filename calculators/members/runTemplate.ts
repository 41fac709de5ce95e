import { count, text } from '@/calculators/fields/build';
import { readFields, refuse, findProblem } from '@/calculators/fields/read';
import type { Field, Reading, WithProblem } from '@/calculators/fields/types';
import { isOverStock, readMark, warningsOf, type ScheduledBar } from '@/calculators/schedule/readMark';
import type { ScheduleRules } from '@/calculators/schedule/rules';
import { showRun } from '@/calculators/schedule/show';
import { lapField } from '@/calculators/steel/fields';
import { lapWarning } from '@/calculators/steel/fit';
import { LIMITS } from '@/constants/limits';
import { formatNumber, typedText } from '@/functions/measure/format';
import { GRAIN, roundDownTo } from '@/functions/rebar/grain';
import type { Basis } from '@/types/basis';
import type { Entries } from '@/types/measure';
import { fail, ok, type Result } from '@/types/result';
import { endWarning } from './barSets';
import { noteOf, summaryOf } from './describe';
import { SIZES } from './fields';
import { legEntry } from './legEntry';
import { lappedMarks } from './splitMark';
import type { BarSet, MemberTemplate } from './types';

export interface MemberMark {
  /** Without a mark: the schedule numbers it. */
  entries: Entries;
  bar: ScheduledBar;
  warnings: string[];
}

interface TemplateRun extends WithProblem {
  /** With the schedule's lap as the default. */
  basis: Basis;
  fields: Field[];
  reading: Reading;
  member?: { name: string; marks: MemberMark[]; kg: number; summary: string };
}

function fieldsOf(template: MemberTemplate, entries: Entries, rules: ScheduleRules, name: string): Field[] {
  const own = template.fields((key) => entries[key]?.text, rules.basis);
  const stock = Number.isFinite(rules.stock) ? `${showRun(rules.stock, rules.basis)} ` : '';
  return [
    ...own.filter(({ section }) => section === SIZES),
    count('count', 'Members', { section: SIZES, initial: '1' }),
    text('name', 'Name', LIMITS.name, { section: SIZES, optional: true, placeholder: name }),
    ...own.filter(({ section }) => section !== SIZES),
    { ...lapField(rules.basis.unitSystem, 'Laps'), help: `Bars longer than the schedule’s ${stock}stock are lapped.` },
  ];
}

/** Legs round down, so that no bar stands into its cover. */
function entriesOf(set: BarSet, basis: Basis): Entries {
  const { code, legs, turns, hooks, size, each } = set;
  const entries: Entries = {
    code: { text: code },
    size: { text: size.id },
    each: { text: String(each) },
    note: { text: noteOf(set, basis) },
  };
  for (const [letter, leg] of Object.entries(legs))
    entries[letter] = legEntry(roundDownTo(leg, GRAIN[basis.unitSystem]), basis);
  if (turns) entries.C = { text: typedText(turns, basis.decimalMark) };
  return hooks ? { ...entries, hookStart: { text: hooks }, hookEnd: { text: hooks } } : entries;
}

function marksOf(set: BarSet, member: Entries, rules: ScheduleRules): Result<MemberMark[]> {
  const failure = (why?: string): Result<never> => fail(`${set.role}: ${why}`, set.field);
  if (set.each > LIMITS.count)
    return failure(
      `a mark holds at most ${formatNumber(LIMITS.count, rules.basis.decimalMark)} bars a member. Check the units.`,
    );
  const whole = { ...entriesOf(set, rules.basis), ...member, mark: { text: '1' } };
  const { bar, problem } = readMark(whole, rules);
  if (!bar) return failure(problem);
  const lapped = isOverStock(bar, rules) ? lappedMarks(whole, bar, rules) : undefined;
  // A link cannot be lapped, and goes in whole with its warning: longer stock cures that.
  if (lapped && !lapped.ok && !bar.spec.shape.link) return failure(lapped.error);
  const own = [lapped?.ok && lapWarning(set.size), endWarning(set, bar, rules.basis)].flatMap((text) => text || []);
  return ok(
    (lapped?.ok ? lapped.value : [whole]).map((marked): MemberMark => {
      const read = readMark(marked, rules);
      const { mark: _, ...entries } = marked;
      return { entries, bar: read.bar!, warnings: [...warningsOf(read, rules), ...own] };
    }),
  );
}

function memberOf(
  template: MemberTemplate,
  reading: Reading,
  rules: ScheduleRules,
  name: string,
): Result<TemplateRun['member']> {
  if (rules.problem) return fail(`In the schedule’s settings, ${rules.problem}`);
  const sets = template.bars(reading, rules.basis);
  if (!sets.ok) return sets;
  const member = { member: { text: name }, members: { text: String(reading.values.count) } };
  const marks: MemberMark[] = [];
  for (const set of sets.value) {
    const made = marksOf(set, member, { ...rules, lapMultiplier: reading.values.lapMultiplier });
    if (!made.ok) return made;
    marks.push(...made.value);
  }
  const summary = summaryOf(sets.value, reading.values.cover, rules.basis);
  return ok({ name, marks, summary, kg: marks.reduce((total, { bar }) => total + bar.kg, 0) });
}

/** The first of "Beam 1", "Beam 2" and so on that no mark has as its member. */
export function freeName(title: string, taken: ReadonlySet<string>): string {
  let number = 1;
  while (taken.has(`${title} ${number}`)) number++;
  return `${title} ${number}`;
}

/** Reads a template's fields and, once they are valid, makes its marks by the schedule's rules. */
export function runTemplate(
  template: MemberTemplate,
  entries: Entries,
  rules: ScheduleRules,
  unnamed: string,
): TemplateRun {
  const basis = { ...rules.basis, lapMultiplier: rules.lapMultiplier };
  const fields = fieldsOf(template, entries, rules, unnamed);
  const reading = readFields(fields, entries, basis);
  const run = { basis, fields, reading };
  if (!reading.valid) return { ...run, ...findProblem(fields, reading) };
  const member = memberOf(template, reading, rules, reading.texts.name || unnamed);
  if (member.ok) return { ...run, member: member.value, isError: false };
  return { ...run, ...refuse(reading, member) };
}
