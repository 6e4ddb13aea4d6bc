import { lazy } from 'react';
import type { ReactElement } from 'react';
import { RecordFormButton, useSession } from '../../components';

const ComplaintFields = lazy(async () => ({
  default: (await import('./ComplaintFields')).ComplaintFields,
}));
const AttachmentsField = lazy(async () => ({
  default: (await import('../../components/files/AttachmentsField')).AttachmentsField,
}));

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
