import type { Settings } from '@/types/settings';

/** The logo, and any that waits as an alternative to it. */
export const logosIn = ({ logoPath, alternatives = [] }: Settings): string[] => [
  ...(logoPath === undefined ? [] : [logoPath]),
  ...alternatives.filter(({ key }) => key === 'logoPath').map(({ value }) => String(value)),
];

/** On the phone a logo is the name of a file, and in a backup a data URL. One that `swap` has nothing for is dropped. */
export const swapLogos = (settings: Settings, swap: (logo: string) => string | undefined): Settings => ({
  ...settings,
  logoPath: settings.logoPath && swap(settings.logoPath),
  alternatives: settings.alternatives?.flatMap(({ key, value }) => {
    const swapped = key === 'logoPath' ? swap(String(value)) : value;
    return swapped === undefined ? [] : [{ key, value: swapped }];
  }),
});
