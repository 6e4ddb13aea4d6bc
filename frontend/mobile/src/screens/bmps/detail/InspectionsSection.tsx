import { formatDate, getLocalDate } from '@siltline/domain/dates';
import type { Bmp, Inspection } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { AppText, ListRow, Notice, RowGroup, StatusBadge, joinDetails } from '../../../components';
import { useOpenRecord } from '../../../navigation/use-open-record';
import { useProjectHistory, useRecord, useRecordsBy, useSettings } from '../../../sync';

function InspectionRow({ inspection }: { inspection: Inspection }): ReactElement {
  const openRecord = useOpenRecord();
  const { timeZone } = useSettings();
  const checklist = useRecord('template-versions', inspection.templateVersionId);
  const inspector = useRecord('users', inspection.inspectorId);
  const outcome = inspection.status === 'draft' ? 'draft' : (inspection.result ?? 'no_access');
  return (
    <ListRow
      title={formatDate(getLocalDate(inspection.date, timeZone))}
      subtitle={joinDetails(checklist?.name, inspector?.displayName)}
      badges={<StatusBadge status={outcome} />}
      onPress={() => openRecord('inspections', inspection.id)}
    />
  );
}

export function InspectionsSection({ bmp }: { bmp: Bmp }): ReactElement {
  const { isLoading, errorMessage, reload } = useProjectHistory(bmp.projectId);
  const inspections = [...useRecordsBy('inspections', 'bmpIds', bmp.id)].sort((first, second) =>
    second.date.localeCompare(first.date),
  );
  return (
    <>
      <RowGroup title="Inspections">
        {inspections.map((inspection) => (
          <InspectionRow key={inspection.id} inspection={inspection} />
        ))}
        {inspections.length === 0 && (
          <AppText color="secondary" className="px-[18px] py-3">
            {isLoading ? 'Loading…' : 'No inspections yet'}
          </AppText>
        )}
      </RowGroup>
      {Boolean(errorMessage) && (
        <Notice
          tone="neutral"
          message="Older inspections could not be loaded."
          action={{ label: 'Try again', onPress: reload }}
        />
      )}
    </>
  );
}
