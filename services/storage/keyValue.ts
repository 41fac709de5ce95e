export type Pair = [key: string, value: string];

/** What a phone's store offers everywhere: one key's write is atomic, and nothing else is. */
export interface KeyValueStore {
  keys(): Promise<string[]>;
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  /** Far quicker than one at a time, but a failure may leave any of them written. */
  setMany(pairs: Pair[]): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

/** For housekeeping whose failure loses nothing, and so is not the user's concern. */
export const attempt = <T>(work: Promise<T>): Promise<T | undefined> => work.catch(() => undefined);
