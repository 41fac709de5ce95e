import * as z from 'zod/mini';
import { countEdits, NO_EDITS } from '@/functions/history/edits';
import { parseJson } from '@/functions/parseJson';
import { glanceOf } from '@/functions/quote/glance';
import type { Calculation } from '@/types/calculation';
import type { Stored, StoredRecord } from '@/types/stored';
import { summarySchema, type ProjectSummary } from '@/types/summary';
import { attempt } from './keyValue';
import type { Step } from './stamp';
import type { Change, TextStore } from './textStore';

/** What the project list shows. It is only a shortcut: a project that it lacks is read and added. */
export const INDEX = 'index';

export type Summaries = Map<string, ProjectSummary>;

/** `format` is the oldest that a record in the store may have. */
const indexSchema = z.object({ format: z.int(), projects: z.array(z.lazy(() => summarySchema)) });

/** In whole millionths, adding and taking away leaves no dust. */
const millionths = (value = 0): number => Math.round(value * 1e6);

/** `before` is the summary that `removed` were counted in. */
export function summaryOf(
  { data, history }: Stored<'project'>,
  added: Calculation[],
  removed: Calculation[] = [],
  before?: ProjectSummary,
): ProjectSummary {
  const { id, name, client, location, currency, createdAt, updatedAt } = data;
  const size = (key: 'concreteM3' | 'steelKg'): number => {
    const sum = (all: Calculation[]): number => all.reduce((total, one) => total + millionths(one.measures[key]), 0);
    return (millionths(before?.[key]) + sum(added) - sum(removed)) / 1e6;
  };
  const glance = glanceOf(data, [{ id, measures: { concreteM3: size('concreteM3'), steelKg: size('steelKg') } }]);
  const edits = countEdits(history ?? NO_EDITS);
  return { id, name, client, location, currency, createdAt, updatedAt, ...glance, edits };
}

function calculationsByProject(records: (StoredRecord | undefined)[]): Map<string, Calculation[]> {
  const found = new Map<string, Calculation[]>();
  for (const record of records) {
    if (record?.kind !== 'calculation') continue;
    if (!found.has(record.data.projectId)) found.set(record.data.projectId, []);
    found.get(record.data.projectId)!.push(record.data);
  }
  return found;
}

/** Brings the summaries up to date with a write. `stored` gives a project's calculations as they are before it. */
export async function summarise(
  summaries: Summaries,
  steps: Step[],
  stored: (projectId: string) => Promise<Calculation[]>,
): Promise<void> {
  const added = calculationsByProject(steps.map(({ after }) => after));
  const removed = calculationsByProject(steps.map(({ before }) => before));
  for (const { before, after } of steps) {
    if (after?.kind !== 'project') continue;
    const { id } = after.data;
    const known = before && summaries.get(id);
    const uncounted = !known && (before || removed.has(id)) ? await stored(id) : [];
    summaries.set(id, summaryOf(after, [...uncounted, ...(added.get(id) ?? [])], removed.get(id), known));
  }
}

export async function readIndex(texts: TextStore): Promise<{ format?: number; summaries: Summaries }> {
  const stored = await attempt(texts.read(INDEX));
  const index = indexSchema.safeParse(parseJson(stored?.text ?? '')).data;
  return { format: index?.format, summaries: new Map(index?.projects.map((summary) => [summary.id, summary])) };
}

export const indexChange = (format: number, summaries: Summaries): Change => [
  INDEX,
  () => JSON.stringify({ format, projects: [...summaries.values()] }),
];
