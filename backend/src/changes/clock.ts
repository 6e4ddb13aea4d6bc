import type { Timestamp } from '@siltline/domain/dates';
import { DomainError } from '@siltline/domain/errors';
import type { RecordStore } from '../database/record-store';
import { formatTimestampSql, sql } from '../database/sql';
import { PREPARED } from '../database/sql-client';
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
  const [clock] = await client.queryRawRows<Clock>(
    sql`SELECT epoch, ${formatTimestampSql(sql`last_write_at`)} AS time
        FROM organization_clocks WHERE organization_id = ${organizationId}`,
    PREPARED,
  );
  if (!clock) throw new Error(`Organization ${organizationId} has no clock row`);
  const { epoch, time } = clock;
  const cursorTime = cursor?.pass?.until ?? cursor?.since ?? time;
  if (cursor && (cursor.epoch !== epoch || cursorTime > time)) {
    const message = 'The server was restored from a backup. Download all records again.';
    throw new DomainError(410, { code: 'cursor_expired', message });
  }
  return clock;
}
