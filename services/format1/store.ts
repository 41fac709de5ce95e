import { countEdits } from '@/functions/history/edits';
import { childIdOf, keyOf, projectIdOf } from '@/services/storage/keys';
import type { TextStore } from '@/services/storage/textStore';
import type { Basis } from '@/types/basis';
import type { Library } from '@/types/material';
import type { DecimalMark } from '@/types/measure';
import type { RecordKind, StoredRecord } from '@/types/stored';
import { OldStore, type Held } from './oldStore';
import { convertProject } from './project';
import type { Old } from './schemas';
import {
  basisThen,
  convertCustomCalc,
  convertMaterial,
  convertSettings,
  settingsBehind,
  withBuiltIns,
} from './settings';
import { convertDraft, editedBy, isTemplateDraft } from './work';

const oldAmong = <Kind extends RecordKind>(all: Held<Kind>[]): Old<Kind>[] => all.flatMap(({ old }) => old ?? []);

async function upgradeLibrary(store: OldStore, settings: Old<'settings'>): Promise<Library> {
  const held = await store.readAll('material');
  const converted = oldAmong(held).map((old) => convertMaterial(old, settings));
  await store.replace([...converted, ...oldAmong(await store.readAll('customCalc')).map(convertCustomCalc)]);
  const materials = [...converted.map(({ data }) => data), ...held.flatMap(({ current }) => current ?? [])];
  return { materials: withBuiltIns(materials), currency: settings.currency };
}

function keysByProject(keys: string[]): Map<string | undefined, string[]> {
  const groups = new Map<string | undefined, string[]>();
  for (const key of keys) groups.set(projectIdOf(key), [...(groups.get(projectIdOf(key)) ?? []), key]);
  return groups;
}

/** Gives the edits of each project that was in the backup made at `backupAt`. */
async function upgradeProjects(store: OldStore, library: Library, backupAt = ''): Promise<Record<string, number>> {
  const [calculationKeys, noteKeys] = [keysByProject(store.keysOf('calculation')), keysByProject(store.keysOf('note'))];
  const backedUp: Record<string, number> = {};
  for (const key of store.keysOf('project')) {
    const { old: project, current, failed } = await store.read('project', key);
    if (failed) continue;
    const id = projectIdOf(key)!;
    const calculations = oldAmong(await store.readAll('calculation', calculationKeys.get(id) ?? []));
    const notes = oldAmong(await store.readAll('note', noteKeys.get(id) ?? []));
    const records = convertProject({ project, calculations, notes }, library, (project ?? current)?.items);
    await store.replace(records);
    if (project && project.updatedAt <= backupAt) backedUp[id] = countEdits(records[0].history!);
  }
  return backedUp;
}

async function upgradeDrafts(store: OldStore, basis: Basis): Promise<void> {
  const calculationKeys = new Map<string | undefined, string>(
    store.keysOf('calculation').map((key) => [childIdOf(key), key]),
  );
  const [moved, drafts]: [string[], StoredRecord[]] = [[], []];
  for (const old of oldAmong(await store.readAll('draft'))) {
    const savedAt = calculationKeys.get(editedBy(old));
    const saved = savedAt === undefined ? undefined : (await store.read('calculation', savedAt)).current;
    const draft = isTemplateDraft(old) ? undefined : convertDraft(old, saved, basis, new Date().toISOString());
    if (draft) drafts.push(draft);
    if (draft || isTemplateDraft(old)) moved.push(keyOf('draft', [old.id]));
  }
  await store.move(moved, drafts);
}

/**
 * Rewrites each good record of format 1, and touches no other. The Library, each project and the drafts take one step
 * each. The settings, which the others are read by, go last, so a stop anywhere is made good at the next start.
 * False if a read failed, and there may be more to do then.
 */
export async function upgradeStore(texts: TextStore, keys: string[], mark: DecimalMark): Promise<boolean> {
  const store = new OldStore(texts, keys);
  const { old, current } = await store.read('settings', 'settings');
  const stored = old ?? (current && { ...current, lastMaterials: {} });
  const neverStored = store.keysOf('settings').length === 0;
  const settings = stored ?? settingsBehind(neverStored ? [] : oldAmong(await store.readAll('calculation')));

  const library = await upgradeLibrary(store, settings);
  const backedUp = await upgradeProjects(store, library, settings.lastBackupAt);
  await upgradeDrafts(store, basisThen(settings, library.materials, mark));
  if (old || neverStored) await store.replace([convertSettings(settings, backedUp)]);
  return store.complete;
}
