import type { Project } from '@/types/project';

/** For a handover without prices: no markup, discount, terms or issued quote. Sections stay. */
export function withoutQuote(project: Project): Project {
  const { markupPct, markupShown, discountPct, clientCopy, revisions, ...rest } = project;
  return rest;
}

/** For a duplicate: no issued quote, and no quote's number. */
export function withFreshQuote(project: Project): Project {
  const { revisions, ...rest } = project;
  return rest.clientCopy ? { ...rest, clientCopy: { ...rest.clientCopy, number: undefined } } : rest;
}
