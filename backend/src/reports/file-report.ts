import { REPORTS, getReportView, parseReportContext } from '@siltline/domain/reports';
import type { ReportSnapshot, SnapshotRequest } from '@siltline/domain/reports';
import type { Actor } from '../auth/actor';
import type { Database } from '../database/database';
import { readBmpInventory } from './queries/inventory';
import { getSnapshot, insertSnapshot } from './queries/snapshots';
import { collectRows, runReport } from './run-report';

/** A snapshot is not a synced record, so saving it does not take the organization's write lock. */
export function fileReport(
  database: Database,
  { organizationId, user, settings, today }: Actor,
  { id, name, reportType, parameters }: SnapshotRequest,
): Promise<ReportSnapshot> {
  const context = parseReportContext(reportType, parameters, settings, today);
  const viewOfAllRows = { ...getReportView(reportType, context.parameters.groupBy), where: {} };
  return database.runReadTransaction(organizationId, async (store) => {
    const report = await runReport(reportType, { ...context, store }, {}, viewOfAllRows);
    const result = await collectRows(report);
    const inputs = REPORTS[reportType].usesLoads ? await readBmpInventory(store) : null;
    await insertSnapshot(store, { id, name, userId: user.id }, { result, inputs });
    return getSnapshot(store, id);
  });
}
