// The writers of every format, which the app loads when the first report is asked for.
import { fileNameOf } from './heading';
import { xlsOf } from './sheet/xls';
import { xlsxOf } from './sheet/xlsx';
import type { Branding, Workbook } from './types';

export { printableOf } from './page/document';

const SPREADSHEETS = {
  xls: { write: xlsOf, mimeType: 'application/vnd.ms-excel' },
  xlsx: { write: xlsxOf, mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet' },
};

export function spreadsheetOf(
  format: keyof typeof SPREADSHEETS,
  workbook: Workbook,
  branding: Branding,
  date: Date,
): { name: string; mimeType: string; content: string | Uint8Array } {
  const { write, mimeType } = SPREADSHEETS[format];
  return { name: fileNameOf(workbook, date, format), mimeType, content: write(workbook, branding, date) };
}
