import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { inSystem } from '@/calculators/basis';
import { editJob } from '@/calculators/job/editJob';
import { findMember } from '@/calculators/job/editMembers';
import { useSourcePart } from '@/hooks/useSource';
import { useStableCallback } from '@/hooks/useStableCallback';
import type { Work } from '@/hooks/useWork';
import { useProjects } from '@/stores/projects';
import { fixedSource } from '@/stores/source';
import type { JobState } from '@/types/job';
import { Covered } from './Covered';
import { JobViews } from './JobViews';
import { withPage, type JobPage } from './pages';
import { TopPage } from './TopPage';
import { JobContext, type OpenJob } from './useJob';

const hasItsMember = (page: JobPage, job: JobState): boolean =>
  !('memberId' in page) || !page.memberId || findMember(job, page.memberId) !== undefined;

/** Concrete and steel: a job's views, and the pages that lie over them. */
export function JobScreen({ work }: { work: Work<JobState> }): ReactElement {
  const { typed, saved, handle, update: updateWork } = work;
  const system = useSourcePart(typed, (job) => job.system);
  const basis = inSystem(work.basis, system);
  const project = useProjects(({ open }) => saved && open[saved.projectId]?.project);
  const [pages, setPages] = useState<JobPage[]>([]);
  const top = pages.at(-1);
  // A toast's Undo or Discard can take a member from under its page.
  const orphaned = useSourcePart(typed, (job) => top !== undefined && !hasItsMember(top, job));
  if (orphaned) setPages(pages.slice(0, -1));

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
  const place = { project: project?.name, site: project?.location };
  const opened: OpenJob = { typed, basis, update, open, close, place, saved };
  return (
    <View className="flex-1">
      <Covered covered={top !== undefined}>
        <JobContext value={top ? { ...opened, typed: fixedSource(typed.get()) } : opened}>
          <JobViews handle={handle} />
        </JobContext>
      </Covered>
      {top && !orphaned && (
        <View className="absolute bottom-0 left-0 right-0 top-0">
          <JobContext value={opened}>
            <TopPage key={JSON.stringify(top)} page={top} />
          </JobContext>
        </View>
      )}
    </View>
  );
}
