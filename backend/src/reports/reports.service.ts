import { Injectable } from '@nestjs/common';
import type { StreamableFile } from '@nestjs/common';
import {
  REPORTS,
  calculateDashboard,
  getReportView,
  parseReportContext,
  parseRowSelection,
  readRecordFilterNames,
  selectPage,
} from '@siltline/domain/reports';
import type {
  Dashboard,
  ReportFilters,
  ReportSnapshot,
  ReportType,
  RowSelection,
  SnapshotRequest,
} from '@siltline/domain/reports';
import type { Actor } from '../auth/actor';
import { splitIntoBatches } from '../database/batches';
import { Database } from '../database/database';
import { readDashboardInputs } from './queries/dashboard';
import { readBmpInventory } from './queries/inventory';
import { addBaselineDefaults } from './queries/load-changes';
import type { ReportScope } from './queries/scope';
import {
  getSnapshot,
  insertSnapshot,
  listSnapshots,
  readSnapshotContent,
} from './queries/snapshots';
import { ROW_BATCH_SIZE } from './queries/sql-table';
import { collectRows, encodeReport, parseFormat } from './report-encoding';
import type { BatchedReport } from './report-encoding';
import { readReportPage } from './report-sources';

async function readFilterNames({ store, parameters }: ReportScope): Promise<ReportFilters> {
  const names = await readRecordFilterNames(store, parameters);
  if (!parameters.snapshotId) return names;
  return { ...names, snapshotId: (await getSnapshot(store, parameters.snapshotId)).name };
}

async function runReport(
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

@Injectable()
export class ReportsService {
  constructor(private readonly database: Database) {}

  getReport(actor: Actor, reportType: ReportType, query: unknown): Promise<StreamableFile> {
    const context = parseReportContext(reportType, query, actor.settings, actor.today);
    const selection = parseRowSelection(reportType, context.parameters.groupBy, query);
    const format = parseFormat(reportType, query);
    return this.database.runReadTransaction(actor.organizationId, async (store) => {
      const report = await runReport(reportType, { ...context, store }, selection);
      return encodeReport(report, format, actor.settings);
    });
  }

  async getDashboard(actor: Actor): Promise<Dashboard> {
    const inputs = await this.database.runReadTransaction(actor.organizationId, (store) =>
      readDashboardInputs(store, actor),
    );
    return calculateDashboard(inputs, actor.settings, new Date().toISOString());
  }

  /** A snapshot is not a synced record, so saving it does not take the organization's write lock. */
  fileReport(actor: Actor, request: SnapshotRequest): Promise<ReportSnapshot> {
    const { id, name, reportType } = request;
    const context = parseReportContext(reportType, request.parameters, actor.settings, actor.today);
    const viewOfAllRows = { ...getReportView(reportType, context.parameters.groupBy), where: {} };
    return this.database.runReadTransaction(actor.organizationId, async (store) => {
      const report = await runReport(reportType, { ...context, store }, {}, viewOfAllRows);
      const result = await collectRows(report);
      const inputs = REPORTS[reportType].usesLoads ? await readBmpInventory(store) : null;
      await insertSnapshot(store, { id, name, userId: actor.user.id }, { result, inputs });
      return getSnapshot(store, id);
    });
  }

  listSnapshots(actor: Actor): Promise<ReportSnapshot[]> {
    return listSnapshots(this.database.getRecordStore(actor.organizationId));
  }

  async getFiledReport(actor: Actor, id: string, query: unknown): Promise<StreamableFile> {
    const store = this.database.getRecordStore(actor.organizationId);
    const snapshot = await getSnapshot(store, id);
    const { reportType, parameters } = snapshot;
    const selection = parseRowSelection(reportType, parameters.groupBy, query);
    const format = parseFormat(reportType, query);
    const { rows: allRows, ...header } = await readSnapshotContent(store, id, 'result');
    const view = getReportView(reportType, parameters.groupBy);
    const { rows, rowCount } = selectPage(
      view,
      { rows: allRows, totals: header.totals },
      selection,
    );
    const rowBatches = splitIntoBatches(rows, ROW_BATCH_SIZE);
    return encodeReport({ ...header, snapshot, rowCount, rowBatches }, format, actor.settings);
  }
}
