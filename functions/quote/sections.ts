import type { BoqItem, Project } from '@/types/project';
import type { Section } from '@/types/quote';

export type Placed = Pick<BoqItem, 'sectionId' | 'calculationId'>;

/** Finds a line's section: its own, else its calculation's. */
export function sectionFinder(sections: readonly Section[] = []): (item: Placed) => Section | undefined {
  const byId = new Map<string | undefined, Section>(sections.map((section) => [section.id, section]));
  const byCalculation = new Map<string | undefined, Section>(
    sections.flatMap((section) => section.calculationIds.map((id) => [id, section] as const)),
  );
  return ({ sectionId, calculationId }) => byId.get(sectionId) ?? byCalculation.get(calculationId);
}

export const addSection = (project: Project, section: Pick<Section, 'id' | 'name'>): Project => ({
  ...project,
  sections: [...(project.sections ?? []), { ...section, calculationIds: [] }],
});

export const changeSection = (
  project: Project,
  id: string,
  change: Partial<Pick<Section, 'name' | 'exempt'>>,
): Project => ({
  ...project,
  sections: project.sections?.map((section) => (section.id === id ? { ...section, ...change } : section)),
});

export function moveSection(project: Project, id: string, by: -1 | 1): Project {
  const sections = [...(project.sections ?? [])];
  const at = sections.findIndex((section) => section.id === id);
  if (!sections[at] || !sections[at + by]) return project;
  sections.splice(at + by, 0, ...sections.splice(at, 1));
  return { ...project, sections };
}

/** What it held stays in the bill, in no section. */
export const removeSection = (project: Project, id: string): Project => ({
  ...project,
  sections: project.sections?.filter((section) => section.id !== id),
  items: project.items.map((item) => (item.sectionId === id ? { ...item, sectionId: undefined } : item)),
});

/** Puts a calculation in a section, or in none. */
export const placeCalculation = (project: Project, calculationId: string, sectionId: string | undefined): Project => ({
  ...project,
  sections: project.sections?.map((section) => {
    const others = section.calculationIds.filter((id) => id !== calculationId);
    return { ...section, calculationIds: section.id === sectionId ? [...others, calculationId] : others };
  }),
});

/** Puts one line in a section. With none, it goes back to its calculation's. */
export const placeLine = (project: Project, itemId: string, sectionId: string | undefined): Project => ({
  ...project,
  items: project.items.map((item) => (item.id === itemId ? { ...item, sectionId } : item)),
});

/** Takes a calculation that is being deleted out of its section, and leaves its lines there. */
export function leaveSection(project: Project, calculationId: string): Project {
  const sectionOf = sectionFinder(project.sections);
  if (!sectionOf({ calculationId })) return project;
  return {
    ...placeCalculation(project, calculationId, undefined),
    items: project.items.map((item) =>
      item.calculationId === calculationId ? { ...item, sectionId: sectionOf(item)?.id } : item,
    ),
  };
}
