import { fingerprint } from './fingerprint';

/** The id that a record had before a restore kept it twice. All copies of one record have the same. */
export const originOf = (id: string): string => id.split('~')[0];

/** The id itself if it is free, or else one for a second copy. */
export function freeId(id: string, isTaken: (id: string) => boolean): string {
  let free = id;
  for (let tries = 0; isTaken(free); tries++) free = `${originOf(id)}~${fingerprint(`${tries} ${id}`)}`;
  return free;
}

export function byOrigin<T extends { id: string }>(copies: Iterable<T>): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const copy of copies) groups.set(originOf(copy.id), [...(groups.get(originOf(copy.id)) ?? []), copy]);
  return groups;
}
