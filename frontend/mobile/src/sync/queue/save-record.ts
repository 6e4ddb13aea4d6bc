/** The writes of screens. The caller holds the account's mutex. */
import { parseBaseValues, parseChanges } from '@siltline/domain/mutations';
import type { FieldValues } from '@siltline/domain/mutations';
import { getFieldValue } from '@siltline/domain/schemas';
import type { AccountContext } from '../account-context';
import { refreshRecords } from '../local-records';
import { coalesceMutations, minimizeEdit } from './coalesce';
import { evaluateLocally } from './evaluate-locally';
import { findCoalescingTarget } from './ordering';
import { findRejection, listAffectedRecords } from './queued-mutation';
import type { QueuedMutation, RecordKey } from './queued-mutation';
import { discardMutations } from './rejections';
import { replaceRejectedMutations } from './resend';

export async function enqueueMutation(
  context: AccountContext,
  mutation: QueuedMutation,
): Promise<void> {
  await context.queue.saveMutation(mutation);
  refreshRecords(context, listAffectedRecords([mutation]));
}

export async function prepareCreation(
  context: AccountContext,
  key: RecordKey,
  values: FieldValues,
): Promise<QueuedMutation> {
  const mutation = { ...key, operation: 'create', changes: values, baseValues: {} } as const;
  const evaluation = await evaluateLocally(context, {
    ...mutation,
    changes: parseChanges(mutation),
  });
  return evaluation.queuedMutation;
}

/** A field that is missing from `baseValues` takes its base from the record as it is shown now. */
export async function saveUpdate(
  context: AccountContext,
  key: RecordKey,
  values: { changes: FieldValues; baseValues?: FieldValues },
): Promise<void> {
  const { repository, queue } = context;
  const mutation = { ...key, ...values, operation: 'update' } as const;
  const changes = parseChanges(mutation);
  const seenValues = {
    ...repository.getRecord(key.resource, key.id),
    ...parseBaseValues(mutation),
  };
  const baseValues = Object.fromEntries(
    Object.keys(changes).map((field) => [field, getFieldValue(seenValues, field)]),
  );
  const evaluation = await evaluateLocally(context, {
    ...mutation,
    ...minimizeEdit(key.resource, { changes, baseValues }),
  });

  if (findRejection(queue.listPendingMutations(key.id))) {
    await replaceRejectedMutations(context, evaluation);
  } else if (evaluation.isChanged) {
    const update = evaluation.queuedMutation;
    const target = findCoalescingTarget(queue, update);
    await enqueueMutation(context, target ? coalesceMutations(target, update) : update);
  }
}

export async function saveDeletion(context: AccountContext, key: RecordKey): Promise<void> {
  const { queuedMutation, isChanged } = await evaluateLocally(context, {
    ...key,
    operation: 'delete',
    changes: {},
    baseValues: {},
  });
  await discardMutations(context, key.id);
  // Discarding a rejected creation leaves nothing to delete.
  if (isChanged && context.repository.getRecord(key.resource, key.id)) {
    await enqueueMutation(context, queuedMutation);
  }
}
