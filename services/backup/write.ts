import type { Repository } from '@/services/storage/repository';
import type { OnProgress } from '@/services/storage/textStore';
import { BACKUP_FORMAT } from '@/types/backup';
import type { Settings } from '@/types/settings';
import { FORMAT_VERSION, RECORD_KINDS } from '@/types/stored';

/** In plain ASCII, the file reads the same in whatever encoding a mail program or an editor saves it. */
const json = (value: unknown): string =>
  JSON.stringify(value).replace(/[^ -~]/g, (letter) => `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`);

/** The whole store as one JSON text, a record a line. `settings` stands for the stored ones, and dates the file. */
export async function writeBackup(
  repository: Repository,
  settings: Settings,
  logo: string | undefined,
  onProgress: OnProgress,
): Promise<string> {
  const total = await repository.count();
  const lines = [json({ kind: 'settings', data: { ...settings, logoPath: undefined } })];
  for (const kind of RECORD_KINDS.filter((each) => each !== 'settings')) {
    await repository.each(kind, [], (data) => onProgress(lines.push(json({ kind, data })), total + 1));
  }
  return [
    `{"format":"${BACKUP_FORMAT}","version":${FORMAT_VERSION},"createdAt":${json(settings.lastBackupAt)},`,
    `"logo":${json(logo ?? null)},`,
    `"unreadable":${json(await repository.salvage())},`,
    '"records":[',
    lines.join(',\n'),
    ']}\n',
  ].join('\n');
}
