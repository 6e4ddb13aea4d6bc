import type { Timestamp } from '@siltline/domain/dates';
import { DomainError } from '@siltline/domain/errors';
import type { RecordStore } from '../database/record-store';
import type { Cursor } from './cursor';

interface Clock {
  epoch: string;
  time: Timestamp;
}

/** Throws a 410 when `cursor` was issued before the database was restored. */
export async function readClock(
  { client, organizationId }: RecordStore,
  cursor?: Cursor,
): Promise<Clock> {
  const { epoch, lastWriteAt } = await client.organizationClock.findUniqueOrThrow({
    where: { organizationId },
  });
  const time = lastWriteAt.toISOString();
  const cursorTime = cursor?.pass?.until ?? cursor?.since ?? time;
  if (cursor && (cursor.epoch !== epoch || cursorTime > time)) {
    const message = 'The server was restored from a backup. Download all records again.';
    throw new DomainError(410, { code: 'cursor_expired', message });
  }
  return { epoch, time };
}
