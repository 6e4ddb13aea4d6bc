import { evaluateMutation, getChangedValues, mergeChanges } from '@siltline/domain/mutations';
import type { FieldValues, Mutation } from '@siltline/domain/mutations';
import { getDefinition } from '@siltline/domain/resources';
import type { RecordWrite } from '@siltline/domain/resources';
import type { AnyRecord } from '@siltline/domain/schemas';
import type { AccountContext } from '../account-context';
import { createLocalReader } from './local-reader';
import { listMentionedIds } from './queued-mutation';
import type { QueuedMutation, RecordPatch } from './queued-mutation';

export interface LocalEvaluation {
  queuedMutation: QueuedMutation;
  record: AnyRecord;
  isChanged: boolean;
}

/** Leaves out new records: only the server numbers template versions and writes activity. */
function getRecordPatches(
  { repository }: AccountContext,
  sideEffects: RecordWrite[],
): RecordPatch[] {
  return sideEffects.flatMap(({ resource, record }) => {
    const existingRecord = repository.getRecord(resource, record.id);
    if (!existingRecord) return [];
    return {
      resource,
      id: record.id,
      values: getChangedValues(existingRecord, { ...record }).changes,
    };
  });
}

/**
 * Runs the write rules against the local records, and prepares `mutation` for the end of the queue.
 *
 * @param mutation Its `changes` and `baseValues` must be parsed already.
 * @throws DomainError when a rule refuses it.
 */
export async function evaluateLocally(
  context: AccountContext,
  mutation: Mutation & { baseValues: FieldValues },
): Promise<LocalEvaluation> {
  const { repository, queue, store, dependencies } = context;
  const { user, settings } = store.getState();
  const { statusField, getDisplayName } = getDefinition(mutation.resource);
  const now = dependencies.clock.getNow().toISOString();
  const previous = repository.getRecord(mutation.resource, mutation.id);

  const { record, isChanged, sideEffects } = await evaluateMutation(previous, mutation, {
    user,
    reader: createLocalReader(context, mutation),
    now,
    timeZone: settings.timeZone,
    generateId: dependencies.generateId,
  });

  const recordBeforeRules = { ...previous, ...mergeChanges(previous ?? {}, mutation).values };
  const queuedMutation: QueuedMutation = {
    ...mutation,
    sequence: queue.getNextSequence(),
    mutationId: dependencies.generateId(),
    clientTimestamp: now,
    name: getDisplayName(record),
    changesStatus: Boolean(
      previous && statusField && previous[statusField] !== record[statusField],
    ),
    dependencyIds: listMentionedIds(mutation).filter(
      (id) => queue.listPendingMutations(id).length > 0,
    ),
    ruleValues: getChangedValues(recordBeforeRules, { ...record }).changes,
    sideEffects: getRecordPatches(context, sideEffects),
    rejection: null,
    replacedMutationIds: [],
  };
  return { queuedMutation, record, isChanged };
}
