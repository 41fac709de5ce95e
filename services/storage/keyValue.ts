/** What a phone's store offers everywhere: one key's write is atomic, and nothing else is. */
export interface KeyValueStore {
  keys(): Promise<string[]>;
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

/** For housekeeping that the next start repeats, so that its failure is not the user's concern. */
export const attempt = (work: Promise<unknown>): Promise<unknown> => work.catch(() => undefined);
