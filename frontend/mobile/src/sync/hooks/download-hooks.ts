import { useCallback, useEffect, useState } from 'react';
import { getErrorMessage } from '../error-message';
import { useAccount, useAccountState } from './session-hooks';

export interface DownloadState {
  /** `true` only until the first result for the current id, and after `reload`. */
  isLoading: boolean;
  errorMessage: string | null;
  reload(): void;
}

interface Outcome<Value> {
  id: string;
  value: Value | null;
  errorMessage: string | null;
}

/** Calls `download` again when the connection or `refreshKey` changes. */
export function useDownload<Value>(
  download: (id: string) => Promise<Value>,
  id: string | null | undefined,
  refreshKey: unknown,
): DownloadState & { value: Value | null } {
  const isOnline = useAccountState((state) => state.isOnline);
  const [lastOutcome, setLastOutcome] = useState<Outcome<Value> | null>(null);
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    if (!id) return;
    let isCurrent = true;
    download(id).then(
      (value) => isCurrent && setLastOutcome({ id, value, errorMessage: null }),
      (error: unknown) =>
        isCurrent && setLastOutcome({ id, value: null, errorMessage: getErrorMessage(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [download, id, isOnline, refreshKey, reloadCount]);

  const reload = useCallback(() => {
    setLastOutcome(null);
    setReloadCount((count) => count + 1);
  }, []);

  const outcome = lastOutcome?.id === id ? lastOutcome : null;
  return {
    value: outcome?.value ?? null,
    isLoading: Boolean(id) && !outcome,
    errorMessage: outcome?.errorMessage ?? null,
    reload,
  };
}

/** A local file for any photo or plan file. `{ uri }` is an image source. */
export function usePhotoFile(photoId: string): DownloadState & { uri: string | null } {
  const { findLocalPhotoFile, getPhotoFile, repository } = useAccount();
  const localUri = useAccountState(() => findLocalPhotoFile(photoId));
  const url = useAccountState(() => repository.getRecord('photo-records', photoId)?.url);
  const { value, ...state } = useDownload(getPhotoFile, localUri ? null : photoId, url);
  return { ...state, uri: localUri ?? value };
}

/**
 * Fetches the project's older inspections, their photo records and its activity, which the record
 * hooks then return. It fetches again after the phone's changes are sent, since they add activity.
 */
export function useProjectHistory(projectId: string | null | undefined): DownloadState {
  const { loadProjectHistory } = useAccount();
  const activityRevision = useAccountState((state) => state.activityRevision);
  return useDownload(loadProjectHistory, projectId, activityRevision);
}
