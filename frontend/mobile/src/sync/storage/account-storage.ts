import type { KeyValueStorage } from '../dependencies';
import type { DeviceStorage } from './device-storage';

/** JSON values of one server and user. Keys are relative to the account's prefix. */
export interface AccountStorage extends Pick<
  DeviceStorage,
  'canWriteCache' | 'getCacheGeneration'
> {
  listKeys(prefix: string): Promise<string[]>;
  readValue<Value>(key: string): Promise<Value | null>;
  readValues<Value>(prefix: string): Promise<Map<string, Value>>;
  writeValue(key: string, value: unknown): Promise<void>;
  writeCacheValue(key: string, value: unknown): Promise<void>;
  removeValue(key: string): Promise<void>;
  removeValues(prefix: string): Promise<void>;
  /** Refuses later access, so a response that arrives after sign-out cannot change stored data. */
  close(): void;
}

export function createAccountStorage(
  storage: KeyValueStorage,
  deviceStorage: DeviceStorage,
  accountPrefix: string,
): AccountStorage {
  let isClosed = false;

  function getFullKey(key: string): string {
    if (isClosed) throw new Error('You were signed out. Sign in to continue.');
    return accountPrefix + key;
  }

  async function listKeys(prefix: string): Promise<string[]> {
    const fullPrefix = getFullKey(prefix);
    return (await storage.getAllKeys())
      .filter((key) => key.startsWith(fullPrefix))
      .map((key) => key.slice(accountPrefix.length));
  }

  return {
    listKeys,
    readValue: async (key) => JSON.parse((await storage.getItem(getFullKey(key))) ?? 'null'),
    async readValues<Value>(prefix: string) {
      const values = new Map<string, Value>();
      const keys = await listKeys(prefix);
      if (keys.length === 0) return values;
      for (const [key, text] of await storage.multiGet(keys.map(getFullKey))) {
        if (text !== null) values.set(key.slice(accountPrefix.length), JSON.parse(text));
      }
      return values;
    },
    writeValue: async (key, value) =>
      deviceStorage.writeText(getFullKey(key), JSON.stringify(value)),
    writeCacheValue: async (key, value) =>
      deviceStorage.writeCacheText(getFullKey(key), JSON.stringify(value)),
    removeValue: async (key) => storage.removeItem(getFullKey(key)),
    async removeValues(prefix) {
      const keys = await listKeys(prefix);
      if (keys.length > 0) await storage.multiRemove(keys.map(getFullKey));
    },
    canWriteCache: deviceStorage.canWriteCache,
    getCacheGeneration: deviceStorage.getCacheGeneration,
    close() {
      isClosed = true;
    },
  };
}
