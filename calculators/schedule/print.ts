import type { Basis } from '@/types/basis';
import type { JobState } from '@/types/job';
import { readSchedule, totalStated, totalSteel, type ScheduleTotals, type StatedTotal } from './readSchedule';
import type { MemberSteel } from './readSteel';
import type { ScheduleRules } from './rules';
import type { ScheduledBar } from './scheduledBar';

/** The calculation's title, and the project that it is saved in. */
interface JobHeading {
  title: string;
  project?: string;
  site?: string;
}

/** What the prints, spreadsheets and orders of a job's steel are made from. */
export interface SteelPrint {
  rules: ScheduleRules;
  /** With the project and the site of the steel settings, where those are typed. */
  heading: JobHeading;
  members: MemberSteel[];
  /** "3 of 12", where some are left out. */
  share?: string;
  totals: ScheduleTotals;
  stated?: StatedTotal;
}

/** For a job whose schedule has a total. Without `memberIds` it holds every member. */
export function steelPrint(job: JobState, basis: Basis, saved: JobHeading, memberIds?: readonly string[]): SteelPrint {
  const { rules, members: all } = readSchedule(job, basis);
  const marked = all.filter(({ marks }) => marks.length > 0);
  const members = marked.filter(({ id }) => memberIds?.includes(id) ?? true);
  const { project, site } = rules.texts;
  return {
    rules,
    heading: { title: saved.title, project: project || saved.project, site: site || saved.site },
    members,
    share: members.length < marked.length ? `${members.length} of ${marked.length}` : undefined,
    totals: totalSteel(members, rules),
    stated: totalStated(members),
  };
}

/** A piece to cut, with its member's name and its mark's flags. */
export interface PrintedBar {
  bar: ScheduledBar;
  member: string;
  flags: string[];
}

export const printedBars = ({ members }: SteelPrint): PrintedBar[] =>
  members.flatMap(({ name, marks }) =>
    marks.flatMap(({ bars, flags }) => bars.map((bar, at) => ({ bar, member: name, flags: at ? [] : flags }))),
  );
