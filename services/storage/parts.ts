import { newId } from '@/functions/newId';
import type { KeyValueStore } from './keyValue';

/** At three bytes a character, a part is under half a megabyte. Android cannot read back a value of 2 MB. */
export const PART_LENGTH = 150_000;

const POINTER = /^parts ([\w-]+) (\d{1,5}) (\d+) *$/;
const PART_KEY = /^part:[\w-]+:\d+:(.+)$/;

const partKey = (owner: string, stamp: string, index: number): string => `part:${stamp}:${index}:${owner}`;

/** The key whose text this part belongs to; undefined if it is not a part. */
export const ownerOf = (key: string): string | undefined => PART_KEY.exec(key)?.[1];

/** The parts that a key's value points to. A value that holds its own text has none. */
export function partsOf(owner: string, head: string | null): string[] {
  const pointer = head === null ? null : POINTER.exec(head);
  return pointer ? Array.from({ length: Number(pointer[2]) }, (_, index) => partKey(owner, pointer[1], index)) : [];
}

/** Half of an emoji would not survive the phone's UTF-8. */
const startsPair = (code: number): boolean => code >= 0xd800 && code <= 0xdbff;

/** Writes text under new keys, where nothing sees it until the returned pointer is stored under `owner`. */
export async function stageParts(store: KeyValueStore, owner: string, text: string): Promise<string> {
  const stamp = newId();
  let count = 0;
  for (let start = 0; start < text.length; count++) {
    let end = Math.min(start + PART_LENGTH, text.length);
    if (startsPair(text.charCodeAt(end - 1))) end++;
    await store.set(partKey(owner, stamp, count), text.slice(start, end));
    start = end;
  }
  return `parts ${stamp} ${count} ${text.length}`;
}

/** The text that a key's value holds or points to. If some is missing, what is left is marked so that it cannot parse. */
export async function textOf(store: KeyValueStore, owner: string, head: string): Promise<string> {
  const pointer = POINTER.exec(head);
  if (!pointer) return head.trimEnd();
  const parts = await Promise.all(partsOf(owner, head).map((key) => store.get(key)));
  const text = parts.join('').trimEnd();
  return text.length === Number(pointer[3]) ? text : `${text}\n(incomplete)`;
}
