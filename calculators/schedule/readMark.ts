import { findDoubts, findProblem, readFields, refuse } from '@/calculators/fields/read';
import type { Reading, WithProblem } from '@/calculators/fields/types';
import { barsInSpan } from '@/functions/rebar/barCount';
import { isUnder } from '@/functions/rebar/checks';
import { cutBar } from '@/functions/rebar/cutLength';
import type { BarSpec, Cut } from '@/functions/rebar/types';
import type { Doubt } from '@/types/doubt';
import type { Entries } from '@/types/measure';
import { barSizeOf } from './barSizeField';
import { cachedBy } from './cachedBy';
import { listOf, markFields, type MarkFields } from './markFields';
import { shapeOf } from './markShape';
import type { ScheduleRules } from './rules';
import { weighBar, type ScheduledBar } from './scheduledBar';
import { showFine } from './show';

export interface MarkReading extends WithProblem {
  groups: MarkFields;
  reading: Reading;
  /** As far as it is typed, so sizes may be absent. */
  spec: BarSpec;
  /** Known as soon as the shape is sized, before the count. */
  cut?: Cut;
  flags: string[];
  doubts: Doubt<Entries>[];
}

type MarkRules = Pick<ScheduleRules, 'basis' | 'method' | 'step'>;

/** All that a reading takes from the rules. Stock and lap are not among it, so changing them reads no mark again. */
export const readingRules = ({ basis, method, step }: MarkRules): unknown[] => [
  basis.unitSystem,
  basis.decimalMark,
  method,
  step,
];

const NO_PROBLEM: WithProblem = { isError: false };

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
    asLink: texts.bentAs === 'link',
  };
}

const isSized = ({ code, size, legs, hooks }: MarkFields, { fields, values }: Reading): boolean =>
  [code, size, ...legs, ...hooks].every(({ kind, key }) =>
    kind === 'choice' ? !fields[key].error : values[key] !== undefined,
  );

/** Reads what was typed for one mark and, as far as that allows, cuts its bar. */
export const readMark = cachedBy((entries: Entries, rules: MarkRules): MarkReading => {
  const groups = markFields(entries, rules);
  const fields = listOf(groups);
  const reading = readFields(fields, entries, rules.basis);
  const spec = specOf(reading);
  const doubts = findDoubts(fields, reading);
  const sized = reading.valid || isSized(groups, reading);
  const cutting = sized ? cutBar(spec, rules, (metres) => showFine(metres, rules.basis)) : undefined;
  if (cutting && !cutting.ok) return { groups, reading, spec, doubts, flags: [], ...refuse(reading, cutting) };
  if (reading.values.spacing !== undefined && isUnder(reading.values.spacing, spec.size.diameter))
    refuse(reading, { field: 'spacing', error: 'Less than the bar’s own diameter' });
  const { cut, flags = [] } = cutting?.value ?? {};
  const { problem, isError } = reading.valid ? NO_PROBLEM : findProblem(fields, reading);
  return { groups, reading, spec, doubts, cut, flags, problem, isError };
}, readingRules);

/** The whole bar of a mark that has no problem. `memberCount` serves unless the mark has a count of members of its own. */
export function barOf({ reading, spec, cut, flags }: MarkReading, memberCount?: number): ScheduledBar | undefined {
  const { texts, values } = reading;
  const members = values.members || memberCount;
  if (!reading.valid || !cut || !members) return undefined;
  const { span, spacing, each = barsInSpan(span, spacing) } = values;
  const spaced = spacing ? { span, spacing } : undefined;
  const stated = values.stated || undefined;
  const ownLap = values.lap || undefined;
  const { mark, note } = texts;
  const keptWhole = texts.overStock === 'whole';
  return weighBar({ mark, note, spec, cut, members, each, spaced, stated, ownLap, keptWhole, flags });
}
