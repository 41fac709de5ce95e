import type { ReactElement } from 'react';
import { NotFound } from '@/components/common/NotFound';

export function ProjectsScreen(): ReactElement {
  return <NotFound what="screen" />;
}
