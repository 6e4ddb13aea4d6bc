import { getGeometryBounds, getRepresentativePosition } from '../geometry';
import type { AreaGeometry, Bounds, Geometry, Position } from '../geometry';
import type { MapLayer } from './layers';

/** Where a record is, and nothing else. An index of these outlasts edits to names and statuses. */
export interface Placement {
  layer: MapLayer;
  id: string;
  position: Position;
  /** `null` for a point. */
  areaBounds: Bounds | null;
}

export interface LocatedRecord {
  id: string;
  boundary?: AreaGeometry | null;
  location: Geometry | null;
}

export function getRecordGeometry(record: LocatedRecord): Geometry | null {
  return record.boundary ?? record.location;
}

/** `null` for a record that has no location. */
export function createPlacement(layer: MapLayer, record: LocatedRecord): Placement | null {
  const geometry = getRecordGeometry(record);
  if (!geometry) return null;
  return {
    layer,
    id: record.id,
    position: getRepresentativePosition(geometry),
    areaBounds: geometry.type === 'Point' ? null : getGeometryBounds(geometry),
  };
}

export function listPlacements(layer: MapLayer, records: readonly LocatedRecord[]): Placement[] {
  return records
    .map((record) => createPlacement(layer, record))
    .filter((placement) => placement !== null);
}
