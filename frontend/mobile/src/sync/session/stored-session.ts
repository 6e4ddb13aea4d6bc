import { createRuleError } from '@siltline/domain/errors';
import type { Settings, User } from '@siltline/domain/schemas';
import type { KeyValueStorage } from '../dependencies';
import type { DeviceStorage } from '../storage/device-storage';
import { FORMAT_VERSION, FORMAT_VERSION_KEY, SESSION_KEY } from '../storage/keys';

/**
 * The last account that signed in. It is signed in while the token storage holds tokens. `user` and
 * `settings` are used until the cache has newer copies.
 */
export interface StoredSession {
  serverUrl: string;
  user: User;
  settings: Settings;
}

export async function readStoredSession(storage: KeyValueStorage): Promise<StoredSession | null> {
  if (Number(await storage.getItem(FORMAT_VERSION_KEY)) > FORMAT_VERSION) {
    throw createRuleError(
      'app_outdated',
      'The data on this phone was saved by a newer Siltline. Update the app to open it.',
    );
  }
  return JSON.parse((await storage.getItem(SESSION_KEY)) ?? 'null');
}

export async function writeStoredSession(
  storage: DeviceStorage,
  session: StoredSession,
): Promise<void> {
  await storage.writeText(FORMAT_VERSION_KEY, String(FORMAT_VERSION));
  await storage.writeText(SESSION_KEY, JSON.stringify(session));
}
