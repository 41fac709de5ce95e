import { useState } from 'react';
import {
  addMark,
  changeMark,
  checkRoom,
  duplicateMark,
  findOwnMark,
  moveMarkTo,
  removeMark,
  restoreMark,
  type MarkPlace,
} from '@/calculators/schedule/editMarks';
import { markTitle } from '@/calculators/schedule/describe';
import { closeMark, newMark } from '@/calculators/schedule/newMark';
import { lastNumber } from '@/calculators/schedule/numbering';
import { findListedMark, startMark, type NewMark, type OpenMark } from '@/calculators/schedule/openMark';
import { toast } from '@/components/common/toast';
import type { JobProps } from '@/components/job/pages';
import { newId } from '@/functions/newId';
import { useStableCallback } from '@/hooks/useStableCallback';
import { successFeedback } from '@/services/haptics';
import type { JobState, Member } from '@/types/job';
import type { Entries } from '@/types/measure';

interface Editing {
  place: MarkPlace;
  /** A new mark joins the job at its first change, so that opening the page edits nothing. */
  fresh?: NewMark;
  /** The name of the mark that "Add and next" has just added. */
  justAdded?: string;
  /** "Add and next" was tapped too soon, so the empty fields are marked. */
  tried?: boolean;
}

export interface MarkEditing extends Editing {
  /** Absent once the mark is no longer in the job. */
  shown?: OpenMark;
  change: (change: (entries: Entries) => Entries) => void;
  moveTo: (member: Member) => void;
  addAndNext: () => void;
  duplicate: () => void;
  remove: () => void;
  finish: () => void;
}

const editingOf = (fresh: NewMark, justAdded?: string): Editing => ({
  place: { memberId: fresh.member.id, markId: fresh.mark.id },
  fresh,
  justAdded,
});

/** The mark that is open, and what its page can do with it. Each function stays the same from one key to the next. */
export function useMarkEditing({ job, basis, update, close }: JobProps, asked: Partial<MarkPlace>): MarkEditing {
  const [editing, setEditing] = useState((): Editing => {
    const { memberId, markId } = asked;
    return memberId && markId ? { place: { memberId, markId } } : editingOf(startMark(job, basis, memberId));
  });
  const { place, fresh } = editing;
  const joined = (now: JobState): JobState =>
    fresh && !findOwnMark(now, place) ? addMark(now, fresh.member, fresh.mark) : now;
  const shown = findListedMark(joined(job), basis, place);
  const isInJob = !fresh || findOwnMark(job, place) !== undefined;

  const hasRoom = (marks: number, member?: Member): boolean => {
    const full = checkRoom(job, marks, Number(member !== undefined && !job.members.some(({ id }) => id === member.id)));
    if (full) toast.error(full.error);
    return !full;
  };

  const change = useStableCallback((edit: (entries: Entries) => Entries) => {
    if (isInJob || hasRoom(1, fresh?.member)) update((now) => changeMark(joined(now), basis, place, edit));
  });
  const moveTo = useStableCallback((member: Member) => {
    if (!hasRoom(0, member)) return;
    if (isInJob) update((now) => moveMarkTo(now, place, member));
    setEditing({ ...editing, place: { ...place, memberId: member.id }, fresh: fresh && { ...fresh, member } });
  });
  const addAndNext = useStableCallback(() => {
    if (!shown?.mark.whole) return setEditing({ ...editing, tried: true });
    successFeedback();
    const mark = newMark(job, basis, shown.mark.entries, true);
    setEditing(editingOf({ mark, member: shown.sized.member, lastMark: lastNumber(job) }, shown.mark.name));
  });
  const duplicate = useStableCallback(() => {
    if (!shown || !hasRoom(1)) return;
    const markId = newId();
    update((now) => duplicateMark(now, place, shown.mark.entries, markId));
    setEditing({ place: { ...place, markId } });
    toast.done(`This is a copy of mark ${shown.mark.name}`);
  });
  const remove = useStableCallback(() => {
    close();
    if (!shown || !isInJob) return;
    update((now) => removeMark(now, place));
    const undo = (): void => update((now) => restoreMark(now, job, place));
    toast.done(`${markTitle(shown.mark.name)} deleted`, { label: 'Undo', onPress: undo });
  });
  const finish = useStableCallback(() => {
    if (isInJob && closeMark(job, place, fresh) !== job) update((now) => closeMark(now, place, fresh));
    close();
  });
  return { ...editing, shown, change, moveTo, addAndNext, duplicate, remove, finish };
}
