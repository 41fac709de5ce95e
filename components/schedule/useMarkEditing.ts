import { useState } from 'react';
import { Keyboard } from 'react-native';
import { splitMark } from '@/calculators/members/splitMark';
import { duplicateMark, removeMarks, restoreMarks } from '@/calculators/schedule/edit';
import { closeEditor, newMark } from '@/calculators/schedule/editor';
import type { ScheduleRules } from '@/calculators/schedule/rules';
import { accepted, dismissToast, toast } from '@/components/common/toast';
import { useStableCallback } from '@/hooks/useStableCallback';
import type { Work } from '@/hooks/useWork';
import { successFeedback } from '@/services/haptics';
import type { Entries } from '@/types/measure';
import type { Mark, ScheduleState } from '@/types/schedule';

/** What the list and the editor can do to marks. Each function stays the same from one render to the next. */
export interface MarkEditing {
  /** The mark that is open. */
  mark?: Mark;
  /** The name of the mark that "Add and next" has just added. */
  justAdded?: string;
  add: () => void;
  open: (id: string) => void;
  change: (change: (entries: Entries) => Entries) => void;
  close: () => void;
  addAndNext: () => void;
  duplicate: (id: string) => void;
  remove: (ids: readonly string[], what: string) => void;
  split: (id: string) => void;
}

export function useMarkEditing({ state, update, basis }: Work<ScheduleState>, rules: ScheduleRules): MarkEditing {
  // An open mark enters the work only at its first change, so that looking at a saved schedule does not edit it.
  const [opened, setOpened] = useState<{ mark?: Mark; justAdded?: string }>({});
  const mark = state.editing ?? opened.mark;
  const put = (next?: ScheduleState): void => next && update(() => next);
  const show = (next?: Mark, justAdded?: string): void => {
    // An Undo that is still on offer would change the list under the editor.
    if (next) dismissToast();
    else Keyboard.dismiss();
    setOpened({ mark: next, justAdded });
  };
  const commit = (): ScheduleState => {
    const next = state.editing ? closeEditor(state, rules) : state;
    if (next !== state) put(next);
    return next;
  };

  return {
    mark,
    justAdded: opened.justAdded,
    add: useStableCallback(() => show(accepted(newMark(state, rules)))),
    open: useStableCallback((id) => show(state.marks.find((one) => one.id === id))),
    change: useStableCallback((change) =>
      update((now) => {
        const open = now.editing ?? mark;
        return open ? { ...now, editing: { id: open.id, entries: change(open.entries) } } : now;
      }),
    ),
    close: useStableCallback(() => {
      commit();
      show();
    }),
    addAndNext: useStableCallback(() => {
      successFeedback();
      show(accepted(newMark(commit(), rules, mark)), mark?.entries.mark?.text);
    }),
    duplicate: useStableCallback((id) => {
      const next = accepted(duplicateMark(state, id));
      put(next);
      show(next?.marks[next.marks.findIndex((one) => one.id === id) + 1]);
    }),
    remove: useStableCallback((ids, what) => {
      const before = state.editing ? closeEditor(state, rules) : state;
      const removed = before.marks.filter(({ id }) => ids.includes(id));
      const at = before.marks.indexOf(removed[0]);
      if (removed.length || state.editing) put(removeMarks(before, removed));
      show();
      const undo = (): void => update((now) => accepted(restoreMarks(now, removed, at)) ?? now);
      if (removed.length) toast.done(`${what} deleted`, { label: 'Undo', onPress: undo });
    }),
    split: useStableCallback((id) => {
      const next = accepted(splitMark(state, id, basis));
      if (!next) return;
      put(next);
      const kept = new Set(state.marks);
      const pieces = next.marks.filter((one) => !kept.has(one));
      const at = state.marks.findIndex((one) => one.id === id);
      const undo = (): void =>
        update((now) => accepted(restoreMarks(removeMarks(now, pieces), [state.marks[at]], at)) ?? now);
      toast.done('Split into lapped pieces', { label: 'Undo', onPress: undo });
    }),
  };
}
