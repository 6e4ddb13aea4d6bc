import { canEditInspection } from '@siltline/domain/resources';
import type { ReactElement } from 'react';
import { MissingRecordState, useHeader } from '../../components';
import type { ScreenProps } from '../../navigation/param-list';
import { useCurrentUser, useRecord } from '../../sync';
import { DraftForm } from './draft/DraftForm';
import { InspectionLoader } from './record/InspectionLoader';
import { InspectionRecord } from './record/InspectionRecord';
import { useVisit } from './use-visit';

export function InspectionFormScreen({ route }: ScreenProps<'InspectionForm'>): ReactElement {
  const { id, submissionNumber, interruptedCaptureKey } = route.params;
  const user = useCurrentUser();
  const visit = useVisit(id);
  const template = useRecord('template-versions', visit?.templateVersionId);
  const isEditable =
    visit?.status === 'draft' && submissionNumber === undefined && canEditInspection(visit, user);
  // A draft's checklist subscribes to its answers itself.
  const readOnlyInspection = useRecord('inspections', isEditable ? null : id);
  useHeader(useRecord('projects', visit?.projectId)?.name ?? 'Inspection');

  if (!visit) return <InspectionLoader id={id} />;
  if (visit.deletedAt) return <MissingRecordState label="inspection" />;
  if (!template) return <MissingRecordState label="checklist version" />;
  return readOnlyInspection ? (
    <InspectionRecord
      inspection={readOnlyInspection}
      template={template}
      submissionNumber={submissionNumber}
    />
  ) : (
    <DraftForm key={id} visit={visit} template={template} initialField={interruptedCaptureKey} />
  );
}
