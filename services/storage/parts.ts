import { newId } from '@/functions/newId';
import type { KeyValueStore, Pair } from './keyValue';

/** At three bytes a character, a part is under half a megabyte. Android cannot read back a value of 2 MB. */
export const PART_LENGTH = 150_000;

const POINTER = /^parts ([\w-]+) (\d{1,5}) (\d+) *$/;
const PART_KEY = /^part:[\w-]+:\d+:(.+)$/;

const partKey = (owner: string, stamp: string, index: number): string => `part:${stamp}:${index}:${owner}`;

/** The key whose text this part belongs to; undefined if it is not a part. */
export const ownerOf = (key: string): string | undefined => PART_KEY.exec(key)?.[1];

/** The parts that a key's value points to. A value that holds its own text has none. */
export function partsOf(owner: string, value: string | null | undefined): string[] {
  const pointer = POINTER.exec(value ?? '');
  return pointer ? Array.from({ length: Number(pointer[2]) }, (_, index) => partKey(owner, pointer[1], index)) : [];
}

/** Half of an emoji would not survive the phone's UTF-8. */
const startsPair = (code: number): boolean => code >= 0xd800 && code <= 0xdbff;

/** Cuts a text into parts with new keys, where nothing sees them until the pointer is stored under `owner`. */
export function split(owner: string, text: string): { pointer: string; parts: Pair[] } {
  const stamp = newId();
  const parts: Pair[] = [];
  for (let start = 0; start < text.length;) {
    const end = start + PART_LENGTH + (startsPair(text.charCodeAt(start + PART_LENGTH - 1)) ? 1 : 0);
    parts.push([partKey(owner, stamp, parts.length), text.slice(start, end)]);
    start = end;
  }
  return { pointer: `parts ${stamp} ${parts.length} ${text.length}`, parts };
}

export interface StoredText {
  text: string;
  /** Whether its length is the one recorded when it was written. Only a text in parts has that record. */
  whole?: boolean;
}

/** The text that a key's value holds or points to. */
export async function textOf(store: KeyValueStore, owner: string, value: string): Promise<StoredText> {
  const pointer = POINTER.exec(value);
  if (!pointer) return { text: value.trimEnd() };
  const parts = await Promise.all(partsOf(owner, value).map((key) => store.get(key)));
  const text = parts.join('').trimEnd();
  return { text, whole: text.length === Number(pointer[3]) };
}
