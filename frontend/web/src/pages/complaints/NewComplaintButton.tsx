import type { ReactElement } from 'react';
import { AttachmentsField, RecordFormButton, useSession } from '../../components';
import { ComplaintFields } from './ComplaintFields';

export function NewComplaintButton({ projectId }: { projectId: string | null }): ReactElement {
  const { today } = useSession();
  return (
    <RecordFormButton
      resource="complaints"
      variant={projectId ? 'secondary' : 'primary'}
      initialValues={{ projectId, receivedDate: today }}
      opensSavedRecord
    >
      <ComplaintFields />
      <AttachmentsField parentType="complaint" />
    </RecordFormButton>
  );
}
