import { ANNUAL_MEASURES, getReportView } from '../catalog';
import type { ReportView } from '../catalog';
import type { ReportData, ReportType } from '../types';

type ReportSummary = Pick<ReportData, 'totals' | 'notes'>;
type ReportReader = (reportType: ReportType, groupBy: string) => Promise<ReportSummary>;

/** Each value is a total of another report, so it always equals the records that it opens. */
export async function calculateAnnualSummary(readReport: ReportReader): Promise<ReportData> {
  const sources = new Map<ReportView, Promise<ReportSummary>>();
  const rows = await Promise.all(
    ANNUAL_MEASURES.map(
      async ({ key, section, label, unit = null, reportType, query, totalKey }) => {
        const view = getReportView(reportType, query.groupBy);
        const source = sources.get(view) ?? readReport(reportType, view.groupBy);
        sources.set(view, source);
        return {
          key,
          section,
          measure: label,
          value: (await source).totals[totalKey] ?? null,
          unit,
        };
      },
    ),
  );
  const summaries = await Promise.all(sources.values());
  return {
    rows,
    totals: Object.fromEntries(rows.map(({ key, value }) => [key, value])),
    notes: summaries.flatMap(({ notes = [] }) => notes),
  };
}
