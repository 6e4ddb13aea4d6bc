import { ConnectionError } from '@siltline/api-client';
import { DomainError } from '@siltline/domain/errors';

/** The text that a user sees for anything thrown. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof DomainError || error instanceof ConnectionError) return error.message;
  return `That did not work. Try again. (${error instanceof Error ? error.message : String(error)})`;
}
