import type { CalendarDate, Timestamp } from '../dates';
import type { Settings } from '../schemas';

export const REPORT_TYPES = [
  'bmp-loads',
  'load-credits',
  'target-progress',
  'maintenance-due',
  'inspection-log',
  'inspection-frequency',
  'inspection-workload',
  'checklist-findings',
  'work-items',
  'plan-reviews',
  'complaints',
  'fees',
  'bonds',
  'annual-summary',
  'missing-data',
  'load-changes',
] as const;
export type ReportType = (typeof REPORT_TYPES)[number];

/** The reports that can run on a filed report's load inputs, to list the BMPs behind its cells. */
export const FILED_INPUT_REPORT_TYPES: readonly ReportType[] = ['load-credits', 'target-progress'];

export const REPORT_FILTERS = [
  'projectId',
  'watershedId',
  'inspectorId',
  'bmpId',
  'bmpTypeId',
  'templateId',
  'itemKey',
  'snapshotId',
] as const;
export type ReportFilter = (typeof REPORT_FILTERS)[number];
export type ReportFilters = Partial<Record<ReportFilter, string>>;

export const FILTER_RESOURCES = {
  projectId: 'projects',
  watershedId: 'watersheds',
  inspectorId: 'users',
  bmpId: 'bmps',
  bmpTypeId: 'bmp-types',
  templateId: 'templates',
} as const;

/** The filters that have a record picker. The others are set by opening a count. */
export const PICKER_FILTERS = ['projectId', 'watershedId', 'inspectorId'] as const;
export type PickerFilter = (typeof PICKER_FILTERS)[number];

/** As `watershedId` or `inspectorId`, selects the records that have none. */
export const UNASSIGNED = 'none';

export type ReportFileFormat = 'csv' | 'pdf';

/** Both days are included. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** Everything that decides a report's rows and totals. */
export interface ReportParameters extends DateRange, ReportFilters {
  groupBy: string;
}

/** Chooses among a report's rows, and leaves its totals as they are. */
export interface RowSelection {
  /** The key of a figure, to list the rows behind it. */
  subset?: string;
  /** A column key, with a leading "-" for descending order. */
  sort?: string;
  limit?: number;
  offset?: number;
}

/** The query of a report. Only a filed one takes `reportType`: the report to run on its load inputs. */
export type ReportQuery = Partial<ReportParameters> & RowSelection & { reportType?: ReportType };

export type CellValue = string | number | boolean | null;

/** Keyed by column key. A row may also hold ids and flags that no column shows. */
export type ReportRow = Record<string, CellValue>;

export type ColumnKind =
  | 'text'
  | 'enum'
  | 'status'
  | 'boolean'
  | 'date'
  | 'month'
  | 'count'
  | 'number'
  | 'quantity'
  | 'percent'
  | 'load'
  | 'credit'
  | 'amount';

export interface ReportColumn {
  key: string;
  label: string;
  kind: ColumnKind;
  unit?: string;
  /** Left off screens. A hidden column is still in the CSV. */
  isHidden?: boolean;
}

export interface ReportData {
  rows: ReportRow[];
  /** Keyed by column key or figure key. */
  totals: ReportRow;
  /** Sentences that qualify the totals. */
  notes?: string[];
}

export interface ReportPage extends ReportData {
  /** The number of rows before `limit` and `offset`. */
  rowCount: number;
}

export interface ReportHeader {
  reportType: ReportType;
  columns: ReportColumn[];
  parameters: ReportParameters;
  /** The display name of each filter's value. */
  filterNames: ReportFilters;
  generatedAt: Timestamp;
  /** Present on a filed report. */
  snapshot?: ReportSnapshot;
}

/** The response of `GET /reports/:reportType`. */
export type Report = ReportHeader & ReportPage;

/** The response of `GET /report-snapshots/:id`. */
export type FiledReport = Report & { snapshot: ReportSnapshot };

export interface ReportSnapshot {
  id: string;
  name: string;
  reportType: ReportType;
  parameters: ReportParameters;
  createdAt: Timestamp;
  createdByName: string;
  /** The summary that this report was filed with. */
  parentId: string | null;
  /** The reports that were filed with this one, because they list the records behind its values. */
  sources: { id: string; reportType: ReportType; groupBy: string }[];
}

export interface ReportContext {
  parameters: ReportParameters;
  settings: Settings;
  today: CalendarDate;
}
