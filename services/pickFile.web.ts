import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './pickFile';

export async function pickFile(): Promise<PickedFile | undefined> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  const file = asset?.file;
  if (!file) return undefined;
  return {
    name: file.name,
    size: file.size,
    bytes: async () => new Uint8Array(await file.arrayBuffer()),
    text: () => file.text(),
    release: () => URL.revokeObjectURL(asset.uri),
  };
}
