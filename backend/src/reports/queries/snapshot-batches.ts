import type { RecordStore } from '../../database/record-store';
import { sql } from '../../database/sql';
import type { Sql } from '../../database/sql';

type BatchKind = 'rows' | 'bmps';

export async function insertBatches(
  { client, organizationId }: RecordStore,
  snapshotId: string,
  kind: BatchKind,
  batches: AsyncIterable<object[]> | Iterable<object[]>,
): Promise<void> {
  for await (const items of batches) {
    await client.executeStatement(sql`
      INSERT INTO report_snapshot_batches (organization_id, snapshot_id, kind, items)
      VALUES (${organizationId}::uuid, ${snapshotId}::uuid, ${kind}, ${JSON.stringify(items)}::jsonb)`);
  }
}

/** Selects a snapshot's rows or BMPs as `item`. Their order is `batch_id, ordinal`. */
export function buildItemQuery(store: RecordStore, snapshotId: string, kind: BatchKind): Sql {
  return sql`
    SELECT item, batch.id AS batch_id, ordinal
    FROM report_snapshot_batches batch,
         jsonb_array_elements(batch.items) WITH ORDINALITY AS element (item, ordinal)
    WHERE batch.organization_id = ${store.organizationId}::uuid
      AND batch.snapshot_id = ${snapshotId}::uuid AND batch.kind = ${kind}`;
}
