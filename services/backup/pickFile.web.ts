import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './pickFile';

export async function pickFile(): Promise<PickedFile | undefined> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  const file = asset?.file;
  return file && { bytes: file.size, text: () => file.text(), release: () => URL.revokeObjectURL(asset.uri) };
}
