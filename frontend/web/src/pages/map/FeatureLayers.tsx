import type { Position } from '@siltline/domain/geometry';
import { describeMarker, findAreasAt, getSingleFeature } from '@siltline/domain/map';
import type { FeatureSummary, MapLayer, MapMarker } from '@siltline/domain/map';
import { getMapStatusColor } from '@siltline/theme';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Button, Notice, getErrorMessage } from '../../components';
import { FeatureList } from './FeatureList';
import { AreaLayer } from './leaflet/AreaLayer';
import { convertToLatLng, convertToPosition } from './leaflet/coordinates';
import { useLeafletEvents, useMap } from './leaflet/map-context';
import { MarkerLayer } from './leaflet/MarkerLayer';
import { Popup } from './leaflet/Popup';
import { ClusterSymbol, FeatureSymbol } from './MapSymbols';
import { useViewportFeatures } from './use-viewport-features';

interface Selection {
  position: Position;
  features: FeatureSummary[];
}

export function FeatureLayers({ layers }: { layers: MapLayer[] }): ReactElement {
  const map = useMap();
  const query = useViewportFeatures(layers);
  const { markers = [], areas = [] } = query.data ?? {};
  const [selection, setSelection] = useState<Selection | null>(null);
  const selectedFeatures = selection?.features.filter(({ layer }) => layers.includes(layer)) ?? [];

  useLeafletEvents(map, {
    click({ latlng }) {
      const position = convertToPosition(latlng);
      setSelection({ position, features: findAreasAt(areas, position) });
    },
  });

  function selectMarker({ position, features, expansionZoom }: MapMarker): void {
    setSelection({ position, features });
    if (expansionZoom) map.setView(convertToLatLng(position), expansionZoom);
  }

  return (
    <>
      {areas.map(({ id, geometry, status }) => (
        <AreaLayer key={id} geometry={geometry} color={getMapStatusColor(status)} />
      ))}
      {markers.map((marker) => {
        const feature = getSingleFeature(marker);
        return (
          <MarkerLayer
            key={marker.key}
            position={marker.position}
            label={describeMarker(marker)}
            onClick={() => selectMarker(marker)}
          >
            {feature ? (
              <FeatureSymbol layer={feature.layer} color={getMapStatusColor(feature.status)} />
            ) : (
              <ClusterSymbol recordCount={marker.recordCount} />
            )}
          </MarkerLayer>
        );
      })}
      {selection && selectedFeatures.length > 0 && (
        <Popup position={selection.position} onClose={() => setSelection(null)}>
          <FeatureList features={selectedFeatures} />
        </Popup>
      )}
      {query.isError && (
        <Notice
          tone="error"
          className="absolute left-16 right-3 top-3"
          action={
            <Button size="small" onClick={() => void query.refetch()}>
              Try again
            </Button>
          }
        >
          {getErrorMessage(query.error)}
        </Notice>
      )}
    </>
  );
}
