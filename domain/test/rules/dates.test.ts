import {
  addCalendarDays,
  countDaysBetween,
  formatTimestamp,
  getLocalDate,
  getTimestamp,
  isTimeZone,
} from '../../src/dates';

it('keeps a late evening west of Greenwich on its own day', () => {
  expect(getLocalDate('2026-07-01T03:30:00.000Z', 'America/New_York')).toBe('2026-06-30');
});

it('finds an instant on the day that daylight saving begins', () => {
  expect(getTimestamp('2026-03-08', '05:00', 'America/New_York')).toBe('2026-03-08T09:00:00.000Z');
});

it('adds days across a leap day', () => {
  expect(addCalendarDays('2024-02-28', 2)).toBe('2024-03-01');
});

it('counts days backward as negative', () => {
  expect(countDaysBetween('2026-03-10', '2026-03-01')).toBe(-9);
});

it('formats midnight as 12 AM', () => {
  expect(formatTimestamp('2026-01-05T05:00:00.000Z', 'America/New_York')).toBe(
    'Jan 5, 2026, 12:00 AM',
  );
});

it.each([
  ['America/Indiana/Knox', true],
  ['UTC', true],
  ['America/Atlantis', false],
  ['+05:00', false],
])('isTimeZone(%p) is %p', (name, expected) => {
  expect(isTimeZone(name)).toBe(expected);
});
