import { emptyMember } from '@/calculators/job/freshJob';
import { highestNumber } from '@/calculators/schedule/numbering';
import { readMark } from '@/calculators/schedule/readMark';
import { scheduleRules } from '@/calculators/schedule/rules';
import { isOverStock } from '@/calculators/schedule/scheduledBar';
import type { Basis } from '@/types/basis';
import type { JobState, Member } from '@/types/job';
import type { Mark } from '@/types/schedule';
import type { OldSchedule } from './schemas';

/** A mark that was open in the editor joins the others, unless it is new and nothing of its own was typed. */
export function withOpenMark({ editing, ...schedule }: OldSchedule): OldSchedule {
  const { marks } = schedule;
  if (!editing) return schedule;
  if (marks.some(({ id }) => id === editing.id)) {
    return { ...schedule, marks: marks.map((mark) => (mark.id === editing.id ? editing : mark)) };
  }
  const begun = Object.entries(editing.entries).some(
    ([key, { text }]) => text && /^(.|each|span|spacing|note)$/.test(key),
  );
  return begun ? { ...schedule, marks: [...marks, editing] } : schedule;
}

/** It takes the count of its first mark. A mark with another count keeps its own. */
function memberOf(name: string, marks: Mark[]): Member {
  const countOf = ({ entries }: Mark): string => entries.members?.text.trim() ?? '1';
  const count = /^[1-9]\d{0,3}$/.test(countOf(marks[0])) ? countOf(marks[0]) : '1';
  return {
    ...emptyMember(`member-${marks[0].id}`),
    entries: { name: { text: name }, count: { text: count } },
    marks: marks.map((mark) => {
      const { member: _name, members: _count, ...entries } = mark.entries;
      return {
        id: mark.id,
        entries: countOf(mark) === count ? entries : { ...entries, members: { text: countOf(mark) } },
      };
    }),
  };
}

/** No template's inputs were kept, so every mark becomes a member's own, with its number and its legs. */
export function jobOfSchedule({ marks, entries, system }: OldSchedule): JobState {
  const byName = new Map<string, Mark[]>();
  for (const mark of marks) {
    const name = mark.entries.member?.text.trim() ?? '';
    if (!byName.has(name)) byName.set(name, []);
    byName.get(name)!.push(mark);
  }
  const members = [...byName].map(([name, own]) => memberOf(name, own));
  return {
    kind: 'job',
    steelOnly: true,
    system,
    members,
    concrete: {},
    steel: entries,
    lastMark: highestNumber(members),
  };
}

/** A bar that was longer than stock had no laps until the user split it, so it stays whole and keeps its weight. */
export function withoutLaps(job: JobState, basis: Basis): JobState {
  const rules = scheduleRules(job, basis);
  const whole = (mark: Mark): Mark => {
    const { cut } = readMark(mark.entries, rules);
    if (!cut || !isOverStock({ cutLength: cut.length }, rules)) return mark;
    return { ...mark, entries: { ...mark.entries, overStock: { text: 'whole' } } };
  };
  return { ...job, members: job.members.map((member) => ({ ...member, marks: member.marks.map(whole) })) };
}
