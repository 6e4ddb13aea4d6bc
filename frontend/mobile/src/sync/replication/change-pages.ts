import type { ApiClient } from '@siltline/api-client';
import type { ChangesResponse } from '@siltline/domain/api';
import { RESOURCE_NAMES } from '@siltline/domain/resources';
import type { RecordKey } from '../queue/queued-mutation';
import type { RecordCache } from '../storage/record-cache';

/** Requests each page while `handlePage` still works on the one before. */
export async function readChangePages(
  api: ApiClient,
  cursor: string | null,
  handlePage: (page: ChangesResponse) => Promise<void> | void,
): Promise<void> {
  let request: Promise<ChangesResponse> | null = api.getChanges(cursor);
  while (request) {
    const page: ChangesResponse = await request;
    request = page.hasMore ? api.getChanges(page.cursor) : null;
    // The request may fail before the next iteration awaits it.
    request?.catch(() => undefined);
    await handlePage(page);
  }
}

/** Puts the page into the cache, in memory only. Returns the keys of its records. */
export function applyChangePage(
  cache: RecordCache,
  { changes, cursor }: ChangesResponse,
): RecordKey[] {
  const keys: RecordKey[] = [];
  for (const resource of RESOURCE_NAMES) {
    for (const record of changes[resource] ?? []) {
      cache.putRecord(resource, record);
      keys.push({ resource, id: record.id });
    }
  }
  cache.updateCheckpoint({ cursor });
  return keys;
}
