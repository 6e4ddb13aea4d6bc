import type { Timestamp } from '@siltline/domain/dates';
import type { ResourceName } from '@siltline/domain/schemas';
import type { RecordStore } from '../database/record-store';
import { sql } from '../database/sql';

/** Returns `records` with the values that they had at `time`. A `time` of `null` means now. */
export async function rewindRecords<Fields extends { id: string }>(
  store: RecordStore,
  resource: ResourceName,
  records: Fields[],
  time: Timestamp | null,
): Promise<Fields[]> {
  const changes = await store.queryRows<{ id: string; previousValues: Partial<Fields> | null }>(
    sql`SELECT record_id AS id, previous_values AS "previousValues" FROM record_history
        WHERE organization_id = ${store.organizationId}::uuid AND resource = ${resource}
          AND record_id = ANY(${records.map(({ id }) => id)}::uuid[])
          AND changed_at > ${time}::timestamptz
        ORDER BY record_history.id DESC`,
  );
  return records.map((record) =>
    changes
      .filter(({ id }) => id === record.id)
      .reduce((fields, { previousValues }) => ({ ...fields, ...previousValues }), record),
  );
}
