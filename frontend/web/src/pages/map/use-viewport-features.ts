import { formatBbox } from '@siltline/domain/map';
import type { MapLayer, ViewportFeatures } from '@siltline/domain/map';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../../components';
import { useMapView } from './leaflet/map-context';

/** The features of `layers` in the enclosing map's view. Stays idle while `layers` is empty. */
export function useViewportFeatures(layers: readonly MapLayer[]): UseQueryResult<ViewportFeatures> {
  const { bounds, zoom } = useMapView();
  return useApiQuery(
    '/map/features',
    { bbox: formatBbox(bounds), zoom, layers: layers.join() },
    { enabled: layers.length > 0, keepsPreviousData: layers.length > 0 },
  );
}
