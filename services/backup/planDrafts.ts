import { descendsFrom, NO_EDITS } from '@/functions/history/edits';
import { byOrigin, originOf } from '@/functions/history/ids';
import { matchVersions } from '@/functions/history/match';
import { place, takenBy } from '@/functions/history/place';
import type { History } from '@/types/history';
import type { Stored } from '@/types/stored';
import { isSameRecord } from './covers';
import { copyOf, ofKind, outcomesOf, type Planning } from './planning';
import type { ProjectCopy } from './projectCopies';

const wasSavedInto = (calculation: History | undefined, draft: History | undefined): boolean =>
  descendsFrom(calculation ?? NO_EDITS, draft ?? NO_EDITS);

/** The phone's drafts that the other phone went on with and saved in this project. */
export function dropSavedDrafts({ drafts, plan }: Planning, { histories }: ProjectCopy): void {
  for (const [id, { data, history }] of drafts) {
    if (![...histories.values()].some((saved) => wasSavedInto(saved, history))) continue;
    drafts.delete(id);
    plan.outcomes.push({ kind: 'draft', name: data.title, fate: 'replaced' });
  }
}

/** Unsaved edits outlive their calculation, as unfinished work. */
export function detachDraft({ drafts }: Planning, id: string): void {
  const draft = drafts.get(id);
  if (draft) drafts.set(id, { ...draft, data: { ...draft.data, projectId: undefined } });
}

/** A file's draft stands over a calculation only where it can hide no newer work. Else it is unfinished work of its own. */
export async function planDrafts(planning: Planning): Promise<void> {
  const { repository, backup, plan, label, drafts, homes, landed } = planning;
  const calculations = byOrigin([...homes].map(([id, projectId]) => ({ id, projectId })));
  async function isSaved({ data, history }: Stored<'draft'>): Promise<boolean> {
    for (const { id, projectId } of calculations.get(originOf(data.id)) ?? []) {
      if (wasSavedInto((await repository.getStored('calculation', projectId, id))?.history, history)) return true;
    }
    return false;
  }
  const file = [];
  for (const draft of ofKind(backup.records, 'draft')) if (!(await isSaved(draft))) file.push(copyOf(draft));

  const phone = [...drafts.values()].map(copyOf);
  const [held, taken] = [byOrigin(phone), takenBy(phone)];
  for (const id of homes.keys()) taken.ids.add(id);
  for (const [origin, versions] of byOrigin(file)) {
    for (const match of matchVersions(versions, held.get(origin) ?? [], { covers: isSameRecord })) {
      const placed = place(match, taken, label);
      plan.outcomes.push(...outcomesOf('draft', match, placed));
      if (!placed) continue;
      const { content } = match.incoming;
      const saved = content.projectId === undefined ? undefined : landed.get(content.id);
      const free = saved && !drafts.has(saved.id) ? saved : { id: placed.id, projectId: undefined };
      const { id, projectId } = match.standing === 'newer' ? match.held.content : free;
      const tileIsFree = ![...drafts.values()].some(
        ({ data }) => data.id !== id && data.onTile && data.calculatorKey === content.calculatorKey,
      );
      const data = { ...content, id, projectId, title: placed.name, onTile: content.onTile && tileIsFree };
      drafts.set(id, { kind: 'draft', data, history: placed.history });
    }
  }
}
