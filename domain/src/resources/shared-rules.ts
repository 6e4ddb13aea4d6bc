import { getLocalDate } from '../dates';
import type { CalendarDate } from '../dates';
import { DomainError, createValidationError } from '../errors';
import { ROLES } from '../schemas';
import type { BaseRecord, RecordLink, Role } from '../schemas';
import { formatList } from '../text';
import type { Operation, RecordWrite, WriteEnvironment } from './definition';

export const ALL_STAFF: readonly Role[] = ROLES;
export const OFFICE_STAFF: readonly Role[] = ['admin', 'reviewer'];
export const ADMINISTRATORS: readonly Role[] = ['admin'];

const MAX_LISTED_RECORD_COUNT = 100;

export function allowRoles(roles: readonly Role[]): Record<Operation, readonly Role[]> {
  return { create: roles, update: roles, delete: roles };
}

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
