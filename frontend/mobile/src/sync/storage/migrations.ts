import { createRuleError } from '@siltline/domain/errors';
import type { KeyValueStorage } from '../dependencies';
import type { DeviceStorage } from './device-storage';
import { CACHE_PREFIX, FORMAT_VERSION_KEY, SESSION_KEY, removeAccountPrefix } from './keys';

/**
 * Returns `value` in the next format, or `value` itself to leave it. `key` is `SESSION_KEY` or a key
 * below an account's prefix. A migration runs again after a kill, so it must be idempotent.
 */
export type Migration = (key: string, value: unknown) => unknown;

/** The entry at index 0 turns format 1 into format 2. Never change or remove a released entry. */
export const MIGRATIONS: readonly Migration[] = [];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

async function migrateValues(
  storage: KeyValueStorage,
  deviceStorage: DeviceStorage,
  migrateValue: Migration,
): Promise<void> {
  for (const fullKey of await storage.getAllKeys()) {
    const key = fullKey === SESSION_KEY ? fullKey : removeAccountPrefix(fullKey);
    const isCache = key.startsWith(CACHE_PREFIX);
    try {
      const text = key && (await storage.getItem(fullKey));
      if (!text) continue;
      const value: unknown = JSON.parse(text);
      const migratedValue = migrateValue(key, value);
      const writeText = isCache ? deviceStorage.writeCacheText : deviceStorage.writeText;
      if (migratedValue !== value) await writeText(fullKey, JSON.stringify(migratedValue));
    } catch (error) {
      if (!isCache) throw error;
      // A damaged cache is pulled again, and must not keep the user from their unsent work.
      await deviceStorage.dropCache();
    }
  }
}

/**
 * Brings the data of every account on the phone to the latest format.
 *
 * @throws DomainError when a newer app has written the data, which is left untouched.
 */
export async function migrateStorage(
  storage: KeyValueStorage,
  deviceStorage: DeviceStorage,
  migrations: readonly Migration[],
): Promise<void> {
  const storedVersion = await storage.getItem(FORMAT_VERSION_KEY);
  if (storedVersion === null) return;
  let version = Number(storedVersion);
  if (version > migrations.length + 1) {
    throw createRuleError(
      'app_outdated',
      'The data on this phone was saved by a newer Siltline. Update the app to open it.',
    );
  }
  for (const migration of migrations.slice(version - 1)) {
    await migrateValues(storage, deviceStorage, migration);
    version += 1;
    await deviceStorage.writeText(FORMAT_VERSION_KEY, String(version));
  }
}
