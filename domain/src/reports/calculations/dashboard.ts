import { addToTotals, calculateCredits, isInService, sumAmounts } from '../../credits';
import type { CreditModel } from '../../credits';
import { countDaysBetween, getLocalDate } from '../../dates';
import type { CalendarDate, Timestamp } from '../../dates';
import { POLLUTANTS } from '../../loads';
import { countDaysUntilSiteDue } from '../../maintenance';
import type { SiteScheduleInputs } from '../../maintenance';
import type { InspectionResult, Settings } from '../../schemas';
import { getPollutantKey } from '../catalog';
import { DELAY_BANDS, selectTopRepairs } from '../dashboard';
import type { Dashboard } from '../dashboard';
import { getMonthRange, getReportingYear } from '../ranges';
import type { DateRange, ReportContext } from '../types';
import { createInventoryModel } from './inventory';
import type { BmpInventory, InventoryBmp } from './inventory';
import { summarizeCredits } from './load-credits';
import { calculateMaintenanceDue } from './maintenance-due';
import { calculateTargetProgress } from './target-progress';

export interface DashboardInputs {
  inventory: BmpInventory;
  sites: readonly SiteScheduleInputs[];
  openWorkItems: readonly { dueDate: CalendarDate }[];
  openComplaintCount: number;
  /** Submitted inspections in `getRecentMonths`. `month` is `YYYY-MM`. */
  inspectionCounts: readonly { month: string; result: InspectionResult | null; count: number }[];
}

const CHART_YEAR_COUNT = 5;
const CHART_MONTH_COUNT = 12;

export function getRecentMonths(today: CalendarDate): DateRange {
  return getMonthRange(today, 1 - CHART_MONTH_COUNT, CHART_MONTH_COUNT);
}

/** "2026", or "2025–26" for a year that does not start in January. */
function formatReportingYear({ startDate, endDate }: DateRange): string {
  const startYear = startDate.slice(0, 4);
  return endDate.startsWith(startYear) ? startYear : `${startYear}–${endDate.slice(2, 4)}`;
}

function calculateCreditByYear(
  { seriesNetwork, standaloneBmps, calculateLoads }: CreditModel<InventoryBmp>,
  { settings, today }: ReportContext,
): Dashboard['creditByYear'] {
  const years = Array.from({ length: CHART_YEAR_COUNT }, (_, index) => {
    const yearOffset = index + 1 - CHART_YEAR_COUNT;
    const year = getReportingYear(today, settings.reportingYearStartMonth, yearOffset);
    const endDate = year.endDate < today ? year.endDate : today;
    const totals = sumAmounts(calculateCredits(seriesNetwork, endDate).values());
    return { label: formatReportingYear(year), endDate, totals };
  });
  for (const bmp of standaloneBmps) {
    const loadLb = calculateLoads(bmp);
    for (const { endDate, totals } of years) {
      if (isInService(bmp, endDate)) addToTotals(totals, loadLb);
    }
  }
  return years.map((year) => ({ ...year, totals: summarizeCredits(year.totals) }));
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
  const parameters = { startDate: reportingYear.startDate, endDate: today, groupBy: 'bmp' };
  const context = { parameters, settings, today };
  const model = createInventoryModel(inputs.inventory);
  const creditByYear = calculateCreditByYear(model, context);
  const dueRows = calculateMaintenanceDue(inputs.inventory, context, model).rows;
  const repairs = POLLUTANTS.flatMap((pollutant) =>
    selectTopRepairs(dueRows, getPollutantKey('creditAtRisk', pollutant)),
  );

  const listDelays = (dueDates: CalendarDate[]): number[] =>
    dueDates.filter((date) => date < today).map((date) => countDaysBetween(date, today));
  const siteDelays = inputs.sites
    .map((site) => -(countDaysUntilSiteDue(site, settings, today) ?? 0))
    .filter((days) => days > 0);
  const bmpDelays = listDelays(dueRows.map((row) => String(row.dueDate ?? today)));
  const workItemDelays = listDelays(inputs.openWorkItems.map(({ dueDate }) => dueDate));

  return {
    generatedAt: now,
    today,
    reportingYear,
    totals: {
      ...creditByYear.at(-1)?.totals,
      flaggedCount: dueRows.filter((row) => row.status === 'needs_maintenance').length,
      overdueSiteCount: siteDelays.length,
      overdueWorkItemCount: workItemDelays.length,
      openComplaintCount: inputs.openComplaintCount,
    },
    targets: calculateTargetProgress(inputs.inventory, context, model).rows,
    creditByYear,
    repairs: [...new Set(repairs)],
    overdueWork: [
      {
        label: 'Site inspections',
        reportType: 'inspection-frequency',
        counts: countByDelayBand(siteDelays),
      },
      {
        label: 'BMP inspections',
        reportType: 'maintenance-due',
        counts: countByDelayBand(bmpDelays),
      },
      { label: 'Work items', reportType: 'work-items', counts: countByDelayBand(workItemDelays) },
    ],
    inspectionResults: countResultsByMonth(inputs, today),
  };
}
