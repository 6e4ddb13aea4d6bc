import { createNotFoundError } from '@siltline/domain/errors';
import type { RecordReader } from '@siltline/domain/repository';
import { getDefinition } from '@siltline/domain/resources';
import type { RecordOf, ResourceName } from '@siltline/domain/schemas';
import { parseRecordPath } from './request-schemas';

/** Throws a 404 when `id` is malformed, unknown, deleted or of another organization. */
export async function requireRecord<Name extends ResourceName>(
  reader: RecordReader,
  resource: Name,
  id: string,
): Promise<RecordOf<Name>> {
  const record = await reader.getRecord(resource, parseRecordPath(resource, id).id);
  if (!record) throw createNotFoundError(getDefinition(resource).label);
  return record;
}
