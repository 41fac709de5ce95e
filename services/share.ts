import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

/** `copied` is for a browser that has no share sheet. */
export type TextDelivery = 'shared' | 'copied';

/** Another app may read a shared file long after its sheet has closed, so old ones are left to the system's cache cleaning. */
export function outgoingFile(name: string): File {
  const folder = new Directory(Paths.cache, 'shared');
  folder.create({ idempotent: true });
  return new File(folder, name);
}

export const openShareSheet = (file: File, mimeType: string): Promise<void> =>
  shareAsync(file.uri, { mimeType, dialogTitle: file.name });

/** Resolves when the share sheet closes, whether or not the file was sent. */
export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const file = outgoingFile(name);
  file.write(content);
  await openShareSheet(file, mimeType);
}

export async function shareText(message: string): Promise<TextDelivery> {
  await Share.share({ message });
  return 'shared';
}
