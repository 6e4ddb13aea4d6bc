import type { ApiClient } from '@siltline/api-client';
import type { CalendarDate } from '@siltline/domain/dates';
import type { Settings, User } from '@siltline/domain/schemas';
import { createContext, useContext, useState } from 'react';
import { useStore } from 'zustand';
import type { Account } from '../account';
import type { AccountState } from '../account-context';
import type { SessionState, SyncEngine } from '../session/sync-engine';

export const SyncContext = createContext<SyncEngine | null>(null);

export function useSyncEngine(): SyncEngine {
  const engine = useContext(SyncContext);
  if (!engine) throw new Error('useSyncEngine requires a SyncContext provider.');
  return engine;
}

export function useSession(): SessionState {
  return useStore(useSyncEngine().store);
}

function selectAccount({ account }: SessionState): Account | null {
  return account;
}

/** After sign-out, a screen keeps its closed account until it unmounts. */
export function useAccount(): Account {
  const currentAccount = useStore(useSyncEngine().store, selectAccount);
  const [initialAccount] = useState(currentAccount);
  const account = currentAccount ?? initialAccount;
  if (!account) throw new Error('useAccount requires session status "signed_in".');
  return account;
}

export function useAccountState<Value>(selectValue: (state: AccountState) => Value): Value {
  return useStore(useAccount().store, selectValue);
}

export function useApiClient(): ApiClient {
  return useAccount().api;
}

export function useCurrentUser(): User {
  return useAccountState((state) => state.user);
}

export function useSettings(): Settings {
  return useAccountState((state) => state.settings);
}

/** The date in the organization's time zone. It changes within a minute of midnight. */
export function useToday(): CalendarDate {
  return useAccountState((state) => state.today);
}
