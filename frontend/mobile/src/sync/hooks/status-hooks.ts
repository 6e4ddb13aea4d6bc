import type { ErrorBody } from '@siltline/domain/errors';
import { useShallow } from 'zustand/react/shallow';
import type { AccountState, SyncStatus } from '../account-context';
import type { SyncState, UnsyncedItem } from '../unsynced-work';
import { useAccountState } from './session-hooks';

function selectSyncStatus(state: AccountState): SyncStatus {
  const { user, settings, today, activityRevision, unsyncedItems, syncStatesById, ...status } =
    state;
  return status;
}

export function useSyncStatus(): SyncStatus {
  return useAccountState(useShallow(selectSyncStatus));
}

interface FirstSyncStatus {
  isComplete: boolean;
  isRunning: boolean;
  errorMessage: string | null;
}

function selectFirstSyncStatus(state: AccountState): FirstSyncStatus {
  return state.hasCompletedFirstSync
    ? { isComplete: true, isRunning: false, errorMessage: null }
    : { isComplete: false, isRunning: state.isSyncing, errorMessage: state.errorMessage };
}

/** Unlike `useSyncStatus`, it does not render a mounted screen again with each later save or sync. */
export function useFirstSyncStatus(): FirstSyncStatus {
  return useAccountState(useShallow(selectFirstSyncStatus));
}

/** A record is synced only when all its photos are on the server too. */
export function useSyncState(id: string): SyncState {
  return useAccountState((state) => state.syncStatesById.get(id) ?? 'synced');
}

export function useUnsyncedItems(): readonly UnsyncedItem[] {
  return useAccountState((state) => state.unsyncedItems);
}

/** Why the server refused the record's changes, with the messages for its form's fields. */
export function useRejection(id: string | null | undefined): ErrorBody | null {
  return useAccountState(
    (state) => state.unsyncedItems.find((item) => item.id === id)?.error ?? null,
  );
}
