import type { Pollutant } from '@siltline/domain/loads';
import { getDefinition } from '@siltline/domain/resources';
import type { RecordOf, ResourceName } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { ListCard, SearchListScreen, SyncBadge, useSyncedList } from '../../components';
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
  const records = useRecords(resource);
  const syncedList = useSyncedList(empty);
  return (
    <SearchListScreen
      resource={resource}
      records={records}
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
      placeholder={`Search ${definition.label}s`}
      action={{ label: `Add ${definition.label}`, onPress: onCreate }}
    />
  );
}
