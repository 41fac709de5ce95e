import { LIMITS } from '@/constants/limits';
import type { Project } from '@/types/project';
import type { Copy, Quote, Revision } from '@/types/quote';
import { findChanges, findRewording, type Change } from './changes';

/** The letter that the next issue takes. There is none past the limit. */
export const nextLetter = ({ revisions = [] }: Pick<Project, 'revisions'>): string | undefined =>
  revisions.length < LIMITS.revisions ? String.fromCharCode(65 + revisions.length) : undefined;

/** Adds a revision. A second call with the same letter changes nothing. */
export const withRevision = (project: Project, revision: Revision): Project =>
  revision.letter === nextLetter(project)
    ? { ...project, revisions: [...(project.revisions ?? []), revision] }
    : project;

/** Takes back the last revision, if it has this letter. No other can go, since later ones are compared with it. */
export const withoutRevision = (project: Project, letter: string): Project =>
  project.revisions?.at(-1)?.letter === letter ? { ...project, revisions: project.revisions.slice(0, -1) } : project;

/** An issued quote as it is written out, with the revision that came before it. */
export function issuedCopy(revisions: readonly Revision[], revision: Revision): Copy {
  return { quote: revision.quote, revision, previous: revisions[revisions.indexOf(revision) - 1] };
}

export interface Drift {
  changes: Change[];
  /** What differs that moves no figure: "terms", "letterhead". */
  reworded: string[];
}

/** How the live bill differs from an issued one; nothing if it would go out just the same. */
export function findDrift(issued: Revision, quote: Quote, letterhead: Revision['letterhead']): Drift | undefined {
  const keys = Object.keys(issued.letterhead) as (keyof typeof letterhead)[];
  const restyled = keys.some((key) => issued.letterhead[key] !== letterhead[key]);
  const changes = findChanges(issued.quote, quote);
  const reworded = [...findRewording(issued.quote, quote), ...(restyled ? ['letterhead'] : [])];
  return changes.length + reworded.length > 0 ? { changes, reworded } : undefined;
}
