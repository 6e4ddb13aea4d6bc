import type { ChangesResponse } from '@siltline/domain/api';
import type { ErrorBody } from '@siltline/domain/errors';
import { RESOURCE_NAMES } from '@siltline/domain/resources';
import type { PhotoRecord } from '@siltline/domain/schemas';
import type { AccountContext } from '../account-context';
import { refreshRecords } from '../local-records';
import { listAffectedRecords } from '../queue/queued-mutation';
import type { QueuedMutation } from '../queue/queued-mutation';
import { applyChangePage, readChangePages } from './change-pages';
import { fetchRecordsByIds } from './history';
import { findLostMutations } from './lost-work';

const LOST_IN_RESTORE_ERROR: ErrorBody = {
  code: 'lost_in_restore',
  message:
    'The server was restored from a backup that does not have this. Send it again, or discard it.',
};

/** Inserts from the last to the first, so that a run that is interrupted and repeated keeps the order. */
async function prependLostMutations(
  { queue }: AccountContext,
  mutations: QueuedMutation[],
): Promise<void> {
  const queuedIds = new Set(queue.listMutations().map(({ mutationId }) => mutationId));
  for (const mutation of [...mutations].reverse()) {
    if (queuedIds.has(mutation.mutationId)) continue;
    const sequence = (queue.listMutations()[0]?.sequence ?? 1) - 1;
    queue.sealMutation(mutation);
    await queue.saveMutation({ ...mutation, sequence, rejection: LOST_IN_RESTORE_ERROR });
  }
}

async function findLostPhotoIds({ api, uploads }: AccountContext): Promise<string[]> {
  const ids = uploads
    .listUploads()
    .filter((upload) => upload.uploadedAt)
    .map((upload) => upload.photoId);
  const photos = (await fetchRecordsByIds(api, 'photo-records', {
    field: 'id',
    ids,
  })) as PhotoRecord[];
  const storedIds = new Set(photos.filter((photo) => photo.url).map((photo) => photo.id));
  return ids.filter((id) => !storedIds.has(id));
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

/**
 * Pulls everything from a server that was restored from a backup, and queues the work that it lost.
 * The expired cursor stays on disk until the end, so an interrupted recovery starts again.
 */
export async function recoverFromRestore(context: AccountContext): Promise<void> {
  const { api, cache, queue, uploads, runExclusive } = context;
  // The restore may have come between an acknowledgment and this pull.
  queue.resetAcknowledgments();

  const pages: ChangesResponse[] = [];
  await readChangePages(api, null, (page) => void pages.push(page));
  const lostMutations = await findLostMutations(context);
  const lostPhotoIds = await findLostPhotoIds(context);

  await runExclusive(async () => {
    await prependLostMutations(context, lostMutations);
    for (const id of lostPhotoIds)
      await uploads.updateUpload(id, { uploadedAt: null, failureCount: 0 });
    replaceCache(context, pages);
  });
  await cache.flush();
}
