import { getEdges, getPolygons } from './rings';
import type { AreaGeometry, Position } from './types';

const WGS84_SEMI_MAJOR_AXIS_METERS = 6_378_137;
const WGS84_ECCENTRICITY_SQUARED = 0.006_694_379_990_14;
const SQUARE_METERS_PER_ACRE = 4046.856_422_4;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** A shoelace sum in degrees, scaled by the ellipsoid's radii of curvature at the centroid. */
function calculateRingSquareMeters(ring: Position[]): number {
  const [originLongitude, originLatitude] = ring[0] ?? [0, 0];
  let doubleArea = 0;
  let latitudeMoment = 0;
  for (const [start, end] of getEdges(ring)) {
    const startY = start[1] - originLatitude;
    const endY = end[1] - originLatitude;
    const crossProduct = (start[0] - originLongitude) * endY - (end[0] - originLongitude) * startY;
    doubleArea += crossProduct;
    latitudeMoment += (startY + endY) * crossProduct;
  }
  if (doubleArea === 0) return 0;

  const latitude = (originLatitude + latitudeMoment / (3 * doubleArea)) * RADIANS_PER_DEGREE;
  const curvatureTerm = 1 - WGS84_ECCENTRICITY_SQUARED * Math.sin(latitude) ** 2;
  const meridianRadius =
    (WGS84_SEMI_MAJOR_AXIS_METERS * (1 - WGS84_ECCENTRICITY_SQUARED)) / curvatureTerm ** 1.5;
  const parallelRadius =
    (WGS84_SEMI_MAJOR_AXIS_METERS * Math.cos(latitude)) / Math.sqrt(curvatureTerm);
  return Math.abs(doubleArea / 2) * RADIANS_PER_DEGREE ** 2 * meridianRadius * parallelRadius;
}

export function calculateAreaAcres(geometry: AreaGeometry): number {
  let squareMeters = 0;
  for (const [outline = [], ...holes] of getPolygons(geometry)) {
    squareMeters += calculateRingSquareMeters(outline);
    for (const hole of holes) squareMeters -= calculateRingSquareMeters(hole);
  }
  return squareMeters / SQUARE_METERS_PER_ACRE;
}
