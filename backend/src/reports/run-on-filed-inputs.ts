import { getLocalDate } from '@siltline/domain/dates';
import { createValidationError } from '@siltline/domain/errors';
import { parseReportContext, parseRowSelection } from '@siltline/domain/reports';
import type { ReportSnapshot, ReportType } from '@siltline/domain/reports';
import type { Settings } from '@siltline/domain/schemas';
import type { ReportTransaction } from './report-transaction';
import { runReport } from './run-report';
import type { BatchedReport } from './run-report';

interface ReportRequest {
  reportType: ReportType;
  query: unknown;
  settings: Settings;
}

/** Runs a report on the load inputs of `snapshot`, with the maintenance flags of its day. */
export async function runOnFiledInputs(
  transaction: ReportTransaction,
  snapshot: ReportSnapshot,
  { reportType, query, settings }: ReportRequest,
): Promise<BatchedReport> {
  const filingDate = getLocalDate(snapshot.createdAt, settings.timeZone);
  const context = parseReportContext(reportType, query, settings, filingDate);
  const selection = parseRowSelection(reportType, context.parameters.groupBy, query);
  const inventory = await transaction.readFiledInventory(snapshot.parentId ?? snapshot.id);
  if (!inventory) {
    throw createValidationError({ reportType: 'This filed report does not include loads.' });
  }
  const scope = {
    ...context,
    ...transaction,
    hasFiledInputs: true,
    readInventory: async () => inventory,
  };
  return { ...(await runReport(reportType, scope, selection)), generatedAt: snapshot.createdAt };
}
