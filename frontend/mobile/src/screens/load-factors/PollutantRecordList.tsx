import type { Pollutant } from '@siltline/domain/loads';
import { getDefinition } from '@siltline/domain/resources';
import type { RecordOf, ResourceName } from '@siltline/domain/schemas';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { ListCard, ListScreen, SyncBadge, useRecordSearch, useSyncedList } from '../../components';
import type { EmptyStateProps } from '../../components';
import { useOpenRecord } from '../../navigation/use-open-record';
import { useRecords } from '../../sync';
import { PollutantFigures } from './PollutantFigures';

interface PollutantRecordListProps<Name extends ResourceName> {
  resource: Name;
  caption: string;
  empty: EmptyStateProps;
  getSubtitle: (record: RecordOf<Name>) => string | null;
  formatValue: (record: RecordOf<Name>, pollutant: Pollutant) => string;
  onCreate: () => void;
}

/** Lists records that hold one figure for each pollutant. */
export function PollutantRecordList<Name extends ResourceName>({
  resource,
  caption,
  empty,
  getSubtitle,
  formatValue,
  onCreate,
}: PollutantRecordListProps<Name>): ReactElement {
  const definition = getDefinition(resource);
  const openRecord = useOpenRecord();
  const [query, setQuery] = useState('');
  const records = useRecordSearch(resource, useRecords(resource), query);
  const syncedList = useSyncedList(empty);
  return (
    <ListScreen
      items={records}
      getKey={(record) => record.id}
      renderItem={(record) => (
        <ListCard
          title={definition.getDisplayName(record)}
          subtitle={getSubtitle(record)}
          onPress={() => openRecord(resource, record.id)}
        >
          <PollutantFigures
            caption={caption}
            formatValue={(pollutant) => formatValue(record, pollutant)}
          />
          <SyncBadge id={record.id} />
        </ListCard>
      )}
      {...syncedList}
      search={{ placeholder: `Search ${definition.label}s`, value: query, onChange: setQuery }}
      action={{ label: `Add ${definition.label}`, onPress: onCreate }}
    />
  );
}
