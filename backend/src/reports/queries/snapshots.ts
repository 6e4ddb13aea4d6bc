import { createNotFoundError } from '@siltline/domain/errors';
import type { BmpInventory, Report, ReportSnapshot } from '@siltline/domain/reports';
import { idSchema } from '@siltline/domain/schemas';
import type { RecordStore } from '../../database/record-store';
import { formatTimestampSql, raw, sql } from '../../database/sql';

export interface SnapshotContent {
  /** Holds the rows behind every figure, also those that are not listed by default. */
  result: Report;
  /** `null` for a report that uses no loads. */
  inputs: BmpInventory | null;
}

const SNAPSHOT_LABEL = 'filed report';

/** Newest first. `condition` refers to the table as `snapshot`. */
export function listSnapshots(
  store: RecordStore,
  condition = sql`TRUE`,
): Promise<ReportSnapshot[]> {
  return store.queryRows(sql`
    SELECT snapshot.id, snapshot.name, snapshot.report_type AS "reportType",
           snapshot.query AS parameters, author.display_name AS "createdByName",
           ${formatTimestampSql(sql`snapshot.created_at`)} AS "createdAt"
    FROM report_snapshots snapshot
    JOIN users author ON author.id = snapshot.created_by
    WHERE snapshot.organization_id = ${store.organizationId}::uuid AND ${condition}
    ORDER BY snapshot.created_at DESC, snapshot.id`);
}

export async function getSnapshot(store: RecordStore, id: string): Promise<ReportSnapshot> {
  const isId = idSchema.safeParse(id).success;
  const [snapshot] = isId ? await listSnapshots(store, sql`snapshot.id = ${id}::uuid`) : [];
  if (!snapshot) throw createNotFoundError(SNAPSHOT_LABEL);
  return snapshot;
}

export async function readSnapshotContent<Column extends keyof SnapshotContent>(
  store: RecordStore,
  id: string,
  column: Column,
): Promise<SnapshotContent[Column]> {
  const [row] = await store.client.queryRawRows<SnapshotContent>(sql`
    SELECT ${raw(column)} FROM report_snapshots
    WHERE organization_id = ${store.organizationId}::uuid AND id = ${id}::uuid`);
  if (!row) throw createNotFoundError(SNAPSHOT_LABEL);
  return row[column];
}

/** Leaves an existing snapshot with the same `id` unchanged. */
export async function insertSnapshot(
  store: RecordStore,
  { id, name, userId }: { id: string; name: string; userId: string },
  { result, inputs }: SnapshotContent,
): Promise<void> {
  await store.client.executeStatement(sql`
    INSERT INTO report_snapshots
      (id, organization_id, name, report_type, query, result, inputs, created_by, created_at)
    VALUES (${id}::uuid, ${store.organizationId}::uuid, ${name}, ${result.reportType},
            ${JSON.stringify(result.parameters)}::jsonb, ${JSON.stringify(result)}::jsonb,
            ${inputs && JSON.stringify(inputs)}::jsonb, ${userId}::uuid,
            ${result.generatedAt}::timestamptz)
    ON CONFLICT (id) DO NOTHING`);
}
