import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './FieldFrame';
import { RecordPicker } from './RecordPicker';
import type { RecordPickerProps } from './RecordPicker';

interface RecordFieldProps
  extends FieldProps, Pick<RecordPickerProps, 'resource' | 'query' | 'onCreate'> {}

export function RecordField({
  resource,
  query,
  onCreate,
  ...fieldProps
}: RecordFieldProps): ReactElement {
  const { field, fieldState } = useController({ name: fieldProps.name });
  return (
    <FieldFrame {...fieldProps} errorMessage={fieldState.error?.message}>
      {(controlProps) => (
        <RecordPicker
          resource={resource}
          query={query}
          label={fieldProps.label}
          value={field.value || null}
          inputProps={{ ...controlProps, ref: field.ref, onBlur: field.onBlur }}
          onChange={field.onChange}
          onCreate={onCreate}
        />
      )}
    </FieldFrame>
  );
}
