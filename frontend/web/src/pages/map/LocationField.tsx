import type { Geometry } from '@siltline/domain/geometry';
import { describeGeometry } from '@siltline/domain/map';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { IoMapOutline } from 'react-icons/io5';
import { DialogButton, FieldFrame, createLazyComponent } from '../../components';
import type { FieldProps } from '../../components';

const GeometryDialog = createLazyComponent(() => import('./GeometryDialog'), 'GeometryDialog');

export function LocationField({
  allowsPolygon,
  ...frameProps
}: FieldProps & { allowsPolygon?: boolean }): ReactElement {
  const { field, fieldState } = useController({ name: frameProps.name });
  const projectId: string | null = useWatch({ name: 'projectId' }) || null;
  const geometry: Geometry | null = field.value || null;
  return (
    <FieldFrame {...frameProps} errorMessage={fieldState.error?.message}>
      {(controlProps) => (
        <div className="flex gap-2">
          <input
            {...controlProps}
            ref={field.ref}
            readOnly
            className="control tabular-nums"
            placeholder="Not on the map yet"
            value={geometry ? describeGeometry(geometry) : ''}
          />
          <DialogButton label={geometry ? 'Edit on map' : 'Draw on map'} icon={IoMapOutline}>
            {(closeDialog) => (
              <GeometryDialog
                title={frameProps.label}
                modes={allowsPolygon ? ['point', 'area'] : ['point']}
                value={geometry}
                projectId={projectId}
                saveLabel="Done"
                onSave={async (newGeometry) => field.onChange(newGeometry)}
                onClose={closeDialog}
              />
            )}
          </DialogButton>
        </div>
      )}
    </FieldFrame>
  );
}
