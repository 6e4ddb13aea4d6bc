import type { PhotoParentType, PhotoRecord, ResourceName } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { useRecordsBy } from '../../sync';
import { InputFrame } from '../inputs/InputFrame';
import type { InputFrameProps } from '../inputs/InputFrame';
import { PhotoStrip } from '../photos/PhotoStrip';
import { useFormField } from './use-form-field';
import type { RecordForm } from './use-record-form';

interface PhotoChanges {
  addedIds: string[];
  removedIds: string[];
}

/** A form value that is no field of the record. The schema strips it on save. */
const FIELD_NAME = 'photoChanges';
const NO_CHANGES: PhotoChanges = { addedIds: [], removedIds: [] };

type PhotoForm = Pick<RecordForm<ResourceName>, 'recordId' | 'getValues'>;

export function getPhotoChanges(form: PhotoForm): PhotoChanges {
  return form.getValues(FIELD_NAME) ?? NO_CHANGES;
}

interface PhotoFieldProps extends Pick<InputFrameProps, 'label' | 'hint' | 'isOptional'> {
  form: PhotoForm;
  parentType: PhotoParentType;
  allowsFiles?: boolean;
  onAdd?: (photo: PhotoRecord) => void;
  onRemove?: (photo: PhotoRecord) => void;
}

/**
 * The photos of a form's record. A new photo is stored at once, and `RecordFormScreen` deletes it
 * if the form is discarded. A removed photo is only hidden until the form is saved.
 */
export function PhotoField({
  form,
  parentType,
  allowsFiles,
  onAdd,
  onRemove,
  ...props
}: PhotoFieldProps): ReactElement {
  const { value, onChange, ...frameProps } = useFormField(
    { ...props, name: FIELD_NAME },
    NO_CHANGES,
  );
  const photos = useRecordsBy('photo-records', 'parentId', form.recordId);

  function recordChange(list: keyof PhotoChanges, { id }: PhotoRecord): void {
    const changes = getPhotoChanges(form);
    onChange({ ...changes, [list]: [...changes[list], id] });
  }

  return (
    <InputFrame {...frameProps}>
      <PhotoStrip
        parentType={parentType}
        parentId={form.recordId}
        photoIds={photos.map(({ id }) => id).filter((id) => !value.removedIds.includes(id))}
        allowsFiles={allowsFiles}
        isReadOnly={frameProps.disabled}
        onAdd={(photo) => {
          recordChange('addedIds', photo);
          onAdd?.(photo);
        }}
        onRemove={(photo) => {
          recordChange('removedIds', photo);
          onRemove?.(photo);
        }}
      />
    </InputFrame>
  );
}
