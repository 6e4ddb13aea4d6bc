import { canEditInspection } from '@siltline/domain/resources';
import type { ReactElement } from 'react';
import { MissingRecordState, useHeader } from '../../components';
import type { ScreenProps } from '../../navigation/param-list';
import { useAccount, useCurrentUser, useRecord } from '../../sync';
import { DraftForm } from './draft/DraftForm';
import { InspectionLoader } from './record/InspectionLoader';
import { InspectionRecord } from './record/InspectionRecord';

export function InspectionFormScreen({ route }: ScreenProps<'InspectionForm'>): ReactElement {
  const { id, submissionNumber, interruptedCaptureKey } = route.params;
  const { repository } = useAccount();
  const user = useCurrentUser();
  const inspection = useRecord('inspections', id);
  const template = useRecord('template-versions', inspection?.templateVersionId);
  useHeader(useRecord('projects', inspection?.projectId)?.name ?? 'Inspection');

  if (!inspection) {
    const isDeleted = repository.getRecord('inspections', id) !== null;
    return isDeleted ? <MissingRecordState label="inspection" /> : <InspectionLoader id={id} />;
  }
  if (!template) return <MissingRecordState label="checklist version" />;
  if (
    inspection.status === 'draft' &&
    submissionNumber === undefined &&
    canEditInspection(inspection, user)
  ) {
    return (
      <DraftForm
        key={id}
        inspection={inspection}
        template={template}
        initialField={interruptedCaptureKey}
      />
    );
  }
  return (
    <InspectionRecord
      inspection={inspection}
      template={template}
      submissionNumber={submissionNumber}
    />
  );
}
