import type { SyncDependencies, Unsubscribe } from '../dependencies';
import { CACHE_PREFIX, CHECKPOINT_KEY, removeAccountPrefix } from './keys';

export class StorageFullError extends Error {
  constructor(cause: unknown) {
    super(
      'This could not be saved because the phone is out of storage. Free some space and try again.',
      { cause },
    );
    this.name = 'StorageFullError';
  }
}

/** For the outcome of a request: if it is not stored, the request is repeated after a restart. */
export function ignoreFullStorage(error: unknown): void {
  if (!(error instanceof StorageFullError)) throw error;
}

/** Decides what is written when the disk is full: cached data is dropped, unsent work never. */
export interface DeviceStorage {
  /** @throws StorageFullError when the write also fails without any cache on disk. */
  writeText(key: string, text: string): Promise<void>;
  /** Skips the write when the disk is full. */
  writeCacheText(key: string, text: string): Promise<void>;
  canWriteCache(): boolean;
  /** Drops the cache keys that start with `keyPrefix`, and all downloaded files. */
  dropCache(keyPrefix?: string): Promise<void>;
  /** Increases with each `dropCache`. */
  getCacheGeneration(): number;
  /** `freeSpace` is awaited before a failed write is repeated. */
  subscribeToFullDisk(freeSpace: () => Promise<void>): Unsubscribe;
}

/** Keeps a cache that does not fit from being rewritten and dropped on every sync. */
const CACHE_SUSPENSION_MS = 15 * 60_000;

export function createDeviceStorage({ storage, files, clock }: SyncDependencies): DeviceStorage {
  const fullDiskListeners = new Set<() => Promise<void>>();
  let cacheGeneration = 0;
  let diskFullTimeMs = -Infinity;

  async function dropCache(keyPrefix = ''): Promise<void> {
    cacheGeneration += 1;
    const keys = (await storage.getAllKeys()).filter(
      (key) => key.startsWith(keyPrefix) && removeAccountPrefix(key).startsWith(CACHE_PREFIX),
    );
    // A checkpoint declares its shards complete, so it must not outlive any of them.
    for (const key of keys) {
      if (removeAccountPrefix(key) === CHECKPOINT_KEY) await storage.removeItem(key);
    }
    if (keys.length > 0) await storage.multiRemove(keys);
    await files.clearCacheFiles();
  }

  async function handleFullDisk(): Promise<void> {
    diskFullTimeMs = clock.getNow().getTime();
    await dropCache();
    for (const freeSpace of fullDiskListeners) await freeSpace();
  }

  function canWriteCache(): boolean {
    // The time is reset, or a clock that is set back would skip writes without dropping the cache.
    if (Math.abs(clock.getNow().getTime() - diskFullTimeMs) >= CACHE_SUSPENSION_MS)
      diskFullTimeMs = -Infinity;
    return diskFullTimeMs === -Infinity;
  }

  return {
    async writeText(key, text) {
      try {
        await storage.setItem(key, text);
      } catch {
        await handleFullDisk();
        await storage.setItem(key, text).catch((error: unknown) => {
          throw new StorageFullError(error);
        });
      }
    },
    async writeCacheText(key, text) {
      if (canWriteCache()) await storage.setItem(key, text).catch(handleFullDisk);
    },
    canWriteCache,
    dropCache,
    getCacheGeneration: () => cacheGeneration,
    subscribeToFullDisk(freeSpace) {
      fullDiskListeners.add(freeSpace);
      return () => fullDiskListeners.delete(freeSpace);
    },
  };
}
