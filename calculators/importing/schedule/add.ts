import { appendMembers, removeAppended, type Appended, type NamedMarks } from '@/calculators/schedule/appendMembers';
import { cachedBy } from '@/calculators/schedule/cachedBy';
import type { Basis } from '@/types/basis';
import type { JobState } from '@/types/job';
import type { Entries } from '@/types/measure';
import { ok, type Result } from '@/types/result';

/** What a file adds to a job. */
export interface ScheduleImport {
  members: NamedMarks[];
  /** Steel settings that it brings. */
  settings: Entries;
}

export interface Imported {
  job: JobState;
  /** One for each of the file's members. */
  appended: Appended[];
  /** Takes it all back from the job as that then is. What has been changed since stays. */
  undo: (job: JobState) => JobState;
}

function add({ members, settings }: ScheduleImport, before: JobState, basis: Basis): Result<Imported> {
  const set = Object.keys(settings).length ? { ...before, steel: { ...before.steel, ...settings } } : before;
  const added = appendMembers(set, basis, members);
  if (!added.ok) return added;
  const { job: after, appended } = added.value;
  const undo = (job: JobState): JobState => {
    const steel = { ...job.steel };
    for (const key in settings) {
      if (steel[key]?.text !== settings[key].text) continue;
      if (before.steel[key]) steel[key] = before.steel[key];
      else delete steel[key];
    }
    const lastMark = job.lastMark === after.lastMark ? before.lastMark : job.lastMark;
    return { ...removeAppended(job, appended), steel, lastMark };
  };
  return ok({ job: after, appended, undo });
}

/** The preview and the button both add with this, so the button finds its work done. */
export const addImport = cachedBy(add, (job, basis) => [job, basis]);
