import { create } from 'zustand';
import { repository } from '@/services/storage';
import type { Unreadable } from '@/types/stored';

/** The records met so far that are in the store but cannot be shown. */
export const useUnreadable = create<{ unreadable: Unreadable[] }>(() => ({ unreadable: [] }));

export function reportUnreadable(): void {
  const { unreadable } = repository;
  if (JSON.stringify(unreadable) !== JSON.stringify(useUnreadable.getState().unreadable)) {
    useUnreadable.setState({ unreadable });
  }
}
