import { calculateAreaAcres } from './area';
import { getEdges, getPolygons } from './rings';
import type { Geometry, Position } from './types';

export const MAX_VERTEX_COUNT = 20_000;

const OUT_OF_RANGE_MESSAGE =
  'Latitude must be between -90 and 90, and longitude between -180 and 180.';

export function isPositionInRange([longitude, latitude]: Position): boolean {
  return Math.abs(longitude) <= 180 && Math.abs(latitude) <= 90;
}

function getOrientation(start: Position, end: Position, point: Position): number {
  return Math.sign(
    (end[0] - start[0]) * (point[1] - start[1]) - (end[1] - start[1]) * (point[0] - start[0]),
  );
}

/** Sweeps west to east, so that only edges with overlapping longitude ranges are compared. */
export function hasSelfIntersection(ring: Position[]): boolean {
  const edges = getEdges(ring)
    .map(([start, end]) =>
      start[0] <= end[0] ? { west: start, east: end } : { west: end, east: start },
    )
    .sort((first, second) => first.west[0] - second.west[0]);
  let activeEdges: typeof edges = [];
  for (const edge of edges) {
    const { west, east } = edge;
    activeEdges = activeEdges.filter((other) => other.east[0] >= west[0]);
    const crossesActiveEdge = activeEdges.some(
      (other) =>
        getOrientation(west, east, other.west) * getOrientation(west, east, other.east) < 0 &&
        getOrientation(other.west, other.east, west) *
          getOrientation(other.west, other.east, east) <
          0,
    );
    if (crossesActiveEdge) return true;
    activeEdges.push(edge);
  }
  return false;
}

/** Returns the reason that `geometry` cannot be saved, for users, or `null` when it is valid. */
export function findGeometryError(geometry: Geometry): string | null {
  if (geometry.type === 'Point') {
    return isPositionInRange(geometry.coordinates) ? null : OUT_OF_RANGE_MESSAGE;
  }
  const rings = getPolygons(geometry).flat();
  if (rings.reduce((count, ring) => count + ring.length - 1, 0) > MAX_VERTEX_COUNT) {
    return 'A boundary can have at most 20,000 vertices.';
  }
  if (!rings.every((ring) => ring.every(isPositionInRange))) return OUT_OF_RANGE_MESSAGE;
  if (rings.length === 0 || rings.some((ring) => new Set(ring.map(String)).size < 3)) {
    return 'A boundary needs at least 3 different vertices.';
  }
  if (rings.some(hasSelfIntersection))
    return 'The boundary crosses itself. Move a vertex to fix it.';
  return calculateAreaAcres(geometry) > 0 ? null : 'The boundary encloses no area.';
}
