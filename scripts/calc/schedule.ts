import { FRESH_BASIS } from '@/calculators/basis';
import { freshJob } from '@/calculators/job/freshJob';
import { appendMembers } from '@/calculators/schedule/appendMembers';
import { numberMarks } from '@/calculators/schedule/numbering';
import { SCHEDULE } from '@/calculators/schedule/tile';
import type { JobState } from '@/types/job';
import type { Entries, UnitSystem } from '@/types/measure';
import { ok, type Result } from '@/types/result';

export type Texts = Record<string, string | number | undefined>;

export const entriesOf = (texts: Texts): Entries =>
  Object.fromEntries(
    Object.entries(texts).flatMap(([key, text]) => (text == null ? [] : [[key, { text: String(text) }]])),
  );

/** The Bar schedule tile, with these settings and marks typed into it. */
export function typeSchedule(settings: Texts, marks: Texts[], system?: UnitSystem): Result<JobState> {
  const empty = { ...freshJob(SCHEDULE.key), system, steel: entriesOf(settings) };
  const added = appendMembers(empty, FRESH_BASIS, [{ name: '', marks: marks.map(entriesOf) }]);
  return added.ok ? ok(numberMarks(added.value.job, FRESH_BASIS)) : added;
}
