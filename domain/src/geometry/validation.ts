import { calculateCrossProduct, getPolygons, isSamePosition } from './rings';
import { findEdgeConflict } from './sweep';
import type { Geometry, Position } from './types';

const MAX_VERTEX_COUNT = 20_000;

/** About 0.1 mm. Decimal coordinates on one line are not exactly on it in binary. */
const COLLINEAR_TOLERANCE_DEGREES = 1e-9;

const OUT_OF_RANGE_MESSAGE =
  'Latitude must be between -90 and 90, and longitude between -180 and 180.';

export function isPositionInRange([longitude, latitude]: Position): boolean {
  return Math.abs(longitude) <= 180 && Math.abs(latitude) <= 90;
}

function hasThreeDistinctVertices(ring: Position[]): boolean {
  const otherVertices = ring.filter((position) => !isSamePosition(position, ring[0]));
  return otherVertices.some((position) => !isSamePosition(position, otherVertices[0]));
}

function isCollinear(ring: Position[]): boolean {
  const [start = [0, 0]] = ring;
  const end = ring.find((position) => !isSamePosition(position, start)) ?? start;
  const tolerance = COLLINEAR_TOLERANCE_DEGREES * Math.hypot(end[0] - start[0], end[1] - start[1]);
  return ring.every((vertex) => Math.abs(calculateCrossProduct(start, end, vertex)) <= tolerance);
}

/** A ring may touch itself at a point, which is how Esri software writes a hole at the outline. */
export function hasSelfIntersection(ring: Position[]): boolean {
  return findEdgeConflict([[ring]]) !== null;
}

/** Returns the reason that `geometry` cannot be saved, for users, or `null` when it is valid. */
export function findGeometryError(geometry: Geometry): string | null {
  if (geometry.type === 'Point') {
    return isPositionInRange(geometry.coordinates) ? null : OUT_OF_RANGE_MESSAGE;
  }
  const polygons = getPolygons(geometry);
  const rings = polygons.flat();
  if (rings.reduce((count, ring) => count + ring.length - 1, 0) > MAX_VERTEX_COUNT) {
    return 'A boundary can have at most 20,000 vertices.';
  }
  if (!rings.every((ring) => ring.every(isPositionInRange))) return OUT_OF_RANGE_MESSAGE;
  if (rings.length === 0 || !rings.every(hasThreeDistinctVertices)) {
    return 'A boundary needs at least 3 different vertices.';
  }
  if (rings.some(isCollinear)) return 'The vertices are on one line, so they enclose no area.';
  if (rings.some(hasSelfIntersection)) {
    return 'The boundary crosses itself. Move a vertex to fix it.';
  }
  if (polygons.some((polygon) => polygon.length > 1 && findEdgeConflict([polygon]))) {
    return 'Each hole must lie inside the boundary, clear of its edge and of other holes.';
  }
  // Adjoining parcels share an edge, which counts no ground twice.
  if (polygons.length > 1 && findEdgeConflict(polygons) === 'crossing') {
    return 'Two parts of the boundary overlap.';
  }
  return null;
}
