import { ConnectionError } from '@siltline/api-client';
import { toStoredRecord } from '@siltline/domain/resources';
import type { AccountContext } from '../account-context';
import { refreshRecords } from '../local-records';
import { isSendable } from '../queue/ordering';
import { listAffectedRecords } from '../queue/queued-mutation';
import type { QueuedMutation } from '../queue/queued-mutation';
import { isRefusal } from './refusal';

/** Bounds how many mutations are replayed when the app is killed before the next pull. */
const MAX_ACKNOWLEDGED_COUNT = 100;
/** After this many 5xx responses a mutation stays queued, but unrelated ones go ahead of it. */
const MAX_SERVER_ERROR_COUNT = 8;

export interface Pusher {
  /** Sends the mutations that were queued before the call. `hasMore` asks for a pull and another call. */
  pushMutations(): Promise<{ hasMore: boolean }>;
}

async function sendMutation(context: AccountContext, mutation: QueuedMutation): Promise<void> {
  const { api, queue, cache, store, runExclusive } = context;
  // With the cursor, a restored server refuses a mutation that may build on work it has lost.
  const { cursor } = cache.getCheckpoint();
  try {
    const { record, conflictNotes } = await api.sendMutation({ ...mutation, cursor });
    queue.acknowledgeMutation(mutation, toStoredRecord(mutation.resource, record));
    if (mutation.changesStatus || conflictNotes.length > 0) {
      store.setState(({ activityRevision }) => ({ activityRevision: activityRevision + 1 }));
    }
  } catch (error) {
    if (!isRefusal(error)) throw error;
    await runExclusive(() => queue.rejectMutation(mutation, error.body));
  }
  refreshRecords(context, listAffectedRecords(queue.listAffectingMutations(mutation.id)));
}

export function createPusher(context: AccountContext): Pusher {
  const { api, queue, runExclusive } = context;
  const serverErrorCounts = new WeakMap<QueuedMutation, number>();

  function countAcknowledged(): number {
    return queue.listMutations().length - queue.listPendingMutations().length;
  }

  function takeNextMutation(sequences: Set<number>): QueuedMutation | undefined {
    const mutation = queue
      .listMutations()
      .find((candidate) => sequences.has(candidate.sequence) && isSendable(queue, candidate));
    if (!mutation) return undefined;
    sequences.delete(mutation.sequence);
    queue.sealMutation(mutation);
    return mutation;
  }

  /** Rethrows `error`, unless a healthy server keeps failing on this one mutation. */
  async function handleFailure(mutation: QueuedMutation, error: unknown): Promise<void> {
    if (!(error instanceof ConnectionError) || error.reason !== 'server_error') throw error;
    await api.checkHealth();
    const errorCount = (serverErrorCounts.get(mutation) ?? 0) + 1;
    serverErrorCounts.set(mutation, errorCount);
    if (errorCount < MAX_SERVER_ERROR_COUNT) throw error;
  }

  return {
    async pushMutations() {
      const sequences = new Set(queue.listPendingMutations().map(({ sequence }) => sequence));
      while (countAcknowledged() < MAX_ACKNOWLEDGED_COUNT) {
        const mutation = await runExclusive(() => takeNextMutation(sequences));
        if (!mutation) return { hasMore: false };
        await sendMutation(context, mutation).catch((error: unknown) =>
          handleFailure(mutation, error),
        );
      }
      return { hasMore: true };
    },
  };
}
