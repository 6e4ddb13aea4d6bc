import { COMPLAINT_STATUSES } from '@siltline/domain/schemas';
import type { Complaint } from '@siltline/domain/schemas';
import { useState } from 'react';
import type { ReactElement } from 'react';
import {
  ChipGroup,
  SearchListScreen,
  NO_MATCHES_STATE,
  createFilterOptions,
  useSyncedList,
} from '../../components';
import type { EmptyStateProps } from '../../components';
import type { ScreenProps } from '../../navigation/param-list';
import { useRecords } from '../../sync';
import { ComplaintCard, sortNewestFirst } from './ComplaintCard';

const STATUS_OPTIONS = createFilterOptions(COMPLAINT_STATUSES);

const NO_COMPLAINTS_STATE: EmptyStateProps = {
  icon: 'megaphone-outline',
  title: 'No complaints',
  message: 'Log one when someone reports mud, flooding or a discharge.',
};

export function ComplaintsScreen({ navigation }: ScreenProps<'Complaints'>): ReactElement {
  const [status, setStatus] = useState<Complaint['status'] | null>(null);
  const complaints = useRecords('complaints');
  const listProps = useSyncedList(status ? NO_MATCHES_STATE : NO_COMPLAINTS_STATE);
  return (
    <SearchListScreen
      {...listProps}
      resource="complaints"
      records={complaints}
      refineMatches={(matches) =>
        sortNewestFirst(
          matches.filter((complaint) => status === null || complaint.status === status),
        )
      }
      renderItem={(complaint) => <ComplaintCard complaint={complaint} showsProject />}
      placeholder="Search complaints"
      filters={<ChipGroup options={STATUS_OPTIONS} value={status} onChange={setStatus} />}
      action={{ label: 'Add complaint', onPress: () => navigation.navigate('ComplaintForm', {}) }}
    />
  );
}
