import { MAX_MAP_ZOOM, MAX_TILE_OVERZOOM } from '@siltline/domain/map';
import manifest from '@siltline/tiles/manifest.json';
import { gridLayer, tileLayer } from 'leaflet';
import type { TileLayer } from 'leaflet';
import { useEffect, useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { useSession } from '../../../components';
import { useLeafletEvents, useMap, useMapView } from './map-context';

const MAX_BUNDLED_ZOOM = manifest.maxZoom + MAX_TILE_OVERZOOM;

function createTileLayer(urlTemplate: string | null): TileLayer {
  if (urlTemplate) {
    // Leaflet throws on a placeholder that it does not know.
    const safeTemplate = urlTemplate.replace(/\{(?![zxy]\})/g, '%7B');
    return tileLayer(safeTemplate, { maxZoom: MAX_MAP_ZOOM });
  }
  return tileLayer(`/tiles/{z}/{x}/{y}?version=${manifest.version}`, {
    minZoom: manifest.minZoom,
    maxNativeZoom: manifest.maxZoom,
    maxZoom: MAX_BUNDLED_ZOOM,
  });
}

/** The agency's tile server or the bundled tiles, above a grid that shows where there are none. */
export function BaseMap(): ReactNode {
  const map = useMap();
  const { zoom } = useMapView();
  const { tileUrlTemplate } = useSession().settings;
  const tiles = useMemo(() => createTileLayer(tileUrlTemplate), [tileUrlTemplate]);
  const [hasTileError, setHasTileError] = useState(false);

  useLeafletEvents(tiles, {
    loading: () => setHasTileError(false),
    tileerror: () => setHasTileError(true),
  });
  useEffect(() => {
    const layers = [gridLayer({ className: 'map-grid' }).addTo(map), tiles.addTo(map)];
    return () => layers.forEach((layer) => layer.remove());
  }, [map, tiles]);

  const serverCaption = hasTileError && 'The tile server sent no map for part of this view';
  const bundleCaption = zoom > MAX_BUNDLED_ZOOM ? 'No base map at this zoom' : manifest.attribution;
  const caption = tileUrlTemplate ? serverCaption : bundleCaption;
  return (
    caption && (
      <p className="absolute bottom-0 right-0 rounded-tl-md bg-card px-2 text-xs leading-5 text-secondary">
        {caption}
      </p>
    )
  );
}
