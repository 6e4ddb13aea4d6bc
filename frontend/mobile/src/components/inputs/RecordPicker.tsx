import { getDefinition } from '@siltline/domain/resources';
import type { RecordOf, ResourceName } from '@siltline/domain/schemas';
import { useMemo, useRef } from 'react';
import type { ReactElement } from 'react';
import { useRecords } from '../../sync';
import { usePalette } from '../../theme/use-palette';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { ListCard } from '../ListRow';
import { SearchListScreen } from '../SearchListScreen';
import { ModalSheet } from '../ModalSheet';
import { getRecordSubtitle } from '../record-search';

export interface RecordChoices<Name extends ResourceName> {
  resource: Name;
  filter?: (record: RecordOf<Name>) => boolean;
  getSubtitle?: (record: RecordOf<Name>) => string;
  /** Adds a button that creates a record. It receives the search text. */
  onCreate?: (query: string) => void;
}

interface RecordPickerProps<Name extends ResourceName> extends RecordChoices<Name> {
  title: string;
  selectedIds?: readonly string[];
  /** Keeps the picker open after a selection. */
  isMultiple?: boolean;
  onSelect: (record: RecordOf<Name>) => void;
  onClose: () => void;
}

/** A full-screen search among the records of `resource`, visible while it is mounted. */
export function RecordPicker<Name extends ResourceName>(
  props: RecordPickerProps<Name>,
): ReactElement {
  const {
    resource,
    filter,
    getSubtitle,
    selectedIds = [],
    isMultiple,
    onSelect,
    onCreate,
    onClose,
  } = props;
  const palette = usePalette();
  const definition = getDefinition(resource);
  const queryRef = useRef('');
  const allRecords = useRecords(resource);
  const choices = useMemo(
    () => (filter ? allRecords.filter(filter) : allRecords),
    [allRecords, filter],
  );

  function renderRecord(record: RecordOf<Name>): ReactElement {
    const isSelected = selectedIds.includes(record.id);
    return (
      <ListCard
        title={definition.getDisplayName(record)}
        subtitle={getSubtitle?.(record) ?? getRecordSubtitle(resource, record)}
        isSelected={isSelected}
        trailing={
          isSelected ? (
            <Icon name="checkmark-circle" size={26} color={palette.primary} />
          ) : (
            <Icon name="ellipse-outline" size={26} />
          )
        }
        onPress={() => {
          if (!isMultiple) onClose();
          onSelect(record);
        }}
      />
    );
  }

  function createRecord(): void {
    onClose();
    onCreate?.(queryRef.current.trim());
  }

  const action = onCreate && { label: `New ${definition.label}`, onPress: createRecord };
  return (
    <ModalSheet title={props.title} onClose={onClose}>
      <SearchListScreen
        resource={resource}
        records={choices}
        renderItem={renderRecord}
        empty={{
          icon: 'file-tray-outline',
          title: `No ${definition.label}s to choose from`,
          action,
        }}
        placeholder={`Search ${definition.label}s`}
        onQueryChange={(query) => (queryRef.current = query)}
        action={action}
        footer={isMultiple && <Button label="Done" onPress={onClose} />}
      />
    </ModalSheet>
  );
}
