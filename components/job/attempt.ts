import { accepted } from '@/components/common/toast';
import type { JobState } from '@/types/job';
import type { Result } from '@/types/result';
import type { JobProps } from './pages';

/** Makes an edit that may be refused, and says whether it was made. A refusal is shown. */
export function attempt(update: JobProps['update'], change: (job: JobState) => Result<JobState>): boolean {
  let made = false;
  update((now) => {
    const result = change(now);
    made = result.ok;
    return accepted(result) ?? now;
  });
  return made;
}
