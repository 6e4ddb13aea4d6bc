import { formatISO, isValid, parse, parseISO, subYears } from 'date-fns';
import { addCalendarDays, getLocalDate } from '../../dates';
import type { CalendarDate } from '../../dates';
import type { Conventions } from '../options';
import { quoteCell, toMatchKey } from './text';
import type { Cell, CellResult } from './text';

export interface DateContext extends Pick<Conventions, 'dateOrder'> {
  today: CalendarDate;
  timeZone: string;
}

/** Captures the first number, the separator and the second number of a date such as 3/4/2024. */
export const NUMERIC_DATE_PATTERN = /^(\d{1,2})([-/. ]) ?(\d{1,2})\2 ?\d{2}/;

const ISO_DATE_PATTERN = /^[12]\d{3}-\d\d-\d\d$/;
const INSTANT_PATTERN = /^(\d{4}[-/]\d\d[-/]\d\d)[t ]([\d:.]+) ?(z|utc|[+-]\d\d(?::?\d\d)?)$/;
const TIME_SUFFIX_PATTERN = /(t|,? )\d{1,2}:\d\d(:\d\d(\.\d+)?)?( ?[ap]m)?$/;
const SPREADSHEET_EPOCH = '1899-12-30';
const MILLISECONDS_PER_DAY = 86_400_000;

// `yy` precedes `yyyy`, which would read "24" as the year 24.
const NUMERIC_FORMATS = { month_first: ['M d yy', 'M d yyyy'], day_first: ['d M yy', 'd M yyyy'] };
const MONTH_NAME_FORMATS = ['d MMMM yy', 'd MMMM yyyy', 'MMMM d yy', 'MMMM d yyyy'];
const YEAR_FIRST_FORMATS = ['yyyy M d', 'yyyy', 'yyyy MMMM d'];

/** GIS exports write a plain date as UTC midnight, which must not move back a day. */
function convertInstant(instant: Date, timeZone: string): CalendarDate | null {
  if (!isValid(instant)) return null;
  const timestamp = instant.toISOString();
  const isUtcMidnight = instant.getTime() % MILLISECONDS_PER_DAY === 0;
  return isUtcMidnight ? timestamp.slice(0, 10) : getLocalDate(timestamp, timeZone);
}

function selectFormats(text: string, { dateOrder = 'month_first' }: DateContext): string[] {
  if (/^\d{8}$/.test(text)) return ['yyyyMMdd'];
  if (/^\d{4}/.test(text)) return YEAR_FIRST_FORMATS;
  return NUMERIC_DATE_PATTERN.test(text) ? NUMERIC_FORMATS[dateOrder] : MONTH_NAME_FORMATS;
}

function parseDateText(text: string, context: DateContext): CalendarDate | null {
  // `parse` below reads this most common form too, but is much slower.
  if (ISO_DATE_PATTERN.test(text)) return isValid(parseISO(text)) ? text : null;
  const isSpreadsheetSerial = /^\d{5}([.,]\d+)?$/.test(text);
  if (isSpreadsheetSerial) return addCalendarDays(SPREADSHEET_EPOCH, parseInt(text, 10));
  const isEpochMilliseconds = /^-?\d{11,13}$/.test(text);
  if (isEpochMilliseconds) return convertInstant(new Date(Number(text)), context.timeZone);

  const [, day, time = '', zone = ''] = INSTANT_PATTERN.exec(text) ?? [];
  if (day && /[1-9]/.test(time)) {
    const instant = parseISO(`${day.replaceAll('/', '-')}T${time}${zone.replace(/z|utc/, 'Z')}`);
    return convertInstant(instant, context.timeZone);
  }

  const words = (day ?? text.replace(TIME_SUFFIX_PATTERN, '')).replace(/[-/., ]+/g, ' ');
  // A two-digit year falls within 50 years of the reference: from 90 years ago to 10 years ahead.
  const referenceDate = subYears(parseISO(context.today), 40);
  for (const format of selectFormats(text, context)) {
    const date = parse(words, format, referenceDate);
    if (isValid(date)) return formatISO(date, { representation: 'date' });
  }
  return null;
}

export function parseDateCell(cell: Cell, context: DateContext): CellResult<CalendarDate> {
  const text = toMatchKey(cell);
  const value = parseDateText(text, context);
  if (value) return { value };
  const order = context.dateOrder === 'day_first' ? 'day/month/year' : 'month/day/year';
  const reading = NUMERIC_DATE_PATTERN.test(text) ? ` when read as ${order}` : '';
  return { error: `${quoteCell(cell)} is not a date${reading}. Write it as YYYY-MM-DD.` };
}
