import type { ProjectSummary } from '@/types/summary';

/** About an evening's work: each saved calculation, line, rate or note is one edit. */
const MANY_EDITS = 20;

/** The projects with edits that no backup has, once those edits are many. */
export function needingBackup(
  summaries: readonly ProjectSummary[],
  backedUp: Record<string, number> = {},
): ProjectSummary[] {
  const newer = ({ id, edits }: ProjectSummary): number => Math.max(0, edits - (backedUp[id] ?? 0));
  return summaries.reduce((sum, summary) => sum + newer(summary), 0) >= MANY_EDITS ? summaries.filter(newer) : [];
}
