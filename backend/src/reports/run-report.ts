import { REPORTS, getReportView, readRecordFilterNames } from '@siltline/domain/reports';
import type {
  Report,
  ReportFilters,
  ReportHeader,
  ReportRow,
  ReportType,
  RowSelection,
} from '@siltline/domain/reports';
import { addBaselineDefaults } from './queries/load-changes';
import type { ReportScope } from './queries/scope';
import { getSnapshot } from './queries/snapshots';
import type { BatchedPage } from './queries/sql-table';
import { readReportPage } from './report-sources';

export type BatchedReport = ReportHeader & BatchedPage;

async function readFilterNames(scope: ReportScope): Promise<ReportFilters> {
  const { store, parameters } = scope;
  // Filed inputs can refer to a record that has been deleted since.
  const includesDeleted = Boolean(scope.hasFiledInputs || parameters.snapshotId);
  const names = await readRecordFilterNames(store, parameters, { includesDeleted });
  if (!parameters.snapshotId) return names;
  return { ...names, snapshotId: (await getSnapshot(store, parameters.snapshotId)).name };
}

export async function runReport(
  reportType: ReportType,
  requestScope: ReportScope,
  selection: RowSelection,
  view = getReportView(reportType, requestScope.parameters.groupBy),
): Promise<BatchedReport> {
  const hasBaseline = REPORTS[reportType].filters.includes('snapshotId');
  const parameters = hasBaseline
    ? await addBaselineDefaults(requestScope)
    : requestScope.parameters;
  const scope = { ...requestScope, parameters };
  return {
    reportType,
    parameters,
    filterNames: await readFilterNames(scope),
    generatedAt: new Date().toISOString(),
    columns: view.columns,
    ...(await readReportPage(reportType, scope, selection, view)),
  };
}

export async function collectRows({ rowBatches, ...header }: BatchedReport): Promise<Report> {
  const batches: ReportRow[][] = [];
  for await (const rows of rowBatches) batches.push(rows);
  return { ...header, rows: batches.flat() };
}

/** Encodes one batch at a time: as objects, 400,000 rows take several times their size as bytes. */
export async function* streamJson({
  rowBatches,
  ...header
}: BatchedReport): AsyncGenerator<Buffer> {
  yield Buffer.from(`${JSON.stringify(header).slice(0, -1)},"rows":[`);
  let isFirstBatch = true;
  for await (const rows of rowBatches) {
    if (!isFirstBatch) yield Buffer.from(',');
    yield Buffer.from(JSON.stringify(rows)).subarray(1, -1);
    isFirstBatch = false;
  }
  yield Buffer.from(']}');
}
