import * as z from 'zod/mini';
import { parseJson } from '@/functions/parseJson';
import { projectSchema, type ProjectSummary } from '@/types/project';
import { attempt } from './keyValue';
import type { TextStore } from './textStore';

/** What the project list shows. It is only a shortcut: a project that it lacks is read and added. */
export const INDEX = 'index';

const indexSchema = z.array(
  z.pick(projectSchema, { id: true, name: true, client: true, location: true, updatedAt: true }),
);

export const summaryOf = ({ id, name, client, location, updatedAt }: ProjectSummary): ProjectSummary => ({
  id,
  name,
  client,
  location,
  updatedAt,
});

export async function readIndex(texts: TextStore): Promise<Map<string, ProjectSummary>> {
  const stored = await attempt(texts.read(INDEX));
  const summaries = indexSchema.safeParse(parseJson(stored?.text ?? '')).data ?? [];
  return new Map(summaries.map((summary) => [summary.id, summary]));
}

export const writeIndex = (texts: TextStore, summaries: Iterable<ProjectSummary>): Promise<void> =>
  texts.write([[INDEX, () => JSON.stringify([...summaries])]]);
