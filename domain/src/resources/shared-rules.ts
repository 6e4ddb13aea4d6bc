import { getLocalDate } from '../dates';
import type { CalendarDate } from '../dates';
import { DomainError, createValidationError } from '../errors';
import type { BaseRecord, RecordLink } from '../schemas';
import { formatList } from '../text';
import type { RecordWrite, WriteEnvironment } from './definition';

const MAX_LISTED_RECORD_COUNT = 100;

/** The base fields of a record that a rule creates. */
export function createBaseRecord({ generateId, now, user }: WriteEnvironment): BaseRecord {
  return { id: generateId(), createdAt: now, createdBy: user.id, updatedAt: now, deletedAt: null };
}

export function createInUseError(name: string, records: RecordLink[]): DomainError {
  const names = formatList(records.map((record) => record.name));
  return new DomainError(409, {
    code: 'record_in_use',
    message: `${name} cannot be deleted while it is linked to ${names}.`,
    details: { records: records.slice(0, MAX_LISTED_RECORD_COUNT) },
  });
}

/** Compares with the day of `createdAt`, so that work written offline stays valid when sent later. */
export function checkDueDate(
  record: BaseRecord & { dueDate: CalendarDate },
  timeZone: string,
): void {
  if (record.dueDate < getLocalDate(record.createdAt, timeZone)) {
    throw createValidationError({ dueDate: 'The due date cannot be before the created date.' });
  }
}

/** Returns the deletions of `parent`'s photos when `parent` is being deleted. */
export async function getPhotoDeletions(
  parent: BaseRecord,
  { reader, now }: WriteEnvironment,
): Promise<RecordWrite[]> {
  if (!parent.deletedAt) return [];
  const photos = await reader.findByReference('photo-records', 'parentId', parent.id);
  return photos.map((photo) => ({
    resource: 'photo-records',
    record: { ...photo, updatedAt: now, deletedAt: now },
  }));
}
