/** Retry and discard for "Needs attention". The caller holds the account's mutex. */
import type { AccountContext } from '../account-context';
import { refreshRecords } from '../local-records';
import type { MutationQueue } from './mutation-queue';
import { listAffectedRecords, listMentionedIds } from './queued-mutation';
import type { QueuedMutation } from './queued-mutation';

/** The record's first rejected mutation, and those that wait behind it. */
export function listRejectedMutations(queue: MutationQueue, recordId: string): QueuedMutation[] {
  const mutations = queue.listPendingMutations(recordId);
  const rejectedIndex = mutations.findIndex((mutation) => mutation.rejection);
  return rejectedIndex === -1 ? [] : mutations.slice(rejectedIndex);
}

/** Queues the record's rejected mutations again, with those of the records that refer to it. */
export async function retryMutations(context: AccountContext, recordId: string): Promise<void> {
  const { queue } = context;
  const rejectedMutations = queue.listPendingMutations().filter((mutation) => mutation.rejection);
  const recordIds = new Set([recordId]);
  for (const mutation of rejectedMutations) {
    if (listMentionedIds(mutation).some((id) => recordIds.has(id))) recordIds.add(mutation.id);
  }
  for (const mutation of rejectedMutations) {
    if (recordIds.has(mutation.id)) await queue.saveMutation({ ...mutation, rejection: null });
  }
  refreshRecords(
    context,
    listAffectedRecords([...recordIds].flatMap((id) => queue.listPendingMutations(id))),
  );
}

/**
 * Drops the record's rejected changes. A record that the server never had takes its unsent photos
 * with it. Other records that refer to it are kept, and the server decides on them.
 */
export async function discardMutations(context: AccountContext, recordId: string): Promise<void> {
  const { queue, uploads, repository } = context;
  const rejectedMutations = listRejectedMutations(queue, recordId);
  if (rejectedMutations.length === 0) return;
  const photos =
    rejectedMutations[0]?.operation === 'create'
      ? repository.findRecords('photo-records', 'parentId', recordId)
      : [];
  const mutations = [
    ...rejectedMutations,
    ...photos.flatMap(({ id }) => queue.listPendingMutations(id)),
  ];

  // The rejected mutation is removed last, so after a kill it still blocks whatever remains.
  for (const mutation of [...mutations].reverse()) {
    await queue.removeMutation(mutation);
    if (mutation.operation === 'create') await uploads.removeUpload(mutation.id);
  }
  refreshRecords(context, listAffectedRecords(mutations));
}
