import type { PricedLine } from '@/calculators/records/pricedLine';
import { putLine } from '@/functions/billing/reach';
import { timestampAfter } from '@/functions/timestamp';
import type { Project } from '@/types/project';
import { ok, type Result } from '@/types/result';
import { saveMaterial } from './materials';
import { changeProject } from './projects';

export interface SavedLine {
  project: Project;
  /** Why the Library did not take the price. The line is saved all the same. */
  libraryError?: string;
}

export async function saveLine(projectId: string, line: PricedLine): Promise<Result<SavedLine>> {
  const { id, item, reach, material, isPreferred } = line;
  const saved = await changeProject(projectId, (project) => putLine(project, id, item, reach));
  if (!saved.ok) return saved;
  const learnt =
    material && (await saveMaterial(isPreferred ? { ...material, preferredAt: timestampAfter() } : material));
  return ok({ project: saved.value, libraryError: learnt?.ok === false ? learnt.error : undefined });
}
