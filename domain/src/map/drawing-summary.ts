import { findGeometryError, hasBoundsOverlap } from '../geometry';
import type { Bounds, Geometry } from '../geometry';
import { formatCount } from '../text';
import type { Drawing } from './drawing';
import { convertToGeometry } from './drawing-shape';
import type { DrawingMode, Vertex } from './drawing-shape';
import { describeGeometry } from './features';

/** More handles than this overlap too much to be dragged. */
const MAX_HANDLE_COUNT = 80;

export const DRAWING_MODE_OPTIONS: { value: DrawingMode; label: string }[] = [
  { value: 'point', label: 'Point' },
  { value: 'area', label: 'Area' },
];

export interface DrawingSummary {
  geometry: Geometry | null;
  /** The acreage or the position of a valid shape, and otherwise how far it has come. */
  headline: string;
  isValid: boolean;
  /** Why the shape cannot be saved. For one or two vertices it waits until a save is attempted. */
  error: string | null;
}

export function summarizeDrawing(drawing: Drawing): DrawingSummary {
  const shape = drawing.previewShape ?? drawing.shape;
  const geometry = convertToGeometry(shape);
  if (!geometry) {
    const headline = shape.mode === 'point' ? 'No pin placed' : 'Nothing drawn';
    return { geometry, headline, isValid: true, error: null };
  }
  const vertexCount = shape.polygons.flat(2).length;
  const error = findGeometryError(geometry);
  return {
    geometry,
    headline: error ? formatCount(vertexCount, 'vertex', 'vertices') : describeGeometry(geometry),
    isValid: error === null,
    error: vertexCount >= 3 || drawing.isRejected ? error : null,
  };
}

/** The vertices that get a drag handle, or `null` when `bounds` holds too many. */
export function selectHandleVertices(vertices: Vertex[], bounds: Bounds): Vertex[] | null {
  const visibleVertices = vertices.filter(({ position }) =>
    hasBoundsOverlap([position[0], position[1], position[0], position[1]], bounds),
  );
  return visibleVertices.length > MAX_HANDLE_COUNT ? null : visibleVertices;
}

/** The handle's name for a screen reader. */
export function describeVertex(vertex: Vertex, mode: DrawingMode): string {
  if (mode === 'point') return 'Pin';
  const hole = vertex.ringIndex > 0 ? ` of hole ${vertex.ringIndex}` : '';
  const part = vertex.polygonIndex > 0 ? ` of part ${vertex.polygonIndex + 1}` : '';
  return `Vertex ${vertex.vertexIndex + 1}${hole}${part}`;
}
