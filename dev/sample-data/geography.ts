import type { Point, Polygon, Position } from '@siltline/domain/geometry';
import type { Random } from './random';

const TOWN_CENTER: Position = [-77.9, 38.55];
const METERS_PER_DEGREE_LATITUDE = 111_000;
/** At the latitude of `TOWN_CENTER`. */
const METERS_PER_DEGREE_LONGITUDE = 87_170;
const SQUARE_METERS_PER_ACRE = 4047;
const GOLDEN_ANGLE_RADIANS = Math.PI * (3 - Math.sqrt(5));
const PARCEL_SPACING_METERS = 330;

/** Parcel outlines with an area of about 1, each containing the circle of radius 0.36. */
const UNIT_OUTLINES: Position[][] = [
  [
    [-0.62, -0.4],
    [0.62, -0.42],
    [0.6, 0.4],
    [-0.6, 0.42],
  ],
  [
    [-0.55, -0.48],
    [0.55, -0.48],
    [0.58, 0.2],
    [0.25, 0.5],
    [-0.5, 0.46],
  ],
  [
    [-0.6, -0.4],
    [0.1, -0.52],
    [0.62, -0.35],
    [0.5, 0.45],
    [-0.2, 0.5],
    [-0.52, 0.25],
  ],
];

export interface Parcel {
  center: Position;
  sideMeters: number;
  boundary: Polygon;
}

function offsetPosition(
  [longitude, latitude]: Position,
  distanceMeters: number,
  angleRadians: number,
): Position {
  const eastDegrees = (distanceMeters * Math.cos(angleRadians)) / METERS_PER_DEGREE_LONGITUDE;
  const northDegrees = (distanceMeters * Math.sin(angleRadians)) / METERS_PER_DEGREE_LATITUDE;
  return [
    Number((longitude + eastDegrees).toFixed(6)),
    Number((latitude + northDegrees).toFixed(6)),
  ];
}

/** Parcels lie on a Fermat spiral around the town center, so that no two overlap. */
export function createParcel(index: number, acres: number, random: Random): Parcel {
  const center = offsetPosition(
    TOWN_CENTER,
    PARCEL_SPACING_METERS * Math.sqrt(index + 0.5),
    index * GOLDEN_ANGLE_RADIANS,
  );
  const sideMeters = Math.sqrt(acres * SQUARE_METERS_PER_ACRE);
  const rotationRadians = random.drawNumber(0, Math.PI, 2);
  const ring = random
    .drawItem(UNIT_OUTLINES)
    .map(([x, y]) =>
      offsetPosition(center, Math.hypot(x, y) * sideMeters, Math.atan2(y, x) + rotationRadians),
    );
  return { center, sideMeters, boundary: { type: 'Polygon', coordinates: [ring] } };
}

/** A point inside `parcel`, at `turnFraction` (0 to 1) of a circle around its center. */
export function getPointInParcel(parcel: Parcel, turnFraction: number): Point {
  return {
    type: 'Point',
    coordinates: offsetPosition(parcel.center, parcel.sideMeters * 0.3, turnFraction * 2 * Math.PI),
  };
}

/** The town drains to three watersheds, from west to east. */
export function getWatershedName({ center: [longitude] }: Parcel): string {
  const eastDegrees = longitude - TOWN_CENTER[0];
  if (Math.abs(eastDegrees) < 0.006) return 'Alder Run';
  return eastDegrees < 0 ? 'Tanyard Branch' : 'Little Heron Creek';
}
