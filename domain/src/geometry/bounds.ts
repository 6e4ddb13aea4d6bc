import { getPolygons } from './rings';
import type { Geometry, Position } from './types';

/** WGS84 degrees, in GeoJSON order. */
export type Bounds = [west: number, south: number, east: number, north: number];

/** `positions` must not be empty. */
export function calculateBounds(positions: readonly Position[]): Bounds {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  // The phone has no JIT, so `Math.min` or an iterator would be a call for every vertex on the map.
  for (let index = 0; index < positions.length; index++) {
    const longitude = positions[index]![0];
    const latitude = positions[index]![1];
    if (longitude < west) west = longitude;
    if (longitude > east) east = longitude;
    if (latitude < south) south = latitude;
    if (latitude > north) north = latitude;
  }
  return [west, south, east, north];
}

export function getGeometryBounds(geometry: Geometry): Bounds {
  if (geometry.type === 'Point') return calculateBounds([geometry.coordinates]);
  if (geometry.type === 'Polygon') return calculateBounds(geometry.coordinates[0] ?? []);
  return calculateBounds(getPolygons(geometry).flatMap(([outline = []]) => outline));
}

export function hasBoundsOverlap(first: Bounds, second: Bounds): boolean {
  return (
    first[0] <= second[2] && second[0] <= first[2] && first[1] <= second[3] && second[1] <= first[3]
  );
}
