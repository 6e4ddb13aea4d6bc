import { countDaysBetween, getLocalDate } from '../../dates';
import type { CalendarDate, Timestamp } from '../../dates';
import { countDaysUntilSiteDue } from '../../maintenance';
import type { SiteScheduleInputs } from '../../maintenance';
import type { InspectionResult, Settings } from '../../schemas';
import { DELAY_BANDS } from '../dashboard';
import type { Dashboard } from '../dashboard';
import { getMonthRange, getReportingYear } from '../ranges';
import type { DateRange } from '../types';
import type { BmpSummary } from './dashboard-bmps';

export interface DashboardInputs {
  bmps: BmpSummary;
  sites: readonly SiteScheduleInputs[];
  openWorkItems: readonly { dueDate: CalendarDate }[];
  openComplaintCount: number;
  /** Submitted inspections in `getRecentMonths`. `month` is `YYYY-MM`. */
  inspectionCounts: readonly { month: string; result: InspectionResult | null; count: number }[];
}

const CHART_MONTH_COUNT = 12;

export function getRecentMonths(today: CalendarDate): DateRange {
  return getMonthRange(today, 1 - CHART_MONTH_COUNT, CHART_MONTH_COUNT);
}

function countResultsByMonth(
  { inspectionCounts }: DashboardInputs,
  today: CalendarDate,
): Dashboard['inspectionResults'] {
  const { startDate } = getRecentMonths(today);
  return Array.from({ length: CHART_MONTH_COUNT }, (_, index) => {
    const month = getMonthRange(startDate, index).startDate.slice(0, 7);
    const row = { month, compliant: 0, minor_issues: 0, non_compliant: 0 };
    for (const item of inspectionCounts) {
      if (item.month === month && item.result) row[item.result] += item.count;
    }
    return row;
  });
}

function countByDelayBand(delaysInDays: number[]): number[] {
  const bands = delaysInDays.map((days) => DELAY_BANDS.find(({ maxDays }) => days <= maxDays));
  return DELAY_BANDS.map((band) => bands.filter((item) => item === band).length);
}

export function calculateDashboard(
  inputs: DashboardInputs,
  settings: Settings,
  now: Timestamp,
): Dashboard {
  const today = getLocalDate(now, settings.timeZone);
  const reportingYear = getReportingYear(today, settings.reportingYearStartMonth);
  const { bmps } = inputs;

  const siteDelays = inputs.sites
    .map((site) => -(countDaysUntilSiteDue(site, settings, today) ?? 0))
    .filter((days) => days > 0);
  const workItemDelays = inputs.openWorkItems
    .map(({ dueDate }) => countDaysBetween(dueDate, today))
    .filter((days) => days > 0);

  return {
    generatedAt: now,
    today,
    reportingYear,
    totals: {
      ...bmps.creditByYear.at(-1)?.totals,
      flaggedCount: bmps.flaggedCount,
      overdueSiteCount: siteDelays.length,
      overdueWorkItemCount: workItemDelays.length,
      openComplaintCount: inputs.openComplaintCount,
    },
    targets: bmps.targets,
    creditByYear: bmps.creditByYear,
    repairs: bmps.repairs,
    overdueWork: [
      {
        label: 'Site inspections',
        reportType: 'inspection-frequency',
        counts: countByDelayBand(siteDelays),
      },
      {
        label: 'BMP inspections',
        reportType: 'maintenance-due',
        counts: countByDelayBand(bmps.overdueDayCounts),
      },
      { label: 'Work items', reportType: 'work-items', counts: countByDelayBand(workItemDelays) },
    ],
    inspectionResults: countResultsByMonth(inputs, today),
  };
}
