// What a restore does where part of the phone's copy of a project cannot be read.
import { isChanged } from '@/calculators/work/changed';
import { advance, newWriter } from '@/functions/history/edits';
import { freeId, originOf } from '@/functions/history/ids';
import { withSuffix } from '@/functions/history/names';
import { relink } from '@/functions/projects/relink';
import { childIdOf } from '@/services/storage/keys';
import type { Planning } from './planning';
import { recordsOf, type ProjectCopy } from './projectCopies';

/** The calculations and notes that an unreadable project hid stay, beside the file's where the two differ. */
export async function rescueHidden(
  { repository, plan, homes, inhabited }: Planning,
  copy: ProjectCopy,
): Promise<ProjectCopy> {
  if (!inhabited.has(copy.id)) return copy;
  const { project, calculations, notes } = copy.content;
  function extra<T extends { id: string; title: string }>(kind: 'calculation' | 'note', ours: T[], theirs: T[]): T[] {
    return ours.flatMap((one) => {
      const other = theirs.find(({ id }) => id === one.id);
      if (!other) return [one];
      if (!isChanged(one, other)) return [];
      const id = freeId(one.id, (each) => homes.has(each) || [...ours, ...theirs].some((any) => any.id === each));
      const title = withSuffix(one.title, ' (this phone)');
      plan.outcomes.push({ kind, name: other.title, fate: 'twice', copy: title });
      return [{ ...one, id, title }];
    });
  }
  const more = {
    project,
    calculations: extra('calculation', await repository.getAll('calculation', copy.id), calculations),
    notes: extra('note', await repository.getAll('note', copy.id), notes),
  };
  if (more.calculations.length + more.notes.length === 0) return copy;
  const content = { project, calculations: [...calculations, ...more.calculations], notes: [...notes, ...more.notes] };
  return { ...copy, content: relink(content, copy.id, (id) => id), history: advance(copy.history, newWriter()) };
}

/** Even an older copy is better than a calculation or a note that cannot be read. */
export function healUnreadable({ repository, plan }: Planning, incoming: ProjectCopy, held: ProjectCopy): void {
  const lost = repository.unreadable.filter(({ projectId }) => projectId === held.id).map(({ key }) => childIdOf(key));
  if (lost.length === 0) return;
  const content = relink(incoming.content, held.id, (id) => lost.find((one) => originOf(one) === originOf(id)) ?? id);
  const isPlanned = (id: string): boolean => plan.changes.some(({ data }) => 'id' in data && data.id === id);
  for (const record of recordsOf({ ...incoming, content })) {
    if (record.kind !== 'calculation' && record.kind !== 'note') continue;
    if (!lost.includes(record.data.id) || isPlanned(record.data.id)) continue;
    plan.changes.push(record);
    plan.outcomes.push({ kind: record.kind, name: record.data.title, fate: 'added' });
  }
}
