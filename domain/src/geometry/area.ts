import { convertToGeocentric, subtractVectors } from './ellipsoid';
import type { Vector } from './ellipsoid';
import { getPolygons } from './rings';
import type { AreaGeometry, Position } from './types';

const SQUARE_METERS_PER_ACRE = 4046.856_422_4;

/**
 * The shoelace sum in three dimensions. Seen from above, a chord follows the geodesic, so long
 * narrow sites are as accurate as compact ones. A sum in degrees would bend their long edges.
 */
function calculateRingSquareMeters(ring: Position[]): number {
  const origin = convertToGeocentric(ring[0] ?? [0, 0]);
  const normal: Vector = [0, 0, 0];
  let start: Vector = [0, 0, 0];
  for (const position of ring) {
    const end = subtractVectors(convertToGeocentric(position), origin);
    normal[0] += start[1] * end[2] - start[2] * end[1];
    normal[1] += start[2] * end[0] - start[0] * end[2];
    normal[2] += start[0] * end[1] - start[1] * end[0];
    start = end;
  }
  return Math.hypot(...normal) / 2;
}

export function calculateAreaAcres(geometry: AreaGeometry): number {
  let squareMeters = 0;
  for (const [outline = [], ...holes] of getPolygons(geometry)) {
    squareMeters += calculateRingSquareMeters(outline);
    for (const hole of holes) squareMeters -= calculateRingSquareMeters(hole);
  }
  return squareMeters / SQUARE_METERS_PER_ACRE;
}
