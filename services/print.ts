import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import type { Printable } from '@/reports/page/document';
import { openShareSheet, outgoingFile } from './share';

/** Renders the page as a PDF, gives it a readable name and opens the share sheet. */
export async function sharePrintable({ html, width, height, fileName }: Printable): Promise<void> {
  // Without textZoom, Android scales the text by the phone's font size, and the pages overflow.
  const { uri } = await printToFileAsync({ html, width, height, textZoom: 100 });
  const named = outgoingFile(fileName);
  await new File(uri).move(named, { overwrite: true });
  await openShareSheet(named, 'application/pdf');
}
