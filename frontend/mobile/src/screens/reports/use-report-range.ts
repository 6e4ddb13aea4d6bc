import { completeRange, listRangePresets } from '@siltline/domain/reports';
import type { DateRange, RangePreset, ReportDefinition } from '@siltline/domain/reports';
import { useSettings, useToday } from '../../sync';

/** The range that the server uses for `query`, and the presets to choose from. */
export function useReportRange(
  period: ReportDefinition['period'],
  query: Partial<DateRange>,
): { range: DateRange; presets: RangePreset[] } {
  const today = useToday();
  const startMonth = useSettings().reportingYearStartMonth;
  return {
    range: completeRange(query, period, today, startMonth),
    presets: period === 'today' ? [] : listRangePresets(period, today, startMonth),
  };
}
