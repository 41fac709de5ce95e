import type { ReactElement } from 'react';
import { NotFound } from '@/components/common/NotFound';

export function LibraryScreen(): ReactElement {
  return <NotFound what="screen" />;
}
