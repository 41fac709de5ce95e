import type { ReactElement } from 'react';
import { NotFound } from '@/components/common/NotFound';

export function PourScreen(): ReactElement {
  return <NotFound what="screen" />;
}
