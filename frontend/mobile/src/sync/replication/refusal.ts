import { DomainError } from '@siltline/domain/errors';

const TEMPORARY_STATUSES = [401, 408, 410, 429];

/** Whether the API refused the request's content, and not its sender or its timing. */
export function isRefusal(error: unknown): error is DomainError {
  return (
    error instanceof DomainError &&
    !TEMPORARY_STATUSES.includes(error.status) &&
    error.body.code !== 'account_deactivated'
  );
}
