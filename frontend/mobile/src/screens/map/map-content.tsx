import { getPolygons } from '@siltline/domain/geometry';
import type { Geometry } from '@siltline/domain/geometry';
import { describeMarker, getSingleFeature } from '@siltline/domain/map';
import type { MapMarker } from '@siltline/domain/map';
import { getMapStatusColor } from '@siltline/theme';
import type { MapViewMarker, MapViewPolygon } from '../../device/map/types';
import { ClusterSymbol, FeatureSymbol } from './MapSymbols';

/** One polygon for each part of an area, and none for a point. */
export function createViewPolygons(
  geometry: Geometry | null,
  { key, label, color }: Omit<MapViewPolygon, 'rings'>,
): MapViewPolygon[] {
  if (!geometry || geometry.type === 'Point') return [];
  return getPolygons(geometry).map((rings, index) => ({
    key: `${key}:${index}`,
    label,
    color,
    rings,
  }));
}

export function createViewMarker(marker: MapMarker): MapViewMarker {
  const feature = getSingleFeature(marker);
  return {
    key: marker.key,
    label: describeMarker(marker),
    position: marker.position,
    symbol: feature ? (
      <FeatureSymbol layer={feature.layer} color={getMapStatusColor(feature.status)} />
    ) : (
      <ClusterSymbol recordCount={marker.recordCount} />
    ),
  };
}
