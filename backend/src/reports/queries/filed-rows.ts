import { getRowCondition, isNumericColumn } from '@siltline/domain/reports';
import type {
  Report,
  ReportColumn,
  ReportRow,
  ReportView,
  RowSelection,
} from '@siltline/domain/reports';
import { sql } from '../../database/sql';
import type { Sql } from '../../database/sql';
import type { ReportTransaction } from '../report-transaction';
import type { BatchedReport } from '../run-report';
import { readPageBatches } from './cursor';
import { buildItemQuery } from './snapshot-batches';
import { buildSnapshotValue } from './snapshots';
import { buildSortTerm } from './sql-table';

interface FiledRow {
  cells: ReportRow;
}

function buildCellValue(column: ReportColumn): Sql {
  const text = sql`(cells ->> ${column.key}::text)`;
  return isNumericColumn(column) ? sql`${text}::numeric` : text;
}

async function* unwrapRows(
  batches: AsyncIterable<FiledRow[]> | FiledRow[][],
): AsyncGenerator<ReportRow[]> {
  for await (const batch of batches) yield batch.map(({ cells }) => cells);
}

/** PostgreSQL selects the rows, because a filed report can have too many to load. */
export async function readFiledPage(
  { store, readInParallel }: ReportTransaction,
  snapshotId: string,
  view: ReportView,
  { subset, sort, ...page }: RowSelection,
): Promise<BatchedReport> {
  const result = buildSnapshotValue(store, snapshotId, 'result');
  const rows = sql`(${buildItemQuery(store, snapshotId, 'rows')}) AS filed (cells)
    WHERE cells @> ${JSON.stringify(getRowCondition(view, subset))}::jsonb`;
  const headerQuery = sql`SELECT ${result} AS header, (SELECT count(*) FROM ${rows}) AS "rowCount"`;
  const orderedQuery = sql`SELECT cells FROM ${rows}
    ORDER BY ${buildSortTerm(view, sort, buildCellValue)} batch_id, ordinal`;
  const [[summary], batches] = await Promise.all([
    readInParallel((parallelStore) =>
      parallelStore.queryRows<{ header: Omit<Report, 'rows'>; rowCount: number }>(headerQuery),
    ),
    readPageBatches<FiledRow>(store, orderedQuery, page),
  ]);
  if (!summary) throw new Error(`Report snapshot ${snapshotId} does not exist`);
  return { ...summary.header, rowCount: summary.rowCount, rowBatches: unwrapRows(batches) };
}
