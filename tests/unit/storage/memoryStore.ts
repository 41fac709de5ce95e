import type { KeyValueStore } from '@/services/storage/keyValue';

/** The in-memory stand-in for the phone's store. */
export function memoryStore(values = new Map<string, string>()): KeyValueStore {
  return {
    keys: async () => [...values.keys()],
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    setMany: async (pairs) => pairs.forEach(([key, value]) => values.set(key, value)),
    remove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}
