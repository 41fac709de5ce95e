import type { RecordKind, StoredRecord } from '@/types/stored';

/** A calculation or a note is found by its project and its id, the settings by nothing, and the rest by their id. */
export type Path = readonly string[];

export const keyOf = (kind: RecordKind, path: Path): string => [kind, ...path.map(encodeURIComponent)].join(':');

export function pathOf({ kind, data }: StoredRecord): Path {
  if (kind === 'settings') return [];
  return kind === 'calculation' || kind === 'note' ? [data.projectId, data.id] : [data.id];
}

/** Where a record goes when its own key holds something unreadable, which is never written over. */
export const beside = (key: string): string => `${key}+`;

export const ownKey = (key: string): string => key.replace(/\++$/, '');

export const isUnder = (key: string, prefix: string): boolean => key.startsWith(`${prefix}:`) || ownKey(key) === prefix;

/** The project that a key is, or belongs to. */
export function projectIdOf(key: string): string | undefined {
  const id = /^(?:project|calculation|note):([^:+]*)/.exec(key)?.[1];
  return id === undefined ? undefined : decodeURIComponent(id);
}
