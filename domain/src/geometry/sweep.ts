import { calculateCrossProduct, getEdges, isSamePosition } from './rings';
import type { Position } from './types';

/** `start` precedes `end` in sweep order. */
interface SweepEdge {
  start: Position;
  end: Position;
  isInteriorAbove: boolean;
}

interface SweepEvent {
  position: Position;
  startingEdges: SweepEdge[];
}

/** `crossing` also covers rings that enclose some ground twice, or a negative number of times. */
export type EdgeConflict = 'crossing' | 'shared_edge';

function getSide(edge: SweepEdge, point: Position): number {
  return Math.sign(calculateCrossProduct(edge.start, edge.end, point));
}

function comparePositions(first: Position, second: Position): number {
  return first[0] - second[0] || first[1] - second[1];
}

function createSweepEdges(ring: Position[], isOutline: boolean): SweepEdge[] {
  const edges = getEdges(ring);
  const origin = ring[0] ?? [0, 0];
  const signedArea = edges.reduce((sum, edge) => sum + calculateCrossProduct(origin, ...edge), 0);
  const isInteriorOnLeft = isOutline ? signedArea > 0 : signedArea < 0;
  return edges.map(([start, end]) =>
    comparePositions(start, end) < 0
      ? { start, end, isInteriorAbove: isInteriorOnLeft }
      : { start: end, end: start, isInteriorAbove: !isInteriorOnLeft },
  );
}

/** One event for each distinct vertex, west to east. */
function createSweepEvents(edges: SweepEdge[]): SweepEvent[] {
  const endpoints = [
    ...edges.map((edge): SweepEvent => ({ position: edge.start, startingEdges: [edge] })),
    ...edges.map((edge): SweepEvent => ({ position: edge.end, startingEdges: [] })),
  ].sort((first, second) => comparePositions(first.position, second.position));
  const events: SweepEvent[] = [];
  for (const endpoint of endpoints) {
    const lastEvent = events.at(-1);
    if (lastEvent && isSamePosition(lastEvent.position, endpoint.position)) {
      lastEvent.startingEdges.push(...endpoint.startingEdges);
    } else {
      events.push(endpoint);
    }
  }
  return events;
}

/** A binary search of `activeEdges`, which are ordered south to north. */
function countEdgesBelow(activeEdges: SweepEdge[], position: Position): number {
  let lowIndex = 0;
  let highIndex = activeEdges.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (getSide(activeEdges[middleIndex]!, position) > 0) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

function isOnEdge(edge: SweepEdge | undefined, position: Position): boolean {
  return edge !== undefined && getSide(edge, position) === 0;
}

function hasProperCrossing(first: SweepEdge | undefined, second: SweepEdge | undefined): boolean {
  if (!first || !second) return false;
  return (
    getSide(first, second.start) * getSide(first, second.end) < 0 &&
    getSide(second, first.start) * getSide(second, first.end) < 0
  );
}

/**
 * A Shamos-Hoey sweep, with O(n log n) comparisons. Edges that cross between their vertices become
 * neighbors on the sweep line first. Every other defect (a crossing through a vertex, a hole
 * outside its outline, a part inside another) breaks the rule that the edges on the sweep line
 * enter and leave the interior in turn. Rings that only touch at a point have no conflict.
 */
export function findEdgeConflict(polygons: Position[][][]): EdgeConflict | null {
  const edges = polygons.flatMap((rings) =>
    rings.flatMap((ring, ringIndex) => createSweepEdges(ring, ringIndex === 0)),
  );
  const activeEdges: SweepEdge[] = [];
  let hasSharedEdge = false;

  for (const { position, startingEdges } of createSweepEvents(edges)) {
    const startIndex = countEdgesBelow(activeEdges, position);
    let endIndex = startIndex;
    while (isOnEdge(activeEdges[endIndex], position)) endIndex += 1;

    const outgoingEdges = activeEdges
      .slice(startIndex, endIndex)
      .filter((edge) => !isSamePosition(edge.end, position))
      .concat(startingEdges)
      .sort(
        (first, second) =>
          calculateCrossProduct(position, second.end, first.end) ||
          Number(first.isInteriorAbove) - Number(second.isInteriorAbove),
      );
    activeEdges.splice(startIndex, endIndex - startIndex, ...outgoingEdges);

    for (const [offset, edge] of outgoingEdges.entries()) {
      if (edge.isInteriorAbove !== ((startIndex + offset) % 2 === 0)) return 'crossing';
      hasSharedEdge ||= isOnEdge(outgoingEdges[offset + 1], edge.end);
    }
    for (const index of [startIndex, startIndex + outgoingEdges.length]) {
      if (hasProperCrossing(activeEdges[index - 1], activeEdges[index])) return 'crossing';
    }
  }
  return hasSharedEdge ? 'shared_edge' : null;
}
