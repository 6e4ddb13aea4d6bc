import { fitCamera } from '@siltline/domain/map';
import type { Viewport } from '@siltline/domain/map';
import { useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { LayoutChangeEvent } from 'react-native';
import MapView from 'react-native-maps';
import type { Region } from 'react-native-maps';
import { renderMarker, renderPolygon, renderTiles } from './overlays';
import { convertToRegion, convertToViewport } from './region';
import type { MapViewComponent, MapViewProps } from './types';
import { useAppendOnlyOrder } from './use-append-only-order';

const MOVE_DURATION_MS = 300;

/** @param unpackTiles Resolves to the URI of the directory that holds the bundled tiles. */
export function createNativeMapView(unpackTiles: () => Promise<string>): MapViewComponent {
  let tileDirectoryRequest: Promise<string> | null = null;

  /** `null` until the tiles are unpacked. After a failure, such as a full disk, the next map retries. */
  function useTileDirectory(): string | null {
    const [directoryUri, setDirectoryUri] = useState<string | null>(null);
    useEffect(() => {
      tileDirectoryRequest ??= unpackTiles();
      tileDirectoryRequest.then(setDirectoryUri, () => {
        tileDirectoryRequest = null;
      });
    }, []);
    return directoryUri;
  }

  return function NativeMapView(props: MapViewProps): ReactElement {
    const { targetBounds, baseMap, polygons, markers, onPress, onViewportChange, onViewportIdle } =
      props;
    const mapRef = useRef<MapView>(null);
    const viewportRef = useRef<Viewport | null>(null);
    const [initialBounds] = useState(targetBounds);
    const [isMapReady, setIsMapReady] = useState(false);

    // Android drops `animateToRegion` until the map is ready.
    useEffect(() => {
      if (!isMapReady || targetBounds === initialBounds) return;
      mapRef.current?.animateToRegion(convertToRegion(targetBounds), MOVE_DURATION_MS);
    }, [isMapReady, targetBounds, initialBounds]);

    const tiles = renderTiles(baseMap, useTileDirectory());
    const children = useAppendOnlyOrder([
      ...(tiles ? [tiles] : []),
      // iOS stacks overlays in the order they were added, so new tiles need new polygons above them.
      ...polygons.map((polygon) => renderPolygon(polygon, `${tiles?.key}:${polygon.key}`)),
      ...markers.map((marker) => renderMarker(marker, onPress)),
    ]);

    /** Also gives the first viewport, since iOS reports no region until it has started to render. */
    function reportLayout({ nativeEvent }: LayoutChangeEvent): void {
      const { width, height } = nativeEvent.layout;
      if (width === 0 || height === 0) return;
      const camera = viewportRef.current ?? fitCamera(targetBounds, { width, height });
      viewportRef.current = { ...camera, width, height };
      onViewportIdle?.(viewportRef.current);
    }

    function reportRegion(region: Region, listener: MapViewProps['onViewportIdle']): void {
      // iOS reports a span of 0 in place of NaN.
      if (!viewportRef.current || region.longitudeDelta <= 0) return;
      viewportRef.current = convertToViewport(region, viewportRef.current);
      listener?.(viewportRef.current);
    }

    return (
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={convertToRegion(initialBounds)}
        mapType={tiles ? 'none' : 'standard'}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        poiClickEnabled={false}
        onLayout={reportLayout}
        onMapReady={() => setIsMapReady(true)}
        onPress={({ nativeEvent: { coordinate } }) =>
          onPress?.([coordinate.longitude, coordinate.latitude])
        }
        onRegionChange={(region) => reportRegion(region, onViewportChange)}
        onRegionChangeComplete={(region) => reportRegion(region, onViewportIdle)}
      >
        {children}
      </MapView>
    );
  };
}
