import { ConnectionError } from '@siltline/api-client';
import { DomainError } from '@siltline/domain/errors';
import { StorageFullError } from './storage/device-storage';

const USER_FACING_ERROR_CLASSES = [DomainError, ConnectionError, StorageFullError];

/** The text that a user sees for anything thrown. */
export function getErrorMessage(error: unknown): string {
  const message = error instanceof Error ? error.message : String(error);
  const isUserFacing = USER_FACING_ERROR_CLASSES.some((errorClass) => error instanceof errorClass);
  return isUserFacing ? message : `That did not work. Try again. (${message})`;
}
