import { formatDistance } from '@siltline/domain/due';
import { calculateDistanceMeters } from '@siltline/domain/geometry';
import type { Geometry } from '@siltline/domain/geometry';
import {
  DRAWING_MODE_OPTIONS,
  getDisplayBounds,
  getInitialBounds,
  getRecordGeometry,
  listPlacements,
  summarizeDrawing,
} from '@siltline/domain/map';
import type { DrawingMode } from '@siltline/domain/map';
import type { Project } from '@siltline/domain/schemas';
import { MAP_COLORS } from '@siltline/theme';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, BottomBar, Button, ChipGroup, Notice } from '../../components';
import { useRecords } from '../../sync';
import { DrawingMap } from './DrawingMap';
import type { DrawingProps } from './DrawingMap';
import { DrawingToolbar } from './DrawingToolbar';
import { createViewPolygons } from './map-content';
import { LocationDeniedNotice, MyLocationButton } from './MapControls';
import { useDeviceLocation } from './use-device-location';
import type { LocationFix } from './use-device-location';

const INSTRUCTIONS: Record<DrawingMode, string> = {
  point: 'Tap the map to place the pin. Drag it to adjust.',
  area: 'Tap the map to add a vertex. Drag one to move it.',
};

/** `formatDistance` rounds to 10 ft, and no fix is accurate to "0 ft". */
const MIN_ACCURACY_METERS = 3;

/** `null` unless the pin is where the GPS put it. */
function describeAccuracy(geometry: Geometry | null, fix: LocationFix | null): string | null {
  if (geometry?.type !== 'Point' || fix?.accuracyMeters == null) return null;
  if (calculateDistanceMeters(geometry.coordinates, fix.position) > 0.1) return null;
  return `From GPS, accurate to ${formatDistance(Math.max(MIN_ACCURACY_METERS, fix.accuracyMeters))}.`;
}

interface GeometryEditorProps extends DrawingProps {
  /** Its boundary is shown for reference, and an empty drawing opens on it. */
  project: Project | null;
  canChangeMode?: boolean;
  isSaving?: boolean;
  saveLabel: string;
  /** Called only with a valid geometry, or with `null` for a cleared drawing. */
  onSave: (geometry: Geometry | null) => void;
}

export function GeometryEditor({
  drawing,
  dispatch,
  project,
  canChangeMode,
  isSaving,
  saveLabel,
  onSave,
}: GeometryEditorProps): ReactElement {
  const { shape } = drawing;
  const { geometry, headline, isValid, error } = useMemo(
    () => summarizeDrawing(drawing),
    [drawing],
  );

  const projects = useRecords('projects');
  const deviceLocation = useDeviceLocation();
  const [targetBounds, setTargetBounds] = useState(() => {
    const subject = geometry ?? (project && getRecordGeometry(project));
    return subject
      ? getDisplayBounds(subject)
      : getInitialBounds(listPlacements('projects', projects));
  });

  async function moveToMyLocation(): Promise<void> {
    const fix = await deviceLocation.requestFix();
    if (!fix) return;
    setTargetBounds(getDisplayBounds({ type: 'Point', coordinates: fix.position }));
    if (shape.mode === 'point') dispatch({ type: 'add', position: fix.position });
  }

  const color = error ? MAP_COLORS.invalidDrawing : MAP_COLORS.drawing;
  const polygons = [
    ...createViewPolygons(project?.boundary ?? null, {
      key: 'project',
      label: 'Project boundary',
      color: MAP_COLORS.reference,
    }),
    ...createViewPolygons(geometry, { key: 'drawing', label: 'Drawing', color }),
  ];

  return (
    <View className="flex-1">
      <View className="flex-1">
        <DrawingMap
          drawing={drawing}
          dispatch={dispatch}
          targetBounds={targetBounds}
          polygons={polygons}
          userPosition={deviceLocation.fix?.position}
        />
        {/* The error floats, because a change in the map's height would move it under a drag. */}
        {error && (
          <View pointerEvents="none" className="absolute left-3 right-3 top-3">
            <Notice tone="error" message={error} />
          </View>
        )}
        {shape.mode === 'area' && (
          <View className="absolute bottom-8 right-3">
            <MyLocationButton deviceLocation={deviceLocation} onPress={moveToMyLocation} />
          </View>
        )}
      </View>
      <BottomBar>
        <DrawingToolbar drawing={drawing} dispatch={dispatch} headline={headline} />
        <AppText variant="detail" color="secondary">
          {describeAccuracy(geometry, deviceLocation.fix) ?? INSTRUCTIONS[shape.mode]}
        </AppText>
        {deviceLocation.isDenied && (
          <LocationDeniedNotice message="Location access is off. Find the spot on the map." />
        )}
        {canChangeMode && (
          <ChipGroup
            options={DRAWING_MODE_OPTIONS}
            value={shape.mode}
            onChange={(mode) => mode !== shape.mode && dispatch({ type: 'clear', mode })}
          />
        )}
        <View className="flex-row flex-wrap gap-2">
          {shape.mode === 'point' && (
            <Button
              variant="secondary"
              label="Use my location"
              icon="locate-outline"
              disabled={deviceLocation.isDenied}
              isLoading={deviceLocation.isLocating}
              onPress={moveToMyLocation}
            />
          )}
          <View className="grow">
            <Button
              label={saveLabel}
              isLoading={isSaving}
              onPress={() => (isValid ? onSave(geometry) : dispatch({ type: 'reject' }))}
            />
          </View>
        </View>
      </BottomBar>
    </View>
  );
}
