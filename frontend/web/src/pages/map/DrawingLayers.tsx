import type { Geometry } from '@siltline/domain/geometry';
import {
  describeVertex,
  getVertexKey,
  listVertices,
  selectHandleVertices,
} from '@siltline/domain/map';
import type { Drawing, DrawingAction } from '@siltline/domain/map';
import { MAP_COLORS } from '@siltline/theme';
import { useMemo } from 'react';
import type { Dispatch, ReactElement } from 'react';
import { Notice } from '../../components';
import { AreaLayer } from './leaflet/AreaLayer';
import { convertToPosition } from './leaflet/coordinates';
import { useLeafletEvents, useMap, useMapView } from './leaflet/map-context';
import { MarkerLayer } from './leaflet/MarkerLayer';
import { VertexSymbol } from './MapSymbols';
import { useViewportFeatures } from './use-viewport-features';

export interface DrawingProps {
  drawing: Drawing;
  dispatch: Dispatch<DrawingAction>;
}

interface DrawingLayersProps extends DrawingProps {
  geometry: Geometry | null;
  isInvalid: boolean;
}

/** The drawing and its handles, above the saved boundaries of nearby projects. */
export function DrawingLayers({
  drawing: { shape, selectedVertex },
  dispatch,
  geometry,
  isInvalid,
}: DrawingLayersProps): ReactElement {
  const projectAreas = useViewportFeatures(['projects']).data?.areas;
  const vertices = useMemo(() => listVertices(shape), [shape]);
  const handleVertices = selectHandleVertices(vertices, useMapView().bounds);
  const selectedKey = selectedVertex && getVertexKey(selectedVertex);

  useLeafletEvents(useMap(), {
    click: ({ latlng }) => dispatch({ type: 'add', position: convertToPosition(latlng) }),
  });

  return (
    <>
      {projectAreas?.map((area) => (
        <AreaLayer
          key={area.id}
          geometry={area.geometry}
          color={MAP_COLORS.reference}
          isReference
        />
      ))}
      {geometry && geometry.type !== 'Point' && (
        <AreaLayer
          geometry={geometry}
          color={isInvalid ? MAP_COLORS.invalidDrawing : MAP_COLORS.drawing}
        />
      )}
      {handleVertices?.map((vertex) => (
        <MarkerLayer
          key={getVertexKey(vertex)}
          position={vertex.position}
          label={describeVertex(vertex, shape.mode)}
          onClick={() => dispatch({ type: 'select', vertex })}
          onDrag={(position) => dispatch({ type: 'drag', vertex, position })}
          onDragEnd={(position) => dispatch({ type: 'move', vertex, position })}
        >
          <VertexSymbol
            isSelected={shape.mode === 'point' || getVertexKey(vertex) === selectedKey}
          />
        </MarkerLayer>
      ))}
      {!handleVertices && (
        <Notice className="pointer-events-none absolute left-16 top-3">
          Zoom in to move vertices.
        </Notice>
      )}
    </>
  );
}
