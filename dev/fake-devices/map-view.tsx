import { fitCamera, projectToScreen, unprojectFromScreen } from '@siltline/domain/map';
import type { MapCamera, ScreenPoint, Viewport } from '@siltline/domain/map';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { GestureResponderEvent, LayoutChangeEvent } from 'react-native';
import type { MapViewComponent, MapViewProps } from '../../frontend/mobile/src/device/map/types';
import { GridImage, PolygonImage, TileImages } from './map-images';
import type { TileUriResolver } from './map-images';

/** The size until the first layout, which never happens in Jest. */
const FAKE_MAP_SIZE = { width: 390, height: 560 };

const MARKER_BOX_SIZE = 48;
const MIN_PAN_PIXELS = 4;

/** A map view of plain React Native views, for Jest and the browser. It pans, but has no pinch. */
export function createFakeMapView(
  getTileUri: TileUriResolver = ({ z, x, y }) => `file:///tiles/${z}/${x}/${y}`,
): MapViewComponent {
  return function FakeMapView(props: MapViewProps): ReactElement {
    const { targetBounds, baseMap, polygons, markers, onPress, onViewportIdle } = props;
    const [size, setSize] = useState(FAKE_MAP_SIZE);
    const [camera, setCamera] = useState<MapCamera>(() => fitCamera(targetBounds, size));
    const [fittedBounds, setFittedBounds] = useState(targetBounds);
    if (fittedBounds !== targetBounds) {
      setFittedBounds(targetBounds);
      setCamera(fitCamera(targetBounds, size));
    }
    const viewport = useMemo((): Viewport => ({ ...camera, ...size }), [camera, size]);
    const reportViewport = useEffectEvent(() => onViewportIdle?.(viewport));
    useEffect(() => reportViewport(), [viewport]);

    const touch = useRef<{ point: ScreenPoint; isPanning: boolean } | null>(null);

    function resizeMap({ nativeEvent: { layout } }: LayoutChangeEvent): void {
      if (layout.width === 0) return;
      if (size === FAKE_MAP_SIZE) setCamera(fitCamera(targetBounds, layout));
      setSize({ width: layout.width, height: layout.height });
    }

    function startTouch({ nativeEvent }: GestureResponderEvent): void {
      touch.current = { point: { x: nativeEvent.pageX, y: nativeEvent.pageY }, isPanning: false };
    }

    function panMap({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
      if (!touch.current) return;
      const { point, isPanning } = touch.current;
      if (!isPanning && Math.hypot(pageX - point.x, pageY - point.y) < MIN_PAN_PIXELS) return;
      touch.current = { point: { x: pageX, y: pageY }, isPanning: true };
      const center = { x: size.width / 2 + point.x - pageX, y: size.height / 2 + point.y - pageY };
      setCamera({ zoom: camera.zoom, center: unprojectFromScreen(center, viewport) });
    }

    function endTouch({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
      if (!touch.current?.isPanning) {
        onPress?.(unprojectFromScreen({ x: locationX, y: locationY }, viewport));
      }
      touch.current = null;
    }

    return (
      <View style={[StyleSheet.absoluteFill, styles.map]} onLayout={resizeMap}>
        <GridImage viewport={viewport} />
        <TileImages baseMap={baseMap} viewport={viewport} getTileUri={getTileUri} />
        {polygons.map((polygon) => (
          <PolygonImage key={polygon.key} polygon={polygon} viewport={viewport} />
        ))}
        <View
          testID="map-surface"
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderGrant={startTouch}
          onResponderMove={panMap}
          onResponderRelease={endTouch}
        />
        {markers.map(({ key, label, position, symbol }) => {
          const { x, y } = projectToScreen(position, viewport);
          return (
            <Pressable
              key={key}
              role="button"
              aria-label={label}
              onPress={() => onPress?.(position)}
              style={[styles.marker, { left: x, top: y }]}
            >
              {symbol}
            </Pressable>
          );
        })}
      </View>
    );
  };
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: '#F1F5F9' },
  marker: {
    position: 'absolute',
    width: MARKER_BOX_SIZE,
    height: MARKER_BOX_SIZE,
    margin: -MARKER_BOX_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
