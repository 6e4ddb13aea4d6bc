import type { AreaGeometry, Position } from './types';

export function getPolygons(geometry: AreaGeometry): Position[][][] {
  return geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
}

export function isSamePosition(first: Position, second: Position | undefined): boolean {
  return first[0] === second?.[0] && first[1] === second[1];
}

/** Repeats the first position at the end of `ring` unless it is already there. */
export function closeRing(ring: Position[]): Position[] {
  const [firstPosition] = ring;
  if (!firstPosition || isSamePosition(firstPosition, ring.at(-1))) return ring;
  return [...ring, firstPosition];
}

/** The edges of `ring` in order, without the zero-length edges of repeated vertices. */
export function getEdges(ring: Position[]): [start: Position, end: Position][] {
  const positions = closeRing(ring);
  return positions.flatMap((start, index): [Position, Position][] => {
    const end = positions[index + 1];
    return end && !isSamePosition(start, end) ? [[start, end]] : [];
  });
}

/** Positive when `point` is left of the line from `start` to `end`, and zero when it is on it. */
export function calculateCrossProduct(start: Position, end: Position, point: Position): number {
  return (end[0] - start[0]) * (point[1] - start[1]) - (end[1] - start[1]) * (point[0] - start[0]);
}
