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

function groupReferencedIds(items: object[]): Map<ResourceName, Set<string>> {
  const idsByTarget = new Map<ResourceName, Set<string>>();
  for (const [field, target] of TARGETS_BY_FIELD) {
    for (const id of items.flatMap((item) => getReferencedIds(item, field))) {
      idsByTarget.set(target, (idsByTarget.get(target) ?? new Set()).add(id));
    }
  }
  return idsByTarget;
}

/** The display name of each record that `items` refer to, by id. */
export async function loadDisplayNames(
  store: RecordStore,
  items: object[],
): Promise<Record<string, string>> {
  const names: Record<string, string> = {};
  for (const [target, ids] of groupReferencedIds(items)) {
    // No name is built from a JSON column, and a boundary can be large.
    const fields = store.catalog[target]
      .filter((column) => column.type !== 'jsonb')
      .map((column) => column.field as FieldOf<ResourceName>);
    const records = await store.listFields(target, fields, sql`id = ANY(${[...ids]}::uuid[])`);
    for (const record of records) {
      names[record.id] = getDefinition(target).getDisplayName(record as AnyRecord);
    }
  }
  return names;
}
