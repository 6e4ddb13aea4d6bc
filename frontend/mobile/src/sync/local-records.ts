/** Maintains what screens read: the cached server records with the queue applied on top. */
import { getLocalDate } from '@siltline/domain/dates';
import { mergeChanges } from '@siltline/domain/mutations';
import { getFieldValue } from '@siltline/domain/schemas';
import type { AnyRecord, Inspection, ResourceName } from '@siltline/domain/schemas';
import { dequal } from 'dequal';
import type { AccountContext } from './account-context';
import { findRejection, listAffectedRecords } from './queue/queued-mutation';
import type { QueuedMutation, RecordKey } from './queue/queued-mutation';
import { summarizeUnsyncedWork } from './unsynced-work';

function applyQueuedMutation(record: AnyRecord | null, mutation: QueuedMutation): AnyRecord | null {
  const { operation, changes, ruleValues } = mutation;
  if (operation === 'create')
    return record ?? ({ ...changes, ...ruleValues } as unknown as AnyRecord);
  return record && { ...record, ...mergeChanges(record, mutation).values, ...ruleValues };
}

function getServerRecord(
  { cache, queue }: AccountContext,
  { resource, id }: RecordKey,
): AnyRecord | null {
  let record = cache.getRecord(resource, id);
  for (const mutation of queue.listAffectingMutations(id)) {
    const acknowledged = queue.getAcknowledgedRecord(mutation);
    if (acknowledged?.id === id && acknowledged.updatedAt > (record?.updatedAt ?? ''))
      record = acknowledged;
  }
  return record;
}

/** A submitted inspection is read-only, so one that the server refused is shown as a draft. */
function revertSubmission(inspection: Inspection, serverInspection: Inspection | null): Inspection {
  if (serverInspection?.status === 'submitted') return serverInspection;
  return { ...inspection, status: 'draft', submittedAt: null, submittedBy: null };
}

/** A rejected change stays visible, so that its form can correct it. Its consequences do not. */
function buildLocalRecord(context: AccountContext, key: RecordKey): AnyRecord | null {
  const { queue, cache } = context;
  const mutations = queue.listAffectingMutations(key.id);
  if (mutations.length === 0) return cache.getRecord(key.resource, key.id);

  const isRejected = (id: string): boolean =>
    findRejection(queue.listPendingMutations(id)) !== null;
  const serverRecord = getServerRecord(context, key);
  let record = serverRecord;
  for (const mutation of mutations) {
    if (mutation.id === key.id) {
      if (queue.getAcknowledgedRecord(mutation)) continue;
      if (mutation.operation === 'delete' && isRejected(key.id)) continue;
      record = applyQueuedMutation(record, mutation);
    } else if (!isRejected(mutation.id)) {
      for (const { id, values } of mutation.sideEffects) {
        if (record && id === key.id) record = { ...record, ...values };
      }
    }
  }
  return record && key.resource === 'inspections' && isRejected(key.id)
    ? revertSubmission(record as Inspection, serverRecord as Inspection | null)
    : record;
}

function reuseEqualValue(previous: unknown, next: unknown): unknown {
  if (dequal(previous, next)) return previous;
  if (!Array.isArray(previous) || !Array.isArray(next)) return next;
  return next.map((entry, index) => (dequal(previous[index], entry) ? previous[index] : entry));
}

/** Keeps the identity of unchanged fields and list entries, so memoized components skip them. */
function reuseEqualFields(previous: AnyRecord, next: AnyRecord): AnyRecord {
  const entries = Object.entries(next).map(([field, value]) => [
    field,
    reuseEqualValue(getFieldValue(previous, field), value),
  ]);
  return Object.fromEntries(entries);
}

export function publishState(context: AccountContext): void {
  const { store, repository, cache, dependencies } = context;
  const state = store.getState();
  const settings = repository.getRecord('settings', state.settings.id) ?? state.settings;
  const { lastSyncedAt } = cache.getCheckpoint();
  const { unsyncedItems, ...workSummary } = summarizeUnsyncedWork(context);
  store.setState({
    unsyncedItems: dequal(state.unsyncedItems, unsyncedItems) ? state.unsyncedItems : unsyncedItems,
    user: repository.getRecord('users', state.user.id) ?? state.user,
    settings,
    today: getLocalDate(dependencies.clock.getNow().toISOString(), settings.timeZone),
    isOnline: dependencies.connectivity.isOnline(),
    lastSyncedAt,
    hasCompletedFirstSync: lastSyncedAt !== null,
    ...workSummary,
  });
}

function rebuildRecords(context: AccountContext, keys: RecordKey[]): void {
  const { repository } = context;
  for (const key of keys) {
    const previous = repository.getRecord(key.resource, key.id);
    const record = buildLocalRecord(context, key);
    if (!record) repository.removeRecord(key.resource, key.id);
    else if (!previous) repository.putRecord(key.resource, record);
    else if (!dequal(previous, record))
      repository.putRecord(key.resource, reuseEqualFields(previous, record));
  }
}

/** Fills the repository on the first access to `resource`. That may be a render, so it notifies no one. */
export function loadLocalRecords(context: AccountContext, resource: ResourceName): void {
  const { cache, queue, repository } = context;
  for (const record of cache.listStoredRecords(resource)) repository.putRecord(resource, record);
  const keys = listAffectedRecords(queue.listMutations());
  rebuildRecords(
    context,
    keys.filter((key) => key.resource === resource),
  );
}

/** Recomputes the records after a change to the cache or the queue, and notifies screens. */
export function refreshRecords(context: AccountContext, keys: RecordKey[]): void {
  rebuildRecords(context, keys);
  publishState(context);
}
