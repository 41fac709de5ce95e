import { pathOf } from '@/services/storage/keys';
import type { Repository } from '@/services/storage/repository';
import type { OnProgress } from '@/services/storage/textStore';
import type { Backup, RestorePlan } from '@/types/backup';
import { isSavedDraftId, RECORD_KINDS, savedDraftId, type StoredRecord } from '@/types/stored';
import { mergeSettings } from './mergeSettings';
import { setAside } from './setAside';

type Named = Exclude<StoredRecord, { kind: 'settings' | 'draft' }>['data'];

const nameOf = (data: Named): string => ('name' in data ? data.name : data.title) || 'Untitled';

/** Record by record: what the phone lacks is added, and of two copies the newer stays. Nothing is deleted. */
export async function planRestore(
  repository: Repository,
  backup: Backup,
  onProgress: OnProgress,
): Promise<RestorePlan> {
  const holds = Object.fromEntries(RECORD_KINDS.map((kind) => [kind, 0])) as RestorePlan['holds'];
  const plan: RestorePlan = {
    holds,
    changes: [],
    takesLogo: false,
    replaced: [],
    setAside: [],
    kept: [],
    leftOut: backup.leftOut,
  };
  const projects = new Set((await repository.listProjects()).map(({ id }) => id));
  const addedDrafts = new Set<string>();
  let known = false;

  // Settings come first, a project before its children, and drafts last.
  const records = RECORD_KINDS.flatMap((kind) => backup.records.filter((record) => record.kind === kind));
  for (const [done, record] of records.entries()) {
    await onProgress(done, records.length);
    if ('projectId' in record.data && !projects.has(record.data.projectId)) {
      plan.leftOut++;
      continue;
    }
    holds[record.kind]++;
    if (record.kind === 'settings') {
      const phone = await repository.get('settings');
      const { settings, takesLogo } = mergeSettings(phone, record.data, backup.logo !== undefined);
      known = phone !== undefined && phone.createdAt === record.data.createdAt;
      plan.takesLogo = takesLogo;
      if (!known || settings.updatedAt !== phone?.updatedAt) plan.changes.push({ kind: 'settings', data: settings });
    } else if (record.kind === 'draft') {
      // A draft has no date, so it comes back only where it cannot be stale.
      const { id } = record.data;
      const fresh = isSavedDraftId(id) ? addedDrafts.has(id) : !known;
      if (fresh && !(await repository.get('draft', id))) plan.changes.push(record);
    } else {
      const phone = await repository.get(record.kind, ...pathOf(record));
      const [theirs, ours] = [record.data.updatedAt ?? '', phone?.updatedAt ?? ''];
      if (!phone || theirs > ours) plan.changes.push(record);
      if (phone && theirs !== ours) (theirs > ours ? plan.replaced : plan.kept).push(nameOf(phone));
      if (record.kind === 'project') projects.add(record.data.id);
      const copy =
        record.kind === 'project' && phone && 'items' in phone && theirs > ours && setAside(phone, record.data);
      if (copy) {
        plan.changes.push({ kind: 'project', data: copy });
        plan.setAside.push(copy.name);
      }
      if (record.kind === 'calculation' && !phone) addedDrafts.add(savedDraftId(record.data.id));
    }
  }
  return plan;
}
