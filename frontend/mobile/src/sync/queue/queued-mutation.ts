import type { Timestamp } from '@siltline/domain/dates';
import type { ErrorBody } from '@siltline/domain/errors';
import type { FieldValues, Mutation } from '@siltline/domain/mutations';
import type { ResourceName } from '@siltline/domain/schemas';

export interface RecordKey {
  resource: ResourceName;
  id: string;
}

export interface RecordPatch extends RecordKey {
  values: FieldValues;
}

/** A saved change, with what is needed to show it before the server has it. */
export interface QueuedMutation extends Mutation {
  /** The position in the queue, and the storage key. */
  sequence: number;
  mutationId: string;
  baseValues: FieldValues;
  clientTimestamp: Timestamp;
  /** The record's display name, for when the record itself is no longer cached. */
  name: string;
  /** A status change has its own time and activity entry, so it is never coalesced. */
  changesStatus: boolean;
  /** The records that `changes` mention and that had queued mutations when this one was saved. */
  dependencyIds: string[];
  /** The values that the rules set on the record, in addition to `changes`. */
  ruleValues: FieldValues;
  sideEffects: RecordPatch[];
  rejection: ErrorBody | null;
  /** Mutations that this one replaces. They are ignored if the app is killed before their removal. */
  replacedMutationIds: string[];
}

const UUID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/** Includes ids in nested values and URLs, such as an answer's photos and a plan's attachments. */
export function listMentionedIds({ changes }: Mutation): string[] {
  return [...new Set(JSON.stringify(changes).match(UUID_PATTERN))];
}

/** New ids by old id. `null` removes the entries with that id from lists of ids or URLs. */
export type IdReplacements = ReadonlyMap<string, string | null>;

export function replaceIds<Value>(value: Value, replacements: IdReplacements): Value {
  const isRemoved = (entry: unknown): boolean =>
    typeof entry === 'string' && replacements.get(entry.match(UUID_PATTERN)?.[0] ?? '') === null;
  const text = JSON.stringify(value, (_key, nested: unknown) =>
    Array.isArray(nested) ? nested.filter((entry) => !isRemoved(entry)) : nested,
  );
  return JSON.parse(text.replace(UUID_PATTERN, (id) => replacements.get(id) ?? id));
}

export function listAffectedRecords(mutations: readonly QueuedMutation[]): RecordKey[] {
  const keys = mutations.flatMap((mutation): RecordKey[] => [mutation, ...mutation.sideEffects]);
  return [...new Map(keys.map((key) => [key.id, key])).values()];
}

export function findRejection(mutations: readonly QueuedMutation[]): ErrorBody | null {
  return mutations.find((mutation) => mutation.rejection)?.rejection ?? null;
}
