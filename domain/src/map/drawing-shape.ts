import { closeRing, getPolygons, isSamePosition } from '../geometry';
import type { Geometry, Position } from '../geometry';
import { projectToWorld } from './projection';

export type DrawingMode = 'point' | 'area';

/** A geometry while it is edited. Rings are open, and a point is a ring of one vertex. */
export interface Shape {
  mode: DrawingMode;
  polygons: Position[][][];
  /** While a new outline is traced, a vertex follows the last one. Otherwise it splits an edge. */
  isTracing: boolean;
}

export interface VertexAddress {
  polygonIndex: number;
  ringIndex: number;
  vertexIndex: number;
}

export interface Vertex extends VertexAddress {
  position: Position;
  nextPosition: Position;
}

export function createEmptyShape(mode: DrawingMode): Shape {
  return { mode, polygons: [], isTracing: true };
}

export function convertToShape(geometry: Geometry): Shape {
  if (geometry.type === 'Point') {
    return { mode: 'point', polygons: [[[geometry.coordinates]]], isTracing: false };
  }
  const polygons = getPolygons(geometry).map((rings) =>
    rings.map((ring) =>
      ring.filter((position, index) => !isSamePosition(position, ring[index + 1] ?? ring[0])),
    ),
  );
  return { mode: 'area', polygons, isTracing: false };
}

/** `null` for a shape without vertices. The result may be invalid: see `findGeometryError`. */
export function convertToGeometry({ mode, polygons }: Shape): Geometry | null {
  const firstPosition = polygons[0]?.[0]?.[0];
  if (!firstPosition) return null;
  if (mode === 'point') return { type: 'Point', coordinates: firstPosition };
  const coordinates = polygons.map((rings) => rings.map(closeRing));
  return coordinates.length === 1
    ? { type: 'Polygon', coordinates: coordinates.flat() }
    : { type: 'MultiPolygon', coordinates };
}

export function listVertices({ polygons }: Shape): Vertex[] {
  return polygons.flatMap((rings, polygonIndex) =>
    rings.flatMap((ring, ringIndex) =>
      ring.map((position, vertexIndex) => ({
        polygonIndex,
        ringIndex,
        vertexIndex,
        position,
        nextPosition: ring[(vertexIndex + 1) % ring.length] ?? position,
      })),
    ),
  );
}

export function getVertexKey({ polygonIndex, ringIndex, vertexIndex }: VertexAddress): string {
  return `${polygonIndex}:${ringIndex}:${vertexIndex}`;
}

/** `Array.prototype.splice` on a copy of one ring. A ring or part left empty is dropped. */
export function spliceVertices(
  shape: Shape,
  address: VertexAddress,
  deleteCount: number,
  ...positions: Position[]
): Shape {
  const copies = shape.polygons.map((rings) => rings.map((ring) => [...ring]));
  const editedRing = copies[address.polygonIndex]?.[address.ringIndex];
  editedRing?.splice(address.vertexIndex, deleteCount, ...positions);
  const polygons = copies
    .map((rings) => rings.filter((ring) => ring.length > 0))
    .filter((rings) => rings.length > 0);
  return { ...shape, polygons };
}

/** In Web Mercator units, so that the nearest edge is the one that looks nearest. */
function calculateEdgeDistance(vertex: Vertex, position: Position): number {
  const start = projectToWorld(vertex.position, 0);
  const end = projectToWorld(vertex.nextPosition, 0);
  const point = projectToWorld(position, 0);
  const edge = { x: end.x - start.x, y: end.y - start.y };
  const offset = { x: point.x - start.x, y: point.y - start.y };
  const projection = (offset.x * edge.x + offset.y * edge.y) / (edge.x ** 2 + edge.y ** 2);
  // Stopping short of the ends breaks the tie between the two edges that meet at a corner.
  const fraction = Math.max(0.01, Math.min(0.99, projection || 0));
  return Math.hypot(offset.x - fraction * edge.x, offset.y - fraction * edge.y);
}

export function addVertex(shape: Shape, position: Position): Shape {
  const vertices = listVertices(shape);
  const lastVertex = vertices.at(-1);
  if (shape.mode === 'point' || !lastVertex) {
    return { ...shape, polygons: [[[position]]], isTracing: true };
  }
  const previous = shape.isTracing
    ? lastVertex
    : vertices.reduce((nearest, vertex) =>
        calculateEdgeDistance(vertex, position) < calculateEdgeDistance(nearest, position)
          ? vertex
          : nearest,
      );
  return spliceVertices(shape, { ...previous, vertexIndex: previous.vertexIndex + 1 }, 0, position);
}
