import { format } from 'date-fns/format';
import { LIMITS } from '@/constants/limits';
import { pickFile } from '@/services/backup/pickFile';
import { planRestore } from '@/services/backup/plan';
import { readBackup, REFUSALS } from '@/services/backup/read';
import { writeBackup } from '@/services/backup/write';
import { readLogo, removeLogo, storeLogo } from '@/services/logo';
import { shareFile } from '@/services/share';
import { repository } from '@/services/storage';
import { attempt } from '@/services/storage/keyValue';
import type { OnProgress } from '@/services/storage/textStore';
import type { Backup, RestorePlan } from '@/types/backup';
import { fail, ok, type Failure, type Result } from '@/types/result';
import type { StoredRecord } from '@/types/stored';
import { loadStores } from './boot';
import { flushPending } from './pending';
import { inTurn, save } from './queue';
import { loadSettings, storedSettings } from './settings';

/** Told the share of the work that is done, from 0 to 1. */
export type Progress = (share: number) => void;

const BACKUP_FAILED = 'Could not create the backup – try again';
const RESTORE_FAILED = 'Could not restore, and nothing was changed. The phone’s storage may be full.';
const TOO_LARGE = `A backup holds up to ${LIMITS.backupBytes / 1e6} MB. Export and delete finished projects, then try again.`;
const REDRAW_MS = 100;

/** Reports a stage that spans `from` to `to` of the whole, pausing now and then so that the screen can draw. */
function stage(progress: Progress, from: number, to: number): OnProgress {
  let drawn = Date.now();
  return async (done, total) => {
    if (Date.now() - drawn < REDRAW_MS) return;
    progress(from + (to - from) * Math.min(1, done / total));
    await new Promise((resume) => setTimeout(resume));
    drawn = Date.now();
  };
}

/** Writes everything to one file and offers it through the share sheet. */
export async function backUp(progress: Progress): Promise<Result<void>> {
  progress(0);
  await flushPending();
  const now = new Date();
  const lastBackupAt = now.toISOString();
  const made = await inTurn(async () => {
    const settings = { createdAt: lastBackupAt, ...(await storedSettings()), lastBackupAt };
    return writeBackup(repository, settings, await readLogo(settings.logoPath), stage(progress, 0, 1));
  }, BACKUP_FAILED);
  if (!made.ok) return made;
  if (made.value.length > LIMITS.backupBytes) return fail(TOO_LARGE);
  progress(1);
  try {
    const name = `Estimator backup ${format(now, 'yyyy-MM-dd HHmm')}.json`;
    await shareFile({ name, mimeType: 'application/json', content: made.value });
  } catch {
    return fail(BACKUP_FAILED);
  }
  // The file is good even if its date cannot be noted, as when the store is full. Noting it is not an edit.
  await inTurn(async () => {
    await save({ kind: 'settings', data: { createdAt: lastBackupAt, ...(await storedSettings()), lastBackupAt } });
    await loadSettings();
  });
  return ok(undefined);
}

const refusal = (cause: string): Failure => fail(`${cause} Nothing was changed.`);

export interface Offer {
  backup: Backup;
  plan: RestorePlan;
}

/** Checks a file's text and works out what restoring it would do. It changes nothing. */
async function inspectBackup(text: string, progress: Progress): Promise<Result<Offer>> {
  const read = await readBackup(text, stage(progress, 0, 0.8));
  if (!read.ok) return refusal(read.error);
  await flushPending();
  const backup = read.value;
  return inTurn(
    async () => ({ backup, plan: await planRestore(repository, backup, stage(progress, 0.8, 1)) }),
    RESTORE_FAILED,
  );
}

/** Undefined if the user picks no file. */
export async function chooseBackup(progress: Progress): Promise<Result<Offer> | undefined> {
  try {
    const file = await pickFile();
    if (!file) return undefined;
    progress(0);
    // A video picked by mistake would not fit in memory.
    const text = file.bytes > LIMITS.backupBytes ? undefined : await attempt(file.text());
    file.release();
    return text === undefined ? refusal(REFUSALS.notBackup) : await inspectBackup(text, progress);
  } catch {
    return fail('Could not open that file – try again');
  }
}

/** All of it is restored or none. The plan is made afresh, in case anything was saved meanwhile. */
export function restoreBackup(backup: Backup, progress: Progress): Promise<Result<void>> {
  progress(0);
  return inTurn(async () => {
    const { changes, takesLogo } = await planRestore(repository, backup, stage(progress, 0, 0.2));
    const oldLogo = (await storedSettings()).logoPath;
    const logoPath = takesLogo && backup.logo ? await storeLogo(backup.logo) : undefined;
    const withLogo = (record: StoredRecord): StoredRecord =>
      logoPath && record.kind === 'settings' ? { kind: 'settings', data: { ...record.data, logoPath } } : record;
    try {
      await repository.put(changes.map(withLogo), stage(progress, 0.2, 1));
    } catch (error) {
      await removeLogo(logoPath);
      throw error;
    }
    if (logoPath) await removeLogo(oldLogo);
    await loadStores();
  }, RESTORE_FAILED);
}
