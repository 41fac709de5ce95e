import * as z from 'zod/mini';
import { countEdits, NO_EDITS, startFrom } from '@/functions/history/edits';
import { sanitiseNote } from '@/functions/notes/sanitise';
import { checked } from '@/services/storage/checks';
import { withHistory } from '@/services/storage/envelope';
import { keyOfRecord, ownKey, projectIdOf } from '@/services/storage/keys';
import { limitBrokenBy } from '@/services/storage/limits';
import { ownerOf } from '@/services/storage/parts';
import type { OnProgress } from '@/services/storage/textStore';
import type { Backup, backupFileSchema } from '@/types/backup';
import { RECORD_KINDS, type Stored, type StoredRecord } from '@/types/stored';
import { swapLogos } from './logos';

const logoSchema = z.string().check(z.regex(/^data:image\/png;base64,[\w+/=]+$/));
const lineSchema = z.object({ kind: z.enum(RECORD_KINDS), data: z.unknown(), history: z.optional(z.unknown()) });
const childSchema = z.object({ data: z.object({ projectId: z.string() }) });

function recordIn(line: unknown): StoredRecord | undefined {
  const outer = lineSchema.safeParse(line).data;
  const bare = outer && checked(outer.kind, outer.data);
  if (!bare || limitBrokenBy(bare)) return undefined;
  const record = withHistory(bare, outer.history);
  if (record.kind !== 'note') return record;
  return { kind: 'note', data: { ...record.data, contentHtml: sanitiseNote(record.data.contentHtml) } };
}

function withLogo({ data, history }: Stored<'settings'>, logo: unknown): Stored<'settings'> {
  const settings = swapLogos(
    { ...data, logoPath: logo ? String(logo) : undefined },
    (url) => logoSchema.safeParse(url).data,
  );
  const { logoPath: edits, ...others } = history?.fields ?? {};
  // A logo that has no history was chosen all the same, and one that was damaged on the way was not removed.
  const own = settings.logoPath ? (edits ?? startFrom(settings.logoPath)) : !logo && edits;
  return {
    kind: 'settings',
    data: settings,
    history: { ...NO_EDITS, fields: { ...others, ...(own && { logoPath: own }) } },
  };
}

/** The records of a file that can be restored, and a count of the rest. */
export async function readRecords(
  file: z.infer<typeof backupFileSchema>,
  onProgress: OnProgress,
): Promise<Pick<Backup, 'records' | 'leftOut'>> {
  const lines = file.records;
  const read = new Map<string, StoredRecord>();
  /** The projects that lack a part. Undefined stands for a part of any. */
  const incomplete = new Set<string | undefined>();
  for (const [done, line] of lines.entries()) {
    const record = recordIn(line);
    if (record) read.set(keyOfRecord(record), record);
    else if (/^(calculation|note|undefined)$/.test(`${lineSchema.safeParse(line).data?.kind}`)) {
      incomplete.add(childSchema.safeParse(line).data?.data.projectId);
    }
    await onProgress(done + 1, lines.length);
  }
  const unreadable = Object.keys(file.unreadable ?? {}).filter((key) => !ownerOf(key) && !read.has(ownKey(key)));
  for (const key of unreadable) if (projectIdOf(key)) incomplete.add(projectIdOf(key));

  const projects = new Set([...read.values()].flatMap(({ kind, data }) => (kind === 'project' ? [data.id] : [])));
  const records = [...read.values()].flatMap((record): StoredRecord[] => {
    if (record.kind === 'settings') return [withLogo(record, file.logo)];
    if (record.kind === 'project' && (incomplete.has(record.data.id) || incomplete.has(undefined))) {
      // With its history it would replace a whole copy, and the missing part would count as deleted.
      const edits = Math.max(1, countEdits(record.history ?? NO_EDITS));
      return [{ ...record, history: { ...record.history, ...startFrom(record, edits) } }];
    }
    const isOrphan = record.kind !== 'draft' && 'projectId' in record.data && !projects.has(record.data.projectId);
    return isOrphan ? [] : [record];
  });
  const badLogo = file.logo && !logoSchema.safeParse(file.logo).success ? 1 : 0;
  return { records, leftOut: lines.length - records.length + unreadable.length + badLogo };
}
