import Big from 'big.js';
import { formatDate, formatTimestamp, getLocalDate } from '../dates';
import { formatLoad } from '../loads/estimate';
import { formatAmount, formatEnumValue, groupDigits } from '../text';
import { REPORTS } from './catalog';
import { describeRange } from './ranges';
import { REPORT_FILTERS } from './types';
import type {
  ColumnKind,
  ReportHeader,
  ReportColumn,
  ReportFileFormat,
  ReportFilter,
  ReportRow,
  ReportSnapshot,
} from './types';

export const FILTER_LABELS: Record<ReportFilter, string> = {
  projectId: 'Project',
  watershedId: 'Watershed',
  inspectorId: 'Inspector',
  bmpId: 'BMP',
  bmpTypeId: 'BMP type',
  templateId: 'Checklist',
  itemKey: 'Item',
  snapshotId: 'Filed report',
};

const NUMERIC_KINDS: ColumnKind[] = [
  'count',
  'number',
  'quantity',
  'percent',
  'load',
  'credit',
  'amount',
];

export function isNumericColumn(column: ReportColumn): boolean {
  return NUMERIC_KINDS.includes(column.kind);
}

/** Formats `2026-03` as "Mar 2026". */
export function formatMonth(month: string): string {
  return formatDate(`${month}-01`).replace(' 1,', '');
}

function formatNumber(value: number): string {
  return groupDigits(new Big(value).round(3, Big.roundHalfUp).toFixed());
}

/** The text of one cell of `row`, or of one figure when `row` is the report's totals. */
export function formatCell({ key, kind }: ReportColumn, row: ReportRow): string {
  const value = row[key];
  if (value == null || value === '') return '—';
  switch (kind) {
    case 'text':
      return String(value);
    case 'enum':
    case 'status':
      return formatEnumValue(String(value));
    case 'boolean':
      return value ? 'Yes' : 'No';
    case 'date':
      return formatDate(String(value));
    case 'month':
      return formatMonth(String(value));
    case 'count':
    case 'number':
      return formatNumber(Number(value));
    case 'quantity':
      if (row.unit === 'lb/yr') return `${formatLoad(Number(value))} ${row.unit}`;
      return `${formatNumber(Number(value))} ${row.unit ?? ''}`.trim();
    case 'percent':
      return `${formatNumber(Number(value))}%`;
    case 'load':
    case 'credit':
      return formatLoad(Number(value));
    case 'amount':
      return formatAmount(String(value));
  }
}

export function formatColumnHeader({ label, unit }: ReportColumn): string {
  return unit ? `${label} (${unit})` : label;
}

export function formatCsvHeader(column: ReportColumn): string {
  if (column.kind === 'amount') return `${column.label} ($)`;
  return column.kind === 'percent' ? `${column.label} (%)` : formatColumnHeader(column);
}

/** Dates stay `YYYY-MM-DD` and numbers have no separators, so that a spreadsheet reads them. */
export function formatCsvCell(column: ReportColumn, row: ReportRow): string | number | null {
  const value = row[column.key] ?? null;
  if (value === null) return null;
  if (typeof value === 'boolean' || column.kind === 'enum' || column.kind === 'status') {
    return formatCell(column, row);
  }
  // The CSV writer would escape the text of a negative number.
  if (typeof value === 'string' || value < 0) return value;
  if (column.kind === 'load') return value.toFixed(1);
  return column.kind === 'credit' ? value.toFixed(6) : value;
}

export function describeReportRange(report: ReportHeader, timeZone: string): string {
  const generatedDate = getLocalDate(report.generatedAt, timeZone);
  return describeRange(REPORTS[report.reportType].period, report.parameters, generatedDate);
}

export function listAppliedFilters(report: ReportHeader): { filter: ReportFilter; text: string }[] {
  return REPORT_FILTERS.filter((filter) => report.filterNames[filter]).map((filter) => ({
    filter,
    text: `${FILTER_LABELS[filter]}: ${report.filterNames[filter]}`,
  }));
}

export function describeFiling(snapshot: ReportSnapshot, timeZone: string): string {
  return `Filed ${formatTimestamp(snapshot.createdAt, timeZone)} by ${snapshot.createdByName}`;
}

export function suggestSnapshotName(report: ReportHeader, timeZone: string): string {
  const range = describeReportRange(report, timeZone).replace(/^As/, 'as');
  return `${REPORTS[report.reportType].title}, ${range}`;
}

export function getReportFileName(
  { reportType, parameters, generatedAt, snapshot }: ReportHeader,
  format: ReportFileFormat,
  timeZone: string,
): string {
  const range = `${parameters.startDate}-to-${parameters.endDate}`;
  const today = getLocalDate(generatedAt, timeZone);
  const dates = { range, future: range, endDate: parameters.endDate, today };
  return `${reportType}-${dates[REPORTS[reportType].period]}${snapshot ? '-filed' : ''}.${format}`;
}
