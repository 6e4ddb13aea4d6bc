import { groupDigits } from '../text';

const METERS_PER_FOOT = 0.3048;
const FEET_PER_MILE = 5280;

/** Formats a distance as "350 ft" below 1,000 feet and as "1.2 mi" from there on. */
export function formatDistance(distanceMeters: number): string {
  const feet = distanceMeters / METERS_PER_FOOT;
  const roundedFeet = Math.round(feet / 10) * 10;
  return roundedFeet < 1000
    ? `${roundedFeet} ft`
    : `${groupDigits((feet / FEET_PER_MILE).toFixed(1))} mi`;
}
