import { costOf, type PourCost } from '@/calculators/concrete/cost';
import type { SolvedPour } from '@/calculators/concrete/runPour';
import { useProjects } from '@/stores/projects';
import type { Calculation } from '@/types/calculation';
import { useLibrary } from './useLibrary';

/** At its project's rates once it is saved, and until then at the library's. */
export function usePourCost(pour: SolvedPour | undefined, saved?: Calculation): PourCost | undefined {
  const library = useLibrary();
  const project = useProjects(({ open }) => saved && open[saved.projectId]?.project);
  return pour && costOf(pour, library, project, saved?.id);
}
