import type { Position } from '@siltline/domain/geometry';
import { divIcon, marker as createMarker } from 'leaflet';
import { useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { convertToLatLng, convertToPosition } from './coordinates';
import { useLeafletEvents, useMap } from './map-context';

const ICON_SIZE = 28;

interface MarkerLayerProps {
  position: Position;
  label: string;
  onClick?: () => void;
  onDrag?: (position: Position) => void;
  onDragEnd?: (position: Position) => void;
  /** The symbol, centered on `position`. */
  children: ReactNode;
}

export function MarkerLayer({
  position,
  label,
  onClick,
  onDrag,
  onDragEnd,
  children,
}: MarkerLayerProps): ReactElement {
  const map = useMap();
  const [content] = useState(() => document.createElement('div'));
  const [marker] = useState(() =>
    createMarker(convertToLatLng(position), {
      icon: divIcon({
        html: content,
        className: '!flex items-center justify-center rounded-full',
        iconSize: [ICON_SIZE, ICON_SIZE],
      }),
      interactive: Boolean(onClick),
      keyboard: Boolean(onClick),
      draggable: Boolean(onDragEnd),
    }),
  );

  useEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [map, marker]);

  const [longitude, latitude] = position;
  useEffect(() => void marker.setLatLng([latitude, longitude]), [marker, longitude, latitude]);

  useLeafletEvents(marker, {
    click: () => onClick?.(),
    keypress: ({ originalEvent }) => ['Enter', ' '].includes(originalEvent.key) && onClick?.(),
    drag: () => onDrag?.(convertToPosition(marker.getLatLng())),
    dragend: () => onDragEnd?.(convertToPosition(marker.getLatLng())),
  });

  return createPortal(
    <div role="img" aria-label={label} title={label}>
      {children}
    </div>,
    content,
  );
}
