import type { ApiClient } from '@siltline/api-client';
import { MAX_SENT_WORK_ID_COUNT } from '@siltline/domain/api';
import type { SentWork } from '@siltline/domain/api';
import type { ErrorBody } from '@siltline/domain/errors';
import type { Operation } from '@siltline/domain/resources';
import type { AccountContext } from '../account-context';
import { refreshRecords } from '../local-records';
import type { MutationQueue } from '../queue/mutation-queue';
import { listAffectedRecords } from '../queue/queued-mutation';
import type { QueuedMutation } from '../queue/queued-mutation';

const LOST_IN_RESTORE_ERROR: ErrorBody = {
  code: 'lost_in_restore',
  message:
    'The server was restored from a backup that does not have this. Send it again, or discard it.',
};

/** The mutation ids and photo ids of `work` that the server does not have. */
async function fetchMissingIds(api: ApiClient, work: SentWork): Promise<Set<string>> {
  const idCount = Math.max(work.mutationIds.length, work.photoIds.length);
  const missingIds: string[] = [];
  for (let index = 0; index < idCount; index += MAX_SENT_WORK_ID_COUNT) {
    const { mutationIds, photoIds } = await api.findMissingWork({
      mutationIds: work.mutationIds.slice(index, index + MAX_SENT_WORK_ID_COUNT),
      photoIds: work.photoIds.slice(index, index + MAX_SENT_WORK_ID_COUNT),
    });
    missingIds.push(...mutationIds, ...photoIds);
  }
  return new Set(missingIds);
}

/**
 * Nobody misses a record that was added and deleted, nor its photos. A deleted photo of another
 * record stays, because an earlier answer can list it.
 */
function omitDeletedRecords(mutations: QueuedMutation[]): QueuedMutation[] {
  const listIds = (operation: Operation): string[] =>
    mutations
      .filter((mutation) => mutation.operation === operation)
      .filter(({ resource }) => resource !== 'photo-records')
      .map(({ id }) => id);
  const createdIds = new Set(listIds('create'));
  const omittedIds = new Set<unknown>(listIds('delete').filter((id) => createdIds.has(id)));
  for (const { id, changes } of mutations) if (omittedIds.has(changes.parentId)) omittedIds.add(id);
  return mutations.filter(({ id }) => !omittedIds.has(id));
}

/** Inserts from the last to the first, so that a run that is interrupted and repeated keeps the order. */
async function prependMutations(queue: MutationQueue, mutations: QueuedMutation[]): Promise<void> {
  const queuedIds = new Set(
    queue.listMutations().flatMap((queued) => [queued.mutationId, ...queued.replacedMutationIds]),
  );
  for (const mutation of [...mutations].reverse()) {
    if (queuedIds.has(mutation.mutationId)) continue;
    const sequence = queue.getFrontSequence();
    queue.sealMutation(mutation);
    await queue.saveMutation({ ...mutation, sequence, rejection: LOST_IN_RESTORE_ERROR });
  }
}

/**
 * Puts the journal's mutations that the server no longer has under "Needs attention", and queues
 * the files that it no longer has.
 */
export async function requeueLostWork(context: AccountContext): Promise<void> {
  const { api, queue, uploads, journal, runExclusive } = context;
  const sentMutations = await journal.readMutations();
  const photoIds = uploads
    .listUploads()
    .filter((upload) => upload.uploadedAt)
    .map((upload) => upload.photoId);
  const mutationIds = sentMutations.map((mutation) => mutation.mutationId);
  const missingIds = await fetchMissingIds(api, { mutationIds, photoIds });
  const lostMutations = sentMutations.filter(({ mutationId }) => missingIds.has(mutationId));

  await runExclusive(async () => {
    // These are not in the journal yet. Sending them again settles whether the server has them.
    queue.resetAcknowledgments();
    // Files come first, because a full disk deletes those that count as uploaded.
    for (const id of photoIds.filter((photoId) => missingIds.has(photoId)))
      await uploads.updateUpload(id, { uploadedAt: null, failureCount: 0 });
    await prependMutations(queue, omitDeletedRecords(lostMutations));
    // Otherwise the next restore would offer again what the user has since edited or discarded.
    await journal.removeMutations(missingIds);
    refreshRecords(context, listAffectedRecords(queue.listMutations()));
  });
}
