import { Injectable } from '@nestjs/common';
import type { StreamableFile } from '@nestjs/common';
import {
  getReportView,
  parseReportContext,
  parseRowSelection,
  selectPage,
} from '@siltline/domain/reports';
import type { ReportSnapshot, ReportType, SnapshotRequest } from '@siltline/domain/reports';
import type { Actor } from '../auth/actor';
import { splitIntoBatches } from '../database/batches';
import { Database } from '../database/database';
import { fileReport } from './file-report';
import { BmpInventoryCache } from './inventory-cache';
import { createReportScope } from './queries/scope';
import { getSnapshot, listSnapshots, readSnapshotContent } from './queries/snapshots';
import { ROW_BATCH_SIZE } from './queries/sql-table';
import { encodeReport, parseFormat } from './report-encoding';
import { runReport } from './run-report';

@Injectable()
export class ReportsService {
  constructor(
    private readonly database: Database,
    private readonly inventoryCache: BmpInventoryCache,
  ) {}

  getReport(actor: Actor, reportType: ReportType, query: unknown): Promise<StreamableFile> {
    const context = parseReportContext(reportType, query, actor.settings, actor.today);
    const selection = parseRowSelection(reportType, context.parameters.groupBy, query);
    const format = parseFormat(reportType, query);
    return this.database.runReadTransaction(actor.organizationId, async (store) => {
      const scope = createReportScope(context, store, this.inventoryCache);
      const report = await runReport(reportType, scope, selection);
      return encodeReport(report, format, actor.settings);
    });
  }

  fileReport(actor: Actor, request: SnapshotRequest): Promise<ReportSnapshot> {
    return fileReport(this.database, actor, request, this.inventoryCache);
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
