import { findSubmission } from '@siltline/domain/checklists';
import type { Inspection } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { Navigate, useParams } from 'react-router';
import {
  QueryState,
  RecordHistoryCard,
  RecordPage,
  getRecordPath,
  useAllRecords,
  useRecord,
  useSession,
} from '../../components';
import { InspectionHeader } from './InspectionHeader';
import { InspectionRecord } from './InspectionRecord';

function InspectionDetail({ inspection }: { inspection: Inspection }): ReactElement {
  const params = useParams();
  const { timeZone } = useSession().settings;
  const templateQuery = useRecord('template-versions', inspection.templateVersionId);
  const usersQuery = useAllRecords('users');
  const photosQuery = useAllRecords('photo-records', { parentId: inspection.id });
  const submissionNumber = params.submissionNumber ? Number(params.submissionNumber) : undefined;
  const content = findSubmission(inspection, submissionNumber);
  if (!content) return <Navigate to={getRecordPath('inspections', inspection.id)} replace />;
  return (
    <>
      <InspectionHeader
        inspection={inspection}
        content={content}
        submissionNumber={submissionNumber}
      />
      <QueryState query={templateQuery}>
        {(template) => (
          <QueryState query={usersQuery}>
            {(users) => (
              <InspectionRecord
                inspection={inspection}
                content={content}
                template={template}
                context={{ users, timeZone }}
                photosQuery={photosQuery}
              />
            )}
          </QueryState>
        )}
      </QueryState>
      <RecordHistoryCard recordId={inspection.id} />
    </>
  );
}

export function InspectionPage(): ReactElement {
  return (
    <RecordPage resource="inspections">
      {(inspection) => <InspectionDetail inspection={inspection} />}
    </RecordPage>
  );
}
