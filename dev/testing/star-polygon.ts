import { closeRing } from '@siltline/domain/geometry';
import type { Geometry, Position } from '@siltline/domain/geometry';

/** Long edges whose bounding boxes all overlap, the worst case for a self-intersection check. */
export function createStarPolygon(vertexCount: number): Geometry {
  const ring = Array.from({ length: vertexCount }, (_, index): Position => {
    const radius = index % 2 === 0 ? 0.01 : 0.0001;
    const angle = (2 * Math.PI * index) / vertexCount;
    return [-77.9 + radius * Math.cos(angle), 38.55 + radius * Math.sin(angle)];
  });
  return { type: 'Polygon', coordinates: [closeRing(ring)] };
}
