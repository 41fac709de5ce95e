import { attempt, type KeyValueStore } from './keyValue';

/**
 * Values of up to 1,024 characters share one file, and a value that moves into it can be lost on the way.
 * A longer value has its own file, which is replaced atomically.
 */
const padded = (value: string): string => value.padEnd(1025);

/** Works round the places where async-storage's iOS module breaks the promises of a `KeyValueStore`. */
export function safeOnIos(store: KeyValueStore): KeyValueStore {
  // After one failed read the module calls the key absent, which would invite a write over it.
  const failed = new Set<string>();

  async function get(key: string): Promise<string | null> {
    try {
      const value = await store.get(key);
      if (value === null && failed.has(key)) throw new Error(`Could not read ${key}`);
      failed.delete(key);
      return value;
    } catch (error) {
      failed.add(key);
      throw error;
    }
  }

  return {
    keys: async () => [...new Set([...(await store.keys()), ...failed])],
    get,
    async set(key, value) {
      const before = await get(key);
      try {
        await store.set(key, padded(value));
      } catch (error) {
        // The module caches even a value that it could not write, and would read it back as saved.
        await attempt(before === null ? store.remove([key]) : store.set(key, before));
        throw error;
      }
    },
    setMany: (pairs) => store.setMany(pairs.map(([key, value]) => [key, padded(value)])),
    async remove(keys) {
      await store.remove(keys);
      for (const key of keys) failed.delete(key);
    },
  };
}
