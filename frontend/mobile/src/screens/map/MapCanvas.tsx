import { MAX_TILE_OVERZOOM } from '@siltline/domain/map';
import type { Viewport } from '@siltline/domain/map';
import manifest from '@siltline/tiles/manifest.json';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components';
import { useDependencies } from '../../dependencies';
import type { BaseMap, MapViewProps } from '../../device/map/types';
import { useSettings, useAccountState } from '../../sync';

/** Past the zooms of the bundled tiles, whatever the platform has cached is better than nothing. */
function selectBaseMap(isOnline: boolean, tileUrlTemplate: string | null, zoom: number): BaseMap {
  if (isOnline) {
    return tileUrlTemplate
      ? { source: 'server', urlTemplate: tileUrlTemplate }
      : { source: 'platform' };
  }
  const isBundledZoom = zoom >= manifest.minZoom && zoom <= manifest.maxZoom + MAX_TILE_OVERZOOM;
  return { source: isBundledZoom ? 'bundle' : 'platform' };
}

/** A map on the right base map. A native map is heavy, so it exists only on the focused screen. */
export function MapCanvas({
  onViewportIdle,
  ...mapProps
}: Omit<MapViewProps, 'baseMap'>): ReactElement {
  const { MapView } = useDependencies();
  const isFocused = useIsFocused();
  const [zoom, setZoom] = useState(Infinity);
  const isOnline = useAccountState((state) => state.isOnline);
  const baseMap = selectBaseMap(isOnline, useSettings().tileUrlTemplate, zoom);

  function reportViewport(viewport: Viewport): void {
    setZoom(viewport.zoom);
    onViewportIdle?.(viewport);
  }

  return (
    <View className="flex-1 bg-input">
      {isFocused && <MapView {...mapProps} baseMap={baseMap} onViewportIdle={reportViewport} />}
      {!isOnline && (
        <AppText
          variant="caption"
          color="secondary"
          className="absolute bottom-0 right-0 bg-card px-1.5"
        >
          {baseMap.source === 'bundle' ? manifest.attribution : 'No offline map at this zoom'}
        </AppText>
      )}
    </View>
  );
}
