/** History is older inspections, their photo records, and activity. It is held in memory only. */
import type { ListQuery } from '@siltline/domain/api';
import type { AnyRecord, Inspection, ResourceName, User } from '@siltline/domain/schemas';
import type { AccountContext } from '../account-context';
import { refreshRecords } from '../local-records';
import { fetchRecordsByIds } from './fetch-records';
import { findLatestInspections } from './latest-inspections';

function addHistory(context: AccountContext, resource: ResourceName, records: AnyRecord[]): void {
  for (const record of records) context.cache.putTransientRecord(resource, record);
  refreshRecords(
    context,
    records.map(({ id }) => ({ resource, id })),
  );
}

async function loadInspections(context: AccountContext, filters: ListQuery): Promise<void> {
  const inspections = await context.api.listAllRecords('inspections', filters);
  const ids = inspections.map(({ id }) => id);
  const photos = await fetchRecordsByIds(context.api, 'photo-records', { field: 'parentId', ids });
  addHistory(context, 'photo-records', photos);
  addHistory(context, 'inspections', inspections);
}

async function loadActivity(context: AccountContext, projectId: string): Promise<void> {
  addHistory(
    context,
    'activity-entries',
    await context.api.listAllRecords('activity-entries', { projectId }),
  );
}

export async function loadProjectHistory(
  context: AccountContext,
  projectId: string,
): Promise<void> {
  await Promise.all([loadInspections(context, { projectId }), loadActivity(context, projectId)]);
}

export function isOwnDraft(inspection: Inspection, user: User): boolean {
  return inspection.status === 'draft' && inspection.inspectorId === user.id;
}

/** Removes from disk the inspections that have become history, and their photo records. */
export function evictHistory({ cache, store }: AccountContext): void {
  const { user, syncStatesById } = store.getState();
  const inspections = cache.listStoredRecords('inspections');
  const latestInspections = findLatestInspections(inspections);
  const keptIds = new Set(syncStatesById.keys());
  for (const inspection of inspections) {
    if (isOwnDraft(inspection, user) || latestInspections.has(inspection))
      keptIds.add(inspection.id);
    if (!keptIds.has(inspection.id)) cache.evictRecord('inspections', inspection);
  }
  for (const photo of cache.listStoredRecords('photo-records')) {
    if (photo.parentType === 'inspection' && !keptIds.has(photo.parentId)) {
      cache.evictRecord('photo-records', photo);
    }
  }
}
