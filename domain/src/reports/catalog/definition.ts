import type { ResourceName } from '../../schemas';
import type { ReportColumn, ReportFilter, ReportQuery, ReportRow, ReportType } from '../types';

export interface RecordTarget {
  resource: ResourceName;
  id: string;
  projectId: string | null;
  /** Whether to open the record's form in place of its details. */
  opensForm?: boolean;
}

export interface ReportTarget {
  reportType: ReportType;
  query: ReportQuery;
  /** Opens the report as it was filed. */
  snapshotId?: string;
}

/** A headline value, read from `totals`. */
export interface ReportFigure extends ReportColumn {
  /** The rows behind the figure have these values. A count is the number of such rows. */
  where?: ReportRow;
  /** The report behind a figure whose records are not rows of its own view. */
  target?: ReportTarget;
}

/** One table of a report. */
export interface ReportView {
  groupBy: string;
  label: string;
  /** The first visible column is the row's title. */
  columns: ReportColumn[];
  figures: ReportFigure[];
  /** Limits the rows that are listed when no figure is selected. */
  where?: ReportRow;
  /** The row field whose value is the heading of the row's section. */
  sectionKey?: string;
  totalsLabel?: string;
  /** Replaces the report's own. */
  emptyMessage?: string;
  getRecord?: (row: ReportRow) => RecordTarget | null;
  /** The report behind a cell. It inherits the range and filters that it does not set. */
  getDrillDown?: (row: ReportRow, columnKey: string) => ReportTarget | null;
}

export const REPORT_CATEGORIES = [
  'Annual report',
  'Loads and maintenance',
  'Inspections',
  'Office',
] as const;

export interface ReportDefinition {
  title: string;
  question: string;
  category: (typeof REPORT_CATEGORIES)[number];
  /** The part of the range that matters. `future` is a range that starts today by default. */
  period: 'range' | 'future' | 'endDate' | 'today';
  filters: ReportFilter[];
  /** The first view is the default. */
  views: [ReportView, ...ReportView[]];
  emptyMessage: string;
  /** Whether a snapshot keeps the load inputs, so that `load-changes` can compare with it. */
  usesLoads?: boolean;
  /** The reports whose totals are this one's values. They are filed with it. */
  sources?: readonly ReportTarget[];
  hasPdf?: boolean;
}

export function createRecordGetter(
  resource: ResourceName,
  idKey: string,
): (row: ReportRow) => RecordTarget | null {
  return ({ [idKey]: id, projectId }) =>
    id ? { resource, id: String(id), projectId: projectId ? String(projectId) : null } : null;
}

export function createCountFigure(key: string, label: string, where: ReportRow): ReportFigure {
  return { key, label, kind: 'count', where };
}
