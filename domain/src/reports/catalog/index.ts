import { PICKER_FILTERS, REPORT_TYPES } from '../types';
import type { PickerFilter, ReportFileFormat, ReportType } from '../types';
import { annualSummary, loadChanges, missingData } from './annual';
import { complaints, planReviews, workItems } from './cases';
import { REPORT_CATEGORIES } from './definition';
import type { ReportDefinition, ReportView } from './definition';
import { bonds, fees } from './finance';
import { checklistFindings, inspectionLog } from './inspections';
import { bmpLoads, loadCredits, maintenanceDue, targetProgress } from './loads';
import { inspectionFrequency, inspectionWorkload } from './schedules';

export * from './annual-measures';
export { getPollutantKey } from './columns';
export type * from './definition';

export const REPORTS: Record<ReportType, ReportDefinition> = {
  'bmp-loads': bmpLoads,
  'load-credits': loadCredits,
  'target-progress': targetProgress,
  'maintenance-due': maintenanceDue,
  'inspection-log': inspectionLog,
  'inspection-frequency': inspectionFrequency,
  'inspection-workload': inspectionWorkload,
  'checklist-findings': checklistFindings,
  'work-items': workItems,
  'plan-reviews': planReviews,
  complaints,
  fees,
  bonds,
  'annual-summary': annualSummary,
  'missing-data': missingData,
  'load-changes': loadChanges,
};

export const REPORT_GROUPS = REPORT_CATEGORIES.map((category) => ({
  category,
  reportTypes: REPORT_TYPES.filter((reportType) => REPORTS[reportType].category === category),
}));

export function isReportType(value: unknown): value is ReportType {
  return REPORT_TYPES.some((reportType) => reportType === value);
}

export function listPickerFilters(reportType: ReportType): PickerFilter[] {
  return PICKER_FILTERS.filter((filter) => REPORTS[reportType].filters.includes(filter));
}

export function listFileFormats(reportType: ReportType): ReportFileFormat[] {
  return REPORTS[reportType].hasPdf ? ['csv', 'pdf'] : ['csv'];
}

/** Returns the default view when no view has `groupBy`. */
export function getReportView(reportType: ReportType, groupBy?: string): ReportView {
  const { views } = REPORTS[reportType];
  return views.find((view) => view.groupBy === groupBy) ?? views[0];
}

export function getEmptyMessage(reportType: ReportType, groupBy?: string): string {
  return getReportView(reportType, groupBy).emptyMessage ?? REPORTS[reportType].emptyMessage;
}
