import { createNotFoundError } from '@siltline/domain/errors';
import type { BmpInventory, ReportHeader, ReportSnapshot } from '@siltline/domain/reports';
import { idSchema } from '@siltline/domain/schemas';
import type { RecordStore } from '../../database/record-store';
import { formatTimestampSql, raw, sql } from '../../database/sql';
import type { Sql } from '../../database/sql';
import { readBmpRows } from './bmp-rows';

interface SnapshotContent {
  header: ReportHeader;
  /** The report as UTF-8 JSON, with the rows behind every figure, also those not listed by default. */
  result: Buffer;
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

export function buildSnapshotValue(
  store: RecordStore,
  id: string,
  column: 'result' | 'inputs',
): Sql {
  return sql`(SELECT ${raw(column)} FROM report_snapshots
    WHERE organization_id = ${store.organizationId}::uuid AND id = ${id}::uuid)`;
}

export async function readSnapshotInputs(
  store: RecordStore,
  id: string,
): Promise<BmpInventory | null> {
  const inputs = buildSnapshotValue(store, id, 'inputs');
  const [[other], bmps] = await Promise.all([
    store.queryRows<{ inputs: Omit<BmpInventory, 'bmps'> | null }>(
      sql`SELECT ${inputs} - 'bmps' AS inputs`,
    ),
    readBmpRows(store, sql`SELECT jsonb_array_elements(${inputs} -> 'bmps') AS bmp`),
  ]);
  return other?.inputs ? { ...other.inputs, bmps } : null;
}

/** Leaves an existing snapshot with the same `id` unchanged. */
export async function insertSnapshot(
  store: RecordStore,
  { id, name, userId }: { id: string; name: string; userId: string },
  { header, result, inputs }: SnapshotContent,
): Promise<void> {
  await store.client.executeStatement(sql`
    INSERT INTO report_snapshots
      (id, organization_id, name, report_type, query, result, inputs, created_by, created_at)
    VALUES (${id}::uuid, ${store.organizationId}::uuid, ${name}, ${header.reportType},
            ${JSON.stringify(header.parameters)}::jsonb, convert_from(${result}::bytea, 'UTF8')::jsonb,
            ${inputs && JSON.stringify(inputs)}::jsonb, ${userId}::uuid,
            ${header.generatedAt}::timestamptz)
    ON CONFLICT (id) DO NOTHING`);
}
