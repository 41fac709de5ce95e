import type { SharedFile, TextDelivery } from './share';

/** Long enough for the browser to start reading a download. */
const DOWNLOAD_LIFE_MS = 60_000;

export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_LIFE_MS);
}

export async function shareText(text: string): Promise<TextDelivery> {
  try {
    await navigator.share({ text });
    return 'shared';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'shared';
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
}
