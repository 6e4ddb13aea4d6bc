/** WGS84 degrees, in GeoJSON order. */
export type Position = [longitude: number, latitude: number];

export interface Point {
  type: 'Point';
  coordinates: Position;
}

/** The first ring is the outline and later rings are holes. Each ring ends at its first position. */
export interface Polygon {
  type: 'Polygon';
  coordinates: Position[][];
}

export interface MultiPolygon {
  type: 'MultiPolygon';
  coordinates: Position[][][];
}

export type AreaGeometry = Polygon | MultiPolygon;
export type Geometry = Point | AreaGeometry;
