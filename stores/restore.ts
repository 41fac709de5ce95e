import { LIMITS } from '@/constants/limits';
import { logosIn, swapLogos } from '@/services/backup/logos';
import { planRestore } from '@/services/backup/plan';
import { ofKind } from '@/services/backup/planning';
import { readBackup } from '@/services/backup/read';
import { phoneDecimalMark } from '@/services/locale';
import { removeLogo, storeLogo } from '@/services/logo';
import { chooseText } from '@/services/readFile';
import { repository } from '@/services/storage';
import type { Backup, RestorePlan } from '@/types/backup';
import { fail, type Failure, type Result } from '@/types/result';
import type { Settings } from '@/types/settings';
import type { StoredRecord } from '@/types/stored';
import { loadStores } from './boot';
import { flushPending } from './pending';
import { stage, type Progress } from './progress';
import { inTurn, Refusal } from './queue';
import { portableSettings } from './settings';

const RESTORE_FAILED = 'Could not restore, and nothing was changed. The phone’s storage may be full.';

const refusal = ({ error }: Failure): Failure => fail(`${error} Nothing was changed.`);

/** With `projects`, a file's settings, Library and unfinished work are left alone. */
export type Scope = 'everything' | 'projects';

export interface Offer {
  backup: Backup;
  plan: RestorePlan;
  projectsOnly: boolean;
}

const inProject = ({ kind }: StoredRecord): boolean => ['project', 'calculation', 'note'].includes(kind);

/** Checks the file that the user picks, and works out what restoring it would do. Undefined if none is picked. */
export async function chooseBackup(
  progress: Progress,
  scope: Scope = 'everything',
): Promise<Result<Offer> | undefined> {
  const file = await chooseText(LIMITS.backupBytes);
  if (!file?.ok) return file && refusal(file);
  progress(0);
  await flushPending();
  return inTurn(async () => {
    const read = await readBackup(file.value.content, phoneDecimalMark(), stage(progress, 0, 0.7));
    if (!read.ok) throw new Refusal(refusal(read).error);
    const projectsOnly = scope === 'projects' || read.value.handover !== undefined;
    const backup = projectsOnly ? { ...read.value, records: read.value.records.filter(inProject) } : read.value;
    const { settings } = await portableSettings();
    return { backup, projectsOnly, plan: await planRestore(repository, backup, settings, stage(progress, 0.7, 1)) };
  }, 'Could not read that file, and nothing was changed. Try again.');
}

/** What came from a backup is in a backup. */
function noteBackedUp(settings: Settings, { projects }: RestorePlan): Settings {
  const backedUp = { ...settings.backedUp };
  for (const { id, edits } of projects) backedUp[id] = Math.max(edits, backedUp[id] ?? 0);
  return { ...settings, backedUp };
}

/** All of it is restored or none. The plan is made afresh, in case anything was saved meanwhile. */
export async function restoreBackup(backup: Backup, progress: Progress): Promise<Result<RestorePlan>> {
  progress(0);
  await flushPending();
  return inTurn(async () => {
    const { settings, paths } = await portableSettings();
    const plan = await planRestore(repository, backup, settings, stage(progress, 0, 0.2));
    const [merged] = ofKind(plan.changes, 'settings');
    const [held, wanted] = [logosIn(settings.data), logosIn((merged ?? settings).data)];
    let unused = wanted.filter((logo) => !held.includes(logo));
    try {
      for (const logo of unused) paths.set(logo, await storeLogo(logo));
      const stored = merged && {
        ...merged,
        data: noteBackedUp(
          swapLogos(merged.data, (logo) => paths.get(logo)),
          plan,
        ),
      };
      const changes = plan.changes.map((record) => (record === merged ? stored : record));
      await repository.change(changes, plan.removals, stage(progress, 0.2, 1));
      unused = held.filter((logo) => !wanted.includes(logo));
    } finally {
      for (const logo of unused) await removeLogo(paths.get(logo));
    }
    await loadStores();
    return plan;
  }, RESTORE_FAILED);
}
