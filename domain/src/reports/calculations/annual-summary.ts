import { ANNUAL_MEASURES, getReportView } from '../catalog';
import type { ReportView } from '../catalog';
import type { ReportData, ReportRow, ReportType } from '../types';

type ReportSummary = Pick<ReportData, 'totals' | 'notes'>;
type ReportReader = (reportType: ReportType, groupBy: string) => Promise<ReportSummary>;

/** Each value is a total of another report, so it always equals the records that it opens. */
export async function calculateAnnualSummary(readReport: ReportReader): Promise<ReportData> {
  const sources = new Map<ReportView, ReportSummary>();
  const rows: ReportRow[] = [];
  const totals: ReportRow = {};
  for (const { key, section, label, unit = null, reportType, query, totalKey } of ANNUAL_MEASURES) {
    const view = getReportView(reportType, query.groupBy);
    const source = sources.get(view) ?? (await readReport(reportType, view.groupBy));
    sources.set(view, source);
    const value = source.totals[totalKey] ?? null;
    rows.push({ key, section, measure: label, value, unit });
    totals[key] = value;
  }
  return { rows, totals, notes: [...sources.values()].flatMap(({ notes = [] }) => notes) };
}
