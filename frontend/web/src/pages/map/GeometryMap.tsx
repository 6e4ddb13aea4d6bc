import type { Geometry } from '@siltline/domain/geometry';
import { describeGeometry, getDisplayBounds } from '@siltline/domain/map';
import type { MapLayer } from '@siltline/domain/map';
import { MAP_COLORS, getMapStatusColor } from '@siltline/theme';
import type { ReactElement } from 'react';
import { useRecord } from '../../components';
import { AreaLayer } from './leaflet/AreaLayer';
import { MapCanvas } from './leaflet/MapCanvas';
import { MarkerLayer } from './leaflet/MarkerLayer';
import { FeatureSymbol } from './MapSymbols';

export interface GeometryMapProps {
  layer: MapLayer;
  status: string;
  geometry: Geometry;
  /** The project whose boundary is shown for reference. */
  projectId: string | null;
}

export function GeometryMap({
  layer,
  status,
  geometry,
  projectId,
}: GeometryMapProps): ReactElement {
  const projectBoundary = useRecord('projects', projectId).data?.boundary;
  const bounds = getDisplayBounds(geometry);
  const color = getMapStatusColor(status);
  return (
    <MapCanvas
      key={bounds.join()}
      label="Map of this record"
      initialBounds={bounds}
      variant="preview"
      className="h-64 rounded-xl border bg-input"
    >
      {projectBoundary && (
        <AreaLayer geometry={projectBoundary} color={MAP_COLORS.reference} isReference />
      )}
      {geometry.type === 'Point' ? (
        <MarkerLayer position={geometry.coordinates} label={describeGeometry(geometry)}>
          <FeatureSymbol layer={layer} color={color} />
        </MarkerLayer>
      ) : (
        <AreaLayer geometry={geometry} color={color} />
      )}
    </MapCanvas>
  );
}
