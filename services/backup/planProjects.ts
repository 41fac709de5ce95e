import { countEdits } from '@/functions/history/edits';
import { byOrigin, freeId, originOf } from '@/functions/history/ids';
import { matchVersions, type Match } from '@/functions/history/match';
import { place, takenBy, type Named } from '@/functions/history/place';
import { hasPrices } from '@/functions/projects/handover';
import { relink } from '@/functions/projects/relink';
import type { OnProgress } from '@/services/storage/textStore';
import { coversProject } from './covers';
import { detachDraft, dropSavedDrafts } from './planDrafts';
import { outcomesOf, type Planning } from './planning';
import { fileProjects, readProject, recordsOf, type ProjectCopy } from './projectCopies';
import { healUnreadable, rescueHidden } from './rescue';

const CONTENTS = { covers: coversProject, isUnpriced: ({ content }: ProjectCopy) => !hasPrices(content) };

/** The phone's id for each of the file's calculations that `held` has too. */
function counterparts(incoming: ProjectCopy, held?: ProjectCopy): Map<string, string> {
  const theirs = new Set(incoming.content.calculations.map(({ id }) => id));
  const ours = new Set(held?.content.calculations.map(({ id }) => id));
  const others = byOrigin(held?.content.calculations.filter(({ id }) => !theirs.has(id)) ?? []);
  const pairs = [...theirs].map((id) => [id, ours.has(id) ? id : others.get(originOf(id))?.shift()?.id]);
  return new Map(pairs.filter((pair): pair is [string, string] => pair[1] !== undefined));
}

/** The file's project takes its place whole. What only the copy that it replaces had was deleted since, and goes. */
async function write(planning: Planning, match: Match<ProjectCopy>, placed: Named): Promise<Map<string, string>> {
  const { plan, homes, drafts } = planning;
  const { incoming } = match;
  const replaced = match.standing === 'newer' ? match.held : undefined;
  dropSavedDrafts(planning, incoming);

  const ids = counterparts(incoming, replaced);
  const isTaken = (id: string): boolean => (homes.has(id) ? homes.get(id) !== placed.id : drafts.has(id));
  const reused = new Set(ids.values());
  for (const { id } of incoming.content.calculations) {
    if (!ids.has(id))
      ids.set(
        id,
        freeId(id, (one) => isTaken(one) || reused.has(one)),
      );
    reused.add(ids.get(id)!);
    homes.set(ids.get(id)!, placed.id);
  }
  const content = relink(incoming.content, placed.id, (id) => ids.get(id) ?? id);
  const histories = new Map([...ids].map(([from, to]) => [to, incoming.histories.get(from)]));
  const copy = { ...placed, content, histories };
  plan.changes.push(...recordsOf(replaced ? copy : await rescueHidden(planning, copy)));

  for (const { id } of replaced?.content.calculations ?? []) {
    if (reused.has(id)) continue;
    plan.removals.push(['calculation', placed.id, id]);
    detachDraft(planning, id);
  }
  const notes = new Set(content.notes.map(({ id }) => id));
  for (const { id } of replaced?.content.notes ?? []) if (!notes.has(id)) plan.removals.push(['note', placed.id, id]);
  return ids;
}

/** A project moves as one: its bill, calculations and notes never come from different copies. */
export async function planProjects(planning: Planning, onProgress: OnProgress): Promise<void> {
  const { repository, backup, plan, label, landed } = planning;
  const summaries = await repository.listProjects();
  const [held, taken, file] = [byOrigin(summaries), takenBy(summaries), byOrigin(fileProjects(backup.records))];
  let done = 0;
  for (const [origin, versions] of file) {
    const phone: ProjectCopy[] = [];
    for (const { id } of held.get(origin) ?? []) {
      const copy = await readProject(repository, id);
      if (copy) phone.push(copy);
      else taken.ids.delete(id);
    }
    for (const match of matchVersions(versions, phone, CONTENTS)) {
      const { incoming, standing } = match;
      const placed = place(match, taken, label);
      const { id: projectId, history } = placed ?? match.held!;
      plan.outcomes.push(...outcomesOf('project', match, placed));
      plan.projects.push({ id: projectId, edits: countEdits(standing === 'older' ? incoming.history : history) });
      if (standing === 'older') {
        healUnreadable(planning, incoming, match.held);
        continue;
      }
      const ids = placed ? await write(planning, match, placed) : counterparts(incoming, match.held);
      for (const [from, id] of ids) landed.set(from, { id, projectId });
    }
    await onProgress(++done, file.size);
  }
}
