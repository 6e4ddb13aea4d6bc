/**
 * Unsent work on a deleted record can be saved as a new record, which is copied from its tombstone
 * and its photos'. The cache holds exactly those tombstones.
 */
import type { ListQuery } from '@siltline/domain/api';
import type { AnyRecord, ResourceName } from '@siltline/domain/schemas';
import type { AccountContext } from '../account-context';
import { refreshRecords } from '../local-records';
import { findPendingCreation } from '../queue/ordering';
import type { RecordKey } from '../queue/queued-mutation';
import { fetchRecordsByIds } from './fetch-records';
import type { IdFilter } from './fetch-records';

const INCLUDE_DELETED: ListQuery = { updatedSince: new Date(0).toISOString() };

export function evictTombstones({ cache, store }: AccountContext): void {
  const { syncStatesById } = store.getState();
  cache.evictTombstones((record) =>
    syncStatesById.has('parentId' in record ? record.parentId : record.id),
  );
}

/** The records that unsent mutations change or add photos to, and that the phone does not have. */
function listMissingRecords({ cache, queue, store }: AccountContext): RecordKey[] {
  return store
    .getState()
    .unsyncedItems.filter(({ operation }) => operation !== 'upload')
    .map((item) => item.parent ?? item)
    .filter(
      ({ resource, id }) => !findPendingCreation(queue, id) && !cache.getRecord(resource, id),
    );
}

async function fetchTombstones<Name extends ResourceName>(
  { api }: AccountContext,
  resource: Name,
  filter: IdFilter<Name>,
): Promise<AnyRecord[]> {
  const records = await fetchRecordsByIds(api, resource, filter, INCLUDE_DELETED);
  return records.filter(({ deletedAt }) => deletedAt);
}

async function saveTombstones(
  context: AccountContext,
  resource: ResourceName,
  tombstones: AnyRecord[],
): Promise<void> {
  if (tombstones.length === 0) return;
  for (const tombstone of tombstones) context.cache.putRecord(resource, tombstone);
  refreshRecords(
    context,
    tombstones.map(({ id }) => ({ resource, id })),
  );
  await context.cache.flush();
}

/** A pull of the whole cache has no tombstones, so those that unsent work needs are fetched by id. */
export async function fetchMissingTombstones(context: AccountContext): Promise<void> {
  const keys = listMissingRecords(context);
  for (const resource of new Set(keys.map((key) => key.resource))) {
    const missingIds = keys.filter((key) => key.resource === resource).map(({ id }) => id);
    const records = await fetchTombstones(context, resource, { field: 'id', ids: missingIds });
    const ids = records.map(({ id }) => id);
    const photos = await fetchTombstones(context, 'photo-records', { field: 'parentId', ids });
    // Photos are saved first, because nothing is fetched again once their record is on disk.
    await saveTombstones(context, 'photo-records', photos);
    await saveTombstones(context, resource, records);
  }
}
