import { hasErrorCode } from '@siltline/api-client';
import type { ChangesResponse } from '@siltline/domain/api';
import { RESOURCE_NAMES } from '@siltline/domain/resources';
import type { AccountContext } from '../account-context';
import { refreshRecords } from '../local-records';
import { listAffectedRecords } from '../queue/queued-mutation';
import { applyChangePage, readChangePages } from './change-pages';
import { requeueLostWork } from './lost-work';

export interface Recovery {
  /**
   * Pulls everything from a server that was restored from a backup, and queues the work that it
   * lost. The old records and their cursor stay until the end, so the phone is usable meanwhile.
   */
  recoverFromRestore(): Promise<void>;
}

function replaceCache(context: AccountContext, pages: ChangesResponse[]): void {
  const { cache, repository, queue } = context;
  const { lastSyncedAt } = cache.getCheckpoint();
  const previousKeys = RESOURCE_NAMES.flatMap((resource) =>
    repository.listRecords(resource).map(({ id }) => ({ resource, id })),
  );
  cache.clear();
  cache.updateCheckpoint({ lastSyncedAt });
  const pulledKeys = pages.flatMap((page) => applyChangePage(cache, page));
  refreshRecords(context, [
    ...previousKeys,
    ...pulledKeys,
    ...listAffectedRecords(queue.listMutations()),
  ]);
}

export function createRecovery(context: AccountContext): Recovery {
  /** Kept between attempts, so that a weak connection need not deliver every page in one run. */
  let pages: ChangesResponse[] = [];

  async function downloadRemainingPages(): Promise<void> {
    try {
      const cursor = pages.at(-1)?.cursor ?? null;
      await readChangePages(context.api, cursor, (page) => void pages.push(page));
    } catch (error) {
      if (hasErrorCode(error, 'cursor_expired')) pages = [];
      throw error;
    }
  }

  return {
    async recoverFromRestore() {
      await downloadRemainingPages();
      await requeueLostWork(context);
      await context.runExclusive(() => replaceCache(context, pages));
      pages = [];
      await context.cache.flush();
    },
  };
}
