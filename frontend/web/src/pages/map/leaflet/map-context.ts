import type { Evented, LeafletEventHandlerFnMap, Map as LeafletMap } from 'leaflet';
import { createContext, useEffect, useState } from 'react';
import { useRequiredContext } from '../../../components/ui/use-required-context';
import { getMapView } from './coordinates';
import type { MapView } from './coordinates';

export const MapContext = createContext<LeafletMap | null>(null);

export function useMap(): LeafletMap {
  return useRequiredContext(MapContext, 'MapCanvas');
}

export function useLeafletEvents(target: Evented, handlers: LeafletEventHandlerFnMap): void {
  useEffect(() => {
    target.on(handlers);
    return () => void target.off(handlers);
  }, [target, handlers]);
}

/** The map's view as of the end of its last movement. */
export function useMapView(): MapView {
  const map = useMap();
  const [view, setView] = useState(() => getMapView(map));
  useLeafletEvents(map, { moveend: () => setView(getMapView(map)) });
  return view;
}
