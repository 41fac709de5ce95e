import { router } from 'expo-router';

export type ProjectTab = 'calculations' | 'boq' | 'notes';

/** Opens a project on one of its tabs. From `within` the projects' own stack, it goes back to the project. */
export function showProject(id: string, tab: ProjectTab, within = false): void {
  const href = { pathname: '/projects/[id]', params: { id, tab } } as const;
  if (within) router.dismissTo(href);
  else router.navigate(href, { withAnchor: true });
}

/** Opens a BOQ line. `new` is a line still to be typed, and `library` one still to be chosen from the library. */
export const showLine = (projectId: string, itemId: string): void =>
  router.navigate(`/projects/${projectId}/line/${itemId}`);
