import { useIsFocused } from '@react-navigation/native';
import { ConnectionError } from '@siltline/api-client';
import type { ReportQuery } from '@siltline/domain/reports';
import { useCallback, useEffect, useRef, useState } from 'react';
import { getErrorMessage, useAccount, useAccountState, useApiClient } from '../../sync';

interface SavedResult<Value> {
  value: Value;
  /** The query that `value` answers. */
  query: ReportQuery;
}

interface ResultState<Value> {
  /** While loading or offline, this can answer an earlier query. */
  result: SavedResult<Value> | null;
  status: 'loading' | 'current' | 'offline' | 'failed';
  errorMessage?: string;
}

export interface ServerResult<Value> extends ResultState<Value> {
  reload: () => Promise<void>;
}

/**
 * Reads `path` whenever the screen gains focus, the connection changes or the last queued change is
 * sent, and keeps its last result.
 */
export function useServerResult<Value>(path: string, query: ReportQuery = {}): ServerResult<Value> {
  const apiClient = useApiClient();
  const { loadCachedResult, saveCachedResult } = useAccount();
  const isOnline = useAccountState((account) => account.isOnline);
  const hasUnsentChanges = useAccountState((account) => account.pendingCount > 0);
  const isFocused = useIsFocused();
  const [state, setState] = useState<ResultState<Value>>({ result: null, status: 'loading' });
  const requestCount = useRef(0);
  const queryText = JSON.stringify(query);
  // A list behind a filed report has that report's path, and must not replace its result.
  const cacheName = query.reportType
    ? `${path}?${JSON.stringify({ ...query, limit: undefined })}`
    : path;

  const reload = useCallback(async () => {
    const requestNumber = ++requestCount.current;
    function updateState(changes: Partial<ResultState<Value>>): void {
      if (requestNumber === requestCount.current)
        setState((current) => ({ ...current, ...changes }));
    }

    updateState({ status: 'loading' });
    try {
      const savedResult = await loadCachedResult<SavedResult<Value>>(cacheName);
      setState((current) => ({ ...current, result: current.result ?? savedResult }));
      if (!isOnline) return updateState({ status: 'offline' });

      const query = JSON.parse(queryText) as ReportQuery;
      const result = { query, value: await apiClient.requestJson<Value>({ path, query }) };
      updateState({ result, status: 'current' });
      // On a full disk the result is still shown, but not kept.
      await saveCachedResult(cacheName, result).catch(() => undefined);
    } catch (error) {
      if (error instanceof ConnectionError) updateState({ status: 'offline' });
      else updateState({ result: null, status: 'failed', errorMessage: getErrorMessage(error) });
    }
  }, [apiClient, cacheName, isOnline, loadCachedResult, path, queryText, saveCachedResult]);

  useEffect(() => {
    if (isFocused) void reload();
  }, [isFocused, hasUnsentChanges, reload]);
  return { ...state, reload };
}
