import type { AccountContext } from '../account-context';
import { refreshRecords } from '../local-records';
import { listAffectedRecords } from '../queue/queued-mutation';
import type { JournalEntry } from '../storage/journal';
import { applyChangePage, readChangePages } from './change-pages';
import { evictHistory } from './history';

/** A first sync that is interrupted resumes from its last flush. */
const PAGES_PER_FLUSH = 3;

/** A pull leaves out history, so the records in the responses to mutations are cached too. */
function cacheAcknowledgedRecords({ queue, cache }: AccountContext): JournalEntry[] {
  return queue.listMutations().flatMap((mutation) => {
    const record = queue.getAcknowledgedRecord(mutation);
    if (!record) return [];
    cache.putRecord(mutation.resource, record);
    return { mutation, serverTimestamp: record.updatedAt };
  });
}

/**
 * Brings the cache up to date, and then moves the acknowledged mutations to the journal.
 *
 * @throws DomainError `cursor_expired` when the server was restored from a backup.
 */
export async function pullChanges(context: AccountContext): Promise<void> {
  const { api, cache, queue, journal, dependencies, runExclusive } = context;
  let pageCount = 0;
  let hasInspections = false;
  await readChangePages(api, cache.getCheckpoint().cursor, async (page) => {
    refreshRecords(context, applyChangePage(cache, page));
    hasInspections ||= Boolean(
      page.changes.inspections?.some(({ status }) => status === 'submitted'),
    );
    pageCount += 1;
    if (page.hasMore && pageCount % PAGES_PER_FLUSH === 0) await cache.flush();
  });

  const journalEntries = cacheAcknowledgedRecords(context);
  if (hasInspections) evictHistory(context);
  cache.updateCheckpoint({ lastSyncedAt: dependencies.clock.getNow().toISOString() });
  await cache.flush();
  await journal.appendEntries(journalEntries);

  const mutations = journalEntries.map((entry) => entry.mutation);
  for (const mutation of mutations) await runExclusive(() => queue.removeMutation(mutation));
  refreshRecords(context, listAffectedRecords(mutations));
}
