import { calculateBounds, getGeometryBounds } from '../geometry';
import type { Bounds, Geometry, Position } from '../geometry';
import type { Placement } from './placements';

/** The contiguous United States, for an organization that has mapped nothing yet. */
export const DEFAULT_BOUNDS: Bounds = [-125, 25, -67, 49];

/** About 25 km: nothing this close to the middle of the data is an outlier. */
const MIN_OUTLIER_DEGREES = 0.25;
const OUTLIER_DISTANCE_FACTOR = 4;

/** About 50 m, which gives a single point some surroundings. */
const MIN_MARGIN_DEGREES = 0.0005;
const MARGIN_RATIO = 0.12;

function addMargin([west, south, east, north]: Bounds): Bounds {
  const longitudeMargin = Math.max(MIN_MARGIN_DEGREES, (east - west) * MARGIN_RATIO);
  const latitudeMargin = Math.max(MIN_MARGIN_DEGREES, (north - south) * MARGIN_RATIO);
  return [
    Math.max(-180, west - longitudeMargin),
    Math.max(-90, south - latitudeMargin),
    Math.min(180, east + longitudeMargin),
    Math.min(90, north + latitudeMargin),
  ];
}

/** The bounds at which a map of one record opens. */
export function getDisplayBounds(geometry: Geometry): Bounds {
  return addMargin(getGeometryBounds(geometry));
}

function getQuantile(values: number[], fraction: number): number {
  return new Float64Array(values).sort()[Math.floor((values.length - 1) * fraction)] ?? 0;
}

/** The bounds of `placements` without outliers, such as a position imported with the wrong sign. */
export function getInitialBounds(placements: readonly Placement[]): Bounds {
  if (placements.length === 0) return DEFAULT_BOUNDS;
  const medianLongitude = getQuantile(
    placements.map(({ position }) => position[0]),
    0.5,
  );
  const medianLatitude = getQuantile(
    placements.map(({ position }) => position[1]),
    0.5,
  );
  const distances = placements.map(({ position }) =>
    Math.max(Math.abs(position[0] - medianLongitude), Math.abs(position[1] - medianLatitude)),
  );
  const maxDistance = Math.max(
    MIN_OUTLIER_DEGREES,
    OUTLIER_DISTANCE_FACTOR * getQuantile(distances, 0.75),
  );

  const corners: Position[] = [];
  placements.forEach(({ position, areaBounds: bounds }, index) => {
    if ((distances[index] ?? 0) > maxDistance) return;
    if (bounds) corners.push([bounds[0], bounds[1]], [bounds[2], bounds[3]]);
    else corners.push(position);
  });
  return addMargin(calculateBounds(corners));
}
