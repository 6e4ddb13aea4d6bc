import { DomainError } from '@siltline/domain/errors';
import { useCallback, useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import {
  ErrorState,
  LoadingState,
  MissingRecordState,
  OfflineState,
  getErrorMessage,
} from '../../../components';
import { useAccount, useSyncStatus } from '../../../sync';

/** Fetches an older inspection into the local store. Its parent replaces it once the record is there. */
export function InspectionLoader({ id }: { id: string }): ReactElement {
  const { api, loadProjectHistory } = useAccount();
  const { isOnline } = useSyncStatus();
  const [outcome, setOutcome] = useState<{ error?: unknown } | null>(null);

  const loadInspection = useCallback(async () => {
    setOutcome(null);
    try {
      const { projectId } = await api.getRecord('inspections', id);
      await loadProjectHistory(projectId);
      setOutcome({});
    } catch (error) {
      setOutcome({ error });
    }
  }, [api, loadProjectHistory, id]);

  useEffect(() => {
    if (isOnline) void loadInspection();
  }, [isOnline, loadInspection]);

  if (!isOnline)
    return (
      <OfflineState message="This phone keeps only the latest inspections. Connect to open this one." />
    );
  if (!outcome) return <LoadingState />;
  const { error } = outcome;
  if (!error || (error instanceof DomainError && error.status === 404))
    return <MissingRecordState label="inspection" />;
  return <ErrorState message={getErrorMessage(error)} onRetry={loadInspection} />;
}
