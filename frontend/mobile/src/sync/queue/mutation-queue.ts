import type { ErrorBody } from '@siltline/domain/errors';
import type { AnyRecord } from '@siltline/domain/schemas';
import type { AccountStorage } from '../storage/account-storage';
import { ignoreFullStorage } from '../storage/device-storage';
import { MUTATION_PREFIX } from '../storage/keys';
import type { QueuedMutation } from './queued-mutation';

/**
 * A mutation is pending until the server acknowledges it. It stays on disk until the following
 * pull is saved, so after a kill it is replayed, which changes nothing on the server.
 */
export interface MutationQueue {
  /** Pending and acknowledged mutations, in order. */
  listMutations(): readonly QueuedMutation[];
  /** The mutations that change the record, directly or by a side effect. */
  listAffectingMutations(recordId: string): readonly QueuedMutation[];
  /** Without `recordId`, the pending mutations of every record. */
  listPendingMutations(recordId?: string): QueuedMutation[];
  getNextSequence(): number;
  /** The sequence that puts a mutation ahead of all others. */
  getFrontSequence(): number;
  /** Adds `mutation`, or replaces the one with its `sequence`, once it is on disk. */
  saveMutation(mutation: QueuedMutation): Promise<void>;
  removeMutation(mutation: QueuedMutation): Promise<void>;
  /** Also works on a full disk. Does nothing when `mutation` has been removed. */
  rejectMutation(mutation: QueuedMutation, rejection: ErrorBody): Promise<void>;
  /** A sealed mutation may have reached the server, so its content can no longer change. */
  sealMutation(mutation: QueuedMutation): void;
  isSealed(mutation: QueuedMutation): boolean;
  acknowledgeMutation(mutation: QueuedMutation, serverRecord: AnyRecord): void;
  getAcknowledgedRecord(mutation: QueuedMutation): AnyRecord | undefined;
  resetAcknowledgments(): void;
}

const NO_MUTATIONS: readonly QueuedMutation[] = [];

function getKey(mutation: QueuedMutation): string {
  return MUTATION_PREFIX + mutation.sequence;
}

async function readMutations(storage: AccountStorage): Promise<QueuedMutation[]> {
  const mutations = [...(await storage.readValues<QueuedMutation>(MUTATION_PREFIX)).values()];
  const replacedIds = new Set(mutations.flatMap((mutation) => mutation.replacedMutationIds));
  for (const mutation of mutations) {
    if (replacedIds.has(mutation.mutationId)) await storage.removeValue(getKey(mutation));
  }
  return mutations
    .filter((mutation) => !replacedIds.has(mutation.mutationId))
    .sort((first, second) => first.sequence - second.sequence);
}

function indexByAffectedId(mutations: QueuedMutation[]): Map<string, QueuedMutation[]> {
  const index = new Map<string, QueuedMutation[]>();
  for (const mutation of mutations) {
    for (const { id } of [mutation, ...mutation.sideEffects]) {
      if (!index.has(id)) index.set(id, []);
      index.get(id)?.push(mutation);
    }
  }
  return index;
}

export async function loadMutationQueue(storage: AccountStorage): Promise<MutationQueue> {
  let mutations = await readMutations(storage);
  let mutationsByAffectedId = indexByAffectedId(mutations);
  // Sending writes nothing, so that a full disk cannot stop it. Any stored mutation may
  // therefore have been sent.
  const sealedIds = new Set(mutations.map((mutation) => mutation.mutationId));
  const acknowledgedRecords = new Map<string, AnyRecord>();

  function replaceSequence(sequence: number, replacements: QueuedMutation[]): void {
    mutations = [
      ...mutations.filter((mutation) => mutation.sequence < sequence),
      ...replacements,
      ...mutations.filter((mutation) => mutation.sequence > sequence),
    ];
    mutationsByAffectedId = indexByAffectedId(mutations);
  }

  function listAffectingMutations(recordId: string): readonly QueuedMutation[] {
    return mutationsByAffectedId.get(recordId) ?? NO_MUTATIONS;
  }

  return {
    listMutations: () => mutations,
    listAffectingMutations,
    listPendingMutations(recordId) {
      const candidates =
        recordId === undefined
          ? mutations
          : listAffectingMutations(recordId).filter(({ id }) => id === recordId);
      return candidates.filter(({ mutationId }) => !acknowledgedRecords.has(mutationId));
    },
    getNextSequence: () => (mutations.at(-1)?.sequence ?? 0) + 1,
    getFrontSequence: () => (mutations[0]?.sequence ?? 1) - 1,

    async saveMutation(mutation) {
      await storage.writeValue(getKey(mutation), mutation);
      replaceSequence(mutation.sequence, [mutation]);
    },
    async removeMutation(mutation) {
      await storage.removeValue(getKey(mutation));
      replaceSequence(mutation.sequence, []);
      sealedIds.delete(mutation.mutationId);
      acknowledgedRecords.delete(mutation.mutationId);
    },
    async rejectMutation(mutation, rejection) {
      if (!mutations.includes(mutation)) return;
      const rejectedMutation = { ...mutation, rejection };
      await storage.writeValue(getKey(mutation), rejectedMutation).catch(ignoreFullStorage);
      replaceSequence(mutation.sequence, [rejectedMutation]);
    },

    sealMutation: ({ mutationId }) => void sealedIds.add(mutationId),
    isSealed: ({ mutationId }) => sealedIds.has(mutationId),
    acknowledgeMutation: ({ mutationId }, record) =>
      void acknowledgedRecords.set(mutationId, record),
    getAcknowledgedRecord: ({ mutationId }) => acknowledgedRecords.get(mutationId),
    resetAcknowledgments: () => acknowledgedRecords.clear(),
  };
}
