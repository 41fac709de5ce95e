import { unpriced } from '@/functions/history/edits';
import { quantitiesOnly, withoutRemembered } from '@/functions/projects/handover';
import type { Repository } from '@/services/storage/repository';
import type { OnProgress } from '@/services/storage/textStore';
import { BACKUP_FORMAT } from '@/types/backup';
import { FORMAT_VERSION, RECORD_KINDS, type Stored } from '@/types/stored';
import { recordsOf, type ProjectCopy } from './projectCopies';

/** In plain ASCII, the file reads the same in whatever encoding a mail program or an editor saves it. */
const json = (value: unknown): string =>
  JSON.stringify(value).replace(/[^ -~]/g, (letter) => `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`);

/** One JSON text, with a record on each line. */
const fileOf = (createdAt: string, head: Record<string, unknown>, lines: string[]): string =>
  [
    `{"format":"${BACKUP_FORMAT}","version":${FORMAT_VERSION},"createdAt":${json(createdAt)},`,
    ...Object.entries(head).map(([name, value]) => `"${name}":${json(value)},`),
    '"records":[',
    lines.join(',\n'),
    ']}\n',
  ].join('\n');

/** The whole store. `settings` stand for the stored ones, and hold each logo as a data URL. */
export async function writeBackup(
  repository: Repository,
  settings: Stored<'settings'>,
  createdAt: string,
  onProgress: OnProgress,
): Promise<string> {
  const total = (await repository.keys()).length;
  const { logoPath: logo = null, lastBackupAt: _made, backedUp: _edits, ...data } = settings.data;
  const lines = [json({ ...settings, data })];
  for (const kind of RECORD_KINDS.filter((each) => each !== 'settings')) {
    await repository.each(kind, [], (record) => onProgress(lines.push(json(record)), total + 1));
  }
  return fileOf(createdAt, { logo, unreadable: await repository.salvage() }, lines);
}

/** One project, and nothing else of this phone's. `unreadable` are the keys of its parts that have to be left out. */
export function writeProject(copy: ProjectCopy, withPrices: boolean, unreadable: string[], createdAt: string): string {
  const content = withoutRemembered(withPrices ? copy.content : quantitiesOnly(copy.content));
  const history = withPrices ? copy.history : { ...copy.history, ...unpriced(copy.history) };
  const head = {
    handover: withPrices ? 'priced' : 'unpriced',
    unreadable: Object.fromEntries(unreadable.map((key) => [key, null])),
  };
  return fileOf(createdAt, head, recordsOf({ ...copy, content, history }).map(json));
}
