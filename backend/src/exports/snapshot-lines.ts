import type { Report, ReportRow } from '@siltline/domain/reports';
import { readPages } from '../database/record-pages';
import type { RecordStore } from '../database/record-store';
import { formatTimestampSql, sql } from '../database/sql';
import { streamJson } from '../reports/run-report';

async function* readRowBatches(
  store: RecordStore,
  snapshotId: string,
): AsyncGenerator<ReportRow[]> {
  const pages = readPages<{ items: ReportRow[] }>(store, {
    table: sql`report_snapshot_batches`,
    selectList: sql`items`,
    condition: sql`snapshot_id = ${snapshotId}::uuid AND kind = 'rows'`,
    pageSize: 1,
  });
  for await (const batches of pages) yield batches.flatMap(({ items }) => items);
}

/** One JSON line for each filed report. A line comes in pieces, because it can be very long. */
export async function* streamSnapshotLines(store: RecordStore): AsyncGenerator<string | Buffer> {
  const snapshots = await store.queryRows<{ id: string; result: Omit<Report, 'rows'> }>(sql`
    SELECT id, parent_id AS "parentId", name, report_type AS "reportType", query, result,
           created_by AS "createdBy", ${formatTimestampSql(sql`created_at`)} AS "createdAt"
    FROM report_snapshots WHERE organization_id = ${store.organizationId}::uuid ORDER BY id`);
  for (const { result, ...snapshot } of snapshots) {
    yield `${JSON.stringify(snapshot).slice(0, -1)},"result":`;
    yield* streamJson({ ...result, rowBatches: readRowBatches(store, snapshot.id) });
    yield '}\n';
  }
}
