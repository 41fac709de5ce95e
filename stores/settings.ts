import { create } from 'zustand';
import { DEFAULT_SETTINGS } from '@/data/defaults';
import { NO_EDITS } from '@/functions/history/edits';
import { logosIn, swapLogos } from '@/services/backup/logos';
import { phoneRegion } from '@/services/locale';
import { readLogo, removeLogo } from '@/services/logo';
import { repository } from '@/services/storage';
import { attempt } from '@/services/storage/keyValue';
import type { Result } from '@/types/result';
import type { Alternative, Settings } from '@/types/settings';
import type { Stored } from '@/types/stored';
import { inTurn, save } from './queue';

export const useSettings = create<{ settings: Settings }>(() => ({ settings: DEFAULT_SETTINGS }));

function freshSettings(): Settings {
  const { code, currency = DEFAULT_SETTINGS.currency } = phoneRegion();
  return { ...DEFAULT_SETTINGS, currency, offerUsUnits: code === 'US' || undefined };
}

export const storedSettings = async (): Promise<Settings> => (await repository.get('settings')) ?? freshSettings();

/** A fresh install stores what it took from the region, so that a later change of region moves nothing. That is no edit. */
export async function loadSettings(): Promise<void> {
  const stored = await repository.get('settings');
  const settings = stored ?? freshSettings();
  useSettings.setState({ settings });
  if (stored || repository.unreadable.some(({ kind }) => kind === 'settings')) return;
  await attempt(repository.put([{ kind: 'settings', data: settings, history: NO_EDITS }]));
}

export function updateSettings(
  patch: Partial<Settings> | ((settings: Settings) => Partial<Settings>),
): Promise<Result<Settings>> {
  return inTurn(async () => {
    const before = await storedSettings();
    const settings = { ...before, ...(typeof patch === 'function' ? patch(before) : patch) };
    await save({ kind: 'settings', data: settings });
    useSettings.setState({ settings });
    return settings;
  });
}

/** Takes or discards a value that a restore brought. The logo that loses is deleted. */
export async function settleAlternative({ key, value }: Alternative, taken: boolean): Promise<Result<Settings>> {
  const logos = logosIn(useSettings.getState().settings);
  const saved = await updateSettings(({ alternatives }) => ({
    ...(taken && { [key]: value }),
    alternatives: alternatives?.filter((other) => other.key !== key || other.value !== value),
  }));
  for (const logo of logos) if (saved.ok && !logosIn(saved.value).includes(logo)) await removeLogo(logo);
  return saved;
}

/** The stored settings as a file holds them, with a data URL for each logo, and the path that each of those came from. */
export async function portableSettings(): Promise<{ settings: Stored<'settings'>; paths: Map<string, string> }> {
  const { data, history } = (await repository.getStored('settings')) ?? { data: freshSettings() };
  const urls = new Map<string, string | undefined>();
  for (const path of logosIn(data)) urls.set(path, await readLogo(path));
  return {
    settings: { kind: 'settings', data: swapLogos(data, (path) => urls.get(path)), history },
    paths: new Map([...urls].flatMap(([path, url]) => (url ? [[url, path]] : []))),
  };
}
