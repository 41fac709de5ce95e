import { LIMITS } from '@/constants/limits';
import { formatNumber } from '@/functions/measure/format';
import { newId } from '@/functions/newId';
import type { Entries } from '@/types/measure';
import { fail, ok, type Result } from '@/types/result';
import type { Mark, ScheduleState } from '@/types/schedule';
import { MARK_LENGTH } from './markFields';
import { markKey } from './readSchedule';

export const SCHEDULE_FULL = `A schedule holds at most ${formatNumber(LIMITS.scheduleMarks, '.')} marks. Save this one and start another.`;

export const memberOf = ({ entries }: Mark): string => entries.member?.text.trim() ?? '';

export const takenMarks = (marks: readonly Mark[]): Set<string> =>
  new Set(marks.map(({ entries }) => markKey(entries)));

/** The first free mark that follows `after`: 01, 02 or B1, B2. */
export function nextMark(taken: ReadonlySet<string>, after = ''): string {
  const [, prefix, digits] = /^(.*?)(\d{1,6})$/.exec(after.trim()) ?? ['', '', '00'];
  for (let number = Number(digits) + 1; ; number++) {
    const mark = prefix + String(number).padStart(digits.length, '0');
    if (mark.length > MARK_LENGTH) return nextMark(taken);
    if (!taken.has(mark.toLowerCase())) return mark;
  }
}

/** Each member's marks, in the order that the members first appear. */
function byMember(marks: readonly Mark[]): Mark[][] {
  const groups = new Map<string, Mark[]>();
  for (const mark of marks) {
    const group = groups.get(memberOf(mark));
    if (group) group.push(mark);
    else groups.set(memberOf(mark), [mark]);
  }
  return [...groups.values()];
}

export const withMarks = (state: ScheduleState, marks: readonly Mark[]): ScheduleState => ({
  ...state,
  marks: byMember(marks).flat(),
});

/** Puts new marks in place of `removed` marks from `at`, numbering each that has no mark or one that is taken. */
function spliceMarks(
  state: ScheduleState,
  at: number,
  removed: number,
  added: readonly Entries[],
): Result<ScheduleState> {
  const [before, after] = [state.marks.slice(0, at), state.marks.slice(at + removed)];
  const kept = [...before, ...after];
  const { editing } = state;
  if (editing && !state.marks.some(({ id }) => id === editing.id)) kept.push(editing);
  if (kept.length + added.length > LIMITS.scheduleMarks) return fail(SCHEDULE_FULL);
  const taken = takenMarks(kept).add('');
  let last = before.at(-1)?.entries.mark?.text;
  const marks = added.map((entries): Mark => {
    last = taken.has(markKey(entries)) ? nextMark(taken, entries.mark?.text || last) : entries.mark.text;
    taken.add(last.trim().toLowerCase());
    return { id: newId(), entries: { ...entries, mark: { text: last } } };
  });
  return ok(withMarks(state, [...before, ...marks, ...after]));
}

export const appendMarks = (state: ScheduleState, added: readonly Entries[]): Result<ScheduleState> =>
  spliceMarks(state, state.marks.length, 0, added);

/** Puts new marks where a member's own stood. */
export function replaceMember(state: ScheduleState, member: string, added: readonly Entries[]): Result<ScheduleState> {
  const old = state.marks.filter((mark) => memberOf(mark) === member);
  return spliceMarks(removeMarks(state, old), state.marks.indexOf(old[0]), 0, added);
}

const GONE = 'That mark is no longer in the schedule';

export function replaceMark(state: ScheduleState, id: string, pieces: readonly Entries[]): Result<ScheduleState> {
  const at = state.marks.findIndex((mark) => mark.id === id);
  return at < 0 ? fail(GONE) : spliceMarks(state, at, 1, pieces);
}

export function duplicateMark(state: ScheduleState, id: string): Result<ScheduleState> {
  const at = state.marks.findIndex((mark) => mark.id === id);
  return at < 0 ? fail(GONE) : spliceMarks(state, at + 1, 0, [state.marks[at].entries]);
}

export const removeMarks = (state: ScheduleState, removed: readonly Mark[]): ScheduleState => {
  const ids = new Set(removed.map(({ id }) => id));
  return { ...state, marks: state.marks.filter(({ id }) => !ids.has(id)) };
};

/** Undoes a removal. A mark whose name has been taken since then gets the next free one. */
export const restoreMarks = (state: ScheduleState, removed: readonly Mark[], at: number): Result<ScheduleState> =>
  spliceMarks(
    state,
    at,
    0,
    removed.map(({ entries }) => entries),
  );

function swapped<T>(items: readonly T[], at: number, by: number): T[] {
  const moved = [...items];
  if (at >= 0 && at + by in items) [moved[at], moved[at + by]] = [items[at + by], items[at]];
  return moved;
}

/** Moves a mark one place within its member. */
export const moveMark = (state: ScheduleState, id: string, by: 1 | -1): ScheduleState => ({
  ...state,
  marks: byMember(state.marks).flatMap((group) =>
    swapped(
      group,
      group.findIndex((mark) => mark.id === id),
      by,
    ),
  ),
});

export function moveMember(state: ScheduleState, member: string, by: 1 | -1): ScheduleState {
  const groups = byMember(state.marks);
  return {
    ...state,
    marks: swapped(
      groups,
      groups.findIndex(([first]) => memberOf(first) === member),
      by,
    ).flat(),
  };
}

export const renameMember = (state: ScheduleState, member: string, text: string): ScheduleState =>
  withMarks(
    state,
    state.marks.map((mark) =>
      memberOf(mark) === member ? { ...mark, entries: { ...mark.entries, member: { text } } } : mark,
    ),
  );
