import { isUnder } from '@/functions/rebar/checks';
import { GRAIN } from '@/functions/rebar/grain';
import type { Entries, Entry } from '@/types/measure';
import type { KeptMark } from '@/types/schedule';
import { isHookKey } from './markFields';
import { isLetter } from './markShape';
import { barOf, readMark } from './readMark';
import type { ScheduleRules } from './rules';

/** The entries whose meaning depends on the shape. */
const isOfShape = (key: string): boolean =>
  isLetter(key) || isHookKey(key) || /^(code|legs|turn\d+|hand\d+)$/.test(key);

const only = (entries: Entries, keeps: (key: string) => boolean): Entries =>
  Object.fromEntries(Object.entries(entries).filter(([key]) => keeps(key)));

/** A derived mark as it stands: what was not edited follows the member, unless it now belongs to another shape. */
export function entriesOfDerived(derived: Entries, { mark = '', edit }: KeptMark = {}): Entries {
  if (!edit) return { ...derived, mark: { text: mark } };
  const { entries, over } = edit;
  const reshaped = Object.keys(entries).some(isOfShape) && (entries.code ?? over.code)?.text !== derived.code?.text;
  const under = reshaped ? { ...only(derived, (key) => !isOfShape(key)), ...only(over, isOfShape) } : derived;
  return { ...under, ...entries, mark: { text: mark } };
}

/** What a choice reads as where a member's reinforcement leaves it out. */
const UNSAID: Record<string, string> = {
  hookStart: '0',
  hookEnd: '0',
  bentAs: 'bar',
  countBy: 'count',
  overStock: 'lap',
};

const isSameEntry = (a: Entry, b: Entry): boolean => a.text === b.text && a.unit === b.unit;

/**
 * What to keep so that a derived mark reads as `entries`. An entry that is typed back to what was derived is no longer
 * an edit. One that stands as it was typed `before` still is, though its member has come to agree with it.
 */
export function keepEdit(derived: Entries, { mark, ...entries }: Entries, before: Entries = {}): KeptMark {
  const changed: Entries = {};
  for (const key of Object.keys({ ...derived, ...entries })) {
    const unsaid = { text: UNSAID[key] ?? '' };
    const entry = entries[key] ?? unsaid;
    const stands = before[key] && isSameEntry(entry, before[key]);
    if (stands || !isSameEntry(entry, derived[key] ?? unsaid)) changed[key] = entry;
  }
  return { mark: mark?.text, ...(Object.keys(changed).length > 0 && { edit: { entries: changed, over: derived } }) };
}

/** Whether a member now makes other bars than it did. A switch of units moves a leg by less than it can be measured. */
export function hasMoved(before: Entries, now: Entries, rules: ScheduleRules): boolean {
  const [was, is] = [before, now].map((entries) => barOf(readMark({ ...entries, mark: { text: '1' } }, rules), 1));
  if (!was || !is) return was !== is;
  const kind = ({ spec, size, each }: typeof was): string => [spec.shape.code, spec.hooks, size.id, each].join();
  const differs = (letter: string): boolean =>
    isUnder(GRAIN.imperial, Math.abs(was.spec.sizes[letter] - (is.spec.sizes[letter] ?? 0)));
  return kind(was) !== kind(is) || Object.keys(was.spec.sizes).some(differs);
}
