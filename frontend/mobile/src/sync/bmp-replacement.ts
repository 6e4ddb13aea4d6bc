import { getFieldValue } from '@siltline/domain/schemas';
import type { AnyRecord, Inspection } from '@siltline/domain/schemas';
import type { Account } from './account';
import type { RecordKey } from './queue/queued-mutation';

/** Answers belong to the questions of one BMP type, and must not overwrite those of `bmp`. */
function canMoveAnswers(inspection: Inspection, deletedId: string, bmp: AnyRecord): boolean {
  const deletedBmp = inspection.inspectedBmps.find(({ id }) => id === deletedId);
  if (!deletedBmp) return true;
  const hasSameType = getFieldValue(bmp, 'bmpTypeId') === deletedBmp.bmpTypeId;
  return hasSameType && !inspection.bmpIds.includes(bmp.id);
}

/**
 * Accepts the BMPs that can replace the one with `deletedId` in the record with `key`. They must fit
 * every unsent inspection too, because `replaceReference` moves all unsent work together.
 */
export function createBmpReplacementFilter(
  { repository, store }: Account,
  key: RecordKey,
  deletedId: string,
): (bmp: AnyRecord) => boolean {
  const projectId = getFieldValue(repository.getRecord(key.resource, key.id) ?? {}, 'projectId');
  const inspections = store
    .getState()
    .unsyncedItems.flatMap(({ id }) => repository.getRecord('inspections', id) ?? []);
  return (bmp) =>
    bmp.id !== key.id &&
    getFieldValue(bmp, 'projectId') === projectId &&
    inspections.every((inspection) => canMoveAnswers(inspection, deletedId, bmp));
}
