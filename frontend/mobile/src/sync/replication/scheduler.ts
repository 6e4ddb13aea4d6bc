import type { AccountContext } from '../account-context';
import type { Unsubscribe } from '../dependencies';
import { getErrorMessage } from '../error-message';
import { publishState } from '../local-records';
import { createUploader } from '../photos/uploader';
import { createPusher } from './push';
import { createRecovery } from './restore';
import { runSyncCycle } from './sync-cycle';

const POLL_INTERVAL_MS = 60_000;
const SAVE_DEBOUNCE_MS = 500;
const FIRST_RETRY_DELAY_MS = 1000;

/** Runs one sync at a time: on reconnection, in the foreground, on a timer and after saves. */
export interface Scheduler {
  start(): void;
  stop(): void;
  /** Resolves when the phone is idle again. A failure is reported in the sync status. */
  syncNow(): Promise<void>;
  scheduleSync(): void;
}

export function createScheduler(context: AccountContext): Scheduler {
  const { store, queue, cache, dependencies } = context;
  const { clock, connectivity, lifecycle } = dependencies;
  const pusher = createPusher(context);
  const uploader = createUploader(context);
  const recovery = createRecovery(context);
  let subscriptions: Unsubscribe[] = [];
  let cancelTimer: (() => void) | undefined;
  let activeRun: Promise<void> | null = null;
  let isStopped = false;
  let isRequested = false;
  let isDebouncing = false;
  let failureCount = 0;

  function restartTimer(delayMs: number): void {
    cancelTimer?.();
    if (!isStopped) cancelTimer = clock.startTimer(syncNow, delayMs);
  }

  function describeProgress(): string {
    const counts = [queue.listPendingMutations().length, store.getState().pendingCount];
    return [...counts, cache.getCheckpoint().cursor].join();
  }

  /** Returns the delay until the next attempt. */
  async function attemptSync(): Promise<number> {
    if (!connectivity.isOnline()) return POLL_INTERVAL_MS;
    const initialProgress = describeProgress();
    store.setState({ isSyncing: true });
    try {
      await runSyncCycle(context, {
        pusher,
        uploader,
        recovery,
        shouldStopUploads: () => isRequested,
      });
      failureCount = 0;
      store.setState({ errorMessage: null });
      return uploader.getRetryDelayMs();
    } catch (error) {
      // A weak connection that still moves data is retried without backing off.
      failureCount = describeProgress() === initialProgress ? failureCount + 1 : 1;
      store.setState({ errorMessage: getErrorMessage(error) });
      return FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1);
    }
  }

  async function runRequestedSyncs(): Promise<void> {
    let delayMs: number;
    do {
      isRequested = false;
      delayMs = await attemptSync();
    } while (isRequested && !isStopped);
    activeRun = null;
    if (!isDebouncing) restartTimer(Math.min(delayMs, POLL_INTERVAL_MS));
    store.setState({ isSyncing: false });
    publishState(context);
  }

  async function syncNow(): Promise<void> {
    if (isStopped) return;
    cancelTimer?.();
    isDebouncing = false;
    isRequested = true;
    publishState(context);
    await (activeRun ??= runRequestedSyncs());
  }

  return {
    syncNow,
    scheduleSync() {
      isDebouncing = true;
      restartTimer(SAVE_DEBOUNCE_MS);
    },
    start() {
      subscriptions = [connectivity.subscribe(syncNow), lifecycle.subscribeToForeground(syncNow)];
      void syncNow();
    },
    stop() {
      isStopped = true;
      cancelTimer?.();
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
