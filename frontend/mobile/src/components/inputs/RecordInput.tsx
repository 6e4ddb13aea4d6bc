import { getDefinition } from '@siltline/domain/resources';
import type { ResourceName } from '@siltline/domain/schemas';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useRecord } from '../../sync';
import { InputButton } from './InputButton';
import { InputFrame } from './InputFrame';
import type { InputFrameProps } from './InputFrame';
import { RecordPicker } from './RecordPicker';
import type { RecordChoices } from './RecordPicker';

export interface RecordInputProps<Name extends ResourceName>
  extends InputFrameProps, RecordChoices<Name> {
  placeholder?: string;
  value: string | null;
  onChange: (id: string | null) => void;
}

export function RecordInput<Name extends ResourceName>({
  placeholder = 'Choose…',
  value,
  onChange,
  ...props
}: RecordInputProps<Name>): ReactElement {
  const definition = getDefinition(props.resource);
  const record = useRecord(props.resource, value);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <InputFrame {...props}>
      <InputButton
        {...props}
        text={record ? definition.getDisplayName(record) : value && `Deleted ${definition.label}`}
        placeholder={placeholder}
        icon="search-outline"
        onPress={() => setIsPickerOpen(true)}
        onClear={props.isOptional ? () => onChange(null) : undefined}
      />
      {isPickerOpen && (
        <RecordPicker
          {...props}
          title={props.label}
          selectedIds={value ? [value] : []}
          onSelect={({ id }) => onChange(id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </InputFrame>
  );
}
