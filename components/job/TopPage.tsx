import type { ReactElement } from 'react';
import { WorkingPage } from '@/components/concrete/WorkingPage';
import { BarsPage, ImportPage, MarkPage, SteelSettingsPage } from '@/components/deferred';
import { MemberPage } from './MemberPage';
import { NewMemberPage } from './NewMemberPage';
import type { JobPage } from './pages';
import { useJob } from './useJob';

/** The pages that are handed the whole job. */
function WholeJobPage({ page }: { page: Exclude<JobPage, { kind: 'member' | 'bars' }> }): ReactElement {
  const props = useJob();
  switch (page.kind) {
    case 'newMember':
      return <NewMemberPage {...props} />;
    case 'mark':
      return <MarkPage {...props} memberId={page.memberId} markId={page.markId} />;
    case 'steelSettings':
      return <SteelSettingsPage {...props} />;
    case 'import':
      return <ImportPage {...props} />;
    case 'working':
      return <WorkingPage {...props} />;
  }
}

/** Only the top page is drawn, so its header alone answers Back. */
export function TopPage({ page }: { page: JobPage }): ReactElement {
  if (page.kind === 'member') return <MemberPage memberId={page.memberId} />;
  return page.kind === 'bars' ? <BarsPage memberId={page.memberId} /> : <WholeJobPage page={page} />;
}
