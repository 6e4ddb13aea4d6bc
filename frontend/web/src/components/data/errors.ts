import { ConnectionError } from '@siltline/api-client';
import { DomainError } from '@siltline/domain/errors';
import type { BlockingRecordDetails } from '@siltline/domain/resources';
import type { RecordLink } from '@siltline/domain/schemas';

export function getErrorMessage(error: unknown): string {
  const hasUserMessage = error instanceof DomainError || error instanceof ConnectionError;
  return hasUserMessage ? error.message : 'Something went wrong. Try again.';
}

/** The records that the API named when it refused a deletion or the closing of a project. */
export function getBlockingRecords(error: unknown): RecordLink[] {
  if (!(error instanceof DomainError)) return [];
  return (error.body.details as BlockingRecordDetails | undefined)?.records ?? [];
}
