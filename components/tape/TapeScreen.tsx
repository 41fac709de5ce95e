import type { ReactElement } from 'react';
import { NotFound } from '@/components/common/NotFound';

export function TapeScreen(): ReactElement {
  return <NotFound what="screen" />;
}
