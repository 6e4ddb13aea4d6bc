import type { Settings, User } from '@siltline/domain/schemas';
import type { KeyValueStorage } from '../dependencies';
import type { DeviceStorage } from '../storage/device-storage';
import { FORMAT_VERSION_KEY, SESSION_KEY } from '../storage/keys';
import { FORMAT_VERSION } from '../storage/migrations';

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
  return JSON.parse((await storage.getItem(SESSION_KEY)) ?? 'null');
}

export async function writeStoredSession(
  storage: DeviceStorage,
  session: StoredSession,
): Promise<void> {
  await storage.writeText(FORMAT_VERSION_KEY, String(FORMAT_VERSION));
  await storage.writeText(SESSION_KEY, JSON.stringify(session));
}
