import { ConnectionError } from '@siltline/api-client';
import { DomainError } from '@siltline/domain/errors';

export function getErrorMessage(error: unknown): string {
  const hasUserMessage = error instanceof DomainError || error instanceof ConnectionError;
  return hasUserMessage ? error.message : 'Something went wrong. Try again.';
}
