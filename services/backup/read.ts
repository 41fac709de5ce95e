import * as z from 'zod/mini';
import { sanitiseNote } from '@/functions/notes/sanitise';
import { parseJson } from '@/functions/parseJson';
import { checked } from '@/services/storage/checks';
import { keyOfRecord } from '@/services/storage/keys';
import { limitBrokenBy } from '@/services/storage/limits';
import { ownerOf } from '@/services/storage/parts';
import type { OnProgress } from '@/services/storage/textStore';
import { BACKUP_FORMAT, backupFileSchema, backupHeadSchema, type Backup } from '@/types/backup';
import { fail, ok, type Result } from '@/types/result';
import { FORMAT_VERSION, RECORD_KINDS, type StoredRecord } from '@/types/stored';

export const REFUSALS = {
  empty: 'This file is empty. Copy or download the backup again.',
  notBackup: 'This file is not a backup from this app. Choose a file whose name starts with “Estimator backup”.',
  cutShort: 'This backup is cut short: its end is missing. Copy or download it again.',
  damaged: 'This backup is damaged. Try another copy of it.',
  newer: 'This backup comes from a newer version of the app. Update the app, then restore it.',
  encoding: 'This file was saved again in another text encoding. Use the original, or save it as UTF-8.',
} as const;

const OPENING = `{"format":"${BACKUP_FORMAT}"`;
const logoSchema = z.string().check(z.regex(/^data:image\/png;base64,[\w+/=]+$/));
const lineSchema = z.object({ kind: z.enum(RECORD_KINDS), data: z.unknown() });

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

function recordIn(line: unknown): StoredRecord | undefined {
  const outer = lineSchema.safeParse(line).data;
  const record = outer && checked(outer.kind, outer.data);
  if (!record || limitBrokenBy(record)) return undefined;
  if (record.kind === 'settings') return { kind: 'settings', data: { ...record.data, logoPath: undefined } };
  if (record.kind !== 'note') return record;
  return { kind: 'note', data: { ...record.data, contentHtml: sanitiseNote(record.data.contentHtml) } };
}

/** Checks a file that may be anything. A refusal names the cause. */
export async function readBackup(content: string, onProgress: OnProgress): Promise<Result<Backup>> {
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

  const records = new Map<string, StoredRecord>();
  for (const [done, line] of file.records.entries()) {
    const record = recordIn(line);
    if (record) records.set(keyOfRecord(record), record);
    await onProgress(done + 1, file.records.length);
  }
  const logo = logoSchema.safeParse(file.logo).data;
  const unreadable = Object.keys(file.unreadable ?? {}).filter((key) => !ownerOf(key)).length;
  const leftOut = file.records.length - records.size + unreadable + (file.logo && !logo ? 1 : 0);
  return ok({ createdAt: file.createdAt, logo, records: [...records.values()], leftOut });
}
