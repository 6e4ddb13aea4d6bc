import { tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { memoizeByKey } from '../memoize';

/** A day as `YYYY-MM-DD`. Such strings sort and compare in calendar order. */
export type CalendarDate = string;

/** An instant as ISO 8601 UTC with milliseconds. Such strings sort and compare in time order. */
export type Timestamp = string;

const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** Returns minutes east of UTC, or `NaN` for an unknown `timeZone`. */
export type OffsetLookup = (timeZone: string, instant: Date) => number;

/** `dayIndex` counts UTC days from 1970. */
const getMidnightOffsetLookup = memoizeByKey((timeZone: string) =>
  memoizeByKey((dayIndex: number) => tzOffset(timeZone, new Date(dayIndex * millisecondsInDay))),
);

/** `Intl` is slow, so it is asked about `instant` itself only on a day when the offset changes. */
function getIntlOffset(timeZone: string, instant: Date): number {
  const dayIndex = Math.floor(instant.getTime() / millisecondsInDay);
  const getMidnightOffset = getMidnightOffsetLookup(timeZone);
  const offsetMinutes = getMidnightOffset(dayIndex);
  const isConstant = offsetMinutes === getMidnightOffset(dayIndex + 1);
  return isConstant ? offsetMinutes : tzOffset(timeZone, instant);
}

let getOffsetMinutes: OffsetLookup = getIntlOffset;

/** Replaces the default, which uses `Intl`. For the entry point of a runtime whose `Intl` is incomplete. */
export function setOffsetLookup(lookup: OffsetLookup): void {
  getOffsetMinutes = lookup;
}

/** Returns the wall-clock time of `instant` in `timeZone` as `YYYY-MM-DDTHH:mm`. */
export function getLocalDateTime(instant: Timestamp, timeZone: string): string {
  const date = new Date(instant);
  const offsetMs = getOffsetMinutes(timeZone, date) * millisecondsInMinute;
  return new Date(date.getTime() + offsetMs).toISOString().slice(0, 16);
}

export function getLocalDate(instant: Timestamp, timeZone: string): CalendarDate {
  return getLocalDateTime(instant, timeZone).slice(0, 10);
}

/** Returns the instant at which clocks in `timeZone` show `date` and `time` (`HH:mm`). */
export function getTimestamp(date: CalendarDate, time: string, timeZone: string): Timestamp {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const applyOffset = (instantMs: number): number =>
    wallClockMs - getOffsetMinutes(timeZone, new Date(instantMs)) * millisecondsInMinute;
  // The second pass corrects the offset when a daylight saving change lies in between.
  return new Date(applyOffset(applyOffset(wallClockMs))).toISOString();
}

/** Counts days from 1970. `Date.parse` reads a date as UTC, so no time zone can shift the day. */
export const getDayIndex = memoizeByKey(
  (date: CalendarDate) => Date.parse(date) / millisecondsInDay,
);

export const getCalendarDate = memoizeByKey((dayIndex: number) =>
  new Date(dayIndex * millisecondsInDay).toISOString().slice(0, 10),
);

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getCalendarDate(getDayIndex(date) + dayCount);
}

/** The result is negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return getDayIndex(endDate) - getDayIndex(startDate);
}

/** Formats `2026-03-05` as "Mar 5, 2026". */
export function formatDate(date: CalendarDate): string {
  const [year, month, day] = date.split('-');
  return `${MONTH_NAMES[Number(month) - 1]} ${Number(day)}, ${year}`;
}

/** Formats an instant as "Mar 5, 2026, 2:30 PM" in `timeZone`. */
export function formatTimestamp(instant: Timestamp, timeZone: string): string {
  const localDateTime = getLocalDateTime(instant, timeZone);
  const hour = Number(localDateTime.slice(11, 13));
  const time = `${hour % 12 || 12}:${localDateTime.slice(14, 16)} ${hour < 12 ? 'AM' : 'PM'}`;
  return `${formatDate(localDateTime.slice(0, 10))}, ${time}`;
}

/** Accepts IANA names only: PostgreSQL reads an offset such as "+05:00" with the opposite sign. */
export function isTimeZone(name: string): boolean {
  if (name !== 'UTC' && !/^[A-Za-z]+\/[A-Za-z_/-]+$/.test(name)) return false;
  return !Number.isNaN(getOffsetMinutes(name, new Date(0)));
}
