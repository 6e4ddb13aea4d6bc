import type { Geometry } from '@siltline/domain/geometry';
import { getDisplayBounds } from '@siltline/domain/map';
import type { MapLayer } from '@siltline/domain/map';
import { getMapStatusColor } from '@siltline/theme';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createViewPolygons } from './map-content';
import { MapCanvas } from './MapCanvas';
import { FeatureSymbol } from './MapSymbols';

interface RecordMapProps {
  layer: MapLayer;
  status: string;
  geometry: Geometry;
}

/** A small map of one record. It takes no touches, so the page around it scrolls. */
export function RecordMap({ layer, status, geometry }: RecordMapProps): ReactElement {
  const bounds = useMemo(() => getDisplayBounds(geometry), [geometry]);
  const color = getMapStatusColor(status);
  const symbol = <FeatureSymbol layer={layer} color={color} />;
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="h-44 overflow-hidden rounded-xl border border-border"
    >
      <MapCanvas
        targetBounds={bounds}
        polygons={createViewPolygons(geometry, { key: 'record', label: 'Boundary', color })}
        markers={
          geometry.type === 'Point'
            ? [{ key: color, label: 'Location', position: geometry.coordinates, symbol }]
            : []
        }
      />
    </View>
  );
}
