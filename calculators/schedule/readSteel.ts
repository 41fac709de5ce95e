import type { WithProblem } from '@/calculators/fields/types';
import type { SizedMember } from '@/calculators/job/types';
import { canReinforce, reinforce, type DerivedMark } from '@/calculators/members/reinforce';
import { sumOf } from '@/functions/measure/arithmetic';
import type { Doubt } from '@/types/doubt';
import type { Member } from '@/types/job';
import type { Entries } from '@/types/measure';
import { cachedBy } from './cachedBy';
import { listDerivedMark, listingRules, listOwnMark, type ListedMark } from './listMark';
import { numberIn } from './markNames';
import type { ScheduleRules } from './rules';
import { sumBySize, type SizeSubtotal } from './subtotals';

/** One member's marks. Its problem is that of its reinforcement; each mark has its own. */
export interface MemberSteel extends WithProblem {
  id: string;
  name: string;
  /** The derived ones by number, then its own. */
  marks: ListedMark[];
  bySize: SizeSubtotal[];
  kg: number;
  /** About its reinforcement. */
  doubts: Doubt<Entries>[];
  /** The page on which its problem is put right: its sizes come before its bars. */
  problemIn: 'member' | 'bars';
}

const isReinforced = ({ reinforcement, shape }: Member): boolean => reinforcement !== undefined && canReinforce(shape);

export const hasSteel = (member: Member): boolean => member.marks.length > 0 || isReinforced(member);

/** The marks that a member's reinforcement makes now. */
export const derivedMarksOf = (sized: SizedMember, rules: ScheduleRules): DerivedMark[] =>
  (isReinforced(sized.member) && reinforce(sized, rules).marks) || [];

export const readSteel = cachedBy((sized: SizedMember, rules: ScheduleRules): MemberSteel => {
  const { member, name, count } = sized;
  const bars = isReinforced(member) ? reinforce(sized, rules) : undefined;
  const derived = (bars?.marks ?? []).map((mark) => listDerivedMark(mark, member.derived[mark.key], rules, count));
  const marks = [
    ...derived.sort((a, b) => numberIn(a.name) - numberIn(b.name)),
    ...member.marks.map((mark) => listOwnMark(mark, rules, count)),
  ];
  const bySize = sumBySize(marks.flatMap((mark) => mark.bars));
  return {
    id: member.id,
    name,
    marks,
    bySize,
    kg: sumOf(bySize, ({ kg }) => kg),
    doubts: bars?.doubts ?? [],
    problem: bars && !bars.marks ? (sized.geometry ? bars.problem : 'Check its sizes') : undefined,
    problemIn: sized.geometry ? 'bars' : 'member',
    isError: bars?.isError ?? false,
  };
}, listingRules);
