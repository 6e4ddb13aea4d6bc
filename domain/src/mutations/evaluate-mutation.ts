import { dequal } from 'dequal';
import { getLocalDate } from '../dates';
import { DomainError, createForbiddenError, createNotFoundError } from '../errors';
import { canWrite, getDefinition } from '../resources';
import type { RecordWrite, RuleContext, WriteEnvironment } from '../resources';
import { getFieldValue } from '../schemas';
import type { AnyRecord, ConflictNote, RecordOf, ResourceName } from '../schemas';
import { createActivityEntries, createConflictNote } from './activity';
import { checkNoDependents, checkUniqueField, resolveReferences } from './integrity';
import { mergeChanges } from './merge';
import type { FieldValues, Mutation } from './mutation';
import { parseBaseValues, parseChanges } from './parse-changes';

export interface MutationResult<Name extends ResourceName = ResourceName> {
  record: RecordOf<Name>;
  /** `false` when the mutation changes nothing, so that there is nothing to save. */
  isChanged: boolean;
  /** Other records to save in the same transaction, including activity entries. */
  sideEffects: RecordWrite[];
  conflictNotes: ConflictNote[];
}

const OPERATION_VERBS = { create: 'add', update: 'change', delete: 'delete' };

function createUnchangedResult(record: AnyRecord): MutationResult {
  return { record, isChanged: false, sideEffects: [], conflictNotes: [] };
}

/** A client's clock may run ahead, so `clientTimestamp` is capped at `now`. */
function getEventTime({ clientTimestamp }: Mutation, now: string): string {
  return clientTimestamp && clientTimestamp < now ? clientTimestamp : now;
}

function createRuleContext(
  previous: AnyRecord | null,
  record: AnyRecord,
  mutation: Mutation,
  environment: WriteEnvironment,
): RuleContext<ResourceName> {
  const eventTime = getEventTime(mutation, environment.now);
  return {
    previous,
    eventTime,
    getEventDate: () => getLocalDate(eventTime, environment.timeZone),
    hasChanged: (field) => !previous || !dequal(previous[field], record[field]),
    isSent: (field) => mutation.changes[field] !== undefined,
    // On Node 20, a literal that starts with a spread and then adds keys is several times slower.
    ...environment,
  };
}

async function createInitialRecord(
  mutation: Mutation,
  changes: FieldValues,
  { reader, user, now }: WriteEnvironment,
): Promise<AnyRecord> {
  const { resource, id } = mutation;
  const { label, serverFields } = getDefinition(resource);
  if (await reader.isIdTaken(resource, id)) throw createNotFoundError(label);
  const createdAt = getEventTime(mutation, now);
  return {
    id,
    createdAt,
    createdBy: user.id,
    updatedAt: now,
    deletedAt: null,
    ...serverFields,
    ...changes,
  } as AnyRecord;
}

async function evaluateSave(
  previous: AnyRecord | null,
  mutation: Mutation,
  environment: WriteEnvironment,
): Promise<MutationResult> {
  const { resource } = mutation;
  const { reader, now } = environment;
  const definition = getDefinition(resource);

  const changes = parseChanges(mutation);
  const original = previous ?? (await createInitialRecord(mutation, changes, environment));
  const baseValues = previous ? parseBaseValues(mutation) : {};
  const { values, overwrites } = mergeChanges(original, { resource, changes, baseValues });
  const merged = { ...original, ...values, updatedAt: now };
  const context = createRuleContext(previous, merged, mutation, environment);

  await definition.checkAccess?.(merged, context);
  if (
    previous &&
    Object.keys(values).every((field) => dequal(getFieldValue(previous, field), values[field]))
  ) {
    return createUnchangedResult(previous);
  }
  const undeletions = await resolveReferences(resource, merged, previous, environment);
  await checkUniqueField(resource, merged, previous, reader);
  const record = (await definition.applyRules?.(merged, context)) ?? merged;

  const conflictNotes: ConflictNote[] = [];
  for (const overwrite of overwrites)
    conflictNotes.push(await createConflictNote(resource, record, overwrite, context));
  const sideEffects = [
    ...undeletions,
    ...((await definition.getSideEffects?.(record, context)) ?? []),
    ...createActivityEntries(resource, record, conflictNotes, context),
  ];
  return { record, isChanged: true, sideEffects, conflictNotes };
}

async function evaluateDeletion(
  previous: AnyRecord,
  mutation: Mutation,
  environment: WriteEnvironment,
): Promise<MutationResult> {
  if (previous.deletedAt) return createUnchangedResult(previous);
  const definition = getDefinition(mutation.resource);
  const record = { ...previous, updatedAt: environment.now, deletedAt: environment.now };
  const context = createRuleContext(previous, record, mutation, environment);

  await definition.checkAccess?.(previous, context);
  await definition.checkDeletion?.(previous, context);
  await checkNoDependents(mutation.resource, previous, environment.reader);
  const sideEffects = (await definition.getSideEffects?.(record, context)) ?? [];
  return { record, isChanged: true, sideEffects, conflictNotes: [] };
}

/**
 * Decides what `mutation` does to `currentRecord`, and saves nothing. Every write on the phone, on
 * the server and in an import goes through it.
 *
 * @param currentRecord The stored record with `mutation.id`, even when deleted, or `null`.
 * @throws DomainError when the mutation is refused.
 */
export async function evaluateMutation<Name extends ResourceName>(
  currentRecord: RecordOf<Name> | null,
  mutation: Mutation<Name>,
  environment: WriteEnvironment,
): Promise<MutationResult<Name>> {
  const { resource, operation } = mutation;
  const { label } = getDefinition(resource);

  if (!canWrite(environment.user.role, resource, operation)) {
    throw createForbiddenError(`Your role cannot ${OPERATION_VERBS[operation]} this ${label}.`);
  }
  if (operation === 'create' && currentRecord) {
    throw new DomainError(409, { code: 'duplicate_id', message: `This ${label} already exists.` });
  }
  if (
    (operation !== 'create' && !currentRecord) ||
    (operation === 'update' && currentRecord?.deletedAt)
  ) {
    throw createNotFoundError(label);
  }
  const result =
    currentRecord && operation === 'delete'
      ? await evaluateDeletion(currentRecord, mutation, environment)
      : await evaluateSave(currentRecord, mutation, environment);
  return result as MutationResult<Name>;
}
