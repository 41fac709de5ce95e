import { sizeMembers } from '@/calculators/job/sizeMembers';
import type { SizedMember } from '@/calculators/job/types';
import { newId } from '@/functions/newId';
import type { Basis } from '@/types/basis';
import type { JobState, Member } from '@/types/job';
import type { Entries } from '@/types/measure';
import { cachedBy } from './cachedBy';
import { numberIn } from './markNames';
import { derivedMarksOf } from './readSteel';
import { scheduleRules, type ScheduleRules } from './rules';

/** The highest number in the name of any of these members' marks. */
export function highestNumber(members: readonly Pick<Member, 'derived' | 'marks'>[]): number {
  const names = members.flatMap(({ derived, marks }) => [
    ...Object.values(derived).map(({ mark }) => mark),
    ...marks.map(({ entries }) => entries.mark?.text),
  ]);
  return names.reduce((highest, name) => Math.max(highest, numberIn(name)), 0);
}

/** No mark of the job has, or has had, a higher number. */
export const lastNumber = (job: JobState): number => Math.max(job.lastMark, highestNumber(job.members));

export const numberText = (number: number, digits = 2): string => String(number).padStart(digits, '0');

const isNumbered = cachedBy(
  (sized: SizedMember, rules: ScheduleRules): boolean =>
    derivedMarksOf(sized, rules).every(({ key }) => sized.member.derived[key]?.mark !== undefined) &&
    sized.member.marks.every(({ entries }) => entries.mark),
  (rules) => [rules],
);

/**
 * Gives the next numbers to the marks that have none. A set of bars that is taken off keeps its number,
 * so it has the same one if it comes back, and no other mark ever does.
 */
export function numberMarks(job: JobState, basis: Basis): JobState {
  const rules = scheduleRules(job, basis);
  const sized = sizeMembers(job, basis);
  if (sized.every((one) => isNumbered(one, rules))) return job;

  let lastMark = lastNumber(job);
  const next = (): string => numberText(++lastMark);
  const members = sized.map((one): Member => {
    const { member } = one;
    if (isNumbered(one, rules)) return member;
    const derived = { ...member.derived };
    for (const { key } of derivedMarksOf(one, rules))
      derived[key] = { ...derived[key], mark: derived[key]?.mark ?? next() };
    const marks = member.marks.map((mark) =>
      mark.entries.mark ? mark : { ...mark, entries: { ...mark.entries, mark: { text: next() } } },
    );
    return { ...member, derived, marks };
  });
  return { ...job, members, lastMark };
}

export const withoutName = ({ mark: _, ...entries }: Entries): Entries => entries;

/** A member's marks and edits for a copy of it, which `numberMarks` gives numbers of its own. */
export const copySteel = ({ derived, marks }: Member): Pick<Member, 'derived' | 'marks'> => ({
  derived: Object.fromEntries(Object.entries(derived).flatMap(([key, { edit }]) => (edit ? [[key, { edit }]] : []))),
  marks: marks.map(({ entries }) => ({ id: newId(), entries: withoutName(entries) })),
});
