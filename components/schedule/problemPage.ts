import type { Schedule } from '@/calculators/schedule/readSchedule';
import { isOverStock } from '@/calculators/schedule/scheduledBar';
import type { JobPage } from '@/components/job/pages';

/** The page on which a schedule's problem, or else that of its cutting plan, is put right. */
export function problemPage({ problemAt, rules, members }: Schedule): JobPage {
  if (problemAt?.markId) return { kind: 'mark', ...problemAt };
  const member = members.find(({ id }) => id === problemAt?.memberId);
  if (member) return { kind: member.problemIn, memberId: member.id };
  if (rules.problem) return { kind: 'steelSettings' };
  for (const { id, marks } of members) {
    const mark = marks.find(({ bars }) => bars.some((bar) => isOverStock(bar, rules)));
    if (mark) return { kind: 'mark', memberId: id, markId: mark.id };
  }
  return { kind: 'mark' };
}
