import { createMutex } from '../mutex';
import type { AccountStorage } from './account-storage';
import { splitIntoChunks } from './chunked-storage';
import { DRAFT_PREFIX, RESULT_PREFIX } from './keys';

/** JSON values that screens keep for the signed-in account. */
export interface StoredValues {
  /** A draft is unsaved work. Like the queue, it survives a full disk and a deactivation. */
  getDraft<Value>(name: string): Value | null;
  saveDraft(name: string, value: unknown): Promise<void>;
  deleteDraft(name: string): Promise<void>;
  /** A cached result is a copy of server data, of any size. It is dropped with the cache. */
  loadCachedResult<Value>(name: string): Promise<Value | null>;
  saveCachedResult(name: string, value: unknown): Promise<void>;
}

function getResultPrefix(name: string): string {
  return `${RESULT_PREFIX}${encodeURIComponent(name)}/`;
}

async function readChunks(storage: AccountStorage, prefix: string): Promise<string | null> {
  const values = await storage.readValues<string | number>(prefix);
  const chunkCount = Number(values.get(`${prefix}count`) ?? 0);
  const chunks = Array.from({ length: chunkCount }, (_, index) => values.get(prefix + index));
  return chunkCount === 0 || chunks.includes(undefined) ? null : chunks.join('');
}

/** The count is written last, so an interrupted write reads as no result. */
async function writeChunks(storage: AccountStorage, prefix: string, text: string): Promise<void> {
  await storage.removeValues(prefix);
  const chunks = splitIntoChunks(text);
  for (const [index, chunk] of chunks.entries())
    await storage.writeCacheValue(prefix + index, chunk);
  await storage.writeCacheValue(`${prefix}count`, chunks.length);
}

export async function loadStoredValues(storage: AccountStorage): Promise<StoredValues> {
  const drafts = await storage.readValues<unknown>(DRAFT_PREFIX);
  const runExclusive = createMutex();

  return {
    getDraft: <Value>(name: string) => (drafts.get(DRAFT_PREFIX + name) ?? null) as Value | null,
    saveDraft(name, value) {
      drafts.set(DRAFT_PREFIX + name, value);
      return runExclusive(() => storage.writeValue(DRAFT_PREFIX + name, value));
    },
    deleteDraft(name) {
      drafts.delete(DRAFT_PREFIX + name);
      return runExclusive(() => storage.removeValue(DRAFT_PREFIX + name));
    },
    loadCachedResult: (name) =>
      runExclusive(async () =>
        JSON.parse((await readChunks(storage, getResultPrefix(name))) ?? 'null'),
      ),
    saveCachedResult: (name, value) =>
      runExclusive(() => writeChunks(storage, getResultPrefix(name), JSON.stringify(value))),
  };
}
