import * as z from 'zod/mini';
import type { OnProgress } from '@/services/storage/textStore';
import type { Calculation } from '@/types/calculation';
import type { DecimalMark } from '@/types/measure';
import { RECORD_KINDS, type RecordKind, type StoredRecord } from '@/types/stored';
import { convertProject, type OldProject } from './project';
import { checkedOld, type Old } from './schemas';
import {
  basisThen,
  convertCustomCalc,
  convertMaterial,
  convertSettings,
  latestBasis,
  settingsBehind,
  withBuiltIns,
} from './settings';
import { convertDraft, editedBy, isTemplateDraft } from './work';

const lineSchema = z.object({ kind: z.enum(RECORD_KINDS), data: z.unknown() });

/** The records of a backup of format 1, in today's format. A damaged one is passed on as it is. */
export async function upgradeFile(
  lines: unknown[],
  createdAt: string,
  phoneMark: DecimalMark,
  onProgress: OnProgress,
): Promise<unknown[]> {
  const damaged: unknown[] = [];
  const old = lines.flatMap((line) => {
    const outer = lineSchema.safeParse(line).data;
    const data = outer && checkedOld(outer.kind, outer.data);
    if (!data) damaged.push(line);
    return outer && data ? [{ kind: outer.kind, data }] : [];
  });
  const all = <Kind extends RecordKind>(kind: Kind): Old<Kind>[] =>
    old.filter((record) => record.kind === kind).map(({ data }) => data as Old<Kind>);

  const [settings = settingsBehind(all('calculation'))] = all('settings');
  const materials = all('material').map((material) => convertMaterial(material, settings));
  const library = { materials: withBuiltIns(materials.map(({ data }) => data)), currency: settings.currency };

  const projects = new Map<string, OldProject>();
  const projectWith = (id: string): OldProject =>
    projects.get(id) ?? projects.set(id, { calculations: [], notes: [] }).get(id)!;
  for (const project of all('project')) projectWith(project.id).project = project;
  for (const calculation of all('calculation')) projectWith(calculation.projectId).calculations.push(calculation);
  for (const note of all('note')) projectWith(note.projectId).notes.push(note);
  const records: StoredRecord[] = [];
  const saved = new Map<string | undefined, Calculation>();
  for (const [done, project] of [...projects.values()].entries()) {
    for (const record of convertProject(project, library)) {
      records.push(record);
      if (record.kind === 'calculation') saved.set(record.data.id, record.data);
    }
    await onProgress(done + 1, projects.size);
  }

  // A file does not say which decimal mark its drafts were typed with.
  const basis = basisThen(settings, library.materials, latestBasis(all('calculation'))?.decimalMark ?? phoneMark);
  const drafts = all('draft')
    .filter((draft) => !isTemplateDraft(draft))
    .map((data) => convertDraft(data, saved.get(editedBy(data)), basis, createdAt) ?? { kind: 'draft', data });
  const shared = [...all('settings').map((one) => convertSettings(one)), ...all('customCalc').map(convertCustomCalc)];
  return [...shared, ...materials, ...records, ...drafts, ...damaged];
}
