import type { ReactElement } from 'react';
import { WorkingPage } from '@/components/concrete/WorkingPage';
import { ImportPage } from '@/components/importing/ImportPage';
import { BarsPage } from '@/components/members/BarsPage';
import { MarkPage } from '@/components/schedule/MarkPage';
import { SteelSettingsPage } from '@/components/schedule/SteelSettingsPage';
import { MemberPage } from './MemberPage';
import { NewMemberPage } from './NewMemberPage';
import type { JobPage } from './pages';
import { useJob } from './useJob';

/** Only the top page is drawn, so its header alone answers Back. */
export function TopPage({ page }: { page: JobPage }): ReactElement {
  const props = useJob();
  switch (page.kind) {
    case 'newMember':
      return <NewMemberPage {...props} />;
    case 'member':
      return <MemberPage memberId={page.memberId} />;
    case 'bars':
      return <BarsPage memberId={page.memberId} />;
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
