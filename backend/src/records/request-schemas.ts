import { DomainError, createNotFoundError } from '@siltline/domain/errors';
import { getDefinition, isResourceName } from '@siltline/domain/resources';
import {
  createIdSchema,
  createRequiredTextSchema,
  idSchema,
  timestampSchema,
} from '@siltline/domain/schemas';
import type { ResourceName } from '@siltline/domain/schemas';
import { z } from 'zod';

export const mutationIdSchema = createRequiredTextSchema(
  'mutationId must be a unique string.',
  200,
);
const fieldValuesSchema = z.record(z.string(), z.unknown(), 'Expected an object of field values.');

export const updateBodySchema = z.object({
  mutationId: mutationIdSchema,
  changes: fieldValuesSchema,
  baseValues: fieldValuesSchema.optional(),
  clientTimestamp: timestampSchema.optional(),
});

export const creationBodySchema = updateBodySchema
  .omit({ baseValues: true })
  .extend({ id: createIdSchema('id must be a UUID.') });

export const deletionQuerySchema = z.object({ mutationId: mutationIdSchema.optional() });

export function parseResourceName(name: string): ResourceName {
  if (isResourceName(name)) return name;
  throw new DomainError(404, { code: 'not_found', message: 'This address does not exist.' });
}

/** Reads `/:resource/:id`. A malformed id names no record, so it is a 404. */
export function parseRecordPath(name: string, id: string): { resource: ResourceName; id: string } {
  const resource = parseResourceName(name);
  const parsedId = idSchema.safeParse(id).data;
  if (!parsedId) throw createNotFoundError(getDefinition(resource).label);
  return { resource, id: parsedId };
}
