import type { Bounds, Position } from '@siltline/domain/geometry';
import { TILE_SIZE } from '@siltline/domain/map';
import type { MapSize, Viewport } from '@siltline/domain/map';
import type { LatLng, Region } from 'react-native-maps';

export function convertToLatLng([longitude, latitude]: Position): LatLng {
  return { latitude, longitude };
}

export function convertToRegion([west, south, east, north]: Bounds): Region {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

export function convertToViewport(region: Region, { width, height }: MapSize): Viewport {
  const zoom = Math.log2((360 * width) / (region.longitudeDelta * TILE_SIZE));
  return { center: [region.longitude, region.latitude], zoom, width, height };
}
