import { DomainError, createValidationError } from '../errors';
import type { RecordReader } from '../repository';
import { RESOURCE_NAMES, createInUseError, getDefinition, listReferences } from '../resources';
import type { RecordWrite, WriteEnvironment } from '../resources';
import { getFieldValue } from '../schemas';
import type { AnyRecord, FieldOf, RecordLink, ResourceName } from '../schemas';
import { formatFieldName } from '../text';

/** The ids in a reference field, whether it holds none, one or a list. */
export function getReferencedIds(record: object | null, field: string): string[] {
  const value = (record && getFieldValue(record, field)) ?? [];
  return Array.isArray(value) ? value : [value as string];
}

/**
 * Checks that each id that `record` adds to a reference field names a record that exists or can be
 * undeleted. Returns those undeletions.
 */
export async function resolveReferences(
  resource: ResourceName,
  record: AnyRecord,
  previous: AnyRecord | null,
  { reader, now }: WriteEnvironment,
): Promise<RecordWrite[]> {
  const undeletions: RecordWrite[] = [];
  for (const [field, target] of listReferences(resource)) {
    const previousIds = new Set(getReferencedIds(previous, field));
    for (const id of getReferencedIds(record, field)) {
      if (previousIds.has(id) || (await reader.getRecord(target, id))) continue;
      const { label, undeleteValues } = getDefinition(target);
      const tombstone = undeleteValues && (await reader.getRecordIncludingDeleted(target, id));
      if (!tombstone) {
        throw createValidationError({
          [field]: `This ${label} does not exist, or it was deleted. Choose another.`,
        });
      }
      const undeleted = { ...tombstone, ...undeleteValues, updatedAt: now, deletedAt: null };
      undeletions.push({ resource: target, record: undeleted } as RecordWrite);
    }
  }
  return undeletions;
}

export async function checkUniqueField(
  resource: ResourceName,
  record: AnyRecord,
  previous: AnyRecord | null,
  reader: RecordReader,
): Promise<void> {
  const definition = getDefinition(resource);
  const field = definition.uniqueField;
  if (!field) return;
  const value = getFieldValue(record, field);
  if (typeof value !== 'string' || value === previous?.[field]) return;

  const duplicate = (await reader.findByText(resource, field, value)).find(
    ({ id }) => id !== record.id,
  );
  if (!duplicate) return;
  const owner = `${definition.label} "${definition.getDisplayName(duplicate)}"`;
  const message = `This ${formatFieldName(field)} is already used by the ${owner}.`;
  throw new DomainError(409, { code: 'duplicate', message, fieldErrors: { [field]: message } });
}

/** Refuses the deletion of a record that others refer to, and names them. */
export async function checkNoDependents(
  resource: ResourceName,
  record: AnyRecord,
  reader: RecordReader,
): Promise<void> {
  const links: RecordLink[] = [];
  for (const source of RESOURCE_NAMES) {
    for (const [field, target] of listReferences(source)) {
      if (target !== resource) continue;
      for (const dependent of await reader.findByReference(
        source,
        field as FieldOf<ResourceName>,
        record.id,
      )) {
        links.push({
          resource: source,
          id: dependent.id,
          name: getDefinition(source).getDisplayName(dependent),
        });
      }
    }
  }
  if (links.length > 0)
    throw createInUseError(getDefinition(resource).getDisplayName(record), links);
}
