import { DEFAULT_SETTINGS } from '@/data/defaults';
import type { Settings } from '@/types/settings';

/** What the user has set, as against what is still as installed. */
const chosen = (settings: Settings): Partial<Settings> =>
  Object.fromEntries(
    Object.entries(settings).filter(([name, value]) => value !== DEFAULT_SETTINGS[name as keyof Settings]),
  );

/**
 * The settings after a restore, and whether their logo is the file's. Two copies of the same settings: the newer wins.
 * Settings that began apart, as on a new phone: each choice is kept, and the newer side wins where both made one.
 */
export function mergeSettings(
  phone: Settings | undefined,
  file: Settings,
  fileHasLogo: boolean,
): { settings: Settings; takesLogo: boolean } {
  if (!phone) return { settings: file, takesLogo: fileHasLogo };
  const fileIsNewer = (file.updatedAt ?? '') > (phone.updatedAt ?? '');
  const [older, newer] = fileIsNewer ? [phone, file] : [file, phone];
  if (phone.createdAt === file.createdAt) {
    return { settings: { ...newer, logoPath: phone.logoPath }, takesLogo: fileHasLogo && fileIsNewer };
  }
  const olderMixes = older.savedMixes.filter(({ name }) => !newer.savedMixes.some((mix) => mix.name === name));
  return {
    settings: {
      ...older,
      ...chosen(newer),
      savedMixes: [...olderMixes, ...newer.savedMixes],
      remembered: { ...older.remembered, ...newer.remembered },
      lastMaterials: { ...older.lastMaterials, ...newer.lastMaterials },
      logoPath: phone.logoPath,
      createdAt: file.createdAt,
    },
    takesLogo: fileHasLogo && (fileIsNewer || !phone.logoPath),
  };
}
