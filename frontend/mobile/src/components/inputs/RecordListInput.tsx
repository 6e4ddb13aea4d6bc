import { getDefinition } from '@siltline/domain/resources';
import type { ResourceName } from '@siltline/domain/schemas';
import { formatList } from '@siltline/domain/text';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useAccount } from '../../sync';
import { InputButton } from './InputButton';
import { InputFrame } from './InputFrame';
import type { InputFrameProps } from './InputFrame';
import { RecordPicker } from './RecordPicker';
import type { RecordChoices } from './RecordPicker';

const MAX_NAME_COUNT = 3;

export interface RecordListInputProps<Name extends ResourceName>
  extends InputFrameProps, RecordChoices<Name> {
  placeholder?: string;
  value: readonly string[];
  onChange: (ids: string[]) => void;
}

export function RecordListInput<Name extends ResourceName>({
  placeholder = 'Choose…',
  value,
  onChange,
  ...props
}: RecordListInputProps<Name>): ReactElement {
  const { repository } = useAccount();
  const definition = getDefinition(props.resource);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const records = value.flatMap((id) => repository.getRecord(props.resource, id) ?? []);
  const ids = records.map((record) => record.id);
  return (
    <InputFrame {...props}>
      <InputButton
        {...props}
        text={formatList(
          records.map((record) => definition.getDisplayName(record)),
          MAX_NAME_COUNT,
        )}
        placeholder={placeholder}
        icon="search-outline"
        onPress={() => setIsPickerOpen(true)}
        onClear={() => onChange([])}
      />
      {isPickerOpen && (
        <RecordPicker
          {...props}
          isMultiple
          title={props.label}
          selectedIds={ids}
          onSelect={({ id }) =>
            onChange(ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id])
          }
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </InputFrame>
  );
}
