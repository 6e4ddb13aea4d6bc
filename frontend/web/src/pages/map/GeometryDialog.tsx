import type { Bounds, Geometry } from '@siltline/domain/geometry';
import {
  DEFAULT_BOUNDS,
  createDrawing,
  getDisplayBounds,
  getRecordGeometry,
  reduceDrawing,
  summarizeDrawing,
} from '@siltline/domain/map';
import type { DrawingMode, MapOverview } from '@siltline/domain/map';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useReducer, useState } from 'react';
import type { ReactElement } from 'react';
import {
  Button,
  Dialog,
  LoadingState,
  Notice,
  getErrorMessage,
  useApiQuery,
  useDiscardConfirmation,
  useRecord,
  useUnsavedChangesGuard,
} from '../../components';
import { CoordinateInput } from './CoordinateInput';
import { DrawingLayers } from './DrawingLayers';
import { DrawingToolbar } from './DrawingToolbar';
import { MapCanvas } from './leaflet/MapCanvas';

export interface GeometryDialogProps {
  title: string;
  /** An empty drawing starts in the first. */
  modes: [DrawingMode, ...DrawingMode[]];
  value: Geometry | null;
  /** An empty drawing opens on this project. */
  projectId: string | null;
  saveLabel: string;
  /** Gets a valid geometry or `null`, and `value` as it was when the dialog opened. */
  onSave: (geometry: Geometry | null, initialValue: Geometry | null) => Promise<void>;
  onClose: () => void;
}

/** The drawing, else its project, else the organization's records. `null` while those load. */
function useInitialBounds(geometry: Geometry | null, projectId: string | null): Bounds | null {
  const projectQuery = useRecord('projects', geometry ? null : projectId);
  const subject = geometry ?? (projectQuery.data && getRecordGeometry(projectQuery.data));
  const overviewQuery = useApiQuery<MapOverview>('/map/overview', {}, { enabled: !subject });
  if (subject) return getDisplayBounds(subject);
  if (projectQuery.isLoading || overviewQuery.isLoading) return null;
  return overviewQuery.data?.bounds ?? DEFAULT_BOUNDS;
}

export function GeometryDialog({
  title,
  modes,
  value,
  projectId,
  saveLabel,
  onSave,
  onClose,
}: GeometryDialogProps): ReactElement {
  const [initialValue] = useState(value);
  const initialBounds = useInitialBounds(initialValue, projectId);
  const [drawing, dispatch] = useReducer(reduceDrawing, initialValue, (geometry) =>
    createDrawing(geometry, modes[0]),
  );
  const { geometry, headline, isValid, error } = useMemo(
    () => summarizeDrawing(drawing),
    [drawing],
  );

  const hasChanges = drawing.history.length > 0;
  useUnsavedChangesGuard(hasChanges);
  const confirmDiscard = useDiscardConfirmation();
  const saveMutation = useMutation({
    mutationFn: () => onSave(geometry, initialValue),
    onSuccess: onClose,
  });

  function saveDrawing(): void {
    if (!isValid) dispatch({ type: 'reject' });
    else if (hasChanges) saveMutation.mutate();
    else onClose();
  }

  async function requestClose(): Promise<void> {
    if (!hasChanges || (await confirmDiscard())) onClose();
  }

  const footer = (
    <>
      <Button onClick={requestClose}>Cancel</Button>
      <Button variant="primary" isLoading={saveMutation.isPending} onClick={saveDrawing}>
        {saveLabel}
      </Button>
    </>
  );

  return (
    <Dialog title={title} size="large" footer={footer} onClose={requestClose}>
      <DrawingToolbar
        drawing={drawing}
        dispatch={dispatch}
        headline={headline}
        canChangeMode={modes.length > 1}
      />
      <div className="h-[clamp(16rem,100dvh-19rem,40rem)] overflow-hidden rounded-xl border">
        {initialBounds ? (
          <MapCanvas
            label="Map editor"
            initialBounds={initialBounds}
            variant="editor"
            className="h-full"
          >
            <DrawingLayers
              drawing={drawing}
              dispatch={dispatch}
              geometry={geometry}
              isInvalid={error !== null}
            />
            <CoordinateInput onAdd={(position) => dispatch({ type: 'add', position })} />
            {(error ?? saveMutation.error) && (
              <Notice tone="error" className="pointer-events-none absolute inset-x-3 bottom-8">
                {error ?? getErrorMessage(saveMutation.error)}
              </Notice>
            )}
          </MapCanvas>
        ) : (
          <LoadingState />
        )}
      </div>
    </Dialog>
  );
}
