import { getNextRevision } from '@siltline/domain/projects';
import type { ReactElement } from 'react';
import { IoDocumentTextOutline } from 'react-icons/io5';
import {
  RecordFormButton,
  RecordTable,
  createLazyComponent,
  useAllRecords,
  useSession,
} from '../../../components';
import { SUBMITTAL_COLUMNS } from '../../submittals/columns';
import { useProject } from '../use-project';

const SubmittalFields = createLazyComponent(
  () => import('../../submittals/SubmittalFields'),
  'SubmittalFields',
);
const AttachmentsField = createLazyComponent(
  () => import('../../../components/files/AttachmentsField'),
  'AttachmentsField',
);

export function PlansSection(): ReactElement {
  const project = useProject();
  const { today } = useSession();
  const query = { projectId: project.id };
  const submittals = useAllRecords('submittals', query);
  return (
    <RecordTable
      resource="submittals"
      label="plans"
      columns={SUBMITTAL_COLUMNS}
      defaultSort="-revision"
      query={query}
      emptyState={{
        icon: IoDocumentTextOutline,
        title: 'No plans yet',
        description: 'Log each plan when it arrives, attach its files, then record the decision.',
      }}
      actions={
        // A cached list may lack the latest revision.
        submittals.isFetchedAfterMount &&
        submittals.data && (
          <RecordFormButton
            resource="submittals"
            initialValues={{
              ...query,
              revision: getNextRevision(submittals.data),
              receivedDate: today,
            }}
            opensSavedRecord
          >
            <SubmittalFields />
            <AttachmentsField parentType="plan" />
          </RecordFormButton>
        )
      }
    />
  );
}
