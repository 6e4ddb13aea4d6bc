import { getReferencedIds } from '@siltline/domain/mutations';
import type { FieldValues } from '@siltline/domain/mutations';
import { getDefinition, listReferences } from '@siltline/domain/resources';
import { getFieldValue } from '@siltline/domain/schemas';
import type { AccountContext } from '../account-context';
import { refreshRecords } from '../local-records';
import { coalesceMutations } from './coalesce';
import type { LocalEvaluation } from './evaluate-locally';
import type { MutationQueue } from './mutation-queue';
import { findPendingCreation } from './ordering';
import { listAffectedRecords, listMentionedIds } from './queued-mutation';
import type { QueuedMutation } from './queued-mutation';
import { listRejectedMutations } from './rejections';

/** Whether the creation of `recordId` waits, directly or indirectly, for that of `targetId`. */
function waitsForCreation(queue: MutationQueue, recordId: string, targetId: string): boolean {
  const reachedIds = new Set([recordId]);
  for (const id of reachedIds) {
    for (const dependencyId of findPendingCreation(queue, id)?.dependencyIds ?? [])
      reachedIds.add(dependencyId);
  }
  return reachedIds.has(targetId);
}

/**
 * A new project's owner can be a new contact that links to that project. Such a reference moves
 * from the creation to a following update, or the two creations would wait for each other.
 */
function splitCircularReferences(
  context: AccountContext,
  creation: QueuedMutation,
): QueuedMutation[] {
  const isCircular = (id: string): boolean => waitsForCreation(context.queue, id, creation.id);
  const changes: FieldValues = {};
  const emptyValues: FieldValues = {};
  for (const [field] of listReferences(creation.resource)) {
    const ids = getReferencedIds(creation.changes, field);
    if (!ids.some(isCircular)) continue;
    changes[field] = creation.changes[field];
    emptyValues[field] = Array.isArray(changes[field]) ? [] : null;
  }
  if (Object.keys(changes).length === 0) return [creation];
  const update: QueuedMutation = {
    ...creation,
    operation: 'update',
    sequence: creation.sequence + 1,
    mutationId: context.dependencies.generateId(),
    changes,
    baseValues: emptyValues,
    ruleValues: {},
    replacedMutationIds: [],
  };
  const dependencyIds = creation.dependencyIds.filter((id) => !isCircular(id));
  return [{ ...creation, changes: { ...creation.changes, ...emptyValues }, dependencyIds }, update];
}

/** One mutation at the end of the queue that saves the record as its form showed it. */
function buildReplacement(
  rejectedMutations: QueuedMutation[],
  { queuedMutation: edit, record }: LocalEvaluation,
): QueuedMutation {
  const combined = [...rejectedMutations, edit]
    .filter(({ operation }) => operation !== 'delete')
    .reduce(coalesceMutations);
  const getShownValues = (fields: string[]): FieldValues =>
    Object.fromEntries(fields.map((field) => [field, getFieldValue(record, field)]));
  const { statusField } = getDefinition(edit.resource);
  const statusFields = Object.keys(combined.changes).filter((field) => field === statusField);
  return {
    ...combined,
    sequence: edit.sequence,
    changes: { ...combined.changes, ...getShownValues(statusFields) },
    ruleValues: getShownValues(Object.keys(combined.ruleValues)),
    dependencyIds: listMentionedIds(combined).filter((id) => combined.dependencyIds.includes(id)),
    sideEffects: edit.sideEffects,
    replacedMutationIds: rejectedMutations.map(({ mutationId }) => mutationId),
  };
}

/** Replaces a record's rejected mutation, and those behind it, with their sum and a new edit. */
export async function replaceRejectedMutations(
  context: AccountContext,
  evaluation: LocalEvaluation,
): Promise<void> {
  const { queue } = context;
  const rejectedMutations = listRejectedMutations(queue, evaluation.record.id);
  const replacement = buildReplacement(rejectedMutations, evaluation);
  const replacements =
    replacement.operation === 'create'
      ? splitCircularReferences(context, replacement)
      : [replacement];

  // The mutation with `replacedMutationIds` is written last, because its write commits the change.
  for (const mutation of [...replacements].reverse()) await queue.saveMutation(mutation);
  for (const mutation of rejectedMutations) await queue.removeMutation(mutation);
  refreshRecords(context, listAffectedRecords([...rejectedMutations, ...replacements]));
}
