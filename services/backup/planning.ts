import { NO_EDITS } from '@/functions/history/edits';
import type { Match } from '@/functions/history/match';
import type { Named } from '@/functions/history/place';
import type { Repository } from '@/services/storage/repository';
import type { Backup, Outcome, RestorePlan } from '@/types/backup';
import type { RecordKind, RecordOf, Stored, StoredRecord } from '@/types/stored';
import type { Copy } from './covers';

/** What the steps of a plan share. */
export interface Planning {
  repository: Repository;
  backup: Backup;
  plan: RestorePlan;
  /** Goes in brackets after the name of a second copy. */
  label: string;
  /** The phone's drafts as they will be, by id. */
  drafts: Map<string, Stored<'draft'>>;
  /** The project of every calculation that the phone has or will have, readable or not. */
  homes: Map<string, string>;
  /** The ids of the projects that have calculations or notes on the phone. */
  inhabited: Set<string>;
  /** The place of each of the file's calculations, where the phone will have its project just as the file does. */
  landed: Map<string, { id: string; projectId: string }>;
}

export const ofKind = <Kind extends RecordKind>(records: StoredRecord[], kind: Kind): Stored<Kind>[] =>
  records.filter((record) => record.kind === kind) as Stored<Kind>[];

export function copyOf<Kind extends 'material' | 'customCalc' | 'project' | 'draft'>({
  data,
  history = NO_EDITS,
}: Stored<Kind>): Copy<RecordOf<Kind>> {
  const record: RecordOf<'material' | 'customCalc' | 'project' | 'draft'> = data;
  const name = 'name' in record ? record.name : record.title;
  return { id: record.id, name, updatedAt: record.updatedAt, history, content: data };
}

export function outcomesOf(kind: RecordKind, match: Match<Named>, placed?: Named): Outcome[] {
  if (match.standing === 'same') return [];
  if (match.standing === 'new') return [{ kind, name: match.incoming.name, fate: 'added' }];
  const { name } = match.held;
  if (match.standing === 'apart') return [{ kind, name, fate: 'twice', copy: placed?.name }];
  return [{ kind, name, fate: match.standing === 'newer' ? 'replaced' : 'kept' }];
}
