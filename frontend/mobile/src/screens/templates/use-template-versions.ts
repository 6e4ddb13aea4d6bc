import type { TemplateVersion } from '@siltline/domain/schemas';
import {
  createInspectionCountQuery,
  findConflictNotice,
  sortVersionsNewestFirst,
} from '@siltline/domain/templates';
import { useCallback } from 'react';
import { useApiClient, useDownload, useRecords, useRecordsBy } from '../../sync';

/** The versions that the server has numbered, newest first. A queued edit is not among them. */
export function useTemplateVersions(templateId: string): TemplateVersion[] {
  return sortVersionsNewestFirst(useRecordsBy('template-versions', 'templateId', templateId));
}

/** Only the server holds activity, so this is `null` offline. */
export function useConflictNotice(versions: readonly TemplateVersion[]): string | null {
  const apiClient = useApiClient();
  const [current, previous] = versions;
  const updatedSince = previous?.updatedAt;
  const listEntries = useCallback(
    (recordId: string) => apiClient.listAllRecords('activity-entries', { recordId, updatedSince }),
    [apiClient, updatedSince],
  );
  const { value: entries } = useDownload(listEntries, previous?.templateId, current?.id);
  return findConflictNotice(versions, entries ?? [], useRecords('users'));
}

/** The phone holds only the latest inspections, so this is `null` offline. */
export function useInspectionCount(versionId: string): number | null {
  const apiClient = useApiClient();
  const listInspections = useCallback(
    (id: string) => apiClient.listRecords('inspections', createInspectionCountQuery(id)),
    [apiClient],
  );
  return useDownload(listInspections, versionId, null).value?.totalCount ?? null;
}
