import type { OffsetLookup } from '@siltline/domain/dates';
import moment from 'moment-timezone';

/**
 * Reads the bundled IANA database, because the `Intl` of Hermes cannot report an offset. An `Intl`
 * polyfill would double the time that the app takes to start.
 */
export const getBundledOffsetMinutes: OffsetLookup = (timeZone, instant) => {
  const minutesWestOfUtc = moment.tz.zone(timeZone)?.utcOffset(instant.getTime()) ?? Number.NaN;
  return -minutesWestOfUtc;
};
