import { parseJson } from '@/functions/parseJson';
import type { OnProgress } from '@/services/storage/textStore';
import { BACKUP_FORMAT, backupFileSchema, backupHeadSchema, type Backup } from '@/types/backup';
import type { DecimalMark } from '@/types/measure';
import { fail, ok, type Result } from '@/types/result';
import { FORMAT_VERSION } from '@/types/stored';
import { readRecords } from './readRecords';

const REFUSALS = {
  empty: 'This file is empty. Copy or download it again.',
  notBackup: 'This file is not a backup or a project from this app. Choose one with “Estimator” in its name.',
  cutShort: 'This file is cut short: its end is missing. Copy or download it again.',
  damaged: 'This file is damaged. Try another copy of it.',
  newer: 'This file comes from a newer version of the app. Update the app, then open it.',
  encoding: 'This file was saved again in another text encoding. Use the original, or save it as UTF-8.',
} as const;

const OPENING = `{"format":"${BACKUP_FORMAT}"`;

/** Whether the text stops with a brace still open. */
function endsEarly(text: string): boolean {
  const pieces = text.replace(/\\./g, '').split('"');
  const outsideStrings = pieces.filter((_, index) => index % 2 === 0).join('');
  return !text.endsWith('\n]}') && outsideStrings.split('{').length > outsideStrings.split('}').length;
}

function whyNotJson(text: string): string {
  if (text === '') return REFUSALS.empty;
  const start = text.slice(0, 200).replace(/\s/g, '');
  if (start.includes('\0') && start.replace(/\0/g, '').includes(BACKUP_FORMAT)) return REFUSALS.encoding;
  if (!start.includes(OPENING) && !OPENING.startsWith(start)) return REFUSALS.notBackup;
  return endsEarly(text) ? REFUSALS.cutShort : REFUSALS.damaged;
}

/** Checks a file that may be anything. A refusal names the cause. */
export async function readBackup(
  content: string,
  phoneMark: DecimalMark,
  onProgress: OnProgress,
): Promise<Result<Backup>> {
  // Trimming also drops a byte order mark.
  const text = content.trim();
  const json = parseJson(text);
  if (json === undefined) return fail(whyNotJson(text));
  const head = backupHeadSchema.safeParse(json).data;
  if (!head) return fail(text.slice(0, 200).includes(BACKUP_FORMAT) ? REFUSALS.damaged : REFUSALS.notBackup);
  if (head.version > FORMAT_VERSION) return fail(REFUSALS.newer);
  const file = backupFileSchema.safeParse(json).data;
  if (!file) return fail(REFUSALS.damaged);
  // The app writes only ASCII, so this mark is a letter that was lost when the file was saved again.
  if (text.includes('\uFFFD')) return fail(REFUSALS.encoding);

  const { createdAt, handover } = file;
  const half =
    (which: number): OnProgress =>
    (done, total) =>
      onProgress(which * total + done, 2 * total);
  if (head.version < FORMAT_VERSION) {
    const { upgradeFile } = await import('@/services/format1');
    file.records = await upgradeFile(file.records, createdAt, phoneMark, half(0));
  }
  return ok({
    createdAt,
    handover,
    ...(await readRecords(file, head.version < FORMAT_VERSION ? half(1) : onProgress)),
  });
}
