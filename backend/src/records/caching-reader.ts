import { getReferencedIds } from '@siltline/domain/mutations';
import type { Mutation } from '@siltline/domain/mutations';
import type { RecordReader } from '@siltline/domain/repository';
import { listReferences } from '@siltline/domain/resources';
import { idSchema } from '@siltline/domain/schemas';

// For each field. The lists of a mutation are not validated yet, so they can have any length.
const MAX_PREFETCH_COUNT = 50;

/**
 * Reads each record once. Rules look up the same records repeatedly, and every query of a write
 * holds the clock row longer. The result must not be used after a save.
 */
export function createCachingReader(reader: RecordReader): RecordReader {
  const resultsByKey = new Map<string, unknown>();

  function readOnce<Result>(keyParts: string[], readResult: () => Result): Result {
    const key = keyParts.join(' ');
    if (!resultsByKey.has(key)) resultsByKey.set(key, readResult());
    return resultsByKey.get(key) as Result;
  }

  return {
    getRecord: (resource, id) => readOnce([resource, id], () => reader.getRecord(resource, id)),
    findByReference: (resource, field, id) =>
      readOnce([resource, field, id], () => reader.findByReference(resource, field, id)),
    isIdTaken: (resource, id) =>
      readOnce([resource, 'isIdTaken', id], () => reader.isIdTaken(resource, id)),
    getRecordIncludingDeleted: reader.getRecordIncludingDeleted.bind(reader),
    listRecords: reader.listRecords.bind(reader),
    findByText: reader.findByText.bind(reader),
    findLastEditorId: reader.findLastEditorId.bind(reader),
  };
}

/** Reads in one round trip what `evaluateMutation` would ask `cachingReader` for one at a time. */
export async function prefetchRecords(
  cachingReader: RecordReader,
  { resource, operation, id, changes }: Mutation,
): Promise<void> {
  const references = listReferences(resource).flatMap(([field, target]) =>
    getReferencedIds(changes, field)
      .slice(0, MAX_PREFETCH_COUNT)
      .flatMap((value) => idSchema.safeParse(value).data ?? [])
      .map((targetId) => cachingReader.getRecord(target, targetId)),
  );
  await Promise.all([
    ...references,
    operation === 'create' && cachingReader.isIdTaken(resource, id),
  ]);
}
