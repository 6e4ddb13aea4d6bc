import { getLocalDateTime } from '../src/dates';

describe('getLocalDateTime', () => {
  it.each([
    ['America/New_York', '2026-01-15T03:30:59.999Z', '2026-01-14T22:30'],
    ['Asia/Kathmandu', '2026-07-01T00:00:00.000Z', '2026-07-01T05:45'],
    ['America/New_York', '1969-07-21T02:56:00.000Z', '1969-07-20T22:56'],
  ])('in %s converts %s to %s', (timeZone, instant, expectedTime) => {
    expect(getLocalDateTime(instant, timeZone)).toBe(expectedTime);
  });

  it('changes the offset at the minute when daylight saving time starts', () => {
    const convertToLocalTime = (instant) => getLocalDateTime(instant, 'America/New_York');

    expect(convertToLocalTime('2026-03-08T06:59:00.000Z')).toBe('2026-03-08T01:59');
    expect(convertToLocalTime('2026-03-08T07:00:00.000Z')).toBe('2026-03-08T03:00');
    expect(convertToLocalTime('2026-03-09T07:00:00.000Z')).toBe('2026-03-09T03:00');
  });
});
