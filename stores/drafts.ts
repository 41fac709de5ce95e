import { create } from 'zustand';
import { repository } from '@/services/storage';
import type { Result } from '@/types/result';
import type { Draft } from '@/types/work';
import { newestFirst, without } from './lists';
import { cancelPending, flushPending, writeSoon } from './pending';
import { inTurn, save } from './queue';

/** All unfinished work, last edited first. It runs ahead of the repository while the user types. */
export const useDrafts = create<{ drafts: Draft[] }>(() => ({ drafts: [] }));

export const findDraft = (id: string): Draft | undefined => useDrafts.getState().drafts.find((one) => one.id === id);

const pendingKey = (id: string): string => `draft:${id}`;

/** The ids of the drafts whose latest edit is not yet written. */
const ahead = new Set<string>();

/** Call it within a turn. */
export async function loadDrafts(): Promise<void> {
  const stored = await repository.getAll('draft');
  useDrafts.setState(({ drafts }) => ({
    drafts: [...drafts.filter(({ id }) => ahead.has(id)), ...newestFirst(stored.filter(({ id }) => !ahead.has(id)))],
  }));
}

export interface Keeping {
  /** Adds what is too slow to work out at each key. */
  complete: (draft: Draft) => Draft;
  onFailure: (message: string) => void;
}

/** Holds the draft at once, and writes it when typing pauses. */
export function keepDraft(draft: Draft, { complete, onFailure }: Keeping): void {
  const { id } = draft;
  ahead.add(id);
  useDrafts.setState(({ drafts }) => ({ drafts: [draft, ...without(drafts, id)] }));
  writeSoon(pendingKey(id), async () => {
    const kept = await inTurn(async () => {
      if (findDraft(id) !== draft) return;
      const whole = complete(draft);
      await save({ kind: 'draft', data: whole });
      if (findDraft(id) !== draft) return;
      ahead.delete(id);
      useDrafts.setState(({ drafts }) => ({
        drafts: drafts.map((one) => (one === draft ? { ...draft, title: whole.title } : one)),
      }));
    });
    if (!kept.ok) onFailure(kept.error);
  });
}

export async function renameDraft(id: string, title: string): Promise<void> {
  await flushPending(pendingKey(id));
  await inTurn(async () => {
    const draft = await repository.get('draft', id);
    if (!draft) return;
    await save({ kind: 'draft', data: { ...draft, title } });
    await loadDrafts();
  });
}

export function dropDraft(id: string): Promise<Result<void>> {
  cancelPending(pendingKey(id));
  ahead.add(id);
  useDrafts.setState(({ drafts }) => ({ drafts: without(drafts, id) }));
  return inTurn(async () => {
    await repository.delete('draft', [id]);
    if (!findDraft(id)) ahead.delete(id);
  });
}
