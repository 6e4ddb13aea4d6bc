import { DomainError } from '../errors';
import type { RecordLink } from '../schemas';

/** The records that `error` names as the cause of a refused deletion or project closing. */
export function listBlockingRecords(error: unknown): RecordLink[] {
  if (!(error instanceof DomainError)) return [];
  return (error.body.details?.records as RecordLink[] | undefined) ?? [];
}
