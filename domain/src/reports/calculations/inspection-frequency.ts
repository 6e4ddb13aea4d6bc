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

type MissedInterval = {
  dueDate: CalendarDate;
  inspectedDate: CalendarDate | null;
  daysLate: number;
  isOverdue: boolean;
};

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
      const dueDate = addCalendarDays(previousDate, intervalDays);
      const isOverdue = inspectedDate === null && period.isOngoing;
      missedIntervals.push({ dueDate, inspectedDate, daysLate, isOverdue });
    }
    previousDate = endDate;
  }
  return missedIntervals;
}

function getScheduleStatus(missedIntervals: MissedInterval[]): string {
  if (missedIntervals.some(({ isOverdue }) => isOverdue)) return 'overdue';
  return missedIntervals.length > 0 ? 'missed_interval' : 'on_schedule';
}

export function calculateInspectionFrequency(
  sites: readonly InspectedSite[],
  context: ReportContext,
): ReportData {
  const siteRows: ReportRow[] = [];
  const intervalRows: ReportRow[] = [];
  for (const site of sites) {
    const periods = listConstructionPeriods(site, context);
    if (periods.length === 0) continue;
    const missedIntervals = periods.flatMap((period) => findMissedIntervals(site, period, context));
    const siteCells = {
      projectId: site.id,
      projectName: site.name,
      permitNo: site.permitNo,
      inspectorName: site.inspectorName,
      intervalDays: getSiteIntervalDays(site, context.settings),
    };
    intervalRows.push(...missedIntervals.map((interval) => Object.assign(interval, siteCells)));
    siteRows.push({
      status: getScheduleStatus(missedIntervals),
      disturbedAcres: site.disturbedAcres,
      inspectionCount: site.inspectionDates.filter((date) => isInRange(date, context.parameters))
        .length,
      hasMissed: missedIntervals.length > 0,
      missedCount: missedIntervals.length,
      maxDaysLate: Math.max(0, ...missedIntervals.map(({ daysLate }) => daysLate)),
      ...siteCells,
    });
  }
  if (context.parameters.groupBy === 'interval') {
    return { rows: sortDescending(intervalRows, 'daysLate'), totals: {} };
  }

  const unknownCount = siteRows.filter((row) => row.disturbedAcres === null).length;
  const note = `The disturbed area leaves out ${formatCount(unknownCount, 'site')} with no recorded area.`;
  return {
    rows: sortDescending(siteRows, 'maxDaysLate'),
    totals: sumColumns(siteRows, ['disturbedAcres', 'inspectionCount', 'missedCount']),
    notes: unknownCount > 0 ? [note] : [],
  };
}
