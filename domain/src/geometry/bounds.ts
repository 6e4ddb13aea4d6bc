import { getPolygons } from './rings';
import type { Geometry, Position } from './types';

/** WGS84 degrees, in GeoJSON order. */
export type Bounds = [west: number, south: number, east: number, north: number];

/** `positions` must not be empty. */
export function calculateBounds(positions: readonly Position[]): Bounds {
  const bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const position of positions) {
    bounds[0] = Math.min(bounds[0], position[0]);
    bounds[1] = Math.min(bounds[1], position[1]);
    bounds[2] = Math.max(bounds[2], position[0]);
    bounds[3] = Math.max(bounds[3], position[1]);
  }
  return bounds;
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
