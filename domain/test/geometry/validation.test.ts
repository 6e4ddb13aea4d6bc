import fc from 'fast-check';
import { closeRing, findGeometryError, getEdges, hasSelfIntersection } from '../../src/geometry';
import type { Position } from '../../src/geometry';
import { createMultiPolygon, createPolygon } from './shapes';

const SQUARE = '0,0 8,0 8,8 0,8';

function createStar(vertexCount: number) {
  return Array.from({ length: vertexCount }, (_, index): Position => {
    const radius = index % 2 === 0 ? 0.01 : 0.001;
    const angle = (2 * Math.PI * index) / vertexCount;
    return [-78 + radius * Math.cos(angle), 38.5 + radius * Math.sin(angle)];
  });
}

function findRingError(ring: Position[]) {
  return findGeometryError({ type: 'Polygon', coordinates: [closeRing(ring)] });
}

describe('findGeometryError', () => {
  it.each([
    ['a counterclockwise ring', [SQUARE]],
    ['a clockwise ring', ['0,0 0,8 8,8 8,0']],
    ['repeated vertices', ['0,0 0,0 8,0 8,8 8,8 0,8']],
    ['a vertex in the middle of a side', ['0,0 4,0 8,0 8,4 8,8 0,8']],
    ['a concave ring', ['0,0 8,0 8,8 4,1 0,8']],
    ['a hole', [SQUARE, '2,2 4,2 4,4']],
    ['a hole that touches the outline at a point', [SQUARE, '4,0 5,2 3,2']],
    ['the same hole written as a loop of the outline', ['0,0 4,0 3,2 5,2 4,0 8,0 8,8 0,8']],
  ])('accepts %s', (_name, rings) => {
    expect(findGeometryError(createPolygon(...rings))).toBeNull();
  });

  it.each([
    ['edges that cross', '0,0 8,8 8,0 0,6'],
    ['a crossing through a vertex', '0,0 4,4 8,8 8,0 0,8'],
    ['a crossing where two vertices meet', '0,0 2,2 8,8 8,0 2,2 0,3'],
    ['a spike that doubles back', '0,0 8,0 8,4 12,4 8,4 8,8 0,8'],
    ['partly overlapping edges', '0,0 8,0 8,4 6,0 2,0 0,4'],
    ['overlapping vertical edges', '0,0 0,8 4,8 0,6 0,2 4,0'],
    ['a ring traced twice', `${SQUARE} ${SQUARE}`],
    ['an inner loop that counts ground twice', '0,0 4,0 5,2 3,2 4,0 8,0 8,8 0,8'],
  ])('rejects %s', (_name, ring) => {
    expect(findGeometryError(createPolygon(ring))).toBe(
      'The boundary crosses itself. Move a vertex to fix it.',
    );
  });

  it.each([
    ['crosses the outline', ['6,2 10,2 10,4']],
    ['crosses the outline through its own vertices', ['6,4 8,2 10,4 8,6']],
    ['lies outside', ['10,2 12,2 12,4']],
    ['surrounds the outline', ['-1,-1 9,-1 9,9 -1,9']],
    ['shares an edge with the outline', ['2,0 4,0 3,2']],
    ['crosses another hole', ['1,1 5,1 5,5', '3,2 7,2 7,6']],
    ['lies in another hole', ['1,1 7,1 7,7 1,7', '3,3 4,3 4,4']],
  ])('rejects a hole that %s', (_name, holes) => {
    expect(findGeometryError(createPolygon(SQUARE, ...holes))).toMatch(
      /^Each hole must lie inside/,
    );
  });

  it.each([
    ['apart', [[SQUARE], ['10,0 12,0 12,2']]],
    ['adjoining side by side', [[SQUARE], ['8,2 12,2 12,6 8,6']]],
    ['adjoining north and south', [[SQUARE], ['2,8 12,8 12,12']]],
    ['an island in a hole', [[SQUARE, '1,1 7,1 7,7 1,7'], ['3,3 4,3 4,4']]],
  ])('accepts MultiPolygon parts that are %s', (_name, polygons) => {
    expect(findGeometryError(createMultiPolygon(...polygons))).toBeNull();
  });

  it.each(['6,2 12,2 12,6', '3,3 4,3 4,4', SQUARE])('rejects the overlapping part %s', (ring) => {
    expect(findGeometryError(createMultiPolygon([SQUARE], [ring]))).toBe(
      'Two parts of the boundary overlap.',
    );
  });

  it('rejects fewer than three distinct vertices', () => {
    expect(findGeometryError(createPolygon('0,0 4,4 0,0 4,4'))).toBe(
      'A boundary needs at least 3 different vertices.',
    );
  });

  it('rejects decimal vertices on one line', () => {
    expect(
      findRingError([
        [-77.001, 38.001],
        [-77.002, 38.002],
        [-77.007, 38.007],
      ]),
    ).toBe('The vertices are on one line, so they enclose no area.');
  });

  it.each<Position>([
    [-77, 399_899.71],
    [181, 38],
    [NaN, 38],
  ])('rejects the position %d, %d', (...coordinates) => {
    expect(findGeometryError({ type: 'Point', coordinates })).toMatch(/^Latitude must be between/);
    expect(findRingError([[-77, 38], [-76, 38], coordinates])).toMatch(/^Latitude must be between/);
  });

  it('accepts 20,000 vertices and rejects more', () => {
    expect(findRingError(createStar(20_000))).toBeNull();
    expect(findRingError(createStar(20_001))).toBe('A boundary can have at most 20,000 vertices.');
  });

  it('finds one crossing among 20,000 vertices', () => {
    const ring = createStar(20_000);
    [ring[100], ring[102]] = [ring[102], ring[100]];

    expect(findRingError(ring)).toMatch(/crosses itself/);
  });
});

describe('hasSelfIntersection', () => {
  type Edge = [Position, Position];

  function getSide([start, end]: Edge, [x, y]: Position) {
    return Math.sign((end[0] - start[0]) * (y - start[1]) - (end[1] - start[1]) * (x - start[0]));
  }

  function hasCrossingOrOverlap(first: Edge, second: Edge) {
    const sides = second.map((point) => getSide(first, point));
    if (sides.some((side) => side !== 0)) {
      return sides[0] * sides[1] < 0 && getSide(second, first[0]) * getSide(second, first[1]) < 0;
    }
    const axis = first[0][0] === first[1][0] ? 1 : 0;
    const ranges = [first, second].map((edge) => edge.map((point) => point[axis]).sort());
    return Math.max(ranges[0][0], ranges[1][0]) < Math.min(ranges[0][1], ranges[1][1]);
  }

  function calculateWindingNumber(edges: Edge[], point: Position) {
    return edges.reduce((sum, edge) => {
      const direction = Number(edge[1][1] > point[1]) - Number(edge[0][1] > point[1]);
      return getSide(edge, point) === direction ? sum + direction : sum;
    }, 0);
  }

  /** Compares every pair of edges, then samples the winding number beside every edge. */
  function hasSelfIntersectionByBruteForce(ring: Position[]) {
    const edges = getEdges(ring);
    if (
      edges.some((edge, index) =>
        edges.slice(index + 1).some((other) => hasCrossingOrOverlap(edge, other)),
      )
    ) {
      return true;
    }
    const samples = edges.flatMap(([[x, y], end]) =>
      [0.1, 0.4, 0.6, 0.9].flatMap((fraction) =>
        [-1e-6, 1e-6].map((offset): Position => [
          x + fraction * (end[0] - x) - offset * (end[1] - y),
          y + fraction * (end[1] - y) + offset * (end[0] - x),
        ]),
      ),
    );
    return new Set(samples.map((point) => calculateWindingNumber(edges, point))).size > 2;
  }

  it('agrees with brute force on a grid so small that vertices and edges often coincide', () => {
    fc.assert(
      fc.property(
        fc.array(fc.tuple(fc.nat(4), fc.nat(4)), { minLength: 3, maxLength: 8 }),
        (ring) => {
          expect(hasSelfIntersection(ring)).toBe(hasSelfIntersectionByBruteForce(ring));
        },
      ),
      { seed: 1, numRuns: 5000 },
    );
  });
});
