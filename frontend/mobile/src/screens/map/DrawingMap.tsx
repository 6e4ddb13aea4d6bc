import type { Bounds, Position } from '@siltline/domain/geometry';
import {
  describeVertex,
  getVertexKey,
  getViewportBounds,
  listVertices,
  projectToScreen,
  selectHandleVertices,
  unprojectFromScreen,
} from '@siltline/domain/map';
import type { Drawing, DrawingAction, Viewport } from '@siltline/domain/map';
import { useMemo, useState } from 'react';
import type { Dispatch, ReactElement } from 'react';
import { View } from 'react-native';
import { Notice } from '../../components';
import type { MapViewPolygon } from '../../device/map/types';
import { MapCanvas } from './MapCanvas';
import { USER_DOT_SIZE, UserDot } from './MapSymbols';
import { VertexHandle } from './VertexHandle';

export interface DrawingProps {
  drawing: Drawing;
  dispatch: Dispatch<DrawingAction>;
}

function VertexHandles({
  drawing: { shape, selectedVertex },
  dispatch,
  viewport,
}: DrawingProps & { viewport: Viewport }): ReactElement | ReactElement[] {
  const vertices = useMemo(() => listVertices(shape), [shape]);
  const handleVertices = selectHandleVertices(vertices, getViewportBounds(viewport));
  if (!handleVertices) {
    return (
      <View pointerEvents="none" className="absolute bottom-8 left-3 right-20">
        <Notice message="Zoom in to move vertices." />
      </View>
    );
  }
  const selectedKey = selectedVertex && getVertexKey(selectedVertex);
  return handleVertices.map((vertex) => (
    <VertexHandle
      key={getVertexKey(vertex)}
      {...projectToScreen(vertex.position, viewport)}
      label={describeVertex(vertex, shape.mode)}
      isSelected={shape.mode === 'point' || getVertexKey(vertex) === selectedKey}
      onPress={() => dispatch({ type: 'select', vertex })}
      onDrag={(point) =>
        dispatch({ type: 'drag', vertex, position: unprojectFromScreen(point, viewport) })
      }
      onDragEnd={(point) =>
        dispatch({ type: 'move', vertex, position: unprojectFromScreen(point, viewport) })
      }
    />
  ));
}

interface DrawingMapProps extends DrawingProps {
  targetBounds: Bounds;
  polygons: MapViewPolygon[];
  userPosition: Position | undefined;
}

/** It has no native markers: on iOS a press on one would add two vertices. */
export function DrawingMap({
  drawing,
  dispatch,
  targetBounds,
  polygons,
  userPosition,
}: DrawingMapProps): ReactElement {
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const userPoint = viewport && userPosition && projectToScreen(userPosition, viewport);
  return (
    <View className="flex-1 overflow-hidden">
      <MapCanvas
        targetBounds={targetBounds}
        polygons={polygons}
        markers={[]}
        onPress={(position) => dispatch({ type: 'add', position })}
        onViewportChange={setViewport}
        onViewportIdle={setViewport}
      />
      {userPoint && (
        <View
          pointerEvents="none"
          className="absolute"
          style={{ left: userPoint.x - USER_DOT_SIZE / 2, top: userPoint.y - USER_DOT_SIZE / 2 }}
        >
          <UserDot />
        </View>
      )}
      {viewport && <VertexHandles drawing={drawing} dispatch={dispatch} viewport={viewport} />}
    </View>
  );
}
