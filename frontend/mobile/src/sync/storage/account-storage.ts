import { createRuleError } from '@siltline/domain/errors';
import type { KeyValueStorage } from '../dependencies';
import { isOversized } from './chunked-storage';
import type { DeviceStorage } from './device-storage';

/** JSON values of one server and user. Keys are relative to the account's prefix. */
export interface AccountStorage extends Pick<
  DeviceStorage,
  'canWriteCache' | 'getCacheGeneration'
> {
  listKeys(prefix: string): Promise<string[]>;
  readValue<Value>(key: string): Promise<Value | null>;
  readValues<Value>(prefix: string): Promise<Map<string, Value>>;
  /** Like `readValues`, but leaves the JSON unparsed. */
  readTexts(prefix: string): Promise<[key: string, text: string][]>;
  writeValue(key: string, value: unknown): Promise<void>;
  writeCacheValue(key: string, value: unknown): Promise<void>;
  /** `text` must be JSON. */
  writeCacheText(key: string, text: string): Promise<void>;
  removeValue(key: string): Promise<void>;
  removeValues(prefix: string): Promise<void>;
  /** Refuses later access, so a response that arrives after sign-out cannot change stored data. */
  close(): void;
}

/** The native side holds a copy of every value of one read, and a cache can have hundreds of megabytes. */
const KEYS_PER_READ = 100;

/** Unsent work has to fit into one request, which the server limits to 2 MB. */
function serializeWithinLimit(value: unknown): string {
  const text = JSON.stringify(value);
  if (!isOversized(text)) return text;
  throw createRuleError(
    'value_too_large',
    'This is too large to save on a phone, where one change can hold 2 MB. Shorten it, or use the office app.',
  );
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

  async function readTexts(prefix: string): Promise<[string, string][]> {
    const keys = await listKeys(prefix);
    const entries = [];
    for (let index = 0; index < keys.length; index += KEYS_PER_READ) {
      const fullKeys = keys.slice(index, index + KEYS_PER_READ).map(getFullKey);
      entries.push(...(await storage.multiGet(fullKeys)));
    }
    return entries.flatMap(([key, text]) =>
      text === null ? [] : [[key.slice(accountPrefix.length), text]],
    );
  }

  return {
    listKeys,
    readValue: async (key) => JSON.parse((await storage.getItem(getFullKey(key))) ?? 'null'),
    readTexts,
    readValues: async (prefix) =>
      new Map((await readTexts(prefix)).map(([key, text]) => [key, JSON.parse(text)])),
    writeValue: async (key, value) =>
      deviceStorage.writeText(getFullKey(key), serializeWithinLimit(value)),
    writeCacheValue: async (key, value) =>
      deviceStorage.writeCacheText(getFullKey(key), JSON.stringify(value)),
    writeCacheText: async (key, text) => deviceStorage.writeCacheText(getFullKey(key), text),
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
