import { addCalendarDays, countDaysBetween } from '../../dates';
import type { CalendarDate } from '../../dates';
import { getSiteIntervalDays } from '../../maintenance';
import type { SiteScheduleInputs } from '../../maintenance';
import type { Project } from '../../schemas';
import { formatCount } from '../../text';
import { getCutoffDate, isInRange } from '../ranges';
import type { DateRange, ReportContext, ReportData, ReportRow } from '../types';
import { sortDescending, sumColumns } from './aggregate';

export interface Site
  extends SiteScheduleInputs, Pick<Project, 'id' | 'name' | 'permitNo' | 'disturbedAcres'> {
  inspectorId: string | null;
  inspectorName: string | null;
}

export interface InspectedSite extends Site {
  /** The day of each completed inspection in the range and of the last one before it, in order. */
  inspectionDates: CalendarDate[];
}

interface ConstructionPeriod extends DateRange {
  isOngoing: boolean;
}

interface MissedInterval {
  startDate: CalendarDate;
  inspectedDate: CalendarDate | null;
  daysLate: number;
  isOverdue: boolean;
}

interface SiteSchedule {
  site: InspectedSite;
  intervalDays: number;
  missedIntervals: MissedInterval[];
}

/** The periods of active construction that overlap the range, up to its cutoff date. */
function listConstructionPeriods(
  site: InspectedSite,
  context: ReportContext,
): ConstructionPeriod[] {
  const cutoffDate = getCutoffDate(context);
  const periods: ConstructionPeriod[] = [];
  for (const [index, { status, date }] of site.statusHistory.entries()) {
    if (status !== 'active_construction') continue;
    // A project that was entered as already active can have inspections from before its entry.
    const [firstInspectionDate = date] = site.inspectionDates;
    const startDate = index === 0 && firstInspectionDate < date ? firstInspectionDate : date;
    const nextDate = site.statusHistory[index + 1]?.date;
    const isOngoing = nextDate === undefined || nextDate > cutoffDate;
    const endDate = isOngoing ? cutoffDate : nextDate;
    if (startDate <= endDate && endDate >= context.parameters.startDate) {
      periods.push({ startDate, endDate, isOngoing });
    }
  }
  return periods;
}

function findMissedIntervals(
  site: InspectedSite,
  period: ConstructionPeriod,
  { parameters, settings }: ReportContext,
): MissedInterval[] {
  const intervalDays = getSiteIntervalDays(site, settings);
  const missedIntervals: MissedInterval[] = [];
  let previousDate = period.startDate;
  for (const inspectedDate of [
    ...site.inspectionDates.filter((date) => isInRange(date, period)),
    null,
  ]) {
    const endDate = inspectedDate ?? period.endDate;
    const daysLate = countDaysBetween(previousDate, endDate) - intervalDays;
    if (daysLate > 0 && endDate >= parameters.startDate) {
      const isOverdue = inspectedDate === null && period.isOngoing;
      missedIntervals.push({ startDate: previousDate, inspectedDate, daysLate, isOverdue });
    }
    previousDate = endDate;
  }
  return missedIntervals;
}

function getScheduleStatus(missedIntervals: MissedInterval[]): string {
  if (missedIntervals.some(({ isOverdue }) => isOverdue)) return 'overdue';
  return missedIntervals.length > 0 ? 'missed_interval' : 'on_schedule';
}

function createSiteCells(site: InspectedSite, intervalDays: number): ReportRow {
  const { id, name, permitNo, inspectorName } = site;
  return { projectId: id, projectName: name, permitNo, inspectorName, intervalDays };
}

function createIntervalRows({ site, intervalDays, missedIntervals }: SiteSchedule): ReportRow[] {
  return missedIntervals.map(({ startDate, inspectedDate, daysLate, isOverdue }) => ({
    dueDate: addCalendarDays(startDate, intervalDays),
    inspectedDate,
    daysLate,
    isOverdue,
    ...createSiteCells(site, intervalDays),
  }));
}

function createSiteRow(
  { site, intervalDays, missedIntervals }: SiteSchedule,
  range: DateRange,
): ReportRow {
  return {
    status: getScheduleStatus(missedIntervals),
    disturbedAcres: site.disturbedAcres,
    inspectionCount: site.inspectionDates.filter((date) => isInRange(date, range)).length,
    hasMissed: missedIntervals.length > 0,
    missedCount: missedIntervals.length,
    maxDaysLate: Math.max(0, ...missedIntervals.map(({ daysLate }) => daysLate)),
    ...createSiteCells(site, intervalDays),
  };
}

/** Leaves out the sites that were not under construction in the range. */
function listSiteSchedules(
  sites: readonly InspectedSite[],
  context: ReportContext,
): SiteSchedule[] {
  return sites.flatMap((site) => {
    const periods = listConstructionPeriods(site, context);
    if (periods.length === 0) return [];
    return {
      site,
      intervalDays: getSiteIntervalDays(site, context.settings),
      missedIntervals: periods.flatMap((period) => findMissedIntervals(site, period, context)),
    };
  });
}

export function calculateInspectionFrequency(
  sites: readonly InspectedSite[],
  context: ReportContext,
): ReportData {
  const schedules = listSiteSchedules(sites, context);
  if (context.parameters.groupBy === 'interval') {
    return { rows: sortDescending(schedules.flatMap(createIntervalRows), 'daysLate'), totals: {} };
  }

  const siteRows = schedules.map((schedule) => createSiteRow(schedule, context.parameters));
  const unknownCount = siteRows.filter((row) => row.disturbedAcres === null).length;
  const note = `The disturbed area leaves out ${formatCount(unknownCount, 'site')} with no recorded area.`;
  return {
    rows: sortDescending(siteRows, 'maxDaysLate'),
    totals: sumColumns(siteRows, ['disturbedAcres', 'inspectionCount', 'missedCount']),
    notes: unknownCount > 0 ? [note] : [],
  };
}
