import type { RecordReader } from '@siltline/domain/repository';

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
    listRecords: reader.listRecords.bind(reader),
    findByText: reader.findByText.bind(reader),
    isIdTaken: reader.isIdTaken.bind(reader),
    findLastEditorId: reader.findLastEditorId.bind(reader),
  };
}
