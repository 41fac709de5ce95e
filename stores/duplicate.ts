import { freeSuffix, withSuffix } from '@/functions/history/names';
import { newId } from '@/functions/newId';
import { relink } from '@/functions/projects/relink';
import { withFreshQuote } from '@/functions/quote/copies';
import { timestampAfter } from '@/functions/timestamp';
import { readProject } from '@/services/backup/projectCopies';
import { repository } from '@/services/storage';
import type { Project } from '@/types/project';
import type { Result } from '@/types/result';
import type { StoredRecord } from '@/types/stored';
import { loadDrafts } from './drafts';
import { flushPending } from './pending';
import { loadProjects, PROJECT_NOT_FOUND } from './projects';
import { inTurn, Refusal } from './queue';

/** A project of its own with all that the first has, but for its issued quotes and their number. */
export async function duplicateProject(id: string): Promise<Result<Project>> {
  await flushPending();
  return inTurn(async () => {
    const first = await readProject(repository, id);
    if (!first) throw new Refusal(PROJECT_NOT_FOUND);
    const ids = new Map(first.content.calculations.map((calculation) => [calculation.id, newId()]));
    const copy = relink(first.content, newId(), (old) => ids.get(old) ?? old);
    const name = withSuffix(
      first.name,
      freeSuffix(first.name, 'copy', new Set(repository.listed.map((one) => one.name))),
    );
    const now = timestampAfter();
    const project = { ...withFreshQuote(copy.project), name, createdAt: now, updatedAt: now };
    const drafts = (await repository.getAll('draft'))
      .filter((draft) => ids.has(draft.id))
      .map((draft) => ({ ...draft, id: ids.get(draft.id)!, projectId: project.id, onTile: false }));
    await repository.put([
      { kind: 'project', data: project },
      ...copy.calculations.map((data): StoredRecord => ({ kind: 'calculation', data })),
      ...copy.notes.map((data): StoredRecord => ({ kind: 'note', data })),
      ...drafts.map((data): StoredRecord => ({ kind: 'draft', data })),
    ]);
    await loadProjects();
    await loadDrafts();
    return project;
  });
}
