import type { ReactElement } from 'react';
import { NotFound } from '@/components/common/NotFound';

export default function Missing(): ReactElement {
  return <NotFound what="page" />;
}
