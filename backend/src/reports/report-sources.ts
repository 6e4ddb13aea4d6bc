import {
  calculateAnnualSummary,
  calculateBmpLoads,
  calculateBonds,
  calculateInspectionFrequency,
  calculateInspectionWorkload,
  calculateLoadCredits,
  calculateMaintenanceDue,
  calculateTargetProgress,
  getReportView,
  listIncompleteBmps,
  selectPage,
} from '@siltline/domain/reports';
import type { ReportData, ReportType, RowSelection } from '@siltline/domain/reports';
import { splitIntoBatches } from '../database/batches';
import { buildComplaints, buildPlanReviews, buildWorkItems } from './queries/cases';
import { ROW_BATCH_SIZE } from './queries/cursor';
import { buildFees, readBondBatches } from './queries/finance';
import { readChecklistFindings } from './queries/findings';
import { buildMissingData } from './queries/incomplete-records';
import { buildInspectionLog } from './queries/inspections';
import { readLoadChanges } from './queries/load-changes';
import type { ReportScope } from './queries/scope';
import { readInspectedSites, readWorkloadInputs } from './queries/sites';
import { selectSqlPage } from './queries/sql-table';
import type { BatchedPage, SqlTable } from './queries/sql-table';

const TOTALS_ONLY: RowSelection = { limit: 0 };

type ReportSource = (scope: ReportScope) => SqlTable | Promise<SqlTable | ReportData>;

function createInventorySource(calculateReport: typeof calculateBmpLoads): ReportSource {
  return async (scope) => calculateReport(await scope.readInventory(), scope);
}

const REPORT_SOURCES: Record<ReportType, ReportSource> = {
  'bmp-loads': createInventorySource(calculateBmpLoads),
  'load-credits': createInventorySource(calculateLoadCredits),
  'target-progress': createInventorySource(calculateTargetProgress),
  'maintenance-due': createInventorySource(calculateMaintenanceDue),
  'inspection-log': buildInspectionLog,
  'inspection-frequency': async (scope) =>
    calculateInspectionFrequency(await readInspectedSites(scope), scope),
  'inspection-workload': async (scope) =>
    calculateInspectionWorkload(await readWorkloadInputs(scope), scope),
  'checklist-findings': readChecklistFindings,
  'work-items': buildWorkItems,
  'plan-reviews': buildPlanReviews,
  complaints: buildComplaints,
  fees: buildFees,
  bonds: async (scope) => calculateBonds(await readBondBatches(scope), scope),
  'annual-summary': (scope) =>
    calculateAnnualSummary((reportType, view) => {
      const parameters = { ...scope.parameters, groupBy: view.groupBy };
      return readReportPage(reportType, { ...scope, parameters }, TOTALS_ONLY, view);
    }),
  'missing-data': async (scope) =>
    buildMissingData(scope, listIncompleteBmps(await scope.readInventory(), scope.parameters)),
  'load-changes': readLoadChanges,
};

export async function readReportPage(
  reportType: ReportType,
  scope: ReportScope,
  selection: RowSelection,
  view = getReportView(reportType, scope.parameters.groupBy),
): Promise<BatchedPage> {
  const source = await REPORT_SOURCES[reportType](scope);
  if ('query' in source) return selectSqlPage(scope, view, source, selection);
  const { rows, ...page } = selectPage(view, source, selection);
  return { ...page, rowBatches: splitIntoBatches(rows, ROW_BATCH_SIZE) };
}
