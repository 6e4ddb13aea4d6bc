import type { FileStorage } from '@siltline/mobile/src/sync/dependencies';

export interface FakeFile {
  bytes: Uint8Array;
  type: string;
}

export interface FakeFiles extends FileStorage {
  /** Adds a file as a camera or picker would, and returns its URI. */
  addFile(bytes: Uint8Array, type: string): string;
  readFile(uri: string): FakeFile;
  listDocumentPaths(): string[];
}

/** A browser passes `createUri` to get URIs that an image can show. */
export function createFakeFiles(createUri?: (file: FakeFile) => string): FakeFiles {
  const filesByUri = new Map<string, FakeFile>();
  const documentUris = new Map<string, string>();
  const cacheUris = new Map<string, string>();

  function addFile(bytes: Uint8Array, type: string): string {
    const uri = createUri?.({ bytes, type }) ?? `file:///fake/${filesByUri.size}`;
    filesByUri.set(uri, { bytes, type });
    return uri;
  }

  function readFile(uri: string): FakeFile {
    const file = filesByUri.get(uri);
    if (!file) throw new Error(`No file at ${uri}.`);
    return file;
  }

  return {
    addFile,
    readFile,
    listDocumentPaths: () => [...documentUris.keys()],
    async moveToDocuments(sourceUri, relativePath) {
      readFile(sourceUri);
      documentUris.set(relativePath, sourceUri);
    },
    getDocumentUri: (relativePath) =>
      documentUris.get(relativePath) ?? `file:///missing/${relativePath}`,
    deleteDocument: async (relativePath) => void documentUris.delete(relativePath),
    async writeCacheFile(fileName, bytes) {
      const uri = addFile(bytes, '');
      cacheUris.set(fileName, uri);
      return uri;
    },
    findCacheFile: async (fileName) => cacheUris.get(fileName) ?? null,
    clearCacheFiles: async () => cacheUris.clear(),
    createFilePart: async ({ uri, name, type }) =>
      new File([new Uint8Array(readFile(uri).bytes)], name, { type }),
  };
}
