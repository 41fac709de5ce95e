import { CHOICE_KEYS, type Settings } from '@/types/settings';

export const mixKey = (name: string): string => `mix:${name}`;

/** All in the settings that the user sets, by the key of its history. The rest is the app's own bookkeeping. */
export const choicesIn = (settings: Settings): Record<string, string | number | undefined> =>
  Object.fromEntries([
    ...CHOICE_KEYS.map((key) => [key, settings[key]]),
    ...settings.savedMixes.map(({ name, ratio }) => [mixKey(name), ratio]),
  ]);
