/** Reopens the screens that held unsaved work when the app was killed or the session ended. */
import { useRoute } from '@react-navigation/native';
import type { InitialState, NavigationState } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAccount } from '../sync';
import type { Account } from '../sync';

const DRAFT_NAME = 'open-routes';

interface StoredRoute {
  name: string;
  params?: object;
  /** Added to `params` when the route is reopened. A route without any is not reopened. */
  recoveryParams: Record<string, unknown>;
}

function getStoredRoutes(account: Account): Record<string, StoredRoute> {
  return account.getDraft(DRAFT_NAME) ?? {};
}

/** A failed write must not interrupt typing. Saving the record reports a full disk. */
function saveStoredRoutes(
  account: Account,
  routesByKey: Record<string, StoredRoute>,
): Promise<void> {
  return account.saveDraft(DRAFT_NAME, routesByKey).catch(() => undefined);
}

export function getRecoveredState(account: Account): InitialState {
  const routes = Object.entries(getStoredRoutes(account))
    .filter(([, { recoveryParams }]) => Object.values(recoveryParams).some(Boolean))
    .map(([key, { name, params, recoveryParams }]) => ({
      key,
      name,
      params: { ...params, ...recoveryParams },
    }));
  return { routes: [{ name: 'Home' }, ...routes] };
}

export function deleteClosedRoutes(account: Account, state: NavigationState | undefined): void {
  const entries = Object.entries(getStoredRoutes(account));
  const openEntries = entries.filter(([key]) => state?.routes.some((route) => route.key === key));
  if (openEntries.length < entries.length) {
    void saveStoredRoutes(account, Object.fromEntries(openEntries));
  }
}

/** The value that this screen was reopened with, and a function that stores or clears it on disk. */
export function useRecoveryParam<Value>(
  paramName: string,
): [recoveredValue: Value | null, storeValue: (value: Value | null) => Promise<void>] {
  const account = useAccount();
  const { key, name, params } = useRoute();
  const storeValue = useCallback(
    async (value: Value | null) => {
      const routesByKey = getStoredRoutes(account);
      if (value === null && !routesByKey[key]) return;
      const recoveryParams = { ...routesByKey[key]?.recoveryParams, [paramName]: value };
      await saveStoredRoutes(account, { ...routesByKey, [key]: { name, params, recoveryParams } });
    },
    [account, key, name, params, paramName],
  );
  return [(params as Record<string, Value> | undefined)?.[paramName] ?? null, storeValue];
}
