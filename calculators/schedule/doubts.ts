import { readStock, SAW_CUT } from '@/calculators/cutting/stock';
import { findDoubts } from '@/calculators/fields/read';
import { findSizeDoubts } from '@/calculators/job/memberDoubts';
import { sizeMembers } from '@/calculators/job/sizeMembers';
import type { Basis } from '@/types/basis';
import { liftDoubt, type Doubt } from '@/types/doubt';
import type { JobState } from '@/types/job';
import { cachedBy } from './cachedBy';
import { changeMark, inMember } from './editMarks';
import { MOVED, type ListedMark } from './listMark';
import { readSchedule } from './readSchedule';
import type { MemberSteel } from './readSteel';
import { changeSettings, type ScheduleRules } from './rules';

function markDoubts(mark: ListedMark, memberId: string, { basis }: ScheduleRules): Doubt<JobState>[] {
  const { id, name, read, unlapped, derived } = mark;
  const where = `Mark ${name}`;
  const place = { memberId, markId: id };
  return [
    ...read.doubts.map((doubt) =>
      liftDoubt(doubt, (job: JobState, cure) => changeMark(job, basis, place, cure), where),
    ),
    ...[unlapped, derived?.moved && `${MOVED}.`].flatMap((text) => (text ? { text: `${where} – ${text}` } : [])),
  ].map((doubt) => ({ ...doubt, caution: `Check mark ${name}` }));
}

const memberDoubts = cachedBy(
  ({ id, name, marks, doubts }: MemberSteel, rules: ScheduleRules): Doubt<JobState>[] => [
    ...doubts.map((doubt) =>
      liftDoubt(
        doubt,
        (job: JobState, cure) =>
          inMember(job, id, ({ reinforcement }) => ({ reinforcement: reinforcement && cure(reinforcement) })),
        name,
      ),
    ),
    ...marks.flatMap((mark) => markDoubts(mark, id, rules)),
  ],
  (rules) => [rules],
);

/** What is unlikely in the steel settings, and in these members' bars and marks. */
export const findSteelDoubts = (
  { steel }: JobState,
  members: readonly MemberSteel[],
  rules: ScheduleRules,
): Doubt<JobState>[] => [
  ...members.flatMap((member) => memberDoubts(member, rules)),
  ...[...rules.doubts, ...findDoubts([SAW_CUT], readStock(steel, rules.basis).reading)].map((doubt) =>
    liftDoubt(doubt, changeSettings),
  ),
];

/** All that casts doubt on a schedule, or on some of its members: their sizes too, which their bars come from. */
export function findScheduleDoubts(job: JobState, basis: Basis, memberIds?: readonly string[]): Doubt<JobState>[] {
  const { members, rules } = readSchedule(job, basis);
  const chosen = members.filter(({ id }) => memberIds?.includes(id) ?? true);
  const ids = new Set(chosen.map(({ id }) => id));
  const sizes = sizeMembers(job, basis).filter(({ member }) => ids.has(member.id));
  return [...sizes.flatMap(findSizeDoubts), ...findSteelDoubts(job, chosen, rules)];
}
