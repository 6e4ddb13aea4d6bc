import { getListMergeRule, indexEntries, mergeChanges } from '@siltline/domain/mutations';
import type { FieldValues } from '@siltline/domain/mutations';
import type { ListMergeRule } from '@siltline/domain/resources';
import type { ResourceName } from '@siltline/domain/schemas';
import { dequal } from 'dequal';
import type { QueuedMutation } from './queued-mutation';

interface Edit {
  changes: FieldValues;
  baseValues: FieldValues;
}

/** The entries of a list that an edit changes, by key. `undefined` means absent. */
type ListDelta = Map<string, { base: unknown; incoming: unknown }>;

function readListDelta(edit: Edit, field: string, rule: ListMergeRule): ListDelta {
  const baseEntries = indexEntries(edit.baseValues[field], rule);
  const incomingEntries = indexEntries(edit.changes[field], rule);
  const delta: ListDelta = new Map();
  for (const key of [
    ...incomingEntries.keys(),
    ...(rule.removesOmittedEntries ? baseEntries.keys() : []),
  ]) {
    const [base, incoming] = [baseEntries.get(key), incomingEntries.get(key)];
    if (!dequal(base, incoming)) delta.set(key, { base, incoming });
  }
  return delta;
}

function writeListDelta(edit: Edit, field: string, delta: ListDelta): void {
  const entries = [...delta.values()];
  edit.changes[field] = entries
    .map(({ incoming }) => incoming)
    .filter((entry) => entry !== undefined);
  edit.baseValues[field] = entries.map(({ base }) => base).filter((entry) => entry !== undefined);
}

/** Reduces each list that merges by entry to the entries that `edit` changes. The effect is equal. */
export function minimizeEdit(resource: ResourceName, edit: Edit): Edit {
  const result = { changes: { ...edit.changes }, baseValues: { ...edit.baseValues } };
  for (const field of Object.keys(edit.changes)) {
    const rule = getListMergeRule(resource, field);
    if (rule) writeListDelta(result, field, readListDelta(edit, field, rule));
  }
  return result;
}

function combineUpdates(resource: ResourceName, earlier: Edit, later: Edit): Edit {
  const result = {
    changes: { ...earlier.changes, ...later.changes },
    baseValues: { ...later.baseValues, ...earlier.baseValues },
  };
  for (const field of Object.keys(later.changes)) {
    const rule = getListMergeRule(resource, field);
    if (!rule) continue;
    const delta = readListDelta(earlier, field, rule);
    for (const [key, entry] of readListDelta(later, field, rule)) {
      delta.set(key, { base: (delta.get(key) ?? entry).base, incoming: entry.incoming });
    }
    writeListDelta(result, field, delta);
  }
  return result;
}

/** Combines a creation or an update with a later update. The result has the position of `earlier`. */
export function coalesceMutations(earlier: QueuedMutation, later: QueuedMutation): QueuedMutation {
  const earlierRuleEntries = Object.entries(earlier.ruleValues).filter(
    ([field]) => !(field in later.changes),
  );
  const combined: QueuedMutation = {
    ...later,
    operation: earlier.operation,
    sequence: earlier.sequence,
    changesStatus: earlier.changesStatus || later.changesStatus,
    dependencyIds: [...new Set([...earlier.dependencyIds, ...later.dependencyIds])],
    ruleValues: { ...Object.fromEntries(earlierRuleEntries), ...later.ruleValues },
    sideEffects: [...earlier.sideEffects, ...later.sideEffects],
    replacedMutationIds: earlier.replacedMutationIds,
  };
  if (earlier.operation === 'update') {
    return { ...combined, ...combineUpdates(earlier.resource, earlier, later) };
  }
  return {
    ...combined,
    changes: { ...earlier.changes, ...mergeChanges(earlier.changes, later).values },
    baseValues: {},
    // It becomes `createdAt`, against which due dates are checked.
    clientTimestamp: earlier.clientTimestamp,
  };
}
