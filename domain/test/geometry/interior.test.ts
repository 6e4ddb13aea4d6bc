import { containsPosition, getRepresentativePosition } from '../../src/geometry';
import { createMultiPolygon, createPolygon, getGridPosition } from './shapes';

const AREA_WITH_HOLE = createPolygon('0,0 8,0 8,8 0,8', '1,1 6,1 6,7 1,7');

it('does not count a hole as inside', () => {
  expect(containsPosition(AREA_WITH_HOLE, getGridPosition(7, 4))).toBe(true);
  expect(containsPosition(AREA_WITH_HOLE, getGridPosition(4, 4))).toBe(false);
  expect(containsPosition(AREA_WITH_HOLE, getGridPosition(9, 4))).toBe(false);
});

it.each([
  ['the center of a square', createPolygon('0,0 8,0 8,8 0,8'), getGridPosition(4, 4)],
  ['a position beside a hole', AREA_WITH_HOLE, getGridPosition(7, 4)],
  ['the wider arm of a U', createPolygon('0,0 8,0 8,8 7,8 7,1 2,1 2,8 0,8'), getGridPosition(1, 4)],
  [
    'the wider part of a MultiPolygon',
    createMultiPolygon(['0,0 1,0 1,1'], ['4,0 8,0 8,2 4,2']),
    getGridPosition(6, 1),
  ],
])('represents an area by %s', (_name, geometry, expectedPosition) => {
  expect(getRepresentativePosition(geometry)).toEqual(expectedPosition);
});
