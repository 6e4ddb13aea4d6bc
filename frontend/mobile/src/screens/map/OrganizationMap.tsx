import type { Bounds, Position } from '@siltline/domain/geometry';
import {
  MAP_LAYERS,
  createMapFeatures,
  createViewportFeatures,
  findAreasAt,
  findMarkerAt,
  getDisplayBounds,
  getViewportBounds,
} from '@siltline/domain/map';
import type {
  MapLayer,
  MapRecords,
  PlacementSet,
  Viewport,
  ViewportFeatures,
} from '@siltline/domain/map';
import { getMapStatusColor } from '@siltline/theme';
import { memo, useEffect, useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Notice } from '../../components';
import type { MapViewMarker } from '../../device/map/types';
import { useAppNavigation } from '../../navigation/param-list';
import { FeatureCallout } from './FeatureCallout';
import { LayerBar } from './LayerBar';
import { createViewMarker, createViewPolygons } from './map-content';
import { MapCanvas } from './MapCanvas';
import { LocationDeniedNotice, MapButton, MyLocationButton } from './MapControls';
import { SelectionRing, UserDot } from './MapSymbols';
import { useDeviceLocation } from './use-device-location';

const NO_FEATURES: ViewportFeatures = { markers: [], areas: [] };

interface OrganizationMapProps {
  records: MapRecords;
  placementSet: PlacementSet;
}

export const OrganizationMap = memo(function OrganizationMap({
  records,
  placementSet,
}: OrganizationMapProps): ReactElement {
  const navigation = useAppNavigation();
  const deviceLocation = useDeviceLocation();
  const [targetBounds, setTargetBounds] = useState<Bounds>(placementSet.initialBounds);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [layers, setLayers] = useState<readonly MapLayer[]>(MAP_LAYERS);
  const [selectedIds, setSelectedIds] = useState(new Set<string>());

  // The native map is unmounted on blur, and must reopen where it was left.
  useEffect(
    () =>
      navigation.addListener(
        'blur',
        () => viewport && setTargetBounds(getViewportBounds(viewport)),
      ),
    [navigation, viewport],
  );

  const { markers, areas } = useMemo(() => {
    if (!viewport) return NO_FEATURES;
    const index = placementSet.getIndex(layers);
    const selection = index.selectViewport(getViewportBounds(viewport), viewport.zoom);
    return createViewportFeatures(selection, records);
  }, [placementSet, records, layers, viewport]);
  const selectedFeatures = useMemo(
    () => createMapFeatures(records, selectedIds).filter(({ layer }) => layers.includes(layer)),
    [records, selectedIds, layers],
  );

  function selectAtPosition(position: Position): void {
    if (!viewport) return;
    const marker = findMarkerAt(markers, position, viewport.zoom);
    const features = marker ? marker.features : findAreasAt(areas, position);
    setSelectedIds(new Set(features.map((feature) => feature.id)));
    if (marker?.expansionZoom) {
      setTargetBounds(
        getViewportBounds({ ...viewport, center: marker.position, zoom: marker.expansionZoom }),
      );
    }
  }

  async function showMyLocation(): Promise<void> {
    const fix = await deviceLocation.requestFix();
    if (fix) setTargetBounds(getDisplayBounds({ type: 'Point', coordinates: fix.position }));
  }

  const viewMarkers: MapViewMarker[] = markers.map(createViewMarker);
  if (selectedFeatures[0]) {
    const { position } = selectedFeatures[0];
    viewMarkers.push({
      key: 'selection',
      label: 'Selected spot',
      position,
      symbol: <SelectionRing />,
    });
  }
  if (deviceLocation.fix) {
    const { position } = deviceLocation.fix;
    viewMarkers.push({ key: 'user', label: 'You are here', position, symbol: <UserDot /> });
  }

  return (
    <View className="flex-1">
      <View className="flex-1">
        <MapCanvas
          targetBounds={targetBounds}
          markers={viewMarkers}
          polygons={areas.flatMap(({ id, name, status, geometry }) =>
            createViewPolygons(geometry, {
              key: id,
              label: `Boundary of ${name}`,
              color: getMapStatusColor(status),
            }),
          )}
          onPress={selectAtPosition}
          onViewportIdle={setViewport}
        />
        <View className="absolute left-3 right-3 top-3 gap-2">
          {placementSet.placements.length === 0 && (
            <Notice
              title="Nothing on the map yet"
              message="Open a project and draw its boundary, or give a BMP or complaint a location."
            />
          )}
          {deviceLocation.isDenied && (
            <LocationDeniedNotice message="Location access is off, so the map cannot show where you are." />
          )}
        </View>
        <View pointerEvents="box-none" className="absolute bottom-8 left-3 right-3 gap-2">
          <View className="gap-2 self-end">
            <MapButton
              label="Show all"
              icon="scan-outline"
              onPress={() => setTargetBounds([...placementSet.initialBounds])}
            />
            <MyLocationButton deviceLocation={deviceLocation} onPress={showMyLocation} />
          </View>
          {selectedFeatures.length > 0 && <FeatureCallout features={selectedFeatures} />}
        </View>
      </View>
      <LayerBar layers={layers} onChange={setLayers} />
    </View>
  );
});
