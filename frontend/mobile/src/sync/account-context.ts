import type { ApiClient } from '@siltline/api-client';
import type { CalendarDate, Timestamp } from '@siltline/domain/dates';
import type { MemoryRepository } from '@siltline/domain/repository';
import type { Settings, User } from '@siltline/domain/schemas';
import type { StoreApi } from 'zustand/vanilla';
import type { SyncDependencies } from './dependencies';
import type { Mutex } from './mutex';
import type { UploadQueue } from './photos/upload-queue';
import type { MutationQueue } from './queue/mutation-queue';
import type { Journal } from './storage/journal';
import type { RecordCache } from './storage/record-cache';
import type { UnsyncedWork } from './unsynced-work';

export interface SyncStatus extends Pick<UnsyncedWork, 'pendingCount' | 'attentionCount'> {
  isOnline: boolean;
  isSyncing: boolean;
  /** Until then the phone holds only some of the organization's records. */
  hasCompletedFirstSync: boolean;
  lastSyncedAt: Timestamp | null;
  /** Why the last sync stopped early. */
  errorMessage: string | null;
}

/** Replaced whenever a record changes, so selectors may also read the repository. */
export interface AccountState extends SyncStatus, UnsyncedWork {
  user: User;
  settings: Settings;
  today: CalendarDate;
  /** Increases when a mutation from this phone has added an activity entry on the server. */
  activityRevision: number;
}

/** The parts of one signed-in account, which the functions in sync/ work on. */
export interface AccountContext {
  dependencies: SyncDependencies;
  api: ApiClient;
  cache: RecordCache;
  queue: MutationQueue;
  uploads: UploadQueue;
  journal: Journal;
  /** What screens read: `cache` with `queue` applied on top. */
  repository: MemoryRepository;
  store: StoreApi<AccountState>;
  /** Guards every change to `queue` and `uploads`. It is never held during a request. */
  runExclusive: Mutex;
}
