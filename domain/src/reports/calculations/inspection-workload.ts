import { addCalendarDays, countDaysBetween, formatDate } from '../../dates';
import type { CalendarDate } from '../../dates';
import {
  countDaysUntilDue,
  countDaysUntilSiteDue,
  getIntervalDays,
  getSiteIntervalDays,
} from '../../maintenance';
import { compareTexts } from '../../text';
import type { ReportContext, ReportData, ReportRow } from '../types';
import { groupItems, sumColumns } from './aggregate';
import type { Site } from './inspection-frequency';
import { getInventoryFactors, matchesFilters } from './inventory';
import type { BmpInventory } from './inventory';

export interface WorkloadInputs {
  inventory: BmpInventory;
  /** The projects that match the report's filters. */
  sites: readonly Site[];
  userNamesById: ReadonlyMap<string | null, string>;
}

interface Schedule {
  record: { name: string; projectId: string; projectName: string; bmpId: string | null };
  inspectorId: string | null;
  intervalDays: number | null;
  dueDates: CalendarDate[];
}

const MAX_FORECAST_DAYS = 3 * 365;
const NO_VISITS = { visitCount: 0, siteVisitCount: 0, bmpVisitCount: 0 };

type MonthRow = Record<'month' | 'startDate' | 'endDate', string> & typeof NO_VISITS;

/** Every day from today to the end of the forecast, so that an index is a number of days ahead. */
function listForecastDates({ parameters, today }: ReportContext): CalendarDate[] {
  const length = Math.min(countDaysBetween(today, parameters.endDate), MAX_FORECAST_DAYS) + 1;
  return Array.from({ length }, (_, dayCount) => addCalendarDays(today, dayCount));
}

function listSchedules({ inventory, sites }: WorkloadInputs, context: ReportContext): Schedule[] {
  const { parameters, settings, today } = context;
  const forecastDates = listForecastDates(context);
  const factors = getInventoryFactors(inventory);

  function listDueDates(daysUntilDue: number | null, intervalDays: number | null): CalendarDate[] {
    if (daysUntilDue === null || intervalDays === null) return [];
    const dueDates: CalendarDate[] = [];
    for (
      let index = Math.max(0, daysUntilDue);
      index < forecastDates.length;
      index += intervalDays
    ) {
      const date = forecastDates[index];
      if (date && date >= parameters.startDate) dueDates.push(date);
    }
    return dueDates;
  }

  const siteSchedules = sites.map((site): Schedule => {
    const intervalDays = getSiteIntervalDays(site, settings);
    const dueDates = listDueDates(countDaysUntilSiteDue(site, settings, today), intervalDays);
    const record = { name: site.name, projectId: site.id, projectName: site.name, bmpId: null };
    return { record, inspectorId: site.inspectorId, intervalDays, dueDates };
  });
  const bmpSchedules = inventory.bmps
    .filter((bmp) => bmp.status === 'installed' && matchesFilters(bmp, parameters))
    .map((bmp): Schedule => {
      const { id, name, projectId, projectName, inspectorId, removedDate } = bmp;
      const intervalDays = getIntervalDays(bmp, factors);
      const dueDates = listDueDates(countDaysUntilDue(bmp, factors, today), intervalDays).filter(
        (date) => removedDate === null || date < removedDate,
      );
      return {
        record: { name, projectId, projectName, bmpId: id },
        inspectorId,
        intervalDays,
        dueDates,
      };
    });
  return [...siteSchedules, ...bmpSchedules].filter(({ dueDates }) => dueDates.length > 0);
}

/** One row for each month in which one of `schedules` comes due. */
function countVisitsByMonth(schedules: Schedule[]): MonthRow[] {
  const rowsByMonth = new Map<string, MonthRow>();
  for (const { dueDates, record } of schedules) {
    for (const date of dueDates) {
      const month = date.slice(0, 7);
      const row = rowsByMonth.get(month) ?? { month, startDate: date, endDate: date, ...NO_VISITS };
      rowsByMonth.set(month, row);
      if (date < row.startDate) row.startDate = date;
      if (date > row.endDate) row.endDate = date;
      row.visitCount += 1;
      if (record.bmpId === null) row.siteVisitCount += 1;
      else row.bmpVisitCount += 1;
    }
  }
  return [...rowsByMonth.values()];
}

function createScheduleRow(
  { record, intervalDays, dueDates, inspectorId }: Schedule,
  inspectorName: string,
): ReportRow {
  const isSite = record.bmpId === null;
  return {
    inspectorId,
    inspectorName,
    isSite,
    intervalDays,
    dueDate: dueDates[0] ?? null,
    visitCount: dueDates.length,
    siteVisitCount: isSite ? dueDates.length : 0,
    bmpVisitCount: isSite ? 0 : dueDates.length,
    name: record.name,
    projectId: record.projectId,
    projectName: record.projectName,
    bmpId: record.bmpId,
  };
}

/** Many rows share a date, so this sorts the dates. Rows with the same one keep their order. */
function sortByDate(rows: ReportRow[], dateKey: string): ReportRow[] {
  return [...groupItems(rows, (row) => String(row[dateKey]))]
    .sort(([first], [second]) => compareTexts(first, second))
    .flatMap(([, dateRows]) => dateRows);
}

export function calculateInspectionWorkload(
  inputs: WorkloadInputs,
  context: ReportContext,
): ReportData {
  const isByMonth = context.parameters.groupBy === 'month';
  const inspectors = Array.from(
    groupItems(listSchedules(inputs, context), (item) => item.inspectorId),
    ([inspectorId, schedules]) => {
      const inspectorName = inputs.userNamesById.get(inspectorId) ?? 'Unassigned';
      return { inspectorId, inspectorName, schedules };
    },
  ).sort((first, second) => first.inspectorName.localeCompare(second.inspectorName));
  const inspectorRows = inspectors.flatMap(({ inspectorId, inspectorName, schedules }) =>
    isByMonth
      ? countVisitsByMonth(schedules).map((row) => ({ inspectorId, inspectorName, ...row }))
      : schedules.map((schedule) => createScheduleRow(schedule, inspectorName)),
  );
  const rows = sortByDate(inspectorRows, isByMonth ? 'month' : 'dueDate');

  const notes = [
    'Assumes that overdue inspections are done today, and each later one on its due date.',
  ];
  const lastDate = addCalendarDays(context.today, MAX_FORECAST_DAYS);
  if (context.parameters.endDate > lastDate)
    notes.push(`The forecast ends on ${formatDate(lastDate)}.`);
  return {
    rows,
    totals: sumColumns(rows, Object.keys(NO_VISITS)),
    notes,
  };
}
