import type { Geometry } from '@siltline/domain/geometry';
import { describeGeometry } from '@siltline/domain/map';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { AppText, Button, InputFrame, useFormField } from '../../components';
import { useRecord } from '../../sync';
import { LocationSheet } from './LocationSheet';
import { RecordMap } from './RecordMap';

interface LocationFieldProps {
  name: string;
  label: string;
  /** True for a BMP. A complaint has only a pin. */
  allowsPolygon?: boolean;
}

/** The value changes only in the editor, never by itself to where the phone is. */
export function LocationField({
  name,
  label,
  allowsPolygon = false,
}: LocationFieldProps): ReactElement {
  const { value, onChange, ...frameProps } = useFormField<Geometry | null, { label: string }>(
    { name, label },
    null,
  );
  const [projectId, status] = useWatch({ name: ['projectId', 'status'] });
  const project = useRecord('projects', projectId || null);
  const [isEditing, setIsEditing] = useState(false);

  function openEditor(): void {
    Keyboard.dismiss();
    setIsEditing(true);
  }

  return (
    <InputFrame {...frameProps} isOptional>
      {value && (
        <RecordMap layer={allowsPolygon ? 'bmps' : 'complaints'} status={status} geometry={value} />
      )}
      <AppText color="secondary">{value ? describeGeometry(value) : 'Not on the map yet'}</AppText>
      {!frameProps.disabled && (
        <Button
          variant="secondary"
          icon="map-outline"
          label={value ? 'Edit on map' : 'Draw on map'}
          onPress={openEditor}
        />
      )}
      {isEditing && (
        <LocationSheet
          title={label}
          value={value}
          project={project}
          allowsPolygon={allowsPolygon}
          onChange={onChange}
          onClose={() => setIsEditing(false)}
        />
      )}
    </InputFrame>
  );
}
