import type { Bounds } from '@siltline/domain/geometry';
import { MAX_MAP_ZOOM, fitCamera } from '@siltline/domain/map';
import clsx from 'clsx';
import { Map as LeafletMap, control } from 'leaflet';
import { useEffect, useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { BaseMap } from './BaseMap';
import { convertToLatLng, convertToLatLngBounds } from './coordinates';
import { MapContext } from './map-context';
import 'leaflet/dist/leaflet.css';
import './map.css';

/** Tiles are sharp only at whole zooms. Rounding up by this much crops only the bounds' margin. */
const FIT_ZOOM_TOLERANCE = 0.25;

interface MapCanvasProps {
  label: string;
  /** Read once. */
  initialBounds: Bounds;
  /** `preview` leaves the wheel to the page, and `editor` takes two quick clicks as two vertices. */
  variant?: 'preview' | 'editor';
  /** Must give a height. */
  className: string;
  /** Layers, which get the map from `useMap`, and overlays. */
  children: ReactNode;
}

export function MapCanvas({
  label,
  initialBounds,
  variant,
  className,
  children,
}: MapCanvasProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const [bounds] = useState(initialBounds);
  const [map, setMap] = useState<LeafletMap | null>(null);

  useEffect(() => {
    const container = containerRef.current!;
    const { center, zoom } = fitCamera(bounds, container.getBoundingClientRect());
    const newMap = new LeafletMap(container, {
      center: convertToLatLng(center),
      zoom: Math.floor(zoom + FIT_ZOOM_TOLERANCE),
      minZoom: 2,
      maxZoom: MAX_MAP_ZOOM,
      maxBounds: convertToLatLngBounds([-180, -90, 180, 90]),
      attributionControl: false,
      scrollWheelZoom: variant !== 'preview',
      doubleClickZoom: variant !== 'editor',
      // Leaflet 1.9 throws when a map is removed during a zoom animation.
      zoomAnimation: false,
    });
    control.scale({ metric: false }).addTo(newMap);
    const resizeObserver = new ResizeObserver(() => newMap.invalidateSize());
    resizeObserver.observe(container);
    setMap(newMap);
    return () => {
      resizeObserver.disconnect();
      newMap.remove();
    };
  }, [bounds, variant]);

  return (
    <div className={clsx('map-canvas relative overflow-hidden', className)}>
      <div
        ref={containerRef}
        role="application"
        aria-label={label}
        data-variant={variant}
        className="isolate size-full"
      />
      {map && (
        <MapContext value={map}>
          <BaseMap />
          {children}
        </MapContext>
      )}
    </div>
  );
}
