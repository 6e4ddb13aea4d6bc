import type { ReactElement } from 'react';
import { RecordFormButton, createLazyComponent, useSession } from '../../components';

const ComplaintFields = createLazyComponent(() => import('./ComplaintFields'), 'ComplaintFields');
const AttachmentsField = createLazyComponent(
  () => import('../../components/files/AttachmentsField'),
  'AttachmentsField',
);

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
