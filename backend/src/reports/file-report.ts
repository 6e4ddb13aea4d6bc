import { REPORTS, getReportView, parseReportContext } from '@siltline/domain/reports';
import type { ReportSnapshot, SnapshotRequest } from '@siltline/domain/reports';
import type { Actor } from '../auth/actor';
import type { Database } from '../database/database';
import { BmpInventoryCache } from './inventory-cache';
import { getSnapshot, insertSnapshot } from './queries/snapshots';
import { runReportTransaction } from './report-transaction';
import { encodeJson, runReport } from './run-report';

/** A snapshot is not a synced record, so saving it does not take the organization's write lock. */
export function fileReport(
  database: Database,
  { organizationId, user, settings, today }: Actor,
  { id, name, reportType, parameters }: SnapshotRequest,
  inventoryCache = new BmpInventoryCache(),
): Promise<ReportSnapshot> {
  const context = parseReportContext(reportType, parameters, settings, today);
  const viewOfAllRows = { ...getReportView(reportType, context.parameters.groupBy), where: {} };
  return runReportTransaction(database, inventoryCache, organizationId, async (transaction) => {
    const { store } = transaction;
    const scope = { ...context, ...transaction };
    const report = await runReport(reportType, scope, {}, viewOfAllRows);
    const result = Buffer.concat(await encodeJson(report));
    const inputs = REPORTS[reportType].usesLoads ? await scope.readInventory() : null;
    await insertSnapshot(store, { id, name, userId: user.id }, { header: report, result, inputs });
    return getSnapshot(store, id);
  });
}
