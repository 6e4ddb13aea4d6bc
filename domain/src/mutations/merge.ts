import { dequal } from 'dequal';
import { getDefinition } from '../resources';
import type { ListMergeRule } from '../resources';
import { getFieldValue } from '../schemas';
import type { ResourceName } from '../schemas';
import type { FieldValues, Mutation } from './mutation';

/** A stored value, or one entry of a stored list, that a write replaced unseen. */
export interface Overwrite {
  field: string;
  overwrittenValue: unknown;
  newValue: unknown;
}

interface FieldVersions {
  stored: unknown;
  /** `undefined` when the author did not say what they saw. */
  base: unknown;
  incoming: unknown;
}

export function getListMergeRule(resource: ResourceName, field: string): ListMergeRule | undefined {
  return getFieldValue(getDefinition(resource).listMergeRules ?? {}, field) as
    ListMergeRule | undefined;
}

export function indexEntries(list: unknown, rule: ListMergeRule): Map<string, unknown> {
  const entries = (Array.isArray(list) ? list : []) as never[];
  return new Map(entries.map((entry) => [rule.getKey(entry), entry]));
}

function isConflict({ stored, base, incoming }: FieldVersions): boolean {
  return !dequal(stored, base) && !dequal(stored, incoming);
}

function mergeList(
  field: string,
  versions: FieldVersions,
  rule: ListMergeRule,
): { list: unknown[]; overwrites: Overwrite[] } {
  const entries = indexEntries(versions.stored, rule);
  const baseEntries =
    versions.base === undefined ? new Map(entries) : indexEntries(versions.base, rule);
  const incomingEntries = indexEntries(versions.incoming, rule);
  const overwrites: Overwrite[] = [];

  for (const [key, incoming] of incomingEntries) {
    const stored = entries.get(key);
    const base = baseEntries.get(key);
    if (dequal(base, incoming)) continue;
    if (stored !== undefined && isConflict({ stored, base, incoming })) {
      overwrites.push({ field, overwrittenValue: stored, newValue: incoming });
    }
    entries.set(key, incoming);
  }
  if (rule.removesOmittedEntries) {
    for (const key of baseEntries.keys()) if (!incomingEntries.has(key)) entries.delete(key);
  }
  return { list: [...entries.values()], overwrites };
}

/** Applies validated `changes` to `storedRecord`'s values. The last write wins, field by field. */
export function mergeChanges(
  storedRecord: object,
  { resource, changes, baseValues = {} }: Pick<Mutation, 'resource' | 'changes' | 'baseValues'>,
): { values: FieldValues; overwrites: Overwrite[] } {
  const values: FieldValues = {};
  const overwrites: Overwrite[] = [];
  for (const [field, incoming] of Object.entries(changes)) {
    const versions = {
      stored: getFieldValue(storedRecord, field),
      base: baseValues[field],
      incoming,
    };
    const rule = getListMergeRule(resource, field);
    if (rule) {
      const merged = mergeList(field, versions, rule);
      values[field] = merged.list;
      overwrites.push(...merged.overwrites);
      continue;
    }
    values[field] = incoming;
    if (versions.base !== undefined && isConflict(versions)) {
      overwrites.push({ field, overwrittenValue: versions.stored, newValue: incoming });
    }
  }
  return { values, overwrites };
}
