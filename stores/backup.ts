import { format } from 'date-fns/format';
import { LIMITS } from '@/constants/limits';
import { fileNameOf } from '@/reports/heading';
import { readProject } from '@/services/backup/projectCopies';
import { writeBackup, writeProject } from '@/services/backup/write';
import { shareFile } from '@/services/share';
import { repository } from '@/services/storage';
import { fail, ok, type Result } from '@/types/result';
import { flushPending } from './pending';
import { stage, type Progress } from './progress';
import { PROJECT_NOT_FOUND } from './projects';
import { inTurn, Refusal } from './queue';
import { portableSettings, updateSettings } from './settings';

const BACKUP_FAILED = 'Could not create the backup – try again';
const SHARE_FAILED = 'Could not share the project – try again';
const TOO_LARGE = `A backup holds up to ${LIMITS.backupBytes / 1e6} MB. Export and delete finished projects, then try again.`;

async function share(name: string, content: string, failure: string): Promise<Result<void>> {
  if (content.length > LIMITS.backupBytes) return fail(TOO_LARGE);
  try {
    await shareFile({ name, mimeType: 'application/json', content });
    return ok(undefined);
  } catch {
    return fail(failure);
  }
}

/** Writes everything to one file and offers it through the share sheet. */
export async function backUp(progress: Progress): Promise<Result<void>> {
  progress(0);
  await flushPending();
  const now = new Date();
  const made = await inTurn(async () => {
    const { settings } = await portableSettings();
    const text = await writeBackup(repository, settings, now.toISOString(), stage(progress, 0, 1));
    return {
      text,
      backedUp: Object.fromEntries((await repository.listProjects()).map(({ id, edits }) => [id, edits])),
    };
  }, BACKUP_FAILED);
  if (!made.ok) return made;
  progress(1);
  const shared = await share(`Estimator backup ${format(now, 'yyyy-MM-dd HHmm')}.json`, made.value.text, BACKUP_FAILED);
  // The file is good even if it cannot be noted, as when the store is full.
  if (shared.ok) await updateSettings({ lastBackupAt: now.toISOString(), backedUp: made.value.backedUp });
  return shared;
}

/** Writes one project to a file of the backup's format, and offers that through the share sheet. */
export async function shareProject(id: string, withPrices: boolean): Promise<Result<void>> {
  await flushPending();
  const made = await inTurn(async () => {
    const copy = await readProject(repository, id);
    if (!copy) throw new Refusal(PROJECT_NOT_FOUND);
    const unreadable = repository.unreadable.filter(({ projectId }) => projectId === id).map(({ key }) => key);
    return { name: copy.name, text: writeProject(copy, withPrices, unreadable, new Date().toISOString()) };
  }, SHARE_FAILED);
  if (!made.ok) return made;
  const heading = {
    subject: made.value.name,
    title: withPrices ? 'Estimator project' : 'Estimator project, no prices',
  };
  return share(fileNameOf({ ...heading, facts: [] }, new Date(), 'json'), made.value.text, SHARE_FAILED);
}
