import type { Position } from './types';

const WGS84_SEMI_MAJOR_AXIS_METERS = 6_378_137;
const WGS84_ECCENTRICITY_SQUARED = 0.006_694_379_990_14;

export const RADIANS_PER_DEGREE = Math.PI / 180;

export type Vector = [x: number, y: number, z: number];

/** Earth-centered coordinates, in meters, of a position on the WGS84 ellipsoid. */
export function convertToGeocentric([longitude, latitude]: Position): Vector {
  const latitudeSine = Math.sin(latitude * RADIANS_PER_DEGREE);
  const normalRadius =
    WGS84_SEMI_MAJOR_AXIS_METERS / Math.sqrt(1 - WGS84_ECCENTRICITY_SQUARED * latitudeSine ** 2);
  const parallelRadius = normalRadius * Math.cos(latitude * RADIANS_PER_DEGREE);
  return [
    parallelRadius * Math.cos(longitude * RADIANS_PER_DEGREE),
    parallelRadius * Math.sin(longitude * RADIANS_PER_DEGREE),
    normalRadius * (1 - WGS84_ECCENTRICITY_SQUARED) * latitudeSine,
  ];
}

export function subtractVectors(first: Vector, second: Vector): Vector {
  return [first[0] - second[0], first[1] - second[1], first[2] - second[2]];
}

/** The unit vector that points straight up. */
export function getSurfaceNormal([longitude, latitude]: Position): Vector {
  const latitudeCosine = Math.cos(latitude * RADIANS_PER_DEGREE);
  return [
    latitudeCosine * Math.cos(longitude * RADIANS_PER_DEGREE),
    latitudeCosine * Math.sin(longitude * RADIANS_PER_DEGREE),
    Math.sin(latitude * RADIANS_PER_DEGREE),
  ];
}
