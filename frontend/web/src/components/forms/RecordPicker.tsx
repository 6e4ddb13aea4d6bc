import type { ListQuery } from '@siltline/domain/api';
import { getMetadata } from '@siltline/domain/resources';
import type { FieldOf, ResourceName } from '@siltline/domain/schemas';
import { useState } from 'react';
import type { ComponentProps, ReactElement } from 'react';
import { useRecord, useRecordList } from '../data/queries';
import { useSearchText, describeSearchStatus } from '../data/search';
import { getRecordName, getRecordSubtitle } from '../records/record-names';
import { Combobox } from '../ui/Combobox';
import type { ComboboxOption } from '../ui/Combobox';

/** The field that sorts the options, for the resources whose records have no `name`. */
const SORT_FIELDS: { [Name in ResourceName]?: FieldOf<Name> } = {
  users: 'displayName',
  'loading-rates': 'landUse',
};
const OPTION_LIMIT = 20;
const CREATE_OPTION_ID = 'create';

export interface RecordPickerProps {
  resource: ResourceName;
  label: string;
  /** Filters the options, as in `{ projectId }`. */
  query?: ListQuery;
  value: string | null;
  inputProps?: ComponentProps<'input'>;
  onChange: (id: string | null) => void;
  /** Adds a last option that creates a record from the typed name. */
  onCreate?: (name: string) => void;
}

/** Chooses one record by searching on the server. Inside a form, use `RecordField`. */
export function RecordPicker({
  resource,
  label,
  query,
  value,
  inputProps,
  onChange,
  onCreate,
}: RecordPickerProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [typedText, setTypedText] = useState<string | null>(null);
  const { search, isDebouncing } = useSearchText(typedText ?? '');
  const selectedRecord = useRecord(resource, value).data;
  const matches = useRecordList(
    resource,
    { sort: SORT_FIELDS[resource] ?? 'name', limit: OPTION_LIMIT, search, ...query },
    { enabled: isOpen },
  );

  // Enter must never choose a match of an earlier search text.
  const page = isDebouncing ? undefined : matches.data;
  const options: ComboboxOption[] = (page?.items ?? []).map((record) => ({
    id: record.id,
    label: getRecordName(resource, record),
    description: getRecordSubtitle(resource, record),
  }));
  if (onCreate && page) {
    options.push({
      id: CREATE_OPTION_ID,
      label: `+ New ${getMetadata(resource).label}`,
      description: search,
    });
  }

  return (
    <Combobox
      label={label}
      options={options}
      statusText={describeSearchStatus(page, matches.error)}
      inputValue={typedText ?? (selectedRecord ? getRecordName(resource, selectedRecord) : '')}
      inputProps={{ placeholder: 'Type to search', ...inputProps }}
      onInputChange={(text) => {
        setTypedText(text);
        if (text === '' && value) onChange(null);
      }}
      onOpenChange={(isNowOpen) => {
        setIsOpen(isNowOpen);
        if (!isNowOpen) setTypedText(null);
      }}
      onSelect={({ id }) => (id === CREATE_OPTION_ID ? onCreate?.(search ?? '') : onChange(id))}
      onClear={value ? () => onChange(null) : undefined}
    />
  );
}
