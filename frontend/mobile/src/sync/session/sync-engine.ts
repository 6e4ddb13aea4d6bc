import { createApiClient, createMemoryTokenStorage, hasErrorCode } from '@siltline/api-client';
import type { SignOutReason } from '@siltline/api-client';
import { normalizeText } from '@siltline/domain/text';
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import type { Account } from '../account';
import type { SyncDependencies } from '../dependencies';
import { getErrorMessage } from '../error-message';
import { createMutex } from '../mutex';
import { loadUploadQueue } from '../photos/upload-queue';
import { createAccountStorage } from '../storage/account-storage';
import { createChunkedStorage } from '../storage/chunked-storage';
import { createDeviceStorage } from '../storage/device-storage';
import { getAccountPrefix } from '../storage/keys';
import { MIGRATIONS, migrateStorage } from '../storage/migrations';
import { authenticateUser, normalizeServerUrl } from './authenticate';
import type { SignInValues } from './authenticate';
import { openAccount } from './open-account';
import type { AccountHandle } from './open-account';
import { readStoredSession, writeStoredSession } from './stored-session';
import type { StoredSession } from './stored-session';

export interface SessionState {
  /** `failed` means that the stored data could not be opened. It is left untouched. */
  status: 'restoring' | 'signed_out' | 'signed_in' | 'failed';
  /** Of the current or the last account. */
  serverUrl: string | null;
  email: string | null;
  /** Set when the server ended the session. */
  signOutReason: SignOutReason | null;
  errorMessage: string | null;
  account: Account | null;
}

export interface SyncEngine {
  store: StoreApi<SessionState>;
  /** Restores the last session from disk, without the network. */
  start(): Promise<void>;
  /** Stops syncing, and keeps the session on disk. */
  stop(): Promise<void>;
  signIn(values: SignInValues): Promise<void>;
  /** Works offline. Unsent work stays on the phone for the same user's next sign-in. */
  signOut(): Promise<void>;
}

const INITIAL_STATE: SessionState = {
  status: 'restoring',
  serverUrl: null,
  email: null,
  signOutReason: null,
  errorMessage: null,
  account: null,
};

export function createSyncEngine(deviceDependencies: SyncDependencies): SyncEngine {
  const { tokenStorage, files, httpAdapter, generateId } = deviceDependencies;
  const storage = createChunkedStorage(deviceDependencies.storage, generateId);
  const dependencies = { ...deviceDependencies, storage };
  const store = createStore(() => INITIAL_STATE);
  const deviceStorage = createDeviceStorage(dependencies);
  const runExclusive = createMutex();
  let session: StoredSession | null = null;
  let activeHandle: AccountHandle | null = null;

  async function closeAccount(): Promise<void> {
    await activeHandle?.close();
    activeHandle = null;
  }

  /** Removes every copy of what the server has, and keeps unsent work. */
  async function dropSessionCache(): Promise<void> {
    if (!session) return;
    const prefix = getAccountPrefix(session.serverUrl, session.user.email);
    await deviceStorage.dropCache(prefix);
    const accountStorage = createAccountStorage(storage, deviceStorage, prefix);
    await (await loadUploadQueue(accountStorage, files)).removeFinishedUploads();
  }

  /** The tokens are removed last, so after a kill the server repeats its reason. */
  async function endSession(signOutReason: SignOutReason | null): Promise<void> {
    await closeAccount();
    if (signOutReason === 'account_deactivated') await dropSessionCache();
    await tokenStorage.setTokens(null);
    store.setState({ status: 'signed_out', signOutReason, account: null });
  }

  async function restoreSession(): Promise<void> {
    await closeAccount();
    session = await readStoredSession(storage);
    const tokens = await tokenStorage.getTokens();
    const state = {
      ...INITIAL_STATE,
      serverUrl: session?.serverUrl ?? null,
      email: session?.user.email ?? null,
    };
    if (!session || !tokens) return store.setState({ ...state, status: 'signed_out' });

    const onSignOut = (reason: SignOutReason): Promise<void> =>
      runExclusive(() => (activeHandle === handle ? endSession(reason) : undefined));
    const handle = await openAccount({ dependencies, deviceStorage, session, tokens, onSignOut });
    activeHandle = handle;
    handle.startSync();
    store.setState({ ...state, status: 'signed_in', account: handle.account });
  }

  async function openStoredData(): Promise<void> {
    await migrateStorage(storage, deviceStorage, MIGRATIONS);
    await restoreSession();
  }

  async function signIn(values: SignInValues): Promise<void> {
    const serverUrl = normalizeServerUrl(values.serverUrl);
    try {
      const result = await authenticateUser({ ...values, serverUrl }, httpAdapter);
      await closeAccount();
      // In this order, stored tokens always belong to the stored session.
      await tokenStorage.setTokens(null);
      await writeStoredSession(deviceStorage, result.session);
      await tokenStorage.setTokens(result.tokens);
    } catch (error) {
      const isLastAccount =
        session?.serverUrl === serverUrl &&
        normalizeText(session.user.email) === normalizeText(values.email);
      if (isLastAccount && hasErrorCode(error, 'account_deactivated')) await dropSessionCache();
      throw error;
    }
    await restoreSession();
  }

  async function signOut(): Promise<void> {
    await closeAccount();
    const revokedTokens = createMemoryTokenStorage(await tokenStorage.getTokens());
    await endSession(null);
    if (!session) return;
    void createApiClient({
      baseUrl: session.serverUrl,
      adapter: httpAdapter,
      tokenStorage: revokedTokens,
    }).signOut();
  }

  return {
    store,
    start: () =>
      runExclusive(openStoredData).catch((error: unknown) =>
        store.setState({ status: 'failed', errorMessage: getErrorMessage(error), account: null }),
      ),
    stop: () => runExclusive(closeAccount),
    signIn: (values) => runExclusive(() => signIn(values)),
    signOut: () => runExclusive(signOut),
  };
}
