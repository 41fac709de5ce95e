import { newId } from '@/functions/newId';
import { logoFiles } from './logoFiles';

export const PNG_URL = 'data:image/png;base64,';

/** A path comes from stored or restored settings, so only the names that `storeLogo` gives are followed. */
const isLogoPath = (path: string | undefined): path is string => /^logo-[\w-]+\.png$/.test(path ?? '');

/** The logo as a data URL, or nothing if its file is missing. */
export async function readLogo(path: string | undefined): Promise<string | undefined> {
  try {
    const base64 = isLogoPath(path) && (await logoFiles.read(path));
    return base64 ? PNG_URL + base64 : undefined;
  } catch {
    return undefined;
  }
}

/** Writes a new file, so the old logo is whole until the settings point away from it. Gives the path to store. */
export async function storeLogo(dataUrl: string): Promise<string> {
  const base64 = dataUrl.slice(PNG_URL.length);
  if (!dataUrl.startsWith(PNG_URL) || /[^\w+/=]/.test(base64)) throw new Error('A logo is a PNG in base64');
  const path = `logo-${newId()}.png`;
  logoFiles.write(path, base64);
  return path;
}

export async function removeLogo(path: string | undefined): Promise<void> {
  try {
    if (isLogoPath(path)) logoFiles.remove(path);
  } catch {
    // A file that is gone, or will not go, harms nothing.
  }
}
