import { convertToGeocentric, getSurfaceNormal, subtractVectors } from './ellipsoid';
import type { Vector } from './ellipsoid';
import { getPolygons } from './rings';
import type { AreaGeometry, Position } from './types';

const SQUARE_METERS_PER_ACRE = 4046.856_422_4;

/**
 * A shoelace sum on the plane that touches the ellipsoid at the ring's first vertex. Geodesics are
 * straight on it, so long narrow sites are as accurate as compact ones, unlike in degrees.
 */
function calculateRingSquareMeters(ring: Position[]): number {
  const [originPosition = [0, 0]] = ring;
  const origin = convertToGeocentric(originPosition);
  const normal = getSurfaceNormal(originPosition);
  let doubleArea = 0;
  let start: Vector = [0, 0, 0];
  for (const position of ring) {
    const end = subtractVectors(convertToGeocentric(position), origin);
    doubleArea +=
      normal[0] * (start[1] * end[2] - start[2] * end[1]) +
      normal[1] * (start[2] * end[0] - start[0] * end[2]) +
      normal[2] * (start[0] * end[1] - start[1] * end[0]);
    start = end;
  }
  return Math.abs(doubleArea) / 2;
}

export function calculateAreaAcres(geometry: AreaGeometry): number {
  let squareMeters = 0;
  for (const [outline = [], ...holes] of getPolygons(geometry)) {
    squareMeters += calculateRingSquareMeters(outline);
    for (const hole of holes) squareMeters -= calculateRingSquareMeters(hole);
  }
  return squareMeters / SQUARE_METERS_PER_ACRE;
}
