import type { Bmp } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { AppText, Notice, SectionHeader } from '../../../components';
import { useProjectHistory, useRecordsBy } from '../../../sync';
import { InspectionCard } from '../../inspections/InspectionCard';

export function InspectionsSection({ bmp }: { bmp: Bmp }): ReactElement {
  const { isLoading, errorMessage, reload } = useProjectHistory(bmp.projectId);
  const inspections = [...useRecordsBy('inspections', 'bmpIds', bmp.id)].sort((first, second) =>
    second.date.localeCompare(first.date),
  );
  return (
    <>
      <SectionHeader title="Inspections" />
      {inspections.map((inspection) => (
        <InspectionCard key={inspection.id} inspection={inspection} />
      ))}
      {errorMessage ? (
        <Notice
          tone="neutral"
          message="Older inspections could not be loaded."
          action={{ label: 'Try again', onPress: reload }}
        />
      ) : (
        inspections.length === 0 && (
          <AppText color="secondary" className="pl-1">
            {isLoading ? 'Loading…' : 'No inspections yet'}
          </AppText>
        )
      )}
    </>
  );
}
