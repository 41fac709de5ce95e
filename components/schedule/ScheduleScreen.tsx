import type { ReactElement } from 'react';
import { NotFound } from '@/components/common/NotFound';

export function ScheduleScreen(): ReactElement {
  return <NotFound what="screen" />;
}
