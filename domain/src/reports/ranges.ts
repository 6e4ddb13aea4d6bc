import { addCalendarDays, formatDate } from '../dates';
import type { CalendarDate } from '../dates';
import type { ReportDefinition } from './catalog';
import type { DateRange, ReportContext } from './types';

export interface RangePreset extends DateRange {
  label: string;
}

type Period = ReportDefinition['period'];

/** Counts months from January of the year 0. */
function getMonthIndex(date: CalendarDate): number {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;
}

function getFirstDay(monthIndex: number): CalendarDate {
  return `${Math.floor(monthIndex / 12)}-${String((monthIndex % 12) + 1).padStart(2, '0')}-01`;
}

/** `monthCount` whole months, starting `monthOffset` months after the month of `date`. */
export function getMonthRange(date: CalendarDate, monthOffset = 0, monthCount = 1): DateRange {
  const startIndex = getMonthIndex(date) + monthOffset;
  return {
    startDate: getFirstDay(startIndex),
    endDate: addCalendarDays(getFirstDay(startIndex + monthCount), -1),
  };
}

/** The year that begins in `startMonth` (1 to 12) and contains `date`, moved by `yearOffset`. */
export function getReportingYear(
  date: CalendarDate,
  startMonth: number,
  yearOffset = 0,
): DateRange {
  const elapsedMonthCount = (getMonthIndex(date) - (startMonth - 1)) % 12;
  return getMonthRange(date, yearOffset * 12 - elapsedMonthCount, 12);
}

/** The first preset is the default. `startMonth` is the first month of the reporting year. */
export function listRangePresets(
  period: Period,
  today: CalendarDate,
  startMonth: number,
): [RangePreset, ...RangePreset[]] {
  const reportingYear = { label: 'This reporting year', ...getReportingYear(today, startMonth) };
  const thisMonth = { label: 'This month', ...getMonthRange(today) };
  if (period === 'future') {
    return [
      { label: 'Next 12 months', ...getMonthRange(today, 0, 12) },
      { label: 'Next 3 months', ...getMonthRange(today, 0, 3) },
      thisMonth,
      reportingYear,
    ];
  }
  const otherYears = [
    { label: 'Last reporting year', ...getReportingYear(today, startMonth, -1) },
    { label: 'This year', ...getReportingYear(today, 1) },
  ];
  if (period === 'endDate') {
    return [
      { label: 'Today', startDate: reportingYear.startDate, endDate: today },
      ...[reportingYear, ...otherYears].map((year) => ({
        ...year,
        label: `End of ${year.label.toLowerCase()}`,
      })),
    ];
  }
  return [
    reportingYear,
    ...otherYears,
    thisMonth,
    { label: 'Last month', ...getMonthRange(today, -1) },
  ];
}

/** Two presets can cover the same days, so the one that was chosen last is preferred. */
export function findRangePreset(
  presets: RangePreset[],
  { startDate, endDate }: DateRange,
  chosenLabel: string | null,
): RangePreset | undefined {
  const matches = presets.filter(
    (preset) => preset.startDate === startDate && preset.endDate === endDate,
  );
  return matches.find(({ label }) => label === chosenLabel) ?? matches[0];
}

/** A missing end of `range` comes from the reporting year of the other end, or from the default preset. */
export function completeRange(
  { startDate, endDate }: Partial<DateRange>,
  period: Period,
  today: CalendarDate,
  startMonth: number,
): DateRange {
  const knownDate = startDate ?? endDate;
  const defaults = knownDate
    ? getReportingYear(knownDate, startMonth)
    : listRangePresets(period, today, startMonth)[0];
  return { startDate: startDate ?? defaults.startDate, endDate: endDate ?? defaults.endDate };
}

export function findRangeError({ startDate, endDate }: DateRange): string | undefined {
  return startDate > endDate ? 'The start date cannot be after the end date.' : undefined;
}

export function isInRange(date: CalendarDate | null, range: DateRange): boolean {
  return date !== null && date >= range.startDate && date <= range.endDate;
}

/** The day on which a report judges what is open or overdue: the range's end, or today if sooner. */
export function getCutoffDate({ parameters, today }: ReportContext): CalendarDate {
  return parameters.endDate < today ? parameters.endDate : today;
}

export function describeRange(period: Period, range: DateRange, today: CalendarDate): string {
  if (period === 'today') return `As of ${formatDate(today)}`;
  if (period === 'endDate') return `As of ${formatDate(range.endDate)}`;
  return `${formatDate(range.startDate)} to ${formatDate(range.endDate)}`;
}
