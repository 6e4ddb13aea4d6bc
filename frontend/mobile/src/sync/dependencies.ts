/** What the sync engine needs from the device. Nothing in sync/ imports React Native or Expo. */
import type { FilePart, HttpAdapter, TokenStorage } from '@siltline/api-client';

/** A subset of AsyncStorage. Only a write to a single key is assumed to be atomic. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  /** Rejects when the disk is full. */
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** A `relativePath` is below the document directory, whose absolute path changes on iOS updates. */
export interface FileStorage {
  /** Creates the parent directory of `relativePath` when it is missing. */
  moveToDocuments(sourceUri: string, relativePath: string): Promise<void>;
  getDocumentUri(relativePath: string): string;
  /** Does nothing when the file is missing. */
  deleteDocument(relativePath: string): Promise<void>;
  /** Writes to a directory that the OS may clear, and returns the file's URI. */
  writeCacheFile(fileName: string, bytes: Uint8Array): Promise<string>;
  /** Returns the URI of a file written by `writeCacheFile`, or `null` when it is missing. */
  findCacheFile(fileName: string): Promise<string | null>;
  /** Deletes every file written by `writeCacheFile`, and no others. */
  clearCacheFiles(): Promise<void>;
  /** React Native uploads `file` as it is. Node and browsers need a `File`. */
  createFilePart(file: { uri: string; name: string; type: string }): Promise<FilePart>;
}

export type Unsubscribe = () => void;

export interface Connectivity {
  /** `true` while the state is still unknown. */
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  subscribeToForeground(listener: () => void): Unsubscribe;
}

export interface Clock {
  getNow(): Date;
  /** Calls `callback` once after `delayMs`. The returned function cancels it. */
  startTimer(callback: () => void, delayMs: number): () => void;
}

export interface SyncDependencies {
  /** `undefined` selects the default adapter of axios. */
  httpAdapter: HttpAdapter;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  files: FileStorage;
  connectivity: Connectivity;
  lifecycle: AppLifecycle;
  clock: Clock;
  /** Returns a lowercase UUID. */
  generateId(): string;
}
