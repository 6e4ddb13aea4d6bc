import type { Timestamp } from '@siltline/domain/dates';
import { getChangedValues, mergeChanges } from '@siltline/domain/mutations';
import { RESOURCE_NAMES } from '@siltline/domain/resources';
import type { AnyRecord } from '@siltline/domain/schemas';
import type { AccountContext } from '../account-context';
import type { QueuedMutation } from '../queue/queued-mutation';
import type { JournalEntry } from '../storage/journal';
import { fetchRecordsByIds } from './history';

/** With `updatedSince`, a list includes deleted records. */
const INCLUDE_DELETED = { updatedSince: new Date(0).toISOString() };

async function fetchServerRecords(
  { api }: AccountContext,
  mutations: QueuedMutation[],
): Promise<Map<string, AnyRecord>> {
  const recordsById = new Map<string, AnyRecord>();
  for (const resource of RESOURCE_NAMES) {
    const ids = new Set(
      mutations.filter((mutation) => mutation.resource === resource).map(({ id }) => id),
    );
    const selection = { field: 'id', ids: [...ids], filters: INCLUDE_DELETED };
    for (const record of await fetchRecordsByIds(api, resource, selection))
      recordsById.set(record.id, record);
  }
  return recordsById;
}

function findLastCachedTime({ cache }: AccountContext): Timestamp {
  return RESOURCE_NAMES.flatMap((resource) => cache.listStoredRecords(resource)).reduce(
    (latest, { updatedAt }) => (updatedAt > latest ? updatedAt : latest),
    '',
  );
}

function isMissingFrom(
  record: AnyRecord,
  { mutation, serverTimestamp }: JournalEntry,
  lastCachedTime: Timestamp,
): boolean {
  if (record.deletedAt || mutation.operation === 'create') return false;
  if (mutation.operation === 'delete' || record.updatedAt < serverTimestamp) return true;
  if (record.updatedAt <= lastCachedTime) return false;
  // The record may have been written after the restore, so only its values can tell. A wrong guess
  // is harmless, because the server ignores a `mutationId` that it knows.
  const { changes } = getChangedValues(record, mergeChanges(record, mutation).values);
  return Object.keys(changes).length > 0;
}

/** The journal's mutations that a restored server no longer has, in their original order. */
export async function findLostMutations(context: AccountContext): Promise<QueuedMutation[]> {
  const entries = await context.journal.readEntries();
  const mutations = entries.map((entry) => entry.mutation);
  const serverRecords = await fetchServerRecords(context, mutations);
  const lastCachedTime = findLastCachedTime(context);
  const deletedIds = new Set<unknown>(
    mutations.filter(({ operation }) => operation === 'delete').map(({ id }) => id),
  );

  const affectedIds = new Set<string>();
  const lostMutations: QueuedMutation[] = [];
  for (const entry of entries) {
    const { id, changes } = entry.mutation;
    const record = serverRecords.get(id);
    // A record that was added and deleted is not missed. A deleted photo is, if its parent lives,
    // because an earlier answer can list it.
    const isLost = record
      ? isMissingFrom(record, entry, lastCachedTime)
      : !deletedIds.has(changes.parentId ?? id);
    if (!isLost && !affectedIds.has(id)) continue;
    affectedIds.add(id);
    lostMutations.push(entry.mutation);
  }
  return lostMutations;
}
