import { entryOf } from '@/calculators/fields/read';
import { newId } from '@/functions/newId';
import type { Basis } from '@/types/basis';
import type { JobState } from '@/types/job';
import type { Entries } from '@/types/measure';
import type { Mark } from '@/types/schedule';
import { originalName } from './copyNames';
import { findOwnMark, keepNumbers, removeMark, type MarkPlace } from './editMarks';
import { isHookKey, MARK_LENGTH, markFields } from './markFields';
import { chosenShape, isLetter, shapeFields } from './markShape';
import { splitName } from './markNames';
import { lastNumber, numberText } from './numbering';
import { markKey, namesOf, readSchedule } from './readSchedule';
import { scheduleRules } from './rules';

/** What belongs to one mark alone. */
const isOwn = (key: string): boolean =>
  isLetter(key) || ['each', 'span', 'spacing', 'stated', 'lap', 'overStock', 'note'].includes(key);

/** The names that the job's marks take up, and those that its members hold for bars that a revision may bring back. */
export function takenNames(job: JobState, basis: Basis): Set<string> {
  const listed = readSchedule(job, basis).members.flatMap(({ marks }) => marks.flatMap((mark) => namesOf(mark)));
  const held = job.members.flatMap(({ derived }) => Object.values(derived).flatMap(({ mark }) => mark ?? []));
  return new Set([...listed, ...held.map(markKey)]);
}

/** The next number, in the series of `after`. A series that the user is typing runs on from their own number: B1, B2. */
function nextName(job: JobState, basis: Basis, after: string | undefined, runsOn: boolean): string {
  const taken = takenNames(job, basis);
  const { series, digits } = splitName(after && originalName(after, taken));
  const next = lastNumber(job) + 1;
  const names = [...(runsOn && series ? [Number(digits) + 1] : []), next].map(
    (number) => series + numberText(number, digits.length || undefined),
  );
  return names.find((name) => name.length <= MARK_LENGTH && !taken.has(markKey(name))) ?? numberText(next);
}

/**
 * An empty mark with the size, shape and units of `like`. Only one that `follows` it, while it is still
 * in the user's sight, takes its hooks and its count of members too.
 */
export function newMark(job: JobState, basis: Basis, like: Entries = {}, follows = false): Mark {
  const rules = scheduleRules(job, basis);
  const shown = markFields(like, rules).hooks.map(({ key }) => key);
  const entries: Entries = {};
  for (const [key, entry] of Object.entries(like)) {
    if (!isOwn(key)) {
      if (isHookKey(key) ? follows && shown.includes(key) : follows || key !== 'members') entries[key] = entry;
    } else if (entry.unit) entries[key] = { text: '', unit: entry.unit };
  }
  // The default size follows the unit system, and a mark must not.
  entries.size = entryOf(markFields(entries, rules).size, entries, rules.basis);
  entries.mark = { text: nextName(job, basis, like.mark?.text, follows) };
  return { id: newId(), entries };
}

/** Ends the typing of a mark. A new one with nothing typed is dropped, and `lastMark` goes back to what it was before. */
export function closeMark(job: JobState, place: MarkPlace, before?: Pick<JobState, 'lastMark'>): JobState {
  const mark = findOwnMark(job, place);
  const isBlank = mark && !Object.entries(mark.entries).some(([key, { text }]) => isOwn(key) && text.trim());
  return before && isBlank ? { ...removeMark(job, place), lastMark: before.lastMark } : keepNumbers(job);
}

/** Changes the shape, which takes its hooks off. A and B are kept, and so is each letter that still measures the same thing. */
export function withShape(entries: Entries, code: string): Entries {
  const from = chosenShape(entries);
  const changed: Entries = { ...entries, code: { text: code } };
  const to = chosenShape(changed);
  if (from === to) return changed;
  const before = new Map(shapeFields(from, entries).map(({ key, label }) => [key, label]));
  // A cut length is no leg, except of a straight bar.
  const keepsLegs = ![from, to].some(({ form }) => form === 'bare') || [from, to].some(({ legs }) => legs.length === 1);
  for (const { key, label } of shapeFields(to, changed))
    if (isLetter(key) && (key > 'B' || !keepsLegs) && before.get(key) !== label) delete changed[key];
  for (const key of Object.keys(entries).filter(isHookKey)) delete changed[key];
  if (from.form === 'bare' && entries.A && !entries.stated?.text) changed.stated = entries.A;
  return changed;
}
