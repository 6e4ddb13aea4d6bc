import { getReferencedIds } from '@siltline/domain/mutations';
import { RESOURCE_NAMES, getDefinition, listReferences } from '@siltline/domain/resources';
import type { AnyRecord, FieldOf, ResourceName } from '@siltline/domain/schemas';
import type { RecordStore } from '../database/record-store';
import { sql } from '../database/sql';

/** The resource that each id field points to. A field name has the same target in all resources. */
export const TARGETS_BY_FIELD = new Map<string, ResourceName>([
  ...RESOURCE_NAMES.flatMap(listReferences),
  ['createdBy', 'users'],
  ['authorId', 'users'],
  ['inspectorId', 'users'],
  ['submittedBy', 'users'],
]);

/**
 * The fields that identify a record to which others refer, including all that its display name
 * reads. The first one orders such records.
 */
export const NAME_FIELDS: { [Name in ResourceName]?: FieldOf<Name>[] } = {
  users: ['displayName'],
  'bmp-types': ['name'],
  watersheds: ['name'],
  templates: ['name'],
  contacts: ['name'],
  projects: ['name', 'permitNo'],
  bmps: ['name'],
};

/** Every one of `items` must have the same fields. */
export function groupReferencedIds(items: object[]): Map<ResourceName, Set<string>> {
  const idsByTarget = new Map<ResourceName, Set<string>>();
  for (const field of Object.keys(items[0] ?? {})) {
    const target = TARGETS_BY_FIELD.get(field);
    if (!target) continue;
    const ids = idsByTarget.get(target) ?? new Set();
    for (const item of items) for (const id of getReferencedIds(item, field)) ids.add(id);
    if (ids.size > 0) idsByTarget.set(target, ids);
  }
  return idsByTarget;
}

/** Reads as much of each record with one of `ids` as its display name needs. */
export async function loadNameFields(
  store: RecordStore,
  resource: ResourceName,
  ids: string[],
): Promise<AnyRecord[]> {
  // No name is built from a JSON column, and one can be large.
  const nameFields =
    NAME_FIELDS[resource] ??
    store.catalog[resource].filter(({ type }) => type !== 'jsonb').map(({ field }) => field);
  const fields = ['id', ...nameFields] as FieldOf<ResourceName>[];
  return (await store.listFields(resource, fields, sql`id = ANY(${ids}::uuid[])`)) as AnyRecord[];
}

/** The display name of each record that `items` refer to, by id. */
export async function loadDisplayNames(
  store: RecordStore,
  items: object[],
): Promise<Record<string, string>> {
  const names: Record<string, string> = {};
  for (const [target, ids] of groupReferencedIds(items)) {
    for (const record of await loadNameFields(store, target, [...ids])) {
      names[record.id] = getDefinition(target).getDisplayName(record);
    }
  }
  return names;
}
