import { addCalendarDays, getTimestamp } from '@siltline/domain/dates';
import type { CalendarDate } from '@siltline/domain/dates';
import { UNASSIGNED } from '@siltline/domain/reports';
import type { DateRange, ReportContext } from '@siltline/domain/reports';
import type { RecordStore } from '../../database/record-store';
import { raw, sql } from '../../database/sql';
import type { Sql } from '../../database/sql';
import type { ReportTransaction } from '../report-transaction';

export interface ReportScope extends ReportContext, ReportTransaction {
  /** Whether `readInventory` returns the inventory of a filed report. */
  hasFiledInputs?: boolean;
}

/** Limits the table `alias` to the organization's records that are not deleted. */
export function buildOwnerCondition(alias: string, store: RecordStore): Sql {
  return sql`${raw(alias)}.organization_id = ${store.organizationId}::uuid
    AND ${raw(alias)}.deleted_at IS NULL`;
}

export function buildIdCondition(column: Sql, filterValue: string | undefined): Sql {
  if (!filterValue) return sql`TRUE`;
  return filterValue === UNASSIGNED
    ? sql`${column} IS NULL`
    : sql`${column} = ${filterValue}::uuid`;
}

/** False, not null, for a date that is null. */
export function buildDateCondition(date: Sql, { startDate, endDate }: DateRange): Sql {
  return sql`(${date} IS NOT NULL AND ${date} BETWEEN ${startDate}::date AND ${endDate}::date)`;
}

/** The instants at which the first day of `range` starts and its last day ends. */
export function buildTimeRange(
  range: DateRange,
  timeZone: string,
): { startTime: Sql; endTime: Sql } {
  const buildDayStart = (date: CalendarDate): Sql =>
    sql`${getTimestamp(date, '00:00', timeZone)}::timestamptz`;
  return {
    startTime: buildDayStart(range.startDate),
    endTime: buildDayStart(addCalendarDays(range.endDate, 1)),
  };
}

/** Compares with instants, not with days, so that an index can serve it. */
export function buildTimestampCondition(timestamp: Sql, range: DateRange, timeZone: string): Sql {
  const { startTime, endTime } = buildTimeRange(range, timeZone);
  return sql`${timestamp} >= ${startTime} AND ${timestamp} < ${endTime}`;
}

/** A report's transaction has the organization's time zone. */
export function buildLocalDate(timestamp: Sql): Sql {
  return sql`(${timestamp})::date`;
}
