import type { ReactElement } from 'react';
import { NotFound } from '@/components/common/NotFound';

export function SettingsScreen(): ReactElement {
  return <NotFound what="screen" />;
}
