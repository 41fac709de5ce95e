import { costOfLines, type Cost } from '@/functions/billing/cost';
import { useProjects } from '@/stores/projects';
import type { Calculation } from '@/types/calculation';
import type { MaterialLine } from '@/types/takeoff';
import { useLibrary } from './useLibrary';

/**
 * What a calculator's lines cost: at its project's rates once it is saved, and at the Library's until then.
 * Where there is no price that they could take, no bill is worked out.
 */
export function useLiveCost(
  lines: readonly MaterialLine[],
  saved?: Pick<Calculation, 'id' | 'projectId'>,
): Cost | undefined {
  const library = useLibrary();
  const project = useProjects(({ open }) => saved && open[saved.projectId]?.project);
  const hasPrices = project !== undefined || library.materials.some(({ currency }) => currency !== undefined);
  const priceable = lines.some(({ rate }) => hasPrices || rate !== undefined);
  return priceable ? costOfLines(lines, project, library, saved?.id) : undefined;
}
