import { Injectable } from '@nestjs/common';
import type { StreamableFile } from '@nestjs/common';
import { parseInput } from '@siltline/domain/errors';
import {
  filedInputQuerySchema,
  getReportView,
  parseReportContext,
  parseRowSelection,
} from '@siltline/domain/reports';
import type { ReportSnapshot, ReportType, SnapshotRequest } from '@siltline/domain/reports';
import type { Actor, OrganizationContext } from '../auth/actor';
import { Database } from '../database/database';
import { fileReport } from './file-report';
import { BmpInventoryCache } from './inventory-cache';
import { readFiledPage } from './queries/filed-rows';
import { getSnapshot, listSnapshots } from './queries/snapshots';
import { encodeReport, parseFormat } from './report-encoding';
import { runReportTransaction } from './report-transaction';
import type { ReportTransaction } from './report-transaction';
import { runOnFiledInputs } from './run-on-filed-inputs';
import { runReport } from './run-report';
import type { BatchedReport } from './run-report';

function readFiledReport(
  transaction: ReportTransaction,
  { id, reportType, parameters: { groupBy } }: ReportSnapshot,
  query: unknown,
): Promise<BatchedReport> {
  const selection = parseRowSelection(reportType, groupBy, query);
  return readFiledPage(transaction, id, getReportView(reportType, groupBy), selection);
}

@Injectable()
export class ReportsService {
  constructor(
    private readonly database: Database,
    private readonly inventoryCache: BmpInventoryCache,
  ) {}

  getReport(
    organization: OrganizationContext,
    reportType: ReportType,
    query: unknown,
  ): Promise<StreamableFile> {
    const { settings, today } = organization;
    const context = parseReportContext(reportType, query, settings, today);
    const selection = parseRowSelection(reportType, context.parameters.groupBy, query);
    const format = parseFormat(reportType, query);
    return this.runTransaction(organization, async (transaction) => {
      const report = await runReport(reportType, { ...context, ...transaction }, selection);
      return encodeReport(report, format, settings);
    });
  }

  fileReport(actor: Actor, request: SnapshotRequest): Promise<ReportSnapshot> {
    return fileReport(this.database, actor, request, this.inventoryCache);
  }

  listSnapshots(actor: Actor): Promise<ReportSnapshot[]> {
    return listSnapshots(this.database.getRecordStore(actor.organizationId));
  }

  getFiledReport(actor: Actor, id: string, query: unknown): Promise<StreamableFile> {
    return this.runTransaction(actor, async (transaction) => {
      const snapshot = await getSnapshot(transaction.store, id);
      const { reportType } = parseInput(filedInputQuerySchema, query);
      const format = parseFormat(reportType ?? snapshot.reportType, query);
      const { settings } = actor;
      const report = reportType
        ? await runOnFiledInputs(transaction, snapshot, { reportType, query, settings })
        : await readFiledReport(transaction, snapshot, query);
      return encodeReport({ ...report, snapshot }, format, settings);
    });
  }

  private runTransaction<Result>(
    organization: OrganizationContext,
    callback: (transaction: ReportTransaction) => Promise<Result>,
  ): Promise<Result> {
    return runReportTransaction(this.database, this.inventoryCache, organization, callback);
  }
}
