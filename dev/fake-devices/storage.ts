import type { KeyValueStorage } from '@siltline/mobile/src/sync/dependencies';

/** Android's limit for reading one value. */
const MAX_VALUE_BYTES = 2 * 1024 * 1024;

export interface FakeStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** The total length of values past which `setItem` rejects, as on a full disk. */
  capacity: number;
  /** Called before each write to one key; `value` is `null` for a removal. It may throw or never settle. */
  beforeWrite?: (key: string, value: string | null) => Promise<void> | void;
}

/** Two storages that share `values` are the same disk before and after a restart. */
export function createFakeStorage(values = new Map<string, string>()): FakeStorage {
  function readValue(key: string): string | null {
    const value = values.get(key) ?? null;
    if (value && new TextEncoder().encode(value).length > MAX_VALUE_BYTES)
      throw new Error('Row too big to fit into CursorWindow');
    return value;
  }

  function hasCapacity(key: string, value: string): boolean {
    if (storage.capacity === Infinity) return true;
    let totalLength = value.length;
    for (const [otherKey, otherValue] of values)
      if (otherKey !== key) totalLength += otherValue.length;
    return totalLength <= storage.capacity;
  }

  const storage: FakeStorage = {
    values,
    capacity: Infinity,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => readValue(key),
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)] as const),
    async setItem(key, value) {
      await storage.beforeWrite?.(key, value);
      if (!hasCapacity(key, value)) throw new Error('database or disk is full');
      values.set(key, value);
    },
    async removeItem(key) {
      await storage.beforeWrite?.(key, null);
      values.delete(key);
    },
    async multiRemove(keys) {
      for (const key of keys) await storage.removeItem(key);
    },
  };
  return storage;
}
