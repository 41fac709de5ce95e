interface Identified {
  id: string;
}

export const without = <T extends Identified>(list: T[], id: string): T[] => list.filter((other) => other.id !== id);

export const including = <T extends Identified>(list: T[], item: T): T[] => [...without(list, item.id), item];

/** Ties go by id, so that the order is the same after a restart. */
function compare(a: string, b: string, first: Identified, second: Identified): number {
  if (a === b) return first.id < second.id ? -1 : 1;
  return a < b ? -1 : 1;
}

export const byName = <T extends Identified & { name: string }>(list: T[]): T[] =>
  [...list].sort((a, b) => compare(a.name.toLowerCase(), b.name.toLowerCase(), a, b));

export const newestFirst = <T extends Identified & { updatedAt: string }>(list: T[]): T[] =>
  [...list].sort((a, b) => compare(b.updatedAt, a.updatedAt, a, b));
