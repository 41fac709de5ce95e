import type { WholeProject } from '@/types/stored';

/** The project under another id, with `idOf` giving each calculation's. Every link between its parts follows. */
export function relink(whole: WholeProject, projectId: string, idOf: (calculationId: string) => string): WholeProject {
  const { project, calculations, notes } = whole;
  const { items, billed, sections } = project;
  return {
    project: {
      ...project,
      id: projectId,
      items: items.map((item) => ({
        ...item,
        projectId,
        calculationId: item.calculationId && idOf(item.calculationId),
      })),
      billed: billed && Object.fromEntries(Object.entries(billed).map(([id, lines]) => [idOf(id), lines])),
      sections: sections?.map((section) => ({ ...section, calculationIds: section.calculationIds.map(idOf) })),
    },
    calculations: calculations.map((calculation) => {
      const id = idOf(calculation.id);
      return { ...calculation, id, projectId, bars: calculation.bars?.map((bar) => ({ ...bar, calculationId: id })) };
    }),
    notes: notes.map((note) => ({ ...note, projectId })),
  };
}
