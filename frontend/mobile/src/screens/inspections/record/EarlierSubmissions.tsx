import { describeReopening, getInspectionOutcome } from '@siltline/domain/checklists';
import type { Inspection } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { AppText, ListCard, StatusBadge } from '../../../components';
import { useAppNavigation } from '../../../navigation/param-list';
import { useRecordContext } from './use-record-context';

export function EarlierSubmissions({
  inspection,
}: {
  inspection: Pick<Inspection, 'id' | 'previousSubmissions'>;
}): ReactElement[] {
  const navigation = useAppNavigation();
  const context = useRecordContext();
  return inspection.previousSubmissions.map((submission, index) => (
    <ListCard
      key={index}
      icon="time-outline"
      title={`Earlier submission ${index + 1}`}
      badges={<StatusBadge status={getInspectionOutcome(submission)} />}
      onPress={() =>
        navigation.push('InspectionForm', { id: inspection.id, submissionNumber: index + 1 })
      }
    >
      <AppText>{describeReopening(submission, context)}</AppText>
    </ListCard>
  ));
}
