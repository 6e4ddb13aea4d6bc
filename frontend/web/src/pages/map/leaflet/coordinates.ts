import type { Bounds, Position } from '@siltline/domain/geometry';
import type { LatLng, LatLngBoundsLiteral, LatLngTuple, Map as LeafletMap } from 'leaflet';

export interface MapView {
  bounds: Bounds;
  zoom: number;
}

export function convertToLatLng([longitude, latitude]: Position): LatLngTuple {
  return [latitude, longitude];
}

export function convertToPosition({ lng, lat }: LatLng): Position {
  return [lng, lat];
}

export function convertToLatLngBounds([west, south, east, north]: Bounds): LatLngBoundsLiteral {
  return [
    [south, west],
    [north, east],
  ];
}

export function getMapView(map: LeafletMap): MapView {
  const bounds = map.getBounds();
  return {
    bounds: [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()],
    zoom: map.getZoom(),
  };
}
