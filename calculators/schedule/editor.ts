import { entryOf } from '@/calculators/fields/read';
import { LIMITS } from '@/constants/limits';
import { newId } from '@/functions/newId';
import type { Entries, Entry } from '@/types/measure';
import { fail, ok, type Result } from '@/types/result';
import type { Mark, ScheduleState } from '@/types/schedule';
import { memberOf, nextMark, SCHEDULE_FULL, takenMarks, withMarks } from './edit';
import { listOf, markFields } from './markFields';
import { chosenShape, isLetter, shapeFields } from './markShape';
import type { ScheduleRules } from './rules';

/** What belongs to one mark alone. All else is carried over to the next. */
const isOwn = (key: string): boolean => isLetter(key) || ['each', 'span', 'spacing', 'note'].includes(key);

/** An empty mark with the member, size, shape, hooks and units of `like`, and the next free number. */
export function newMark({ marks }: ScheduleState, rules: ScheduleRules, like = marks.at(-1)): Result<Mark> {
  if (marks.length >= LIMITS.scheduleMarks) return fail(SCHEDULE_FULL);
  const entries: Entries = {};
  for (const [key, entry] of Object.entries(like?.entries ?? {}))
    entries[key] = isOwn(key) ? { text: '', unit: entry.unit } : entry;
  // The default size follows the unit system, and a mark must not.
  entries.size = entryOf(markFields(entries, rules).size, entries, rules.basis);
  entries.mark = { text: nextMark(takenMarks(marks), like?.entries.mark?.text) };
  return ok({ id: newId(), entries });
}

/** Names a new mark's member. A count of members that came with the old name goes with it. */
export function withMember(entries: Entries, member: Entry, marks: readonly Mark[]): Entries {
  const countOf = (name = ''): string =>
    marks.findLast((mark) => memberOf(mark) === name.trim())?.entries.members?.text ?? '1';
  const inherited = (entries.members?.text ?? '1') === countOf(entries.member?.text);
  return { ...entries, member, ...(inherited && { members: { text: countOf(member.text) } }) };
}

/** Changes the shape. A and B are kept, and so is each other letter that still measures the same thing. */
export function withShape(entries: Entries, code: string): Entries {
  const changed: Entries = { ...entries, code: { text: code } };
  const before = new Map(shapeFields(chosenShape(entries), entries).map(({ key, label }) => [key, label]));
  for (const { key, label } of shapeFields(chosenShape(changed), changed))
    if (isLetter(key) && key > 'B' && before.get(key) !== label) delete changed[key];
  return changed;
}

/** Puts the open mark into the schedule, finished or not, less what its shape does not use. An empty new one is dropped. */
export function closeEditor({ editing, ...state }: ScheduleState, rules: ScheduleRules): ScheduleState {
  if (!editing) return state;
  const entries: Entries = {};
  for (const { key, initial } of listOf(markFields(editing.entries, rules))) {
    const entry = editing.entries[key];
    if (entry && (entry.text || typeof initial === 'string')) entries[key] = entry;
  }
  const mark = { id: editing.id, entries };
  const { marks } = state;
  if (marks.some(({ id }) => id === mark.id))
    return withMarks(
      state,
      marks.map((one) => (one.id === mark.id ? mark : one)),
    );
  return Object.keys(entries).some(isOwn) ? withMarks(state, [...marks, mark]) : state;
}
