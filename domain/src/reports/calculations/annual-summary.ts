import { ANNUAL_MEASURES, getReportView } from '../catalog';
import type { AnnualMeasure, ReportView } from '../catalog';
import type { ReportData, ReportType } from '../types';
import { groupItems } from './aggregate';

const IMPORTED_DATES_NOTE = 'An imported last inspection date does not count as an inspection.';

type ReportSummary = Pick<ReportData, 'totals' | 'notes'>;

/** `view` has only the figures that the summary needs. */
type ReportReader = (reportType: ReportType, view: ReportView) => Promise<ReportSummary>;

function getSourceView({ reportType, query }: AnnualMeasure): ReportView {
  return getReportView(reportType, query.groupBy);
}

/** Each value is a total of another report, so it always equals the records that it opens. */
export async function calculateAnnualSummary(readReport: ReportReader): Promise<ReportData> {
  const sources = Array.from(
    groupItems(ANNUAL_MEASURES, getSourceView),
    async ([view, measures]) => {
      const figures = view.figures.filter(({ key }) =>
        measures.some(({ totalKey }) => totalKey === key),
      );
      return [view, await readReport(measures[0].reportType, { ...view, figures })] as const;
    },
  );
  const summariesByView = new Map(await Promise.all(sources));
  const rows = ANNUAL_MEASURES.map((measure) => {
    const { key, section, label, unit = null, totalKey } = measure;
    const value = summariesByView.get(getSourceView(measure))?.totals[totalKey] ?? null;
    return { key, section, measure: label, value, unit };
  });
  const sourceNotes = [...summariesByView.values()].flatMap(({ notes = [] }) => notes);
  return {
    rows,
    totals: Object.fromEntries(rows.map(({ key, value }) => [key, value])),
    notes: [...sourceNotes, IMPORTED_DATES_NOTE],
  };
}
