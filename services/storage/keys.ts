import type { RecordKind, StoredRecord } from '@/types/stored';

/** A calculation or a note is found by its project and its id, the settings by nothing, and the rest by their id. */
export type Path = readonly string[];

const hex = (character: string): string => `%${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** An id from a file or a route can hold anything; in a key it holds no separator. */
const escaped = (id: string): string => id.replace(/[^\w.-]/g, hex);

const unescaped = (id: string): string =>
  id.replace(/%([0-9a-f]{4})/g, (_, code: string) => String.fromCharCode(parseInt(code, 16)));

export const keyOf = (kind: RecordKind, path: Path): string => [kind, ...path.map(escaped)].join(':');

function pathOf({ kind, data }: StoredRecord): Path {
  if (kind === 'settings') return [];
  return kind === 'calculation' || kind === 'note' ? [data.projectId, data.id] : [data.id];
}

export const keyOfRecord = (record: StoredRecord): string => keyOf(record.kind, pathOf(record));

/** Where a record goes when its own key holds something unreadable, which is never written over. */
export const beside = (key: string): string => `${key}+`;

export const ownKey = (key: string): string => key.replace(/\++$/, '');

export const isUnder = (key: string, prefix: string): boolean => key.startsWith(`${prefix}:`) || ownKey(key) === prefix;

/** The project that a key is, or belongs to. */
export function projectIdOf(key: string): string | undefined {
  const id = /^(?:project|calculation|note):([^:+]+)/.exec(key)?.[1];
  return id && unescaped(id);
}

/** The id of the calculation or note at this key. */
export const childIdOf = (key: string): string => unescaped(ownKey(key).split(':')[2] ?? '');
