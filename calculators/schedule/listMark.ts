import type { WithProblem } from '@/calculators/fields/types';
import type { DerivedMark } from '@/calculators/members/reinforce';
import { lapWarning } from '@/calculators/steel/fit';
import { toBase } from '@/functions/measure/convert';
import { isUnder } from '@/functions/rebar/checks';
import type { Entries, UnitSystem } from '@/types/measure';
import type { KeptMark, Mark } from '@/types/schedule';
import { cachedBy } from './cachedBy';
import { entriesOfDerived, hasMoved } from './derivedEdit';
import { lapBar } from './lapBar';
import { barOf, readingRules, readMark, type MarkReading } from './readMark';
import type { ScheduleRules } from './rules';
import { isOverStock, type ScheduledBar } from './scheduledBar';
import { showLength } from './show';

/** A mark in its member: counted, lapped and flagged. */
export interface ListedMark extends WithProblem {
  /** An own mark's id, or a derived mark's key. */
  id: string;
  name: string;
  entries: Entries;
  read: MarkReading;
  /** The bar before any lap. Absent while there is a problem. */
  whole?: ScheduledBar;
  /** What is cut: the whole bar, or its lapped pieces. */
  bars: ScheduledBar[];
  flags: string[];
  /** Its stated length is too far from ours. */
  differs: boolean;
  /** Why a bar that is longer than stock could not be lapped. */
  unlapped?: string;
  /** Set for a mark that the member's reinforcement makes. `moved`: the member has changed since it was edited. */
  derived?: { rule: string; edited: boolean; moved: boolean };
}

const STATED_TOLERANCE: Record<UnitSystem, number> = { metric: toBase(25, 'mm'), imperial: toBase(1, 'in') };

export const MOVED = 'Its member changed after this edit';

type Laps = Pick<ListedMark, 'bars' | 'flags' | 'unlapped'>;

function lapsOf(whole: ScheduledBar, rules: ScheduleRules): Laps {
  if (!isOverStock(whole, rules)) return { bars: [whole], flags: whole.flags };
  if (whole.keptWhole)
    return { bars: [whole], flags: [`Longer than the ${rules.stockText} stock, and kept whole`, ...whole.flags] };
  const lapped = lapBar(whole, rules);
  if (!lapped.ok) {
    const unlapped = `Longer than the ${rules.stockText} stock, and not lapped. ${lapped.error}`;
    return { bars: [whole], flags: [unlapped, ...whole.flags], unlapped };
  }
  const flags = [lapWarning(whole.size) ?? [], ...lapped.value.map((piece) => piece.flags)].flat();
  return { bars: lapped.value, flags: [...new Set(flags)] };
}

const statedFlag = (stated: number, over: number, { basis }: ScheduleRules): string =>
  `Stated as ${showLength(stated, basis)}: ${showLength(Math.abs(over), basis)} ${over > 0 ? 'longer' : 'shorter'}`;

function listMark({ id, entries }: Mark, rules: ScheduleRules, memberCount: number | undefined): ListedMark {
  const read = readMark(entries, rules);
  const { reading, cut, isError } = read;
  const { stated } = reading.values;
  const whole = barOf(read, memberCount);
  const laps: Laps = whole ? lapsOf(whole, rules) : { bars: [], flags: read.flags };
  const over = cut && stated ? stated - cut.length : 0;
  const differs = isUnder(STATED_TOLERANCE[rules.basis.unitSystem], Math.abs(over));
  return {
    id,
    name: reading.texts.mark,
    entries,
    read,
    whole,
    bars: laps.bars,
    unlapped: laps.unlapped,
    flags: differs ? [statedFlag(stated, over, rules), ...laps.flags] : laps.flags,
    differs,
    problem: whole ? undefined : (read.problem ?? 'Its member has no count'),
    isError,
  };
}

/** All that a listed mark takes from the rules. */
export const listingRules = (rules: ScheduleRules): unknown[] => [
  ...readingRules(rules),
  rules.stock,
  rules.stockText,
  rules.lapMultiplier,
];

export const listOwnMark = cachedBy(listMark, (rules, memberCount) => [...listingRules(rules), memberCount]);

function listDerived(
  { key, entries, rule, flags }: DerivedMark,
  kept: KeptMark | undefined,
  rules: ScheduleRules,
  memberCount: number | undefined,
): ListedMark {
  const listed = listMark({ id: key, entries: entriesOfDerived(entries, kept) }, rules, memberCount);
  const edit = kept?.edit;
  const moved = edit !== undefined && hasMoved(edit.over, entries, rules);
  // The member's flags are about the bar that it made, which another shape is not.
  const own = edit?.entries.code ? [] : flags;
  return {
    ...listed,
    flags: [...new Set([...(moved ? [MOVED] : []), ...listed.flags, ...own])],
    derived: { rule, edited: edit !== undefined, moved },
  };
}

export const listDerivedMark = cachedBy(listDerived, (kept, rules, memberCount) => [
  kept,
  ...listingRules(rules),
  memberCount,
]);
