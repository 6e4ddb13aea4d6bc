import fc from 'fast-check';
import { Geodesic } from 'geographiclib-geodesic';
import { calculateAreaAcres, calculateDistanceMeters, closeRing } from '../../src/geometry';
import type { Position } from '../../src/geometry';
import { createMultiPolygon, createPolygon } from './shapes';

const positionArbitrary = fc
  .tuple(fc.integer({ min: -1790, max: 1790 }), fc.integer({ min: -750, max: 750 }))
  .map(([longitude, latitude]): Position => [longitude / 10, latitude / 10]);

function movePosition([longitude, latitude]: Position, azimuth: number, meters: number): Position {
  const { lon2, lat2 } = Geodesic.WGS84.Direct(latitude, longitude, azimuth, meters);
  return [lon2!, lat2!];
}

function calculateRingAcres(ring: Position[]) {
  return calculateAreaAcres({ type: 'Polygon', coordinates: [closeRing(ring)] });
}

function calculateRelativeError(ring: Position[]) {
  const polygon = Geodesic.WGS84.Polygon(false);
  for (const [longitude, latitude] of ring) polygon.AddPoint(latitude, longitude);
  const expectedAcres = Math.abs(polygon.Compute(false, true).area!) / 4046.8564224;
  return Math.abs(calculateRingAcres(ring) / expectedAcres - 1);
}

describe('calculateAreaAcres', () => {
  it('is within 0.01% of GeographicLib for sites up to 1,000 acres', () => {
    const radiiArbitrary = fc.array(fc.integer({ min: 5, max: 1400 }), {
      minLength: 3,
      maxLength: 40,
    });
    fc.assert(
      fc.property(positionArbitrary, radiiArbitrary, (center, radii) => {
        const ring = radii.map((radius, index) =>
          movePosition(center, (360 * index) / radii.length, radius),
        );
        expect(calculateRelativeError(ring)).toBeLessThan(0.0001);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('is within 0.01% for a 10 km road corridor with vertices on one side only', () => {
    const start: Position = [-122.4, 47.2];
    const roadside = [0, 2500, 5000, 7500, 10_000].map((meters) => movePosition(start, 90, meters));
    const farSide = [roadside[4], start].map((position) => movePosition(position, 0, 20));

    expect(calculateRelativeError([...roadside, ...farSide])).toBeLessThan(0.0001);
  });

  it.each([0, 38.5, 61.2])(
    'gives 1 acre for 43,560 square feet at latitude %d, unlike Web Mercator',
    (latitude) => {
      const halfDiagonalMeters = Math.sqrt(43_560 / 2) * 0.3048;
      const ring = [45, 135, 225, 315].map((azimuth) =>
        movePosition([-100, latitude], azimuth, halfDiagonalMeters),
      );

      expect(calculateRingAcres(ring)).toBeCloseTo(1, 6);
    },
  );

  it('subtracts a hole in either winding order', () => {
    const outlineAcres = calculateAreaAcres(createPolygon('0,0 4,0 4,4 0,4'));

    for (const hole of ['1,1 3,1 3,3 1,3', '1,3 3,3 3,1 1,1']) {
      expect(calculateAreaAcres(createPolygon('0,0 4,0 4,4 0,4', hole))).toBeCloseTo(
        outlineAcres * 0.75,
        5,
      );
    }
  });

  it('adds the parts of a MultiPolygon', () => {
    const area = createMultiPolygon(['0,0 1,0 1,1'], ['6,1 6,0 5,0']);

    expect(calculateAreaAcres(area)).toBeCloseTo(
      2 * calculateAreaAcres(createPolygon('0,0 1,0 1,1')),
      6,
    );
  });
});

describe('calculateDistanceMeters', () => {
  it('is within 0.01% of GeographicLib up to 1,000 km', () => {
    fc.assert(
      fc.property(
        positionArbitrary,
        fc.nat(359),
        fc.integer({ min: 1, max: 1_000_000 }),
        (start, azimuth, expectedMeters) => {
          const meters = calculateDistanceMeters(
            start,
            movePosition(start, azimuth, expectedMeters),
          );
          expect(Math.abs(meters / expectedMeters - 1)).toBeLessThan(0.0001);
        },
      ),
      { seed: 1, numRuns: 300 },
    );
  });
});
