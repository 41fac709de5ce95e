import { repository } from '@/services/storage';
import type { CalculatorState } from '@/types/calculation';
import type { Result } from '@/types/result';
import { cancelPending, flushPending, writeSoon } from './pending';
import { inTurn, save } from './queue';

const pendingKey = (key: string): string => `draft:${key}`;

export async function loadDraft(key: string): Promise<CalculatorState | undefined> {
  await flushPending(pendingKey(key));
  const draft = await inTurn(() => repository.get('draft', key));
  return draft.ok ? draft.value?.state : undefined;
}

/** Keeps unsaved work across restarts. `onFailure` gets the message if it could not be written. */
export function keepDraft(key: string, state: CalculatorState, onFailure?: (message: string) => void): void {
  writeSoon(pendingKey(key), async () => {
    const kept = await inTurn(() => save({ kind: 'draft', data: { id: key, state } }));
    if (!kept.ok) onFailure?.(kept.error);
  });
}

export function dropDraft(key: string): Promise<Result<void>> {
  cancelPending(pendingKey(key));
  return inTurn(() => repository.delete('draft', [key]));
}
