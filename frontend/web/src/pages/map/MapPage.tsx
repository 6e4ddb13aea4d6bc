import { MAP_LAYERS, bboxSchema, formatBbox } from '@siltline/domain/map';
import type { MapLayer, MapOverview } from '@siltline/domain/map';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useNavigate, useSearchParams } from 'react-router';
import { Notice, PageHeader, QueryState, useApiQuery } from '../../components';
import { FeatureLayers } from './FeatureLayers';
import { LayerPanel } from './LayerPanel';
import { useMapView } from './leaflet/map-context';
import { MapCanvas } from './leaflet/MapCanvas';

/** Keeps the view in the URL, so that Back and a shared link return to it. */
function ViewRecorder({ layers }: { layers: MapLayer[] }): null {
  const navigate = useNavigate();
  const search = `?bbox=${formatBbox(useMapView().bounds)}&layers=${layers.join()}`;
  useEffect(
    () => void navigate({ search }, { replace: true, preventScrollReset: true }),
    [navigate, search],
  );
  return null;
}

export function MapPage(): ReactElement {
  const overviewQuery = useApiQuery<MapOverview>('/map/overview');
  const [searchParams] = useSearchParams();
  const [layers, setLayers] = useState(() =>
    MAP_LAYERS.filter((layer) => searchParams.get('layers')?.includes(layer) ?? true),
  );

  return (
    <>
      <PageHeader title="Map" />
      <QueryState query={overviewQuery}>
        {({ bounds, featureCount }) => (
          <div className="grid gap-4 lg:grid-cols-[minmax(0,1fr)_15.5rem]">
            <MapCanvas
              label="Map of projects, BMPs and complaints"
              initialBounds={bboxSchema.safeParse(searchParams.get('bbox')).data ?? bounds}
              className="h-[calc(100dvh-9.5rem)] min-h-[34rem] rounded-2xl border shadow-soft"
            >
              <FeatureLayers layers={layers} />
              <ViewRecorder layers={layers} />
              {featureCount === 0 && (
                <Notice className="absolute left-16 right-3 top-3">
                  Nothing is on the map yet. Open a project and draw its boundary, or give a BMP or
                  complaint a location.
                </Notice>
              )}
            </MapCanvas>
            <LayerPanel layers={layers} onChange={setLayers} />
          </div>
        )}
      </QueryState>
    </>
  );
}
