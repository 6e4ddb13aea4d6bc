import { closeRing } from '../../src/geometry';
import type { MultiPolygon, Polygon, Position } from '../../src/geometry';

/** A power of two, so that grid positions are exact in binary. About 110 m. */
const GRID_DEGREES = 1 / 1024;

export function getGridPosition(x: number, y: number): Position {
  return [-78 + x * GRID_DEGREES, 38.5 + y * GRID_DEGREES];
}

/** `createRing('0,0 4,0 4,4')` is a closed triangle on the grid. */
function createRing(points: string) {
  return closeRing(
    points
      .split(' ')
      .map((point) => getGridPosition(...(point.split(',').map(Number) as Position))),
  );
}

export function createPolygon(...rings: string[]): Polygon {
  return { type: 'Polygon', coordinates: rings.map(createRing) };
}

export function createMultiPolygon(...polygons: string[][]): MultiPolygon {
  return { type: 'MultiPolygon', coordinates: polygons.map((rings) => rings.map(createRing)) };
}
