import type { WholeProject } from '@/types/stored';

/**
 * The project under another id, with `idOf` giving each calculation's. Every link between its parts follows.
 * A line or a bar whose links stay is not copied, so that a restore does not hold its file twice.
 */
export function relink(whole: WholeProject, projectId: string, idOf: (calculationId: string) => string): WholeProject {
  const { project, calculations, notes } = whole;
  const { items, billed, sections } = project;
  return {
    project: {
      ...project,
      id: projectId,
      items: items.map((item) => {
        const calculationId = item.calculationId && idOf(item.calculationId);
        const stays = projectId === item.projectId && calculationId === item.calculationId;
        return stays ? item : { ...item, projectId, calculationId };
      }),
      billed: billed && Object.fromEntries(Object.entries(billed).map(([id, lines]) => [idOf(id), lines])),
      sections: sections?.map((section) => ({ ...section, calculationIds: section.calculationIds.map(idOf) })),
    },
    calculations: calculations.map((calculation) => {
      const id = idOf(calculation.id);
      const bars = calculation.bars?.map((bar) => (bar.calculationId === id ? bar : { ...bar, calculationId: id }));
      return { ...calculation, id, projectId, bars };
    }),
    notes: notes.map((note) => ({ ...note, projectId })),
  };
}
