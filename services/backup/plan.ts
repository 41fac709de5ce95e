import { childIdOf, projectIdOf } from '@/services/storage/keys';
import type { Repository } from '@/services/storage/repository';
import type { OnProgress } from '@/services/storage/textStore';
import type { Backup, RestorePlan } from '@/types/backup';
import type { Stored } from '@/types/stored';
import { mergeSettings } from './mergeSettings';
import { planDrafts } from './planDrafts';
import { planLibrary } from './planLibrary';
import { ofKind, type Planning } from './planning';
import { planProjects } from './planProjects';

/**
 * Works out a restore, and changes nothing. Where only one side has changed since the two parted, that side wins;
 * where both have, both are kept. `settings` are the phone's, in the form that a file has them.
 */
export async function planRestore(
  repository: Repository,
  backup: Backup,
  settings: Stored<'settings'>,
  onProgress: OnProgress,
): Promise<RestorePlan> {
  const keys = await repository.keys();
  const children = keys.filter((key) => /^(calculation|note):/.test(key));
  const calculations = children.filter((key) => key.startsWith('calculation:'));
  const before = new Map((await repository.getAllStored('draft')).map((draft) => [draft.data.id, draft]));
  const plan: RestorePlan = { outcomes: [], changes: [], removals: [], projects: [] };
  const planning: Planning = {
    repository,
    backup,
    plan,
    label: backup.handover ? 'received' : 'from backup',
    drafts: new Map(before),
    homes: new Map(calculations.map((key) => [childIdOf(key), projectIdOf(key)!])),
    inhabited: new Set(children.map((key) => projectIdOf(key)!)),
    landed: new Map(),
  };

  await planProjects(planning, onProgress);
  await planLibrary('material', planning);
  await planLibrary('customCalc', planning);
  await planDrafts(planning);
  for (const [id, draft] of planning.drafts) if (before.get(id) !== draft) plan.changes.push(draft);
  for (const id of before.keys()) if (!planning.drafts.has(id)) plan.removals.push(['draft', id]);

  const [theirs] = ofKind(backup.records, 'settings');
  if (theirs) {
    const isNew = !keys.some((key) => /^(project|material):/.test(key));
    const { merged, outcomes } = mergeSettings(settings, theirs, isNew);
    plan.changes.push(merged);
    plan.outcomes.push(...outcomes);
  }
  return plan;
}
