import { REPORTS, getReportView, parseReportContext } from '@siltline/domain/reports';
import type { ReportSnapshot, SnapshotRequest } from '@siltline/domain/reports';
import type { Actor } from '../auth/actor';
import type { Database } from '../database/database';
import { BmpInventoryCache } from './inventory-cache';
import { createReportScope } from './queries/scope';
import { getSnapshot, insertSnapshot } from './queries/snapshots';
import { collectRows, runReport } from './run-report';

/** A snapshot is not a synced record, so saving it does not take the organization's write lock. */
export function fileReport(
  database: Database,
  { organizationId, user, settings, today }: Actor,
  { id, name, reportType, parameters }: SnapshotRequest,
  inventoryCache = new BmpInventoryCache(),
): Promise<ReportSnapshot> {
  const context = parseReportContext(reportType, parameters, settings, today);
  const viewOfAllRows = { ...getReportView(reportType, context.parameters.groupBy), where: {} };
  return database.runReadTransaction(organizationId, async (store) => {
    const scope = createReportScope(context, store, inventoryCache);
    const report = await runReport(reportType, scope, {}, viewOfAllRows);
    const result = await collectRows(report);
    const inputs = REPORTS[reportType].usesLoads ? await scope.readInventory() : null;
    await insertSnapshot(store, { id, name, userId: user.id }, { result, inputs });
    return getSnapshot(store, id);
  });
}
