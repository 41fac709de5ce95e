import { useEffect, useState } from 'react';
import { MESSAGES } from '@/constants/messages';
import { readLogo, removeLogo, storeLogo } from '@/services/logo';
import { updateSettings, useSettings } from '@/stores/settings';
import { fail, type Result } from '@/types/result';

/** The logo in this file, as a data URL. */
export function useLogoAt(path: string | undefined): string | undefined {
  const [read, setRead] = useState<{ path?: string; uri?: string }>();
  useEffect(() => void readLogo(path).then((uri) => setRead({ path, uri })), [path]);
  return read?.path === path ? read?.uri : undefined;
}

/** The company's logo, if there is one. */
export const useLogo = (): string | undefined => useLogoAt(useSettings(({ settings }) => settings.logoPath));

/** Sets the logo, or removes it. The old file goes only once the settings point away from it. */
export async function changeLogo(dataUrl: string | undefined): Promise<Result<unknown>> {
  const old = useSettings.getState().settings.logoPath;
  try {
    const logoPath = dataUrl === undefined ? undefined : await storeLogo(dataUrl);
    const saved = await updateSettings({ logoPath });
    await removeLogo(saved.ok ? old : logoPath);
    return saved;
  } catch {
    return fail(MESSAGES.saveFailed);
  }
}
