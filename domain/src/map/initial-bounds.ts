import { calculateBounds, getGeometryBounds } from '../geometry';
import type { Bounds, Position } from '../geometry';
import type { MapFeature } from './features';

/** The contiguous United States, for an organization that has mapped nothing yet. */
export const DEFAULT_BOUNDS: Bounds = [-125, 25, -67, 49];

/** About 25 km: nothing this close to the middle of the data is an outlier. */
const MIN_OUTLIER_DEGREES = 0.25;
const OUTLIER_DISTANCE_FACTOR = 4;

function getQuantile(values: number[], fraction: number): number {
  return new Float64Array(values).sort()[Math.floor((values.length - 1) * fraction)] ?? 0;
}

/** The bounds of `features` without outliers, such as a position imported with the wrong sign. */
export function getInitialBounds(features: readonly MapFeature[]): Bounds {
  if (features.length === 0) return DEFAULT_BOUNDS;
  const medianLongitude = getQuantile(
    features.map(({ position }) => position[0]),
    0.5,
  );
  const medianLatitude = getQuantile(
    features.map(({ position }) => position[1]),
    0.5,
  );
  const getDistance = ({ position }: MapFeature): number =>
    Math.max(Math.abs(position[0] - medianLongitude), Math.abs(position[1] - medianLatitude));
  const maxDistance = Math.max(
    MIN_OUTLIER_DEGREES,
    OUTLIER_DISTANCE_FACTOR * getQuantile(features.map(getDistance), 0.75),
  );

  const corners: Position[] = [];
  for (const feature of features) {
    if (getDistance(feature) > maxDistance) continue;
    const [west, south, east, north] = getGeometryBounds(feature.geometry);
    corners.push([west, south], [east, north]);
  }
  return calculateBounds(corners);
}
