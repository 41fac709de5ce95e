import { create } from 'zustand';
import { DEFAULT_SETTINGS } from '@/data/defaults';
import { timestampAfter } from '@/functions/timestamp';
import { repository } from '@/services/storage';
import type { Entry } from '@/types/measure';
import type { Result } from '@/types/result';
import type { Settings } from '@/types/settings';
import { writeSoon } from './pending';
import { inTurn, save } from './queue';

export const useSettings = create<{ settings: Settings }>(() => ({ settings: DEFAULT_SETTINGS }));

export const storedSettings = async (): Promise<Settings> => (await repository.get('settings')) ?? DEFAULT_SETTINGS;

export async function loadSettings(): Promise<void> {
  useSettings.setState({ settings: await storedSettings() });
}

export function updateSettings(
  patch: Partial<Settings> | ((settings: Settings) => Partial<Settings>),
): Promise<Result<Settings>> {
  return inTurn(async () => {
    const before = await storedSettings();
    const changes = typeof patch === 'function' ? patch(before) : patch;
    const updatedAt = timestampAfter(before.updatedAt);
    const settings = { createdAt: updatedAt, ...before, ...changes, updatedAt };
    await save({ kind: 'settings', data: settings });
    useSettings.setState({ settings });
    return settings;
  });
}

/** Makes an entry the default of its field in new work. */
export function rememberEntry(key: string, entry: Entry): void {
  writeSoon(`remember:${key}`, () =>
    updateSettings(({ remembered }) => ({ remembered: { ...remembered, [key]: entry } })),
  );
}
