import { createApiClient } from '@siltline/api-client';
import type { ApiClient, SignOutReason, Tokens } from '@siltline/api-client';
import { createMemoryReader } from '@siltline/domain/repository';
import { createStore } from 'zustand/vanilla';
import type { Account } from '../account';
import { createAccountActions } from '../account-actions';
import type { AccountContext, AccountState } from '../account-context';
import type { SyncDependencies } from '../dependencies';
import { createLazyRepository } from '../lazy-repository';
import { loadLocalRecords, publishState } from '../local-records';
import { createMutex } from '../mutex';
import { downloadPhotoFile, findLocalPhotoFile } from '../photos/photo-files';
import { loadUploadQueue } from '../photos/upload-queue';
import { loadMutationQueue } from '../queue/mutation-queue';
import { loadProjectHistory } from '../replication/history';
import { createScheduler } from '../replication/scheduler';
import { createAccountStorage } from '../storage/account-storage';
import type { AccountStorage } from '../storage/account-storage';
import { startBackgroundParsing } from '../storage/background-parsing';
import type { DeviceStorage } from '../storage/device-storage';
import { createJournal } from '../storage/journal';
import { getAccountPrefix } from '../storage/keys';
import { loadRecordCache } from '../storage/record-cache';
import { loadStoredValues } from '../storage/stored-values';
import { createAccountTokens } from './account-tokens';
import type { StoredSession } from './stored-session';

interface AccountOptions {
  dependencies: SyncDependencies;
  deviceStorage: DeviceStorage;
  session: StoredSession;
  tokens: Tokens;
  onSignOut: (reason: SignOutReason) => Promise<void>;
}

export interface AccountHandle {
  account: Account;
  startSync(): void;
  /** Finishes the saves in progress. Afterwards the account can neither write nor send. */
  close(): Promise<void>;
}

async function loadContext(
  { dependencies, session: { user, settings } }: AccountOptions,
  storage: AccountStorage,
  api: ApiClient,
): Promise<AccountContext> {
  const [cache, queue, uploads] = await Promise.all([
    loadRecordCache(storage),
    loadMutationQueue(storage),
    loadUploadQueue(storage, dependencies.files),
  ]);
  const repository = createLazyRepository((resource) => loadLocalRecords(context, resource));
  // `publishState` sets the remaining fields.
  const store = createStore(
    () =>
      ({
        user,
        settings,
        activityRevision: 0,
        isSyncing: false,
        errorMessage: null,
      }) as AccountState,
  );
  const journal = createJournal(storage);
  const context: AccountContext = {
    dependencies,
    api,
    cache,
    queue,
    uploads,
    journal,
    repository,
    store,
    runExclusive: createMutex(),
  };
  publishState(context);
  return context;
}

export async function openAccount(options: AccountOptions): Promise<AccountHandle> {
  const { dependencies, deviceStorage, session, onSignOut } = options;
  const { serverUrl } = session;

  const tokenStorage = createAccountTokens(dependencies.tokenStorage, options.tokens);
  const api = createApiClient({
    baseUrl: serverUrl,
    adapter: dependencies.httpAdapter,
    tokenStorage,
    onSignOut,
  });
  const storage = createAccountStorage(
    dependencies.storage,
    deviceStorage,
    getAccountPrefix(serverUrl, session.user.email),
  );
  const context = await loadContext(options, storage, api);
  const storedValues = await loadStoredValues(storage);
  const scheduler = createScheduler(context);
  const stopParsing = startBackgroundParsing(context.cache, dependencies.clock);
  const unsubscribe = deviceStorage.subscribeToFullDisk(context.uploads.removeFinishedUploads);

  return {
    account: {
      ...createAccountActions(context, scheduler.scheduleSync),
      ...storedValues,
      serverUrl,
      api,
      store: context.store,
      repository: context.repository,
      reader: createMemoryReader(context.repository),
      generateId: dependencies.generateId,
      syncNow: scheduler.syncNow,
      findLocalPhotoFile: (photoId) => findLocalPhotoFile(context, photoId),
      getPhotoFile: async (photoId) =>
        findLocalPhotoFile(context, photoId) ?? downloadPhotoFile(context, photoId),
      loadProjectHistory: (projectId) => loadProjectHistory(context, projectId),
    },
    startSync: scheduler.start,
    async close() {
      tokenStorage.close();
      scheduler.stop();
      stopParsing();
      unsubscribe();
      await context.runExclusive(storage.close);
    },
  };
}
