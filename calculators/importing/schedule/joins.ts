// What the preview says of a file's members that go into others of the same name.
import { sizeMembers } from '@/calculators/job/sizeMembers';
import type { Appended } from '@/calculators/schedule/appendMembers';
import { readSchedule } from '@/calculators/schedule/readSchedule';
import { counted, formatNumber } from '@/functions/measure/format';
import type { Basis } from '@/types/basis';
import type { JobState } from '@/types/job';
import type { FileMember } from './members';

export interface Joins {
  /** For each of the file's members, what it joins, if anything. */
  details: (string | undefined)[];
  notices: string[];
}

function noticeOf(names: readonly string[], { decimalMark }: Basis): string {
  const [which, them] =
    names.length === 1
      ? [`${names[0]} is`, 'it']
      : [`${formatNumber(names.length, decimalMark)} of the file’s members are`, 'them'];
  return `${which} already in this job, so the marks listed under ${them} join ${them}. To keep a member apart, tap its name below and rename it.`;
}

/** `job` is as it was before the file. */
export function describeJoins(
  members: readonly FileMember[],
  appended: readonly Appended[],
  job: JobState,
  basis: Basis,
): Joins {
  const { decimalMark } = basis;
  const held = new Map(sizeMembers(job, basis).map((sized) => [sized.member.id, sized]));
  const marksHeld = new Map(readSchedule(job, basis).members.map(({ id, marks }) => [id, marks.length]));
  const names = new Map<string, string>();
  const details = members.map(({ name, count = 1 }, at) => {
    const { memberId, joined } = appended[at];
    if (!joined || !name.trim()) return undefined;
    const target = held.get(memberId);
    if (!target) return 'Joins the member of this name above.';
    names.set(memberId, target.name);
    const marks = marksHeld.get(memberId);
    const joins = `Joins this job’s ${target.name}${marks ? `, which has ${counted(marks, 'mark', decimalMark)}` : ''}.`;
    if (!target.count || target.count === count) return joins;
    return `${joins} The job counts ${formatNumber(target.count, decimalMark)} of it, and these marks keep the file’s number of bars.`;
  });
  return { details, notices: names.size ? [noticeOf([...names.values()], basis)] : [] };
}
