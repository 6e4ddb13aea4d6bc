import type { KeyValueStorage } from '../dependencies';

/** Android writes a larger value, but cannot read it. */
const MAX_VALUE_BYTES = 2_000_000;
const MAX_BYTES_PER_CHARACTER = 3;
/** In characters. */
const CHUNK_LENGTH = 256 * 1024;

const CHUNK_KEY_SEPARATOR = '#chunks/';
const MANIFEST_PREFIX = '{"chunkKeys":';

/** Stored in place of an oversized value. */
interface Manifest {
  chunkKeys: string[];
}

export function isOversized(text: string): boolean {
  return (
    text.length * MAX_BYTES_PER_CHARACTER > MAX_VALUE_BYTES &&
    new TextEncoder().encode(text).length > MAX_VALUE_BYTES
  );
}

/** A chunk can end within a surrogate pair, so it must be stored as a JSON string. */
export function splitIntoChunks(text: string): string[] {
  return Array.from({ length: Math.ceil(text.length / CHUNK_LENGTH) }, (_, index) =>
    text.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH),
  );
}

function getOwnerKey(key: string): string {
  return key.split(CHUNK_KEY_SEPARATOR)[0]!;
}

/**
 * `storage` for values of any size. An oversized value is written as chunks under new keys, and then
 * as a manifest under its own key, so the write stays atomic.
 */
export function createChunkedStorage(
  storage: KeyValueStorage,
  generateId: () => string,
): KeyValueStorage {
  /** Complete after the first `getAllKeys`, which opening an account calls. */
  const storedChunkKeys = new Set<string>();

  async function resolveManifest(text: string | null): Promise<string | null> {
    if (!text?.startsWith(MANIFEST_PREFIX)) return text;
    const { chunkKeys }: Manifest = JSON.parse(text);
    const chunks = await storage.multiGet(chunkKeys);
    try {
      return chunks.map(([, chunk]) => JSON.parse(chunk ?? '')).join('');
    } catch {
      // Invalid JSON, so that the caller treats it like any other damaged value.
      return '';
    }
  }

  async function writeChunks(key: string, text: string): Promise<Manifest> {
    const prefix = `${key}${CHUNK_KEY_SEPARATOR}${generateId()}/`;
    const chunkKeys: string[] = [];
    for (const [index, chunk] of splitIntoChunks(text).entries()) {
      chunkKeys.push(prefix + index);
      storedChunkKeys.add(prefix + index);
      await storage.setItem(prefix + index, JSON.stringify(chunk));
    }
    return { chunkKeys };
  }

  async function removeChunks(
    ownerKeys: readonly string[],
    keptKeys: string[] = [],
  ): Promise<void> {
    const keys = [...storedChunkKeys].filter(
      (key) => ownerKeys.includes(getOwnerKey(key)) && !keptKeys.includes(key),
    );
    if (keys.length > 0) await storage.multiRemove(keys);
    for (const key of keys) storedChunkKeys.delete(key);
  }

  return {
    /** Also lists a key whose first write was interrupted, so that its chunks can be removed. */
    async getAllKeys() {
      const keys = await storage.getAllKeys();
      const chunkKeys = keys.filter((key) => key.includes(CHUNK_KEY_SEPARATOR));
      for (const key of chunkKeys) storedChunkKeys.add(key);
      return chunkKeys.length === 0 ? keys : [...new Set(keys.map(getOwnerKey))];
    },
    getItem: async (key) => resolveManifest(await storage.getItem(key)),
    async multiGet(keys) {
      const entries = await storage.multiGet(keys);
      return Promise.all(
        entries.map(async ([key, text]) => [key, await resolveManifest(text)] as const),
      );
    },
    async setItem(key, text) {
      const manifest = isOversized(text) ? await writeChunks(key, text) : undefined;
      await storage.setItem(key, manifest ? JSON.stringify(manifest) : text);
      await removeChunks([key], manifest?.chunkKeys);
    },
    async removeItem(key) {
      await storage.removeItem(key);
      await removeChunks([key]);
    },
    async multiRemove(keys) {
      await storage.multiRemove(keys);
      await removeChunks(keys);
    },
  };
}
