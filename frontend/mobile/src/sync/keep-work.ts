import { getReferencedIds } from '@siltline/domain/mutations';
import { canWrite, listReferences } from '@siltline/domain/resources';
import type { ResourceName } from '@siltline/domain/schemas';
import type { Account } from './account';
import type { RecordKey } from './queue/queued-mutation';
import type { UnsyncedItem } from './unsynced-work';

/** `resource` and `id` are those of the deleted record, or of the inspection to unlink. */
export interface KeepWorkOption extends RecordKey {
  action: 'save_as_new' | 'move_boundary' | 'replace_reference' | 'unlink_inspection';
}

/** A form cannot change these references, or would drop the answers for the deleted BMP. */
const ACTIONS_BY_REFERENCE: Partial<Record<ResourceName, KeepWorkOption['action']>> = {
  projects: 'replace_reference',
  bmps: 'replace_reference',
  inspections: 'unlink_inspection',
};

function findReferenceOption(
  { repository }: Account,
  { resource, changes, error }: UnsyncedItem,
): KeepWorkOption | null {
  for (const [field, target] of listReferences(resource)) {
    const action = ACTIONS_BY_REFERENCE[target];
    if (!action || !error?.fieldErrors?.[field]) continue;
    // The copy of a deleted inspection is refused too, when it was moved to another project.
    const refusedId = getReferencedIds(changes, field).find(
      (id) =>
        action === 'unlink_inspection' || repository.getRecord(target, id)?.deletedAt !== null,
    );
    if (refusedId) return { action, resource: target, id: refusedId };
  }
  return null;
}

/** The way to keep work that was refused because someone deleted a record, if there is one. */
export function findKeepWorkOption(account: Account, item: UnsyncedItem): KeepWorkOption | null {
  const { resource, id } = item.parent ?? item;
  const { user, unsyncedItems } = account.store.getState();
  const isDeletedByUser = unsyncedItems.some(
    (other) => other.id === id && other.operation === 'delete',
  );
  if (isDeletedByUser) return null;
  if (account.repository.getRecord(resource, id)?.deletedAt) {
    if (canWrite(user.role, resource, 'create')) return { action: 'save_as_new', resource, id };
    if (item.changes.boundary) return { action: 'move_boundary', resource, id };
  }
  return findReferenceOption(account, item);
}
