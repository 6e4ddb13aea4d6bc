import { convertToGeocentric, subtractVectors } from './ellipsoid';
import type { Position } from './types';

const MEAN_EARTH_DIAMETER_METERS = 12_742_018;

/** The chord through the ellipsoid, bent to an arc: within 0.01% of the geodesic up to 1,000 km. */
export function calculateDistanceMeters(first: Position, second: Position): number {
  const chordMeters = Math.hypot(
    ...subtractVectors(convertToGeocentric(first), convertToGeocentric(second)),
  );
  return (
    MEAN_EARTH_DIAMETER_METERS * Math.asin(Math.min(1, chordMeters / MEAN_EARTH_DIAMETER_METERS))
  );
}
