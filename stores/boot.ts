import { onBackground } from '@/services/background';
import { phoneDecimalMark } from '@/services/locale';
import { repository } from '@/services/storage';
import { loadCustomCalcs } from './customCalcs';
import { loadDrafts } from './drafts';
import { loadMaterials } from './materials';
import { flushPending } from './pending';
import { loadProjects, useProjects } from './projects';
import { inTurn } from './queue';
import { loadSettings } from './settings';

let stopWatching: (() => void) | undefined;

/** Fills the stores from the repository; one that fails does not hold up the others. Call it within a turn. */
export async function loadStores(): Promise<void> {
  for (const load of [loadSettings, loadMaterials, loadCustomCalcs, loadProjects, loadDrafts])
    await load().catch(() => undefined);
}

/** Reads what the first screens need, and no project's contents. It never fails. */
export async function boot(): Promise<void> {
  stopWatching?.();
  stopWatching = onBackground(() => void flushPending());
  await inTurn(async () => {
    useProjects.setState({ open: {} });
    await repository.start(phoneDecimalMark());
    await loadStores();
  });
}
