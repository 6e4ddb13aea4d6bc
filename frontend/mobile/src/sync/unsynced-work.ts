import type { Timestamp } from '@siltline/domain/dates';
import type { ErrorBody } from '@siltline/domain/errors';
import { mergeChanges } from '@siltline/domain/mutations';
import type { FieldValues } from '@siltline/domain/mutations';
import type { Operation } from '@siltline/domain/resources';
import { PHOTO_PARENT_RESOURCES } from '@siltline/domain/schemas';
import type { PhotoRecord } from '@siltline/domain/schemas';
import type { AccountContext } from './account-context';
import type { RecordKey } from './queue/queued-mutation';

export type SyncState = 'local' | 'synced' | 'needs_attention';

/** A record with changes, or a file, that the server does not have yet. */
export interface UnsyncedItem extends RecordKey {
  name: string;
  operation: Operation | 'upload';
  savedAt: Timestamp;
  /** The last unsent value of each field. */
  changes: FieldValues;
  /** The record that a photo belongs to. */
  parent: RecordKey | null;
  /** Set when the item needs attention. */
  error: ErrorBody | null;
}

export interface UnsyncedWork {
  unsyncedItems: UnsyncedItem[];
  /** A record that is absent is synced. */
  syncStatesById: ReadonlyMap<string, SyncState>;
  pendingCount: number;
  attentionCount: number;
}

type Sources = Pick<AccountContext, 'queue' | 'uploads' | 'repository'>;

export function getParentKey(photo: Pick<PhotoRecord, 'parentType' | 'parentId'>): RecordKey {
  return { resource: PHOTO_PARENT_RESOURCES[photo.parentType], id: photo.parentId };
}

function listUnsyncedItems({ queue, uploads, repository }: Sources): UnsyncedItem[] {
  const itemsById = new Map<string, UnsyncedItem>();
  for (const mutation of queue.listPendingMutations()) {
    const { resource, id, operation, changes } = mutation;
    const earlierItem = itemsById.get(id);
    const photo = repository.getRecord('photo-records', id);
    itemsById.set(id, {
      resource,
      id,
      name: mutation.name,
      operation: earlierItem && operation === 'update' ? earlierItem.operation : operation,
      savedAt: mutation.clientTimestamp,
      changes: earlierItem
        ? { ...earlierItem.changes, ...mergeChanges(earlierItem.changes, mutation).values }
        : changes,
      parent: photo && getParentKey(photo),
      error: earlierItem?.error ?? mutation.rejection,
    });
  }
  for (const { photoId: id, name, savedAt, parent, error, uploadedAt } of uploads.listUploads()) {
    if (uploadedAt || itemsById.has(id) || repository.getRecord('photo-records', id)?.deletedAt)
      continue;
    itemsById.set(id, {
      resource: 'photo-records',
      id,
      name,
      operation: 'upload',
      savedAt,
      changes: {},
      parent,
      error,
    });
  }
  return [...itemsById.values()];
}

/** A record takes the worst state of itself and its photos. */
export function summarizeUnsyncedWork(sources: Sources): UnsyncedWork {
  const unsyncedItems = listUnsyncedItems(sources);
  const pendingItems = unsyncedItems.filter((item) => !item.error);
  const attentionItems = unsyncedItems.filter((item) => item.error);
  const syncStatesById = new Map<string, SyncState>();
  for (const { id, parent, error } of [...pendingItems, ...attentionItems]) {
    const syncState = error ? 'needs_attention' : 'local';
    syncStatesById.set(id, syncState);
    if (parent) syncStatesById.set(parent.id, syncState);
  }
  return {
    unsyncedItems,
    syncStatesById,
    pendingCount: pendingItems.length,
    attentionCount: attentionItems.length,
  };
}
