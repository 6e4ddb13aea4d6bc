import { randomUUID } from 'node:crypto';
import {
  REPORTS,
  getReportView,
  listSourceViews,
  parseReportContext,
} from '@siltline/domain/reports';
import type {
  BmpInventory,
  ReportHeader,
  ReportSnapshot,
  ReportType,
  SnapshotRequest,
} from '@siltline/domain/reports';
import type { Actor } from '../auth/actor';
import type { Database } from '../database/database';
import { BmpInventoryCache } from './inventory-cache';
import type { ReportScope } from './queries/scope';
import { getSnapshot, insertSnapshot, isSnapshotIdTaken } from './queries/snapshots';
import type { SnapshotIdentity } from './queries/snapshots';
import { runReportTransaction } from './report-transaction';
import { runReport } from './run-report';
import type { BatchedReport } from './run-report';

/** Includes the rows behind every figure, also those that the report does not list by default. */
function runWithAllRows(reportType: ReportType, scope: ReportScope): Promise<BatchedReport> {
  const view = getReportView(reportType, scope.parameters.groupBy);
  return runReport(reportType, scope, {}, { ...view, where: {} });
}

async function saveSources(
  { reportType: parentType, generatedAt }: ReportHeader,
  parent: SnapshotIdentity,
  scope: ReportScope,
): Promise<void> {
  for (const { reportType, view } of listSourceViews(parentType)) {
    const identity = { ...parent, id: randomUUID(), parentId: parent.id };
    const parameters = { ...scope.parameters, groupBy: view.groupBy };
    // One connection reads the next batch while the other saves this one.
    await scope.readInParallel(async (store) => {
      const report = await runWithAllRows(reportType, { ...scope, store, parameters });
      await insertSnapshot(scope.store, identity, { ...report, generatedAt }, null);
    });
  }
}

/** Returns the inventory that it saved with the report. */
async function saveReport(
  reportType: ReportType,
  identity: SnapshotIdentity,
  scope: ReportScope,
): Promise<BmpInventory | null> {
  const report = await runWithAllRows(reportType, scope);
  const inventory = REPORTS[reportType].usesLoads ? await scope.readInventory() : null;
  await insertSnapshot(scope.store, identity, report, inventory);
  await saveSources(report, identity, scope);
  return inventory;
}

/** A snapshot is not a synced record, so saving it does not take the organization's write lock. */
export async function fileReport(
  database: Database,
  { organizationId, user, settings, today }: Actor,
  { id, name, reportType, parameters }: SnapshotRequest,
  inventoryCache = new BmpInventoryCache(),
): Promise<ReportSnapshot> {
  const context = parseReportContext(reportType, parameters, settings, today);
  const identity = { id, name, parentId: null, userId: user.id };
  const store = database.getRecordStore(organizationId);
  try {
    const inventory = await runReportTransaction(
      database,
      inventoryCache,
      { organizationId, settings, today },
      (transaction) => saveReport(reportType, identity, { ...context, ...transaction }),
    );
    if (inventory) inventoryCache.setFiledInventory(store, id, inventory);
  } catch (error) {
    // A repeated request fails on its `id`, also when another process is still saving the first.
    if (!(await isSnapshotIdTaken(store, id))) throw error;
  }
  return getSnapshot(store, id);
}
