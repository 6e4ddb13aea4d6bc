import { getLocalDateTime, isTimeZone, setOffsetLookup } from '@siltline/domain/dates';
import { getBundledOffsetMinutes } from '../../src/device/time-zones';

beforeAll(() => setOffsetLookup(getBundledOffsetMinutes));

it.each([
  ['America/New_York', '2026-03-08T06:59:00.000Z', '2026-03-08T01:59'],
  ['America/New_York', '2026-03-08T07:00:00.000Z', '2026-03-08T03:00'],
  ['America/Phoenix', '2026-07-01T06:59:00.000Z', '2026-06-30T23:59'],
  ['America/St_Johns', '2026-01-01T00:00:00.000Z', '2025-12-31T20:30'],
  ['Pacific/Guam', '2026-01-01T14:00:00.000Z', '2026-01-02T00:00'],
  ['US/Central', '2040-07-01T12:00:00.000Z', '2040-07-01T07:00'],
  ['UTC', '2026-01-01T00:00:00.000Z', '2026-01-01T00:00'],
])('gives the time in %s at %s', (timeZone, instant, expectedTime) => {
  expect(getLocalDateTime(instant, timeZone)).toBe(expectedTime);
});

it('knows every time zone that the server knows', () => {
  const unknownZones = Intl.supportedValuesOf('timeZone').filter((timeZone) =>
    Number.isNaN(getBundledOffsetMinutes(timeZone, new Date(0))),
  );

  expect(unknownZones).toEqual([]);
});

it('rejects an unknown time zone', () => {
  expect(isTimeZone('America/Alder_Falls')).toBe(false);
});
