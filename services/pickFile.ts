import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedFile {
  name: string;
  /** In bytes. */
  size: number;
  bytes(): Promise<Uint8Array>;
  text(): Promise<string>;
  /** Frees the app's own copy of the file. */
  release(): void;
}

/** Any type can be picked, because chat and mail apps often relabel a file. Undefined if the user cancels. */
export async function pickFile(): Promise<PickedFile | undefined> {
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return undefined;
  const copy = new File(asset.uri);
  return {
    name: asset.name,
    size: copy.size,
    bytes: () => copy.bytes(),
    text: () => copy.text(),
    release() {
      try {
        copy.delete();
      } catch {
        // The system clears its cache in time.
      }
    },
  };
}
