import type { WithProblem } from '@/calculators/fields/types';
import { sizeMembers } from '@/calculators/job/sizeMembers';
import { plusPercent, sumOf } from '@/functions/measure/arithmetic';
import { counted } from '@/functions/measure/format';
import type { Basis } from '@/types/basis';
import type { JobState } from '@/types/job';
import { cachedBy } from './cachedBy';
import type { ListedMark } from './listMark';
import { hasSteel, readSteel, type MemberSteel } from './readSteel';
import { scheduleRules, type ScheduleRules } from './rules';
import type { ScheduledBar } from './scheduledBar';
import { sumAll, sumBySize, type SizeSubtotal } from './subtotals';

export const MARK_TAKEN = 'Another bar has this mark';

export interface ScheduleTotals {
  bySize: SizeSubtotal[];
  /** Whole bars: a lapped mark is one. */
  marks: number;
  /** Cut pieces. */
  count: number;
  netKg: number;
  /** With wastage. */
  grossKg: number;
  wireKg: number;
}

export interface Schedule extends WithProblem {
  rules: ScheduleRules;
  /** Those that have steel. */
  members: MemberSteel[];
  /** Absent while there is a problem. */
  totals?: ScheduleTotals;
  /** The mark, or the member's reinforcement, that the problem is in. */
  problemAt?: { memberId: string; markId?: string };
}

/** Every piece to cut, in the order of the schedule. */
export const barsOf = (members: readonly MemberSteel[]): ScheduledBar[] =>
  members.flatMap(({ marks }) => marks.flatMap(({ bars }) => bars));

export function totalSteel(members: readonly MemberSteel[], rules: ScheduleRules): ScheduleTotals {
  const bySize = sumBySize(members.flatMap((member) => member.bySize));
  const { count, kg } = sumAll(bySize);
  return {
    bySize,
    marks: sumOf(members, ({ marks }) => marks.length),
    count,
    netKg: kg,
    grossKg: plusPercent(kg, rules.wastagePct),
    wireKg: (kg * rules.wirePerTonne) / 1000,
  };
}

export interface StatedTotal {
  /** The net weight with each stated length in place of ours. */
  kg: number;
  /** Marks whose stated length is too far from ours. */
  differing: number;
  /** Marks whose stated length could be checked, since they have a shape. */
  checked: number;
}

/** Absent where no length is stated. */
export function totalStated(members: readonly MemberSteel[]): StatedTotal | undefined {
  const marks = members.flatMap((member) => member.marks);
  if (!marks.some(({ whole }) => whole?.stated)) return undefined;
  // A stated length is that of the whole bar, so its laps count in both totals.
  const kgOf = ({ whole, bars }: ListedMark): number =>
    sumAll(bars).kg + (whole?.stated ? (whole.stated - whole.cutLength) * whole.count * whole.size.kgPerM : 0);
  return {
    kg: sumOf(marks, kgOf),
    differing: marks.filter(({ differs }) => differs).length,
    checked: marks.filter(({ whole }) => whole?.stated && whole.spec.shape.form !== 'bare').length,
  };
}

/** Marks are told apart whatever their case. */
export const markKey = (name: string): string => name.trim().toLowerCase();

/** The names that a mark takes up: its own, and those of its lapped pieces. */
export const namesOf = cachedBy(
  ({ name, bars }: ListedMark): string[] =>
    name ? [markKey(name)].concat(bars[0]?.piece ? bars.map(({ mark }) => markKey(mark)) : []) : [],
  () => [],
);

/** The same mark, with an error on its name. */
export function withNameTaken(mark: ListedMark): ListedMark {
  const { reading } = mark.read;
  const fields = { ...reading.fields, mark: { ...reading.fields.mark, error: MARK_TAKEN } };
  const read = { ...mark.read, reading: { ...reading, fields } };
  return { ...mark, read, whole: undefined, bars: [], problem: MARK_TAKEN, isError: true };
}

function refuseRepeatedNames(members: MemberSteel[]): MemberSteel[] {
  const taken = new Set<string>();
  const repeats = (mark: ListedMark): boolean => {
    const names = namesOf(mark);
    const before = taken.size;
    for (const name of names) taken.add(name);
    return taken.size < before + names.length;
  };
  return members.map((member) => {
    const repeated = member.marks.filter(repeats);
    if (repeated.length === 0) return member;
    return { ...member, marks: member.marks.map((mark) => (repeated.includes(mark) ? withNameTaken(mark) : mark)) };
  });
}

function findScheduleProblem(
  members: readonly MemberSteel[],
  rules: ScheduleRules,
): Pick<Schedule, 'problem' | 'isError' | 'problemAt'> | undefined {
  if (members.length === 0) return { problem: 'Add bars or a mark', isError: false };
  if (rules.problem) return { problem: rules.problem, isError: true };
  const member = members.find(({ problem, marks }) => problem || marks.some((mark) => mark.problem));
  if (!member) return members.some(({ marks }) => marks.length) ? undefined : findScheduleProblem([], rules);
  const memberId = member.id;
  if (member.problem)
    return { problem: `${member.name}: ${member.problem}`, isError: member.isError, problemAt: { memberId } };
  const wrong = members.flatMap(({ marks }) => marks.filter(({ problem }) => problem));
  const [{ id, name }] = wrong;
  const which = wrong.length === 1 && name ? `mark ${name}` : counted(wrong.length, 'mark', rules.basis.decimalMark);
  return { problem: `Fix ${which} to see the total`, isError: true, problemAt: { memberId, markId: id } };
}

/** Reads all the steel of a job. Only the members and marks that have changed since the last call are read again. */
export const readSchedule = cachedBy(
  (job: JobState, basis: Basis): Schedule => {
    const rules = scheduleRules(job, basis);
    const sized = sizeMembers(job, basis).filter(({ member }) => hasSteel(member));
    const members = refuseRepeatedNames(sized.map((one) => readSteel(one, rules)));
    const problem = findScheduleProblem(members, rules);
    return { rules, members, ...(problem ?? { totals: totalSteel(members, rules), isError: false }) };
  },
  (basis) => [basis],
);
