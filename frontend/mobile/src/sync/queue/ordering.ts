import { getReferencedIds } from '@siltline/domain/mutations';
import { getDefinition, listReferences } from '@siltline/domain/resources';
import type { MutationQueue } from './mutation-queue';
import { listMentionedIds } from './queued-mutation';
import type { QueuedMutation } from './queued-mutation';

export function findPendingCreation(
  queue: MutationQueue,
  recordId: string,
): QueuedMutation | undefined {
  return queue.listPendingMutations(recordId).find(({ operation }) => operation === 'create');
}

/** Whether the server could decide differently if `later` were sent before `earlier`. */
function mustFollow(later: QueuedMutation, earlier: QueuedMutation): boolean {
  const { uniqueField } = getDefinition(later.resource);
  return (
    later.dependencyIds.includes(earlier.id) ||
    earlier.dependencyIds.includes(later.id) ||
    earlier.sideEffects.some(({ id }) => id === later.id) ||
    later.sideEffects.some(({ id }) => id === earlier.id) ||
    (earlier.resource === later.resource &&
      uniqueField !== undefined &&
      uniqueField in later.changes)
  );
}

/** The unsent mutation that `update` can be merged into without overtaking a related one. */
export function findCoalescingTarget(
  queue: MutationQueue,
  update: QueuedMutation,
): QueuedMutation | undefined {
  const target = queue.listPendingMutations(update.id).at(-1);
  if (!target || queue.isSealed(target) || target.changesStatus || update.changesStatus)
    return undefined;
  const overtakesRelatedMutation = queue
    .listMutations()
    .some((other) => other.sequence > target.sequence && mustFollow(update, other));
  return overtakesRelatedMutation ? undefined : target;
}

function isMentionedEarlier(queue: MutationQueue, { id, sequence }: QueuedMutation): boolean {
  return queue
    .listPendingMutations()
    .some((other) => other.sequence < sequence && listMentionedIds(other).includes(id));
}

/**
 * A mutation waits for the earlier mutations of its record, and for the creation of the records
 * that it uses. A corrected creation moves to the end of the queue, so a reference field also waits
 * for a later creation. A photo does not, because it may precede its parent. A deletion waits for
 * the earlier mutations that use its record, which the server would refuse afterwards.
 */
export function isSendable(queue: MutationQueue, mutation: QueuedMutation): boolean {
  if (mutation.rejection || queue.listPendingMutations(mutation.id)[0] !== mutation) return false;
  if (mutation.operation === 'delete') return !isMentionedEarlier(queue, mutation);
  const referencedIds = listReferences(mutation.resource).flatMap(([field]) =>
    getReferencedIds(mutation.changes, field),
  );
  return (
    referencedIds.every((id) => !findPendingCreation(queue, id)) &&
    listMentionedIds(mutation).every(
      (id) => (findPendingCreation(queue, id)?.sequence ?? Infinity) >= mutation.sequence,
    )
  );
}
