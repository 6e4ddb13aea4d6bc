import type { ChangesResponse } from '@siltline/domain/api';
import type { AccountContext } from '../account-context';
import { refreshRecords } from '../local-records';
import { listAffectedRecords } from '../queue/queued-mutation';
import { applyChangePage, readChangePages } from './change-pages';
import { evictHistory, isOwnDraft } from './history';
import { requeueLostWork } from './lost-work';
import { evictTombstones, fetchMissingTombstones } from './tombstones';

function mayAddHistory({ store }: AccountContext, { changes }: ChangesResponse): boolean {
  const { user } = store.getState();
  return Boolean(changes.inspections?.some((inspection) => !isOwnDraft(inspection, user)));
}

async function moveAcknowledgedToJournal(context: AccountContext): Promise<void> {
  const { cache, queue, journal, runExclusive } = context;
  const mutations = queue.listMutations().filter(queue.getAcknowledgedRecord);
  let serverTime = '';
  for (const mutation of mutations) {
    const record = queue.getAcknowledgedRecord(mutation)!;
    // A pull leaves out history, which the user may still have open.
    cache.putTransientRecord(mutation.resource, record);
    if (record.updatedAt > serverTime) serverTime = record.updatedAt;
  }
  if (mutations.length > 0) await journal.appendMutations(mutations, serverTime.slice(0, 10));
  for (const mutation of mutations) await runExclusive(() => queue.removeMutation(mutation));
  refreshRecords(context, listAffectedRecords(mutations));
}

/**
 * Pulls one page, for its cursor. Without a cursor the phone would learn neither of a restore nor
 * of the deletion of a record that it has sent.
 */
export async function pullFirstPage(context: AccountContext): Promise<void> {
  const page = await context.api.getChanges(null);
  await requeueLostWork(context);
  refreshRecords(context, applyChangePage(context.cache, page));
}

/**
 * Brings the cache up to date, and then moves the acknowledged mutations to the journal.
 *
 * @throws DomainError `cursor_expired` when the server was restored from a backup.
 */
export async function pullChanges(context: AccountContext): Promise<void> {
  const { api, cache, dependencies } = context;
  let hasHistory = false;
  await readChangePages(api, cache.getCheckpoint().cursor, async (page) => {
    // An interrupted pull resumes from this flush. Awaiting the disk also lets the request for the
    // next page leave before this page occupies the thread.
    if (page.hasMore) await cache.flush();
    refreshRecords(context, applyChangePage(cache, page));
    hasHistory ||= mayAddHistory(context, page);
  });

  evictTombstones(context);
  if (hasHistory) evictHistory(context);
  cache.updateCheckpoint({ lastSyncedAt: dependencies.clock.getNow().toISOString() });
  await cache.flush();
  await fetchMissingTombstones(context);
  await moveAcknowledgedToJournal(context);
}
