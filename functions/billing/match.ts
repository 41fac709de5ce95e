// Which of a bill's lines is which of its calculation's.
import type { BoqItem, Project } from '@/types/project';
import type { MaterialLine } from '@/types/takeoff';
import { isLineOf, namesOf } from './boq';

export interface Match {
  /** The bill's lines that carry on, each with its new source. */
  sources: Map<BoqItem, MaterialLine>;
  /** Those that are not in the bill yet. */
  added: MaterialLine[];
  /** The names of those that the user deleted, as they now go by. */
  deleted: string[];
}

const hasKey = (before: MaterialLine, line: MaterialLine): boolean => before.key === line.key;

const sharesName = (before: MaterialLine, line: MaterialLine): boolean => {
  const names = new Set(namesOf(before));
  return namesOf(line).some((name) => names.has(name));
};

/**
 * A line stays with its key. One whose key has gone stays with its members, so a slab's mesh is the same line in another
 * size or type. A calculation that is not billed has no lines in the bill.
 */
export function matchLines(project: Project, calculationId: string, lines: readonly MaterialLine[]): Match {
  const billed = project.billed?.[calculationId];
  const waiting = new Set(billed ? lines : []);
  const own = project.items.filter((item) => isLineOf(item, calculationId));
  const sources = new Map<BoqItem, MaterialLine>();
  for (const isSame of [hasKey, sharesName]) {
    for (const item of own) {
      const line = !sources.has(item) && [...waiting].find((one) => isSame(item.source!, one));
      if (!line) continue;
      sources.set(item, line);
      waiting.delete(line);
    }
  }
  const deleted = new Set(billed?.deleted);
  const added = [...waiting].filter((line) => !namesOf(line).some((name) => deleted.has(name)));
  for (const line of waiting) if (!added.includes(line)) for (const name of namesOf(line)) deleted.add(name);
  for (const name of [...sources.values()].flatMap(namesOf)) deleted.delete(name);
  return { sources, added, deleted: [...deleted] };
}
