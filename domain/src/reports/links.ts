/** What a screen shows of a report, and where its figures, cells and rows lead. */
import { groupItems } from './calculations/aggregate';
import { REPORTS, getReportView } from './catalog';
import type { RecordTarget, ReportFigure, ReportTarget, ReportView } from './catalog';
import { formatCell } from './format';
import { FILED_INPUT_REPORT_TYPES } from './types';
import type { FiledReport, Report, ReportColumn, ReportQuery, ReportRow } from './types';

export interface FigureDisplay {
  key: string;
  label: string;
  text: string;
  unit?: string;
  /** The report that lists the records behind the figure. */
  target: ReportTarget | null;
}

/** Each row is one line of a form, with a label column and a value column. */
export interface ReportSection {
  heading: string;
  rows: ReportRow[];
}

function getView(report: Report): ReportView {
  return getReportView(report.reportType, report.parameters.groupBy);
}

export function listVisibleColumns(report: Report): ReportColumn[] {
  return report.columns.filter((column) => !column.isHidden);
}

/** Whether the rows are those that were filed, and not calculated from the filed inputs. */
function hasFiledRows(report: Report): report is FiledReport {
  const { snapshot } = report;
  return Boolean(
    snapshot && getReportView(snapshot.reportType, snapshot.parameters.groupBy) === getView(report),
  );
}

function inheritParameters({ parameters }: Report, target: ReportTarget): ReportQuery {
  const query: ReportQuery = { startDate: parameters.startDate, endDate: parameters.endDate };
  for (const filter of REPORTS[target.reportType].filters) query[filter] = parameters[filter];
  const entries = Object.entries({ ...query, ...target.query }).filter(([, value]) => value);
  return Object.fromEntries(entries);
}

/** Gives `target` the range and filters of `report`, and its load inputs if it is filed with them. */
function completeTarget(report: Report, target: ReportTarget): ReportTarget {
  const { reportType } = target;
  const query = inheritParameters(report, target);
  return report.snapshot && FILED_INPUT_REPORT_TYPES.includes(reportType)
    ? { reportType, query: { ...query, reportType }, snapshotId: report.snapshot.id }
    : { reportType, query };
}

function getFigureTarget(
  report: Report,
  { key, where, target }: ReportFigure,
): ReportTarget | null {
  const { reportType, parameters } = report;
  if (!where) return target ? completeTarget(report, target) : null;
  if (hasFiledRows(report))
    return { reportType, query: { subset: key }, snapshotId: report.snapshot.id };
  return completeTarget(report, {
    reportType,
    query: { groupBy: parameters.groupBy, subset: key },
  });
}

export function listFigures(report: Report): FigureDisplay[] {
  return getView(report)
    .figures.filter((figure) => !figure.isHidden && figure.key in report.totals)
    .map((figure) => {
      const { key, label, unit } = figure;
      const text = formatCell(figure, report.totals);
      return { key, label, unit, text, target: getFigureTarget(report, figure) };
    });
}

export function getTotalsLabel(report: Report): string {
  return getView(report).totalsLabel ?? 'Total';
}

export function getSubsetLabel(report: Report, subset: string | undefined): string | undefined {
  return getView(report).figures.find((figure) => figure.key === subset)?.label;
}

function findFiledTarget(
  { snapshot }: Report,
  { reportType, query }: ReportTarget,
): ReportTarget | null {
  const view = getReportView(reportType, query.groupBy);
  const source = snapshot?.sources.find(
    (item) => getReportView(item.reportType, item.groupBy) === view,
  );
  if (!source) return null;
  return { reportType, query: query.subset ? { subset: query.subset } : {}, snapshotId: source.id };
}

/** The report behind one cell. A cell that is empty or zero has none. */
export function getCellTarget(report: Report, row: ReportRow, key: string): ReportTarget | null {
  const target = row[key] ? getView(report).getDrillDown?.(row, key) : null;
  if (!target) return null;
  return findFiledTarget(report, target) ?? completeTarget(report, target);
}

/** A row opens its record, or else the report behind its first linked cell. */
export function getRowTarget(report: Report, row: ReportRow): RecordTarget | ReportTarget | null {
  return (
    getView(report).getRecord?.(row) ??
    report.columns.map(({ key }) => getCellTarget(report, row, key)).find(Boolean) ??
    null
  );
}

/** Returns `null` for a report that is one table. */
export function listSections(report: Report): ReportSection[] | null {
  const { sectionKey } = getView(report);
  if (!sectionKey) return null;
  const rowsByHeading = groupItems(report.rows, (row) => String(row[sectionKey]));
  return [...rowsByHeading].map(([heading, rows]) => ({ heading, rows }));
}
