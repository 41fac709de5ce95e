import { entryFor } from '@/calculators/fields/entries';
import { shortText } from '@/calculators/fields/labels';
import { readingRules, readMark } from '@/calculators/schedule/readMark';
import { isChanged } from '@/calculators/work/changed';
import { LIMITS } from '@/constants/limits';
import { fromBase } from '@/functions/measure/convert';
import { formatMeasure, typedText } from '@/functions/measure/format';
import { roundTo } from '@/functions/measure/rounding';
import { endHeight } from '@/functions/members/bars';
import type { BarShape } from '@/functions/members/types';
import { isUnder } from '@/functions/rebar/checks';
import { GRAIN, roundDownTo } from '@/functions/rebar/grain';
import type { Method } from '@/functions/rebar/types';
import type { Basis } from '@/types/basis';
import type { Entries, Entry } from '@/types/measure';
import { fail, ok, type Result } from '@/types/result';
import { tooMany } from './mats';
import { spacingText } from './readSet';
import type { Drawn, WordedBars } from './types';

/** What a member's bars need to know of their schedule. */
export interface BarRules {
  basis: Basis;
  method: Method;
  step: number;
  lapMultiplier: number;
}

/** Like bars of one member, whole: the schedule numbers them, counts the members and laps them. */
export interface DerivedMark {
  /** Names the bars by their set and their place, and is the same after any edit. */
  key: string;
  entries: Entries;
  /** How its length and its number were found. */
  rule: string;
  flags: string[];
}

/** A leg as a detailer would type it: 2950, or 9' 8 1/2". It rounds down, so that no bar stands into its cover. */
function legEntry(length: number, { unitSystem, decimalMark }: Basis): Entry {
  const metres = roundDownTo(length, GRAIN[unitSystem]);
  if (unitSystem === 'metric') return entryFor(metres, 'mm', decimalMark);
  const text = formatMeasure(metres, 'ft', decimalMark);
  const onTheTape = Number.isInteger(roundTo(fromBase(metres, 'in') * 16, 5));
  return onTheTape ? { text, unit: 'in' } : { text, unit: 'in', exact: metres };
}

function shapeEntries({ code, legs, hooks, link, turns, coils }: BarShape, basis: Basis): Entries {
  const entries: Entries = { code: { text: code } };
  const put = (key: string, value = 0): void => {
    if (value) entries[key] = { text: typedText(value, basis.decimalMark) };
  };
  for (const [letter, leg] of Object.entries(legs)) entries[letter] = legEntry(leg, basis);
  put('C', coils);
  put('hookStart', hooks?.[0]);
  put('hookEnd', hooks?.[1]);
  put('legs', turns && turns.length + 1);
  turns?.forEach((turn, at) => put(`turn${at + 1}`, turn));
  return link ? { ...entries, bentAs: { text: 'link' } } : entries;
}

const noteOf = ({ role, spacing, detail }: WordedBars, basis: Basis): string =>
  [spacing ? `${role} at ${spacingText(spacing, basis)}` : role, detail].filter(Boolean).join(', ');

/** Ends that stand taller than the member can still be fixed, so they are a flag and not an error. */
function flagTallEnds(bars: WordedBars, basis: Basis): string | undefined {
  const { headroom } = bars;
  if (headroom === undefined || !isUnder(headroom, endHeight(bars))) return undefined;
  return `Its ends stand ${shortText(endHeight(bars), basis)}, with ${shortText(headroom, basis)} between the covers. Lay them over or turn them into a support.`;
}

/** The bands say where the bars lie, which only their drawing shows. */
type MarkBars = Omit<WordedBars, 'bands'>;

const keyOf = ({ set, place }: MarkBars): string => `${set}:${place}`;

function markOf(bars: MarkBars, ownLap: number, rules: BarRules): Result<DerivedMark> {
  const { basis } = rules;
  const { set, size, each, role, rule } = bars;
  const entries: Entries = {
    ...shapeEntries(bars.shape, basis),
    size: { text: size.id },
    each: { text: String(each) },
    note: { text: noteOf(bars, basis) },
    ...(ownLap > 0 && { lap: { text: typedText(ownLap, basis.decimalMark) } }),
  };
  const { problem } = readMark({ ...entries, mark: { text: '1' } }, rules);
  if (problem) return fail(`${role} cannot be made. ${problem}`, bars.field ?? set);
  return ok({
    key: keyOf(bars),
    entries,
    rule,
    flags: [bars.flag ?? [], flagTallEnds(bars, basis) ?? []].flat(),
  });
}

/** The marks that were last made, with all that they were made from. A key changes one set, and the rest are used again. */
let lastMade = new Map<string, { from: unknown[]; mark: DerivedMark }>();

/** A member's bars as marks, or the reason that one of them cannot be bent. */
export function marksOf(all: readonly WordedBars[], drawn: Drawn, rules: BarRules): Result<DerivedMark[]> {
  const { ownLap } = drawn.values;
  const made: typeof lastMade = new Map();
  const marks: DerivedMark[] = [];
  for (const { bands: _bands, ...bars } of all) {
    if (bars.each === 0) continue;
    if (bars.each > LIMITS.count) return tooMany(drawn, bars.set);
    const from = [bars, ownLap, ...readingRules(rules)];
    const last = lastMade.get(keyOf(bars));
    const mark = last && !isChanged(from, last.from) ? ok(last.mark) : markOf(bars, ownLap, rules);
    if (!mark.ok) return mark;
    made.set(mark.value.key, { from, mark: mark.value });
    marks.push(mark.value);
  }
  lastMade = made;
  return ok(marks);
}
