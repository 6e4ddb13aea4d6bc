import { createValidationError, getFieldErrors } from '../errors';
import type { FieldErrors } from '../errors';
import { getDefinition } from '../resources';
import type { ResourceName } from '../schemas';
import type { FieldValues, Mutation } from './mutation';

const BASE_FIELDS = ['id', 'createdAt', 'createdBy', 'updatedAt', 'deletedAt'];
const PHONE_ONLY_FIELDS = ['syncState', 'localPath'];

/** A misspelled field is refused. A server-owned one is ignored, so a record can be sent back whole. */
function checkFieldNames(resource: ResourceName, fields: string[]): void {
  const { label, schema, serverFields = {}, derivedFields = [] } = getDefinition(resource);
  const unknownField = fields.find(
    (field) =>
      !Object.hasOwn(schema.shape, field) &&
      !Object.hasOwn(serverFields, field) &&
      !derivedFields.includes(field) &&
      !BASE_FIELDS.includes(field) &&
      !PHONE_ONLY_FIELDS.includes(field),
  );
  if (unknownField !== undefined) {
    throw createValidationError({
      [unknownField]: `"${unknownField}" is not a field of this ${label}.`,
    });
  }
}

/** Validates the changed fields. On creation it validates every field and fills in defaults. */
export function parseChanges({ resource, operation, changes }: Mutation): FieldValues {
  checkFieldNames(resource, Object.keys(changes));
  const values: FieldValues = {};
  const fieldErrors: FieldErrors = {};
  for (const [field, fieldSchema] of Object.entries(getDefinition(resource).schema.shape)) {
    if (operation !== 'create' && changes[field] === undefined) continue;
    const result = fieldSchema.safeParse(changes[field]);
    if (result.success) values[field] = result.data;
    else Object.assign(fieldErrors, getFieldErrors(result.error, [field]));
  }
  if (Object.keys(fieldErrors).length > 0) throw createValidationError(fieldErrors);
  return values;
}

/** Brings base values to their stored form, so that "3.2" does not conflict with a stored 3.2. */
export function parseBaseValues({ resource, baseValues = {} }: Mutation): FieldValues {
  const values: FieldValues = {};
  for (const [field, fieldSchema] of Object.entries(getDefinition(resource).schema.shape)) {
    if (baseValues[field] === undefined) continue;
    const result = fieldSchema.safeParse(baseValues[field]);
    values[field] = result.success ? result.data : null;
  }
  return values;
}
