import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Marker, Polygon, Polyline, UrlTile } from 'react-native-maps';
import { convertToLatLng } from './region';
import type { BaseMap, MapViewMarker, MapViewPolygon, MapViewProps } from './types';

const STROKE_WIDTH = 2.5;
const FILL_ALPHA_HEX = '38';
const MIN_CLOSED_RING_LENGTH = 4;

/** `null` leaves the platform's own map in view. */
export function renderTiles(
  baseMap: BaseMap,
  tileDirectoryUri: string | null,
): ReactElement | null {
  // `zIndex` keeps tiles below polygons on Android. Only iOS reads `shouldReplaceMapContent`.
  const layerProps = { zIndex: -1, shouldReplaceMapContent: true };
  if (baseMap.source === 'server') {
    return <UrlTile key={baseMap.urlTemplate} urlTemplate={baseMap.urlTemplate} {...layerProps} />;
  }
  if (baseMap.source === 'platform' || !tileDirectoryUri) return null;
  // `offlineMode` reads only `tileCachePath`, and enlarges a lower zoom's tile where one is missing.
  return (
    <UrlTile
      key={tileDirectoryUri}
      urlTemplate={`${tileDirectoryUri}/{z}/{x}/{y}`}
      tileCachePath={tileDirectoryUri}
      offlineMode
      {...layerProps}
    />
  );
}

/** A polygon is not `tappable`, so a press inside it reaches the map with its coordinate. */
export function renderPolygon({ rings, color }: MapViewPolygon, key: string): ReactElement {
  const [outline = [], ...holes] = rings.map((ring) => ring.map(convertToLatLng));
  const strokeProps = { coordinates: outline, strokeColor: color, strokeWidth: STROKE_WIDTH };
  if (outline.length < MIN_CLOSED_RING_LENGTH) {
    return <Polyline key={`${key}:line`} {...strokeProps} />;
  }
  // iOS never clears a polygon's holes, so a change in their number mounts a new polygon.
  return (
    <Polygon
      key={`${key}:${holes.length}`}
      holes={holes}
      fillColor={color + FILL_ALPHA_HEX}
      {...strokeProps}
    />
  );
}

/** iOS centers a custom marker by default, and Android needs `anchor`. */
export function renderMarker(
  { key, label, position, symbol }: MapViewMarker,
  onPress: MapViewProps['onPress'],
): ReactElement {
  return (
    <Marker
      key={key}
      coordinate={convertToLatLng(position)}
      anchor={{ x: 0.5, y: 0.5 }}
      stopPropagation
      onPress={() => onPress?.(position)}
    >
      <View collapsable={false} accessible role="button" aria-label={label}>
        {symbol}
      </View>
    </Marker>
  );
}
