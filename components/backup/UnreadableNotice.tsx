import type { ReactElement } from 'react';
import { Notice } from '@/components/common/Notice';
import { useUnreadable } from '@/stores/unreadable';
import type { RecordKind } from '@/types/stored';
import { describeUnreadable } from './wording';

/** Says which stored things cannot be shown: those of some kinds, of one project, or all. Nothing if all is well. */
export function UnreadableNotice({
  kinds,
  projectId,
}: {
  kinds?: RecordKind[];
  projectId?: string;
}): ReactElement | null {
  const unreadable = useUnreadable((state) => state.unreadable).filter(
    (each) => (kinds?.includes(each.kind) ?? true) && (projectId === undefined || each.projectId === projectId),
  );
  return unreadable.length > 0 ? <Notice tone="warning" text={describeUnreadable(unreadable)} /> : null;
}
