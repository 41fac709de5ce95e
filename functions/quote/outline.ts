import type { Calculation } from '@/types/calculation';
import type { Project } from '@/types/project';
import type { Section } from '@/types/quote';
import { sectionFinder } from './sections';

export type Titled = Pick<Calculation, 'id' | 'title'>;

/** A run of lines from one calculation, or of typed ones. */
interface Group {
  title?: string;
  /** Places in the project's `items`. */
  places: number[];
}

export interface Part {
  section?: Section;
  /** Left out where no line is in a section. */
  name?: string;
  groups: Group[];
}

/** What heads the lines that are in no section, once others are in one. */
const NO_SECTION = 'General';

/** What heads typed lines among those of calculations. */
export const TYPED = 'Other items';

/** The order and headings of a bill, for the screen and every file. A section with no lines is left out. */
export function outlineOf(
  { items, sections = [] }: Pick<Project, 'items' | 'sections'>,
  calculations: readonly Titled[],
): Part[] {
  const titles = new Map<string | undefined, string>(calculations.map(({ id, title }) => [id, title]));
  const sectionOf = sectionFinder(sections);
  const held = new Map<Section | undefined, Group[]>([...sections, undefined].map((section) => [section, []]));
  const inOrder = items.map((_, at) => at).sort((a, b) => items[a].sortOrder - items[b].sortOrder);
  for (const at of inOrder) {
    const groups = held.get(sectionOf(items[at]))!;
    const last = groups.at(-1);
    const { calculationId } = items[at];
    if (last && items[last.places[0]].calculationId === calculationId) last.places.push(at);
    else groups.push({ title: titles.get(calculationId) ?? (last && TYPED), places: [at] });
  }
  const parts = [...held].filter(([, groups]) => groups.length > 0);
  const named = parts.some(([section]) => section);
  return parts.map(([section, groups]) => ({
    section,
    name: named ? (section?.name ?? NO_SECTION) : undefined,
    groups,
  }));
}

export const placesIn = ({ groups }: Part): number[] => groups.flatMap(({ places }) => places);
