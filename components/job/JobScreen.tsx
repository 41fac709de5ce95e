import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { inSystem } from '@/calculators/basis';
import { pourTitle } from '@/calculators/concrete/takeoff';
import { editJob } from '@/calculators/job/editJob';
import { findMember } from '@/calculators/job/editMembers';
import { readJob } from '@/calculators/job/readJob';
import { SCHEDULE } from '@/calculators/schedule/tile';
import { useStableCallback } from '@/hooks/useStableCallback';
import type { Work } from '@/hooks/useWork';
import { useProjects } from '@/stores/projects';
import type { JobState } from '@/types/job';
import { Covered } from './Covered';
import { JobViews } from './JobViews';
import { withPage, type JobPage, type JobProps } from './pages';
import { TopPage } from './TopPage';
import { JobContext } from './useJob';

const hasItsMember = (page: JobPage, job: JobState): boolean =>
  !('memberId' in page) || !page.memberId || findMember(job, page.memberId) !== undefined;

/** Concrete and steel: a job's views, and the pages that lie over them. */
export function JobScreen({ work }: { work: Work<JobState> }): ReactElement {
  const { state: job, saved, handle, update: updateWork } = work;
  const basis = inSystem(work.basis, job.system);
  const project = useProjects(({ open }) => saved && open[saved.projectId]?.project);
  const [pages, setPages] = useState<JobPage[]>([]);
  const top = pages.at(-1);
  // A toast's Undo or Discard can take a member from under its page.
  if (top && !hasItsMember(top, job)) setPages(pages.slice(0, -1));

  const update = useStableCallback((change: (now: JobState) => JobState) =>
    updateWork((now) => editJob(now, basis, change)),
  );
  const open = (page: JobPage): void => {
    Keyboard.dismiss();
    setPages((now) => withPage(now, page));
  };
  const close = (): void => {
    Keyboard.dismiss();
    setPages((now) => now.slice(0, -1));
  };
  const { pour } = readJob(job, basis);
  const title = saved?.title ?? (pour ? pourTitle(pour) : SCHEDULE.title);
  const heading = { title, project: project?.name, site: project?.location };
  const props: JobProps = { job, basis, update, open, close, heading, saved };
  return (
    <View className="flex-1">
      <Covered covered={top !== undefined}>
        <JobContext value={props}>
          <JobViews handle={handle} />
        </JobContext>
      </Covered>
      {top && hasItsMember(top, job) && (
        <View className="absolute bottom-0 left-0 right-0 top-0">
          <JobContext value={props}>
            <TopPage key={JSON.stringify(top)} page={top} />
          </JobContext>
        </View>
      )}
    </View>
  );
}
