import { createNotFoundError } from '@siltline/domain/errors';
import type { BmpInventory, ReportSnapshot } from '@siltline/domain/reports';
import { idSchema } from '@siltline/domain/schemas';
import { splitIntoBatches } from '../../database/batches';
import type { RecordStore } from '../../database/record-store';
import { formatTimestampSql, raw, sql } from '../../database/sql';
import type { Sql } from '../../database/sql';
import type { BatchedReport } from '../run-report';
import { readBmpRows } from './bmp-rows';
import { ROW_BATCH_SIZE } from './cursor';
import { buildItemQuery, insertBatches } from './snapshot-batches';

export interface SnapshotIdentity extends Pick<ReportSnapshot, 'id' | 'name' | 'parentId'> {
  userId: string;
}

const SNAPSHOT_LABEL = 'filed report';

/** Newest first. `condition` refers to the table as `snapshot`. */
export function listSnapshots(
  store: RecordStore,
  condition = sql`snapshot.parent_id IS NULL`,
): Promise<ReportSnapshot[]> {
  return store.queryRows(sql`
    SELECT snapshot.id, snapshot.name, snapshot.report_type AS "reportType",
           snapshot.query AS parameters, author.display_name AS "createdByName",
           ${formatTimestampSql(sql`snapshot.created_at`)} AS "createdAt",
           snapshot.parent_id AS "parentId",
           ARRAY(
             SELECT json_build_object('id', id, 'reportType', report_type, 'groupBy', query -> 'groupBy')
             FROM report_snapshots
             WHERE organization_id = snapshot.organization_id AND parent_id = snapshot.id
             ORDER BY id
           ) AS sources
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

/** By a snapshot of any organization. */
export async function isSnapshotIdTaken({ client }: RecordStore, id: string): Promise<boolean> {
  return (
    (await client.queryRawRows(sql`SELECT FROM report_snapshots WHERE id = ${id}::uuid`)).length > 0
  );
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
  const itemQuery = buildItemQuery(store, id, 'bmps');
  const [[other], bmps] = await Promise.all([
    store.queryRows<{ inputs: Omit<BmpInventory, 'bmps'> | null }>(
      sql`SELECT ${buildSnapshotValue(store, id, 'inputs')} AS inputs`,
    ),
    readBmpRows(
      store,
      sql`SELECT item AS bmp FROM (${itemQuery}) filed ORDER BY batch_id, ordinal`,
    ),
  ]);
  return other?.inputs ? { ...other.inputs, bmps } : null;
}

/** `inventory` is `null` for a report that uses no loads. */
export async function insertSnapshot(
  store: RecordStore,
  { id, name, parentId, userId }: SnapshotIdentity,
  { rowBatches, ...header }: BatchedReport,
  inventory: BmpInventory | null,
): Promise<void> {
  const inputs = inventory && JSON.stringify({ ...inventory, bmps: undefined });
  await store.client.executeStatement(sql`
    INSERT INTO report_snapshots
      (id, organization_id, parent_id, name, report_type, query, result, inputs, created_by, created_at)
    VALUES (${id}::uuid, ${store.organizationId}::uuid, ${parentId}::uuid, ${name},
            ${header.reportType}, ${JSON.stringify(header.parameters)}::jsonb,
            ${JSON.stringify(header)}::jsonb, ${inputs}::jsonb, ${userId}::uuid,
            ${header.generatedAt}::timestamptz)`);
  await insertBatches(store, id, 'rows', rowBatches);
  await insertBatches(store, id, 'bmps', splitIntoBatches(inventory?.bmps ?? [], ROW_BATCH_SIZE));
}
