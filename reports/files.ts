// The writers of every format, which the app loads when the first report is asked for.
import { inSteps, type Pausing, type Steps } from '@/functions/steps';
import { fileNameOf, stationeryOf } from './heading';
import { xlsOf } from './workbook/xls';
import { xlsxOf } from './workbook/xlsx';
import type { Branding, OutgoingFile, Workbook } from './types';

export { printableOf } from './page/document';

const SPREADSHEETS = {
  xls: { write: xlsOf, mimeType: 'application/vnd.ms-excel' },
  xlsx: { write: xlsxOf, mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet' },
};

/** A row is made, fitted and written. */
const PAUSES_PER_ROW = 3;

export function* spreadsheetOf(
  format: keyof typeof SPREADSHEETS,
  workbook: Workbook,
  current: Branding,
  today: Date,
): Steps<OutgoingFile> {
  const { write, mimeType } = SPREADSHEETS[format];
  const [branding, date] = stationeryOf(workbook, current, today);
  const writing: Pausing<OutgoingFile['content']> = write(workbook, branding, date);
  const rows = workbook.worksheets.reduce((sum, one) => sum + one.rows.length, 1);
  return {
    name: fileNameOf(workbook, date, format),
    mimeType,
    content: yield* inSteps(writing, PAUSES_PER_ROW * rows),
  };
}
