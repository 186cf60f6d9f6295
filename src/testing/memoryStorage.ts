import type { KeyValueStorage } from '../sync/closetStorage';

/**
 * Returns a storage backed by `rows`. `beforeWrite` runs before each row is set or removed, and can
 * throw to interrupt a batch, which is not atomic on iOS.
 */
export function createMemoryStorage(
  rows = new Map<string, string>(),
  beforeWrite: (key: string) => void = () => {},
): KeyValueStorage {
  return {
    getAllKeys: async () => [...rows.keys()],
    multiGet: async (keys) => keys.map((key) => [key, rows.get(key) ?? null]),
    async multiSet(pairs) {
      for (const [key, value] of pairs) {
        beforeWrite(key);
        rows.set(key, value);
      }
    },
    async multiRemove(keys) {
      for (const key of keys) {
        beforeWrite(key);
        rows.delete(key);
      }
    },
  };
}
