import { formatDate } from '@siltline/domain/dates';
import type { Complaint } from '@siltline/domain/schemas';
import { compareTexts, joinDetails } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import { ListCard, StatusBadge, SyncBadge } from '../../components';
import { useOpenRecord } from '../../navigation/use-open-record';
import { useRecord } from '../../sync';

export function sortNewestFirst(complaints: readonly Complaint[]): Complaint[] {
  return [...complaints].sort((first, second) =>
    compareTexts(second.receivedDate, first.receivedDate),
  );
}

export function ComplaintCard({
  complaint,
  showsProject = false,
}: {
  complaint: Complaint;
  showsProject?: boolean;
}): ReactElement {
  const openRecord = useOpenRecord();
  const project = useRecord('projects', complaint.projectId);
  const reporter = useRecord('contacts', complaint.reporterContactId);
  return (
    <ListCard
      title={complaint.description}
      subtitle={joinDetails(
        formatDate(complaint.receivedDate),
        showsProject ? (project?.name ?? 'No project') : reporter?.name,
      )}
      badges={
        <>
          <StatusBadge status={complaint.status} />
          <SyncBadge id={complaint.id} />
        </>
      }
      onPress={() => openRecord('complaints', complaint.id)}
    />
  );
}
