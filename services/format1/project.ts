import { adoptLines } from '@/functions/billing/adopt';
import { startFrom } from '@/functions/history/edits';
import type { Calculation } from '@/types/calculation';
import type { Library } from '@/types/material';
import type { Project } from '@/types/project';
import type { StoredRecord } from '@/types/stored';
import type { MaterialLine } from '@/types/takeoff';
import { keyNow } from './lineKeys';
import type { Old } from './schemas';
import { convertCalculation } from './work';

export interface OldProject {
  /** Absent if it cannot be read, or is in the new format already. */
  project?: Old<'project'>;
  calculations: Old<'calculation'>[];
  notes: Old<'note'>[];
}

/** Its figures stay, and it gains what now tells its goods. */
function sourceNow(source: MaterialLine, calculation?: Calculation): MaterialLine {
  const key = keyNow(source.key, calculation?.lines);
  const { kind = source.kind, truckLoad, m2Each } = calculation?.lines.find((line) => line.key === key) ?? {};
  const grade = source.kind === 'readyMix' ? source.description.replace(/^Ready-mix concrete ?/, '') : '';
  return { ...source, key, kind, truckLoad, m2Each, grade: grade || undefined };
}

function billOf(old: OldProject, first: Old<'project'>, calculations: Calculation[], library: Library): Project {
  const byId = new Map<string | undefined, Calculation>(calculations.map((one) => [one.id, one]));
  const lines = first.items.map(({ billingKey: _key, ...item }) => ({
    ...item,
    source: item.source && sourceNow(item.source, byId.get(item.calculationId)),
  }));
  const project = adoptLines({ ...first, currency: library.currency, items: [] }, lines, library.materials);
  const billed = { ...project.billed };
  for (const { id, billedKeys } of old.calculations) {
    const present = new Set(lines.filter((item) => item.calculationId === id).map(({ source }) => source?.key));
    const now = byId.get(id)?.lines ?? [];
    const offered = billedKeys?.map((key) => keyNow(key, now)) ?? now.map(({ key }) => key);
    if (billed[id]) billed[id] = { deleted: offered.filter((key) => !present.has(key)) };
  }
  return { ...project, billed };
}

/** "Pad A and 23 more" is no heading for a client. Where a project has several, such titles are what tells them apart. */
const takesNewTitle = ({ ownTitle, state }: Old<'calculation'>, all: Old<'calculation'>[]): boolean =>
  !ownTitle &&
  (state.kind === 'schedule' || (state.kind === 'pour' && state.members.length > 1)) &&
  all.filter((other) => other.state.kind === state.kind).length === 1;

const inIdOrder = <T extends { id: string }>(all: T[]): T[] => [...all].sort((a, b) => (a.id < b.id ? -1 : 1));

/** No quantity, rate or total moves. The project takes the currency that Settings showed it in. */
export function convertProject(old: OldProject, library: Library, items = old.project?.items ?? []): StoredRecord[] {
  const calculations = old.calculations.map((one) =>
    convertCalculation(
      one,
      items.filter(({ calculationId }) => calculationId === one.id),
      takesNewTitle(one, old.calculations),
    ),
  );
  const records = [
    ...calculations.map((data): StoredRecord => ({ kind: 'calculation', data })),
    ...old.notes.map((data): StoredRecord => ({ kind: 'note', data })),
  ];
  if (!old.project) return records;
  const content = [old.project, inIdOrder(old.calculations), inIdOrder(old.notes), library.currency];
  // Each part counts as an edit, for the reminder to back up.
  const history = startFrom(content, 1 + items.length + records.length);
  return [{ kind: 'project', data: billOf(old, old.project, calculations, library), history }, ...records];
}
