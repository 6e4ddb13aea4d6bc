import { getCalendarDate, getDayIndex } from '../../dates';
import { getSiteIntervalDays } from '../../maintenance';
import type { SiteScheduleInputs } from '../../maintenance';
import type { Project } from '../../schemas';
import { formatCount } from '../../text';
import { getCutoffDate } from '../ranges';
import type { DateRange, ReportContext, ReportData, ReportRow } from '../types';
import { sortDescending, sumColumns } from './aggregate';

export interface Site
  extends SiteScheduleInputs, Pick<Project, 'id' | 'name' | 'permitNo' | 'disturbedAcres'> {
  inspectorId: string | null;
  inspectorName: string | null;
}

/** A day as `getDayIndex` counts it. A large agency's year has too many to read as text. */
type DayIndex = number;

export interface InspectedSite extends Site {
  /** The day of each completed inspection in the range and of the last one before it, in order. */
  inspectionDays: DayIndex[];
}

interface ConstructionPeriod {
  startDay: DayIndex;
  endDay: DayIndex;
  isOngoing: boolean;
}

interface MissedInterval {
  dueDay: DayIndex;
  inspectedDay: DayIndex | null;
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
    const [firstInspectionDay = Infinity] = index === 0 ? site.inspectionDays : [];
    const startDay = Math.min(getDayIndex(date), firstInspectionDay);
    const nextDate = site.statusHistory[index + 1]?.date;
    const isOngoing = nextDate === undefined || nextDate > cutoffDate;
    const endDay = getDayIndex(isOngoing ? cutoffDate : nextDate);
    if (startDay <= endDay && endDay >= getDayIndex(context.parameters.startDate)) {
      periods.push({ startDay, endDay, isOngoing });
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
  const days = site.inspectionDays.filter((day) => day >= period.startDay && day <= period.endDay);
  const missedIntervals: MissedInterval[] = [];
  let dueDay = period.startDay + intervalDays;
  for (const inspectedDay of [...days, null]) {
    const endDay = inspectedDay ?? period.endDay;
    if (endDay > dueDay && endDay >= getDayIndex(parameters.startDate)) {
      const isOverdue = inspectedDay === null && period.isOngoing;
      missedIntervals.push({ dueDay, inspectedDay, daysLate: endDay - dueDay, isOverdue });
    }
    dueDay = endDay + intervalDays;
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
  return missedIntervals.map(({ dueDay, inspectedDay, daysLate, isOverdue }) => ({
    dueDate: getCalendarDate(dueDay),
    inspectedDate: inspectedDay === null ? null : getCalendarDate(inspectedDay),
    daysLate,
    isOverdue,
    ...createSiteCells(site, intervalDays),
  }));
}

function createSiteRow(
  { site, intervalDays, missedIntervals }: SiteSchedule,
  range: DateRange,
): ReportRow {
  const startDay = getDayIndex(range.startDate);
  return {
    status: getScheduleStatus(missedIntervals),
    disturbedAcres: site.disturbedAcres,
    inspectionCount: site.inspectionDays.filter((day) => day >= startDay).length,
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
