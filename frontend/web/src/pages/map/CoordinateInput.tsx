import { isPositionInRange } from '@siltline/domain/geometry';
import type { Position } from '@siltline/domain/geometry';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Button, FieldFrame } from '../../components';
import { convertToLatLng } from './leaflet/coordinates';
import { useMap } from './leaflet/map-context';

const COORDINATES_PATTERN = /^(-?\d+(?:\.\d+)?)[\s,]+(-?\d+(?:\.\d+)?)$/;
const SITE_ZOOM = 16;

function parsePosition(text: string): Position | null {
  const [, latitude, longitude] = COORDINATES_PATTERN.exec(text.trim()) ?? [];
  const position: Position = [Number(longitude), Number(latitude)];
  return isPositionInRange(position) ? position : null;
}

/** Adds a position from a plan or a survey, and lets keyboard users draw. */
export function CoordinateInput({ onAdd }: { onAdd: (position: Position) => void }): ReactElement {
  const map = useMap();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  function addPosition(): void {
    const position = parsePosition(text);
    setErrorMessage(position ? undefined : 'Enter decimal degrees, such as 38.5512, -77.9034.');
    if (!position) return;
    setText('');
    onAdd(position);
    map.setView(convertToLatLng(position), Math.max(SITE_ZOOM, map.getZoom()));
  }

  return (
    <FieldFrame
      name="coordinates"
      label="Latitude, longitude"
      errorMessage={errorMessage}
      className="absolute right-3 top-3 w-64 rounded-xl border bg-card p-2.5 shadow-soft"
    >
      {(controlProps) => (
        <div className="flex gap-2">
          <input
            {...controlProps}
            className="control"
            value={text}
            onChange={(event) => setText(event.target.value)}
            onKeyDown={(event) => event.key === 'Enter' && addPosition()}
          />
          <Button onClick={addPosition}>Add</Button>
        </div>
      )}
    </FieldFrame>
  );
}
