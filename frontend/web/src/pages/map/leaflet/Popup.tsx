import type { Position } from '@siltline/domain/geometry';
import { popup as createPopup } from 'leaflet';
import { useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { convertToLatLng } from './coordinates';
import { useLeafletEvents, useMap } from './map-context';

const POPUP_WIDTH = 280;

interface PopupProps {
  position: Position;
  onClose: () => void;
  children: ReactNode;
}

/** React renders the content. Leaflet would parse a string, and so a record's name, as HTML. */
export function Popup({ position, onClose, children }: PopupProps): ReactElement {
  const map = useMap();
  const [content] = useState(() => document.createElement('div'));
  const [popup] = useState(() =>
    createPopup({
      minWidth: POPUP_WIDTH,
      maxWidth: POPUP_WIDTH,
      offset: [0, -8],
      closeOnClick: false,
      // Clears the zoom buttons.
      autoPanPaddingTopLeft: [56, 12],
    }).setContent(content),
  );

  // Registered first, so that it is also unregistered before the cleanup below removes the popup.
  useLeafletEvents(popup, { remove: onClose });
  useEffect(() => {
    popup.setLatLng(convertToLatLng(position)).openOn(map);
    content.querySelector('a')?.focus({ preventScroll: true });
    return () => void popup.remove();
  }, [map, popup, content, position]);

  return createPortal(children, content);
}
