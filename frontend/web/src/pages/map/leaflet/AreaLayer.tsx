import { getPolygons } from '@siltline/domain/geometry';
import type { AreaGeometry } from '@siltline/domain/geometry';
import { polygon } from 'leaflet';
import { useEffect } from 'react';
import { convertToLatLng } from './coordinates';
import { useMap } from './map-context';

interface AreaLayerProps {
  geometry: AreaGeometry;
  color: string;
  /** Draws the area faintly, below the others. */
  isReference?: boolean;
}

/** A click on the area reaches the map. */
export function AreaLayer({ geometry, color, isReference }: AreaLayerProps): null {
  const map = useMap();
  useEffect(() => {
    const latLngs = getPolygons(geometry).map((rings) =>
      rings.map((ring) => ring.map(convertToLatLng)),
    );
    const style = isReference
      ? { weight: 1, fillOpacity: 0.08 }
      : { weight: 2.5, fillOpacity: 0.22 };
    // Leaflet's simplification is recursive, and overflows the stack on a long jagged outline.
    const options = { color, interactive: false, smoothFactor: 0, ...style };
    const layer = polygon(latLngs, options).addTo(map);
    if (isReference) layer.bringToBack();
    return () => void layer.remove();
  }, [map, geometry, color, isReference]);
  return null;
}
